/** Runs the jobs handed to it one after another. A failed job fails only its own caller. */
export function createSerialQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => T | Promise<T>): Promise<T> => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
