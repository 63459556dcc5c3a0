/** For this long, a touch was aimed at what the screen showed before it changed. */
export const GUARD_MS = 400;
/** Points. The two taps of a double tap land this far apart at most. */
export const SPOT_RADIUS = 40;

export interface Point {
  x: number;
  y: number;
}

export const isSameSpot = (a: Point, b: Point): boolean =>
  Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) <= SPOT_RADIUS;
