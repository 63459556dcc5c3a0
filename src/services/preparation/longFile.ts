import { findMusicOnly } from '../../core/analysis/placing/streams';
import { SAMPLES_PER_MS, type Sound, type Stretch } from '../../core/analysis/sound';
import { findSilences } from '../../core/analysis/splitting/silences';
import { LIMITS } from '../../types/limits';
import { openMedia } from '../../utils/media';
import type { Preparation } from './job';
import { decodeSound } from './tracks';

/** The most decoding that a kill can waste. */
const PIECE_MS = 300_000;
const EXCERPTS = { count: 6, ms: 15_000 };
const MOST_STREAMS = 4;
const NAMES = { video: 'the video', mix: 'the long music file' };

/** A video, or an audio file that holds several tracks. */
export interface LongFile {
  uri: string;
  role: keyof typeof NAMES;
  /** What to call it when it cannot be read. */
  name: string;
  durationMs: number;
  /** The indexes of its audio streams. */
  streams: number[];
  musicOnlyStream: number | null;
}

/** A few excerpts, end to end. A stream that cannot be decoded gives silence. */
async function sampleOf(
  job: Preparation,
  { uri, name, durationMs }: Pick<LongFile, 'uri' | 'name' | 'durationMs'>,
  stream: number,
): Promise<Sound> {
  const stepMs = Math.floor(durationMs / (EXCERPTS.count + 1));
  const lengthMs = Math.min(EXCERPTS.ms, stepMs);
  const sample = new Int16Array(EXCERPTS.count * lengthMs * SAMPLES_PER_MS);
  await job.attempt(uri, `the sound of ${name}`, async () => {
    for (let index = 0; index < EXCERPTS.count; index++) {
      const fromMs = (index + 1) * stepMs;
      sample.set(
        await decodeSound(job, uri, { stream, fromMs, toMs: fromMs + lengthMs }),
        index * lengthMs * SAMPLES_PER_MS,
      );
    }
  });
  return sample;
}

async function measure(
  job: Preparation,
  uri: string,
  role: LongFile['role'],
): Promise<Pick<LongFile, 'durationMs' | 'streams'>> {
  const input = await openMedia(await job.files.open(uri));
  try {
    const streams = [...(await input.getAudioTracks()).keys()].slice(0, MOST_STREAMS);
    // An MP3's stated length can be a guess. Computing a video's would index every frame of it.
    const seconds =
      (role === 'video' && (await input.getDurationFromMetadata())) || (await input.computeDuration());
    return { streams, durationMs: Math.min(Math.ceil(seconds * 1000), LIMITS.audioMs) };
  } finally {
    input.dispose();
  }
}

export const openLongFile = (
  job: Preparation,
  uri: string,
  role: LongFile['role'],
): Promise<LongFile | null> =>
  job.attempt(uri, NAMES[role], () =>
    job.savedWith(uri).json(['outline'], async () => {
      await job.pause();
      const file = { uri, role, name: NAMES[role], ...(await measure(job, uri, role)) };
      const samples: Sound[] = [];
      for (const stream of file.streams.length > 1 ? file.streams : [])
        samples.push(await sampleOf(job, file, stream));
      return { ...file, musicOnlyStream: await job.run(findMusicOnly(samples)) };
    }),
  );

/** A piece that cannot be decoded is left silent. */
export async function soundOfStream(
  job: Preparation,
  { uri, name, durationMs }: LongFile,
  stream: number,
): Promise<Sound> {
  const report = job.progress.of('decoding');
  const sound = new Int16Array(durationMs * SAMPLES_PER_MS);
  for (let fromMs = 0; fromMs < durationMs; fromMs += PIECE_MS) {
    const toMs = Math.min(durationMs, fromMs + PIECE_MS);
    const decode = () =>
      decodeSound(job, uri, { stream, fromMs, toMs }, (_, doneMs) => report((fromMs + doneMs) / durationMs));
    const piece = await job.attempt(uri, `the sound of ${name}`, () =>
      job.savedWith(uri).sound(['sound', stream, fromMs], decode),
    );
    if (piece) sound.set(piece.subarray(0, (toMs - fromMs) * SAMPLES_PER_MS), fromMs * SAMPLES_PER_MS);
    report(toMs / durationMs);
    await job.pause();
  }
  return sound;
}

export const silencesOf = (job: Preparation, file: LongFile, stream: number): Promise<Stretch[]> =>
  job
    .savedWith(file.uri)
    .json(['silences', stream], async () => job.run(findSilences(await soundOfStream(job, file, stream))));
