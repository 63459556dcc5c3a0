import type { Steps } from '../steps';
import { PITCH_CLASSES } from './chroma';
import { BAND_COUNT, type Onsets } from './onsets';
import { meanOf, steadiestPath } from './series';
import { bassEntry, chordChange, contrast, measure, surprise, timbresOf } from './timbre';

const BEATS_PER_BAR = 4;
const ODD_BAR_COST = 40;

/** Every fourth beat, where chords and instruments change, counted afresh after a bar of another length. */
export function* findDownbeats(beats: number[], { spectra, chroma }: Onsets): Steps<number[]> {
  const timbres = yield* timbresOf(beats, spectra, BAND_COUNT);
  const chords = yield* timbresOf(beats, chroma, PITCH_CLASSES);
  const clues = [
    { values: yield* measure(chords, chordChange(1)), weight: 1 },
    { values: yield* measure(chords, chordChange(2)), weight: 1 },
    { values: yield* measure(timbres, contrast(2)), weight: 1 },
    { values: yield* measure(timbres, contrast(4)), weight: 1 },
    { values: yield* measure(timbres, surprise), weight: 0.5 },
    { values: yield* measure(timbres, bassEntry), weight: 0.3 },
  ];
  const accents = new Float32Array(beats.length);
  for (const { values, weight } of clues) {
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
