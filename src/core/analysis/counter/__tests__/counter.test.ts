import { counterVideo } from '../../../../../test/support/madeUpPicture';
import { runSteps } from '../../steps';
import { findLastDigits, SURVEY } from '../locate';
import { learnCounter } from '../reader';
import { groupReadings, zeroOfRun } from '../runs';
import { stripAround } from '../strip';

const timesMs = Array.from({ length: SURVEY.frames }, (_, second) => 13_000 + second * 1000);

function learn(video) {
  const pictures = [...video({ ...SURVEY, timesMs, crop: { left: 0, top: 0, width: 1, height: 1 } })];
  for (const strip of runSteps(findLastDigits(pictures)).map(stripAround)) {
    const { reader } = runSteps(learnCounter([...video({ ...strip, timesMs })], strip.lastDigitAt));
    if (reader)
      return (...seconds) =>
        [...video({ ...strip, timesMs: seconds.map((at) => at * 1000) })].map(reader.read);
  }
  return null;
}

describe('reading a counter in an unknown typeface', () => {
  it('reads minutes that it has never seen, and nothing once the counter has gone', () => {
    const read = learn(counterVideo((timeMs) => (timeMs < 500_000 ? Math.floor(timeMs / 1000) : null)));
    expect(read(0, 59, 187, 468, 510)).toEqual([0, 59, 187, 468, null]);
  });

  it('reads a dark one that counts down in another corner', () => {
    const read = learn(
      counterVideo((timeMs) => 271 - Math.floor(timeMs / 1000), { left: 2, top: 125, ink: 0 }),
    );
    expect(read(0, 100, 271)).toEqual([271, 171, 0]);
  });

  it.each([
    ['no counter', () => null],
    ['a stopped clock', () => 75],
    ['digits that go round without counting', (timeMs) => (Math.floor(timeMs / 1000) * 3) % 10],
  ])('finds none in a picture with %s', (_, secondsAt) => {
    expect(learn(counterVideo(secondsAt))).toBeNull();
  });
});

describe('runs of the counter', () => {
  const readings = (pairs) => pairs.map(([at, seconds]) => ({ timeMs: at * 1000, seconds }));

  it('are told apart at a restart, and outlast misreadings', () => {
    const shown = [null, 2, 9, 316, 23, null, 37, 1, 8, 15, 522];
    const groups = groupReadings(readings(shown.map((seconds, index) => [index * 7, seconds])), 1);
    expect(groups.map((group) => group.map(({ seconds }) => seconds))).toEqual([
      [2, 9, 23, 37],
      [1, 8, 15],
    ]);
  });

  it('go on past ten minutes', () => {
    expect(
      groupReadings(
        readings([
          [590, 585],
          [597, 592],
          [604, 599],
          [611, 6],
        ]),
        1,
      )[0],
    ).toHaveLength(4);
  });

  it('take their zero from the closest readings across a tick', () => {
    const across = [
      [50, 20],
      [50.6, 20],
      [50.8, 21],
      [57, 27],
    ];
    const countingDown = across.map(([at, seconds]) => [at, 100 - seconds]);
    expect(zeroOfRun(readings(across), 1)).toBe(29_700);
    expect(zeroOfRun(readings(countingDown), -1)).toBe(129_700);
  });
});
