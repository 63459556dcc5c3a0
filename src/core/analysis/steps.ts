/**
 * Analysis that yields every few milliseconds, even with no JIT. Whoever drives it can hand the thread back,
 * wait or give up at any yield.
 */
export type Steps<Result = void> = Generator<void, Result, void>;

/** Runs to the end without a pause, where no screen is waiting. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
