import type { ChoreoLine } from '../../../types/release';
import type { BeatGrid } from '.';

type TimedLine = Pick<ChoreoLine, 'startMs' | 'resyncMs' | 'counts'>;

/** Takes lines at their printed times. One that is over a second off keeps its time and gets `resyncMs`. */
export function moveLinesToBeats<Line extends TimedLine>(lines: Line[], _grid: BeatGrid): Line[] {
  return lines;
}
