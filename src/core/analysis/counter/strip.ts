import type { Crop, FrameRequest } from '../../../types/media';
import type { Steps } from '../steps';
import { averageGlyph, bestSighting, GLYPH, type Glyph, type Sighting } from './glyphs';

// In a strip's pixels: the room beside the last digit, how far it can wander, and how far left the others lie.
const ROOM = { left: 56, right: 6 };
const WANDER = 6;
const TO_TENS = { least: 6, most: 17 };
const TO_MINUTES = { least: 11, most: 24 };

/** The frames to ask for in order to read a counter, and where in them its last digit is. */
interface Strip extends Omit<FrameRequest, 'timesMs'> {
  lastDigitAt: number;
}

export function stripAround(digit: Crop): Strip {
  const pixel = digit.width / GLYPH.width;
  const lastDigitAt = Math.min(ROOM.left, Math.floor(digit.left / pixel));
  const left = digit.left - lastDigitAt * pixel;
  const width = Math.max(
    lastDigitAt + GLYPH.width,
    Math.min(lastDigitAt + GLYPH.width + ROOM.right, Math.floor((1 - left) / pixel)),
  );
  return {
    crop: { ...digit, left, width: Math.min(width * pixel, 1 - left) },
    width,
    height: GLYPH.height,
    lastDigitAt,
  };
}

/** Minutes, tens and units. Each is looked for beside the next, as digits can differ in width. */
export function sightDigits(
  strokes: Int16Array,
  choices: readonly Glyph[][],
  lastDigitAt: number,
): Sighting[] {
  const units = bestSighting(strokes, choices[2], lastDigitAt - WANDER, lastDigitAt + WANDER);
  const tens = bestSighting(strokes, choices[1], units.left - TO_TENS.most, units.left - TO_TENS.least);
  // In a typeface of fixed width, the colon takes as much room as a digit.
  const furthest = Math.max(TO_MINUTES.most, (units.left - tens.left) * 2 + 2);
  return [bestSighting(strokes, choices[0], tens.left - furthest, tens.left - TO_MINUTES.least), tens, units];
}

/** The ten shapes that the last digit goes through, in the order shown. */
export function* learnGlyphs(strips: readonly Int16Array[], lastDigitAt: number): Steps<Glyph[]> {
  const glyphs: Glyph[] = [];
  for (let second = 0; second < 10; second++) {
    const repeats = strips.filter((_, index) => index % 10 === second);
    const model = averageGlyph([{ strokes: repeats[1], left: lastDigitAt }]);
    const views = repeats.map((strokes) => ({
      ...bestSighting(strokes, [model], lastDigitAt - WANDER, lastDigitAt + WANDER),
      strokes,
    }));
    glyphs.push(
      averageGlyph(views.map((view) => (view.likeness > 0.8 ? view : { ...view, left: lastDigitAt }))),
    );
    yield;
  }
  return glyphs;
}
