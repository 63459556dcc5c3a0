import type { Input } from 'mediabunny';
import { findMusicOnly } from '../../core/analysis/placing/streams';
import { SAMPLES_PER_MS, type Sound, type Stretch } from '../../core/analysis/sound';
import { countRepeatsAcross } from '../../core/analysis/splitting/repeats';
import { findSilences } from '../../core/analysis/splitting/silences';
import { isVideoOnly } from '../../core/release/parts';
import { LIMITS } from '../../types/limits';
import type { Release } from '../../types/release';
import { UserError } from '../../utils/errors';
import { openMedia } from '../../utils/media';
import type { Preparation } from './preparation';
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
  preparation: Preparation,
  { uri, name, durationMs }: Pick<LongFile, 'uri' | 'name' | 'durationMs'>,
  stream: number,
): Promise<Sound> {
  const stepMs = Math.floor(durationMs / (EXCERPTS.count + 1));
  const lengthMs = Math.min(EXCERPTS.ms, stepMs);
  const sample = new Int16Array(EXCERPTS.count * lengthMs * SAMPLES_PER_MS);
  await preparation.attempt(uri, `the sound of ${name}`, async () => {
    for (let index = 0; index < EXCERPTS.count; index++) {
      const fromMs = (index + 1) * stepMs;
      sample.set(
        await decodeSound(preparation, uri, { stream, fromMs, toMs: fromMs + lengthMs }),
        index * lengthMs * SAMPLES_PER_MS,
      );
    }
  });
  return sample;
}

/** The library knows when a stated length can be trusted, which spares a scan of the whole file. */
async function lengthOfMix({ library, files }: Preparation, uri: string): Promise<number> {
  const inspected = await library.inspect(await files.asIncoming(uri));
  if (inspected.kind === 'refused') throw new UserError(inspected.message);
  return inspected.durationMs;
}

/** A track's index is read in one go, so the screen gets a turn between tracks. */
async function lengthOfVideo({ pause }: Preparation, input: Input): Promise<number> {
  let seconds = 0;
  for (const track of await input.getTracks()) {
    await pause();
    seconds = Math.max(seconds, (await track.getDurationFromMetadata()) || (await track.computeDuration()));
  }
  return Math.ceil(seconds * 1000);
}

async function measure(preparation: Preparation, uri: string, role: LongFile['role']) {
  const input = await openMedia(await preparation.files.open(uri));
  try {
    const streams = [...(await input.getAudioTracks()).keys()].slice(0, MOST_STREAMS);
    const lengthMs = await (role === 'mix'
      ? lengthOfMix(preparation, uri)
      : lengthOfVideo(preparation, input));
    return { streams, durationMs: Math.min(lengthMs, LIMITS.audioMs) };
  } finally {
    input.dispose();
  }
}

const openLongFile = (
  preparation: Preparation,
  uri: string,
  role: LongFile['role'],
): Promise<LongFile | null> =>
  preparation.attempt(uri, NAMES[role], () =>
    preparation.savedWith(uri).json(['outline'], async () => {
      await preparation.pause();
      const file = { uri, role, name: NAMES[role], ...(await measure(preparation, uri, role)) };
      const samples: Sound[] = [];
      for (const stream of file.streams.length > 1 ? file.streams : [])
        samples.push(await sampleOf(preparation, file, stream));
      return { ...file, musicOnlyStream: await preparation.run(findMusicOnly(samples)) };
    }),
  );

/** A release's video, and the files that its music is to be cut from. */
export async function openLongFiles(preparation: Preparation, release: Release) {
  const video = release.videoUri === null ? null : await openLongFile(preparation, release.videoUri, 'video');
  const opened = isVideoOnly(release) ? [video] : [];
  for (const uri of release.mixUris) opened.push(await openLongFile(preparation, uri, 'mix'));
  return { video, sources: opened.flatMap((file) => (file?.streams.length ? [file] : [])) };
}

/** A piece that cannot be decoded is left silent. */
export async function soundOfStream(
  preparation: Preparation,
  { uri, name, durationMs }: LongFile,
  stream: number,
): Promise<Sound> {
  const report = preparation.progress.of('decoding');
  const sound = new Int16Array(durationMs * SAMPLES_PER_MS);
  for (let fromMs = 0; fromMs < durationMs; fromMs += PIECE_MS) {
    const toMs = Math.min(durationMs, fromMs + PIECE_MS);
    const decode = () =>
      decodeSound(preparation, uri, { stream, fromMs, toMs }, (doneMs) =>
        report((fromMs + doneMs) / durationMs),
      );
    const piece = await preparation.attempt(uri, `the sound of ${name}`, () =>
      preparation.savedWith(uri).sound(['sound', stream, fromMs], decode),
    );
    if (piece) sound.set(piece.subarray(0, (toMs - fromMs) * SAMPLES_PER_MS), fromMs * SAMPLES_PER_MS);
    report(toMs / durationMs);
    await preparation.pause();
  }
  return sound;
}

export const silencesOf = (preparation: Preparation, file: LongFile, stream: number): Promise<Stretch[]> =>
  preparation
    .savedWith(file.uri)
    .json(['silences', stream], async () =>
      preparation.run(findSilences(await soundOfStream(preparation, file, stream))),
    );

export const repeatsOf = (preparation: Preparation, file: LongFile): Promise<number[]> =>
  preparation
    .savedWith(file.uri)
    .json(['repeats'], async () =>
      preparation.run(countRepeatsAcross(await soundOfStream(preparation, file, 0))),
    );
