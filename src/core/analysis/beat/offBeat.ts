import { sumOf } from '../../../utils/numbers';
import type { Steps } from '../steps';
import type { Pulse } from './pulse';
import { meanOf, valueAt } from './series';
import { measure, timbresOf, upperEntry } from './timbre';

/** A product, so that each cue votes by its ratio and needs no scale. */
function* weightOf(frames: number[], pulse: Pulse, spectra: Float32Array): Steps<number> {
  const entries = yield* measure(yield* timbresOf(frames, spectra), upperEntry);
  let weight = yield* meanOf(entries.map((entry) => entry * entry));
  for (const onsets of [pulse.all, pulse.middle]) {
    let strength = 0;
    for (const nearby of [-1, 0, 1]) {
      strength += sumOf(frames, (frame) => valueAt(onsets, frame + nearby));
      yield;
    }
    weight *= strength / frames.length;
  }
  return weight;
}

/** The beats as they are, or the points halfway between them if that is where drums and notes begin. */
export function* leaveOffBeat(beats: number[], pulse: Pulse, spectra: Float32Array): Steps<number[]> {
  if (beats.length < 3) return beats;
  const halfway = beats.slice(1).map((frame, index) => (beats[index] + frame) / 2);
  return (yield* weightOf(halfway, pulse, spectra)) > (yield* weightOf(beats, pulse, spectra))
    ? halfway
    : beats;
}
