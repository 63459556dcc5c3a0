import { createStore } from 'zustand/vanilla';
import type { Job, JobKind, JobOrder, JobOutcome, JobProgress, JobStatus } from '../../types/job';
import { messageOf, UserError } from '../../utils/errors';
import type { Diagnostics } from '../diagnostics';
import type { CommonNeeds } from '../needs';

/** Less progress than this is not worth a redraw. */
const SMALLEST_ADVANCE = 0.005;
const WAITING: JobProgress = { step: 'Waiting to start', fraction: 0 };

type Needs = Pick<CommonNeeds, 'files' | 'notify'> & { diagnostics: Pick<Diagnostics, 'report'> };

interface Running {
  status: JobStatus;
  controller: AbortController;
  ended?: Promise<unknown>;
}

/** Without a release, every job of the kind matches. */
export const isJob = (kind: JobKind, releaseId?: string) => (order: JobOrder) =>
  order.kind === kind && (releaseId === undefined || order.releaseId === releaseId);

/** Runs the app's long jobs. They belong to no screen, so they go on when the user leaves theirs. */
export function createJobs({ files, notify, diagnostics }: Needs) {
  const store = createStore<readonly JobStatus[]>(() => []);
  const running = new Set<Running>();
  const watchers = new Set<(order: JobOrder) => boolean>();
  const publish = () =>
    store.setState(
      [...running].map(({ status }) => status),
      true,
    );

  /** One of a kind at a time, in all tabs together. A job that is cancelled does not wait for its turn. */
  const inTurn = <Value>(kind: JobKind, signal: AbortSignal, work: () => Promise<Value>) =>
    new Promise<Value>((resolve, reject) => {
      signal.addEventListener('abort', reject);
      files
        .withLock(kind, 'exclusive', async () => {
          signal.removeEventListener('abort', reject);
          if (!signal.aborted) resolve(await work());
        })
        .catch(reject);
    });

  function announce(order: JobOrder, outcome: JobOutcome<unknown>) {
    if (order.background || [...watchers].some((watches) => watches(order))) return;
    if (outcome.state === 'done' && order.whenDone) notify(order.whenDone);
    if (outcome.state === 'failed')
      notify({ tone: 'error', title: `${order.title} stopped`, detail: outcome.message });
  }

  /** Never rejects. */
  function run<Value>(order: JobOrder, work: (job: Job) => Promise<Value>): Promise<JobOutcome<Value>> {
    const entry: Running = { status: { ...order, ...WAITING }, controller: new AbortController() };
    const { signal } = entry.controller;

    function report(progress: JobProgress) {
      const { step, detail, fraction } = entry.status;
      const sameWords = progress.step === step && progress.detail === detail;
      if (sameWords && Math.abs(progress.fraction - fraction) < SMALLEST_ADVANCE) return;
      entry.status = { ...order, ...progress };
      publish();
    }

    async function attempt(): Promise<JobOutcome<Value>> {
      try {
        return { state: 'done', value: await inTurn(order.kind, signal, () => work({ signal, report })) };
      } catch (error) {
        if (signal.aborted) return { state: 'cancelled' };
        if (!(error instanceof UserError)) diagnostics.report(error);
        return { state: 'failed', message: messageOf(error) };
      }
    }

    const ended = attempt().then((outcome) => {
      announce(order, outcome);
      running.delete(entry);
      publish();
      return outcome;
    });
    running.add(Object.assign(entry, { ended }));
    publish();
    return ended;
  }

  return {
    /** The jobs that are running or waiting, oldest first. */
    store,
    run,

    /** Resolves once they have stopped. */
    async cancel(kind: JobKind, releaseId?: string): Promise<void> {
      const chosen = [...running].filter(({ status }) => isJob(kind, releaseId)(status));
      for (const { controller } of chosen) controller.abort();
      await Promise.all(chosen.map(({ ended }) => ended));
    },

    /** For a screen that shows how these jobs end, so that no toast repeats it. Gives the function that stops watching. */
    watch(kind: JobKind, releaseId?: string): () => void {
      const watches = isJob(kind, releaseId);
      watchers.add(watches);
      return () => void watchers.delete(watches);
    },
  };
}

export type Jobs = ReturnType<typeof createJobs>;
