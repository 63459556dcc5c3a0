import { summarise } from '../../playlist/summary';
import { evenGains } from '../gains';
import { playedPart } from '../songTime';
import { steppedRate } from '../tempo';
import { aClass } from './plans';

const SONG = { durationMs: 200_000, bpm: 120, bpmIsSure: true };

test.each([
  [{ bpm: 120 }, 1.1, null],
  [{ bpm: 60 }, 1.1, null],
  [{ bpm: 240 }, 1.1, null],
  [{ bpm: 100 }, 1, 'too-far'],
  [{ bpmIsSure: false }, 1, 'in-doubt'],
  [{ bpm: null }, 1, 'in-doubt'],
  [{ tempoPercent: 0 }, 1, null],
  [{ bpm: 100, tempoPercent: -5 }, 0.95, null],
])('at a class tempo of 132, %j plays at %d', (fields, rate, leftAlone) => {
  expect(playedPart({ ...SONG, ...fields }, { classBpm: 132 })).toMatchObject({ rate, leftAlone });
});

test.each([
  [10_000, null, 190_000],
  [10_000, 201_500, 190_000],
  [199_500, 230_000, 200_000],
])('a trim from %d to %j plays for %d ms', (startMs, endMs, durationMs) => {
  expect(playedPart({ ...SONG, trim: { startMs, endMs } }, {}).durationMs).toBe(durationMs);
});

test('a format’s total and warning follow trims and tempo', () => {
  const entries = { A: { tempoPercent: 10 }, B: { trim: { startMs: 100_000, endMs: null } } };
  const shaped = aClass({ A: 1100, B: 910 }, { entries, formatMinutes: 30 });
  expect(summarise(shaped.playlist, shaped.entries)).toMatchObject({
    size: '2 tracks · 30:10',
    overrun: '0:10 over 30 minutes',
  });
});

test.each([
  ['all meet the quietest', [-8, -12, -10], '', [-4, 0, -2]],
  ['one very quiet song does not drag the class down', [-8, -30, -8], '', [-6, 0, -6]],
  ['an unmeasured song counts as the median', [-8, undefined, -10, -12], '', [-4, -2, -2, 0]],
  ['nothing is measured', [undefined, undefined], '', [0, 0]],
  ['an album keeps its balance only where it runs on', [-7, -13, -14, -7], 'aaba', [-5, -5, 0, -7]],
])('gains, when %s', (_when, levels, albums, decibels) => {
  const tracks = levels.map((loudness, index) => ({
    loudness,
    album: albums[index] ?? '',
    durationMs: 1000,
  }));
  expect(evenGains(tracks).map((gain) => Math.round(20 * Math.log10(gain)) + 0)).toEqual(decibels);
});

test.each([
  [120, 1, 1, 121 / 120],
  [119.6, 121 / 119.6, -1, 1],
  [null, 1, -1, 0.99],
  [120, 1.15, 1, null],
])('at %j BPM and a rate of %d, a step of %d gives %j', (bpm, rate, step, stepped) => {
  expect(steppedRate({ bpm, rate }, step)).toBe(stepped);
});
