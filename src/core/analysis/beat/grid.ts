import type { Steps } from '../steps';
import { findDownbeats } from './bars';
import { sharpenPeriod } from './fold';
import { atBeatLevel } from './level';
import { leaveOffBeat } from './offBeat';
import { FRAME_RATE, type Onsets } from './onsets';
import { trackBeats } from './phase';
import { pulseOf } from './pulse';
import { meanOf } from './series';
import { splice, type Run } from './splice';
import { findSections } from './tempo';

/** A section's ends are only rough, so each is followed this far into its neighbours. */
const OVERLAP_FRAMES = 8 * FRAME_RATE;
/** As a share of the usual rise: about 50 dB down. */
const SILENT = 0.05;

export interface BeatGrid {
  /** Of the tempo that lasts longest; null when the sound has no beat. */
  bpm: number | null;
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

export function* findGrid(onsets: Onsets): Steps<BeatGrid> {
  const { rise, spectra } = onsets;
  const pulse = yield* pulseOf(onsets);
  const threshold = SILENT * (yield* meanOf(rise));
  const soundFrom = yield* silentFrames(rise, 1, threshold);
  const soundTo = rise.length - (yield* silentFrames(rise, -1, threshold));

  let whole: Run = { beats: [], downbeats: [] };
  let longest = { frames: 0, beats: 0 };
  for (const section of yield* atBeatLevel(yield* findSections(pulse))) {
    const clock = {
      from: Math.max(soundFrom, section.from - OVERLAP_FRAMES),
      to: Math.min(soundTo, section.to + OVERLAP_FRAMES),
      period: yield* sharpenPeriod(pulse.all, section),
    };
    const runs: number[][] = [];
    for (const beats of yield* trackBeats(pulse.all, clock)) {
      runs.push(...(yield* leaveOffBeat(beats, pulse, spectra)));
    }
    for (const beats of runs) {
      whole = splice(whole, { beats, downbeats: yield* findDownbeats(beats, spectra) }, pulse.all);
      const frames = beats[beats.length - 1] - beats[0];
      if (frames > longest.frames) longest = { frames, beats: beats.length - 1 };
      yield;
    }
  }

  const inMs = (frames: number[]) =>
    frames
      .filter((frame) => frame > soundFrom - 3 && frame < soundTo)
      .map((frame) => Math.max(0, Math.round((frame * 1000) / FRAME_RATE)));
  const bpm = (60 * FRAME_RATE * longest.beats) / longest.frames;
  return {
    bpm: longest.frames > 0 ? Math.round(bpm * 10) / 10 : null,
    beatsMs: inMs(whole.beats),
    downbeatsMs: inMs(whole.downbeats),
  };
}
