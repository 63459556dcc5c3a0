import type { Release } from '../../types/release';
import { createImporter } from './importer';
import type { Needs } from './needs';
import { putRelease, refreshReleases } from './records';
import { createReleaseRemoval } from './removal';
import { createRenaming } from './renaming';
import { createStorage } from './storage';
import { undoKilledImports } from './unfinished';

export function createReleaseService(needs: Needs) {
  const { db, files, diagnostics, picker } = needs;
  const storage = createStorage(needs);
  void storage.sweep();
  undoKilledImports(needs, storage).catch(diagnostics.report);

  const refresh = () => void db.writeEvenIfFull(refreshReleases).catch(diagnostics.report);
  refresh();
  markMissingMixes().catch(diagnostics.report);
  db.tables.subscribe((tables, before) => {
    if (tables.releases !== before.releases) markMissingMixes().catch(diagnostics.report);
    if ((['tracks', 'playlistEdits', 'forwards'] as const).some((name) => tables[name] !== before[name]))
      refresh();
  });

  async function update(releaseId: string, change: (release: Release) => Release): Promise<void> {
    await db.write((batch, tables) => {
      const release = tables.releases.get(releaseId);
      if (release) putRelease(batch, tables, change(release));
    });
    await storage.removeReplaced();
  }

  async function markMissingMixes() {
    for (const { id, mixUris, lacksMix: marked = false } of db.tables.getState().releases.values()) {
      const lacksMix = (await Promise.all(mixUris.map(files.sizeOf))).includes(null);
      if (lacksMix !== marked) await update(id, (release) => ({ ...release, lacksMix }));
    }
  }

  return {
    ...createImporter(needs, storage),
    ...createReleaseRemoval(needs),
    ...createRenaming(needs),
    pick: (what: 'files' | 'folder') => (what === 'files' ? picker.pickFiles('any') : picker.pickFolder()),

    /** Changes a stored release, and brings its playlists and missing items up to date in the same write. */
    update,

    stopAwaiting: (releaseId: string) => db.write((batch) => batch.forget('awaitedReleases', releaseId)),

    dismissKilledImport: (releaseId: string) =>
      db.writeEvenIfFull((batch) => batch.forget('unfinishedImports', releaseId)),
  };
}

export type ReleaseService = ReturnType<typeof createReleaseService>;
