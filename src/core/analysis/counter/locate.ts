import type { Crop, GreyFrame } from '../../../types/media';
import type { Steps } from '../steps';

/** The frames to look at: the whole picture, a second apart. */
export const SURVEY = { width: 480, height: 270, frames: 30 };
/** The share of the picture's height, at its top and at its bottom, in which a counter can be. */
const BAND = 0.28;
const MOST_SPOTS = 3;
const LEAST_TICKING = 4;
const MOST_HEIGHT = 40;

/** For each pixel, how much more its edge changes in one, two or five seconds than in ten. */
function* tickingOf(frames: readonly GreyFrame[]): Steps<Float32Array> {
  const { width, height } = frames[0];
  const pictures = frames.map((frame) => frame.pixels);
  const count = pictures.length;
  const edges = new Int16Array(count);
  const ticking = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    if (row > height * BAND && row < height * (1 - BAND)) continue;
    for (let at = row * width, end = at + width - 1; at < end; at++) {
      let sharp = 0;
      for (let frame = 0; frame < count; frame++) {
        const edge = (edges[frame] = pictures[frame][at + 1] - pictures[frame][at]);
        if (edge > 24 || edge < -24) sharp++;
        if (frame === 9 && sharp === 0) break;
      }
      if (sharp < 2) continue;
      let [one, two, five, ten] = [0, 0, 0, 0];
      for (let frame = 0; frame < count - 10; frame++) {
        const edge = edges[frame];
        one += Math.abs(edge - edges[frame + 1]);
        two += Math.abs(edge - edges[frame + 2]);
        five += Math.abs(edge - edges[frame + 5]);
        ten += Math.abs(edge - edges[frame + 10]);
      }
      ticking[at] = Math.max(0, Math.min(one, two, five) - 1.25 * ten) / (count - 10);
    }
    yield;
  }
  return ticking;
}

/** The ends of the stretch around `start` in which a profile stays high, bridging dips of up to `bridge`. */
function reachOf(
  profile: (at: number) => number,
  start: number,
  share: number,
  bridge: number,
  most: number,
) {
  const least = Math.max(profile(start - 1), profile(start), profile(start + 1)) * share;
  return [-1, 1].map((direction) => {
    let end = start;
    for (let at = start; Math.abs(at - end) <= bridge + 1 && Math.abs(at - start) < most; at += direction) {
      if (profile(at) > least) end = at;
    }
    return end;
  });
}

/**
 * Where the last digit of a counter might be, the likeliest first. Whatever its typeface, it is the one thing in
 * a picture that changes every second and looks the same again after ten.
 */
export function* findLastDigits(frames: readonly GreyFrame[]): Steps<Crop[]> {
  const { width, height } = frames[0];
  const ticking = yield* tickingOf(frames);
  const sumOver = (left: number, right: number, top: number, bottom: number) => {
    let sum = 0;
    for (let row = Math.max(0, top); row <= Math.min(height - 1, bottom); row++) {
      for (let column = Math.max(0, left); column <= Math.min(width - 1, right); column++)
        sum += ticking[row * width + column];
    }
    return sum;
  };

  const spots: Crop[] = [];
  while (spots.length < MOST_SPOTS) {
    let best = { x: 0, y: 0, sum: LEAST_TICKING * 15 };
    for (let at = 0, tried = 0; at < ticking.length; at++) {
      if (at % 16_384 === 0) yield;
      if (ticking[at] * 15 <= best.sum) continue;
      const [x, y] = [at % width, Math.floor(at / width)];
      const sum = sumOver(x - 1, x + 1, y - 2, y + 2);
      if (sum > best.sum) best = { x, y, sum };
      if (++tried % 256 === 0) yield;
    }
    if (best.sum === LEAST_TICKING * 15) break;

    const { x, y } = best;
    const [top, bottom] = reachOf((row) => sumOver(x - 6, x + 6, row, row), y, 0.15, 1, MOST_HEIGHT);
    const tall = bottom - top + 1;
    const columnAt = (column: number) => sumOver(column, column, top, bottom);
    let [left, right] = reachOf(columnAt, x, 0.2, Math.floor(tall / 6), tall);
    // Digits of uneven width push their neighbours about, which then seem to tick too.
    while (right - left > tall * 0.85) {
      if (sumOver(left, left + 1, top, bottom) < sumOver(right - 1, right, top, bottom)) left++;
      else right--;
    }
    spots.push({
      left: (left + 0.5) / width,
      top: top / height,
      width: (right - left + 1) / width,
      height: tall / height,
    });
    for (let row = Math.max(0, top - 2); row <= bottom + 2; row++)
      ticking.fill(0, row * width + Math.min(left, x), row * width + Math.max(right, x) + 1);
  }
  return spots;
}
