import type { ChoreoLine } from '../../../types/release';
import { clamp } from '../../../utils/numbers';
import { countsIn } from './counts';
import type { BeatGrid } from './grid';
import { createRuler } from './ruler';

const FURTHEST_MOVE_MS = 1000;

// The reading of the notes with the least cost wins. One wrong time is likelier than one wrong count,
// and that is likelier than two wrong times.
const WRONG_TIME = 3;
const WRONG_COUNTS = 3.5;
const LONG_INTRO = 1;
const OUT_OF_ORDER = 1;
const WRONG_SECOND = 1;
const MID_BAR = 0.2;
const WEAK_BEAT = 0.35;

/** Notes may count at twice or half the tempo found, and may round their times or drop the fraction. */
const HABITS = [1, 2, 0.5].flatMap((beatsPerCount) => [
  { beatsPerCount, droppedMs: 0, cost: 0 },
  { beatsPerCount, droppedMs: 500, cost: 0.3 },
]);

type TimedLine = Pick<ChoreoLine, 'startMs' | 'resyncMs' | 'counts'>;

/** One line on one beat, after the best reading of the lines before it. */
interface Reading {
  beat: number;
  cost: number;
  previous?: Reading;
}

const cheapest = (readings: Reading[]) =>
  readings.reduce((best, next) => (next.cost < best.cost ? next : best));

/** Takes lines at their printed times. One that is over a second off keeps its time and gets `resyncMs`. */
export function moveLinesToBeats<Line extends TimedLine>(lines: Line[], grid: BeatGrid): Line[] {
  if (grid.beatsMs.length < 2 || lines.length === 0) return lines;
  const { timeOf, beatsNear, startsBar } = createRuler(grid);
  const weaknessOf = (beat: number) => (startsBar(beat) ? 0 : startsBar(beat + 2) ? MID_BAR : WEAK_BEAT);
  const near = lines.map(({ startMs }) => beatsNear(startMs, FURTHEST_MOVE_MS));
  const counts = lines.map((line) => countsIn(line.counts) ?? 0);
  const isFar = (line: Line, beat: number) => Math.abs(timeOf(beat) - line.startMs) > FURTHEST_MOVE_MS;

  function read(habit: (typeof HABITS)[number]): Reading {
    const lengths = counts.map((count) => count * habit.beatsPerCount);
    let readings: Reading[] = [{ beat: -Infinity, cost: habit.cost * lines.length }];
    lines.forEach((line, index) => {
      const lengthBefore = lengths[index - 1] ?? 0;
      const stepCost = (beats: number) => {
        if (lengthBefore === 0) return beats > 0 ? 0 : OUT_OF_ORDER;
        if (beats === lengthBefore) return 0;
        return index === 1 && beats > lengthBefore ? LONG_INTRO : WRONG_COUNTS;
      };
      const candidates = new Set(near[index]);
      if (lengthBefore > 0) readings.forEach(({ beat }) => candidates.add(beat + lengthBefore));
      if (lengths[index] > 0) near[index + 1]?.forEach((beat) => candidates.add(beat - lengths[index]));

      const next = Array.from(candidates, (beat) => {
        const halfSeconds = Math.abs(timeOf(beat) - line.startMs - habit.droppedMs) / 500;
        const misfit = halfSeconds ** 2 / 4 + clamp(8 * (halfSeconds - 1), 0, WRONG_SECOND);
        const own = weaknessOf(beat) + (isFar(line, beat) ? WRONG_TIME : misfit);
        const best: Reading = { beat, cost: Infinity };
        for (const previous of readings) {
          const cost = previous.cost + stepCost(beat - previous.beat) + own;
          if (cost < best.cost) Object.assign(best, { cost, previous });
        }
        return best;
      });
      const hopeless = cheapest(next).cost + WRONG_COUNTS;
      readings = next.filter(({ cost }) => cost <= hopeless);
    });
    return cheapest(readings);
  }

  const beats: number[] = [];
  for (let reading = cheapest(HABITS.map(read)); reading.previous; reading = reading.previous) {
    beats.push(reading.beat);
  }
  return beats.reverse().map((beat, index) => {
    const line = lines[index];
    const musicMs = Math.max(0, Math.round(timeOf(beat)));
    const isOff = Math.abs(musicMs - line.startMs) > FURTHEST_MOVE_MS;
    return isOff ? { ...line, resyncMs: musicMs } : { ...line, startMs: musicMs, resyncMs: null };
  });
}
