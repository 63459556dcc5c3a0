import { createPowerSpectrum } from '../fft';
import { median } from '../median';
import { durationOf, lengthOf, SAMPLES_PER_MS, type Sound, type Stretch } from '../sound';
import type { Steps } from '../steps';
import { spread } from './confirm';

const SIZE = 512;
const TOO_SHORT_MS = 8000;
const TOO_THIN = 0.15;

/** The power at a typical frequency, which is low in a fade and also in one loud held chord. */
function* fullnessOf(sound: Sound, stretch: Stretch): Steps<number> {
  const powerOf = createPowerSpectrum(SIZE);
  const samples = new Float32Array(SIZE);
  const powers: number[] = [];
  for (const atMs of spread(stretch, 15)) {
    const start = Math.floor(atMs * SAMPLES_PER_MS);
    samples.fill(0).set(sound.subarray(start, start + SIZE));
    powers.push(median(powerOf(samples, 0)));
    yield;
  }
  return median(powers);
}

/** Whether a stretch of a track could be playing under a voice without the waveforms being seen to match. */
export function* goesUnheard(sound: Sound, stretch: Stretch): Steps<boolean> {
  if (lengthOf(stretch) < TOO_SHORT_MS) return true;
  return (
    (yield* fullnessOf(sound, stretch)) <
    (yield* fullnessOf(sound, { fromMs: 0, toMs: durationOf(sound) })) * TOO_THIN
  );
}
