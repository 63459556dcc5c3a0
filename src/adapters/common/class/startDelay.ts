import { median } from '../../../core/analysis/median';

const REMEMBERED_STARTS = 5;
/** A start that took longer was held up by something that will not come again. */
const LONGEST_DELAY_MS = 400;
/** The position is read only once it has come this far, since its first steps are uneven. */
const SETTLED_MS = 100;

/** Learns how long a loaded file takes from being started to being heard. */
export function createStartDelay(guessMs: number, now: () => number) {
  let delays = [guessMs];
  return {
    ms: () => median(delays),

    /** Call it at a start, and hand each later position to what it returns. */
    time() {
      let startedAt: number | null = now();
      return (playedMs: number) => {
        if (startedAt === null || playedMs < SETTLED_MS) return;
        const delayMs = Math.max(0, now() - startedAt - playedMs);
        if (delayMs <= LONGEST_DELAY_MS) delays = [...delays, delayMs].slice(-REMEMBERED_STARTS);
        startedAt = null;
      };
    },
  };
}

export type StartDelay = ReturnType<typeof createStartDelay>;
