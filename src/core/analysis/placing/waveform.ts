import { createFft } from '../fft';
import { SAMPLES_PER_MS, type Sound } from '../sound';

const SIZE = 2048;
/** 23 Hz. */
const LOWEST_BIN = 24;

interface WaveformMatch {
  /** In standard deviations: about 3 for unrelated sounds, and 45 for the same one. */
  strength: number;
  /** How much later than expected the video has it. */
  lateMs: number;
}

/**
 * Compares a second of two sounds by phase alone. Every frequency then has one vote, so a loud voice spoils
 * only those that it covers, and the level and tone of the mix do not matter.
 */
export function createWaveformMatcher(track: Sound, video: Sound) {
  const fft = createFft(SIZE);
  const taper = Float32Array.from({ length: SIZE }, (_, index) => Math.sin((Math.PI * index) / SIZE));
  const re = new Float32Array(SIZE);
  const im = new Float32Array(SIZE);

  function load(target: Float32Array, sound: Sound, middle: number): boolean {
    const start = middle - SIZE / 2;
    const end = Math.min(SIZE, sound.length - start);
    let bits = 0;
    target.fill(0);
    for (let index = Math.max(0, -start); index < end; index++) {
      const sample = sound[start + index];
      bits |= sample;
      target[index] = sample * taper[index];
    }
    return bits !== 0;
  }

  return (trackMs: number, videoMs: number, reachMs = 64): WaveformMatch => {
    const audible =
      load(re, track, Math.round(trackMs * SAMPLES_PER_MS)) &&
      load(im, video, Math.round(videoMs * SAMPLES_PER_MS));
    if (!audible) return { strength: 0, lateMs: 0 };

    // The two sounds ride as the two parts of one transform.
    fft(re, im);
    for (let bin = LOWEST_BIN, mirror = SIZE - bin; bin < mirror; bin++, mirror--) {
      const trackRe = re[bin] + re[mirror];
      const trackIm = im[bin] - im[mirror];
      const videoRe = im[bin] + im[mirror];
      const videoIm = re[mirror] - re[bin];
      const crossRe = videoRe * trackRe + videoIm * trackIm;
      const crossIm = videoIm * trackRe - videoRe * trackIm;
      const size = Math.sqrt(crossRe * crossRe + crossIm * crossIm) + 1;
      re[bin] = re[mirror] = crossRe / size;
      im[mirror] = -(im[bin] = crossIm / size);
    }
    for (const part of [re, im]) part.fill(0, 0, LOWEST_BIN).fill(0, SIZE - LOWEST_BIN + 1)[SIZE / 2] = 0;
    fft(im, re);

    let peak = 0;
    let peakLag = 0;
    for (let reach = reachMs * SAMPLES_PER_MS, lag = -reach; lag <= reach; lag++) {
      // Either sign, since a mixing desk can turn the waveform over.
      const value = Math.abs(re[lag & (SIZE - 1)]);
      if (value <= peak) continue;
      peak = value;
      peakLag = lag;
    }
    return { strength: peak / Math.sqrt(SIZE), lateMs: peakLag / SAMPLES_PER_MS };
  };
}
