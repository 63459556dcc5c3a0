import { joined, quiet, song } from '../../../../test/support/madeUpSound';
import { preparingDevice, wav } from './device';

const NOTES = '01. Warm-up - Alpha (0:34)\n0:04 Step\n\n02. Squats - Bravo (0:52)\n0:03 Set up';
const LONG_FILE = { 'WAVE 3/Full class.wav': wav(joined(song(1, 34), quiet(2), song(2, 52))) };

/** A release that was cut from a long file, on a phone whose backup held the records and only these folders. */
async function restore(folders) {
  const old = await preparingDevice();
  await old.add({ 'WAVE 3/notes.txt': NOTES, ...LONG_FILE });
  await old.prepare();
  for (const path of old.files.contents.keys())
    if (!folders.includes(path.split('/')[0])) old.files.contents.delete(path);

  const device = await preparingDevice(old);
  await device.library.checkAllFiles();
  await new Promise(setImmediate);
  return device;
}

test.each([
  ['iOS', ['tracks'], ['Video', 'Long music file']],
  ['Android', [], ['Video', 'Long music file', 'Music']],
])(
  'what a backup on %s leaves out is missing until it is imported again',
  async (_system, folders, missing) => {
    const device = await restore(folders);
    const { id, tracks, missingItems } = device.release();
    expect([missingItems, device.reported]).toEqual([missing, []]);

    await device.add(LONG_FILE, { releaseId: id });
    expect(device.release().prepared).toBe(false);
    expect(await device.prepare()).toMatchObject({ tracks, missingItems: ['Video'] });
    expect(await device.library.checkFiles(tracks.map(({ trackId }) => trackId))).toEqual([]);
  },
);

test('corrected notes keep the music that was cut from a long file that is gone', async () => {
  const device = await restore(['tracks']);
  await device.add({ 'WAVE 3/notes.txt': `${NOTES}\n0:30 Lunge` });
  expect((await device.prepare()).missingItems).toEqual(['Video', 'Long music file']);
});
