import { findLastDigits, SURVEY } from '../../core/analysis/counter/locate';
import { learnCounter, stripAround } from '../../core/analysis/counter/reader';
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
import type { Report } from './progress';

const WHOLE_PICTURE = { left: 0, top: 0, width: 1, height: 1 };
const SURVEY_MS = SURVEY.frames * 1000;
/** Where in a stretch to look for a counter, until one is found. A restart spoils a look. */
const SURVEY_AT = [0.5, 0.21, 0.77, 0.37, 0.63, 0.09];
const SWEEP_STEP_MS = 7000;
const CLOSER_STEPS_MS = [700, 70];

interface Counter {
  direction: number;
  readAt(timesMs: number[], report?: Report): Promise<Reading[]>;
}

const timesFrom = (fromMs: number, stepMs: number, count: number): number[] =>
  Array.from({ length: count }, (_, index) => Math.round(fromMs + index * stepMs));

async function findCounter(
  job: Job,
  { uri, durationMs }: LongFile,
  stretch: Stretch,
  report: Report,
): Promise<Counter | null> {
  async function fetchFrames(request: FrameRequest): Promise<GreyFrame[] | null> {
    const frames: GreyFrame[] = [];
    for await (const frame of job.decoder.frames(uri, request)) {
      if (!frame) return null;
      frames.push(frame);
      await job.pause();
    }
    return frames;
  }

  const shares = SURVEY_AT.slice(0, 1 + Math.ceil(lengthOf(stretch) / (3 * SURVEY_MS)));
  for (const [index, share] of shares.entries()) {
    report(index / shares.length);
    const timesMs = timesFrom(stretch.fromMs + (lengthOf(stretch) - SURVEY_MS) * share, 1000, SURVEY.frames);
    const pictures = await fetchFrames({
      timesMs,
      crop: WHOLE_PICTURE,
      width: SURVEY.width,
      height: SURVEY.height,
    });
    for (const digit of pictures ? await job.run(findLastDigits(pictures)) : []) {
      const { lastDigitAt, ...strip } = stripAround(digit);
      const strips = await fetchFrames({ ...strip, timesMs });
      const reader = strips && (await job.run(learnCounter(strips, lastDigitAt)));
      if (!reader) continue;
      return {
        direction: reader.direction,
        async readAt(wantedMs, reportRead) {
          const within = wantedMs.filter((timeMs) => timeMs >= 0 && timeMs < durationMs);
          const readings: Reading[] = [];
          for await (const frame of job.decoder.frames(uri, { ...strip, timesMs: within })) {
            await job.pause();
            if (frame && frame.timeMs !== readings.at(-1)?.timeMs)
              readings.push({ timeMs: frame.timeMs, seconds: reader.read(frame) });
            reportRead?.(readings.length / within.length);
          }
          return readings;
        },
      };
    }
  }
  return null;
}

/** Reads ever more closely around both ends of a run, and across one tick near its start. */
async function measureRun({ direction, readAt }: Counter, group: Reading[]): Promise<CounterRun> {
  let readings = group;
  async function add(timesMs: number[], near: Reading) {
    const more = (await readAt(timesMs)).filter((reading) => agree(reading, near, direction));
    readings = [...readings, ...more].sort((a, b) => a.timeMs - b.timeMs);
    return more;
  }
  for (const stepMs of CLOSER_STEPS_MS) {
    await add(timesFrom(readings[0].timeMs - 12 * stepMs, stepMs, 12), group[0]);
    await add(timesFrom(readings[readings.length - 1].timeMs + stepMs, stepMs, 12), group[group.length - 1]);
  }
  const close = await add(timesFrom(group[0].timeMs, 70, 32), group[0]);
  return describeRun(readings, direction, (32 * 70) / Math.max(2, close.length));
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
    job.savedWith(video.uri).json(['counter', stretch.fromMs, stretch.toMs], async () => {
      const counter = await findCounter(job, video, stretch, (done) => report(done * 0.2));
      if (!counter) return [];
      const sweep = timesFrom(stretch.fromMs, SWEEP_STEP_MS, Math.ceil(lengthOf(stretch) / SWEEP_STEP_MS));
      const groups = groupReadings(
        await counter.readAt(sweep, (done) => report(0.2 + done * 0.5)),
        counter.direction,
      );
      const measured: CounterRun[] = [];
      for (const group of groups) {
        measured.push(await measureRun(counter, group));
        report(0.7 + (0.3 * measured.length) / groups.length);
      }
      return measured;
    }),
  );
  report(1);
  return runs ?? [];
}
