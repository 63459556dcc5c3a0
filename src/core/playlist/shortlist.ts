import type { Playlist } from '../../types/playlist';
import { naturalOrder } from '../../utils/text';

const RECENT_COUNT = 4;

export const favouritesOf = (all: Iterable<Playlist>): Playlist[] =>
  [...all]
    .filter((playlist) => playlist.favourite && !playlist.archived)
    .sort((a, b) => naturalOrder(a.name, b.name));

/** The last taught, then the last edited, without favourites. */
export function recentsOf(all: ReadonlyMap<string, Playlist>, taughtIds: readonly string[]): Playlist[] {
  const taught = taughtIds.flatMap((id) => all.get(id) ?? []);
  const edited = [...all.values()].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  return [...new Set([...taught, ...edited])]
    .filter((playlist) => !playlist.favourite && !playlist.archived)
    .slice(0, RECENT_COUNT);
}
