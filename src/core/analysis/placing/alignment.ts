import { sumOf } from '../../../utils/numbers';
import { median } from '../median';

/** A video made at 30 frames a second and shown at 29.97, or the other way round, is 0.1 % off speed. */
export const RATES = [1, 1.001, 1 / 1.001];
const MOST_DRIFT = 0.002;

/** A moment of the track is at `startMs + rate × its time` in the video. */
export interface Alignment {
  startMs: number;
  rate: number;
}

/** One moment, as found in both. */
export interface Landmark {
  trackMs: number;
  videoMs: number;
}

/** The line through most of the landmarks, which are in order of time. An echo can put a few of them off it. */
export function fitAlignment(marks: readonly Landmark[], rates = RATES): Alignment {
  const half = Math.ceil(marks.length / 2);
  const slopes = marks
    .slice(half)
    .map((mark, index) => (mark.videoMs - marks[index].videoMs) / (mark.trackMs - marks[index].trackMs));
  const measured = rates.length > 1 ? [median(slopes)].filter((rate) => Math.abs(rate - 1) < MOST_DRIFT) : [];
  const fits = [...rates, ...measured].map((rate) => {
    const starts = marks.map((mark) => mark.videoMs - mark.trackMs * rate);
    const startMs = median(starts);
    return {
      startMs,
      rate,
      misfit: sumOf(starts, (start) => Math.sqrt(Math.max(1, Math.abs(start - startMs)))),
    };
  });
  const { startMs, rate } = fits.reduce((best, fit) => (fit.misfit < best.misfit ? fit : best));
  return { startMs, rate };
}
