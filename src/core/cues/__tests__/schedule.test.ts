import { createBeatCounter, snapToBar } from '../beats';
import { withOwnCues } from '../lines';
import { createCueFollower, momentAt, scheduleCues } from '../schedule';
import { readCues } from '../typed';

/** 120 BPM for 100 seconds, with the first beat at 100 ms. */
const beatsMs = Array.from({ length: 200 }, (_, beat) => 100 + beat * 500);
const GRID = { bpm: 120, sure: true, beatsMs, downbeatsMs: beatsMs.filter((_, beat) => beat % 4 === 0) };

const ownCues = (text) => readCues(text, Infinity).cues;
const linesOf = (text) => withOwnCues([], ownCues(text));

const schedule = (text, { grid = null, bpm = null, lines = linesOf(text), ...track } = {}) =>
  scheduleCues({ fromMs: 0, rate: 1, durationMs: 120_000, ...track }, lines, createBeatCounter(grid, bpm));

const listed = (cues) => cues.map(({ atMs, text }) => `${atMs / 1000} ${text}`).join(', ');

/** Each number of the counts, with the time at which it comes. */
function counts(cues) {
  const seen = [];
  for (let ms = 0; ms < Infinity; ms = momentAt(cues, ms).untilMs) {
    if (momentAt(cues, ms).isCounting) seen.push(`${momentAt(cues, ms).left}@${ms}`);
  }
  return seen.join(' ');
}

describe('the count', () => {
  const SECONDS = '5@5000 4@6000 3@7000 2@8000 1@9000';
  test.each([
    ['beats', {}, '8@6100 7@6600 6@7100 5@7600 4@8100 3@8600 2@9100 1@9600'],
    [
      'a trim and a tempo',
      { fromMs: 2100, rate: 1.25 },
      '8@3200 7@3600 6@4000 5@4400 4@4800 3@5200 2@5600 1@6000',
    ],
    ['a halved BPM', { bpm: 60 }, '8@2100 7@3100 6@4100 5@5100 4@6100 3@7100 2@8100 1@9100'],
    ['seconds for a BPM that the beats do not fit', { bpm: 90 }, SECONDS],
    ['seconds for an unsure beat', { grid: { ...GRID, sure: false } }, SECONDS],
    ['seconds after the last beat', { grid: { ...GRID, beatsMs: beatsMs.slice(0, 14) } }, SECONDS],
    ['seconds across a pause', { grid: { ...GRID, beatsMs: beatsMs.toSpliced(15, 3) } }, SECONDS],
  ])('follows %s', (_, options, expected) => {
    expect(counts(schedule('0:10 Go', { grid: GRID, ...options }))).toBe(expected);
  });

  test('starts part-way for a cue that is under eight beats off', () => {
    expect(counts(schedule('0:00 Set\n0:02 Go', { grid: GRID }))).toBe('5@0 4@100 3@600 2@1100 1@1600');
  });

  test('holds through a slip of the position, and follows a seek back', () => {
    const follow = createCueFollower(schedule('0:10 Go', { grid: GRID }));
    expect([8120, 8020, 8600, 7200].map((ms) => follow(ms).left)).toEqual([4, 4, 3, 6]);
  });

  test('is a time until then, and nothing after the last cue', () => {
    const cues = schedule('0:10 Go', { grid: GRID });
    expect(momentAt(cues, 400)).toEqual({ index: -1, left: 10, isCounting: false, untilMs: 1100 });
    expect(momentAt(cues, 10_100)).toMatchObject({ index: 0, isCounting: false, untilMs: Infinity });
  });
});

test('a trimmed song opens with the cue that it has reached, and has none past its end', () => {
  const cues = schedule('0:00 Sit\n0:20 Stand\n0:40 Run\n1:30 Rest', { fromMs: 30_000, durationMs: 50_000 });
  expect(listed(cues)).toBe('0 Stand, 10 Run');
});

test('neighbours with the same words are numbered', () => {
  const cues = schedule('0:00 Squat x4\n0:10 squat x8\n0:20 Lunge\n0:30 Squat');
  expect(cues.map(({ repeat }) => repeat)).toEqual(['1 of 2', '2 of 2', '', '']);
});

test('two cues on one beat are both shown', () => {
  expect(listed(schedule('0:10 Squat\n0:10.2 Press', { grid: GRID }))).toBe('10.1 Squat + Press');
});

test('own cues join a release’s lines, as a note where they meet one', () => {
  const lines = withOwnCues(linesOf('0:10.4 Squat\n0:30 Lunge'), ownCues('0:10 Smile\n0:20 Face the back'));
  expect(schedule('', { lines })).toMatchObject([
    { text: 'Squat', note: 'Smile' },
    { text: 'Face the back' },
    { text: 'Lunge' },
  ]);
});

test('a line with a guessed time is cued only once the user has set it', () => {
  const [first, second] = linesOf('0:10 Squat\n0:30 Lunge').map((line) => ({ ...line, untimed: true }));
  expect(listed(schedule('', { lines: [first, { ...second, startMs: 33_000 }] }))).toBe('33 Lunge');
});

describe('intervals', () => {
  const intervals = { workSec: 20, restSec: 10, rounds: 2, startMs: 10_000 };
  const ROUNDS = '10 Work 1 of 2, 30 Rest, 40 Work 2 of 2';

  test.each([
    ['stand alone', '', {}, `${ROUNDS}, 60 Rounds done`],
    [
      'hide the song’s cues',
      '0:00 Jog\n0:15 Jump\n0:50 Run\n1:10 Walk',
      {},
      `0 Jog, ${ROUNDS}, 60 Run, 70 Walk`,
    ],
    ['hide them to the end of a short song', '0:50 Run', { durationMs: 55_000 }, ROUNDS],
  ])('%s', (_, text, track, expected) => {
    expect(listed(schedule(text, { intervals, ...track }))).toBe(expected);
  });

  test('count seconds, whatever the beat and tempo', () => {
    const cues = schedule('', { intervals: { ...intervals, rounds: 1 }, grid: GRID, rate: 1.25 });
    expect(counts(cues)).toBe('5@3000 4@4000 3@5000 2@6000 1@7000 5@23000 4@24000 3@25000 2@26000 1@27000');
  });
});

test('a place snaps to the nearest bar only where the beat is sure', () => {
  expect([GRID, { ...GRID, sure: false }, null].map((grid) => snapToBar(9300, grid))).toEqual([
    10_100, 9300, 9300,
  ]);
  expect(snapToBar(110_000, GRID)).toBe(110_000);
});
