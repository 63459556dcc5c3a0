import { clamp, sumOf } from '../../../utils/numbers';
import type { Steps } from '../steps';
import { beatFits, driftingBeats } from './drift';
import { BEATS_PER_FOLD, fold, PHASES, sharpenPeriod, type Clock } from './fold';
import { steadiestPath, stretchesOf, valueAt } from './series';
import type { Segment } from './tempo';

/** Costs are in the unit of `fitOf`, where a clear bar on the beat earns about 2. */
const NUDGE_COST = 1.5;
/** For an edit, or a second song of the same tempo. */
const JUMP_COST = 14;
/** A drifting grid always fits a little better. Only this much shows that the tempo truly wanders. */
const WANDER_GAIN = 1.2;

/** Where a shuffle puts its off-beat. */
const SWUNG = (PHASES * 2) / 3;

/** How well a beat at each phase fits: mostly by its subdivisions, so that syncopation cannot pull it away. */
const fitOf = (means: Float32Array) =>
  means.map(
    (onBeat, phase) =>
      0.37 * onBeat +
      0.33 * Math.max(means[(phase + PHASES / 2) % PHASES], means[(phase + SWUNG) % PHASES]) +
      0.15 * (means[(phase + PHASES / 4) % PHASES] + means[(phase + PHASES * 0.75) % PHASES]),
  );

const isNudge = (before: number, after: number) => (after - before + 1 + PHASES) % PHASES <= 2;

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

/** A grid that keeps the clock's period through breaks, as a machine does. */
function* rigidBeats(pulse: Float32Array, clock: Clock): Steps<number[][]> {
  const fits: Float32Array[] = [];
  for (const means of yield* fold(pulse, clock)) if (fits.push(fitOf(means)) % 64 === 0) yield;
  const phases = yield* steadiestPath(fits, (from, to) => (isNudge(from, to) ? NUDGE_COST : JUMP_COST));
  return stretchesOf(phases, isNudge).map(({ start, end }) =>
    beatsOf(phases.slice(start, end), start, clock),
  );
}

/** The frames of a segment's beats between two frames, in runs that overlap where the music jumps. */
export function* trackBeats(
  pulse: Float32Array,
  segment: Segment,
  from: number,
  to: number,
): Steps<{ runs: number[][]; drifts: boolean }> {
  const rigid = yield* rigidBeats(pulse, { from, to, period: yield* sharpenPeriod(pulse, segment) });
  const fits = yield* beatFits(pulse, { ...segment, from, to });
  const drifting = (yield* driftingBeats(fits, segment.period)).map((frame) => from + frame);
  const meanFit = (beats: number[]) => sumOf(beats, (frame) => valueAt(fits, frame - from)) / beats.length;
  const drifts = meanFit(drifting) > WANDER_GAIN * meanFit(rigid.flat());
  return { runs: drifts ? [drifting] : rigid, drifts };
}
