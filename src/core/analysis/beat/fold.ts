import type { Steps } from '../steps';

/** A beat is divided into this many phases. */
export const PHASES = 48;
export const BEATS_PER_FOLD = 4;
const LONGEST_LAG = 32;

/** A clock that ticks every `period` frames between two frames. */
export interface Clock {
  from: number;
  to: number;
  period: number;
}

/** For every four ticks, the mean pulse at each phase. */
export function* fold(pulse: Float32Array, { from, to, period }: Clock): Steps<Float32Array[]> {
  const folds: Float32Array[] = [];
  const last = Math.min(to, pulse.length - 1);
  for (let start = from; start < to; start += BEATS_PER_FOLD * period) {
    const means = new Float32Array(PHASES);
    for (let phase = 0; phase < PHASES; phase++) {
      let sum = 0;
      let frame = start + (phase * period) / PHASES;
      for (let beat = 0; beat < BEATS_PER_FOLD && frame < last; beat++, frame += period) {
        const index = frame | 0;
        const before = pulse[index];
        sum += before + (pulse[index + 1] - before) * (frame - index);
      }
      means[phase] = sum / BEATS_PER_FOLD;
    }
    if (folds.push(means) % 32 === 0) yield;
  }
  return folds;
}

/** The strength and phase in each fold of a pulse that comes so many times a beat. */
function* harmonicOf(folds: Float32Array[], perBeat: number): Steps<{ re: number; im: number }[]> {
  const angles = new Float32Array(PHASES).map((_, phase) => (2 * Math.PI * perBeat * phase) / PHASES);
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);
  const harmonic = [];
  for (const means of folds) {
    let re = 0;
    let im = 0;
    for (let phase = 0; phase < PHASES; phase++) {
      re += means[phase] * cosines[phase];
      im += means[phase] * sines[phase];
    }
    if (harmonic.push({ re, im }) % 256 === 0) yield;
  }
  return harmonic;
}

/**
 * Corrects a period by how fast the music slides through its folds. Each doubling of the distance between
 * the folds compared halves the error, until the clock can cross a long break unaided.
 */
export function* sharpenPeriod(pulse: Float32Array, clock: Clock): Steps<number> {
  const folds = yield* fold(pulse, clock);
  const harmonics = [];
  for (const perBeat of [2, 3, 4]) harmonics.push({ perBeat, values: yield* harmonicOf(folds, perBeat) });

  let beatsLostPerFold = 0;
  for (let lag = 1; lag <= Math.min(LONGEST_LAG, folds.length / 2); lag *= 2) {
    let correction = 0;
    let weight = 0;
    for (const { perBeat, values } of harmonics) {
      let re = 0;
      let im = 0;
      for (let index = lag; index < values.length; index++) {
        const now = values[index];
        const then = values[index - lag];
        re += now.re * then.re + now.im * then.im;
        im += now.im * then.re - now.re * then.im;
      }
      const turns = Math.atan2(im, re) / (2 * Math.PI) - beatsLostPerFold * lag * perBeat;
      const trust = (re * re + im * im) * perBeat;
      correction += (trust * (turns - Math.round(turns))) / (lag * perBeat);
      weight += trust;
      yield;
    }
    if (weight > 0) beatsLostPerFold += correction / weight;
  }
  return clock.period * (1 + beatsLostPerFold / BEATS_PER_FOLD);
}
