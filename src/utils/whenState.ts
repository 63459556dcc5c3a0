import type { StoreApi } from 'zustand/vanilla';

/** Resolves once the store's state passes `test`, and rejects if `signal` aborts first. */
export const whenState = <State>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  test: (state: State) => boolean,
  signal?: AbortSignal,
) =>
  new Promise<void>((resolve, reject) => {
    function check() {
      if (!test(store.getState()) && !signal?.aborted) return;
      unsubscribe();
      signal?.removeEventListener('abort', check);
      if (signal?.aborted) reject(signal.reason ?? new Error('Cancelled'));
      else resolve();
    }
    const unsubscribe = store.subscribe(check);
    signal?.addEventListener('abort', check);
    check();
  });
