import { intervalBoundaries, intervalsProblem, misfitText } from '../intervals';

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

test.each([
  [61_000, null],
  [60_900, 'The rounds do not fit the song. They need 0:50 and have 0:49, enough for 1.'],
  [5000, 'The rounds do not fit the song. They need 0:50 and have 0:00, enough for none.'],
])('whether they fit in %d ms', (durationMs, text) => {
  expect(misfitText({ ...whole, durationMs }, intervals)).toBe(text);
});

test.each([
  ['workSec', 0],
  ['restSec', 2.5],
  ['rounds', 100],
  ['startMs', NaN],
])('%s of %d is refused', (field, value) => {
  expect(intervalsProblem({ ...intervals, [field]: value }).field).toBe(field);
});
