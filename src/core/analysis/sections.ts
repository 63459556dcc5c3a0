import { lengthOf, overlapOf, type Stretch } from './sound';
import type { Steps } from './steps';

/** Lengths are printed, and counters shown, in whole seconds. */
export const SAME_LENGTH_MS = 1600;
/** The coach's talk before the next track, where nothing marks the music's end. */
export const MOST_TALK_MS = 60_000;
const EXACT = 3;
const LOOSE = 1;

/** A stretch of a long recording in which one track plays. */
export interface Section extends Stretch {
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

function fitOf(section: Section, { lengthMs, within }: Expected): number {
  const { trackMs, spareMs = 0, hiddenMs = 0 } = section;
  if (
    lengthMs !== null &&
    trackMs - lengthMs <= SAME_LENGTH_MS &&
    lengthMs - trackMs <= SAME_LENGTH_MS + hiddenMs
  )
    return EXACT;
  if (within && overlapOf(section, within) < lengthOf(section) / 2) return 0;
  return lengthMs === null || (trackMs >= lengthMs / 2 && trackMs <= lengthMs + spareMs) ? LOOSE : 0;
}

/** `totals[t][s]` is the most that the first t tracks can score with the first s sections, keeping their order. */
function* bestTotals(fits: number[][], sectionCount: number, barred?: [number, number]): Steps<number[][]> {
  const totals = [new Array<number>(sectionCount + 1).fill(0)];
  for (const [track, row] of fits.entries()) {
    const next = [0];
    for (const [section, fit] of row.entries()) {
      const isBarred = barred?.[0] === track && barred[1] === section;
      next.push(
        Math.max(next[section], totals[track][section + 1], totals[track][section] + (isBarred ? 0 : fit)),
      );
    }
    totals.push(next);
    yield;
  }
  return totals;
}

/** Each track's section, by length and order. A track gets none unless no other reading fits as well. */
export function* matchSections<S extends Section>(
  sections: readonly S[],
  tracks: readonly Expected[],
): Steps<({ section: S; exact: boolean } | null)[]> {
  const fits = tracks.map((track) => sections.map((section) => fitOf(section, track)));
  const totals = yield* bestTotals(fits, sections.length);
  const chosen = new Map<number, number>();
  for (let track = tracks.length - 1, section = sections.length - 1; track >= 0 && section >= 0;) {
    const total = totals[track + 1][section + 1];
    if (total === totals[track][section + 1]) track--;
    else if (total === totals[track + 1][section]) section--;
    else {
      const without = yield* bestTotals(fits, sections.length, [track, section]);
      if (without[tracks.length][sections.length] < totals[tracks.length][sections.length])
        chosen.set(section, track);
      track--;
      section--;
    }
  }

  // Express and bonus tracks can be played out of order, and then only a length that is theirs alone tells.
  for (const [track, row] of fits.entries()) {
    const section = row.indexOf(EXACT);
    const isOnly =
      section === row.lastIndexOf(EXACT) && fits.filter((other) => other[section] === EXACT).length === 1;
    if (isOnly && ![...chosen.values()].includes(track) && !chosen.delete(section))
      chosen.set(section, track);
  }

  // Order alone would also fit the video of another release.
  const isShort = ([section, track]: [number, number]) =>
    fits[track][section] === LOOSE && sections[section].trackMs < (tracks[track].lengthMs ?? 0);
  const tooManyShort = [...chosen].filter(isShort).length > Math.max(1, chosen.size / 2);
  return tracks.map((_, track) => {
    const pair = [...chosen].find(([, other]) => other === track);
    return pair && !tooManyShort
      ? { section: sections[pair[0]], exact: fits[track][pair[0]] === EXACT }
      : null;
  });
}
