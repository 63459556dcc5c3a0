import { setImmediate as afterPromises } from 'node:timers/promises';

/** Virtual time. Native work always runs; JavaScript timers wait while `timersStopped`, as on locked Android. */
export function createClock() {
  let tasks = [];
  const real = { setTimeout, setInterval, clearTimeout, clearInterval };

  function schedule(task) {
    const later = tasks.findIndex(({ at }) => at > task.at);
    tasks.splice(later < 0 ? tasks.length : later, 0, task);
    return task;
  }

  const clock = {
    now: Date.UTC(2025, 0, 7, 18),
    timersStopped: false,
    after: (ms, run) => schedule({ at: clock.now + ms, run }),
    cancel(task) {
      const index = tasks.indexOf(task);
      if (index >= 0) tasks.splice(index, 1);
    },
    cancelAll: () => void (tasks = []),

    async advance(ms) {
      const end = clock.now + ms;
      await afterPromises();
      while (tasks[0]?.at <= end) {
        const task = tasks.shift();
        clock.now = task.at;
        const isHeld = task.isTimer && clock.timersStopped;
        if (isHeld || task.everyMs) schedule(Object.assign(task, { at: task.at + (task.everyMs ?? 1000) }));
        if (isHeld) continue;
        task.run();
        await afterPromises();
      }
      clock.now = end;
    },

    /** Stands in for the global timers while `job` runs. */
    async during(job) {
      Object.assign(globalThis, {
        setTimeout: (run, ms) => schedule({ at: clock.now + ms, run, isTimer: true }),
        setInterval: (run, ms) => schedule({ at: clock.now + ms, run, isTimer: true, everyMs: ms }),
        clearTimeout: clock.cancel,
        clearInterval: clock.cancel,
      });
      try {
        return await job();
      } finally {
        Object.assign(globalThis, real);
      }
    },
  };
  return clock;
}
