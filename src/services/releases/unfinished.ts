import { releasesHolding } from '../../core/release/lookup';
import { unfinishedImportSchema, type UnfinishedImport } from '../../types/release';
import type { Needs } from './needs';
import type { ReleaseStorage } from './storage';

/** Removes what an import had copied before it stopped, unless something else has come to use it. */
export async function undoImport({ db, library, liveClass }: Needs, { paths, trackIds }: UnfinishedImport) {
  await library.removeUnused(paths);
  const { releases, tracks } = db.tables.getState();
  await library.removeTracks(
    trackIds.filter(
      (id) =>
        tracks.get(id)?.cameWithRelease &&
        releasesHolding(releases, id).length === 0 &&
        !liveClass.usesTrack(id),
    ),
  );
}

/** Undoes the imports that the app was killed in. Each stays on record until the user has read of it. */
export async function undoKilledImports(needs: Needs, storage: ReleaseStorage): Promise<void> {
  const { db, records } = needs;
  for (const { id } of db.tables.getState().unfinishedImports.values()) {
    await storage.whileChanging(id, async () => {
      // From the store itself: it may have been another tab's, which has only just finished.
      const killed = (await records.read('unfinishedImports'))
        .map((record) => unfinishedImportSchema.safeParse(record).data)
        .find((record) => record?.id === id && !record.undone);
      if (!killed) return;
      await undoImport(needs, killed);
      await db.writeEvenIfFull((batch) =>
        batch.keep('unfinishedImports', { ...killed, paths: [], trackIds: [], undone: true }),
      );
    });
  }
}
