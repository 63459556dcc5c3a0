import { createMemoryFiles } from '../../../test/fakes/memoryFiles';
import { fixtureBytes } from '../../../test/support/audioFixtures';
import { heardPackets } from '../../../test/support/packets';
import { openMedia } from '../../utils/media';
import { createFileCutter, cutAudio } from '../cutter';

async function cutterOf(name, pause = async () => {}) {
  const files = createMemoryFiles();
  await files.write(name, fixtureBytes(name));
  const audio = await (await openMedia(await files.open(name))).getPrimaryAudioTrack();
  return {
    files,
    cut: (fromMs, toMs) => cutAudio({ files, pause }, audio, { fromMs, toMs }, `cut-${fromMs}`),
  };
}

it.each(['mp3', 'm4a', 'flac', 'wav', 'ogg', 'opus'])(
  'neither repeats nor drops a packet of .%s',
  async (type) => {
    const { files, cut } = await cutterOf(`tone.${type}`);
    const cuts = [await cut(0, 613), await cut(613, 1400), await cut(1400, Infinity)];
    const heard = await Promise.all(cuts.map(({ path }) => heardPackets(files.contents.get(path))));

    expect(heard.flat()).toEqual(await heardPackets(files.contents.get(`tone.${type}`)));
    expect((await cut(cuts[2].zeroMs, Infinity)).zeroMs).toBe(cuts[2].zeroMs);
    expect(cuts[2].zeroMs).toBeLessThanOrEqual(1401);
  },
);

it.each([
  ['mp3', 30],
  ['m4a', 36],
  ['wav', 0],
  ['ogg', 30],
  ['opus', 30],
])('trims a .%s of a low sample rate within %d ms', async (type, withinMs) => {
  const { files } = await cutterOf(`tone.${type}`);
  for (const fromMs of [400, 415, 430, 445]) {
    const { zeroMs, durationMs } = await createFileCutter(files)(
      `tone.${type}`,
      { fromMs, toMs: fromMs + 1000 },
      'cut',
    );
    expect(Math.abs(zeroMs - fromMs)).toBeLessThanOrEqual(withinMs);
    expect(Math.abs(zeroMs + durationMs - fromMs - 1000)).toBeLessThanOrEqual(withinMs);
  }
});

it('leaves no file when it is stopped', async () => {
  const { files, cut } = await cutterOf('tone.mp3', () => Promise.reject(new Error('Cancelled')));
  await expect(cut(0, 1000)).rejects.toThrow('Cancelled');
  expect([...files.contents.keys()]).toEqual(['tone.mp3']);
});
