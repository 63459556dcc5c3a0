import type { PlaylistEntry } from '../../types/playlist';
import type { Tables } from '../../types/records';
import type { Song, Track } from '../../types/track';
import { searchKey } from '../../utils/text';

const TOLERANCE_MS = 2000;

// Records never change in place, and an import asks again after every file.
const keys = new WeakMap<Song, string>();

function keyOf(song: Song): string {
  let key = keys.get(song);
  if (key === undefined) keys.set(song, (key = `${searchKey(song.title)}\n${searchKey(song.artist)}`));
  return key;
}

function bestOf(song: Song, namesakes: Track[]): Track[] {
  const distance = (track: Track) => Math.abs(Math.round(track.durationMs) - song.durationMs);
  const near = namesakes.filter((track) => distance(track) <= TOLERANCE_MS);
  const playable = near.filter((track) => !track.missing);
  const candidates = playable.length > 0 ? playable : near;
  const least = Math.min(...candidates.map(distance));
  return candidates.filter((track) => distance(track) === least);
}

/** For each song, the library's best matches: none, one, or several that are equally good. */
export function findMatches(songs: readonly Song[], library: Iterable<Track>): Track[][] {
  const namesakes = new Map<string, Track[]>(songs.map((song) => [keyOf(song), []]));
  for (const track of library) namesakes.get(keyOf(track))?.push(track);
  return songs.map((song) => bestOf(song, namesakes.get(keyOf(song)) ?? []));
}

const isWaiting = (entry: PlaylistEntry) => entry.trackId === null && entry.parentEntryId === null;

/** The received entries that still have no track, each with its best matches in the library. */
export function waitingMatches({ playlists, tracks }: Pick<Tables, 'playlists' | 'tracks'>) {
  const waiting = [...playlists.values()].flatMap((playlist) => playlist.entries.filter(isWaiting));
  const matches = waiting.length > 0 ? findMatches(waiting, tracks.values()) : [];
  return waiting.map((entry, index) => ({ entry, matches: matches[index] }));
}
