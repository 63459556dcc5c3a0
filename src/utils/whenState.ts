import type { StoreApi } from 'zustand/vanilla';
import { throwIfAborted } from './transfer';

/** Resolves once the store's state passes `test`, and rejects if `signal` aborts first. */
export async function whenState<State>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  test: (state: State) => boolean,
  signal?: AbortSignal,
): Promise<void> {
  await new Promise<void>((resolve) => {
    function check() {
      if (!test(store.getState()) && !signal?.aborted) return;
      unsubscribe();
      signal?.removeEventListener('abort', check);
      resolve();
    }
    const unsubscribe = store.subscribe(check);
    signal?.addEventListener('abort', check);
    check();
  });
  throwIfAborted(signal);
}
