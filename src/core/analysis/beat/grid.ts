import { sumOf } from '../../../utils/numbers';
import type { Steps } from '../steps';
import { findDownbeats } from './bars';
import { atBeatLevel } from './level';
import { leaveOffBeat } from './offBeat';
import { FRAME_RATE, type Onsets } from './onsets';
import { trackBeats } from './phase';
import { pulseOf } from './pulse';
import { meanOf } from './series';
import { splice, type Run } from './splice';
import { findSegments } from './tempo';

/** A segment's ends are only rough, so each is followed this far into its neighbours. */
const OVERLAP_FRAMES = 8 * FRAME_RATE;
/** As a share of the usual rise: about 50 dB down. */
const SILENT = 0.05;
const SAME_BPM = 0.5;
/** How much of the sound must be clear for a grid to be sure. */
const SURE_SHARE = 0.75;
/** A drifting grid can bend to fit anything, so it needs more. A rigid one holds under a coach's voice. */
const SURE = { rigid: { clarity: 0.12, lead: 0 }, drifting: { clarity: 0.2, lead: 0.6 } };

interface Span {
  frames: number;
  beats: number;
}

export interface BeatGrid {
  /** Of the tempo that lasts longest; null when the sound has no beat. */
  bpm: number | null;
  /** Whether the beats can be relied on to place lines, counts or cuts. If not, they are a best guess. */
  sure: boolean;
  beatsMs: number[];
  /** The beats that start a bar. */
  downbeatsMs: number[];
}

function* silentFrames(rise: Float32Array, direction: 1 | -1, threshold: number): Steps<number> {
  const start = direction === 1 ? 0 : rise.length - 1;
  let count = 0;
  while (rise[start + count * direction] < threshold) if (++count % 8192 === 0) yield;
  return count;
}

/** A tempo that comes back after another has its spans added up. */
function* mainBpm(spans: Span[]): Steps<number | null> {
  const bpmOf = ({ frames, beats }: Span) => (60 * FRAME_RATE * beats) / frames;
  let longest: Span = { frames: 0, beats: 0 };
  for (const span of spans) {
    const alike = spans.filter((other) => Math.abs(bpmOf(other) - bpmOf(span)) < SAME_BPM);
    const frames = sumOf(alike, (other) => other.frames);
    if (frames > longest.frames) longest = { frames, beats: sumOf(alike, (other) => other.beats) };
    yield;
  }
  return longest.frames > 0 ? Math.round(bpmOf(longest) * 10) / 10 : null;
}

export function* findGrid(onsets: Onsets): Steps<BeatGrid> {
  const { rise } = onsets;
  const pulse = yield* pulseOf(onsets);
  const threshold = SILENT * (yield* meanOf(rise));
  const soundFrom = yield* silentFrames(rise, 1, threshold);
  const soundTo = rise.length - (yield* silentFrames(rise, -1, threshold));

  let whole: Run = { beats: [], downbeats: [] };
  const spans: Span[] = [];
  let sureFrames = 0;
  for (const segment of yield* atBeatLevel(yield* findSegments(pulse, onsets.spectra))) {
    const from = Math.max(soundFrom, segment.from - OVERLAP_FRAMES);
    const to = Math.min(soundTo, segment.to + OVERLAP_FRAMES);
    const { runs, drifts } = yield* trackBeats(pulse.all, segment, from, to);
    const needed = drifts ? SURE.drifting : SURE.rigid;
    for (const run of runs) {
      for (const { beats, lead } of yield* leaveOffBeat(run, pulse, onsets)) {
        if (beats.length < 2) continue;
        whole = splice(whole, { beats, downbeats: yield* findDownbeats(beats, onsets) }, pulse.all);
        const frames = beats[beats.length - 1] - beats[0];
        spans.push({ frames, beats: beats.length - 1 });
        if (segment.usualClarity >= needed.clarity && lead >= needed.lead) sureFrames += frames;
        yield;
      }
    }
  }

  const inMs = (frames: number[]) =>
    frames
      .filter((frame) => frame > soundFrom - 3 && frame < soundTo)
      .map((frame) => Math.max(0, Math.round((frame * 1000) / FRAME_RATE)));
  return {
    bpm: yield* mainBpm(spans),
    sure: sureFrames > SURE_SHARE * Math.max(0, soundTo - soundFrom),
    beatsMs: inMs(whole.beats),
    downbeatsMs: inMs(whole.downbeats),
  };
}
