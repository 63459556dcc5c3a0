import { SAMPLE_RATE } from '../../types/media';
import { sumOf } from '../../utils/numbers';
import type { Steps } from './steps';

const HOP_SAMPLES = SAMPLE_RATE / 10;
const HOPS_PER_BLOCK = 4;
const WAVEFORM_POINTS = 200;

const lufsOf = (power: number) => 10 * Math.log10(power) - 0.691;
const meanOf = (values: readonly number[]) => sumOf(values, (value) => value) / values.length;

/** EBU R128's two gates, over blocks of 400 ms. Null for silence. */
function* gatedLoudness(powers: readonly number[]): Steps<number | null> {
  const audible: number[] = [];
  for (let hop = 0; hop + HOPS_PER_BLOCK <= powers.length; hop++) {
    const block = meanOf(powers.slice(hop, hop + HOPS_PER_BLOCK));
    if (lufsOf(block) > -70) audible.push(block);
    if (hop % 2048 === 0) yield;
  }
  if (audible.length === 0) return null;
  const gate = meanOf(audible) / 10;
  return Math.round(lufsOf(meanOf(audible.filter((block) => block > gate))) * 10) / 10;
}

function waveformOf(powers: readonly number[]): number[] {
  const hopsEach = powers.length / WAVEFORM_POINTS;
  const levels = Array.from({ length: WAVEFORM_POINTS }, (_, point) =>
    Math.sqrt(meanOf(powers.slice(Math.floor(point * hopsEach), Math.ceil((point + 1) * hopsEach)))),
  );
  const loudest = Math.max(...levels);
  return levels.map((level) => Math.round((level / loudest) * 100) / 100 || 0);
}

/** Takes a track's samples chunk by chunk, and gives its loudness and its waveform. */
export function createLoudnessMeter() {
  const powers: number[] = [];
  let held = { shelf1: 0, shelf2: 0, cut1: 0, cut2: 0, sum: 0 };
  let filled = 0;

  /** K-weighting: a shelf, raised to 7 dB for the treble that SAMPLE_RATE loses, and then a low cut. */
  function weigh(samples: Float32Array) {
    let { shelf1, shelf2, cut1, cut2, sum } = held;
    for (let index = 0, count = samples.length; index < count; index++) {
      const sample = samples[index] || 0;
      const raised = 1.65999 * sample + shelf1;
      shelf1 = 0.29338 * raised - 1.21019 * sample + shelf2;
      shelf2 = 0.44369 * sample - 0.18688 * raised;
      const weighted = raised + cut1;
      cut1 = 1.94101 * weighted - 2 * raised + cut2;
      cut2 = raised - 0.94188 * weighted;
      sum += weighted * weighted;
    }
    held = { shelf1, shelf2, cut1, cut2, sum };
  }

  return {
    *push(chunk: Float32Array): Steps {
      for (let at = 0; at < chunk.length;) {
        const piece = chunk.subarray(at, at + HOP_SAMPLES - filled);
        weigh(piece);
        at += piece.length;
        filled = (filled + piece.length) % HOP_SAMPLES;
        if (filled > 0) return;
        powers.push(held.sum / HOP_SAMPLES);
        held.sum = 0;
        yield;
      }
    },
    *finish(): Steps<{ loudness: number | null; waveform: number[] }> {
      return { loudness: yield* gatedLoudness(powers), waveform: waveformOf(powers) };
    },
  };
}
