import { isPlaceholderTitle } from '../../core/release/fileNames';
import { matchLines } from '../../core/release/lineMatching';
import { withMissingItems } from '../../core/release/missing';
import { changedPlaylists } from '../../core/release/playlists';
import type { Batch } from '../../database/batch';
import type { Playlist } from '../../types/playlist';
import type { Tables } from '../../types/records';
import type { Release, ReleaseTrack } from '../../types/release';

const USER_WORK = ['notes', 'learned', 'corrections'] as const;

/** Copied, not moved: another device may still have the old notes, and so the old ids. */
function carryWork(batch: Batch, tables: Tables, [from, to]: [string, string]) {
  for (const collection of USER_WORK) {
    const versionOf = (id: string) =>
      (tables[collection].get(id) ?? tables.tombstones.get(`${collection}/${id}`))?.updatedAt ?? '';
    if (versionOf(from) <= versionOf(to)) continue;
    const work = tables[collection].get(from);
    if (work) batch.put(collection, { ...work, id: to }, work.updatedAt);
    else batch.remove(collection, to, versionOf(from));
  }
}

/** Untagged music that came in before its notes is still called "Track 3" in the library. */
function nameMusic(batch: Batch, tables: Tables, { trackId, title, artist }: ReleaseTrack) {
  const song = tables.tracks.get(trackId ?? '');
  if (song && isPlaceholderTitle(song.title) && !isPlaceholderTitle(title)) {
    batch.put('tracks', { ...song, title, artist: song.artist || artist });
  }
}

/** The releases whose missing items the library has overtaken, brought up to date. */
export const refreshedReleases = ({ releases, tracks }: Tables): Release[] =>
  [...releases.values()].flatMap((release) => {
    const refreshed = withMissingItems(release, tracks);
    return refreshed.missingItems.join() === release.missingItems.join() ? [] : refreshed;
  });

/** Those of a release's playlists that are not there, as an import would make them. */
export const absentPlaylists = (release: Release, tables: Tables): Playlist[] =>
  changedPlaylists(undefined, release, () => undefined, tables).filter(({ id }) => !tables.playlists.has(id));

/**
 * Stores a release with all that follows from it. `earlier` gives the stored track that each track
 * carries on from, where corrected notes or a new file have changed its id.
 */
export function putRelease(
  batch: Batch,
  tables: Tables,
  release: Release,
  earlier?: ReadonlyMap<string, ReleaseTrack>,
) {
  const before = tables.releases.get(release.id);
  const earlierOf = ({ id }: ReleaseTrack) =>
    earlier ? earlier.get(id) : before?.tracks.find((track) => track.id === id);

  batch.put('releases', withMissingItems(release, tables.tracks));
  for (const playlist of changedPlaylists(before, release, earlierOf, tables)) {
    batch.put('playlists', playlist, playlist.updatedAt);
  }
  for (const track of release.tracks) {
    nameMusic(batch, tables, track);
    const was = earlier?.get(track.id);
    if (!was) continue;
    carryWork(batch, tables, [was.id, track.id]);
    for (const pair of matchLines(was.lines, track.lines)) carryWork(batch, tables, pair);
  }
}

export function putAbsentPlaylists(batch: Batch, tables: Tables, release: Release) {
  for (const playlist of absentPlaylists(release, tables))
    batch.put('playlists', playlist, playlist.updatedAt);
}
