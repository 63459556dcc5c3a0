import type { WorkedLine, WorkedTrack } from '../../types/release';

/** A player can land a hair short of the time that it was sent to. */
const EARLY_MS = 20;

/** -1 before the first line. */
export const lineIndexAt = (lines: readonly Pick<WorkedLine, 'startMs'>[], positionMs: number): number =>
  lines.findLastIndex((line) => line.startMs <= positionMs + EARLY_MS);

export const trackLengthMs = (track: WorkedTrack): number =>
  track.durationMs ?? track.lines.at(-1)?.startMs ?? 0;

/** Reads "1:05" or "1:05.3". */
export function typedTimeMs(text: string): number | null {
  const found = /^(\d{1,3}):([0-5]\d(?:[.,]\d{1,3})?)$/.exec(text.normalize('NFKC').trim());
  return found && Math.round(Number(found[1]) * 60_000 + Number(found[2].replace(',', '.')) * 1000);
}
