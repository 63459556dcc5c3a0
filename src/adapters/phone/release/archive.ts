import type * as ZipArchive from 'react-native-zip-archive';
import type { DeviceFiles } from '../../../../native/device-files';
import type { FileStore } from '../../../ports/library';
import type { ReleasePorts } from '../../../ports/release';
import { DiskFullError, throwIfAborted } from '../../../utils/transfer';
import { isOnlyInCloud } from '../library/drafts';

const PROGRESS_MS = 250;

type Zip = Pick<typeof ZipArchive, 'listContents' | 'unzip'>;

/** The library takes a plain path, and does not decode a URI. */
const pathOf = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export function createPhoneArchives(
  files: FileStore,
  zip: Zip,
  native: DeviceFiles,
): ReleasePorts['openArchive'] {
  return async (file, scratchFolder, transfer) => {
    let uri = file.content as string;
    // Nor can it read the content: address that Android's picker gives, or download a file.
    if (!uri.startsWith('file:') || isOnlyInCloud(native, uri)) {
      await files.copyIn(file, `${scratchFolder}/archive.zip`, transfer);
      uri = await files.uriOf(`${scratchFolder}/archive.zip`);
    }
    const listed = await zip.listContents(pathOf(uri));
    const outlet = `${scratchFolder}/entry`;

    /** The one file in the outlet. Each platform spells an entry's name in its own way. */
    async function findUnpacked(folder: string): Promise<string | null> {
      const [name] = await files.list(folder);
      if (name === undefined) return null;
      const path = `${folder}/${name}`;
      return (await files.sizeOf(path)) === null ? findUnpacked(path) : path;
    }

    return {
      entries: listed
        .filter((entry) => !entry.isDirectory)
        .map(({ path, size, isEncrypted }) => ({ path, size, encrypted: isEncrypted })),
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
          await zip.unzip(pathOf(uri), target, { entries: [entry.path], signal: unpacking.signal });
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
