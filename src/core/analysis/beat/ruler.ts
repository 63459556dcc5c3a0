import { clamp } from '../../../utils/numbers';
import type { BeatGrid } from './grid';

/** Beats by number. Past either end they go on at the same pace. */
export function createRuler({ beatsMs, downbeatsMs }: BeatGrid) {
  const downbeats = new Set(downbeatsMs);
  const lastGap = beatsMs.length - 2;
  const timeOf = (beat: number) => {
    const index = clamp(Math.floor(beat), 0, lastGap);
    return beatsMs[index] + (beat - index) * (beatsMs[index + 1] - beatsMs[index]);
  };
  const beatAt = (ms: number) => {
    let index = 0;
    for (let stride = 1 << 16; stride > 0; stride >>= 1) {
      if (index + stride <= lastGap && beatsMs[index + stride] <= ms) index += stride;
    }
    return index + (ms - beatsMs[index]) / (beatsMs[index + 1] - beatsMs[index]);
  };
  return {
    timeOf,
    beatAt,
    /** Where the music has no beat, the time itself. */
    beatsNear(ms: number, reachMs: number) {
      const first = Math.max(0, Math.ceil(beatAt(ms - reachMs)));
      const last = Math.min(lastGap + 1, Math.floor(beatAt(ms + reachMs)));
      return last < first
        ? [beatAt(ms)]
        : Array.from({ length: last - first + 1 }, (_, step) => first + step);
    },
    startsBar: (beat: number) => downbeats.has(beatsMs[beat]),
  };
}
