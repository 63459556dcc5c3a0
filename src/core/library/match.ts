import type { Tables } from '../../types/records';
import type { NamedSong, Names, Song, SongName, Track } from '../../types/track';
import { createCache } from '../../utils/cache';
import { searchKey } from '../../utils/text';
import { isPlaceholderTitle, readTrackName } from '../release/files/trackName';

/** Two files of one song differ in length by no more than this. */
export const SAME_LENGTH_MS = 2000;

export type Library = Pick<Tables, 'tracks' | 'songChoices' | 'songNames'>;

// Records and tables never change in place, and an import asks again after every file.
const names = new WeakMap<Names, string>();
const indexes = new WeakMap<object, Map<string, Track[]>>();
const cachedGroups = createCache<ReadonlyMap<string, NamedSong[]>>();
const NO_NAMES: Library['songNames'] = new Map();
const byTagsAlone = (library: Library): Library => ({ ...library, songNames: NO_NAMES });

function nameOf(song: Names): string {
  let name = names.get(song);
  if (name === undefined) names.set(song, (name = `${searchKey(song.title)}\n${searchKey(song.artist)}`));
  return name;
}

/** Tracks by name, kept for as long as `source` is. */
function indexOf(source: object, list: () => [Names, Track][]): Map<string, Track[]> {
  let index = indexes.get(source);
  if (index) return index;
  indexes.set(source, (index = new Map()));
  for (const [song, track] of list()) {
    if (!index.get(nameOf(song))?.push(track)) index.set(nameOf(song), [track]);
  }
  return index;
}

/** Without an artist, "Track 01" names no song, and nor does the file name "01 Track 01". */
export const isNameless = ({ title, artist }: Names) =>
  !artist && isPlaceholderTitle(readTrackName(title).title);

const apartMs = (a: Song, b: Song) => Math.abs(Math.round(a.durationMs) - Math.round(b.durationMs));

export const songKey = (song: Song): string => `${nameOf(song)}\n${Math.round(song.durationMs)}`;

export const isSameSong = (a: NamedSong, b: NamedSong): boolean =>
  (a.trackId !== null && a.trackId === b.trackId) ||
  (nameOf(a) === nameOf(b) && apartMs(a, b) <= SAME_LENGTH_MS && !isNameless(a));

/** The tracks that have this name in their tags, or by the user's correction. */
function namesakesOf(song: Song, library: Library): Track[] {
  const { tracks, songNames } = library;
  const corrections = recordsByTrack(songNames, library);
  const byTags = indexOf(tracks, () => [...tracks.values()].map((track) => [track, track]));
  const byCorrection = indexOf(corrections, () =>
    [...corrections].map(([id, records]) => [newestOf(records)?.names ?? tracks.get(id)!, tracks.get(id)!]),
  );
  return [...new Set([byTags, byCorrection].flatMap((index) => index.get(nameOf(song)) ?? []))];
}

/** The library's best matches by name and length: none, one, or several that are equally good. */
export function matchesOf(song: Song, library: Library): Track[] {
  const namesakes = namesakesOf(song, library);
  if (namesakes.length === 0 || isNameless(song)) return [];
  const near = namesakes.filter((track) => apartMs(track, song) <= SAME_LENGTH_MS);
  const playable = near.filter((track) => !track.missing);
  const candidates = playable.length > 0 ? playable : near;
  const least = Math.min(...candidates.map((track) => apartMs(track, song)));
  return candidates.filter((track) => apartMs(track, song) === least);
}

/** The entry's own track, or else the one chosen for its song, if that can play. */
function settledTrack(entry: NamedSong, { tracks, songChoices }: Library): Track | undefined {
  const own = tracks.get(entry.trackId ?? '');
  if (own && !own.missing) return own;
  const chosen = tracks.get(songChoices.get(songKey(entry))?.trackId ?? '');
  return chosen?.missing ? undefined : chosen;
}

/** Its file is gone only if no other would do. */
function trackAsNamed(entry: NamedSong, library: Library): Track | undefined {
  const settled = settledTrack(entry, library);
  if (settled) return settled;
  const matches = matchesOf(entry, library);
  const match = matches.length === 1 ? matches[0] : undefined;
  return match?.missing === false ? match : (library.tracks.get(entry.trackId ?? '') ?? match);
}

/** The file that the user has relinked a song to, or else one whose tags are the names that the user gave it. */
function trackAsCorrected({ relinkedTo, names, durationMs }: SongName, library: Library): Track | undefined {
  const relinked = relinkedTo && trackAsNamed(relinkedTo, byTagsAlone(library));
  if (relinked || !names?.artist) return relinked;
  return trackAsNamed({ ...names, durationMs, trackId: null }, byTagsAlone(library));
}

/** The track that plays an entry, or any other record's song, on this device. */
export function trackFor(entry: NamedSong, library: Library): Track | undefined {
  const track = trackAsNamed(entry, library);
  const correction = !track && library.songNames.get(entry.trackId ?? '');
  return correction ? trackAsCorrected(correction, library) : track;
}

/** What a new record holds to name this track's song. */
export const songOf = ({ id, title, artist, durationMs }: Track): NamedSong => ({
  trackId: id,
  title,
  artist,
  durationMs,
});

function groupByTrack(table: ReadonlyMap<string, NamedSong>, library: Library) {
  // A corrected name cannot help to find its own track.
  const trackOf = (record: NamedSong) =>
    table === library.songNames
      ? (trackAsNamed(record, byTagsAlone(library)) ?? trackAsCorrected(record as SongName, library))
      : trackFor(record, library);
  const byTrack = new Map<string, NamedSong[]>();
  for (const record of table.values()) {
    const id = trackOf(record)?.id;
    if (id && !byTrack.get(id)?.push(record)) byTrack.set(id, [record]);
  }
  return byTrack;
}

/** A table of records about songs, by the id of the track that plays each song here. Cheap to call again. */
export function recordsByTrack<R extends NamedSong>(table: ReadonlyMap<string, R>, library: Library) {
  const { tracks, songChoices, songNames } = library;
  const byTrack = cachedGroups(table, [tracks, songChoices, songNames], () => groupByTrack(table, library));
  return byTrack as ReadonlyMap<string, R[]>;
}

/** Two devices with different files of a song each make a record of their own. */
export const newestOf = <R extends { updatedAt: string }>(records: readonly R[] | undefined): R | undefined =>
  records?.reduce((newest, record) => (record.updatedAt > newest.updatedAt ? record : newest));

function findUnsettledSongs(tables: Library & Pick<Tables, 'playlists'>) {
  const songs = new Map<string, Song>();
  for (const { entries } of tables.playlists.values()) {
    for (const entry of entries) if (!settledTrack(entry, tables)) songs.set(songKey(entry), entry);
  }
  return [...songs.values()]
    .map((song) => ({ song, matches: matchesOf(song, tables) }))
    .filter(({ matches }) => matches.some((track) => !track.missing));
}

const cachedUnsettled = createCache<{ song: Song; matches: Track[] }[]>();

/** The songs in playlists that only their name can find, and for which no track has been chosen yet. */
export function unsettledSongs(tables: Library & Pick<Tables, 'playlists'>) {
  const { playlists, tracks, songChoices, songNames } = tables;
  return cachedUnsettled(playlists, [tracks, songChoices, songNames], () => findUnsettledSongs(tables));
}
