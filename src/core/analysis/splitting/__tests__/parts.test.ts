import { asSound, crossfaded, joined, quiet, song } from '../../../../../test/support/madeUpSound';
import { runSteps } from '../../steps';
import { findParts, singleSongs, withNothingLost } from '../parts';
import { countRepeatsAcross } from '../repeats';
import { findSilences } from '../silences';

const stretches = (...pairs) => pairs.map(([from, to]) => ({ fromMs: from * 1000, toMs: to * 1000 }));
const listed = (lengths) =>
  Object.entries(lengths).map(([id, seconds]) => ({
    id,
    lengthMs: seconds && seconds * 1000,
    extra: id === 'bonus',
    hasOwnAudio: false,
  }));
const split = (seconds, clues, lengths = {}) =>
  runSteps(
    findParts(
      { durationMs: seconds * 1000, chapters: [], runs: [], silences: [], ...clues },
      listed(lengths),
    ),
  );
const outline = (parts) =>
  parts.map(({ id, title, fromMs, toMs }) => [id ?? title ?? null, fromMs / 1000, toMs / 1000]);

it('finds silences to within a fortieth of a second', () => {
  const sound = asSound(joined(quiet(1), song(1, 5), quiet(2), song(2, 5)));
  expect(runSteps(findSilences(sound))).toEqual([
    { fromMs: 0, toMs: 1000 },
    { fromMs: 6025, toMs: 8000 },
  ]);
});

it('splits by chapters, with their titles, and passes over an opening title', () => {
  const chapters = [
    [0, 'Titles'],
    [8, 'Warm-up'],
    [108, 'Squats'],
  ].map(([at, title]) => ({ startMs: at * 1000, title }));
  expect(outline(split(240, { chapters }))).toEqual([
    ['Warm-up', 8, 108],
    ['Squats', 108, 240],
  ]);
  expect(outline(split(240, { chapters }, { a: 95, b: 130 }))).toEqual([
    ['a', 8, 108],
    ['b', 108, 240],
  ]);
});

it('splits a file with no pauses by the notes’ lengths, without the bonus track', () => {
  expect(outline(split(310, {}, { a: 100, bonus: 45, b: 130, c: 80 }))).toEqual([
    ['a', 0, 100],
    ['b', 100, 230],
    ['c', 230, 310],
  ]);
});

it('moves a join from a rounded length to the silence beside it', () => {
  const parts = split(310, { silences: stretches([100.2, 100.4], [170, 170.5]) }, { a: 100, b: 130, c: 80 });
  expect(outline(parts)).toEqual([
    ['a', 0, 100.4],
    ['b', 100.4, 230.2],
    ['c', 230.2, 310],
  ]);
});

it('splits by silences alone, but makes no track of a song’s last seconds', () => {
  const silences = stretches([88, 89], [100, 103]);
  expect(outline(split(240, { silences }))).toEqual([
    [null, 0, 100],
    [null, 103, 240],
  ]);
});

it('does not split at a silence that the notes put inside a song, nor name a part after an absent track', () => {
  const parts = split(235, { silences: stretches([50, 52], [100, 103]) }, { a: 100, absent: 140, c: 132 });
  expect(outline(parts)).toEqual([
    ['a', 0, 100],
    ['c', 103, 235],
  ]);
});

it('splits by the counter, and notes how much of a track the video misses', () => {
  const runs = stretches([10, 110], [120, 230]).map((run, index) => ({
    ...run,
    direction: 1,
    zeroMs: [10_000, 100_000][index],
  }));
  expect(split(240, { runs }, { a: 100, b: 130 })).toEqual([
    { id: 'a', fromMs: 10_000, toMs: 110_000, missedMs: 0 },
    { id: 'b', fromMs: 120_000, toMs: 230_000, missedMs: 20_000 },
  ]);
});

it('names no part when nothing fits the notes, and makes no track of silence', () => {
  expect(outline(split(600, {}, { a: 100, b: 130 }))).toEqual([[null, 0, 600]]);
  expect(split(230, { silences: stretches([0, 230]) }, { a: 100, b: 130 })).toEqual([]);
});

