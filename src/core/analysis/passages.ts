import { lengthOf, overlapOf, type Stretch } from './sound';
import type { Steps } from './steps';

/** Lengths are printed, and counters shown, in whole seconds. */
export const COUNTER_SLACK_MS = 1600;
/** The coach's talk before the next track, where nothing marks the music's end. */
export const MOST_TALK_MS = 60_000;
const EXACT = 3;
const LOOSE = 1;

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

/** `totals[t][s]` is the most that the first t tracks can score with the first s passages, keeping their order. */
function* bestTotals(fits: number[][], sectionCount: number, barred?: [number, number]): Steps<number[][]> {
  const totals = [new Array<number>(sectionCount + 1).fill(0)];
  for (const [track, row] of fits.entries()) {
    const next = [0];
    for (const [passage, fit] of row.entries()) {
      const isBarred = barred?.[0] === track && barred[1] === passage;
      next.push(
        Math.max(next[passage], totals[track][passage + 1], totals[track][passage] + (isBarred ? 0 : fit)),
      );
    }
    totals.push(next);
    yield;
  }
  return totals;
}

/** Each track's passage, by length and order. A track gets none unless no other reading fits as well. */
export function* matchPassages<S extends Passage>(
  passages: readonly S[],
  tracks: readonly Expected[],
): Steps<({ passage: S; exact: boolean } | null)[]> {
  const fits = tracks.map((track) => passages.map((passage) => fitOf(passage, track)));
  const totals = yield* bestTotals(fits, passages.length);
  const chosen = new Map<number, number>();
  for (let track = tracks.length - 1, passage = passages.length - 1; track >= 0 && passage >= 0;) {
    const total = totals[track + 1][passage + 1];
    if (total === totals[track][passage + 1]) track--;
    else if (total === totals[track + 1][passage]) passage--;
    else {
      const without = yield* bestTotals(fits, passages.length, [track, passage]);
      if (without[tracks.length][passages.length] < totals[tracks.length][passages.length])
        chosen.set(passage, track);
      track--;
      passage--;
    }
  }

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
