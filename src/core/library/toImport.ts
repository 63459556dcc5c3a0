import type { Tables } from '../../types/records';
import type { Song } from '../../types/track';
import { naturalOrder } from '../../utils/text';
import type { Music } from '../playlist/resolve';
import { classPlaylistId, releaseTitle } from '../release/identity';
import { songKey, trackFor } from './match';

/** The releases that a backup named, and the other songs that playlists name, which this device lacks. */
export function stillToImport(music: Music, awaited: Tables['awaitedReleases']) {
  const releases = [...awaited.values()].sort((a, b) => naturalOrder(releaseTitle(a), releaseTitle(b)));
  const comeWithThem = new Set(releases.map(({ id }) => classPlaylistId(id)));
  const songs = new Map<string, Song>();
  for (const playlist of music.playlists.values()) {
    if (comeWithThem.has(playlist.parentId ?? playlist.id)) continue;
    for (const entry of playlist.entries) {
      if (entry.parentEntryId === null && !trackFor(entry, music)) songs.set(songKey(entry), entry);
    }
  }
  return { releases, songs: [...songs.values()].sort((a, b) => naturalOrder(a.title, b.title)) };
}
