import type { PlaylistEntry } from '../../types/playlist';
import { isSameValue } from '../../utils/json';
import { clamp } from '../../utils/numbers';
import { lengthText } from '../../utils/time';
import type { BeatGrid } from '../analysis/beat';

export type Trim = NonNullable<PlaylistEntry['trim']>;
type Part = { fromMs: number; toMs: number };

export const SHORTEST_TRIM_MS = 1000;
/** Half of a slow bar. Further from any bar, the music has no beat there. */
const SNAP_MS = 2400;
/** A playhead or a handle this near to an end of the song means that end. */
const AT_END_MS = 100;

/** Null when it leaves the song whole. */
export const trimOf = (startMs: number, endMs: number | null): Trim | null =>
  startMs === 0 && endMs === null ? null : { startMs, endMs };

/** Moves one end of the part that plays to `ms`, or to the nearest bar where the beat is sure. */
export function trimmedAt(edge: keyof Part, ms: number, part: Part, durationMs: number, grid?: BeatGrid) {
  const [least, most] =
    edge === 'fromMs' ? [0, part.toMs - SHORTEST_TRIM_MS] : [part.fromMs + SHORTEST_TRIM_MS, durationMs];
  const near = (withinMs: number) => (place: number) =>
    place >= least && place <= most && Math.abs(place - ms) <= withinMs;
  const bars = (grid?.sure ? grid.downbeatsMs : []).filter(near(SNAP_MS));
  const [place = clamp(Math.round(ms / 100) * 100, least, Math.max(0, most))] = [
    ...[0, durationMs].filter(near(AT_END_MS)),
    ...bars.sort((a, b) => Math.abs(a - ms) - Math.abs(b - ms)),
  ];
  const { fromMs, toMs }: Part = { ...part, [edge]: place };
  return trimOf(fromMs, toMs < durationMs ? toMs : null);
}

/** What is wrong with each end of an entry's trim. */
export function trimProblems({ trim, durationMs }: Pick<PlaylistEntry, 'trim' | 'durationMs'>) {
  function problemOf(ms: number, mostMs: number) {
    if (Number.isNaN(ms)) return 'Enter minutes and seconds, such as 1:05.';
    return ms > mostMs ? `The song ends at ${lengthText(durationMs)}.` : null;
  }
  const start = trim ? problemOf(trim.startMs, durationMs - SHORTEST_TRIM_MS) : null;
  if (!trim || trim.endMs === null) return { start, end: null };
  const isTooShort = !start && trim.endMs - trim.startMs < SHORTEST_TRIM_MS;
  // The length that is shown may have been rounded up.
  const end = problemOf(trim.endMs, durationMs + 500);
  return { start, end: isTooShort ? 'The end must be at least a second after the start.' : end };
}

/**
 * Gives an entry a trim that was set on a file of `heardMs`. A trim is checked against the entry's own length, so
 * the entry takes the file's where that changes the verdict.
 */
export function withTrim(entry: PlaylistEntry, trim: Trim | null, heardMs: number): PlaylistEntry {
  const trimmed = { ...entry, trim };
  const asHeard = { ...trimmed, durationMs: heardMs };
  return isSameValue(trimProblems(trimmed), trimProblems(asHeard)) ? trimmed : asHeard;
}
