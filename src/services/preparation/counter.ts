import { findLastDigits, SURVEY } from '../../core/analysis/counter/locate';
import { learnCounter, stripAround, type CounterReader } from '../../core/analysis/counter/reader';
import {
  agree,
  describeRun,
  groupReadings,
  type CounterRun,
  type Reading,
} from '../../core/analysis/counter/runs';
import { lengthOf, type Stretch } from '../../core/analysis/sound';
import type { FrameRequest, GreyFrame } from '../../types/media';
import type { Job } from './job';
import type { LongFile } from './longFile';
import { withShares, type Report } from './progress';

const WHOLE_PICTURE = {
  crop: { left: 0, top: 0, width: 1, height: 1 },
  width: SURVEY.width,
  height: SURVEY.height,
};
const SURVEY_MS = SURVEY.frames * 1000;
/** Where in a stretch to look for a counter, until one is found. */
const SURVEY_AT = [0.43, 0.21, 0.77, 0.6, 0.09, 0.9];
const SWEEP_STEP_MS = 7000;
const CLOSER_STEPS_MS = [700, 70];
const ACROSS_A_TICK = { stepMs: 70, count: 32 };

type Counter = CounterReader & { strip: Omit<FrameRequest, 'timesMs'> };

const timesFrom = (fromMs: number, stepMs: number, count: number): number[] =>
  Array.from({ length: count }, (_, index) => Math.round(fromMs + index * stepMs));

function watch(job: Job, { uri, durationMs }: LongFile) {
  /** Fewer than asked for where times fall outside the video or on the same frame. */
  async function framesAt(timesMs: number[], view: Counter['strip'], report?: Report): Promise<GreyFrame[]> {
    const within = timesMs.filter((timeMs) => timeMs >= 0 && timeMs < durationMs);
    const frames: GreyFrame[] = [];
    for await (const frame of job.decoder.frames(uri, { ...view, timesMs: within })) {
      if (frame && frame.timeMs !== frames.at(-1)?.timeMs) frames.push(frame);
      report?.(frames.length / within.length);
      await job.pause();
    }
    return frames;
  }

  async function readAt({ strip, read }: Counter, timesMs: number[], report?: Report): Promise<Reading[]> {
    const readings: Reading[] = [];
    for (const frame of await framesAt(timesMs, strip, report)) {
      readings.push({ timeMs: frame.timeMs, seconds: read(frame) });
      await job.pause();
    }
    return readings;
  }

  async function findCounter(fromMs: number): Promise<Counter | undefined> {
    const secondsFrom = (startMs: number) => timesFrom(startMs, 1000, SURVEY.frames);
    const pictures = await framesAt(secondsFrom(fromMs), WHOLE_PICTURE);
    if (pictures.length < SURVEY.frames) return;
    for (const { lastDigitAt, ...strip } of (await job.run(findLastDigits(pictures))).map(stripAround)) {
      const learn = async (laterSec: number) => {
        const strips = await framesAt(secondsFrom(fromMs + laterSec * 1000), strip);
        return strips.length < SURVEY.frames ? undefined : job.run(learnCounter(strips, lastDigitAt));
      };
      const first = await learn(0);
      const reader =
        first?.reader ?? (first?.tryLaterSec ? (await learn(first.tryLaterSec))?.reader : undefined);
      if (reader) return { ...reader, strip };
    }
  }

  /** Reads ever more closely around both ends of a run, and across a tick near its start. */
  async function measureRun(counter: Counter, group: Reading[]): Promise<CounterRun> {
    let readings = group;
    async function add(timesMs: number[], near: Reading) {
      const read = await readAt(counter, timesMs);
      const agreeing = read.filter((reading) => agree(reading, near, counter.direction));
      readings = [...readings, ...agreeing].sort((a, b) => a.timeMs - b.timeMs);
      return read.length;
    }
    for (const stepMs of CLOSER_STEPS_MS) {
      await add(timesFrom(readings[0].timeMs - 12 * stepMs, stepMs, 12), group[0]);
      await add(
        timesFrom(readings[readings.length - 1].timeMs + stepMs, stepMs, 12),
        group[group.length - 1],
      );
    }
    const { stepMs, count } = ACROSS_A_TICK;
    const frames = await add(timesFrom(group[0].timeMs, stepMs, count), group[0]);
    return describeRun(readings, counter.direction, (stepMs * count) / frames);
  }

  return async (stretch: Stretch, report: Report): Promise<CounterRun[]> => {
    const [[, reportSurvey], [, reportSweep], [, reportRuns]] = withShares([2, 5, 3], Number, report);
    const shares = SURVEY_AT.slice(0, Math.ceil(lengthOf(stretch) / SURVEY_MS));
    let counter: Counter | undefined;
    for (const [index, share] of shares.entries()) {
      reportSurvey(index / shares.length);
      counter ??= await findCounter(stretch.fromMs + (lengthOf(stretch) - SURVEY_MS) * share);
    }
    if (!counter) return [];

    const sweep = timesFrom(stretch.fromMs, SWEEP_STEP_MS, Math.ceil(lengthOf(stretch) / SWEEP_STEP_MS));
    const groups = groupReadings(await readAt(counter, sweep, reportSweep), counter.direction);
    const runs: CounterRun[] = [];
    for (const group of groups) {
      runs.push(await measureRun(counter, group));
      reportRuns(runs.length / groups.length);
    }
    return runs;
  };
}

/** The runs of the on-screen counter that lie in a stretch of the video; none if it has no readable counter. */
export async function readCounter(
  job: Job,
  video: LongFile,
  stretch: Stretch,
  report: Report,
): Promise<CounterRun[]> {
  if (lengthOf(stretch) < SURVEY_MS) return [];
  const runs = await job.attempt(video.uri, `the picture of ${video.name}`, () =>
    job
      .savedWith(video.uri)
      .json(['counter', stretch.fromMs, stretch.toMs], () => watch(job, video)(stretch, report)),
  );
  report(1);
  return runs ?? [];
}
