<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="no-referrer" />
    <title>EightAhead</title>
  </head>
  <body style="font-family: system-ui; text-align: center">
    <p>You can close this window and go back to EightAhead.</p>
    <script>
      new BroadcastChannel('eightahead.sign-in').postMessage(location.href);
      history.replaceState(null, '', location.pathname);
      close();
    </script>
  </body>
</html>
