import fc from 'fast-check';
import { runSteps } from '../../steps';
import { countsIn } from '../counts';
import { moveNotesToBeats } from '../lines';

const moveTrack = (lines, grid) => runSteps(moveNotesToBeats([{ lines, grid }]))[0];

/** At 400 ms, 4x8 lasts 12.8 s. */
function gridOf(periodMs = 400, firstDownbeat = 0) {
  const beatsMs = Array.from({ length: 120_000 / periodMs }, (_, beat) => 300 + beat * periodMs);
  return {
    bpm: 60_000 / periodMs,
    sure: true,
    beatsMs,
    downbeatsMs: beatsMs.filter((_, beat) => beat % 4 === firstDownbeat),
  };
}

/** Each line's time, or its time and where re-sync would put it. */
function move(notes, grid = gridOf()) {
  const lines = notes.split(', ').map((line) => {
    const [seconds, counts = ''] = line.split(' ');
    return { startMs: seconds * 1000, resyncMs: null, counts };
  });
  return moveTrack(lines, grid).map(({ startMs, resyncMs }) =>
    resyncMs === null ? startMs : [startMs, resyncMs],
  );
}

const ON_THE_BEAT = [300, 13_100, 25_900, 38_700, 51_500];
const NOTES = '0 4x8, 13 4x8, 26 4x8, 39 4x8, 52 4x8';

test.each([
  ['rounded times', NOTES, gridOf()],
  ['times with the fraction dropped', '0 4x8, 13 4x8, 25 4x8, 38 4x8, 51 4x8', gridOf()],
  ['no counts', '0, 13, 26, 39, 52', gridOf()],
  ['a misprinted count', '0 4x8, 13 2x8, 26 4x8, 39 4x8, 52 4x8', gridOf()],
  ['bars found two beats out', NOTES, gridOf(400, 2)],
  ['a tempo found at half', NOTES, gridOf(800)],
  ['a tempo found at double', NOTES, gridOf(200)],
])('lines reach their beats with %s', (_, notes, grid) => {
  expect(move(notes, grid)).toEqual(ON_THE_BEAT);
});

test.each([0, 1, 2, 3, 4])('line %d, printed 3 s late, is recorded and not moved', (late) => {
  const seconds = [0, 13, 26, 39, 52].map((time, index) => (index === late ? time + 3 : time));
  expect(move(seconds.map((time) => `${time} 4x8`).join(', '))).toEqual(
    ON_THE_BEAT.map((ms, index) => (index === late ? [seconds[late] * 1000, ms] : ms)),
  );
});

describe.each(['round', 'floor'])('in a release whose times are printed by %s', (habit) => {
  test.each([1, 2, 3])('the times overrule one track’s bar lines, found %d beats late', (late) => {
    const grids = [gridOf(430), gridOf(469, late), gridOf(545), gridOf(361)];
    const truth = grids.map(({ beatsMs }) => beatsMs.filter((_, beat) => beat % 24 === 0));
    const lineAt = (ms) => ({ startMs: Math[habit](ms / 1000) * 1000, resyncMs: null, counts: '3x8' });
    const tracks = grids.map((grid, index) => ({ grid, lines: truth[index].map(lineAt) }));
    expect(runSteps(moveNotesToBeats(tracks)).map((lines) => lines.map(({ startMs }) => startMs))).toEqual(
      truth,
    );
  });
});

test('an intro may outlast its counts', () => {
  expect(move('0 3x8, 13 4x8, 26 4x8, 39 4x8, 52 4x8')).toEqual(ON_THE_BEAT);
});

test('lines stay as printed where there is no beat', () => {
  expect(move('0, 500')).toEqual([300, 500_000]);
  expect(move('0 4x8, 13 4x8', { bpm: null, sure: false, beatsMs: [], downbeatsMs: [] })).toEqual([
    0, 13_000,
  ]);
});

test('lines neither move to a beat that is a guess, nor are questioned by it', () => {
  expect(move('0 4x8, 16 4x8, 26 4x8', { ...gridOf(), sure: false })).toEqual([0, 16_000, 26_000]);
});

test.each([
  ['4x8', 32],
  ['4 × 8', 32],
  ['3½X8', 28],
  ['½x8', 4],
  ['1,5x8', 12],
  ['2x8+4', 20],
  ['16 cts', 16],
  ['30 secs', null],
  ['', null],
])('"%s" is %s counts', (printed, counts) => {
  expect(countsIn(printed)).toBe(counts);
});

test('whatever the notes say, no line moves by more than a second', () => {
  const line = fc.record({
    startMs: fc.nat(200).map((seconds) => seconds * 1000),
    resyncMs: fc.constant(null),
    counts: fc.oneof(fc.string(), fc.stringMatching(/^\d{1,3}½?x\d$/)),
  });
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      moveTrack(lines, gridOf()).forEach(({ startMs, resyncMs }, index) => {
        expect(Math.abs(startMs - lines[index].startMs)).toBeLessThanOrEqual(resyncMs === null ? 1000 : 0);
        if (resyncMs !== null) expect(Math.abs(resyncMs - startMs)).toBeGreaterThan(1000);
      });
    }),
    { seed: 8 },
  );
});
