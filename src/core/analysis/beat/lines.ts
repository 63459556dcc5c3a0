import type { ChoreoLine } from '../../../types/release';
import { clamp } from '../../../utils/numbers';
import { countsIn } from './counts';
import type { BeatGrid } from './grid';
import { createRuler } from './ruler';

const FURTHEST_MOVE_MS = 1000;
const READINGS_KEPT = 16;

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

type Habit = (typeof HABITS)[number];
type TimedLine = Pick<ChoreoLine, 'startMs' | 'resyncMs' | 'counts'>;

/** One line on one beat, after the best reading of the lines before it. */
interface Reading {
  beat: number;
  cost: number;
  previous?: Reading;
}

/** Takes lines at their printed times. One that is over a second off keeps its time and gets `resyncMs`. */
export function moveLinesToBeats<Line extends TimedLine>(lines: Line[], grid: BeatGrid): Line[] {
  if (grid.beatsMs.length < 2 || lines.length === 0) return lines;
  const { timeOf, beatsNear, startsBar } = createRuler(grid);
  const weaknessOf = (beat: number) => (startsBar(beat) ? 0 : startsBar(beat + 2) ? MID_BAR : WEAK_BEAT);
  const near = lines.map(({ startMs }) => beatsNear(startMs, FURTHEST_MOVE_MS));
  const counts = lines.map((line) => countsIn(line.counts) ?? 0);

  const misfitOf = (line: Line, beat: number, { droppedMs }: Habit) => {
    const offMs = timeOf(beat) - line.startMs;
    if (Math.abs(offMs) > FURTHEST_MOVE_MS) return WRONG_TIME;
    const halfSeconds = Math.abs(offMs - droppedMs) / 500;
    return halfSeconds ** 2 / 4 + clamp(8 * (halfSeconds - 1), 0, WRONG_SECOND);
  };

  /** The best reading under a habit, if it beats the rival (Viterbi). */
  function read(rival: Reading, habit: Habit): Reading {
    const lengths = counts.map((count) => count * habit.beatsPerCount);
    let readings: Reading[] = [{ beat: -Infinity, cost: habit.cost * lines.length }];
    for (const [index, line] of lines.entries()) {
      const lengthBefore = lengths[index - 1] ?? 0;
      const [leader] = readings;
      const restartCost = (beats: number) => {
        if (lengthBefore === 0) return beats > 0 ? 0 : OUT_OF_ORDER;
        return index === 1 && beats > lengthBefore ? LONG_INTRO : WRONG_COUNTS;
      };
      const next = new Map<number, Reading>();
      const offer = (beat: number, previous: Reading, stepCost: number) => {
        const cost = previous.cost + stepCost;
        if (cost < (next.get(beat)?.cost ?? Infinity)) next.set(beat, { beat, cost, previous });
      };
      if (lengthBefore > 0) for (const previous of readings) offer(previous.beat + lengthBefore, previous, 0);
      const countedBack = lengths[index] > 0 ? near[index + 1]?.map((beat) => beat - lengths[index]) : [];
      for (const beat of near[index].concat(countedBack ?? []))
        offer(beat, leader, restartCost(beat - leader.beat));

      for (const reading of next.values())
        reading.cost += weaknessOf(reading.beat) + misfitOf(line, reading.beat, habit);
      readings = [...next.values()].sort((a, b) => a.cost - b.cost).slice(0, READINGS_KEPT);
      if (readings[0].cost >= rival.cost) return rival;
    }
    return readings[0];
  }

  const best = HABITS.reduce(read, { beat: 0, cost: Infinity });
  const beats: number[] = [];
  for (let reading = best; reading.previous; reading = reading.previous) {
    beats.push(reading.beat);
  }
  return beats.reverse().map((beat, index) => {
    const line = lines[index];
    const musicMs = Math.max(0, Math.round(timeOf(beat)));
    const isOff = Math.abs(musicMs - line.startMs) > FURTHEST_MOVE_MS;
    return isOff ? { ...line, resyncMs: musicMs } : { ...line, startMs: musicMs, resyncMs: null };
  });
}
