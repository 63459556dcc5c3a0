import { sumOf } from '../../../utils/numbers';
import { createFft } from '../fft';
import type { Steps } from '../steps';
import { FRAME_RATE } from './onsets';
import type { Pulse } from './pulse';
import { peakAt, steadiestPath, stretchesOf, valueAt } from './series';

const FFT_SIZE = 1024;
const LAGS = 320;
const WINDOW = FFT_SIZE - LAGS;
const HOP = 256;

/** Frames per beat from 200 down to 100 BPM. Whether the beat is half as fast is a later question. */
const PERIODS = Float32Array.from({ length: 200 }, (_, step) => FRAME_RATE * 0.3 * 2 ** (step / 200));
/** Music that is counted in eights repeats after these numbers of beats. */
const REPEATS = [0.5, 1, 2, 4, 8];
const CHANGE_COST = 0.8;
/** Dotted and triplet figures mimic these changes of tempo, so they take more evidence. */
const CROSS_RHYTHMS = [4 / 3, 3 / 2];
const CROSS_RHYTHM_COST = 2;
/** From 0 for noise to 1 for a metronome. A short stretch of noise scores more, by chance. */
const LEAST_CLARITY = 0.02;
const CHANCE_CLARITY = 0.2;

/** Frames with one tempo. */
export interface TempoSpan {
  from: number;
  to: number;
  period: number;
  clarity: number;
  /** How like itself the pulse is, a number of frames later. */
  likeness: (lag: number) => number;
}

function copyCentred(source: Float32Array, target: Float32Array, gain: number) {
  const mean = source.reduce((sum, value) => sum + value, 0) / source.length;
  target.fill(0);
  for (let index = 0; index < source.length; index++) target[index] = (source[index] - mean) * gain;
}

/** The autocorrelation around the middle of each hop. */
function* correlate({ all, middle }: Pulse): Steps<Float32Array[]> {
  const fft = createFft(FFT_SIZE);
  const re = new Float32Array(FFT_SIZE);
  const im = new Float32Array(FFT_SIZE);
  // Widens the peaks, so that a period of a whole number of frames has no advantage.
  const taper = re.map((_, bin) => Math.cos((Math.PI * bin) / FFT_SIZE) ** 2 / FFT_SIZE);
  const correlations: Float32Array[] = [];
  for (let hopStart = 0; hopStart < all.length; hopStart += HOP) {
    const from = Math.max(0, Math.min(hopStart + (HOP - WINDOW) / 2, all.length - WINDOW));
    copyCentred(all.subarray(from, from + WINDOW), re, 1);
    copyCentred(middle.subarray(from, from + WINDOW), im, 0.5);
    fft(re, im);
    for (let bin = 0; bin < FFT_SIZE; bin++) re[bin] = (re[bin] * re[bin] + im[bin] * im[bin]) * taper[bin];
    fft(re, im.fill(0));
    // The constant keeps a passage with hardly any onsets from counting in full.
    const variance = re[0] / WINDOW + 0.2;
    correlations.push(re.slice(0, LAGS).map((sum, lag) => sum / (WINDOW - lag) / variance));
    yield;
  }
  return correlations;
}

function changeCost(from: number, to: number): number {
  const ratio = PERIODS[Math.abs(to - from)] / PERIODS[0];
  return CROSS_RHYTHMS.some((cross) => Math.abs(ratio / cross - 1) < 0.012) ? CROSS_RHYTHM_COST : CHANGE_COST;
}

/** Stretches with no beat are left out, unless a neighbour's tempo can run through them. */
export function* findSections(pulse: Pulse): Steps<TempoSpan[]> {
  const correlations = yield* correlate(pulse);
  const evidence: Float32Array[] = [];
  for (const lags of correlations) {
    evidence.push(
      PERIODS.map((period) => sumOf(REPEATS, (beats) => valueAt(lags, beats * period)) / REPEATS.length),
    );
    yield;
  }
  const path = yield* steadiestPath(evidence, changeCost);

  return stretchesOf(path).flatMap(({ start, end }) => {
    const tempo = path[start];
    const own = correlations.slice(start, end);
    const clarity = sumOf(evidence.slice(start, end), (scores) => scores[tempo]) / own.length;
    if (clarity < LEAST_CLARITY + CHANCE_CLARITY / Math.sqrt(own.length)) return [];
    return {
      from: start * HOP,
      to: Math.min(end * HOP, pulse.all.length),
      period: PERIODS[tempo],
      clarity,
      likeness: (lag: number) => sumOf(own, (lags) => peakAt(lags, lag)) / own.length,
    };
  });
}
