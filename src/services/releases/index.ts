import { NOT_PLACED } from '../../core/release/create';
import { playlistsOf, tracksOnlyIn } from '../../core/release/playlists';
import type { Release } from '../../types/release';
import { createImporter } from './importer';
import type { Needs } from './needs';
import { absentPlaylists, putAbsentPlaylists, putRelease, refreshedReleases } from './records';
import { createStorage } from './storage';

export function createReleaseService(needs: Needs) {
  const { db, diagnostics, library, picker } = needs;
  const storage = createStorage(needs);
  void storage.sweep();

  const refreshMissingItems = () =>
    db
      .write((batch, tables) =>
        refreshedReleases(tables).forEach((release) => batch.put('releases', release)),
      )
      .catch(diagnostics.report);
  void refreshMissingItems();
  db.tables.subscribe((tables, before) => {
    if (tables.tracks !== before.tracks) void refreshMissingItems();
  });

  const update = (releaseId: string, change: (release: Release) => Release): Promise<void> =>
    db.write((batch, tables) => {
      const release = tables.releases.get(releaseId);
      if (release) putRelease(batch, tables, change(release));
    });

  return {
    ...createImporter(needs, storage),
    pick: (what: 'files' | 'folder') => (what === 'files' ? picker.pickFiles('any') : picker.pickFolder()),

    /** Changes a stored release, and brings its playlists and missing items up to date in the same write. */
    update,

    lacksPlaylists: (release: Release): boolean => absentPlaylists(release, db.tables.getState()).length > 0,

    restorePlaylists: (release: Release): Promise<void> =>
      db.write((batch, tables) => putAbsentPlaylists(batch, tables, release)),

    async removeVideo(releaseId: string): Promise<void> {
      await update(releaseId, (release) => ({
        ...release,
        videoUri: null,
        musicOnlyStream: null,
        tracks: release.tracks.map((track) => ({ ...track, ...NOT_PLACED })),
      }));
      await storage.tidy(releaseId);
    },

    /**
     * `withMusic` also removes its playlists, and the tracks that nothing else uses. The user's notes and
     * marks stay: other devices share them, and they return with the release.
     */
    async remove(releaseId: string, { withMusic }: { withMusic: boolean }): Promise<void> {
      const unused = await db.write((batch, tables) => {
        const release = tables.releases.get(releaseId);
        batch.remove('releases', releaseId);
        if (!release || !withMusic) return [];
        for (const { id } of playlistsOf(releaseId, tables.playlists)) batch.remove('playlists', id);
        return tracksOnlyIn(release, tables);
      });
      await storage.tidy(releaseId);
      await library.removeTracks(unused);
    },
  };
}

export type ReleaseService = ReturnType<typeof createReleaseService>;
