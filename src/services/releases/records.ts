import { songKey, trackFor } from '../../core/library/match';
import { playlistEdit } from '../../core/playlist/edits';
import { forwarded } from '../../core/playlist/forwards';
import { isPlaceholderTitle } from '../../core/release/files/trackName';
import { classPlaylistId, releaseTitle } from '../../core/release/identity';
import { largeFilesOf, withSteps } from '../../core/release/largeFiles';
import { withMissingItems } from '../../core/release/missing';
import { baseOf } from '../../core/playlist/assemble';
import { releasesHolding } from '../../core/release/lookup';
import { basesOf, deletedWithRelease, playlistIdsOf, tracksOnlyIn } from '../../core/release/playlists';
import { isAuthored } from '../../core/sync/stamps';
import type { Batch } from '../../database/batch';
import type { Playlist } from '../../types/playlist';
import { SCHEMAS, type Tables } from '../../types/records';
import type { Release, ReleaseTrack } from '../../types/release';
import { carryAllWork, carryFormerWork } from './carryWork';

type EarlierOf = (track: ReleaseTrack) => ReleaseTrack | undefined;

/**
 * Untagged music that came in before its notes is still called "Track 3" in the library, or after its artist. Its
 * album follows the release's name.
 */
function nameMusic(batch: Batch, tables: Tables, before: Release, release: Release) {
  for (const { trackId, title, artist } of release.tracks) {
    const song = tables.tracks.get(trackId ?? '');
    if (!song) continue;
    const isUnnamed = isPlaceholderTitle(song.title) || (song.title === song.artist && song.title !== title);
    const name = isUnnamed && !isPlaceholderTitle(title) && { title, artist: song.artist || artist };
    const earlierAlbums = [before, ...(release.joinedFrom ?? [])].map(releaseTitle);
    const album = earlierAlbums.includes(song.album) ? releaseTitle(release) : song.album;
    if (name || album !== song.album) batch.keep('tracks', { ...song, ...name, album });
  }
}

const contentOf = (base: Playlist | undefined) => base && JSON.stringify(SCHEMAS.playlistBases.parse(base));

/** A device with other notes may have sent the id elsewhere already. The way then leads past both. */
function putForward(batch: Batch, { forwards }: Tables, id: string, to: string) {
  const way = [id];
  for (let next = forwards.get(id); next && !way.includes(next.to); next = forwards.get(next.to))
    way.push(next.to);
  if (way.includes(to)) return;
  batch.derive('forwards', { id, to });
  if (way.length > 1 || forwards.has(to)) batch.derive('forwards', { id: to, to: way[1] ?? to });
}

function putPlaylists(batch: Batch, tables: Tables, workedOut: ReturnType<typeof basesOf>) {
  for (const { base, newIds } of workedOut) {
    batch.keep('releasePlaylists', { ...base, hidden: false });
    // Devices that lack the release list this copy.
    if (isAuthored(base) && !isAuthored(tables.playlistBases.get(base.id))) batch.copy('playlistBases', base);
    else if (contentOf(base) !== contentOf(tables.releasePlaylists.get(base.id)))
      batch.derive('playlistBases', base);
    for (const [id, to] of newIds.filter(([from, to]) => from !== to)) {
      putForward(batch, tables, id, to);
      if (tables.releasePlaylists.has(id)) batch.forget('releasePlaylists', id);
    }
  }
}

/**
 * A part that no release lists any more leaves the library, and the user's own playlists play what took its place.
 * If nothing did, it stays for them.
 */
function dropOutdatedParts(
  batch: Batch,
  tables: Tables,
  before: Release,
  release: Release,
  earlierOf: EarlierOf,
) {
  const unused = tracksOnlyIn(before, tables);
  for (const was of before.tracks) {
    const part = was.cutFrom && tables.tracks.get(was.trackId ?? '');
    if (!part || release.tracks.some(({ trackId }) => trackId === part.id)) continue;
    if (releasesHolding(tables.releases, part.id).some((holder) => holder.release.id !== before.id)) continue;
    const trackId = release.tracks.find((track) => earlierOf(track)?.id === was.id)?.trackId;
    if (!trackId && !unused.includes(part)) continue;
    batch.forget('tracks', part.id);
    batch.keep('leftovers', { id: part.fileUri });
    if (!trackId || unused.includes(part)) continue;
    for (const entry of [...tables.playlists.values()].flatMap(({ entries }) => entries)) {
      if (trackFor(entry, tables) === part) batch.keep('songChoices', { id: songKey(entry), trackId });
    }
  }
}

