import { CloudError, failedAs } from '../../core/cloud/errors';

const SETTLE_MS = 2000;
const POLL_MS = 60_000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 300_000;
const LONGEST_HOLD_MS = 3_600_000;

/** Decides when `round` runs: one at a time, soon after a change, each minute, and ever later after failures. */
export function createSchedule(now: () => number, round: () => Promise<void>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** `stopped` is for good, and follows a refusal too. */
  let state: 'resting' | 'running' | 'stopped' = 'resting';
  let nextInMs = POLL_MS;
  let failures = 0;
  let heldUntil = 0;

  function runIn(ms: number) {
    if (state === 'stopped') return;
    state = 'resting';
    clearTimeout(timer);
    const waitMs = Math.max(ms, Math.min(heldUntil - now(), LONGEST_HOLD_MS));
    // Android stops even a timer of no length as the phone locks, which is the last chance to send an edit.
    if (waitMs > 0) timer = setTimeout(run, waitMs);
    else void run();
  }

  function stop() {
    state = 'stopped';
    clearTimeout(timer);
  }

  async function run() {
    state = 'running';
    nextInMs = POLL_MS;
    heldUntil = 0;
    try {
      await round();
      failures = 0;
      runIn(nextInMs);
    } catch (error) {
      if (failedAs(error, 'refused')) return stop();
      if (error instanceof CloudError && error.waitMs > 0) heldUntil = now() + error.waitMs;
      runIn(Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
    }
  }

  function ask(ms: number) {
    nextInMs = Math.min(nextInMs, ms);
    if (state === 'resting') runIn(ms);
  }

  return { now: () => ask(0), soon: () => ask(SETTLE_MS), stop };
}
