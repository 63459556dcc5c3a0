import fc from 'fast-check';
import { createBeatFinder } from '..';
import { SAMPLE_RATE } from '../../../../types/media';
import { runSteps } from '../../steps';
import { createNoise, join, play, silence, STYLES } from './music';

function find(samples, chunkLength = 32_000) {
  const finder = createBeatFinder();
  for (let at = 0; at < samples.length; at += chunkLength)
    runSteps(finder.push(samples.subarray(at, at + chunkLength)));
  return runSteps(finder.finish());
}

const unmatched = (times, others) =>
  times.filter((ms) => !others.some((other) => Math.abs(other - ms) <= 30));
const errors = (found, truth) => unmatched(found, truth).length + unmatched(truth, found).length;

function expectToFollow(music, allowed = 1) {
  const grid = find(music.samples);
  expect(errors(grid.beatsMs, music.beatsMs)).toBeLessThanOrEqual(allowed);
  expect(errors(grid.downbeatsMs, music.downbeatsMs)).toBeLessThanOrEqual(allowed);
  expect(grid.sure).toBe(true);
  return grid;
}

test.each([
  ['house', 128],
  ['house', 175],
  ['offBeatBass', 100],
  ['offBeatBass', 138],
  ['rock', 84],
  ['rock', 176],
  ['shuffle', 60],
  ['shuffle', 122],
  ['dembow', 104],
  ['breakbeat', 172],
  ['ska', 150],
  ['ballad', 80],
  ['swing', 132],
  ['pickUp', 124],
])('finds the tempo, beats and bars of %s at %d BPM', (style, bpm) => {
  expect(expectToFollow(play({ bpm, bars: 12, style: STYLES[style] })).bpm).toBeCloseTo(bpm, 0);
});

test.each([
  [128, 150],
  [128, 131],
  [120, 160],
  [140, 88],
])('follows a change from %d to %d BPM, and names the longer', (first, second) => {
  const music = join(play({ bpm: first, bars: 16 }), play({ bpm: second, bars: 28, style: STYLES.rock }));
  expect(expectToFollow(music, 2).bpm).toBeCloseTo(second, 0);
});

test('names a tempo that comes back, when its stretches together are the longest', () => {
  const verse = play({ bpm: 120, bars: 12 });
  expect(find(join(verse, play({ bpm: 150, bars: 20 }), verse).samples).bpm).toBeCloseTo(120, 0);
});

test.each([0.125, 0.25, 0.3125])(
  'finds the beat again when a song of the same tempo starts %d s late',
  (gap) => {
    const song = play({ bpm: 120, bars: 32, style: STYLES.offBeatBass });
    expectToFollow(join(song, silence(gap), song), 4);
  },
);

test('counts on through an intro and a break with no beat', () => {
  expectToFollow(play({ bpm: 133, bars: 48, isResting: (bar) => bar < 8 || (bar >= 24 && bar < 36) }));
});

test.each([0.015, 0.04])('follows a band that speeds up and slows down by %d', (sway) => {
  expectToFollow(play({ bpm: 140, bars: 32, style: STYLES.rock, sway }));
});

test('is not sure of a drifting band whose off-beats could pass for its beats', () => {
  const style = { kick: 'xxxx', snare: '.x.x.x.x' };
  expect(find(play({ bpm: 130, bars: 32, style, sway: 0.04 }).samples).sure).toBe(false);
});

test('guesses the tempo of loose playing, and is not sure of it', () => {
  const { bpm, sure } = find(play({ bpm: 90, bars: 16, style: { keys: 'xxxx' }, looseness: 0.2 }).samples);
  expect(bpm).toBeCloseTo(90, -1);
  expect(sure).toBe(false);
});

test.each([0.1, 0.3])('a steady opening does not make it sure of what follows, loose by %d', (looseness) => {
  const loose = play({ bpm: 90, bars: 24, style: { keys: 'xxxx' }, looseness });
  expect(find(join(play({ bpm: 128, bars: 24 }), loose).samples).sure).toBe(false);
});

test('puts no beats in the silence around a song', () => {
  expectToFollow(join(silence(5), play({ bpm: 126, bars: 8 }), silence(5)));
});

test('gives the same answer however the sound is cut up, and however quiet', () => {
  const { samples } = play({ bpm: 128, bars: 8 });
  const whole = find(samples, Infinity);
  expect(find(samples, 37)).toEqual(whole);
  expect(find(samples.map((sample) => sample / 256))).toEqual(whole);
});

test('a sample that is not a number spoils nothing', () => {
  const music = play({ bpm: 128, bars: 8 });
  music.samples[50_000] = NaN;
  expectToFollow(music);
});

test('any medley gives beats in order, with its bars among them', () => {
  const piece = fc.record({
    bpm: fc.integer({ min: 70, max: 210 }),
    bars: fc.nat(8),
    style: fc.constantFrom({}, ...Object.values(STYLES)),
    sway: fc.constantFrom(0, 0.05),
  });
  fc.assert(
    fc.property(fc.array(piece, { minLength: 1, maxLength: 5 }), (pieces) => {
      const { beatsMs, downbeatsMs } = find(join(...pieces.map(play)).samples);
      expect(beatsMs.filter((ms, index) => !(ms > (beatsMs[index - 1] ?? -101) + 100))).toEqual([]);
      expect(downbeatsMs.filter((ms) => !beatsMs.includes(ms))).toEqual([]);
    }),
    { seed: 8, numRuns: 12 },
  );
});

const sound = (seconds, sampleAt) =>
  Float32Array.from({ length: seconds * SAMPLE_RATE }, (_, at) => sampleAt(at));

test.each([
  ['nothing', sound(0, () => 0)],
  ['silence', sound(20, () => 0)],
  ['a blip', sound(0.3, createNoise())],
  ['noise', sound(30, createNoise())],
  ['a held note', sound(20, (at) => Math.sin((2 * Math.PI * 440 * at) / SAMPLE_RATE))],
])('hears no beat in %s', (_, samples) => {
  expect(find(samples)).toEqual({ bpm: null, sure: false, beatsMs: [], downbeatsMs: [] });
});
