import type { ClassTrack } from '../../types/class';
import { LIMITS } from '../../types/limits';
import { intervalsSchema, type Intervals } from '../../types/playlist';
import { elapsedText, lengthText } from '../../utils/time';
import { roomMsAt } from '../class/songTime';

export type IntervalTrack = Pick<
  ClassTrack,
  'intervals' | 'intervalsBeganMs' | 'fromMs' | 'rate' | 'durationMs'
>;

export interface IntervalBoundary {
  /** In the room's time. */
  atMs: number;
  /** What begins here. No rest follows the last round. */
  begins: 'work' | 'rest' | 'end';
  /** From 1. */
  round: number;
}

/** Intervals that would start before a trim start with it, so that no round is lost. */
const startOf = (track: IntervalTrack, { startMs }: Intervals) =>
  track.intervalsBeganMs ?? Math.max(0, Math.round(roomMsAt(track, startMs)));

/** A change of tempo gives the same place in the music another room's time. Rounds that have begun move with it. */
export function intervalsBeganAfter(track: IntervalTrack, positionMs: number, newPositionMs: number) {
  const startMs = track.intervals ? startOf(track, track.intervals) : Infinity;
  return positionMs > startMs ? startMs + newPositionMs - positionMs : undefined;
}

/** The changes that fall inside the track, in order. */
export function intervalBoundaries(track: IntervalTrack): IntervalBoundary[] {
  if (!track.intervals) return [];
  const { workSec, restSec, rounds } = track.intervals;
  const boundaries: IntervalBoundary[] = [];
  for (let round = 1; round <= rounds; round++) {
    const atMs = startOf(track, track.intervals) + (round - 1) * (workSec + restSec) * 1000;
    const endMs = atMs + workSec * 1000;
    boundaries.push({ atMs, begins: 'work', round });
    if (round === rounds) boundaries.push({ atMs: endMs, begins: 'end', round });
    else if (restSec > 0) boundaries.push({ atMs: endMs, begins: 'rest', round });
  }
  return boundaries.filter(({ atMs }) => atMs <= track.durationMs);
}

const intervalsMs = ({ workSec, restSec, rounds }: Intervals) =>
  (rounds * (workSec + restSec) - restSec) * 1000;

/** Such as "8 × 20 s, rest 10 s · 3:50". */
export function intervalsText(intervals: Intervals): string {
  const { workSec, restSec, rounds } = intervals;
  return `${rounds} × ${workSec} s${restSec ? `, rest ${restSec} s` : ''} · ${lengthText(intervalsMs(intervals))}`;
}

/** Null if the rounds end before the track does. */
export function misfitText(track: IntervalTrack, intervals: Intervals | null = null): string | null {
  if (!intervals) return null;
  const { workSec, restSec } = intervals;
  const leftMs = Math.max(0, track.durationMs - startOf(track, intervals));
  if (intervalsMs(intervals) <= leftMs) return null;
  const fitting = Math.floor((leftMs / 1000 + restSec) / (workSec + restSec));
  const needed = lengthText(intervalsMs(intervals));
  return `The rounds do not fit the song. They need ${needed} and have ${elapsedText(leftMs)}, enough for ${fitting || 'none'}.`;
}

const rangeText = ({ min, max }: { min: number; max: number }) => `from ${min} to ${max}`;

const PROBLEMS: Record<keyof Intervals, string> = {
  workSec: `Enter the work in whole seconds, ${rangeText(LIMITS.workSec)}.`,
  restSec: `Enter the rest in whole seconds, ${rangeText(LIMITS.restSec)}.`,
  rounds: `Enter ${rangeText(LIMITS.rounds)} rounds.`,
  startMs: 'Enter where the rounds start in minutes and seconds, such as 0:15.',
};

export function intervalsProblem(intervals: Intervals | null = null) {
  const issue = intervals && intervalsSchema.safeParse(intervals).error?.issues[0];
  if (!issue) return null;
  const field = issue.path[0] as keyof Intervals;
  return { field, text: PROBLEMS[field] };
}
