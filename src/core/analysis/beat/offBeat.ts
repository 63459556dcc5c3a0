import { clamp } from '../../../utils/numbers';
import type { Steps } from '../steps';
import type { Pulse } from './pulse';
import { meanOf, peakAt, steadiestPath, stretchesOf } from './series';
import { measure, timbresOf, upperEntry } from './timbre';

const BEATS_PER_VOTE = 8;
/** In votes: more than a 16-bar intro of nothing but off-beats could cast, fewer than a second song. */
const CHANGE_COST = 10;

function* cuesAt(frames: number[], pulse: Pulse, spectra: Float32Array): Steps<Float32Array[]> {
  const entries = yield* measure(yield* timbresOf(frames, spectra), upperEntry);
  const cues = [entries.map((entry) => entry * entry)];
  for (const onsets of [pulse.all, pulse.middle]) {
    cues.push(Float32Array.from(frames, (frame) => peakAt(onsets, frame)));
    yield;
  }
  return cues;
}

/** The beats, or the points halfway between them wherever that is where drums and notes begin. */
export function* leaveOffBeat(beats: number[], pulse: Pulse, spectra: Float32Array): Steps<number[][]> {
  if (beats.length < 3) return [beats];
  const halfway = beats.slice(1).map((frame, index) => (beats[index] + frame) / 2);
  const on = yield* cuesAt(beats, pulse, spectra);
  const off = yield* cuesAt(halfway, pulse, spectra);

  const votes = new Float32Array(Math.ceil(halfway.length / BEATS_PER_VOTE));
  for (let cue = 0; cue < on.length; cue++) {
    const usual = (((yield* meanOf(on[cue])) + (yield* meanOf(off[cue]))) / 2) * BEATS_PER_VOTE;
    if (usual === 0) continue;
    off[cue].forEach(
      (value, beat) => (votes[Math.floor(beat / BEATS_PER_VOTE)] += (value - on[cue][beat]) / usual),
    );
  }
  const evidence = Array.from(votes, (vote) => Float32Array.of(0, clamp(vote, -1, 1)));
  const isOff = yield* steadiestPath(evidence, () => CHANGE_COST);
  // Each run reaches a vote into its neighbours, for the splice to choose the exact beat.
  return stretchesOf(isOff).map(({ start, end }) => {
    const frames = isOff[start] ? halfway : beats;
    return frames.slice(Math.max(0, start - 1) * BEATS_PER_VOTE, (end + 1) * BEATS_PER_VOTE);
  });
}
