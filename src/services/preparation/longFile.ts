import { findMusicOnly } from '../../core/analysis/placing/streams';
import { joinSounds, SAMPLES_PER_MS, type Sound } from '../../core/analysis/sound';
import { LIMITS } from '../../core/limits';
import { openMedia } from '../../utils/media';
import type { Job } from './job';
import type { Report } from './progress';
import { decodeSound } from './tracks';

/** The most decoding that a kill can waste. */
const PIECE_MS = 300_000;
const EXCERPTS = { count: 6, ms: 15_000 };
const MOST_STREAMS = 4;

/** A video, or an audio file that holds several tracks. */
export interface LongFile {
  uri: string;
  /** What to call it when it cannot be read. */
  name: string;
  durationMs: number;
  /** The indexes of its audio streams. */
  streams: number[];
}

export const openLongFile = (job: Job, uri: string, name: string): Promise<LongFile | null> =>
  job.attempt(name, () =>
    job.savedWith(uri).json(['outline'], async () => {
      const input = await openMedia(await job.files.open(uri));
      try {
        const streams = (await input.getAudioTracks()).slice(0, MOST_STREAMS).map((_, index) => index);
        const seconds = (await input.getDurationFromMetadata()) || (await input.computeDuration());
        return { uri, name, streams, durationMs: Math.min(Math.round(seconds * 1000), LIMITS.audioMs) };
      } finally {
        input.dispose();
      }
    }),
  );

/** A piece that cannot be decoded is left silent. */
export async function soundOfStream(
  job: Job,
  file: LongFile,
  stream: number,
  report: Report,
): Promise<Sound> {
  const { uri, durationMs } = file;
  const sound = new Int16Array(durationMs * SAMPLES_PER_MS);
  for (let fromMs = 0; fromMs < durationMs; fromMs += PIECE_MS) {
    const toMs = Math.min(durationMs, fromMs + PIECE_MS);
    const piece = await job.attempt(`the sound of ${file.name}`, () =>
      job
        .savedWith(uri)
        .sound(['sound', stream, fromMs, toMs], () =>
          decodeSound(job, uri, { stream, fromMs, toMs }, (_, decodedMs) =>
            report((fromMs + decodedMs) / durationMs),
          ),
        ),
    );
    if (piece) sound.set(piece.subarray(0, (toMs - fromMs) * SAMPLES_PER_MS), fromMs * SAMPLES_PER_MS);
    report(toMs / durationMs);
    await job.pause();
  }
  return sound;
}

export async function musicOnlyStreamOf(job: Job, file: LongFile): Promise<number | null> {
  const { uri, durationMs, streams } = file;
  if (streams.length < 2) return null;
  job.progress.of('decoding')(0);
  return job.savedWith(uri).json(['music-only'], async () => {
    const stepMs = Math.floor(durationMs / (EXCERPTS.count + 1));
    const lengthMs = Math.min(EXCERPTS.ms, stepMs);
    const samples: Sound[] = [];
    for (const stream of streams) {
      const excerpts = Array.from(
        { length: EXCERPTS.count },
        () => new Int16Array(lengthMs * SAMPLES_PER_MS),
      );
      await job.attempt(`the sound of ${file.name}`, async () => {
        for (const [index, excerpt] of excerpts.entries()) {
          const fromMs = (index + 1) * stepMs;
          const sound = await decodeSound(job, uri, { stream, fromMs, toMs: fromMs + lengthMs });
          excerpt.set(sound.subarray(0, excerpt.length));
        }
      });
      samples.push(joinSounds(excerpts));
    }
    return job.run(findMusicOnly(samples));
  });
}
