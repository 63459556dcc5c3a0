import { createMemoryFiles } from '../../../test/fakes/memoryFiles';
import { fixtureBytes } from '../../../test/support/audioFixtures';
import { heardPackets } from '../../../test/support/packets';
import { openMedia } from '../../utils/media';
import { createFileCutter, cutAudio } from '../cutter';
import { measure } from '../library/measure';

async function cutterOf(name, pause = async () => {}) {
  const files = createMemoryFiles();
  await files.write(name, fixtureBytes(name));
  const audio = await (await openMedia(await files.open(name))).getPrimaryAudioTrack();
  return {
    files,
    cut: (fromMs, toMs) =>
      cutAudio({ files, pause }, { path: name, audio }, { fromMs, toMs }, `cut-${fromMs}`),
  };
}

it.each(['tone.mp3', 'tone.m4a', 'lossless.m4a', 'tone.flac', 'tone.wav', 'tone.ogg', 'tone.opus'])(
  'neither repeats nor drops a packet of %s',
  async (name) => {
    const { files, cut } = await cutterOf(name);
    const cuts = [await cut(0, 613), await cut(613, 1400), await cut(1400, Infinity)];
    const heard = await Promise.all(cuts.map(({ path }) => heardPackets(files.contents.get(path))));

    expect(heard.flat()).toEqual(await heardPackets(files.contents.get(name)));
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

it('gives a cut of ALAC the original’s description of its codec', async () => {
  const { files, cut } = await cutterOf('lossless.m4a');
  const { path, durationMs } = await cut(613, Infinity);
  const descriptionIn = (name) => {
    const bytes = Buffer.from(files.contents.get(name));
    const start = bytes.indexOf('stsd') - 4;
    return bytes.subarray(start, start + bytes.readUInt32BE(start));
  };
  expect(descriptionIn(path)).toEqual(descriptionIn('lossless.m4a'));
  expect(await measure(await files.open(path))).toMatchObject({
    format: { container: 'm4a', codec: 'alac' },
    durationMs,
    cutShort: false,
  });
});

it('leaves no file when it is stopped', async () => {
  const { files, cut } = await cutterOf('tone.mp3', () => Promise.reject(new Error('Cancelled')));
  await expect(cut(0, 1000)).rejects.toThrow('Cancelled');
  expect([...files.contents.keys()]).toEqual(['tone.mp3']);
});
