import type { ChoreoLine } from '../../../types/release';
import { clamp, sumOf } from '../../../utils/numbers';
import type { Steps } from '../steps';
import { countsIn } from './counts';
import type { BeatGrid } from './grid';
import { createRuler } from './ruler';

export const FURTHEST_MOVE_MS = 1000;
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
/** Lines that are counted on from each other all miss a wrong bar line together, so each miss says less. */
const COUNTED_ON = 0.7;

/** Notes may count at twice or half the tempo found. */
const BEATS_PER_COUNT = [1, 2, 0.5];
/** Notes round their times, or drop the fraction and so print them half a second early on average. */
const HABITS = [
  { droppedMs: 0, cost: 0 },
  { droppedMs: 500, cost: 1 },
];

type TimedLine = Pick<ChoreoLine, 'startMs' | 'resyncMs' | 'counts'>;

/** One line on one beat, after the best reading of the lines before it. */
interface Reading {
  beat: number;
  cost: number;
  previous?: Reading;
}

interface NotedTrack<Line> {
  lines: Line[];
  grid: BeatGrid | undefined;
}

function fitTrack<Line extends TimedLine>({ lines, grid }: NotedTrack<Line>, droppedMs: number) {
  if (!grid?.sure || grid.beatsMs.length < 2 || lines.length === 0) return { lines, cost: 0 };
  const { timeOf, beatsNear, startsBar } = createRuler(grid);
  const weaknessOf = (beat: number) => (startsBar(beat) ? 0 : startsBar(beat + 2) ? MID_BAR : WEAK_BEAT);
  const near = lines.map(({ startMs }) => beatsNear(startMs, FURTHEST_MOVE_MS));
  const counts = lines.map((line) => countsIn(line.counts) ?? 0);

  const misfitOf = (line: Line, beat: number) => {
    const offMs = Math.abs(timeOf(beat) - line.startMs - droppedMs);
    if (offMs > FURTHEST_MOVE_MS) return WRONG_TIME;
    const halfSeconds = offMs / 500;
    return halfSeconds ** 2 / 4 + clamp(8 * (halfSeconds - 1), 0, WRONG_SECOND);
  };

  /** The best reading at one scale of counts, if it beats the rival (Viterbi). */
  function read(rival: Reading, beatsPerCount: number): Reading {
    const lengths = counts.map((count) => count * beatsPerCount);
    let readings: Reading[] = [{ beat: -Infinity, cost: 0 }];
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

      const barWeight = lengthBefore > 0 ? COUNTED_ON : 1;
      for (const reading of next.values())
        reading.cost += barWeight * weaknessOf(reading.beat) + misfitOf(line, reading.beat);
      readings = [...next.values()].sort((a, b) => a.cost - b.cost).slice(0, READINGS_KEPT);
      if (readings[0].cost >= rival.cost) return rival;
    }
    return readings[0];
  }

  const best = BEATS_PER_COUNT.reduce(read, { beat: 0, cost: Infinity });
  const beats: number[] = [];
  for (let reading = best; reading.previous; reading = reading.previous) {
    beats.push(reading.beat);
  }
  const moved = beats.reverse().map((beat, index): Line => {
    const line = lines[index];
    const musicMs = Math.max(0, Math.round(timeOf(beat)));
    const isOff = Math.abs(musicMs - line.startMs) > FURTHEST_MOVE_MS;
    return isOff ? { ...line, resyncMs: musicMs } : { ...line, startMs: musicMs, resyncMs: null };
  });
  return { lines: moved, cost: best.cost };
}

/**
 * Takes a release's lines at their printed times. One that is over a second off keeps its time and gets `resyncMs`.
 * Half a second is about a beat, so in one track a wrong bar line looks like the other habit. All share one.
 */
export function* moveNotesToBeats<Line extends TimedLine>(tracks: NotedTrack<Line>[]): Steps<Line[][]> {
  let best = { lines: tracks.map(({ lines }) => lines), cost: Infinity };
  for (const habit of HABITS) {
    const fits = [];
    for (const track of tracks) {
      fits.push(fitTrack(track, habit.droppedMs));
      yield;
    }
    const cost = habit.cost + sumOf(fits, (fit) => fit.cost);
    if (cost < best.cost) best = { lines: fits.map(({ lines }) => lines), cost };
  }
  return best.lines;
}
