import type { Steps } from '../steps';

export interface BeatGrid {
  /** Of the tempo that lasts longest; null when the sound has no beat. */
  bpm: number | null;
  beatsMs: number[];
  /** The beats that start a bar. */
  downbeatsMs: number[];
}

/** Takes a track's samples chunk by chunk, then finds its beat. */
export function createBeatFinder() {
  return {
    *push(_samples: Float32Array): Steps {},
    *finish(): Steps<BeatGrid> {
      return { bpm: null, beatsMs: [], downbeatsMs: [] };
    },
  };
}
