import type { Crop, FrameRequest, GreyFrame } from '../../../types/media';
import { median } from '../median';
import type { Steps } from '../steps';
import { averageGlyph, bestSighting, GLYPH, strokesOf, type Glyph, type Sighting } from './glyphs';

// In a strip's pixels: the room beside the last digit, how far it can wander, and how far left the others lie.
const ROOM = { left: 56, right: 6 };
const WANDER = 6;
const TO_TENS = { least: 6, most: 17 };
const TO_MINUTES = { least: 11, most: 24 };

/** The frames to ask for in order to read a counter, and where in them its last digit is. */
interface Strip extends Omit<FrameRequest, 'timesMs'> {
  lastDigitAt: number;
}

export interface CounterReader {
  /** 1 for a counter that counts up, -1 for down. */
  direction: number;
  /** The seconds shown, less any whole ten minutes; null when there is no counter to read. */
  read(frame: GreyFrame): number | null;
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
function sightDigits(strokes: Int16Array, glyphs: readonly Glyph[], lastDigitAt: number): Sighting[] {
  const units = bestSighting(strokes, glyphs, lastDigitAt - WANDER, lastDigitAt + WANDER);
  const tens = bestSighting(strokes, glyphs, units.left - TO_TENS.most, units.left - TO_TENS.least);
  // In a typeface of fixed width, the colon takes as much room as a digit.
  const furthest = Math.max(TO_MINUTES.most, (units.left - tens.left) * 2 + 2);
  return [bestSighting(strokes, glyphs, tens.left - furthest, tens.left - TO_MINUTES.least), tens, units];
}

const likenessOf = (sightings: Sighting[]) => Math.min(...sightings.map(({ likeness }) => likeness));

/** The ten shapes that the last digit goes through, in the order shown. */
function* learnGlyphs(strips: readonly Int16Array[], lastDigitAt: number): Steps<Glyph[]> {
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

/** Of twenty ways to read (any shape may be 0, and they may count up or down), the one most like a running clock. */
function* bestWayToRead(frames: readonly GreyFrame[], lastDigitAt: number, ink: number) {
  const strips: Int16Array[] = [];
  for (const frame of frames) {
    strips.push(strokesOf(frame, ink));
    yield;
  }
  const glyphs = yield* learnGlyphs(strips, lastDigitAt);
  const seen: Sighting[][] = [];
  for (const strokes of strips) {
    seen.push(sightDigits(strokes, glyphs, lastDigitAt));
    yield;
  }
  const likeness = median(seen.map(likenessOf));

  const ways = [1, -1].flatMap((direction) =>
    glyphs.map((_, zero) => {
      const secondsOf = (sightings: Sighting[]) => {
        const [minutes, tens, units] = sightings.map(({ glyph }) => (10 + (glyph - zero) * direction) % 10);
        return tens < 6 && likenessOf(sightings) >= likeness * 0.65 ? minutes * 60 + tens * 10 + units : null;
      };
      const starts = seen.map((sightings, index) => (secondsOf(sightings) ?? NaN) - index * direction);
      const usualStart = median(starts.filter(Number.isFinite));
      return {
        direction,
        read: (frame: GreyFrame) => secondsOf(sightDigits(strokesOf(frame, ink), glyphs, lastDigitAt)),
        agreeing: [...starts.keys()].filter((index) => starts[index] === usualStart),
      };
    }),
  );
  const [best, next] = ways.sort((a, b) => b.agreeing.length - a.agreeing.length);
  // Taking the wrong shape for 0 gets only one second wrong at each carry.
  const isSure = best.agreeing.length >= Math.max(frames.length * 0.85, next.agreeing.length + 2);
  return { ...best, isSure, merit: best.agreeing.length + likeness };
}

/**
 * Learns a counter's typeface from strips a second apart. Where it starts or stops among them, `tryLaterSec` says
 * how much later, or earlier, it would run throughout.
 */
export function* learnCounter(
  frames: readonly GreyFrame[],
  lastDigitAt: number,
): Steps<{ reader?: CounterReader; tryLaterSec?: number }> {
  const ways = [];
  for (const ink of [0, 1, -1]) ways.push(yield* bestWayToRead(frames, lastDigitAt, ink));
  const [{ agreeing }] = ways.sort((a, b) => b.merit - a.merit);
  const [before, after] = [agreeing[0], frames.length - 1 - agreeing[agreeing.length - 1]];
  return {
    reader: ways.find(({ isSure }) => isSure),
    tryLaterSec: agreeing.length > 10 ? (before > after ? before : -after) : undefined,
  };
}
