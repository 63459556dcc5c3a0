import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

/**
 * A share server on loopback that keeps bundles in a map. Its switches are `delayMs`, `offline`,
 * `refusal`, which is `{ status, error }`, and `pageStatus`, with which a web page answers in its place.
 */
export async function startFakeShareServer() {
  const fake = { bundles: new Map(), reports: [], delayMs: 0, offline: false, refusal: null };

  async function answer(request) {
    if (fake.refusal) return [fake.refusal.status, { error: fake.refusal.error }];
    if (request.url === '/diagnostics') {
      fake.reports.push(await json(request));
      return [204];
    }
    if (request.method === 'POST') {
      const id = randomUUID();
      fake.bundles.set(id, await json(request));
      return [201, { id, url: `${fake.url}/s/${id}` }];
    }
    const bundle = fake.bundles.get(request.url.replace('/share/', ''));
    return bundle ? [200, bundle] : [404, { error: 'Link no longer valid' }];
  }

  const server = createServer(async (request, response) => {
    if (fake.offline) return request.destroy();
    if (fake.pageStatus) return response.writeHead(fake.pageStatus).end('<html>Welcome</html>');
    const [status, body] = await answer(request);
    await delay(fake.delayMs, null, { ref: false });
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  fake.url = `http://127.0.0.1:${server.address().port}`;
  fake.stop = () => server.close().closeAllConnections();
  return fake;
}
