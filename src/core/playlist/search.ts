import type { Playlist } from '../../types/playlist';
import { createCache } from '../../utils/cache';
import { searchableText, searchWords } from '../../utils/text';
import { resolveEntries, type Music } from './resolve';
import type { Shelf } from './shelves';

interface Indexed {
  playlist: Playlist;
  program: Shelf['program'];
  key: string;
  songs: { title: string; key: string }[];
}

export interface PlaylistMatch {
  playlist: Playlist;
  /** The song that matched, when the name alone did not. */
  song?: string;
  /** On the first of each shelf, once a release is listed. */
  heading?: string;
  /** For a format whose class is listed too. */
  isUnderClass: boolean;
}

const cached = createCache<Pick<Indexed, 'key' | 'songs'>>();

// A format is a new object whenever its parent changes, so the other playlists are not among the inputs.
const wordsOf = (playlist: Playlist, music: Music) =>
  cached(playlist, [music.tracks, music.songChoices, music.songNames], () => ({
    key: searchableText(playlist.name),
    songs: resolveEntries(playlist, music).map(({ title }) => ({ title, key: searchableText(title) })),
  }));

export const indexPlaylists = (shelves: readonly Shelf[], tables: Music): Indexed[] =>
  shelves.flatMap(({ program, playlists }) =>
    playlists.map((playlist) => ({ playlist, program, ...wordsOf(playlist, tables) })),
  );

export function findPlaylists(index: readonly Indexed[], query: string, archived: boolean): PlaylistMatch[] {
  const words = searchWords(query);
  const found = index.flatMap(({ playlist, program, key, songs }) => {
    if (playlist.archived !== archived) return [];
    const rest = words.filter((word) => !key.includes(word));
    const song =
      rest.length > 0 ? songs.find((each) => rest.every((word) => each.key.includes(word))) : undefined;
    return song || rest.length === 0 ? { playlist, program, song: song?.title } : [];
  });
  const ids = new Set<string | null>(found.map(({ playlist }) => playlist.id));
  const hasReleases = found.some(({ program }) => program !== null);
  return found.map(({ playlist, program, song }, at) => ({
    playlist,
    song,
    heading: hasReleases && program !== found[at - 1]?.program ? (program ?? 'Your classes') : undefined,
    isUnderClass: ids.has(playlist.parentId),
  }));
}
