import { startApp, twoDevices } from '../../../test/support/devices';
import { ownCuesOf } from '../../core/cues/lines';
import { cuesText } from '../../core/cues/typed';
import { newEntry, newPlaylist } from '../../core/playlist/create';

const textOn = (device, { id }) => cuesText(ownCuesOf(id, device.tables()));
const type = (device, track, text, opened = textOn(device, track)) =>
  device.cues.save(track, { opened, text });

test.each([
  ['the same file', ''],
  ['different files of a song', 'Remaster'],
])('two devices with %s keep each other’s cues', async (_, edition) => {
  const { a, b, sync } = await twoDevices();
  const [onA, onB] = [await a.importSong('Climb', 50), await b.importSong('Climb', 50, edition)];
  await type(a, onA, '0:05 Sit\n0:10–0:15 Stand\n0:20 Sprint');
  await sync();
  await type(a, onA, '0:05 Sit tall\n0:10–0:15 Stand\n0:20 Sprint\n0:30 Rest');
  await type(b, onB, '0:05 Sit\n0:10 Stand up\n0:40 Stretch');
  await sync();
  const both = '0:05 Sit tall\n0:10 Stand up\n0:30 Rest\n0:40 Stretch';
  expect([textOn(a, onA), textOn(b, onB)]).toEqual([both, both]);
});

test('a cue that arrives while the field is open survives its saving', async () => {
  const app = await startApp();
  const track = await app.importSong('Climb', 50);
  await type(app, track, '0:20 Sprint');
  await type(app, track, '0:05 Sit', '');
  expect(textOn(await app.restart(), track)).toBe('0:05 Sit\n0:20 Sprint');
});

test('a line that cannot be read is named, and nothing changes', async () => {
  const app = await startApp();
  const track = await app.importSong('Climb', 50);
  await type(app, track, '0:20 Sprint');
  await expect(type(app, track, '0:05 Sit\n0:2 Sprint')).rejects.toThrow('“0:2 Sprint”');
  expect(textOn(app, track)).toBe('0:20 Sprint');
});

test('a shared playlist carries intervals and never cues', async () => {
  const app = await startApp();
  const track = await app.importSong('Climb', 50);
  const intervals = { workSec: 10, restSec: 5, rounds: 3, startMs: 2000 };
  const playlist = newPlaylist({
    name: 'Ride',
    entries: [newEntry(track, { trackId: track.id, intervals })],
  });
  await app.edit(playlist, {});
  await type(app, track, '0:20 Sprint');
  const bundle = app.share.bundleOf(playlist.id);
  expect(JSON.stringify(bundle)).not.toContain('Sprint');
  expect(app.entriesOf(await app.share.accept(bundle, [null]))).toMatchObject([{ intervals }]);
});

test('removed cues can be put back', async () => {
  const app = await startApp();
  const track = await app.importSong('Climb', 50);
  await type(app, track, '0:05 Sit\n0:20 Sprint');
  await type(app, track, '');
  expect([textOn(app, track), app.notices.at(-1).title]).toEqual(['', '2 cues removed']);
  await app.notices.at(-1).action.run();
  expect(textOn(app, track)).toBe('0:05 Sit\n0:20 Sprint');
});
