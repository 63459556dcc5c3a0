import type { FileEntry } from '@zip.js/zip.js';
import { latin1 } from '../../../core/library/bytes';
import { MOST_ARCHIVE_ENTRIES } from '../../../core/release/files/screening';
import type { FileStore } from '../../../ports/library';
import type { Archive } from '../../../ports/release';
import type { ArchiveEntry } from '../../../types/documents';
import { decodeNames } from '../../../utils/encodings';

export async function openBrowserArchive(files: Pick<FileStore, 'create'>, zip: Blob): Promise<Archive> {
  const { BlobReader, ZipReader } = await import('@zip.js/zip.js/index-native.js');
  // Paths are judged by the caller, and are never written to.
  const reader = new ZipReader(new BlobReader(zip), { useWebWorkers: false, filenameValidation: 'tolerant' });
  const listed: FileEntry[] = [];
  for await (const entry of reader.getEntriesGenerator()) {
    if (!entry.directory && listed.push(entry) > MOST_ARCHIVE_ENTRIES) break;
  }
  const old = listed.filter((entry) => !entry.filenameUTF8);
  const decoded = await decodeNames(old.map((entry) => latin1(entry.rawFilename)));
  const sources = new Map<ArchiveEntry, FileEntry>(
    listed.map((entry) => [
      {
        path: decoded[old.indexOf(entry)] ?? entry.filename,
        size: entry.uncompressedSize,
        encrypted: entry.encrypted,
      },
      entry,
    ]),
  );

  return {
    entries: [...sources.keys()],
    close: () => reader.close(),

    async unpack(entry, path, { signal, onProgress }) {
      const writer = await files.create(path);
      let written = 0;
      const target = new WritableStream<Uint8Array>({
        async write(bytes) {
          written += bytes.length;
          if (written > entry.size) throw new Error('An entry is larger than the archive declares.');
          await writer.write(bytes);
          onProgress?.(written);
        },
      });
      try {
        await sources.get(entry)?.getData(target, { signal, checkCrc32: true });
        await writer.close();
      } catch (error) {
        await writer.abort();
        throw error;
      }
    },
  };
}
