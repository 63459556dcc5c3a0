import type * as ExpoFileSystem from 'expo-file-system';
import type { Transfer } from '../../../ports/library';
import type { IncomingFile } from '../../../types/files';
import { messageOf } from '../../../utils/errors';
import { newId } from '../../../utils/ids';
import { DiskFullError, throwIfAborted } from '../../../utils/transfer';

export type FileSystem = Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>;
type File = ExpoFileSystem.File;

const PROGRESS_MS = 250;
const LAST_FREE_BYTES = 1024 ** 2;

export function discard(entry: File | ExpoFileSystem.Directory): void {
  if (entry.exists) entry.delete();
}

/** Files that are still being written. Each run of the app has a folder of them, and removes those of earlier runs. */
export function createDrafts({ Directory, File, Paths }: FileSystem) {
  const all = new Directory(Paths.document, 'drafts');
  const own = new Directory(all, newId());
  try {
    discard(all);
  } catch {
    // Tried again at the next start.
  }

  function next(): File {
    own.create({ intermediates: true, idempotent: true });
    return new File(own, newId());
  }

  /** iOS words its errors in the user's language, so the free space is asked for too. */
  function named(error: unknown, bytesNeeded = 0): unknown {
    const full =
      /ENOSPC|No space left/i.test(messageOf(error)) ||
      Paths.availableDiskSpace < bytesNeeded + LAST_FREE_BYTES;
    return full ? new DiskFullError() : error;
  }

  /** The native copy cannot be stopped, so a cancelled one is left to end and is removed then. */
  async function copyOf(file: IncomingFile, { signal, onProgress }: Transfer = {}): Promise<File> {
    throwIfAborted(signal);
    let draft: File | undefined;
    const copying = (async () => {
      try {
        draft = next();
        await new File(file.content as string).copy(draft);
      } catch (error) {
        const failure = named(error, file.size - (draft?.size ?? 0));
        if (draft) discard(draft);
        throw failure;
      }
      if (signal?.aborted) discard(draft);
      return draft;
    })();

    const reporting = setInterval(() => onProgress?.(draft?.size ?? 0), PROGRESS_MS);
    let stopWaiting = () => {};
    try {
      await new Promise<unknown>((resolve, reject) => {
        stopWaiting = () => resolve(null);
        signal?.addEventListener('abort', stopWaiting);
        copying.then(resolve, reject);
      });
    } finally {
      clearInterval(reporting);
      signal?.removeEventListener('abort', stopWaiting);
    }
    throwIfAborted(signal);
    onProgress?.(file.size);
    return copying;
  }

  return { next, named, copyOf };
}
