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

/**
 * Turns a decoder's chunks into pieces of Sound, four samples to one. It gives what `createDownsampler` would, in
 * far fewer operations, which counts over hours with no JIT.
 */
export function createSoundMaker() {
  let unused = new Float32Array(0);
  let carried = 0;
  return (chunk: Float32Array): Sound => {
    const samples = new Float32Array(unused.length + chunk.length);
    samples.set(unused);
    samples.set(chunk, unused.length);
    const sound = new Int16Array(samples.length >> 2);
    let rising = carried;
    for (
      let index = 0, at = 0, count = sound.length, gain = FULL_SCALE / 16;
      index < count;
      index++, at += 4
    ) {
      const second = samples[at + 1];
      const middle = samples[at + 2] * 2;
      const fourth = samples[at + 3];
      sound[index] = (rising + samples[at] * 4 + second * 3 + middle + fourth) * gain;
      rising = second + middle + fourth * 3;
    }
    carried = rising;
    unused = samples.slice(sound.length * 4);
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
