import type { WorkedLine, WorkedTrack } from '../../types/release';

/** A player can land a hair short of the time that it was sent to. */
const EARLY_MS = 20;

/** -1 before the first line. */
export const lineIndexAt = (lines: readonly Pick<WorkedLine, 'startMs'>[], positionMs: number): number =>
  lines.findLastIndex((line) => line.startMs <= positionMs + EARLY_MS);

export const trackLengthMs = (track: WorkedTrack): number =>
  track.durationMs ?? track.lines.at(-1)?.startMs ?? 0;
