import { cueSession, trackStart } from '../../core/class/session';
import { withSetUp } from '../../core/class/setUp';
import { indexAfter, isRunning } from '../../core/class/snapshot';
import { roomMsAt, songMsAt } from '../../core/class/songTime';
import { planClass } from '../../core/class/timeline';
import { resolveEntries } from '../../core/playlist/resolve';
import type { ClassPlace, ClassPlan, ClassTrack, ResumePoint } from '../../types/class';
import { UserError } from '../../utils/errors';
import { clamp } from '../../utils/numbers';
import type { CommonNeeds } from '../needs';
import type { LibraryService } from '../library';
import type { Cuts } from './cuts';
import { readyPlan, type ReadyPlan } from './media';
import type { ResumeKeeper } from './resume';
import type { Runner } from './runner';
import type { SetUps } from './setUps';

export type CueProblem = 'gone' | 'empty' | 'all-missing';

const PROBLEMS: Record<CueProblem, string> = {
  gone: 'This playlist has been deleted.',
  empty: 'A playlist needs at least one track before it can be played.',
  'all-missing': 'None of its tracks are on this device. Import or relink them in the Library.',
};

export class CueError extends UserError {
  constructor(readonly problem: CueProblem) {
    super(PROBLEMS[problem]);
  }
}

/** The playlist could play, but only by ending a class that is running or can be resumed. */
export class UnfinishedClassError extends UserError {
  constructor(readonly playlistName: string) {
    super(`Another class, “${playlistName}”, is not finished. End it first.`);
  }
}

export type CueNeeds = Pick<CommonNeeds, 'db' | 'files' | 'notify' | 'now'> & {
  library: Pick<LibraryService, 'checkFiles'>;
};

/** The same place in the song, though its cut may have been lost meanwhile. A fade that was under way is dropped. */
function samePlace({ plan, place }: ResumePoint, order: ClassTrack[]): ClassPlace {
  if (place.part !== 'track') return place;
  const track = order[place.index];
  const positionMs = Math.round(roomMsAt(track, songMsAt(plan.order[place.index], place.positionMs)));
  return { ...place, durationMs: track.durationMs, positionMs: clamp(positionMs, 0, track.durationMs) };
}

/** Turns a playlist, or what a killed app left, into a class that is ready and silent. */
export function createCueing(
  needs: CueNeeds & { cuts: Cuts },
  runner: Runner,
  resumePoint: ResumeKeeper,
  setUps: SetUps,
) {
  const { db, library, now } = needs;
  const snapshot = runner.store.getState;
  let cuedJson = '';

  function planOf(playlistId: string): ClassPlan | undefined {
    const tables = db.tables.getState();
    const playlist = tables.playlists.get(playlistId);
    return playlist && planClass(playlist, resolveEntries(playlist, tables), tables.releases);
  }

  async function load({ plan, uris }: ReadyPlan, place?: ClassPlace) {
    const cued = cueSession(plan, place);
    const setUp = await setUps.read(plan.playlistId, place !== undefined);
    runner.cue(setUp ? withSetUp(cued, setUp, now()) : cued, uris);
  }

  async function cueResumePoint(point: ResumePoint) {
    const { plan, place } = point;
    const ready = await readyPlan(needs, plan);
    const { order } = ready.plan;
    const next = indexAfter(order, place.index);
    const canStay = place.part === 'track' ? !order[place.index].skipped : next >= 0;
    if (!canStay && next < 0) throw new CueError('all-missing');
    await load(ready, canStay ? samePlace(point, order) : trackStart(order, next));
  }

  /** `beforeLoading` runs only once the playlist is known to play. */
  async function cueFromStart(playlistId: string, beforeLoading: () => unknown) {
    const listed = planOf(playlistId)?.order ?? [];
    const gone = await library.checkFiles(listed.flatMap((track) => track.trackId ?? []));
    const present = listed
      .filter(({ trackId }) => !gone.includes(trackId ?? ''))
      .map(({ fileUri }) => fileUri);
    const plan = planOf(playlistId);
    if (!plan) throw new CueError('gone');
    if (plan.order.length === 0) throw new CueError('empty');
    if (indexAfter(plan.order, -1) < 0) throw new CueError('all-missing');
    // First, so that a running class's commands never wait for another's cuts.
    await beforeLoading();
    const ready = await readyPlan(needs, plan, present);
    if (indexAfter(ready.plan.order, -1) < 0) throw new CueError('all-missing');
    cuedJson = JSON.stringify(plan);
    await load(ready);
  }

  async function cue(playlistId: string) {
    const point = await resumePoint.current();
    const unfinished = isRunning(snapshot()) ? snapshot() : point?.plan;
    if (unfinished?.playlistId !== playlistId) {
      await cueFromStart(playlistId, () => {
        if (unfinished) throw new UnfinishedClassError(unfinished.playlistName);
      });
    } else if (point) {
      await cueResumePoint(point);
    }
  }

  async function cueAgain() {
    const cued = snapshot();
    if (cued?.state === 'idle') await cue(cued.playlistId).catch(runner.uncue);
  }

  async function dropResumePoint() {
    const point = resumePoint.offer.getState();
    if (!point) return;
    await Promise.all([resumePoint.forget(), setUps.forget(point.plan.playlistId)]);
  }

  return {
    cue,
    cueAgain,
    cueResumePoint,

    replace: (playlistId: string) =>
      cueFromStart(playlistId, () =>
        isRunning(snapshot()) ? runner.dispatch({ command: { type: 'end' } }) : dropResumePoint(),
      ),

    declineResume() {
      if (snapshot()?.state === 'idle') runner.uncue();
      return dropResumePoint();
    },

    /** Until it begins, a class follows edits to its playlist and tracks. */
    async followEdits() {
      const isEdited = JSON.stringify(planOf(snapshot()?.playlistId ?? '')) !== cuedJson;
      if (isEdited && !resumePoint.offer.getState()) await cueAgain();
    },
  };
}
