import type { GreyFrame } from '../../../types/media';

export const GLYPH = { width: 10, height: 14 };
const AREA = GLYPH.width * GLYPH.height;
const STROKE_REACH = 3;

/** A digit's picture, column by column, with a mean of 0 and a length of 1. */
export type Glyph = Float32Array;

export interface Sighting {
  /** Index among the glyphs. */
  glyph: number;
  left: number;
  /** From -1 to 1. */
  likeness: number;
}

/** Each value becomes the least of those near it, along lines of `count` values that lie `stride` apart. */
function leastNearby(values: Int16Array, stride: number, count: number): Int16Array {
  const result = new Int16Array(values.length);
  for (let at = 0; at < values.length; at++) {
    const position = ((at / stride) | 0) % count;
    const first = at - Math.min(STROKE_REACH, position) * stride;
    const last = at + Math.min(STROKE_REACH, count - 1 - position) * stride;
    let least = values[at];
    for (let near = first; near <= last; near += stride) if (values[near] < least) least = values[near];
    result[at] = least;
  }
  return result;
}

/**
 * A strip as tall as a glyph, column by column. For an `ink` of 1 (light) or -1 (dark), the picture that moves
 * behind the digits is taken away; for 0 it is left.
 */
export function strokesOf({ width, height, pixels }: GreyFrame, ink: number): Int16Array {
  const strokes = new Int16Array(pixels.length);
  for (let at = 0; at < strokes.length; at++)
    strokes[at] = pixels[(at % height) * width + ((at / height) | 0)] * (ink || 1);
  if (ink === 0) return strokes;
  const behind = leastNearby(leastNearby(strokes, 1, height), height, width);
  return strokes.map((value, at) => value - behind[at]);
}

export function averageGlyph(views: readonly { strokes: Int16Array; left: number }[]): Glyph {
  const glyph = new Float32Array(AREA);
  for (const { strokes, left } of views) {
    for (let index = 0; index < AREA; index++) glyph[index] += strokes[left * GLYPH.height + index];
  }
  const mean = glyph.reduce((sum, value) => sum + value) / AREA;
  const length = Math.sqrt(glyph.reduce((sum, value) => sum + (value - mean) ** 2, 1));
  return glyph.map((value) => (value - mean) / length);
}

/** The glyph that fits best with its left edge anywhere from `first` to `last`. */
export function bestSighting(
  strokes: Int16Array,
  glyphs: readonly Glyph[],
  first: number,
  last: number,
): Sighting {
  let best = { glyph: 0, left: Math.max(0, first), likeness: -1 };
  for (let left = Math.max(0, first); left <= last && left * GLYPH.height + AREA <= strokes.length; left++) {
    const view = strokes.subarray(left * GLYPH.height, left * GLYPH.height + AREA);
    let sum = 0;
    let squares = 0;
    for (let index = 0; index < AREA; index++) {
      sum += view[index];
      squares += view[index] * view[index];
    }
    const length = Math.sqrt(squares - (sum * sum) / AREA + AREA);
    for (let glyph = 0; glyph < glyphs.length; glyph++) {
      const shape = glyphs[glyph];
      let product = 0;
      for (let index = 0; index < AREA; index++) product += view[index] * shape[index];
      if (product / length > best.likeness) best = { glyph, left, likeness: product / length };
    }
  }
  return best;
}
