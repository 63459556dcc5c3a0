import type { Steps } from '../steps';
import { meanOf, steadiestPath } from './series';
import { bassEntry, contrast, measure, surprise, timbresOf } from './timbre';

const BEATS_PER_BAR = 4;
/** Chords and instruments change at bar lines. */
const CUES = [
  { cue: contrast(2), weight: 1 },
  { cue: contrast(4), weight: 1 },
  { cue: surprise, weight: 0.5 },
  { cue: bassEntry, weight: 0.1 },
];
const ODD_BAR_COST = 25;

/** Every fourth beat, counted afresh after a bar of another length. */
export function* findDownbeats(beats: number[], spectra: Float32Array): Steps<number[]> {
  const timbres = yield* timbresOf(beats, spectra);
  const accents = new Float32Array(beats.length);
  for (const { cue, weight } of CUES) {
    const values = yield* measure(timbres, cue);
    const mean = yield* meanOf(values);
    if (mean > 0) values.forEach((value, beat) => (accents[beat] += (weight * value) / mean));
  }
  const fours = Array.from({ length: Math.floor(beats.length / BEATS_PER_BAR) }, (_, four) =>
    accents.subarray(four * BEATS_PER_BAR, (four + 1) * BEATS_PER_BAR),
  );
  const firsts = yield* steadiestPath(fours, () => ODD_BAR_COST);
  const firstNear = (beat: number) => firsts[Math.min(Math.floor(beat / BEATS_PER_BAR), firsts.length - 1)];
  return beats.filter((_, beat) => beat % BEATS_PER_BAR === firstNear(beat));
}
