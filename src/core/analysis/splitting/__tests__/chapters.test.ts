import fc from 'fast-check';
import { readMp4Chapters } from '../chapters';

const words = (...values) => Buffer.from(Uint32Array.from(values).buffer).swap32();
const box = (type, ...contents) => {
  const body = Buffer.concat(contents);
  return Buffer.concat([words(body.length + 8), Buffer.from(type), body]);
};
const sourceOf = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

const titles = ['Warm-up', 'Fentes à gauche', 'Core'].map((title) =>
  Buffer.concat([Buffer.of(0, Buffer.byteLength(title)), Buffer.from(title)]),
);
const table = box(
  'stbl',
  box('stts', words(0, 2, 2, 60_000, 1, 30_000)),
  box('stsc', words(0, 2, 1, 2, 1, 2, 1, 1)),
  box('stsz', words(0, 0, 3, ...titles.map((title) => title.length))),
  box('stco', words(0, 2, 8, 8 + titles[0].length + titles[1].length)),
);
const movie = (reference) =>
  Buffer.concat([
    box('mdat', ...titles),
    box(
      'moov',
      box('trak', box('tkhd', words(0, 0, 0, 1)), box('tref', box(reference, words(2)))),
      box(
        'trak',
        box('tkhd', words(0, 0, 0, 2)),
        box('mdia', box('mdhd', words(0, 0, 0, 600)), box('minf', table)),
      ),
    ),
  ]);

it('reads chapters of equal length from a file whose index comes last', async () => {
  expect(await readMp4Chapters(sourceOf(movie('chap')))).toEqual([
    { startMs: 0, title: 'Warm-up' },
    { startMs: 100_000, title: 'Fentes à gauche' },
    { startMs: 200_000, title: 'Core' },
  ]);
});

it('does not take subtitles for chapters', async () => {
  expect(await readMp4Chapters(sourceOf(movie('subt')))).toEqual([]);
});

it('gives a bounded list of real times for a file damaged or cut anywhere', async () => {
  const whole = movie('chap');
  const damage = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.constantFrom(0, 1, 7, 128, 255)));
  await fc.assert(
    fc.asyncProperty(damage, fc.nat(whole.length * 3), async (changes, length) => {
      const bytes = Buffer.from(whole);
      for (const [at, value] of changes) bytes[at] = value;
      const chapters = await readMp4Chapters(sourceOf(bytes.subarray(0, length)));
      return chapters.length <= 200 && chapters.every(({ startMs }) => Number.isFinite(startMs));
    }),
    { seed: 8, numRuns: 500 },
  );
});
