import { clamp } from '../../../utils/numbers';
import type { Steps } from '../steps';
import { indexOfLargest, mapWithMean } from './series';
import type { Segment } from './tempo';

/** How much longer or shorter than usual a beat may be. */
const MOST_STRETCH = 0.12;
/** What stretching a beat costs, against the fit that it gains. */
const STIFFNESS = 25;

/** How well a beat would fit at each of a segment's frames, by its own stroke and a straight or swung off-beat. */
export function* beatFits(
  pulse: Float32Array,
  { from, to, period, usualClarity }: Segment,
): Steps<Float32Array> {
  const strokes = yield* mapWithMean(pulse.subarray(from, to), 1, (_, mean) => mean);
  const straight = Math.round(period / 2);
  const swung = Math.round((period * 2) / 3);
  // In clear music both count nearly alike, so that a passage of loud off-beats cannot pull the beats over.
  const offBeatWeight = clamp(2 * usualClarity, 1 / 3, 0.9);
  const fits = strokes.slice();
  for (let frame = 0; frame + swung < fits.length; frame++) {
    fits[frame] += offBeatWeight * Math.max(strokes[frame + straight], strokes[frame + swung]);
    if (frame % 8192 === 0) yield;
  }
  return fits;
}

/** The chain of beats that fits best, when each costs more the further it stretches (dynamic programming). */
export function* driftingBeats(fits: Float32Array, period: number): Steps<number[]> {
  const shortest = Math.round(period * (1 - MOST_STRETCH));
  const longest = Math.round(period * (1 + MOST_STRETCH));
  const costs = new Float32Array(longest + 1).map(
    (_, gap) => STIFFNESS * period * Math.log(gap / period) ** 2,
  );
  const totals = new Float64Array(fits.length);
  const origins = new Int32Array(fits.length);
  for (let frame = 0; frame < fits.length; frame++) {
    let best = -Infinity;
    for (let gap = shortest; gap <= longest; gap++) {
      const total = (gap > frame ? 0 : totals[frame - gap]) - costs[gap];
      if (total <= best) continue;
      best = total;
      origins[frame] = frame - gap;
    }
    totals[frame] = best + fits[frame];
    if (frame % 2048 === 0) yield;
  }

  const ending = Math.max(0, fits.length - Math.round(period));
  const beats = [];
  for (let frame = ending + indexOfLargest(totals.subarray(ending)); frame >= 0; frame = origins[frame]) {
    beats.push(frame);
  }
  return beats.reverse();
}
