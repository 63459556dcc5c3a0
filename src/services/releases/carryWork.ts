// The user's notes, marks and corrections hang on the ids of tracks and lines, and follow when those change.
import { baseOf } from '../../core/playlist/assemble';
import { formerTracks } from '../../core/release/changes/formerTracks';
import { matchLines } from '../../core/release/changes/lineMatching';
import { classPlaylistId } from '../../core/release/identity';
import { matchStarts, USER_WORK } from '../../core/release/userWork';
import type { Batch } from '../../database/batch';
import type { Tables } from '../../types/records';
import type { Release, ReleaseTrack } from '../../types/release';

/** Copied, not moved: another device may still have the old notes, and so the old ids. */
function carryWork(batch: Batch, tables: Tables, [from, to]: [string, string]) {
  for (const collection of USER_WORK) {
    const work = tables[collection].get(from);
    if (work && work.updatedAt > (tables[collection].get(to)?.updatedAt ?? '')) {
      batch.copy(collection, { ...work, id: to });
    }
  }
}

/** `earlier` gives, by id, the track of `before` that each of the release's carries on from. */
export function carryAllWork(
  batch: Batch,
  tables: Tables,
  before: Pick<Release, 'tracks'>,
  release: Release,
  earlier: ReadonlyMap<string, ReleaseTrack>,
) {
  for (const [id, was] of earlier) {
    carryWork(batch, tables, [was.id, id]);
    for (const pair of matchStarts(tables, was.id, id)) carryWork(batch, tables, pair);
  }
  for (const pair of matchLines(release.tracks, earlier, before.tracks)) carryWork(batch, tables, pair);
}

/** For a release that comes in afresh, perhaps with other notes than when the user worked on it. */
export function carryFormerWork(batch: Batch, tables: Tables, release: Release) {
  const itsClass = baseOf(classPlaylistId(release.id), tables);
  if (!itsClass) return;
  const former = formerTracks(release, itsClass);
  const changed = { ...release, tracks: release.tracks.filter(({ id }) => former.has(id)) };
  carryAllWork(batch, tables, { tracks: [...former.values()] }, changed, former);
}
