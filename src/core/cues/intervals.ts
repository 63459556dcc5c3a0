import type { ClassTrack } from '../../types/class';
import type { Intervals } from '../../types/playlist';
import { roomMsAt } from '../class/songTime';

export type IntervalTrack = Pick<ClassTrack, 'intervals' | 'fromMs' | 'rate' | 'durationMs'>;

export interface IntervalBoundary {
  /** In the room's time. */
  atMs: number;
  /** What begins here. No rest follows the last round. */
  begins: 'work' | 'rest' | 'end';
  /** From 1. */
  round: number;
}

/** Intervals that would start before a trim start with it, so that no round is lost. */
function allBoundaries(track: IntervalTrack, intervals: Intervals): IntervalBoundary[] {
  const { workSec, restSec, rounds, startMs } = intervals;
  const firstMs = Math.max(0, Math.round(roomMsAt(track, startMs)));
  const boundaries: IntervalBoundary[] = [];
  for (let round = 1; round <= rounds; round++) {
    const atMs = firstMs + (round - 1) * (workSec + restSec) * 1000;
    const endMs = atMs + workSec * 1000;
    boundaries.push({ atMs, begins: 'work', round });
    if (round === rounds) boundaries.push({ atMs: endMs, begins: 'end', round });
    else if (restSec > 0) boundaries.push({ atMs: endMs, begins: 'rest', round });
  }
  return boundaries;
}

/** The changes that fall inside the track, in order. */
export const intervalBoundaries = (track: IntervalTrack): IntervalBoundary[] =>
  track.intervals ? allBoundaries(track, track.intervals).filter(({ atMs }) => atMs <= track.durationMs) : [];
