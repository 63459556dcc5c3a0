import { createPowerSpectrum } from '../fft';
import { SAMPLES_PER_MS, type Sound } from '../sound';
import type { Steps } from '../steps';

const SECOND = 1000 * SAMPLES_PER_MS;
const WINDOW = 1024;
const LOWEST_BIN = 24;
const BANDS = 40;
/** How far away a repeat is looked for. Anything nearer is only the same note ringing on. */
const AWAY_SEC = { least: 3, most: 60 };

/** Each second's balance of pitches, which stays the same while a song fades. */
function* timbresOf(sound: Sound): Steps<Float32Array[]> {
  const powerOf = createPowerSpectrum(WINDOW);
  const edges = Array.from({ length: BANDS + 1 }, (_, band) =>
    Math.round(LOWEST_BIN * (WINDOW / 2 / LOWEST_BIN) ** (band / BANDS)),
  );
  const timbres: Float32Array[] = [];
  for (let at = (SECOND - WINDOW) / 2; at + WINDOW <= sound.length; at += SECOND) {
    const power = powerOf(new Float32Array(sound.subarray(at, at + WINDOW)), 0);
    const levels = new Float32Array(BANDS).map((_, band) => {
      let sum = 1;
      for (let bin = edges[band]; bin < edges[band + 1]; bin++) sum += power[bin];
      return sum ** 0.25;
    });
    const size = Math.hypot(...levels);
    timbres.push(levels.map((level) => level / size));
    yield;
  }
  return timbres;
}

/**
 * Ties each second to the one that sounds most like it, and counts the ties that pass over the start of each second.
 * A song repeats itself but not its neighbours, so few pass over the place where one song gives way to the next.
 */
export function* countRepeatsAcross(sound: Sound): Steps<number[]> {
  const timbres = yield* timbresOf(sound);
  const closest = timbres.map((_, second) => ({ second, likeness: 0 }));
  for (const [second, one] of timbres.entries()) {
    const last = Math.min(timbres.length - 1, second + AWAY_SEC.most);
    for (let later = second + AWAY_SEC.least; later <= last; later++) {
      const other = timbres[later];
      let likeness = 0;
      for (let band = 0; band < BANDS; band++) likeness += one[band] * other[band];
      if (likeness > closest[second].likeness) closest[second] = { second: later, likeness };
      if (likeness > closest[later].likeness) closest[later] = { second, likeness };
    }
    yield;
  }
  const counts = timbres.map(() => 0);
  for (const [from, { second: to }] of closest.entries()) {
    for (let second = Math.min(from, to) + 1; second <= Math.max(from, to); second++) counts[second]++;
    if (from % 64 === 0) yield;
  }
  return counts;
}
