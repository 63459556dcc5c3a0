import { intervalBoundaries } from '../intervals';

const intervals = { workSec: 20, restSec: 10, rounds: 2, startMs: 11_000 };
const whole = { fromMs: 0, rate: 1, durationMs: 180_000, intervals };

test.each([
  ['a whole song', {}, '11 work 1, 31 rest 1, 41 work 2, 61 end 2'],
  ['a faster song', { rate: 1.1 }, '10 work 1, 30 rest 1, 40 work 2, 60 end 2'],
  ['a trim before the start', { fromMs: 6000 }, '5 work 1, 25 rest 1, 35 work 2, 55 end 2'],
  ['a trim after the start', { fromMs: 30_000 }, '0 work 1, 20 rest 1, 30 work 2, 50 end 2'],
  ['a song that ends first', { durationMs: 45_000 }, '11 work 1, 31 rest 1, 41 work 2'],
  ['rounds with no rest', { intervals: { ...intervals, restSec: 0 } }, '11 work 1, 31 work 2, 51 end 2'],
  ['no intervals', { intervals: null }, ''],
])('boundaries in the room’s time for %s', (_, changes, expected) => {
  const boundaries = intervalBoundaries({ ...whole, ...changes });
  expect(boundaries.map(({ atMs, begins, round }) => `${atMs / 1000} ${begins} ${round}`).join(', ')).toBe(
    expected,
  );
});
