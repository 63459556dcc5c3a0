import {
  agree,
  groupReadings,
  shownAt,
  zeroOfRun,
  type CounterRun,
  type Reading,
} from '../../core/analysis/counter/runs';
import { lengthOf, type Stretch } from '../../core/analysis/sound';
import { clamp } from '../../utils/numbers';
import { findCounter, framesAt, timesFrom, type Counter } from './findCounter';
import type { Preparation } from './preparation';
import type { LongFile } from './longFile';
import { withShares, type Report } from './progress';

const SWEEP_STEP_MS = 7000;
const CLOSER_STEPS_MS = [700, 70];
const ACROSS_A_TICK = { stepMs: 70, count: 32 };

async function readAt(
  preparation: Preparation,
  video: LongFile,
  { strip, read }: Counter,
  timesMs: number[],
  report?: Report,
): Promise<Reading[]> {
  const readings: Reading[] = [];
  for (const frame of await framesAt(preparation, video, timesMs, strip, report)) {
    readings.push({ timeMs: frame.timeMs, seconds: read(frame) });
    await preparation.pause();
  }
  return readings;
}

/** Reads closely across a tick near a run's start, then ever more closely around both its ends. */
async function measureRun(
  preparation: Preparation,
  video: LongFile,
  counter: Counter,
  group: Reading[],
): Promise<CounterRun> {
  const { direction, strip, mayShow } = counter;
  const close = await readAt(
    preparation,
    video,
    counter,
    timesFrom(group[0].timeMs, ACROSS_A_TICK.stepMs, ACROSS_A_TICK.count),
  );
  const agreeing = close.filter((reading) => agree(reading, group[0], direction));
  const run = { direction, zeroMs: zeroOfRun([...agreeing, ...group.slice(1)], direction) };

  async function edgeFrom({ timeMs: edgeMs }: Reading, outwards: number) {
    for (const stepMs of CLOSER_STEPS_MS) {
      const frames = await framesAt(
        preparation,
        video,
        timesFrom(edgeMs + (outwards > 0 ? stepMs : -12 * stepMs), stepMs, 12),
        strip,
      );
      for (const frame of outwards > 0 ? frames.reverse() : frames) {
        await preparation.pause();
        if (!shownAt(run, frame.timeMs).some((seconds) => mayShow(frame, seconds))) continue;
        edgeMs = frame.timeMs;
        break;
      }
    }
    const frameMs = (ACROSS_A_TICK.stepMs * ACROSS_A_TICK.count) / close.length;
    return Math.round(clamp(edgeMs + (outwards * frameMs) / 2, 0, video.durationMs));
  }
  return { ...run, fromMs: await edgeFrom(group[0], -1), toMs: await edgeFrom(group[group.length - 1], 1) };
}

async function readRuns(
  preparation: Preparation,
  video: LongFile,
  stretch: Stretch,
  report: Report,
): Promise<CounterRun[]> {
  const [[, reportSearch], [, reportSweep], [, reportRuns]] = withShares([2, 5, 3], Number, report);
  const counter = await findCounter(preparation, video, stretch, reportSearch);
  if (!counter) return [];

  const sweep = timesFrom(stretch.fromMs, SWEEP_STEP_MS, Math.ceil(lengthOf(stretch) / SWEEP_STEP_MS));
  const groups = groupReadings(
    await readAt(preparation, video, counter, sweep, reportSweep),
    counter.direction,
  );
  const runs: CounterRun[] = [];
  for (const group of groups) {
    runs.push(await measureRun(preparation, video, counter, group));
    reportRuns(runs.length / groups.length);
  }
  return runs;
}

/** The runs of the on-screen counter that lie in a stretch of the video; none if it has no readable counter. */
export async function readCounter(
  preparation: Preparation,
  video: LongFile,
  stretch: Stretch,
  report: Report,
): Promise<CounterRun[]> {
  const runs = await preparation.attempt(video.uri, `the picture of ${video.name}`, () =>
    preparation
      .savedWith(video.uri)
      .json(['counter', stretch.fromMs, stretch.toMs], () => readRuns(preparation, video, stretch, report)),
  );
  report(1);
  return runs ?? [];
}
