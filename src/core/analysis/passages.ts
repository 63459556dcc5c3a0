import { alignInOrder } from '../../utils/collections';
import { sumOf } from '../../utils/numbers';
import { lengthOf, overlapOf, type Stretch } from './sound';
import type { Steps } from './steps';

/** Lengths are printed, and counters shown, in whole seconds. */
export const COUNTER_SLACK_MS = 1600;
/** The coach's talk before the next track, where nothing marks the music's end. */
export const MOST_TALK_MS = 60_000;
const EXACT = 3;
const LOOSE = 1;
/** A song and its talk can be as long as the next song by chance, so that must not outweigh two loose fits. */
const BEST_WITH_TALK = 1.5;

/** A stretch of a long recording in which one track plays. */
export interface Passage extends Stretch {
  /** How long that makes the track, if it is played in full. */
  trackMs: number;
  /** How much of that may not be the track. */
  spareMs?: number;
  /** How much longer the track may be without it showing. */
  hiddenMs?: number;
  title?: string;
}

export interface Expected {
  lengthMs: number | null;
  /** Where the order of the tracks puts it. */
  within?: Stretch;
}

function fitOf(passage: Passage, { lengthMs, within }: Expected): number {
  const { trackMs, spareMs = 0, hiddenMs = 0 } = passage;
  if (
    lengthMs !== null &&
    trackMs - lengthMs <= COUNTER_SLACK_MS &&
    lengthMs - trackMs <= COUNTER_SLACK_MS + hiddenMs
  )
    return EXACT;
  if (within && overlapOf(passage, within) < lengthOf(passage) / 2) return 0;
  return lengthMs === null || (trackMs >= lengthMs / 2 && trackMs <= lengthMs + spareMs) ? LOOSE : 0;
}

/** The pairs of a track and a passage that score most while both keep their order, and that no rival can replace. */
function* pairsInOrder(scores: number[][], passageCount: number): Steps<[number, number][]> {
  function bestWithout([barredTrack, barredPassage]: number[]) {
    const scoreOf = (track: number, passage: number) =>
      track === barredTrack && passage === barredPassage ? 0 : scores[track][passage];
    const pairs = alignInOrder(scores.length, passageCount, scoreOf);
    return { pairs, total: sumOf(pairs, (pair) => scoreOf(...pair)) };
  }
  const best = bestWithout([]);
  const needed = [];
  for (const pair of best.pairs) {
    if (bestWithout(pair).total < best.total) needed.push(pair);
    yield;
  }
  return needed;
}

/** Each track's passage, by length and order. A track gets none unless no other reading fits as well. */
export function* matchPassages<S extends Passage>(
  passages: readonly S[],
  tracks: readonly Expected[],
): Steps<({ passage: S; exact: boolean } | null)[]> {
  const fits = tracks.map((track) => passages.map((passage) => fitOf(passage, track)));
  const scores = fits.map((row) =>
    row.map((fit, passage) => (passages[passage].spareMs ? Math.min(fit, BEST_WITH_TALK) : fit)),
  );
  const inOrder = yield* pairsInOrder(scores, passages.length);
  const chosen = new Map(inOrder.map(([track, passage]) => [passage, track]));

  // Express and bonus tracks can be played out of order, and then only a length that is theirs alone tells.
  for (const [track, row] of fits.entries()) {
    const passage = row.indexOf(EXACT);
    const isOnly =
      passage === row.lastIndexOf(EXACT) && fits.filter((other) => other[passage] === EXACT).length === 1;
    if (isOnly && ![...chosen.values()].includes(track) && !chosen.delete(passage))
      chosen.set(passage, track);
  }

  // Order alone would also fit the video of another release.
  const isShort = ([passage, track]: [number, number]) =>
    fits[track][passage] === LOOSE && passages[passage].trackMs < (tracks[track].lengthMs ?? 0);
  const tooManyShort = [...chosen].filter(isShort).length > Math.max(1, chosen.size / 2);
  return tracks.map((_, track) => {
    const pair = [...chosen].find(([, other]) => other === track);
    return pair && !tooManyShort
      ? { passage: passages[pair[0]], exact: fits[track][pair[0]] === EXACT }
      : null;
  });
}
