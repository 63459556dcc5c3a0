import type { ReleaseTrack } from '../../types/release';
import { bestOf } from '../../utils/collections';
import { lengthOf, overlapOf, type Stretch } from '../analysis/sound';
import type { Part } from '../analysis/splitting/parts';

/** How far from where printed lengths put it the pause between two songs can be. */
const REACH_MS = 3000;

/** The parts of a long file whose places were known when it was imported. A rough join moves to a pause near it. */
export function knownParts(
  tracks: readonly ReleaseTrack[],
  silences: readonly Stretch[],
  durationMs: number,
): Part[] {
  function atPause(ms: number): number {
    const near = silences.filter(
      (silence) => overlapOf(silence, { fromMs: ms - REACH_MS, toMs: ms + REACH_MS }) > 0,
    );
    const pause = bestOf(near, lengthOf);
    return ms > 0 && pause && pause.toMs <= ms + REACH_MS ? Math.round(pause.toMs) : ms;
  }
  return tracks
    .flatMap(({ id, mixPart }) => {
      if (!mixPart) return [];
      const [fromMs, toMs] = [mixPart.fromMs, mixPart.toMs].map((ms) =>
        ms > durationMs - REACH_MS / 3 ? durationMs : mixPart.exact ? ms : atPause(ms),
      );
      return toMs > fromMs ? { id, fromMs, toMs } : [];
    })
    .sort((a, b) => a.fromMs - b.fromMs);
}
