import { sumOf } from '../../../utils/numbers';
import { SAME_LENGTH_MS } from '../passages';
import { lengthOf, overlapOf, type Stretch } from '../sound';

/** What each join can add: tracks may be faded into each other, or have a pause between them. */
const JOIN_MS = { least: -3000, most: 8000 };

/**
 * Where each track begins in a file that holds the first few of `lengthsMs` in order; none if no number of them
 * adds up to the file. Printed lengths are rounded, so each join moves to a silence where there is one.
 */
export function startsByLength(
  lengthsMs: readonly number[],
  silences: readonly Stretch[],
  durationMs: number,
): number[] {
  const joinMsFor = (lengths: readonly number[], fromMs: number) =>
    (durationMs - fromMs - sumOf(lengths, Number)) / lengths.length;
  const last = lengthsMs.findIndex((_, index) => {
    const joinMs = joinMsFor(lengthsMs.slice(0, index + 1), 0);
    return joinMs >= JOIN_MS.least && joinMs <= JOIN_MS.most;
  });
  const startsMs = last < 0 ? [] : [0];
  for (let index = 0; index < last; index++) {
    const joinMs = joinMsFor(lengthsMs.slice(index, last + 1), startsMs[index]);
    const expectedMs = startsMs[index] + lengthsMs[index] + joinMs;
    const reachMs = SAME_LENGTH_MS + Math.abs(joinMs);
    const [longest] = silences
      .filter(
        (silence) => overlapOf(silence, { fromMs: expectedMs - reachMs, toMs: expectedMs + reachMs }) > 0,
      )
      .sort((a, b) => lengthOf(b) - lengthOf(a));
    if (!longest && joinMs > SAME_LENGTH_MS) return [];
    // A silence that lasts well beyond the join is the next track's own opening.
    startsMs.push(Math.round(longest && longest.toMs <= expectedMs + reachMs ? longest.toMs : expectedMs));
  }
  return startsMs;
}
