import { sumOf } from '../../../utils/numbers';
import { createFft } from '../fft';
import { median } from '../median';
import type { Steps } from '../steps';
import type { Clock } from './fold';
import { FRAME_RATE } from './onsets';
import type { Pulse } from './pulse';
import { steadiestPath, stretchesOf, valueAt } from './series';
import { paceOf } from './timbre';

const FFT_SIZE = 1024;
const LAGS = 320;
const WINDOW = FFT_SIZE - LAGS;
const HOP = 256;

/** Frames per pulse, from 200 down to 100 a minute. How many pulses make a beat is a later question. */
const PERIODS = Float32Array.from({ length: 200 }, (_, step) => FRAME_RATE * 0.3 * 2 ** (step / 200));
/** Music that is counted in eights repeats after these numbers of beats. */
const REPEATS = [0.5, 1, 2, 4, 8];
const CHANGE_COST = 0.8;
/** Dotted and triplet figures mimic these changes of tempo, so they take more evidence. */
const CROSS_RHYTHMS = [4 / 3, 3 / 2];
const CROSS_RHYTHM_COST = 2;
/** A short stretch of noise scores more than a long one, by chance. */
const LEAST_CLARITY = 0.02;
const CHANCE_CLARITY = 0.2;
/** A held note repeats less than this, and the loosest playing more. */
const HELD_NOTE_CLARITY = 0.005;
/** Steady noise changes as much in a moment as in a second. */
const NOISE_PACE = 0.9;

/** How like themselves all onsets are a number of frames later, and those of the middle register alone. */
type Likeness = Record<keyof Pulse, Float32Array>;

/** Frames with one tempo. */
export interface Segment extends Clock {
  /** The median, so that a short clear passage does not speak for a long vague one. */
  usualClarity: number;
  pace: number;
  likeness: Likeness;
}

function copyCentred(source: Float32Array, target: Float32Array) {
  const mean = source.reduce((sum, value) => sum + value, 0) / source.length;
  target.fill(0);
  for (let index = 0; index < source.length; index++) target[index] = source[index] - mean;
}

function normalised(sums: Float32Array): Float32Array {
  // The constant keeps a passage with hardly any onsets from counting in full.
  const variance = sums[0] / WINDOW + 0.2;
  return sums.subarray(0, LAGS).map((sum, lag) => sum / (WINDOW - lag) / variance);
}

/** The autocorrelation around the middle of each hop. */
function* correlate({ all, middle }: Pulse): Steps<Likeness[]> {
  const fft = createFft(FFT_SIZE);
  const re = new Float32Array(FFT_SIZE);
  const im = new Float32Array(FFT_SIZE);
  // Widens the peaks, so that a period of a whole number of frames has no advantage.
  const taper = re.map((_, bin) => Math.cos((Math.PI * bin) / FFT_SIZE) ** 2 / (4 * FFT_SIZE));
  const correlations: Likeness[] = [];
  for (let hopStart = 0; hopStart < all.length; hopStart += HOP) {
    const from = Math.max(0, Math.min(hopStart + (HOP - WINDOW) / 2, all.length - WINDOW));
    copyCentred(all.subarray(from, from + WINDOW), re);
    copyCentred(middle.subarray(from, from + WINDOW), im);
    fft(re, im);
    // Two real series share one transform, and are told apart by each bin's mirror.
    for (let bin = 0; bin <= FFT_SIZE / 2; bin++) {
      const mirror = (FFT_SIZE - bin) % FFT_SIZE;
      const allPower = (re[bin] + re[mirror]) ** 2 + (im[bin] - im[mirror]) ** 2;
      const middlePower = (re[bin] - re[mirror]) ** 2 + (im[bin] + im[mirror]) ** 2;
      re[bin] = re[mirror] = (allPower + middlePower / 4) * taper[bin];
      im[bin] = im[mirror] = middlePower * taper[bin];
    }
    fft(re, im);
    correlations.push({ all: normalised(re), middle: normalised(im) });
    yield;
  }
  return correlations;
}

function* meanLikeness(correlations: Likeness[]): Steps<Likeness> {
  const mean = { all: new Float32Array(LAGS), middle: new Float32Array(LAGS) };
  for (const { all, middle } of correlations) {
    for (let lag = 0; lag < LAGS; lag++) {
      mean.all[lag] += all[lag] / correlations.length;
      mean.middle[lag] += middle[lag] / correlations.length;
    }
    yield;
  }
  return mean;
}

/** From 0 for noise to 1 for a metronome. */
const clarityOf = (likeness: Likeness, period: number) =>
  sumOf(REPEATS, (beats) => valueAt(likeness.all, beats * period)) / REPEATS.length;

function changeCost(from: number, to: number): number {
  const ratio = PERIODS[Math.abs(to - from)] / PERIODS[0];
  return CROSS_RHYTHMS.some((cross) => Math.abs(ratio / cross - 1) < 0.012) ? CROSS_RHYTHM_COST : CHANGE_COST;
}

const isClear = ({ from, to, likeness, period }: Segment) =>
  clarityOf(likeness, period) >= LEAST_CLARITY + CHANCE_CLARITY / Math.sqrt((to - from) / HOP);

const isMusic = ({ likeness, period, pace }: Segment) =>
  clarityOf(likeness, period) > HELD_NOTE_CLARITY && pace < NOISE_PACE;

/**
 * Stretches with no clear beat are left out, unless a neighbour's tempo can run through them.
 * Music that is unclear throughout gets the best guess.
 */
export function* findSegments(pulse: Pulse, spectra: Float32Array): Steps<Segment[]> {
  const correlations = yield* correlate(pulse);
  const evidence: Float32Array[] = [];
  for (const likeness of correlations) {
    evidence.push(PERIODS.map((period) => clarityOf(likeness, period)));
    yield;
  }
  const path = yield* steadiestPath(evidence, changeCost);

  const segments: Segment[] = [];
  for (const { start, end } of stretchesOf(path)) {
    const from = start * HOP;
    const to = Math.min(end * HOP, pulse.all.length);
    const period = PERIODS[path[start]];
    const likeness = yield* meanLikeness(correlations.slice(start, end));
    const pace = yield* paceOf(spectra, from, to);
    const usualClarity = median(evidence.slice(start, end).map((clarities) => clarities[path[start]]));
    segments.push({ from, to, period, likeness, pace, usualClarity });
  }
  return segments.filter(segments.some(isClear) ? isClear : isMusic);
}
