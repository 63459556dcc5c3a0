import { z } from 'zod';
import { namesOf } from '../../core/library/songs';
import type { Track } from '../../types/track';
import { UserError } from '../../utils/errors';
import { createDeletion, type DeletionNeeds } from '../deletions';
import type { CommonNeeds } from '../needs';
import { pathsOf, type TrackFiles } from './trackFiles';

export type TrackRemovalNeeds = DeletionNeeds &
  Pick<CommonNeeds, 'db'> & { liveClass: { usesTrack(trackId: string): boolean } };

export function createTrackRemoval(needs: TrackRemovalNeeds, trackFiles: TrackFiles) {
  const { db, files, liveClass } = needs;
  const tracksOf = (ids: readonly string[]): Track[] =>
    ids.flatMap((id) => db.tables.getState().tracks.get(id) ?? []);

  const deleteTracks = createDeletion(needs, {
    name: 'tracks',
    schema: z.array(z.string()).readonly(),
    async carryOut(ids) {
      await trackFiles.removeUnused(tracksOf(ids).flatMap(pathsOf), ids);
      return db.writeEvenIfFull((batch) => ids.forEach((id) => batch.forget('tracks', id)));
    },
    async stillStands(ids) {
      const sizes = await Promise.all(
        tracksOf(ids)
          .flatMap(pathsOf)
          .map((path) => files.sizeOf(path)),
      );
      return sizes.includes(null);
    },
  });

  function refuseIfInClass(trackIds: readonly string[]): void {
    const playing = tracksOf(trackIds).find(({ id }) => liveClass.usesTrack(id));
    if (!playing) return;
    const { title } = namesOf(playing, db.tables.getState());
    throw new UserError(`“${title}” is in the class that is running. End the class first.`);
  }

  return {
    refuseIfInClass,

    /** Playlists keep their entries, as missing, and have them back when the music is imported again. */
    async removeTracks(trackIds: readonly string[]): Promise<void> {
      refuseIfInClass(trackIds);
      if (trackIds.length > 0) await deleteTracks(trackIds);
    },
  };
}
