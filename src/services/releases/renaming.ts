import { baseOf } from '../../core/playlist/assemble';
import { playlistEdit } from '../../core/playlist/edits';
import {
  classPlaylistId,
  releaseNameProblem,
  releaseFolder,
  releaseTitle,
} from '../../core/release/identity';
import { haveTwoVideos, joined, renamed, type Moved } from '../../core/release/changes/joining';
import { withoutVideo } from '../../core/release/largeFiles';
import { playlistIdsOf } from '../../core/release/playlists';
import { contentsOf, idForName, renamingDue } from '../../core/release/changes/renamings';
import { isAuthored } from '../../core/sync/stamps';
import type { Batch } from '../../database/batch';
import type { Tables, Unstamped } from '../../types/records';
import type { Release, ReleaseName, Renaming } from '../../types/release';
import { UserError } from '../../utils/errors';
import { carryAllWork } from './carryWork';
import type { Needs } from './needs';
import { putRelease } from './records';
import { refuseIfItsClassRuns } from './removal';

/** By id, the track of `before` that each of the moved release's carries on from. */
const tracksFrom = (before: Release, { origins }: Moved) =>
  new Map(
    [...origins].flatMap(([id, tracks]) =>
      tracks.filter((track) => before.tracks.includes(track)).map((track) => [id, track]),
    ),
  );

function carryProgress(batch: Batch, { progress }: Tables, before: Release, moved: Moved) {
  const [old, { id }] = [progress.get(before.id), moved.release];
  const [trackId] = [...tracksFrom(before, moved)].find(([, was]) => was.id === old?.trackId) ?? [];
  if (old && trackId && old.updatedAt > (progress.get(id)?.updatedAt ?? '')) {
    batch.copy('progress', { ...old, id, trackId });
  }
}

/** Gives a release another name, or joins it to the release that has that name. */
function move(batch: Batch, tables: Tables, leaving: Release, { id, to }: Unstamped<Renaming>): Moved {
  const target = to.id === leaving.id ? undefined : tables.releases.get(to.id);
  const moved = target ? joined(leaving, target) : renamed(leaving, to);
  if (to.id !== leaving.id) {
    moved.release.formerId = id;
    batch.forget('releases', leaving.id);
    for (const name of ['steps', 'scratch'])
      batch.keep('leftovers', { id: `${releaseFolder(leaving.id)}/${name}` });
    carryProgress(batch, tables, leaving, moved);
  }
  // Version 1 stored edits in the playlist itself. Such a playlist is put last, so that it is the one kept.
  const isEdited = (each: Release) => Number(isAuthored(baseOf(classPlaylistId(each.id), tables)));
  for (const before of (target ? [leaving, target] : [leaving]).sort((a, b) => isEdited(a) - isEdited(b))) {
    putRelease(batch, tables, moved.release, tracksFrom(before, moved), before);
  }
  return moved;
}

/** Keeps both notes of a track that has two, and shows the joined class if either class was in use. */
function keepWorkOfBoth(batch: Batch, { notes, playlists }: Tables, { release, origins }: Moved) {
  for (const [id, tracks] of origins) {
    const texts = [...new Set(tracks.flatMap((track) => notes.get(track.id)?.text || []))];
    const distinct = texts.filter((text) => !texts.some((other) => other !== text && other.includes(text)));
    if (texts.length > 1) batch.author('notes', { id, releaseId: release.id, text: distinct.join('\n') });
  }
  const inUse = release.joinedFrom?.filter(
    ({ id }) => playlists.get(classPlaylistId(id))?.archived === false,
  );
  for (const set of inUse?.length === 1 ? [{ deleted: false }, { archived: false }] : []) {
    batch.author('playlistEdits', playlistEdit(classPlaylistId(release.id), set));
  }
}

