import { valueAt } from './series';

/** In frames. */
export interface Run {
  beats: number[];
  downbeats: number[];
}

/** How much more pulse lies on one beat and its off-beat than just before them. */
function supportOf(pulse: Float32Array, beats: number[], index: number): number {
  if (index + 1 >= beats.length) return 0;
  const at = (share: number) => valueAt(pulse, beats[index] + share * (beats[index + 1] - beats[index]));
  return at(0) + at(1 / 2) - at(3 / 8) - at(7 / 8);
}

/** Joins two runs that may overlap, at the beat from which the music bears out the second. */
export function splice(first: Run, second: Run, pulse: Float32Array): Run {
  if (second.beats.length < 2) return first;
  const contested = first.beats.filter((frame) => frame >= second.beats[0]);
  let cut = second.beats[0];
  let lead = 0;
  let bestLead = 0;
  for (let index = 1, rival = 0; index < second.beats.length && rival < contested.length; index++) {
    while (contested[rival] < second.beats[index]) lead += supportOf(pulse, contested, rival++);
    lead -= supportOf(pulse, second.beats, index - 1);
    if (lead < bestLead) continue;
    bestLead = lead;
    cut = second.beats[index];
  }
  const halfBeat = (second.beats[1] - second.beats[0]) / 2;
  const join = (kind: keyof Run) =>
    first[kind]
      .filter((frame) => frame < cut - halfBeat)
      .concat(second[kind].filter((frame) => frame >= cut));
  return { beats: join('beats'), downbeats: join('downbeats') };
}
