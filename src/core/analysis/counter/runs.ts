import { median } from '../median';
import type { Stretch } from '../sound';

const WRAP_MS = 600_000;
/** A second is shown for a second, and a video can be 0.1 % off speed. */
const AGREEMENT_MS = 1300;
const TICK_SLACK_MS = 450;
const FEWEST_READINGS = 3;

export interface Reading {
  timeMs: number;
  seconds: number | null;
}

/** A stretch of video through which the counter runs on. */
export interface CounterRun extends Stretch {
  direction: number;
  /** When it turns to 0:00, or would have. */
  zeroMs: number;
}

/** When the counter shows 0:00 by this reading: up to a second after it turns to it. */
const zeroOf = ({ timeMs, seconds }: Reading, direction: number) =>
  timeMs - direction * (seconds ?? NaN) * 1000;

/** How much later one reading puts the zero than another. Only the last digit of the minutes is read. */
function lateness(reading: Reading, other: Reading, direction: number): number {
  const apart = zeroOf(reading, direction) - zeroOf(other, direction);
  return apart - Math.round(apart / WRAP_MS) * WRAP_MS;
}

export const agree = (reading: Reading, other: Reading, direction: number): boolean =>
  Math.abs(lateness(reading, other, direction)) < AGREEMENT_MS;

/** Sorts readings, in order of time, into those of each run. A misreading agrees with nothing and is dropped. */
export function groupReadings(readings: readonly Reading[], direction: number): Reading[][] {
  const groups: Reading[][] = [];
  let strays: Reading[] = [];
  for (const reading of readings) {
    const group = groups.at(-1);
    if (group && agree(reading, group[group.length - 1], direction)) {
      group.push(reading);
      strays = [];
    } else if (reading.seconds !== null) {
      strays = [...strays.slice(-5), reading];
      const alike = strays.filter((stray) => agree(stray, reading, direction));
      if (alike.length >= FEWEST_READINGS) groups.push(alike);
    }
  }
  return groups;
}

/** `readings` are a run's own, in order of time. Two close together, either side of a tick, fix its zero. */
export function zeroOfRun(readings: readonly Reading[], direction: number): number {
  const [first] = readings;
  const ticks = readings.slice(1).flatMap((reading, index) => {
    const gapMs = reading.timeMs - readings[index].timeMs;
    return reading.seconds === readings[index].seconds
      ? []
      : [{ gapMs, late: lateness(reading, first, direction) - gapMs / 2 }];
  });
  const finestMs = Math.min(...ticks.map(({ gapMs }) => gapMs));
  const finest = ticks.filter(({ gapMs }) => gapMs < finestMs + 40).slice(0, 3);
  return Math.round(zeroOf(first, direction) + median(finest.map(({ late }) => late)));
}

/** What a run would show at a time: two values close to a tick, and none past its zero. */
export function shownAt({ direction, zeroMs }: Omit<CounterRun, keyof Stretch>, timeMs: number): number[] {
  const shown = [-TICK_SLACK_MS, TICK_SLACK_MS].map(
    (slackMs) => Math.floor((timeMs + slackMs - zeroMs) / 1000) * direction,
  );
  return [...new Set(shown)].filter((seconds) => seconds >= 0);
}
