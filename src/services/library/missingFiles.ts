import type { Diagnostics } from '../diagnostics';
import type { CommonNeeds } from '../needs';
import { pathsIn, TRACKS } from './trackFiles';

type Needs = Pick<CommonNeeds, 'db' | 'files'> & { diagnostics: Pick<Diagnostics, 'report'> };

export function createFileChecks({ db, files, diagnostics }: Needs) {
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
        .catch(diagnostics.report);
    }
    return checked.filter(({ missing }) => missing).map(({ track }) => track.id);
  }

  async function checkAllFiles() {
    const present = new Set(await pathsIn(files, TRACKS));
    const tracks = [...db.tables.getState().tracks.values()];
    const doubtful = tracks.filter(({ missing, fileUri }) => missing === present.has(fileUri));
    await checkFiles(doubtful.map(({ id }) => id));
  }

  return { checkFiles, checkAllFiles: (): Promise<void> => checkAllFiles().catch(diagnostics.report) };
}
