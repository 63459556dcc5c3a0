import type { Playlist } from '../../types/playlist';
import { naturalOrder } from '../../utils/text';
import { isAuthored, oldestFirst } from '../sync/stamps';
import { shelvesOf, type Shelving } from './shelves';
import { lastClasses, type PastClasses } from './taught';

const RECENT_COUNT = 4;

export const favouritesOf = (all: Iterable<Playlist>): Playlist[] =>
  [...all]
    .filter((playlist) => playlist.favourite && !playlist.archived)
    .sort((a, b) => naturalOrder(a.name, b.name));

/** What Start shows. No playlist is in two of the lists. */
export function shortlistsOf(tables: Shelving & PastClasses) {
  const { playlists } = tables;
  const [own, ...programs] = shelvesOf(tables).map((shelf) => shelf.playlists);
  const isListed = ({ favourite, archived }: Playlist) => !favourite && !archived;

  const taught = lastClasses(tables).playlistIds.flatMap((id) => playlists.get(id) ?? []);
  const edited = [...own, ...programs.flat().filter(isAuthored)].sort(oldestFirst).reverse();
  const recents = [...new Set([...taught, ...edited])].filter(isListed).slice(0, RECENT_COUNT);
  const newestReleases = programs
    .map(([newest]) => newest)
    .filter((playlist) => isListed(playlist) && !recents.includes(playlist));
  return { favourites: favouritesOf(playlists.values()), recents, newestReleases };
}
