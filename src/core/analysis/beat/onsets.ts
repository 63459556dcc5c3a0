import { SAMPLE_RATE } from '../../../types/media';
import { createPowerSpectrum } from '../fft';
import type { Steps } from '../steps';
import { CHROMA_WINDOW, createChromaMeter, PITCH_CLASSES } from './chroma';

const WINDOW = 256;
const HOP = 128;
export const FRAME_RATE = SAMPLE_RATE / HOP;
export const FRAMES_PER_SPECTRUM = 4;
const FRAMES_PER_STEP = 16;

/** One bin wide at first, then about a semitone and a half. */
const BAND_ENDS = [2];
while (BAND_ENDS[BAND_ENDS.length - 1] < WINDOW / 2) {
  BAND_ENDS.push(Math.min(WINDOW / 2, Math.ceil(BAND_ENDS[BAND_ENDS.length - 1] * 1.08)));
}
export const BAND_COUNT = BAND_ENDS.length;
const bandAt = (hertz: number) => BAND_ENDS.findIndex((end) => end > (hertz * WINDOW) / SAMPLE_RATE);
const MIDDLE_FROM = bandAt(500);
const MIDDLE_TO = bandAt(2200);

/** Frame 0 is centred on the first sample. */
export interface Onsets {
  /** How much louder each frame is than the last, summed over the bands that rose. */
  rise: Float32Array;
  /** The same above the bass and below the hi-hats, which both favour the off-beat. */
  middleRise: Float32Array;
  /** The mean loudness of each band, over every few frames. */
  spectra: Float32Array;
  /** The loudness of each of the twelve notes, as often. */
  chroma: Float32Array;
}

function withRoom(values: Float32Array, length: number): Float32Array {
  if (length <= values.length) return values;
  const larger = new Float32Array(Math.ceil(length * 1.5));
  larger.set(values);
  return larger;
}

/** Spectral flux of a stream. Loudness is a root of power, so a file's level only scales the result. */
export function createOnsetReader() {
  const powerAt = createPowerSpectrum(WINDOW);
  const chromaAt = createChromaMeter();
  const loudness = new Float32Array(BAND_COUNT);
  let rise: Float32Array = new Float32Array(0);
  let middleRise: Float32Array = new Float32Array(0);
  let spectra: Float32Array = new Float32Array(0);
  let chroma: Float32Array = new Float32Array(0);
  // A frame's window is the end of the chroma's longer one.
  let unread = new Float32Array(CHROMA_WINDOW - WINDOW / 2);
  let frame = 0;
  const rowsIn = (frames: number) => Math.ceil(frames / FRAMES_PER_SPECTRUM);

  function addFrame(power: Float64Array) {
    const { sqrt } = Math;
    const row = (rowsIn(frame + 1) - 1) * BAND_COUNT;
    let total = 0;
    let middle = 0;
    for (let band = 0, bin = 1; band < BAND_COUNT; band++) {
      let sum = power[bin++];
      for (const end = BAND_ENDS[band]; bin < end; bin++) sum += power[bin];
      // One sample that is not a number would otherwise spoil the whole track.
      const level = sqrt(sqrt(sum)) || 0;
      const change = level - loudness[band];
      loudness[band] = level;
      spectra[row + band] += level / FRAMES_PER_SPECTRUM;
      if (change > 0) {
        total += change;
        if (band >= MIDDLE_FROM && band < MIDDLE_TO) middle += change;
      }
    }
    rise[frame] = total;
    middleRise[frame] = middle;
    frame++;
  }

  return {
    *push(chunk: Float32Array): Steps {
      const samples = new Float32Array(unread.length + chunk.length);
      samples.set(unread);
      samples.set(chunk, unread.length);
      const mostFrames = frame + Math.ceil(samples.length / HOP);
      rise = withRoom(rise, mostFrames);
      middleRise = withRoom(middleRise, mostFrames);
      spectra = withRoom(spectra, rowsIn(mostFrames) * BAND_COUNT);
      chroma = withRoom(chroma, rowsIn(mostFrames) * PITCH_CLASSES);
      let start = 0;
      for (; start + CHROMA_WINDOW <= samples.length; start += HOP) {
        addFrame(powerAt(samples, start + CHROMA_WINDOW - WINDOW));
        const row = (frame - CHROMA_WINDOW / HOP) / FRAMES_PER_SPECTRUM;
        if (row >= 0 && Number.isInteger(row)) chroma.set(chromaAt(samples, start), row * PITCH_CLASSES);
        if (frame % FRAMES_PER_STEP === 0) yield;
      }
      unread = samples.slice(start);
    },
    finish: (): Onsets => ({
      rise: rise.subarray(0, frame),
      middleRise: middleRise.subarray(0, frame),
      spectra: spectra.subarray(0, rowsIn(frame) * BAND_COUNT),
      chroma: chroma.subarray(0, rowsIn(frame) * PITCH_CLASSES),
    }),
  };
}
