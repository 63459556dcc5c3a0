import { createSoundMaker } from '../../src/core/analysis/sound';
import { SAMPLE_RATE } from '../../src/types/media';

export function randomFrom(seed) {
  let state = seed * 7919 + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Plucked notes at random pitches, which repeat every `loop` notes. */
export function song(seed, seconds, loop = Infinity) {
  const samples = new Float32Array(seconds * SAMPLE_RATE);
  const noteLength = 1700 + ((seed * 131) % 600);
  const { sin, PI } = Math;
  let random;
  for (let note = 0; note * noteLength < samples.length; note++) {
    if (note % loop === 0) random = randomFrom(seed);
    const [low, high] = [50 + random() * 200, 250 + random() * 650].map(
      (hertz) => (2 * PI * hertz) / SAMPLE_RATE,
    );
    for (let at = 0, level = 0.2; at < noteLength; at++, level *= 0.9988) {
      samples[note * noteLength + at] = level * (sin(at * low) + sin(at * high) + random() - 0.5);
    }
  }
  return samples;
}

export const quiet = (seconds) => new Float32Array(seconds * SAMPLE_RATE);

export const excerpt = (samples, from, to = Infinity) => samples.slice(from * SAMPLE_RATE, to * SAMPLE_RATE);

export function joined(...pieces) {
  const samples = new Float32Array(pieces.reduce((total, piece) => total + piece.length, 0));
  pieces.reduce((at, piece) => (samples.set(piece, at), at + piece.length), 0);
  return samples;
}

export function crossfaded(seconds, ...pieces) {
  const fade = seconds * SAMPLE_RATE;
  return pieces.reduce((before, next) => {
    const both = before.slice(-fade).map((sample, at) => sample + ((next[at] - sample) * at) / fade);
    return joined(before.subarray(0, -fade), both, next.subarray(fade));
  });
}

/** Adds syllables of a buzz at a speaking pitch, about twice as loud as a song. */
export function withVoice(samples, seed = 1) {
  const random = randomFrom(seed);
  let [period, level] = [0, 0];
  return samples.map((sample, at) => {
    if (at % 2900 === 0) [period, level] = [40 + random() * 30, random() < 0.7 ? 0.9 : 0];
    return sample + level * ((at % period) / period - 0.5);
  });
}

/** Plays `rate` times as long. */
export const stretched = (samples, rate) =>
  new Float32Array((samples.length - 1) * rate).map((_, at) => {
    const before = (at / rate) | 0;
    return samples[before] + (samples[before + 1] - samples[before]) * (at / rate - before);
  });

export const asSound = (samples) => createSoundMaker()(samples);
