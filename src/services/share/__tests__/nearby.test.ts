import net from 'node:net';
import { buffer } from 'node:stream/consumers';
import { createLoopbackWifi } from '../../../../test/fakes/loopbackWifi';
import { aBundle, fullBundle } from '../../../../test/support/bundles';
import { aPlaylist, aTrack } from '../../../../test/support/records';
import { createFrameReader, toFrame } from '../../../core/share/frames';
import { matchesOf } from '../../../core/library/match';
import { byId } from '../../../utils/ids';
import { createInbox } from '../inbox';
import { aDevice } from './device';

let wifi, phone, tablet, inbox, listener, target;

const discover = () => new Promise((resolve, reject) => phone.share.nearby.discover(resolve, reject));
const send = (bundle, signal = new AbortController().signal) =>
  phone.share.nearby.send(target, bundle, signal);
const nextOffer = () =>
  new Promise((resolve) => inbox.store.subscribe(({ offer }) => offer && resolve(offer)));

beforeEach(async () => {
  wifi = createLoopbackWifi();
  phone = await aDevice({ nearby: wifi.join('iPhone') });
  tablet = await aDevice({ nearby: wifi.join('iPad') });
  inbox = createInbox();
  listener = await tablet.share.nearby.listen(inbox.receiver);
  [target] = await discover();
});
afterEach(() => listener.stop());

test('acceptance 9: over TCP, the receiver previews, accepts and lists the playlist with matched tracks', async () => {
  const playlist = aPlaylist('Tue Pump', [aTrack('Run'), aTrack('Lift')]);
  await phone.put('playlistBases', playlist);
  const ownCopy = aTrack('run', { id: 'own', durationMs: 241_500 });
  await tablet.put('tracks', ownCopy);

  const sending = send(phone.share.bundleOf(playlist.id));
  const { bundle, answer } = await nextOffer();
  expect(await tablet.playlists()).toEqual([]);

  const matches = bundle.playlist.entries.map((entry) =>
    matchesOf(entry, { tracks: byId([ownCopy]), songNames: new Map() }),
  );
  await tablet.share.accept(
    bundle,
    matches.map(([track]) => track?.id ?? null),
  );
  answer('accepted');
  expect(await sending).toBe('accepted');
  expect(await tablet.playlists()).toMatchObject([
    { name: 'Tue Pump', entries: [{ trackId: 'own' }, { title: 'Lift', trackId: null }] },
  ]);
});

test('a bundle near the limit arrives whole, and the sender hears a refusal', async () => {
  const big = aBundle({ entries: Array(200).fill({ title: '夜'.repeat(400), artist: '', durationMs: 1 }) });
  const sending = send(big);
  expect((await nextOffer()).bundle).toEqual(big);
  inbox.show(null);
  expect(await sending).toBe('declined');
});

test('a second sender cannot replace the playlist on view', async () => {
  const first = send(fullBundle);
  await nextOffer();
  expect(await send(aBundle({ name: 'Other' }))).toBe('busy');
  expect(inbox.store.getState().offer.bundle).toEqual(fullBundle);
  inbox.store.getState().offer.answer('accepted');
  expect(await first).toBe('accepted');
});

test('leaving Receive declines, withdraws the name and closes the port', async () => {
  const sending = send(fullBundle);
  let devices;
  phone.share.nearby.discover((list) => (devices = list));
  await nextOffer();
  expect(devices).toMatchObject([{ name: 'iPad' }]);
  listener.stop();
  expect(await sending).toBe('declined');
  expect(devices).toEqual([]);
  await expect(send(fullBundle)).rejects.toThrow('iPad could not be reached');
});

test('a sender who stops waiting takes the offer back, and can send it again', async () => {
  const controller = new AbortController();
  const sending = send(fullBundle, controller.signal);
  await nextOffer();
  const withdrawn = new Promise((resolve) => inbox.store.subscribe(resolve));
  controller.abort();
  await expect(sending).rejects.toThrow('before iPad answered');
  expect(await withdrawn).toMatchObject({
    offer: null,
    transferFailure: { message: expect.stringMatching(/stopped waiting/) },
  });

  const again = send(fullBundle);
  (await nextOffer()).answer('accepted');
  expect(await again).toBe('accepted');
});

test('an offer ends with the sender’s patience, though no word of that arrives', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  net
    .connect(target)
    .resume()
    .write(toFrame(JSON.stringify(fullBundle)));
  await nextOffer();
  jest.advanceTimersByTime(5 * 60_000);
  jest.useRealTimers();
  expect(inbox.store.getState().offer).toBeNull();
});

test.each([
  ['a transfer cut short', toFrame(JSON.stringify(fullBundle)).subarray(0, 100), /cut short/],
  ['a malformed bundle', toFrame('{"version":1,'), /damaged/],
  ['a newer bundle', toFrame('{"version":2}'), /newer version/],
  ['an oversized bundle', toFrame(' '.repeat(300_000)).subarray(0, 100), /256 KB/],
])('%s gets a clear message and offers nothing', async (_, bytes, message) => {
  net.connect(target).end(bytes).resume();
  const state = await new Promise((resolve) => inbox.store.subscribe(resolve));
  expect(state.transferFailure.message).toMatch(message);
  expect(state.offer).toBeNull();
});

test('other software is turned away without troubling the user', async () => {
  const socket = net.connect(target);
  socket.write('GET / HTTP/1.1\r\n\r\n');
  expect(createFrameReader().push(await buffer(socket))).toBe('unreadable');
  expect(inbox.store.getState()).toEqual({ offer: null, transferFailure: null });
});

test('a ninth caller at once is told that the device is busy', async () => {
  const idle = Array.from({ length: 8 }, () => net.connect(target).resume());
  await Promise.all(idle.map((socket) => new Promise((resolve) => socket.on('connect', resolve))));
  expect(await send(fullBundle)).toBe('busy');
});

test('a device shows the name that the network gave it', async () => {
  const twin = await wifi.join('iPad').listen(() => {});
  twin.stop();
  expect(twin.name).toBe('iPad (2)');
  expect(await discover()).toMatchObject([{ name: 'iPad' }]);
});

test('a denied permission names the setting, on both sides', async () => {
  wifi.access = 'denied';
  await expect(discover()).rejects.toThrow('Turn it on in Local Network');
  await expect(tablet.share.nearby.listen(inbox.receiver)).rejects.toThrow('Turn it on in Local Network');
});

test('so does a permission withdrawn during a search', async () => {
  const failure = new Promise((resolve) =>
    phone.share.nearby.discover(() => wifi.tell('error', { domain: 'DNSSD', code: -65570 }), resolve),
  );
  expect((await failure).message).toContain('Turn it on in Local Network');
});
