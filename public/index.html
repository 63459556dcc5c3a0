<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <meta name="theme-color" content="#0a0a0a" />
    <title>EightAhead</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0a0a0a;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript style="color: #f5f5f5">EightAhead needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
