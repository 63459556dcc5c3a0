import type * as ExpoFileSystem from 'expo-file-system';
import type { DeviceFiles } from '../../../../native/device-files';
import type { Transfer } from '../../../ports/library';
import type { IncomingFile } from '../../../types/files';
import { messageOf } from '../../../utils/errors';
import { newId } from '../../../utils/ids';
import { DiskFullError, throwIfAborted } from '../../../utils/transfer';

export type FileSystem = Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'> & {
  native: DeviceFiles;
};
type File = ExpoFileSystem.File;

const PROGRESS_MS = 250;
const LAST_FREE_BYTES = 1024 ** 2;

export function discard(entry: File | ExpoFileSystem.Directory): void {
  if (entry.exists) entry.delete();
}

export function discardLeftovers(folder: ExpoFileSystem.Directory): void {
  try {
    discard(folder);
  } catch {
    // Tried again at the next start.
  }
}

export const isOnlyInCloud = (native: Pick<DeviceFiles, 'sizeInCloud'>, uri: string): boolean =>
  typeof native.sizeInCloud?.(uri) === 'number';

/** Files that are still being written. Each run of the app has a folder of them, and removes those of earlier runs. */
export function createDrafts({ Directory, File, Paths, native }: FileSystem) {
  const all = new Directory(Paths.document, 'drafts');
  const own = new Directory(all, newId());
  discardLeftovers(all);

  function next(): File {
    own.create({ intermediates: true, idempotent: true });
    native.leaveOutOfBackup?.(all.uri);
    return new File(own, newId());
  }

  /** iOS words its errors in the user's language, so the free space is asked for too. */
  function named(error: unknown, bytesNeeded = 0): unknown {
    const full =
      /ENOSPC|No space left/i.test(messageOf(error)) || native.freeBytes() < bytesNeeded + LAST_FREE_BYTES;
    return full ? new DiskFullError() : error;
  }

  /** The native copy cannot be stopped, so a cancelled one is left to end and is removed then. */
  async function copyOf(file: IncomingFile, { signal, onProgress }: Transfer = {}): Promise<File> {
    throwIfAborted(signal);
    let draft: File | undefined;
    const copying = (async () => {
      try {
        draft = next();
        await native.copy(file.content as string, draft.uri);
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
