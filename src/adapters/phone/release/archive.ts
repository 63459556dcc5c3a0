import { latin1toString } from '@exodus/bytes/single-byte.js';
import type * as ZipArchive from 'react-native-zip-archive';
import type { DeviceFiles } from '../../../../native/device-files';
import { MOST_ARCHIVE_ENTRIES } from '../../../core/release/files/screening';
import type { FileStore } from '../../../ports/library';
import type { ReleasePorts } from '../../../ports/release';
import type { ArchiveEntry } from '../../../types/documents';
import type { ByteSource } from '../../../types/files';
import { decodeNames } from '../../../utils/encodings';
import { DiskFullError, throwIfAborted } from '../../../utils/transfer';
import { isOnlyInCloud } from '../library/drafts';

const PROGRESS_MS = 250;
const DIRECTORY_BYTES = 256 * MOST_ARCHIVE_ENTRIES;

type Zip = Pick<typeof ZipArchive, 'listContents' | 'unzip'>;

/** The library takes a plain path, and does not decode a URI. */
const pathOf = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** The end of an archive, where its directory is, with a letter for each byte. */
async function readDirectory(source: ByteSource): Promise<string> {
  const length = Math.min(source.size, DIRECTORY_BYTES);
  return latin1toString(await source.read(source.size - length, length).finally(() => source.close()));
}

/**
 * Each file, with the name by which the library knows it. It gives a name that is not UTF-8 as Latin-1, on Android
 * when asked and on iOS without saying so. Such a name stands in the directory letter for letter.
 */
async function listEntries(zip: Zip, archivePath: string, directory: string) {
  const asUtf8 = await zip.listContents(archivePath);
  const charset = asUtf8.some(({ path }) => path.includes('\ufffd')) ? 'ISO-8859-1' : 'UTF-8';
  const listed = (charset === 'UTF-8' ? asUtf8 : await zip.listContents(archivePath, charset))
    .filter((entry) => !entry.isDirectory)
    .slice(0, MOST_ARCHIVE_ENTRIES + 1);
  const old = listed.map(({ path }) => path).filter((path) => directory.lastIndexOf(path) >= 0);
  const decoded = await decodeNames(old);
  const names = new Map<ArchiveEntry, string>(
    listed.map(({ path, size, isEncrypted }) => [
      { path: decoded[old.indexOf(path)] ?? path, size, encrypted: isEncrypted },
      path,
    ]),
  );
  return { charset, names };
}

export function createPhoneArchives(
  files: FileStore,
  zip: Zip,
  native: DeviceFiles,
): ReleasePorts['openArchive'] {
  return async (file, scratchFolder, transfer) => {
    const picked = file.content as string;
    // The library can neither read the content: address that Android's picker gives nor download a file.
    const copy =
      picked.startsWith('file:') && !isOnlyInCloud(native, picked) ? null : `${scratchFolder}/archive.zip`;
    if (copy) await files.copyIn(file, copy, transfer);
    const uri = copy ? await files.uriOf(copy) : picked;
    const directory = await readDirectory(await files.open(copy ?? file));
    const { charset, names } = await listEntries(zip, pathOf(uri), directory);
    const outlet = `${scratchFolder}/entry`;

    /** The one file in the outlet. Each platform spells an entry's name in its own way. */
    async function findUnpacked(folder: string): Promise<string | null> {
      const [name] = await files.list(folder);
      if (name === undefined) return null;
      const path = `${folder}/${name}`;
      return (await files.sizeOf(path)) === null ? findUnpacked(path) : path;
    }

    return {
      entries: [...names.keys()],
      close: () => files.remove(scratchFolder),

      async unpack(entry, path, { signal, onProgress }) {
        throwIfAborted(signal);
        if (native.freeBytes() < entry.size) throw new DiskFullError();
        const unpacking = new AbortController();
        const stop = () => unpacking.abort();
        // The library reports progress only between entries, and trusts their declared sizes.
        async function watch() {
          const growing = await findUnpacked(outlet);
          const size = (growing && (await files.sizeOf(growing))) || 0;
          if (size > entry.size) stop();
          else onProgress?.(size);
        }
        const watching = setInterval(() => watch().catch(() => undefined), PROGRESS_MS);
        signal?.addEventListener('abort', stop);
        try {
          const target = pathOf(await files.uriOf(outlet));
          await zip.unzip(pathOf(uri), target, {
            entries: [names.get(entry) ?? ''],
            charset,
            signal: unpacking.signal,
          });
        } finally {
          clearInterval(watching);
          signal?.removeEventListener('abort', stop);
        }
        const unpacked = await findUnpacked(outlet);
        if (!unpacked || (await files.sizeOf(unpacked)) !== entry.size) {
          throw new Error('An entry is not what the archive declares.');
        }
        await files.move(unpacked, path);
        await files.remove(outlet);
      },
    };
  };
}
