import { clamp, sumOf } from '../../../utils/numbers';
import type { Steps } from '../steps';
import { PITCH_CLASSES } from './chroma';
import { BAND_COUNT, type Onsets } from './onsets';
import type { Pulse } from './pulse';
import { meanOf, peakAt, steadiestPath, stretchesOf } from './series';
import { chordChange, measure, surprise, timbresOf } from './timbre';

const BEATS_PER_VOTE = 8;
/** In votes: more than a 16-bar intro of nothing but off-beats could cast, fewer than a second song. */
const CHANGE_COST = 10;
/** A smaller lead counts as part of a vote, so that a passage which only leans off the beat moves nothing. */
const CLEAR_VOTE = 2;

/** At every half beat. Squaring favours the few large changes over the many that a loop repeats. */
function* cuesAt(frames: number[], pulse: Pulse, { spectra, chroma }: Onsets) {
  const timbres = yield* timbresOf(frames, spectra, BAND_COUNT);
  const chords = yield* timbresOf(frames, chroma, PITCH_CLASSES);
  const strokes = (onsets: Float32Array) => Float32Array.from(frames, (frame) => peakAt(onsets, frame));
  const squared = (values: Float32Array) => values.map((value) => value * value);
  return [
    { values: strokes(pulse.all), weight: 1 },
    { values: strokes(pulse.middle), weight: 1 },
    { values: squared(yield* measure(timbres, surprise)), weight: 0.5 },
    { values: squared(yield* measure(chords, chordChange(2))), weight: 1.5 },
  ];
}

/**
 * The beats, or the points halfway between them wherever that is where drums, notes and chords begin.
 * `lead` is how clearly they won, from 0 for a toss-up to 1.
 */
export function* leaveOffBeat(
  beats: number[],
  pulse: Pulse,
  onsets: Onsets,
): Steps<{ beats: number[]; lead: number }[]> {
  if (beats.length < 3) return [{ beats, lead: 0 }];
  const halfway = beats.slice(1).map((frame, index) => (beats[index] + frame) / 2);
  const both = halfway.flatMap((frame, index) => [beats[index], frame]);

  const votes = new Float32Array(Math.ceil(halfway.length / BEATS_PER_VOTE));
  for (const { values, weight } of yield* cuesAt(both, pulse, onsets)) {
    const usual = (yield* meanOf(values)) * BEATS_PER_VOTE;
    if (usual === 0) continue;
    for (let beat = 0; beat < halfway.length; beat++) {
      const lead = values[2 * beat + 1] - values[2 * beat];
      votes[Math.floor(beat / BEATS_PER_VOTE)] += (weight * lead) / usual;
    }
  }
  const evidence = Array.from(votes, (vote) => Float32Array.of(0, clamp(vote / CLEAR_VOTE, -1, 1)));
  const isOff = yield* steadiestPath(evidence, () => CHANGE_COST);
  // Each run reaches a vote into its neighbours, for the splice to choose the exact beat.
  return stretchesOf(isOff).map(({ start, end }) => {
    const frames = isOff[start] ? halfway : beats;
    return {
      beats: frames.slice(Math.max(0, start - 1) * BEATS_PER_VOTE, (end + 1) * BEATS_PER_VOTE),
      lead: Math.abs(sumOf(evidence.slice(start, end), ([, vote]) => vote)) / (end - start),
    };
  });
}
