import { baseOf } from '../../core/playlist/assemble';
import { playlistEdit } from '../../core/playlist/edits';
import { classPlaylistId, nameProblem, releaseFolder, releaseTitle } from '../../core/release/identity';
import { haveTwoVideos, joined, renamed, type Moved } from '../../core/release/joining';
import { withoutVideo } from '../../core/release/largeFiles';
import { playlistIdsOf } from '../../core/release/playlists';
import { contentsOf, idForName, renamingDue } from '../../core/release/renamings';
import { isAuthored } from '../../core/sync/stamps';
import type { Batch } from '../../database/batch';
import type { Tables } from '../../types/records';
import type { NamedRelease, Release, ReleaseName } from '../../types/release';
import { UserError } from '../../utils/errors';
import type { Needs } from './needs';
import { carryAllWork, putRelease } from './records';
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
function move(batch: Batch, tables: Tables, leaving: Release, to: NamedRelease): Moved {
  const target = to.id === leaving.id ? undefined : tables.releases.get(to.id);
  const moved = target ? joined(leaving, target) : renamed(leaving, to);
  if (to.id !== leaving.id) {
    moved.release.formerId = leaving.id;
    batch.forget('releases', leaving.id);
    for (const name of ['steps', 'scratch'])
      batch.keep('leftovers', { id: `${releaseFolder(leaving.id)}/${name}` });
    carryProgress(batch, tables, leaving, moved);
  }
  // The playlists come from the last one, and those edited in version 1 hold their edits themselves.
  const isEdited = ({ id }: Release) => Number(isAuthored(baseOf(classPlaylistId(id), tables)));
  for (const before of (target ? [leaving, target] : [leaving]).sort((a, b) => isEdited(a) - isEdited(b))) {
    putRelease(batch, tables, moved.release, tracksFrom(before, moved), before);
  }
  return moved;
}

/** Of two records the newer would win, which must cost neither a note nor a class that is in use. */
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
      if (release.joinedFrom?.[0].id === renaming.id) takeApart(batch, tables, release, release.joinedFrom);
      else move(batch, tables, release, renaming.to);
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
        const problem = nameProblem(name);
        if (problem) throw new UserError(problem);
        if (target && haveTwoVideos(release, target)) {
          throw new UserError(
            `It and ${releaseTitle(target)} each have a video. Delete one of the videos first.`,
          );
        }
        refuseIfItsClassRuns(needs, release);

        batch.author('renamings', { id: releaseId, to, contents: contentsOf(release) });
        keepWorkOfBoth(batch, tables, move(batch, tables, release, to));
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
