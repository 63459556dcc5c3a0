import { z } from 'zod';
import { releaseFolder } from '../../core/release/identity';
import { largeFilesOf, roleOf, withoutVideo, withSteps } from '../../core/release/largeFiles';
import { playlistsOf, tracksOnlyIn } from '../../core/release/playlists';
import type { Release } from '../../types/release';
import { UserError } from '../../utils/errors';
import { createDeletion } from '../deletions';
import { removeSpare } from '../recovery/spares';
import type { Needs } from './needs';
import { forgetRelease, putRelease } from './records';

const extentSchema = z.object({
  /** Also hides its playlists, and removes the tracks that only it brought. */
  withMusic: z.boolean(),
  /** Also removes the tracks that it may have brought. */
  withDoubtful: z.boolean().optional(),
});
type Extent = z.infer<typeof extentSchema>;

export function refuseIfItsClassRuns({ db, liveClass }: Needs, release: Release): void {
  const playingId = liveClass.running.getState()?.playlistId;
  if (playlistsOf(release, db.tables.getState().playlists).some(({ id }) => id === playingId))
    throw new UserError('Its class is running. End it first.');
}

/** Deletes videos and releases from this device alone. */
export function createReleaseRemoval(needs: Needs) {
  const { db, files, library } = needs;
  const releaseOf = (id: string) => db.tables.getState().releases.get(id);

  const tracksLeaving = (release: Release, { withMusic, withDoubtful }: Extent) =>
    (withMusic ? tracksOnlyIn(release, db.tables.getState()) : [])
      .filter((track) => track.cameWithRelease ?? withDoubtful)
      .map(({ id }) => id);

  /** A large file in its folder that it does not use is another release's, or waits to be taken back in. */
  async function removeFiles(release: Release) {
    await library.removeUnused(largeFilesOf(release).flatMap(withSteps), [release.id]);
    const folder = releaseFolder(release.id);
    const rest = (await files.list(folder)).map((name) => `${folder}/${name}`);
    const others = rest.filter(roleOf).flatMap(withSteps);
    const own = others.length > 0 ? rest.filter((path) => !others.includes(path)) : [folder];
    for (const path of own) await files.remove(path);
  }

  const deleteRelease = createDeletion(needs, {
    name: 'releases',
    schema: extentSchema.extend({ id: z.string(), importedAt: z.string() }),
    stillStands: ({ id, importedAt }) => (releaseOf(id)?.importedAt ?? importedAt) === importedAt,
    async carryOut({ id, ...extent }) {
      const release = releaseOf(id);
      if (release) {
        await removeFiles(release);
        await library.removeTracks(tracksLeaving(release, extent));
      }
      const stored = await db.writeEvenIfFull(
        (batch, tables) => release && forgetRelease(batch, tables, release, extent.withMusic),
      );
      await removeSpare(files, 'releases', id);
      return stored;
    },
  });

  async function removeVideo(releaseId: string): Promise<void> {
    const videoUri = releaseOf(releaseId)?.videoUri;
    if (!videoUri) return;
    await library.removeUnused(withSteps(videoUri), [releaseId]);
    await db.writeEvenIfFull((batch, tables) => {
      const release = tables.releases.get(releaseId);
      if (release?.videoUri === videoUri) putRelease(batch, tables, withoutVideo(release));
    });
  }

  /** After a "Delete video" that a kill or a full disk cut short, or a phone's backup, which leaves videos out. */
  async function forgetMissingVideos() {
    for (const { id, videoUri } of db.tables.getState().releases.values()) {
      if (videoUri !== null && (await files.sizeOf(videoUri)) === null) await removeVideo(id);
    }
  }
  forgetMissingVideos().catch(needs.diagnostics.report);

  return {
    removeVideo,

    /** All that the user typed stays, and returns with the release. */
    async remove(releaseId: string, extent: Extent): Promise<void> {
      const release = releaseOf(releaseId);
      if (!release) return;
      if (db.tables.getState().unfinishedImports.get(releaseId)?.undone === false)
        throw new UserError('Files are being added to it. Cancel that first.');
      if (extent.withMusic) refuseIfItsClassRuns(needs, release);
      library.refuseIfInClass(tracksLeaving(release, extent));
      await deleteRelease({ id: releaseId, importedAt: release.importedAt, ...extent });
    },
  };
}
