import { findLastDigits, SURVEY } from '../../core/analysis/counter/locate';
import { learnCounter, type CounterReader } from '../../core/analysis/counter/reader';
import { stripAround } from '../../core/analysis/counter/strip';
import { lengthOf, type Stretch } from '../../core/analysis/sound';
import type { FrameRequest, GreyFrame } from '../../types/media';
import type { Preparation } from './preparation';
import type { LongFile } from './longFile';
import type { Report } from './progress';

const WHOLE_PICTURE = {
  crop: { left: 0, top: 0, width: 1, height: 1 },
  width: SURVEY.width,
  height: SURVEY.height,
};
const SURVEY_MS = SURVEY.frames * 1000;
/** Where in a stretch to look for a counter, until one is found. */
const SURVEY_AT = [0.43, 0.21, 0.77, 0.6, 0.09, 0.9];

export type Counter = CounterReader & { strip: Omit<FrameRequest, 'timesMs'> };

export const timesFrom = (fromMs: number, stepMs: number, count: number): number[] =>
  Array.from({ length: count }, (_, index) => Math.round(fromMs + index * stepMs));

/** Fewer than asked for where times fall outside the video or on the same frame. */
export async function framesAt(
  preparation: Preparation,
  video: LongFile,
  timesMs: number[],
  view: Counter['strip'],
  report?: Report,
): Promise<GreyFrame[]> {
  const within = timesMs.filter((timeMs) => timeMs >= 0 && timeMs < video.durationMs);
  const frames: GreyFrame[] = [];
  for await (const frame of preparation.decoder.frames(video.uri, { ...view, timesMs: within })) {
    if (frame && frame.timeMs !== frames.at(-1)?.timeMs) frames.push(frame);
    report?.(frames.length / within.length);
    await preparation.pause();
  }
  return frames;
}

async function survey(
  preparation: Preparation,
  video: LongFile,
  fromMs: number,
): Promise<Counter | undefined> {
  const secondsFrom = (startMs: number) => timesFrom(startMs, 1000, SURVEY.frames);
  const pictures = await framesAt(preparation, video, secondsFrom(fromMs), WHOLE_PICTURE);
  if (pictures.length < SURVEY.frames) return;
  for (const { lastDigitAt, ...strip } of (await preparation.run(findLastDigits(pictures))).map(
    stripAround,
  )) {
    const learn = async (laterSec: number) => {
      const strips = await framesAt(preparation, video, secondsFrom(fromMs + laterSec * 1000), strip);
      return strips.length < SURVEY.frames ? undefined : preparation.run(learnCounter(strips, lastDigitAt));
    };
    const first = await learn(0);
    const reader =
      first?.reader ?? (first?.tryLaterSec ? (await learn(first.tryLaterSec))?.reader : undefined);
    if (reader) return { ...reader, strip };
  }
}

export async function findCounter(
  preparation: Preparation,
  video: LongFile,
  stretch: Stretch,
  report: Report,
): Promise<Counter | undefined> {
  const spareMs = lengthOf(stretch) - SURVEY_MS;
  const shares = spareMs < 0 ? [] : SURVEY_AT.slice(0, 1 + Math.ceil(spareMs / SURVEY_MS));
  for (const [index, share] of shares.entries()) {
    report(index / shares.length);
    const counter = await survey(preparation, video, stretch.fromMs + spareMs * share);
    if (counter) return counter;
  }
}
