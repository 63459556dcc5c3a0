import { releaseTitle } from '../../core/release/identity';
import type { Job, JobOutcome } from '../../types/job';
import { createPreparation, type Needs } from './job';
import { prepare } from './prepare';

export function createPreparationService(needs: Needs) {
  const { db, jobs, notify } = needs;
  const running = new Map<string, Promise<JobOutcome>>();

  async function work(releaseId: string, job: Job) {
    const preparation = createPreparation(needs, releaseId, job);
    await prepare(preparation);
    if (preparation.unreadable.size === 0) return;
    const detail = `This device could not decode ${[...preparation.unreadable.keys()].join(', ')}. The rest is ready.`;
    notify({ tone: 'error', title: 'Part of the release could not be analysed', detail });
  }

  return {
    /** Joins the release's job if it is running. After a failure, it goes on from the last finished step. */
    async start(releaseId: string): Promise<JobOutcome> {
      const joined = running.get(releaseId);
      if (joined) return joined;
      const release = db.tables.getState().releases.get(releaseId);
      if (!release || release.prepared) return { state: 'done', value: undefined };
      const title = `Preparing ${releaseTitle(release)}`;
      const ended = jobs.run({ kind: 'preparation', releaseId, title }, (job) => work(releaseId, job));
      running.set(releaseId, ended);
      await ended;
      if (running.get(releaseId) === ended) running.delete(releaseId);
      return ended;
    },

    /** Resolves once the job has stopped. Finished steps are kept. */
    cancel(releaseId: string): Promise<void> {
      running.delete(releaseId);
      return jobs.cancel('preparation', releaseId);
    },
  };
}
