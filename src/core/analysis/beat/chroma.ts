import { SAMPLE_RATE } from '../../../types/media';
import { createPowerSpectrum } from '../fft';

export const PITCH_CLASSES = 12;
/** Long enough to tell semitones apart down to the tenor range. */
export const CHROMA_WINDOW = 1024;
const THINNED_WINDOW = CHROMA_WINDOW / 4;
/** From 55 to 800 Hz. */
const FIRST_BIN = 7;
const LAST_BIN = 102;

/** Measures how strongly each of the twelve notes sounds, in any octave, in the window that begins at `start`. */
export function createChromaMeter() {
  const powerAt = createPowerSpectrum(THINNED_WINDOW);
  const thinned = new Float32Array(THINNED_WINDOW);
  const chroma = new Float32Array(PITCH_CLASSES);

  return (samples: Float32Array, start: number): Float32Array => {
    const { log2, round, sqrt } = Math;
    for (let index = 0, at = start; index < THINNED_WINDOW; index++, at += 4) {
      thinned[index] = samples[at] + samples[at + 1] + samples[at + 2] + samples[at + 3];
    }
    const power = powerAt(thinned, 0);
    chroma.fill(0);
    for (let bin = FIRST_BIN; bin <= LAST_BIN; bin++) {
      if (!(power[bin] > power[bin - 1] && power[bin] > power[bin + 1])) continue;
      const below = sqrt(power[bin - 1]);
      const peak = sqrt(power[bin]);
      const above = sqrt(power[bin + 1]);
      const hertz =
        ((bin + (2 * (above - below)) / (below + 2 * peak + above)) * SAMPLE_RATE) / CHROMA_WINDOW;
      chroma[round(PITCH_CLASSES * log2(hertz / 27.5)) % PITCH_CLASSES] += sqrt(peak);
    }
    return chroma;
  };
}
