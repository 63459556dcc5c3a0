import { SAMPLE_RATE } from '../../types/media';
import { createDownsampler } from './downsample';

/** Low enough to hold three hours in 43 MB, and still fine enough to align waveforms to a millisecond. */
export const SAMPLES_PER_MS = 2;

/** Mono, at SAMPLES_PER_MS. */
export type Sound = Int16Array;

/** Half of the range, since a decoder's samples can overshoot 1. */
const FULL_SCALE = 16_384;

/** A stretch of time. */
export interface Stretch {
  fromMs: number;
  toMs: number;
}

export const lengthOf = ({ fromMs, toMs }: Stretch): number => toMs - fromMs;

export const middleOf = ({ fromMs, toMs }: Stretch): number => (fromMs + toMs) / 2;

/** Negative when the two lie apart. */
export const overlapOf = (one: Stretch, other: Stretch): number =>
  Math.min(one.toMs, other.toMs) - Math.max(one.fromMs, other.fromMs);

export const durationOf = (sound: Sound): number => sound.length / SAMPLES_PER_MS;

/** Turns a decoder's chunks into pieces of Sound. */
export function createSoundMaker() {
  const downsample = createDownsampler(SAMPLE_RATE, SAMPLES_PER_MS * 1000);
  return (chunk: Float32Array): Sound => {
    const samples = downsample(chunk);
    const sound = new Int16Array(samples.length);
    for (let index = 0, count = sound.length; index < count; index++)
      sound[index] = samples[index] * FULL_SCALE;
    return sound;
  };
}

export function joinSounds(pieces: readonly Sound[]): Sound {
  const sound = new Int16Array(pieces.reduce((total, piece) => total + piece.length, 0));
  let filled = 0;
  for (const piece of pieces) {
    sound.set(piece, filled);
    filled += piece.length;
  }
  return sound;
}
