import { findGrid } from './grid';
import { createOnsetReader } from './onsets';

export type { BeatGrid } from './grid';

/** Takes a track's samples chunk by chunk, then finds its beat. */
export function createBeatFinder() {
  const reader = createOnsetReader();
  return { push: reader.push, finish: () => findGrid(reader.finish()) };
}
