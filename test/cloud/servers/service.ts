import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createDrive } from './drive';

export const CLIENT_ID = 'test-client';
export const GRANT = {
  code: 'one-time',
  code_verifier: 'v'.repeat(43),
  redirect_uri: 'eightahead://auth/test',
};
export const PAGE_SIZE = 3;

/**
 * A cloud service on loopback. `dialect` has its routes and its own wording of each failure;
 * a reply is `[status, body, headers]`. The fields of the result are switches and counters for tests.
 */
export async function startService(dialect) {
  let issued = 0;
  const service = {
    url: '',
    drive: createDrive(),
    accessTokens: new Set(),
    refreshTokens: new Set(),
    refreshes: 0,
    /** Replies to give first, one for each request. Null lets a request through. */
    nextReplies: [],
    silent: false,
    full: false,
    /** "drop" or "stall" halfway through a file's content. */
    halfway: null,
    stop: () => server.close().closeAllConnections(),
  };

  function issueTokens(form) {
    const isRefresh = form.get('grant_type') === 'refresh_token';
    const valid = isRefresh
      ? service.refreshTokens.has(form.get('refresh_token'))
      : form.get('grant_type') === 'authorization_code' &&
        Object.entries(GRANT).every(([key, value]) => form.get(key) === value);
    if (!valid || form.get('client_id') !== CLIENT_ID) return [400, { error: 'invalid_grant' }];

    if (isRefresh) service.refreshes++;
    const tokens = { access_token: `access-${++issued}`, token_type: 'bearer', expires_in: 3600 };
    service.accessTokens.add(tokens.access_token);
    if (isRefresh && !dialect.rotatesRefreshToken) return [200, tokens];
    service.refreshTokens = new Set([`refresh-${issued}`]);
    return [200, { ...tokens, refresh_token: `refresh-${issued}` }];
  }

  function replyTo(request) {
    const planned = service.nextReplies.shift();
    if (planned) return planned;
    if (request.url.pathname === '/token') return issueTokens(new URLSearchParams(String(request.body)));
    const signedIn = service.accessTokens.has(request.headers.authorization?.replace(/^Bearer /, ''));
    return (
      dialect.answerAnonymous?.(request, service) ??
      (signedIn ? dialect.answer(request, service) : dialect.expired)
    );
  }

  const server = createServer(async (incoming, response) => {
    const { method, headers } = incoming;
    const request = {
      method,
      headers,
      url: new URL(incoming.url, service.url),
      body: await buffer(incoming),
    };
    if (service.silent) return;
    const [status, body, extraHeaders] = replyTo(request);
    const isContent = Buffer.isBuffer(body);
    const bytes = isContent ? body : Buffer.from(typeof body === 'string' ? body : JSON.stringify(body));
    response.writeHead(status, { 'Content-Length': bytes.length, ...extraHeaders });
    if (!isContent || !service.halfway) return void response.end(bytes);
    response.write(
      bytes.subarray(0, bytes.length / 2),
      () => service.halfway === 'drop' && response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  service.url = `http://127.0.0.1:${server.address().port}`;
  return service;
}
