import type { Transfer } from '../../ports/library';
import type { Track } from '../../types/track';
import { throwIfAborted } from '../../utils/transfer';
import type { CommonNeeds } from '../needs';
import type { Examined } from './examine';
import { idFromHash } from './fingerprint';

export const TRACKS = 'tracks';
const COVERS = 'covers';
/** Shared from storing a file until its record is written; exclusive while unused files are removed. */
const LOCK = 'library';

export type Stored = Pick<Track, 'fileUri' | 'coverUri'>;

/** The library's files. Each is named after its content, and stays for as long as a track refers to it. */
export function createTrackFiles({
  files,
  records,
  sha256,
}: Pick<CommonNeeds, 'files' | 'records' | 'sha256'>) {
  const storeOnce = (path: string, size: number | null, store: () => Promise<void>) =>
    files.withLock(path, 'exclusive', async () => {
      const present = await files.sizeOf(path);
      if (!present || present !== (size ?? present)) await store();
    });

  async function storeAudio({ file, rewrite }: Examined, path: string, transfer: Transfer) {
    if (!rewrite) return files.copyIn(file, path, transfer);
    const writer = await files.create(path);
    try {
      await rewrite({
        write(bytes, position = 0) {
          transfer.onProgress?.(position);
          return writer.write(bytes, position);
        },
      });
      await writer.close();
    } catch (error) {
      await writer.abort();
      throw error;
    }
  }

  const removeUnused = (paths: (string | null)[]) =>
    files.withLock(LOCK, 'exclusive', async () => {
      // From the store itself, since news of another tab's import may still be on its way.
      const tracks = (await records.read('tracks')) as Track[];
      const used = new Set(tracks.flatMap(pathsOf));
      for (const path of paths) if (path && !used.has(path)) await files.remove(path);
    });

  return {
    removeUnused,

    async list(): Promise<string[]> {
      const inside = async (folder: string) => (await files.list(folder)).map((name) => `${folder}/${name}`);
      return [...(await inside(TRACKS)), ...(await inside(COVERS))];
    },

    /** Stores the audio and its cover, then runs `record`. If any of that fails, the files go again. */
    async keep<T>(
      examined: Examined,
      fileUri: string,
      transfer: Transfer,
      record: (stored: Stored) => Promise<T>,
    ) {
      const { cover, rewrite, source } = examined;
      const coverUri = cover && `${COVERS}/${idFromHash(await sha256(cover.bytes))}.${cover.extension}`;
      try {
        return await files.withLock(LOCK, 'shared', async () => {
          await storeOnce(fileUri, rewrite ? null : source.size, () =>
            storeAudio(examined, fileUri, transfer),
          );
          if (coverUri)
            await storeOnce(coverUri, cover.bytes.length, () => files.write(coverUri, cover.bytes));
          throwIfAborted(transfer.signal);
          return record({ fileUri, coverUri });
        });
      } catch (error) {
        // What cannot be removed now is swept up after the next start.
        await removeUnused([fileUri, coverUri]).catch(() => undefined);
        throw error;
      }
    },
  };
}

export const pathsOf = ({ fileUri, coverUri }: Stored): string[] =>
  coverUri ? [fileUri, coverUri] : [fileUri];

export type TrackFiles = ReturnType<typeof createTrackFiles>;
