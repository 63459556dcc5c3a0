import { clamp } from '../../../utils/numbers';
import type { Steps } from '../steps';
import { BEATS_PER_FOLD, fold, PHASES, type Clock } from './fold';
import { indexOfLargest, stretchesOf } from './series';

/** Costs are in the unit of `fitOf`, where a clear bar on the beat earns about 2. */
interface Freedom {
  /** The fastest lasting drift, in phases per fold. */
  drift: number;
  nudgeCost: number;
}
const MACHINE: Freedom = { drift: 0, nudgeCost: 1.5 };
const BAND: Freedom = { drift: 8, nudgeCost: 0.5 };
const SWERVE_COST = 0.25;
/** For an edit, or a second song of the same tempo. */
const JUMP_COST = 14;
/** A free path always fits a little better. Only this much shows that the tempo truly wanders. */
const WANDER_GAIN = 1.15;

/** Where a shuffle puts its off-beat. */
const SWUNG = (PHASES * 2) / 3;

interface Path {
  phases: number[];
  total: number;
  drift: number;
}

/** How well a beat at each phase fits: mostly by its subdivisions, so that syncopation cannot pull it away. */
const fitOf = (means: Float32Array) =>
  means.map(
    (onBeat, phase) =>
      0.37 * onBeat +
      0.33 * Math.max(means[(phase + PHASES / 2) % PHASES], means[(phase + SWUNG) % PHASES]) +
      0.15 * (means[(phase + PHASES / 4) % PHASES] + means[(phase + PHASES * 0.75) % PHASES]),
  );

/** The best phase for each fold (Viterbi). A state is a rate of drift and a phase. */
function* follow(fits: Float32Array[], { drift, nudgeCost }: Freedom): Steps<Path> {
  const states = (2 * drift + 1) * PHASES;
  const origins: Uint16Array[] = [];
  let totals = new Float32Array(states);
  for (const fit of fits) {
    const leader = indexOfLargest(totals);
    const jumped = totals[leader] - JUMP_COST;
    const next = new Float32Array(states).fill(jumped);
    const origin = new Uint16Array(states).fill(leader);
    const offer = (from: number, row: number, phase: number, total: number) => {
      if (row < 0 || row > 2 * drift) return;
      const state = row * PHASES + ((phase + row - drift + PHASES) % PHASES);
      if (total <= next[state]) return;
      next[state] = total;
      origin[state] = from;
    };
    for (let state = 0; state < states; state++) {
      const total = totals[state];
      if (total <= jumped) continue;
      const phase = state % PHASES;
      const row = (state - phase) / PHASES;
      offer(state, row, phase, total);
      for (let side = -1; side <= 1; side += 2) {
        offer(state, row, phase + side, total - nudgeCost);
        offer(state, row + side, phase, total - SWERVE_COST);
        offer(state, row + 2 * side, phase, total - 2 * SWERVE_COST);
      }
    }
    for (let state = 0; state < states; state++) next[state] += fit[state % PHASES];
    totals = next;
    if (origins.push(origin) % 4 === 0) yield;
  }

  let state = indexOfLargest(totals);
  const total = totals[state];
  const phases: number[] = [];
  for (const origin of origins.reverse()) {
    phases.push(state % PHASES);
    state = origin[state];
  }
  return { phases: phases.reverse(), total, drift };
}

/** The beats of some folds in a row, and a fold's worth more at either end. */
function beatsOf(phases: number[], firstFold: number, { from, to, period }: Clock): number[] {
  let latest = 0;
  const delays = phases.map((phase) => (latest = phase / PHASES + Math.round(latest - phase / PHASES)));
  const beats: number[] = [];
  let delay = delays[0];
  for (let tick = -BEATS_PER_FOLD; tick + delay < (phases.length + 1) * BEATS_PER_FOLD; tick++) {
    const place = clamp((tick + delay) / BEATS_PER_FOLD - 0.5, 0, delays.length - 1);
    const before = delays[Math.floor(place)];
    delay = before + (delays[Math.ceil(place)] - before) * (place % 1);
    const frame = from + (firstFold * BEATS_PER_FOLD + tick + delay) * period;
    if (frame > from - period && frame < to) beats.push(frame);
  }
  return beats;
}

/** The frames of the beats near a clock's ticks, in runs that overlap where the music jumps. */
export function* trackBeats(pulse: Float32Array, clock: Clock): Steps<number[][]> {
  const fits: Float32Array[] = [];
  let bestPossible = 0;
  for (const means of yield* fold(pulse, clock)) {
    const fit = fitOf(means);
    bestPossible += fit[indexOfLargest(fit)];
    if (fits.push(fit) % 64 === 0) yield;
  }
  let path = yield* follow(fits, MACHINE);
  if (bestPossible > path.total * WANDER_GAIN) {
    const free = yield* follow(fits, BAND);
    if (free.total > path.total * WANDER_GAIN) path = free;
  }

  const { phases, drift } = path;
  const goesOn = (before: number, after: number) =>
    Math.min(Math.abs(after - before), PHASES - Math.abs(after - before)) <= drift + 1;
  return stretchesOf(phases, goesOn).map(({ start, end }) => beatsOf(phases.slice(start, end), start, clock));
}
