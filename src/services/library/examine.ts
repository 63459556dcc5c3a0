import { Unfit } from '../../core/library/refusals';
import { LIMITS } from '../../types/limits';
import type { LibraryPorts } from '../../ports/library';
import type { ByteSource, IncomingFile } from '../../types/files';
import type { Refusal, TrackTags } from '../../types/library';
import { throwIfAborted } from '../../utils/transfer';
import { lend, refusalFor, unreadable } from './failures';
import { measure, type MeasuredAudio } from './measure';
import { readTags, type Cover } from './tags';

/** A file that is fit to become a track. */
export interface Examined extends MeasuredAudio {
  file: IncomingFile;
  source: ByteSource;
  tags: TrackTags;
  cover: Cover | null;
}

/** Checks a file and hands it to `next` while it is open. Every failure is a refusal; only a cancel rejects. */
export async function examine<T>(
  { files, canPlay }: Pick<LibraryPorts, 'files' | 'canPlay'>,
  file: IncomingFile,
  signal: AbortSignal | undefined,
  next: (examined: Examined) => T | Promise<T>,
): Promise<T | Refusal> {
  let opened: ByteSource | undefined;
  try {
    if (file.size > LIMITS.audioBytes) throw new Unfit('too-large');
    opened = await files.open(file).catch(unreadable);
    const source = lend(opened, signal);
    // Android's picker does not always know the size.
    if (source.size > LIMITS.audioBytes) throw new Unfit('too-large');
    if (source.size === 0) throw new Unfit('empty');

    const sound = await measure(source);
    if (!(sound.durationMs > 0)) throw new Unfit('damaged');
    if (sound.durationMs > LIMITS.audioMs) throw new Unfit('too-long');
    if (!canPlay(sound.format)) throw new Unfit('unplayable');
    return await next({ file, source, ...sound, ...(await readTags(source, sound.container, file.name)) });
  } catch (error) {
    throwIfAborted(signal);
    return refusalFor(file.name, error);
  } finally {
    opened?.close();
  }
}
