import type { Release } from '../../types/release';
import { createImporter } from './importer';
import type { Needs } from './needs';
import { putRelease, refreshReleases } from './records';
import { createRemoval } from './removal';
import { createStorage } from './storage';
import { undoKilledImports } from './unfinished';

export function createReleaseService(needs: Needs) {
  const { db, diagnostics, picker } = needs;
  const storage = createStorage(needs);
  void storage.sweep();
  undoKilledImports(needs, storage).catch(diagnostics.report);

  const refresh = () => void db.writeEvenIfFull(refreshReleases).catch(diagnostics.report);
  refresh();
  db.tables.subscribe((tables, before) => {
    if (tables.tracks !== before.tracks || tables.playlistEdits !== before.playlistEdits) refresh();
  });

  async function update(releaseId: string, change: (release: Release) => Release): Promise<void> {
    await db.write((batch, tables) => {
      const release = tables.releases.get(releaseId);
      if (release) putRelease(batch, tables, change(release));
    });
    await storage.removeReplaced();
  }

  return {
    ...createImporter(needs, storage),
    ...createRemoval(needs),
    pick: (what: 'files' | 'folder') => (what === 'files' ? picker.pickFiles('any') : picker.pickFolder()),

    /** Changes a stored release, and brings its playlists and missing items up to date in the same write. */
    update,

    stopAwaiting: (releaseId: string) => db.write((batch) => batch.forget('awaitedReleases', releaseId)),

    dismissKilledImport: (releaseId: string) =>
      db.writeEvenIfFull((batch) => batch.forget('unfinishedImports', releaseId)),
  };
}

export type ReleaseService = ReturnType<typeof createReleaseService>;
