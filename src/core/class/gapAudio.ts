import type { ClassTrack } from '../../types/class';
import { encodeWav } from '../../utils/wav';

export interface GapSound {
  durationMs: number;
  beeps: boolean;
}

const GAP_FOLDER = 'breaks';

/** The player waits in this at a stop, and one is put in front of a break to make it longer. */
export const SILENCE: GapSound = { durationMs: 15_000, beeps: false };

/** One beep, then silence. Intervals play it over the music. */
export const SINGLE_BEEP: GapSound = { durationMs: 1000, beeps: true };

const SAMPLE_RATE = 8000;
const BEEP = { hertz: 1000, seconds: 0.18, fadeSeconds: 0.005, level: 0.7 };
export const BEEP_SECONDS_LEFT = [3, 2, 1];

export const gapPath = ({ durationMs, beeps }: GapSound): string =>
  `${GAP_FOLDER}/${durationMs / 1000}-${beeps ? 'beeps' : 'silent'}.wav`;

/** Every sound that a class needs besides its tracks, by path. */
export function gapSoundsOf(order: readonly ClassTrack[]): Map<string, GapSound> {
  const sounds: GapSound[] = order.flatMap(({ gap }) =>
    !gap ? [] : gap.kind === 'break' ? [gap, SILENCE] : [SILENCE],
  );
  if (order.some(({ intervals }) => intervals)) sounds.push(SINGLE_BEEP);
  return new Map(sounds.map((sound) => [gapPath(sound), sound]));
}

const beepSamples = () =>
  Float32Array.from({ length: BEEP.seconds * SAMPLE_RATE }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const fade = Math.min(1, Math.min(seconds, BEEP.seconds - seconds) / BEEP.fadeSeconds);
    return BEEP.level * fade * Math.sin(2 * Math.PI * BEEP.hertz * seconds);
  });

export function renderGap({ durationMs, beeps }: GapSound): Uint8Array {
  const samples = new Float32Array(Math.round((durationMs / 1000) * SAMPLE_RATE));
  const beep = beepSamples();
  for (const secondsLeft of beeps ? BEEP_SECONDS_LEFT : []) {
    const start = samples.length - secondsLeft * SAMPLE_RATE;
    if (start >= 0) samples.set(beep, start);
  }
  return encodeWav(samples, SAMPLE_RATE);
}
