import type { Tables } from '../../types/records';
import { naturalOrder } from '../../utils/text';
import { resolveEntries, type Music } from '../playlist/resolve';
import { releaseTitle } from '../release/identity';

/** The names of the playlists and releases that hold any of these tracks. */
export function usersOf(trackIds: readonly string[], tables: Music & Pick<Tables, 'releases'>) {
  const ids = new Set<string | null>(trackIds);
  const holdsOne = (items: { trackId: string | null }[]) => items.some(({ trackId }) => ids.has(trackId));
  return {
    playlists: [...tables.playlists.values()]
      .filter((playlist) => holdsOne(resolveEntries(playlist, tables)))
      .map(({ name }) => name)
      .sort(naturalOrder),
    releases: [...tables.releases.values()]
      .filter(({ tracks }) => holdsOne(tracks))
      .map(releaseTitle)
      .sort(naturalOrder),
  };
}
