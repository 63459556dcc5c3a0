import { createStore } from 'zustand/vanilla';
import type { PreparationProgress } from '../../types/preparation';
import { messageOf, UserError } from '../../utils/errors';
import { createPreparation, type Needs } from './job';
import { prepare } from './prepare';
import { createProgress, STARTING } from './progress';

export function createPreparationService(needs: Needs) {
  const { db, files, notify, diagnostics, now } = needs;
  const store = createStore<Record<string, PreparationProgress | undefined>>(() => ({}));
  const running = new Map<string, { controller: AbortController; stopped: Promise<void> }>();

  /** One release at a time, in all tabs together, so that memory stays bounded. A cancel does not wait for its turn. */
  const inTurn = (signal: AbortSignal, work: () => Promise<void>) =>
    new Promise<void>((resolve, reject) => {
      const giveUp = () => resolve();
      signal.addEventListener('abort', giveUp);
      files
        .withLock('preparation', 'exclusive', async () => {
          signal.removeEventListener('abort', giveUp);
          if (!signal.aborted) await work();
        })
        .then(resolve, reject);
    });

  async function run(releaseId: string, signal: AbortSignal) {
    const show = (progress?: PreparationProgress) => store.setState({ [releaseId]: progress });
    show(running.size > 0 ? { ...STARTING, stage: 'queued' } : STARTING);
    try {
      await inTurn(signal, async () => {
        show(STARTING);
        const job = createPreparation(needs, releaseId, signal, createProgress(show, now));
        await prepare(job);
        if (job.unreadable.size === 0) return;
        const detail = `This device could not decode ${[...job.unreadable.keys()].join(', ')}. The rest is ready.`;
        notify({ tone: 'error', title: 'Part of the release could not be analysed', detail });
      });
      show();
    } catch (error) {
      if (signal.aborted) return show();
      if (!(error instanceof UserError)) diagnostics.report(error);
      show({ ...STARTING, ...store.getState()[releaseId], secondsLeft: null, error: messageOf(error) });
    }
  }

  /** Joins the job if it is running. A failure is put in the store, not thrown. */
  function start(releaseId: string): Promise<void> {
    const job = running.get(releaseId);
    if (job) return job.controller.signal.aborted ? job.stopped.then(() => start(releaseId)) : job.stopped;
    if (db.tables.getState().releases.get(releaseId)?.prepared !== false) return Promise.resolve();
    const controller = new AbortController();
    const stopped = run(releaseId, controller.signal).finally(() => running.delete(releaseId));
    running.set(releaseId, { controller, stopped });
    return stopped;
  }

  return {
    /** By release id. An entry is there while its job runs, and stays after a failure. */
    store,
    start,
    /** Resolves once the job has stopped. Finished steps are kept. */
    async cancel(releaseId: string): Promise<void> {
      running.get(releaseId)?.controller.abort();
      await running.get(releaseId)?.stopped;
    },
  };
}
