import type { Steps } from '../steps';

const VALUES_PER_STEP = 8192;

export function indexOfLargest(values: ArrayLike<number>): number {
  let best = 0;
  let largest = values[0];
  for (let index = 1, count = values.length; index < count; index++) {
    if (values[index] > largest) largest = values[(best = index)];
  }
  return best;
}

/** Between two entries, their blend; outside the series, 0. */
export function valueAt(values: Float32Array, position: number): number {
  if (position < 0 || position >= values.length - 1) return 0;
  const index = position | 0;
  const before = values[index];
  return before + (values[index + 1] - before) * (position - index);
}

/** A peak's area, which unlike its height is the same wherever between two entries it falls. */
export const peakAt = (values: Float32Array, position: number): number =>
  valueAt(values, position - 1) + valueAt(values, position) + valueAt(values, position + 1);

/** Maps each value together with the mean of those within `reach` of it. */
export function* mapWithMean(
  values: Float32Array,
  reach: number,
  map: (value: number, mean: number) => number,
): Steps<Float32Array> {
  const count = values.length;
  const result = new Float32Array(count);
  let sum = 0;
  let summed = 0;
  for (let index = -reach; index < count; index++) {
    if (index + reach < count) {
      sum += values[index + reach];
      summed++;
    }
    if (index > reach) {
      sum -= values[index - reach - 1];
      summed--;
    }
    if (index >= 0) result[index] = map(values[index], sum / summed);
    if (index % VALUES_PER_STEP === 0) yield;
  }
  return result;
}

export function* meanOf(values: Float32Array): Steps<number> {
  let sum = 0;
  for (let index = 0, count = values.length; index < count; index++) {
    sum += values[index];
    if (index % VALUES_PER_STEP === 0) yield;
  }
  return sum / values.length;
}

/**
 * The state at each step that gathers the most evidence, less the cost of each change (Viterbi).
 * A change always comes from the leading state.
 */
export function* steadiestPath(
  evidence: Float32Array[],
  changeCost: (from: number, to: number) => number,
): Steps<number[]> {
  const totals = new Float64Array(evidence[0]?.length ?? 0);
  const origins: Uint8Array[] = [];
  for (const scores of evidence) {
    const leader = indexOfLargest(totals);
    const lead = totals[leader];
    const origin = new Uint8Array(totals.length);
    for (let state = 0; state < totals.length; state++) {
      const changed = lead - changeCost(leader, state);
      const stays = totals[state] >= changed;
      origin[state] = stays ? state : leader;
      totals[state] = (stays ? totals[state] : changed) + scores[state];
    }
    origins.push(origin);
    if (origins.length % 16 === 0) yield;
  }
  const path: number[] = [];
  for (let step = origins.length - 1, state = indexOfLargest(totals); step >= 0; step--) {
    path.push(state);
    state = origins[step][state];
  }
  return path.reverse();
}

/** Splits a path wherever a state does not go on from the one before. */
export function stretchesOf(path: number[], goesOn = (before: number, after: number) => before === after) {
  const stretches: { start: number; end: number }[] = [];
  for (let start = 0, end = 1; end <= path.length; end++) {
    if (end < path.length && goesOn(path[end - 1], path[end])) continue;
    stretches.push({ start, end });
    start = end;
  }
  return stretches;
}
