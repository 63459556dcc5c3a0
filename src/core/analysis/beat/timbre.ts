import type { Steps } from '../steps';
import { BAND_COUNT, FRAMES_PER_SPECTRUM } from './onsets';

const BEATS_PER_STEP = 64;
/** Up to 140 Hz. */
const BASS_BANDS = 4;
/** Taken in turn, since any one distance could be a whole beat, after which nothing seems to change. */
const FAR_ROWS = [5, 6, 7, 8, 9, 10, 11];

/** Measures something at one beat, given the timbre from each beat to the next. */
type Clue = (timbres: Float32Array[], beat: number) => number;
/** How many beats a clue may look either way. */
const REACH = 4;

/** The mean spectrum, or chroma, from each beat to the next. */
export function* timbresOf(beats: number[], spectra: Float32Array, bands: number): Steps<Float32Array[]> {
  const timbres: Float32Array[] = [];
  const rowAt = (frame: number) => Math.max(0, Math.floor(frame / FRAMES_PER_SPECTRUM)) * bands;
  for (let beat = 1; beat < beats.length; beat++) {
    const start = rowAt(beats[beat - 1]);
    const end = rowAt(beats[beat]);
    const rows = Math.max(1, (end - start) / bands);
    const timbre = new Float32Array(bands);
    for (let band = 0; band < bands; band++) {
      let sum = 0;
      for (let at = start + band; at < end; at += bands) sum += spectra[at];
      timbre[band] = sum / rows;
    }
    if (timbres.push(timbre) % BEATS_PER_STEP === 0) yield;
  }
  return timbres;
}

/** A clue at every beat; 0 for the few at either end. */
export function* measure(timbres: Float32Array[], clue: Clue): Steps<Float32Array> {
  const values = new Float32Array(timbres.length + 1);
  for (let beat = REACH; beat + REACH <= timbres.length; beat++) {
    values[beat] = clue(timbres, beat);
    if (beat % BEATS_PER_STEP === 0) yield;
  }
  return values;
}

function gainOver(before: Float32Array, after: Float32Array, bands: number): number {
  let squares = 0;
  for (let band = 0; band < bands; band++) {
    const gain = after[band] - before[band];
    if (gain > 0) squares += gain * gain;
  }
  return Math.sqrt(squares);
}

function distanceOf(before: Float32Array, after: Float32Array): number {
  let squares = 0;
  for (let band = 0, bands = before.length; band < bands; band++)
    squares += (after[band] - before[band]) ** 2;
  return Math.sqrt(squares);
}

function add(first: Float32Array, second: Float32Array): Float32Array {
  const sum = first.slice();
  for (let band = 0, bands = sum.length; band < bands; band++) sum[band] += second[band];
  return sum;
}

function shapeOf(timbre: Float32Array): Float32Array {
  const size = Math.hypot(...timbre) || 1;
  return timbre.map((level) => level / size);
}

export const bassEntry: Clue = (timbres, beat) => gainOver(timbres[beat - 1], timbres[beat], BASS_BANDS);

/** What this beat holds that none of the last four did. */
export const surprise: Clue = (timbres, beat) =>
  Math.min(...timbres.slice(beat - REACH, beat).map((past) => gainOver(past, timbres[beat], BAND_COUNT)));

/** A clue that compares the sum of the last `span` beats with that of the next. */
const comparing =
  (compare: (before: Float32Array, after: Float32Array) => number) =>
  (span: number): Clue =>
  (timbres, beat) =>
    compare(timbres.slice(beat - span, beat).reduce(add), timbres.slice(beat, beat + span).reduce(add));

export const contrast = comparing(distanceOf);

/** For chroma. It is deaf to a change of loudness alone. */
export const chordChange = comparing((before, after) => distanceOf(shapeOf(before), shapeOf(after)));

/** How far the sound changes in 64 ms, as a share of how far in about half a second: 0.4 for strings, 0.9 for drums. */
export function* paceOf(spectra: Float32Array, fromFrame: number, toFrame: number): Steps<number> {
  const { abs } = Math;
  const firstRow = Math.ceil(fromFrame / FRAMES_PER_SPECTRUM) + Math.max(...FAR_ROWS);
  let near = 0;
  let far = 0;
  for (let row = firstRow; row < toFrame / FRAMES_PER_SPECTRUM; row++) {
    const farBack = FAR_ROWS[row % FAR_ROWS.length] * BAND_COUNT;
    for (let at = row * BAND_COUNT, end = at + BAND_COUNT; at < end; at++) {
      const level = spectra[at];
      near += abs(level - spectra[at - BAND_COUNT]);
      far += abs(level - spectra[at - farBack]);
    }
    if (row % 256 === 0) yield;
  }
  return far > 0 ? near / far : 1;
}