/** Both come back with the work that was done on their tracks while they were joined. */
function takeApart(batch: Batch, tables: Tables, release: Release, [leaving, target]: [Release, Release]) {
  const restored = (each: Release) => ({
    ...(release.videoUri ? each : withoutVideo(each)),
    prepared: false,
  });
  putRelease(batch, tables, restored(target));
  putRelease(batch, tables, restored(leaving), undefined, leaving);
  for (const id of playlistIdsOf(leaving)) batch.derive('forwards', { id, to: id });
  const { origins } = joined(leaving, target);
  const earlier = new Map(
    release.tracks.flatMap((track) => origins.get(track.id)?.map(({ id }) => [id, track] as const) ?? []),
  );
  for (const each of [leaving, target]) carryAllWork(batch, tables, release, each, earlier);
}

/** Undoes a join on a device that never had the other release. That one keeps its playlists, so nothing is forwarded. */
function moveBack(batch: Batch, tables: Tables, release: Release, { to }: Renaming) {
  const moved = renamed(release, to);
  batch.forget('releases', release.id);
  for (const id of playlistIdsOf(release)) batch.forget('releasePlaylists', id);
  putRelease(batch, tables, moved.release);
  carryAllWork(batch, tables, release, moved.release, tracksFrom(release, moved));
}

/** Renames, joins and separates releases, and follows suit when the user has done so on another device. */
export function createRenaming(needs: Needs) {
  const { db, liveClass, diagnostics } = needs;

  function nextDue(tables: Tables) {
    for (const release of tables.releases.values()) {
      const renaming = renamingDue(release, tables);
      if (renaming) return { release, renaming };
    }
  }

  /** One at a time, since each write calls it again. */
  async function followOtherDevices() {
    if (!nextDue(db.tables.getState())) return;
    await liveClass.whenIdle();
    await db.write((batch, tables) => {
      const due = nextDue(tables);
      if (!due) return;
      const { release, renaming } = due;
      const isUndone = renaming.to.id === renaming.id && renaming.id !== release.id;
      if (release.joinedFrom?.[0].id === renaming.id) takeApart(batch, tables, release, release.joinedFrom);
      else if (isUndone) moveBack(batch, tables, release, renaming);
      else move(batch, tables, release, renaming);
    });
  }
  const follow = () => void followOtherDevices().catch(diagnostics.report);
  follow();
  db.tables.subscribe((tables, before) => {
    if (tables.renamings !== before.renamings || tables.releases !== before.releases) follow();
  });

  return {
    /** With the name of another release, the two are joined. Gives the id that the release has now. */
    rename: (releaseId: string, { program, number }: ReleaseName): Promise<string> =>
      db.write((batch, tables) => {
        const name = { program: program.trim(), number: number.trim() };
        const to = { ...name, id: idForName(name, tables) };
        const [release, target] = [tables.releases.get(releaseId), tables.releases.get(to.id)];
        if (!release) throw new UserError('The release has been deleted or renamed.');
        const problem = releaseNameProblem(name);
        if (problem) throw new UserError(problem);
        if (target && haveTwoVideos(release, target)) {
          throw new UserError(
            `It and ${releaseTitle(target)} each have a video. Delete one of the videos first.`,
          );
        }
        refuseIfItsClassRuns(needs, release);

        const renaming = { id: releaseId, to, contents: contentsOf(release) };
        batch.author('renamings', renaming);
        keepWorkOfBoth(batch, tables, move(batch, tables, release, renaming));
        return to.id;
      }),

    /** Undoes a join. */
    separate: (releaseId: string): Promise<void> =>
      db.write((batch, tables) => {
        const release = tables.releases.get(releaseId);
        if (!release?.joinedFrom) return;
        refuseIfItsClassRuns(needs, release);
        const [leaving] = release.joinedFrom;
        batch.author('renamings', { id: leaving.id, to: leaving, contents: contentsOf(leaving) });
        takeApart(batch, tables, release, release.joinedFrom);
      }),
  };
}
