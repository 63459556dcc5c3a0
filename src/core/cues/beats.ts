import type { BeatGrid } from '../analysis/beat';
import { createRuler } from '../analysis/beat/ruler';

export const COUNTED_BEATS = 8;

const SAME_TEMPO = 0.03;
/** Beats whose gaps differ by more than this share have a pause or a new tempo among them. */
const STEADY = 0.25;
const FURTHEST_BAR_MS = 3000;

/** In the song's time: the beat nearest to a cue, and the eight before it. Null where they cannot be trusted. */
export type BeatCounter = (songMs: number) => { beatMs: number; countInMs: number[] } | null;

/** `bpm` may be the user's correction. Half or double counts the found beats that way, and any other rejects them. */
export function createBeatCounter(grid: BeatGrid | null, bpm: number | null): BeatCounter {
  if (!grid?.sure || !grid.bpm || grid.beatsMs.length <= COUNTED_BEATS) return () => null;
  const ratio = grid.bpm / (bpm ?? grid.bpm);
  const stride = [1, 2, 0.5].find((each) => Math.abs(ratio / each - 1) <= SAME_TEMPO);
  const { timeOf, beatAt } = createRuler(grid);

  return (songMs) => {
    const beat = Math.round(beatAt(songMs));
    if (!stride || beat < 0 || beat > grid.beatsMs.length) return null;
    const times = Array.from({ length: COUNTED_BEATS + 1 }, (_, step) =>
      timeOf(beat - (COUNTED_BEATS - step) * stride),
    );
    const gaps = times.slice(1).map((ms, step) => ms - times[step]);
    const isSteady = Math.max(...gaps) <= Math.min(...gaps) * (1 + STEADY);
    return isSteady ? { beatMs: timeOf(beat), countInMs: times.slice(0, -1) } : null;
  };
}

/** The nearest start of a bar, or the time itself where the beat is not sure. */
export function snapToBar(songMs: number, grid: BeatGrid | null): number {
  const apart = (ms: number) => Math.abs(ms - songMs);
  const near = grid?.sure ? grid.downbeatsMs.filter((ms) => apart(ms) <= FURTHEST_BAR_MS) : [];
  return near.sort((a, b) => apart(a) - apart(b))[0] ?? songMs;
}
