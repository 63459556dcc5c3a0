import type { Track } from '../../types/track';
import type { CommonNeeds } from '../needs';
import { pathsOf, type TrackFiles } from './trackFiles';

/** Keeps the records and the files in step. */
export function createUpkeep(
  { db, files }: Pick<CommonNeeds, 'db' | 'files'>,
  trackFiles: TrackFiles,
  report: (error: unknown) => void,
) {
  /** Gives those of the tracks whose file is gone or empty, and brings each one's `missing` up to date. */
  async function checkFiles(trackIds: readonly string[]): Promise<string[]> {
    const { tracks } = db.tables.getState();
    const checked = await Promise.all(
      [...new Set(trackIds)]
        .flatMap((id) => tracks.get(id) ?? [])
        .map(async (track) => ({ track, missing: !(await files.sizeOf(track.fileUri)) })),
    );
    const changed = checked.filter(({ track, missing }) => track.missing !== missing);
    if (changed.length > 0) {
      // A class needs the answer even when the disk is too full to save it.
      await db
        .write((batch, latest) => {
          for (const { track, missing } of changed) {
            if (latest.tracks.get(track.id) === track) batch.keep('tracks', { ...track, missing });
          }
        })
        .catch(report);
    }
    return checked.filter(({ missing }) => missing).map(({ track }) => track.id);
  }

  let tidying: Promise<void> | null = null;
  let swept = false;

  async function compareWithFiles() {
    const present = new Set(await trackFiles.list());
    const tracks = [...db.tables.getState().tracks.values()];
    const doubtful = tracks.filter(({ missing, fileUri }) => missing === present.has(fileUri));
    await checkFiles(doubtful.map(({ id }) => id));
    // Only once: later, a running class may be playing a file that its track has exchanged for another.
    if (swept) return;
    swept = true;
    for (const path of tracks.flatMap(pathsOf)) present.delete(path);
    if (present.size > 0) await trackFiles.removeUnused([...present]);
  }

  return {
    checkFiles,

    /** Marks tracks whose files have gone, and removes the files that an interrupted import or delete left. */
    tidyUp: (): Promise<void> =>
      (tidying ??= compareWithFiles()
        .catch(report)
        .finally(() => (tidying = null))),

    /** Playlists keep their entries, as missing, and have them back when the music is imported again. */
    async removeTracks(trackIds: readonly string[]): Promise<void> {
      const removed = await db.write((batch, { tracks }): Track[] => {
        trackIds.forEach((id) => batch.forget('tracks', id));
        return trackIds.flatMap((id) => tracks.get(id) ?? []);
      });
      await trackFiles.removeUnused(removed.flatMap(pathsOf)).catch(report);
    },
  };
}
