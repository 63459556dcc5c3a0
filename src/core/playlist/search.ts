import type { Playlist } from '../../types/playlist';
import { naturalOrder, searchableText, searchWords } from '../../utils/text';
import { resolveEntries, type Music } from './resolve';

interface Indexed {
  playlist: Playlist;
  key: string;
  songs: { title: string; key: string }[];
}

export interface PlaylistMatch {
  playlist: Playlist;
  /** The song that matched, when the name alone did not. */
  song?: string;
}

export const indexPlaylists = (tables: Music): Indexed[] =>
  [...tables.playlists.values()]
    .sort((a, b) => naturalOrder(a.name, b.name))
    .map((playlist) => ({
      playlist,
      key: searchableText(playlist.name),
      songs: resolveEntries(playlist, tables).map(({ title }) => ({ title, key: searchableText(title) })),
    }));

export function findPlaylists(index: readonly Indexed[], query: string, archived: boolean): PlaylistMatch[] {
  const words = searchWords(query);
  return index.flatMap(({ playlist, key, songs }): PlaylistMatch[] => {
    if (playlist.archived !== archived) return [];
    const rest = words.filter((word) => !key.includes(word));
    if (rest.length === 0) return [{ playlist }];
    const song = songs.find((each) => rest.every((word) => each.key.includes(word)));
    return song ? [{ playlist, song: song.title }] : [];
  });
}
