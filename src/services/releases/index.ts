import { NOT_PLACED } from '../../core/release/create';
import { tracksOnlyIn } from '../../core/release/playlists';
import type { Release } from '../../types/release';
import { createImporter } from './importer';
import type { Needs } from './needs';
import { forgetRelease, putRelease, refreshReleases } from './records';
import { createStorage } from './storage';

export function createReleaseService(needs: Needs) {
  const { db, diagnostics, library, picker } = needs;
  const storage = createStorage(needs);
  void storage.sweep();

  const refresh = () => void db.write(refreshReleases).catch(diagnostics.report);
  refresh();
  db.tables.subscribe((tables, before) => {
    if (tables.tracks !== before.tracks || tables.playlistEdits !== before.playlistEdits) refresh();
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

    stopAwaiting: (releaseId: string) => db.write((batch) => batch.forget('awaitedReleases', releaseId)),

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
     * Frees this device alone. `withMusic` also hides its playlists and removes the tracks that only it brought,
     * and `withDoubtful` those that it may have brought. All that the user typed returns with the release.
     */
    async remove(
      releaseId: string,
      { withMusic, withDoubtful }: { withMusic: boolean; withDoubtful?: boolean },
    ): Promise<void> {
      const unused = await db.write((batch, tables) => {
        const release = tables.releases.get(releaseId);
        if (!release) return [];
        const leaving = (withMusic ? tracksOnlyIn(release, tables) : [])
          .filter((track) => track.cameWithRelease ?? withDoubtful)
          .map(({ id }) => id);
        forgetRelease(batch, tables, release, withMusic);
        return leaving;
      });
      await storage.tidy(releaseId);
      await library.removeTracks(unused);
    },
  };
}

export type ReleaseService = ReturnType<typeof createReleaseService>;