/**
 * Stores a release with all that follows from it. `earlier` gives the stored track that each track
 * carries on from, where corrected notes or a new file have changed its id.
 */
export function putRelease(
  batch: Batch,
  tables: Tables,
  release: Release,
  earlier?: ReadonlyMap<string, ReleaseTrack>,
  before = tables.releases.get(release.id),
) {
  const earlierOf: EarlierOf = ({ id }) =>
    earlier ? earlier.get(id) : before?.tracks.find((track) => track.id === id);

  batch.keep('releases', withMissingItems(release, tables.tracks));
  batch.forget('awaitedReleases', release.id);
  const replaced = (before ? largeFilesOf(before) : []).filter(
    (path) => !largeFilesOf(release).includes(path),
  );
  for (const id of replaced.flatMap(withSteps)) batch.keep('leftovers', { id });
  putPlaylists(batch, tables, basesOf(before, release, earlierOf, tables));
  if (before) dropOutdatedParts(batch, tables, before, release, earlierOf);
  nameMusic(batch, tables, before ?? release, release);
  if (before && earlier) carryAllWork(batch, tables, before, release, earlier);
  else if (earlier) carryFormerWork(batch, tables, release);
}

/** Whichever of its tracks stay belong to the library from now on, unless another release has them too. */
export function forgetRelease(batch: Batch, tables: Tables, release: Release, hidePlaylists: boolean) {
  batch.forget('releases', release.id);
  for (const id of hidePlaylists ? playlistIdsOf(release) : []) {
    const base = baseOf(id, tables);
    if (base) batch.keep('releasePlaylists', { ...base, hidden: true });
    batch.derive('playlistEdits', playlistEdit(id, { releaseDeleted: true }));
  }
  for (const { trackId } of release.tracks) {
    const track = tables.tracks.get(trackId ?? '');
    if (
      track &&
      releasesHolding(tables.releases, track.id).every((holder) => holder.release.id === release.id)
    ) {
      batch.keep('tracks', { ...track, cameWithRelease: false });
    }
  }
}

export function undeleteWithRelease(batch: Batch, tables: Tables, releaseId: string, importedAt: string) {
  for (const id of deletedWithRelease(releaseId, importedAt, tables))
    batch.derive('playlistEdits', playlistEdit(id, { deleted: false }));
}

/**
 * The playlists that a deleted release left here, hidden or not, take the ids and names that another device's renaming
 * gave them. Otherwise they would be listed a second time.
 */
function renameLeftPlaylists(batch: Batch, { releases, releasePlaylists, playlistBases, forwards }: Tables) {
  for (const left of releasePlaylists.values()) {
    const renamed = playlistBases.get(forwarded(left.id, forwards));
    if (!renamed || releasePlaylists.has(renamed.id)) continue;
    if ([...releases.values()].flatMap(playlistIdsOf).includes(left.id)) continue;
    const { id, name, parentId } = renamed;
    batch.forget('releasePlaylists', left.id);
    batch.keep('releasePlaylists', { ...left, id, name, parentId });
  }
}

/** Brings what follows from each release up to date with the library, a sync or an upgrade. */
export function refreshReleases(batch: Batch, tables: Tables) {
  renameLeftPlaylists(batch, tables);
  for (const release of tables.releases.values()) {
    const refreshed = withMissingItems(release, tables.tracks);
    if (refreshed.missingItems.join() !== release.missingItems.join()) batch.keep('releases', refreshed);
    if (!tables.releasePlaylists.has(classPlaylistId(release.id))) {
      putPlaylists(
        batch,
        tables,
        basesOf(release, release, (track) => track, tables),
      );
    }
    undeleteWithRelease(batch, tables, release.id, release.importedAt);
  }
}
