import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createDrive } from './drive';

export const CLIENT_ID = 'test-client';
export const PAGE_SIZE = 3;
const CROSS_ORIGIN = {
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, *',
};

export const challengeOf = (verifier) => createHash('sha256').update(verifier).digest('base64url');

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
    /** The query of the last sign-in. */
    asked: null,
    userDeclines: false,
    /** What the user ticked on the consent page, if the service is to say so. */
    grantedScope: undefined,
    /** For each answer with a file's content: "drop" or "stall" halfway, end it "short", or null. */
    nextFaults: [],
    ignoresRanges: false,
    /** As OneDrive does from April 2027. */
    signsNoUrls: false,
    /** The length of each answer with a file's content. */
    contentLengths: [],
    stop: () => server.close().closeAllConnections(),
  };

  function authorize(query) {
    service.asked = query;
    const back = (answer) => [
      302,
      '',
      { Location: `${query.get('redirect_uri')}${answer}&state=${query.get('state')}` },
    ];
    if (service.userDeclines) return back('?error=access_denied');
    if (query.get('response_type') === 'code') return back('?code=the-code');
    service.accessTokens.add('access-for-an-hour');
    const scope = service.grantedScope ?? query.get('scope') ?? '';
    return back(`#${new URLSearchParams({ access_token: 'access-for-an-hour', scope })}`);
  }

  function issueTokens(form) {
    const isRefresh = form.get('grant_type') === 'refresh_token';
    const valid = isRefresh
      ? service.refreshTokens.has(form.get('refresh_token'))
      : form.get('grant_type') === 'authorization_code' &&
        form.get('code') === 'the-code' &&
        form.get('redirect_uri') === service.asked.get('redirect_uri') &&
        challengeOf(form.get('code_verifier')) === service.asked.get('code_challenge');
    if (!valid || form.get('client_id') !== CLIENT_ID) return [400, { error: 'invalid_grant' }];

    if (isRefresh) service.refreshes++;
    const tokens = {
      access_token: `access-${++issued}`,
      token_type: 'bearer',
      expires_in: 3600,
      scope: service.grantedScope,
    };
    service.accessTokens.add(tokens.access_token);
    if (isRefresh && !dialect.rotatesRefreshToken) return [200, tokens];
    service.refreshTokens = new Set([`refresh-${issued}`]);
    return [200, { ...tokens, refresh_token: `refresh-${issued}` }];
  }

  function replyTo(request) {
    if (request.method === 'OPTIONS') return [200, ''];
    const planned = service.nextReplies.shift();
    if (planned) return planned;
    if (request.url.pathname === '/authorize') return authorize(request.url.searchParams);
    if (request.url.pathname === '/token') return issueTokens(new URLSearchParams(String(request.body)));
    const signedIn = service.accessTokens.has(request.headers.authorization?.replace(/^Bearer /, ''));
    return (
      dialect.answerAnonymous?.(request, service) ??
      (signedIn ? dialect.answer(request, service) : dialect.expired)
    );
  }

  function sendContent(response, content, range) {
    const [, first, last] = (!service.ignoresRanges && /^bytes=(\d+)-(\d+)$/.exec(range)) || [];
    if (first >= content.length) return response.writeHead(416, CROSS_ORIGIN).end();
    const bytes = first ? content.subarray(Number(first), Number(last) + 1) : content;
    const half = bytes.subarray(0, bytes.length / 2);
    const fault = service.nextFaults.shift();
    service.contentLengths.push(bytes.length);
    // Like Google Drive, it lets no browser read Content-Range.
    response.writeHead(first ? 206 : 200, {
      ...CROSS_ORIGIN,
      ...(fault !== 'short' && { 'Content-Length': bytes.length }),
      ...(first && { 'Content-Range': `bytes ${first}-${last}/${content.length}` }),
    });
    if (!fault || fault === 'short') response.end(fault ? half : bytes);
    else response.write(half, () => fault === 'drop' && response.destroy());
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
    if (Buffer.isBuffer(body)) return void sendContent(response, body, headers.range);
    response.writeHead(status, { ...CROSS_ORIGIN, ...extraHeaders });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  service.url = `http://127.0.0.1:${server.address().port}`;
  return service;
}
