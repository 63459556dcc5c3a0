import type { PlaylistEntry } from '../../types/playlist';
import type { Tables } from '../../types/records';
import type { Song, Track } from '../../types/track';
import { searchKey } from '../../utils/text';
import { isPlaceholderTitle, readTrackName } from '../release/fileNames';

const TOLERANCE_MS = 2000;

type Named = Song & Pick<PlaylistEntry, 'trackId'>;
type Library = Pick<Tables, 'tracks' | 'songChoices'>;

// Records and tables never change in place, and an import asks again after every file.
const names = new WeakMap<Song, string>();
const indexes = new WeakMap<Tables['tracks'], Map<string, Track[]>>();

function nameOf(song: Song): string {
  let name = names.get(song);
  if (name === undefined) names.set(song, (name = `${searchKey(song.title)}\n${searchKey(song.artist)}`));
  return name;
}

function indexOf(tracks: Tables['tracks']): Map<string, Track[]> {
  const index = new Map<string, Track[]>();
  for (const track of tracks.values()) {
    if (!index.get(nameOf(track))?.push(track)) index.set(nameOf(track), [track]);
  }
  indexes.set(tracks, index);
  return index;
}

/** Without an artist, "Track 01" names no song, and nor does the file name "01 Track 01". */
const isNameless = ({ title, artist }: Song) => !artist && isPlaceholderTitle(readTrackName(title).title);

const apartMs = (a: Song, b: Song) => Math.abs(Math.round(a.durationMs) - Math.round(b.durationMs));

export const songKey = (song: Song): string => `${nameOf(song)}\n${Math.round(song.durationMs)}`;

export const isSameSong = (a: Named, b: Named): boolean =>
  (a.trackId !== null && a.trackId === b.trackId) ||
  (nameOf(a) === nameOf(b) && apartMs(a, b) <= TOLERANCE_MS && !isNameless(a));

/** The library's best matches by name and length: none, one, or several that are equally good. */
export function matchesOf(song: Song, tracks: Tables['tracks']): Track[] {
  const namesakes = (indexes.get(tracks) ?? indexOf(tracks)).get(nameOf(song));
  if (!namesakes || isNameless(song)) return [];
  const near = namesakes.filter((track) => apartMs(track, song) <= TOLERANCE_MS);
  const playable = near.filter((track) => !track.missing);
  const candidates = playable.length > 0 ? playable : near;
  const least = Math.min(...candidates.map((track) => apartMs(track, song)));
  return candidates.filter((track) => apartMs(track, song) === least);
}

/** The entry's own track, or else the one chosen for its song, if that can play. */
function settledTrack(entry: Named, { tracks, songChoices }: Library): Track | undefined {
  const own = tracks.get(entry.trackId ?? '');
  if (own && !own.missing) return own;
  const chosen = tracks.get(songChoices.get(songKey(entry))?.trackId ?? '');
  return chosen?.missing ? undefined : chosen;
}

/** The track that plays an entry on this device. Its file is gone only if no other would do. */
export function trackFor(entry: Named, library: Library): Track | undefined {
  const settled = settledTrack(entry, library);
  if (settled) return settled;
  const matches = matchesOf(entry, library.tracks);
  const match = matches.length === 1 ? matches[0] : undefined;
  return match?.missing === false ? match : (library.tracks.get(entry.trackId ?? '') ?? match);
}

/** The songs in playlists that only their name can find, and for which no track has been chosen yet. */
export function unsettledSongs(
  tables: Library & Pick<Tables, 'playlists'>,
): { song: Song; matches: Track[] }[] {
  const songs = new Map<string, Song>();
  for (const { entries } of tables.playlists.values()) {
    for (const entry of entries) if (!settledTrack(entry, tables)) songs.set(songKey(entry), entry);
  }
  return [...songs.values()]
    .map((song) => ({ song, matches: matchesOf(song, tables.tracks) }))
    .filter(({ matches }) => matches.some((track) => !track.missing));
}
