import { createPowerSpectrum } from '../fft';
import { SAMPLES_PER_MS, type Sound } from '../sound';
import type { Steps } from '../steps';

export const TICK_MS = 64;
const HOP = TICK_MS * SAMPLES_PER_MS;
const SIZE = HOP * 2;
const EDGE_BINS = 3;

/** A sound, and for each pitch the ticks at which it stands out from the pitches and moments around it. */
export interface Recording {
  sound: Sound;
  peaks: Int32Array[];
}

function* withPeaks(sound: Sound, tickReach: number, binReach: number): Steps<Recording> {
  const powerOf = createPowerSpectrum(SIZE);
  const samples = new Float32Array(SIZE);
  const recent = Array.from({ length: tickReach * 2 + 1 }, () => new Float64Array(HOP));
  const peaks = Array.from({ length: HOP }, (): number[] => []);
  for (let tick = 0; tick * HOP + SIZE <= sound.length; tick++) {
    samples.set(sound.subarray(tick * HOP, tick * HOP + SIZE));
    const [oldest] = recent.splice(0, 1);
    oldest.set(powerOf(samples, 0));
    recent.push(oldest);

    const middle = recent[tickReach];
    for (let bin = EDGE_BINS; bin < HOP - EDGE_BINS; bin++) {
      const power = middle[bin];
      if (power <= middle[bin + 1]) continue;
      let isPeak = power > middle[bin - 1];
      for (let away = 1; isPeak && away <= tickReach; away++) {
        isPeak = power > recent[tickReach - away][bin] && power > recent[tickReach + away][bin];
      }
      for (let away = 2; isPeak && away <= binReach; away++) {
        isPeak = power > middle[bin - away] && power > middle[bin + away];
      }
      if (isPeak) peaks[bin].push(tick - tickReach);
    }
    if (tick % 16 === 0) yield;
  }
  const packed: Int32Array[] = [];
  for (const ticks of peaks) {
    packed.push(new Int32Array(ticks));
    yield;
  }
  return { sound, peaks: packed };
}

export const videoRecording = (sound: Sound): Steps<Recording> => withPeaks(sound, 2, 1);

/** Keeps only the clearest peaks, which are the ones that still show under a coach's voice. */
export const trackRecording = (sound: Sound): Steps<Recording> => withPeaks(sound, 3, 3);
