import { NOT_ANALYSED } from '../../core/library/songs';
import { largeFilesOf, withSteps } from '../../core/release/largeFiles';
import type { Batch } from '../../database/batch';
import type { FileStore, Transfer } from '../../ports/library';
import type { Tables } from '../../types/records';
import { trackSchema, type Track } from '../../types/track';
import { throwIfAborted } from '../../utils/transfer';
import type { CommonNeeds } from '../needs';
import { writeWhole } from '../wholeFiles';
import type { Examined } from './examine';
import { idFromHash } from './fingerprint';

export const TRACKS = 'tracks';
export const COVERS = 'covers';
/** Shared from storing a file until its record is written; exclusive while unused files are removed. */
const LOCK = 'library';

export type Stored = Pick<Track, 'fileUri' | 'coverUri'>;

/** The library's files, each named after its content. */
export function createTrackFiles({
  db,
  files,
  records,
  sha256,
}: Pick<CommonNeeds, 'db' | 'files' | 'records' | 'sha256'>) {
  const storeOnce = (path: string, size: number | null, store: () => Promise<void>) =>
    files.withLock(path, 'exclusive', async () => {
      const present = await files.sizeOf(path);
      // A new file counts as half made until its track is recorded.
      if (!present) await db.write((batch) => batch.keep('leftovers', { id: path }));
      if (!present || present !== (size ?? present)) await store();
    });

  function storeAudio({ file, rewrite }: Examined, path: string, transfer: Transfer) {
    if (!rewrite) return files.copyIn(file, path, transfer);
    return writeWhole(files, path, (writer) =>
      rewrite({
        write(bytes, position = 0) {
          transfer.onProgress?.(position);
          return writer.write(bytes, position);
        },
      }),
    );
  }

  async function pathsInUse(leaving: ReadonlySet<string>): Promise<Set<string>> {
    const stored = (await records.read('tracks')) as (Partial<Track> | null)[];
    const { tracks, releases } = db.tables.getState();
    const users = [...tracks.values()];
    // News of another tab's import may still be on its way.
    for (const record of stored.filter((each) => !tracks.has(each?.id ?? ''))) {
      const track = trackSchema.safeParse(record).data;
      if (track && (await files.sizeOf(track.fileUri))) users.push(track);
    }
    const stays = ({ id }: { id: string }) => !leaving.has(id);
    return new Set([
      ...users.filter(stays).flatMap(pathsOf),
      ...[...releases.values()].filter(stays).flatMap(largeFilesOf).flatMap(withSteps),
    ]);
  }

  /** Removes those of the files that no track or release uses, apart from the ones whose ids are `leaving`. */
  const removeUnused = (paths: readonly string[], leaving: readonly string[] = []) =>
    files.withLock(LOCK, 'exclusive', async () => {
      const used = await pathsInUse(new Set(leaving));
      const unused = [...new Set(paths)].filter((path) => !used.has(path));
      const analyses = unused.filter((path) => path.startsWith(`${TRACKS}/`)).map(analysisPathOf);
      await Promise.all([...unused, ...analyses].map((path) => files.remove(path)));
    });

  /** Removes the files that are on record as half made or replaced. */
  async function removeLeftovers(chosen: (path: string) => boolean = () => true): Promise<void> {
    const paths = [...db.tables.getState().leftovers.keys()].filter(chosen);
    if (paths.length === 0) return;
    await removeUnused(paths);
    await db.writeEvenIfFull((batch) => paths.forEach((path) => batch.forget('leftovers', path)));
  }

  return {
    removeUnused,
    removeLeftovers,
    storeAudio,

    /** Moves in files that the app made, then runs `record`. They count as half made until that says otherwise. */
    takeFiles: <T>(moves: readonly { from: string; to: string }[], record: () => Promise<T>): Promise<T> =>
      files.withLock(LOCK, 'shared', async () => {
        await db.write((batch) => moves.forEach(({ to }) => batch.keep('leftovers', { id: to })));
        for (const { from, to } of moves) await files.move(from, to);
        return record();
      }),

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
        // What cannot be removed now goes at the next start.
        await removeLeftovers((path) => path === fileUri || path === coverUri).catch(() => undefined);
        throw error;
      }
    },
  };
}

export const pathsOf = ({ fileUri, coverUri }: Stored): string[] =>
  coverUri ? [fileUri, coverUri] : [fileUri];

/** Stores a track. The files that it no longer uses go at the next start, since a class may be playing them. */
export function recordTrack(batch: Batch, { tracks, leftovers }: Tables, track: Track) {
  const before = tracks.get(track.id);
  const hasNewAudio = before && (before.missing || before.fileUri !== track.fileUri);
  if (track !== before) batch.keep('tracks', { ...track, ...(hasNewAudio && NOT_ANALYSED) });
  const used = pathsOf(track);
  for (const id of used) if (leftovers.has(id)) batch.forget('leftovers', id);
  for (const id of before ? pathsOf(before) : []) if (!used.includes(id)) batch.keep('leftovers', { id });
}

export const pathsIn = async (files: FileStore, folder: string): Promise<string[]> =>
  (await files.list(folder)).map((name) => `${folder}/${name}`);

export const analysisPathOf = (fileUri: string): string => `analyses/${fileUri.split('/').at(-1)}.json`;

export const idOfFile = (path: string): string => path.slice(TRACKS.length + 1).split('.')[0];

export type TrackFiles = ReturnType<typeof createTrackFiles>;
