import type { Steps } from '../steps';
import { BAND_COUNT, FRAMES_PER_SPECTRUM } from './onsets';

const BEATS_PER_STEP = 64;
/** Up to 140 Hz. */
const BASS_BANDS = 4;

/** Measures something at one beat, given the timbre from each beat to the next. */
export type Cue = (timbres: Float32Array[], beat: number) => number;
/** How many beats a cue may look either way. */
const REACH = 4;

/** The mean spectrum from each beat to the next. */
export function* timbresOf(beats: number[], spectra: Float32Array): Steps<Float32Array[]> {
  const timbres: Float32Array[] = [];
  const rowAt = (frame: number) => Math.max(0, Math.floor(frame / FRAMES_PER_SPECTRUM)) * BAND_COUNT;
  for (let beat = 1; beat < beats.length; beat++) {
    const start = rowAt(beats[beat - 1]);
    const end = rowAt(beats[beat]);
    const rows = Math.max(1, (end - start) / BAND_COUNT);
    const timbre = new Float32Array(BAND_COUNT);
    for (let band = 0; band < BAND_COUNT; band++) {
      let sum = 0;
      for (let at = start + band; at < end; at += BAND_COUNT) sum += spectra[at];
      timbre[band] = sum / rows;
    }
    if (timbres.push(timbre) % BEATS_PER_STEP === 0) yield;
  }
  return timbres;
}

/** A cue at every beat; 0 for the few at either end. */
export function* measure(timbres: Float32Array[], cue: Cue): Steps<Float32Array> {
  const values = new Float32Array(timbres.length + 1);
  for (let beat = REACH; beat + REACH <= timbres.length; beat++) {
    values[beat] = cue(timbres, beat);
    if (beat % BEATS_PER_STEP === 0) yield;
  }
  return values;
}

function gainOver(before: Float32Array, after: Float32Array, fromBand: number, toBand: number): number {
  let squares = 0;
  for (let band = fromBand; band < toBand; band++) {
    const gain = after[band] - before[band];
    if (gain > 0) squares += gain * gain;
  }
  return Math.sqrt(squares);
}

export const bassEntry: Cue = (timbres, beat) => gainOver(timbres[beat - 1], timbres[beat], 0, BASS_BANDS);

export const upperEntry: Cue = (timbres, beat) =>
  gainOver(timbres[beat - 1], timbres[beat], BASS_BANDS, BAND_COUNT);

/** What this beat holds that none of the last four did. */
export const surprise: Cue = (timbres, beat) =>
  Math.min(...timbres.slice(beat - REACH, beat).map((past) => gainOver(past, timbres[beat], 0, BAND_COUNT)));

/** How far the next `span` beats differ from the last. */
export const contrast =
  (span: number): Cue =>
  (timbres, beat) => {
    let squares = 0;
    for (let band = 0; band < BAND_COUNT; band++) {
      let change = 0;
      for (let step = 0; step < span; step++)
        change += timbres[beat + step][band] - timbres[beat - 1 - step][band];
      squares += change * change;
    }
    return Math.sqrt(squares);
  };
