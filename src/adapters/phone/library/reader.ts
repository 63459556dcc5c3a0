import type { FileHandle } from 'expo-file-system';
import type { ByteSource } from '../../../types/files';
import { letOthersRun } from '../../../utils/serial';

const BUSY_MS = 12;

export function readerOf(openHandle: () => FileHandle, onClose?: () => void): ByteSource {
  let handle = openHandle();
  const { size } = handle;
  if (size === null || handle.offset === null) {
    handle.close();
    throw new Error('The file can only be read from start to end.');
  }
  let closed = false;
  let restedAt = Date.now();

  function readAt(offset: number, length: number) {
    handle.offset = offset;
    return handle.readBytes(length);
  }

  return {
    size,
    async read(offset, length) {
      // Reads are synchronous, so a parser would otherwise hold the screen still until the file ends.
      if (Date.now() - restedAt > BUSY_MS) {
        await letOthersRun();
        restedAt = Date.now();
      }
      // Seeking in a closed handle ends the app on iOS.
      if (closed) throw new Error('The file has been closed.');
      try {
        return readAt(offset, length);
      } catch {
        // On Android nothing holds on to a picked file's descriptor, so the garbage collector may close it.
        handle = openHandle();
        return readAt(offset, length);
      }
    },
    close() {
      if (closed) return;
      closed = true;
      handle.close();
      onClose?.();
    },
  };
}
