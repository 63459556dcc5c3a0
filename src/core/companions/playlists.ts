import type { ListedPlaylist } from '../../types/companions';
import type { Playlist } from '../../types/playlist';
import { naturalOrder } from '../../utils/text';
import { resolveEntries, type Music } from '../playlist/resolve';
import { favouritesOf } from '../playlist/shortlist';
import { summarise } from '../playlist/summary';
import { lastClasses, type PastClasses } from '../playlist/taught';
import { APP_PREFIX } from '../share/links';

const WIDGET_COUNT = 4;
/** Keeps a message to the watch well under its limit of 64 KB. */
const WATCH_COUNT = 60;

export const CLASS_LINK = `${APP_PREFIX}play`;
export const playLink = (playlistId: string): string => `${CLASS_LINK}/${encodeURIComponent(playlistId)}`;

export const EMPTY_WIDGET = {
  title: 'No favourites yet',
  text: 'Make a playlist a favourite to start it from here.',
};

function listed(playlist: Playlist, music: Music): ListedPlaylist {
  const { size, missingCount } = summarise(playlist, resolveEntries(playlist, music));
  return {
    id: playlist.id,
    name: playlist.name,
    detail: missingCount > 0 ? `${missingCount} missing · ${size}` : size,
  };
}

export const widgetPlaylists = (music: Music): ListedPlaylist[] =>
  favouritesOf(music.playlists.values())
    .slice(0, WIDGET_COUNT)
    .map((playlist) => listed(playlist, music));

/** Favourites, then the last taught, then the rest by name. */
export function watchPlaylists(music: Music & PastClasses): ListedPlaylist[] {
  const byName = [...music.playlists.values()].sort((a, b) => naturalOrder(a.name, b.name));
  const taught = lastClasses(music).playlistIds.flatMap((id) => music.playlists.get(id) ?? []);
  return [...new Set([...favouritesOf(byName), ...taught, ...byName])]
    .filter((playlist) => !playlist.archived && playlist.entries.length > 0)
    .slice(0, WATCH_COUNT)
    .map((playlist) => listed(playlist, music));
}
