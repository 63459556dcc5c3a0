import { releaseTitle } from '../../core/release/identity';
import type { JobOutcome } from '../../types/job';
import type { Release } from '../../types/release';
import { cutOldPartsAgain, hasOldParts } from './oldParts';
import { hasOldPlaces, mendOldPlaces } from './oldPlaces';
import { createPreparation, type Needs, type Preparation } from './preparation';
import { prepare } from './prepare';

/** A file that has failed this often is tried again only when the user asks. */
const MOST_FAILED_TRIES = 3;

export function createPreparationService(needs: Needs) {
  const { db, jobs, notify, diagnostics } = needs;
  const running = new Map<string, Promise<JobOutcome>>();
  const releaseWith = (id: string) => db.tables.getState().releases.get(id);

  const runJob = (release: Release, work: (preparation: Preparation) => Promise<void>, background = false) =>
    jobs.run(
      { kind: 'preparation', releaseId: release.id, title: `Preparing ${releaseTitle(release)}`, background },
      (job) => work(createPreparation(needs, release.id, job)),
    );

  async function prepareAndTell(preparation: Preparation) {
    // Another tab may have had its turn first.
    if (releaseWith(preparation.releaseId)?.prepared) return;
    await prepare(preparation);
    const detail = releaseWith(preparation.releaseId)?.problem;
    if (detail) notify({ tone: 'error', title: 'Part of the release needs checking', detail });
  }

  /** Mends prepared releases without a word, one job at a time, so that one which the user asks for waits little. */
  async function catchUp() {
    for (const id of db.tables.getState().releases.keys()) {
      const release = releaseWith(id);
      if (!release?.prepared) continue;
      if (release.failedTries && release.failedTries < MOST_FAILED_TRIES) {
        await runJob(release, prepare, true);
      } else if (hasOldParts(release, db.tables.getState().tracks)) {
        await runJob(release, cutOldPartsAgain, true);
      } else if (hasOldPlaces(release)) {
        await runJob(release, mendOldPlaces, true);
      }
    }
  }

  return {
    /** Resolves once what was left to do at start-up has been tried. */
    caughtUp: catchUp().catch(diagnostics.report),

    /** Joins the release's job if it is running. After a failure, it goes on from the last finished step. */
    async start(releaseId: string): Promise<JobOutcome> {
      const joined = running.get(releaseId);
      if (joined) return joined;
      const release = releaseWith(releaseId);
      if (!release || release.prepared) return { state: 'done', value: undefined };
      const ended = runJob(release, prepareAndTell);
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
