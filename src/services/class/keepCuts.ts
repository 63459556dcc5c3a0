import { isRunning } from '../../core/class/snapshot';
import { createSerialQueue } from '../../utils/serial';
import type { Cuts, CutsNeeds } from './cuts';
import type { ResumeKeeper } from './resume';
import type { Runner, RunnerNeeds } from './runner';

interface Needs extends Pick<CutsNeeds, 'db'>, Pick<RunnerNeeds, 'diagnostics'> {
  cuts: Cuts;
  runner: Runner;
  resumePoint: ResumeKeeper;
  /** Keeps a task apart from cueing, which could otherwise lose a cut that it has just found. */
  inTurn(task: () => Promise<void>): Promise<void>;
}

/** Outside a class, makes each trim's cut once it is saved, and removes those that nothing needs. */
export function keepCuts({ db, diagnostics, cuts, runner: { store }, resumePoint, inTurn }: Needs) {
  const oneAtATime = createSerialQueue();
  const isFree = () => !isRunning(store.getState());
  let isAskedFor = false;

  // The saved class may be one to resume, or one that is running in another tab.
  const findUnused = async () =>
    cuts.findUnused([...((await resumePoint.read())?.plan.order ?? []), ...tracksInPlayer()]);

  function tracksInPlayer() {
    const snapshot = store.getState();
    return snapshot && snapshot.state !== 'ended' ? snapshot.order : [];
  }

  async function removeUnused() {
    for (const path of await findUnused()) await cuts.remove(path);
  }

  function update() {
    if (isAskedFor) return;
    isAskedFor = true;
    oneAtATime(async () => {
      isAskedFor = false;
      if (isFree() && (await findUnused()).length > 0) await inTurn(removeUnused);
      await cuts.makeAhead(isFree);
    }).catch(diagnostics.report);
  }

  db.tables.subscribe(({ playlists, tracks }, before) => {
    if (playlists !== before.playlists || tracks.size !== before.tracks.size) update();
  });
  store.subscribe(
    (snapshot, before) => isFree() && (isRunning(before) || snapshot?.order !== before?.order) && update(),
  );
  resumePoint.offer.subscribe(update);
  update();
}
