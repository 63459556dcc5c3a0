import { buildSync } from 'esbuild';
import { Client } from 'pg';
import { dependencies } from '../package.json';
import { aBundle, fullBundle, minimalBundle, TRICKY_NAME } from '../../test/support/bundles';
import { createThrowAwayDatabase } from '../../test/support/database';
import { postJson, spawnShareServer, untilHealthy } from '../../test/support/shareServer';

let database, server;
const running = [];

async function start(settings) {
  running.push(await spawnShareServer({ DATABASE_URL: database.url, ...settings }));
  return running.at(-1);
}

const create = async (bundle, at = server) => (await postJson(`${at.url}/share`, bundle)).json();
const resolve = (id, at = server) => fetch(`${at.url}/share/${id}`);
const outcome = async (response) => [response.status, await response.json()];
const countLinks = async () => (await database.sql('SELECT id FROM links')).length;

beforeAll(async () => {
  database = await createThrowAwayDatabase();
  // Two at once, so that both try to migrate the empty database.
  [server] = await Promise.all([start(), start()]);
});
afterAll(async () => {
  await Promise.all(running.map(({ stop }) => stop()));
  await database?.drop();
});

test('the privacy policy is a page that says how long a link is kept', async () => {
  const response = await fetch(`${server.url}/privacy`);
  expect(response.headers.get('content-type')).toContain('text/html');
  expect(await response.text()).toMatch(/<h1>Privacy policy<\/h1>.*deleted after 90 days/);
});

test.each([
  ['the minimal bundle', minimalBundle],
  ['a full bundle', fullBundle],
  ['a name with a NUL and half an emoji', aBundle({ name: 'a\u0000\ud83c' })],
])('%s comes back unchanged, from every instance', async (_, bundle) => {
  const { id, url } = await create(bundle);
  expect(id).toMatch(/^[0-9a-f]{32}$/);
  expect(url).toMatch(new RegExp(`^http://localhost:\\d+/s/${id}$`));
  for (const instance of running.slice(0, 2))
    expect(await outcome(await resolve(id, instance))).toEqual([200, bundle]);
});

test('markup and SQL in a name stay text', async () => {
  const bundle = aBundle({
    name: TRICKY_NAME,
    entries: [{ title: TRICKY_NAME, artist: TRICKY_NAME, durationMs: 1 }],
  });
  const { id, url } = await create(bundle);
  expect(await (await resolve(id)).json()).toEqual(bundle);
  const html = await (await fetch(url)).text();
  expect(html).toContain(`href="eightahead://share/${id}"`);
  expect(html).toContain('&lt;img src=x');
  expect(html).not.toContain('<img');
});

test('only known fields are stored, and nothing about the caller', async () => {
  const { id } = await create({ ...aBundle({ note: 'private' }), device: 'private' });
  const [row] = await database.sql('SELECT * FROM links WHERE id = $1', [id]);
  expect(row).toEqual({ id, bundle: JSON.stringify(minimalBundle), expires_at: expect.anything() });
});