it('gives the pauses of a long file to the tracks before them', () => {
  expect(withNothingLost(stretches([1, 100], [103, 236]), 240_000)).toEqual(stretches([0, 103], [103, 240]));
});

it('does not count a first track’s lines from the titles before it', () => {
  expect(withNothingLost(stretches([8, 108]), 108_000)).toMatchObject([{ fromMs: 0, missedMs: -8000 }]);
});

describe('in a video with talk', () => {
  const mayHoldTalk = true;
  const idsOf = (parts) => parts.map(({ id }) => id);

  it('names no piece that happens to be as long as a track', () => {
    const silences = stretches([130, 131], [290, 291]);
    const parts = split(400, { silences, mayHoldTalk }, { a: 100, b: 130, c: 80 });
    expect(idsOf(parts)).toEqual([null, null, null]);
  });

  it('does not go by lengths alone, since the talk can make up for an absent track', () => {
    expect(idsOf(split(310, { mayHoldTalk }, { a: 100, b: 130, c: 80 }))).toEqual([null]);
  });

  it('keeps chapters in order when one is as long as the next track, and marks those with talk as rough', () => {
    const chapters = [0, 130, 280].map((at) => ({ startMs: at * 1000, title: '' }));
    expect(split(360, { chapters, mayHoldTalk }, { a: 100, b: 130, c: 80 })).toMatchObject([
      { id: 'a', isRough: true },
      { id: 'b', isRough: true },
      { id: 'c', isRough: false },
    ]);
  });
});

describe('with the sound’s repeats to go by', () => {
  const LENGTHS = { a: 50, b: 62, c: 45, d: 58 };
  const [A, B, C, D] = Object.values(LENGTHS).map((seconds, index) => song(index + 1, seconds, 16));
  function starts(samples, lengths = LENGTHS) {
    const repeats = runSteps(countRepeatsAcross(asSound(samples)));
    const parts = singleSongs(split(samples.length / 8000, { repeats }, lengths), listed(lengths));
    return parts.map(({ id, fromMs, missedMs }) => `${id} ${(fromMs - missedMs) / 1000}`);
  }

  it.each([2, 5, 12])('finds where each song begins under crossfades of %d s', (fade) => {
    expect(starts(crossfaded(fade, A, B, C, D))).toEqual([
      'a 0',
      `b ${50 - fade}`,
      `c ${112 - 2 * fade}`,
      `d ${157 - 3 * fade}`,
    ]);
  });

  it('follows crossfades of 12, 12, 6 and 0 s, where even ones would put a start 9 s out', () => {
    const changes = [194, 402, 573, 786];
    const repeats = Array.from({ length: 976 }, (_, second) =>
      Math.min(30, ...changes.map((change) => Math.abs(second - change))),
    );
    expect(split(976, { repeats }, { a: 200, b: 220, c: 180, d: 216, e: 190 })).toMatchObject(
      [0, 188, 396, 570, 786].map((start) => ({ fromMs: expect.closeTo(start * 1000, -3.6), isRough: true })),
    );
  });

  it('tells which song is absent, though the first three would add up too', () => {
    expect(starts(joined(A, C, D))).toEqual(['a 0', 'c 50', 'd 95']);
    expect(starts(crossfaded(6, B, C, D))).toEqual(['b 0', 'c 56', 'd 95']);
    expect(starts(joined(A, B, C))).toEqual(['a 0', 'b 50', 'c 112']);
  });

  it('names neither of two songs of one length when only one is there', () => {
    expect(starts(joined(A, B, C), { ...LENGTHS, d: 45 })).toEqual(['a 0', 'b 50', 'null 112']);
  });

  it('does not split where the lengths add up but the songs change elsewhere', () => {
    expect(starts(crossfaded(6, A, B, C, D), { a: 75, b: 62, c: 45, d: 33 })).toEqual([]);
  });
});
