import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

/** Runs the tasks handed to it one after another. A failed task fails only its own caller. */
export function createSerialQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => T | Promise<T>): Promise<T> => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/**
 * Gives the screen a turn, through React's scheduler. A timer would wait a frame on a phone, a second in a
 * hidden tab, and until the app is opened again on a locked Android phone.
 */
export const letOthersRun = () =>
  new Promise<void>((resolve) => unstable_scheduleCallback(unstable_LowPriority, () => resolve()));
