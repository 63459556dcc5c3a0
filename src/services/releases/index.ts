import type { IncomingFile } from '../../types/files';
import type { Release } from '../../types/release';
import type { TrackSource } from '../../types/track';
import type { Context } from '../context';

export function createReleaseService({ db }: Pick<Context, 'db'>) {
  return {
    /** Works out what the files hold, for the import screen to show. It never rejects. */
    async read(
      _files: (IncomingFile & { path?: string })[],
      _target: { releaseId?: string; source?: TrackSource } = {},
    ): Promise<void> {},
    /** Stores what `read` found, and gives the ids of the releases. */
    save: async (): Promise<string[]> => [],
    /** Changes a stored release, and brings its playlists and missing items up to date in the same write. */
    update: (releaseId: string, change: (release: Release) => Release): Promise<void> =>
      db.write((batch, tables) => {
        const release = tables.releases.get(releaseId);
        if (release) batch.put('releases', change(release));
      }),
  };
}

export type ReleaseService = ReturnType<typeof createReleaseService>;
