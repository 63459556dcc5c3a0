import type { Steps } from '../../core/analysis/steps';
import { letOthersRun } from '../../utils/serial';
import { throwIfAborted } from '../../utils/transfer';
import type { ClassService } from '../class';

const SLICE_MS = 10;

/** Cuts long work into slices, between which the screen is served, a class is waited for and a cancel is obeyed. */
export function createPacer(
  liveClass: Pick<ClassService, 'isRunning' | 'whenIdle'>,
  signal: AbortSignal,
  showWaiting?: (waiting: boolean) => void,
) {
  let sliceEnd = 0;

  async function endSlice() {
    await letOthersRun();
    if (liveClass.isRunning()) {
      showWaiting?.(true);
      await liveClass.whenIdle(signal);
      showWaiting?.(false);
    }
    throwIfAborted(signal);
    sliceEnd = performance.now() + SLICE_MS;
  }

  const isDue = () => performance.now() >= sliceEnd || signal.aborted;

  return {
    /** For loops that await things which may all be ready at once. */
    async pause(): Promise<void> {
      if (isDue() || liveClass.isRunning()) await endSlice();
    },
    async run<Result>(steps: Steps<Result>): Promise<Result> {
      for (;;) {
        if (isDue()) await endSlice();
        const step = steps.next();
        if (step.done) return step.value;
      }
    },
  };
}

export type Pacer = ReturnType<typeof createPacer>;

const NO_CLASS = { isRunning: () => false, whenIdle: async () => {} };

/** For short work that the user is waiting for, which goes on beside a class. */
export const paceBesideClass = (signal = new AbortController().signal) => createPacer(NO_CLASS, signal);

export const runInSlices = <Result>(steps: Steps<Result>, signal: AbortSignal): Promise<Result> =>
  paceBesideClass(signal).run(steps);
