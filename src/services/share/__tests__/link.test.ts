import { startFakeShareServer } from '../../../../test/fakes/shareServer';
import { fullBundle } from '../../../../test/support/bundles';
import { toCode } from '../../../core/share/qr';
import { PassingError } from '../linkClient';
import { aDevice } from './device';

const NEEDS_INTERNET = 'Needs internet; use QR or nearby instead.';

let server, device, share;
beforeEach(async () => {
  server = await startFakeShareServer();
  device = await aDevice({ shareUrl: server.url });
  share = device.share;
});
afterEach(async () => {
  server.stop();
  expect(await device.playlists()).toEqual([]);
});

test('a link opens to the bundle that was sent', async () => {
  expect(await share.open(await share.createLink(fullBundle))).toEqual(fullBundle);
});

test('acceptance 10: offline, nothing is sent and the message names the other paths', async () => {
  const offline = await aDevice({ shareUrl: server.url, isOnline: async () => false });
  await expect(offline.share.createLink(fullBundle)).rejects.toThrow(NEEDS_INTERNET);
  expect(server.bundles.size).toBe(0);
});

test.each([
  ['a server that is down', { offline: true }, /^The share server could not be reached/],
  ['a proxy whose server is down', { pageStatus: 502 }, /^The share server could not be reached/],
  ['a 404 that is not the server’s', { pageStatus: 404 }, /^The share server could not be reached/],
  ['a Wi-Fi sign-in page', { pageStatus: 200 }, /^Needs internet.*sign in/],
  ['a Wi-Fi sign-in page that says so', { pageStatus: 511 }, /^Needs internet.*sign in/],
])('%s is named, and can be retried', async (_, switches, message) => {
  Object.assign(server, switches);
  for (const call of [() => share.createLink(fullBundle), () => share.open('eightahead://share/abc')]) {
    const failure = await call().catch((error) => error);
    expect(failure).toBeInstanceOf(PassingError);
    expect(failure.message).toMatch(message);
  }
});

test('a slow call times out, and a retry can succeed', async () => {
  server.delayMs = 50_000;
  const failure = await share.createLink(fullBundle).catch((error) => error);
  expect(failure).toBeInstanceOf(PassingError);
  expect(failure.message).toContain('within 10 seconds');
  server.delayMs = 0;
  expect(await share.createLink(fullBundle)).toContain(server.url);
});

test.each([
  [{ status: 429, error: 'Too many requests.' }, 'Too many requests.'],
  [{ status: 502 }, 'error 502'],
])('a refusal shows its text and creates nothing: %j', async (refusal, message) => {
  server.refusal = refusal;
  await expect(share.createLink(fullBundle)).rejects.toThrow(message);
  expect(server.bundles.size).toBe(0);
});

test('an unknown id is no longer valid', async () => {
  await expect(share.open(`${server.url}/s/unknown`)).rejects.toThrow('Link no longer valid');
});

test('what the server sends is validated too', async () => {
  server.bundles.set('newer', { version: 2 }).set('broken', { version: 1, playlist: 7 });
  await expect(share.open('eightahead://share/newer')).rejects.toThrow('newer version');
  await expect(share.open('eightahead://share/broken')).rejects.toThrow('cannot be used');
});

test('a link to another server is looked up on ours only', async () => {
  const other = await startFakeShareServer();
  other.bundles.set('abc', fullBundle);
  await expect(share.open(`${other.url}/s/abc`).finally(other.stop)).rejects.toThrow('Link no longer valid');
});

test('a build with no server makes no links, says so, and still reads codes', async () => {
  const bare = (await aDevice()).share;
  expect(bare.createLink).toBeUndefined();
  await expect(bare.open('eightahead://share/abc')).rejects.toThrow('no share server');
  expect(await bare.open(toCode(fullBundle))).toEqual(fullBundle);
});