test.each([
  ['cut short', '{"version":1,"play', 400, /JSON/],
  ['malformed', JSON.stringify(aBundle({ entries: 3 })), 400, /playlist.entries/],
  ['newer', '{"version":2}', 400, /newer version/],
  ['oversized', JSON.stringify(minimalBundle).padEnd(256 * 1024 + 1), 413, /256 KB/],
])('a bundle that is %s is refused and creates nothing', async (_, body, status, message) => {
  const before = await countLinks();
  const response = await fetch(`${server.url}/share`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  expect(await outcome(response)).toEqual([status, { error: expect.stringMatching(message) }]);
  expect(await countLinks()).toBe(before);
});

test.each(['0'.repeat(32), 'short', '%00', "'%20OR%201=1--", 'x'.repeat(500)])(
  'an unknown id gives 404 (%#)',
  async (id) => {
    expect(await outcome(await resolve(id))).toEqual([404, { error: 'Link no longer valid' }]);
  },
);

test('a link lasts 90 days, and is then deleted', async () => {
  const [old, young] = [await create(minimalBundle), await create(minimalBundle)];
  const age = ({ id }, by) =>
    database.sql('UPDATE links SET expires_at = expires_at - $2::interval WHERE id = $1', [id, by]);
  await age(old, '90 days');
  await age(young, '89 days 22 hours');
  expect((await resolve(young.id)).status).toBe(200);
  expect((await resolve(old.id)).status).toBe(404);
  expect(await (await fetch(old.url)).text()).toContain('Link no longer valid');

  await (await start()).stop();
  expect(await database.sql('SELECT id FROM links WHERE id IN ($1, $2)', [old.id, young.id])).toEqual([
    { id: young.id },
  ]);
});

test('an acknowledged link survives a kill, and starts with PUBLIC_URL', async () => {
  const doomed = await start({ PUBLIC_URL: 'https://share.example/' });
  const { id, url } = await create(fullBundle, doomed);
  await doomed.stop('SIGKILL');
  expect(url).toBe(`https://share.example/s/${id}`);
  expect(await (await resolve(id)).json()).toEqual(fullBundle);
});

test('the server recovers when its database connections are cut', async () => {
  const { id } = await create(fullBundle);
  expect((await database.cutConnections()).length).toBeGreaterThan(0);
  await untilHealthy(server);
  expect((await resolve(id)).status).toBe(200);
});

test('a database failure gives 503, as a page where one was asked for, and tells nothing of the database', async () => {
  const { url } = await create(fullBundle);
  await database.sql('ALTER TABLE links RENAME TO away');
  const [result, page] = [await outcome(await postJson(`${server.url}/share`, fullBundle)), await fetch(url)];
  await database.sql('ALTER TABLE away RENAME TO links');
  expect(result).toEqual([503, { error: 'The share server is having trouble. Try again in a moment.' }]);
  expect([page.status, page.headers.get('content-type')]).toEqual([503, 'text/html; charset=utf-8']);
  expect(await page.text()).toMatch(/having trouble.*Retry/);
});

test('while the table is locked, connections do not pile up, and no refused link is stored afterwards', async () => {
  const [{ url }, before] = [await start(), await countLinks()];
  const locker = new Client(database.url);
  await locker.connect();
  await locker.query('BEGIN; LOCK links');
  const statuses = [];
  for (let wave = 0; wave < 2; wave++) {
    const calls = Array.from({ length: 10 }, () => postJson(`${url}/share`, minimalBundle));
    statuses.push(...(await Promise.all(calls)).map(({ status }) => status));
  }
  const waiting = await database.sql(
    `SELECT pid FROM pg_locks WHERE relation = 'links'::regclass AND NOT granted`,
  );
  await locker.end();

  expect(statuses).toEqual(Array(20).fill(503));
  expect(waiting).toEqual([]);
  expect(await countLinks()).toBe(before);
});

test('writes and reads are limited for each caller, who is named only by a trusted proxy', async () => {
  const limits = { WRITES_PER_MINUTE: 1, READS_PER_MINUTE: 1 };
  const [proxied, direct] = await Promise.all([
    start(limits),
    start({ ...limits, TRUSTED_PROXIES: '10.0.0.1' }),
  ]);
  const { id, url } = await create(fullBundle, direct);
  expect((await create(fullBundle, direct)).error).toMatch(/^Too many requests. Try again in/);

  async function readsAt(at, ...forwardedFor) {
    const statuses = [];
    for (const hops of forwardedFor)
      statuses.push((await fetch(`${at.url}/share/${id}`, { headers: { 'x-forwarded-for': hops } })).status);
    return statuses;
  }
  expect(await readsAt(direct, '192.0.2.1', '192.0.2.2')).toEqual([200, 429]);
  expect(await (await fetch(url)).text()).toMatch(/^<!doctype html>.*Too many requests/s);
  expect(await readsAt(proxied, '192.0.2.1', '192.0.2.2', '192.0.2.2, 172.17.0.1')).toEqual([200, 200, 429]);
  // A public address is the caller, whatever it says that it forwards.
  expect(await readsAt(proxied, '192.0.2.3, 192.0.2.9', '192.0.2.4, 192.0.2.9')).toEqual([200, 429]);
});

test('a caller can store 20 MB a day, and others are not held up by it', async () => {
  const roomy = await start({ WRITES_PER_MINUTE: 1000 });
  const big = aBundle({ entries: Array(125).fill({ title: 'x'.repeat(2000), artist: '', durationMs: 1 }) });
  const postAs = (caller) => postJson(`${roomy.url}/share`, big, { 'x-forwarded-for': caller });
  const fitting = Math.floor((20 * 1024 ** 2) / JSON.stringify(big).length);
  const before = await countLinks();

  for (let count = 1; count < fitting; count++) await postAs('192.0.2.1');
  const last = await Promise.all([postAs('192.0.2.1'), postAs('192.0.2.1')]);
  expect(last.map(({ status }) => status).sort()).toEqual([201, 429]);
  expect(await countLinks()).toBe(before + fitting);
  expect((await postAs('192.0.2.2')).status).toBe(201);
});

test('error reports are counted by day, and cannot carry free text', async () => {
  const report = { kind: 'TypeError', frames: [[1, 20]], platform: 'ios', version: '1.0.0' };
  const send = async (body) => (await postJson(`${server.url}/diagnostics`, body)).status;
  expect(await send(report)).toBe(204);
  expect(await send({ ...report, message: 'Tue Pump' })).toBe(204);
  expect(await send({ ...report, kind: 'Tue Pump' })).toBe(400);
  expect(await database.sql('SELECT report, times FROM error_reports')).toEqual([{ report, times: 2 }]);
});

test('every package that the server loads is its own dependency, so that it can be installed alone', () => {
  const { metafile } = buildSync({
    entryPoints: ['server/index.ts'],
    platform: 'node',
    external: Object.keys(dependencies),
    bundle: true,
    write: false,
    metafile: true,
  });
  expect(Object.keys(metafile.inputs).filter((file) => file.includes('node_modules'))).toEqual([]);
});

test('a missing setting stops the start and is named', async () => {
  await expect(start({ DATABASE_URL: '' })).rejects.toThrow('DATABASE_URL');
  await expect(start({ NODE_ENV: 'production' })).rejects.toThrow('PUBLIC_URL');
});
