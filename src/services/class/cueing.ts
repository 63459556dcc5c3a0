import { trackStart } from '../../core/class/session';
import { indexAfter, isRunning } from '../../core/class/snapshot';
import { planClass } from '../../core/class/timeline';
import { resolveEntries } from '../../core/playlist/resolve';
import type { ClassPlan, ResumePoint } from '../../types/class';
import { messageOf, UserError } from '../../utils/errors';
import type { CommonNeeds } from '../needs';
import type { LibraryService } from '../library';
import { readyPlan, type ClassFiles } from './media';
import type { Runner } from './runner';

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

export type CueNeeds = Pick<CommonNeeds, 'db' | 'notify'> & {
  files: ClassFiles;
  library: Pick<LibraryService, 'checkFiles'>;
};

/** Turns a playlist, or what a killed app left, into a class that is ready and silent. */
export function createCueing({ db, files, library, notify }: CueNeeds, runner: Runner) {
  let cuedJson = '';

  function planOf(playlistId: string): ClassPlan | undefined {
    const tables = db.tables.getState();
    const playlist = tables.playlists.get(playlistId);
    return playlist && planClass(playlist, resolveEntries(playlist, tables));
  }

  const prepare = (plan: ClassPlan) =>
    readyPlan(files, plan, (error) =>
      notify({ tone: 'error', title: 'Breaks will wait for Play', detail: messageOf(error) }),
    );

  async function cuePlaylist(playlistId: string) {
    await library.checkFiles(planOf(playlistId)?.order.flatMap((track) => track.trackId ?? []) ?? []);
    const plan = planOf(playlistId);
    if (!plan) throw new CueError('gone');
    if (plan.order.length === 0) throw new CueError('empty');
    const ready = await prepare(plan);
    if (indexAfter(ready.plan.order, -1) < 0) throw new CueError('all-missing');
    if (isRunning(runner.store.getState())) runner.dispatch({ command: { type: 'end' } });
    cuedJson = JSON.stringify(plan);
    runner.cue(ready);
  }

  return {
    cuePlaylist,

    async cueResumePoint({ plan, place }: ResumePoint) {
      const ready = await prepare(plan);
      const { order } = ready.plan;
      const next = indexAfter(order, place.index);
      const canStay = place.part === 'track' ? !order[place.index].skipped : next >= 0;
      if (!canStay && next < 0) throw new CueError('all-missing');
      runner.cue(ready, canStay ? place : trackStart(order, next));
    },

    /** Until it begins, a class follows edits to its playlist and tracks. */
    async followEdits() {
      const snapshot = runner.store.getState();
      if (snapshot?.state !== 'idle' || JSON.stringify(planOf(snapshot.playlistId)) === cuedJson) return;
      await cuePlaylist(snapshot.playlistId).catch(runner.uncue);
    },
  };
}
