import type { GreyFrame } from '../../../types/media';
import { median } from '../median';
import type { Steps } from '../steps';
import { strokesOf, type Sighting } from './glyphs';
import { learnGlyphs, sightDigits } from './strip';

export interface CounterReader {
  /** 1 for a counter that counts up, -1 for down. */
  direction: number;
  /** The seconds shown, less any whole ten minutes; null when there is no counter to read. */
  read(frame: GreyFrame): number | null;
  /** Whether these seconds fit nearly as well as any, which is easier to tell than which fit best. */
  mayShow(frame: GreyFrame, seconds: number): boolean;
}

const likenessOf = (sightings: Sighting[]) => Math.min(...sightings.map(({ likeness }) => likeness));

/** Of twenty ways to read (any shape may be 0, and they may count up or down), the one most like a running clock. */
function* bestWayToRead(frames: readonly GreyFrame[], lastDigitAt: number, ink: number) {
  const strips: Int16Array[] = [];
  for (const frame of frames) {
    strips.push(strokesOf(frame, ink));
    yield;
  }
  const glyphs = yield* learnGlyphs(strips, lastDigitAt);
  const anyDigits = [glyphs, glyphs, glyphs];
  const seen: Sighting[][] = [];
  for (const strokes of strips) {
    seen.push(sightDigits(strokes, anyDigits, lastDigitAt));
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
        read: (frame: GreyFrame) => secondsOf(sightDigits(strokesOf(frame, ink), anyDigits, lastDigitAt)),
        mayShow(frame: GreyFrame, seconds: number) {
          const digits = [Math.floor(seconds / 60) % 10, Math.floor(seconds / 10) % 6, seconds % 10];
          const expected = digits.map((digit) => [glyphs[(10 + zero + digit * direction) % 10]]);
          const strokes = strokesOf(frame, ink);
          const best = sightDigits(strokes, anyDigits, lastDigitAt);
          return sightDigits(strokes, expected, lastDigitAt).every(
            (sighting, place) =>
              sighting.likeness >= Math.max(likeness * 0.55, best[place].likeness - (1 - likeness) / 2),
          );
        },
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
