import type { WebApp } from '../../ports/webApp';
import { messageOf } from '../../utils/errors';
import { pause } from '../../utils/transfer';
import { openRoot } from './library/opfs';

/** Every browser on an iPhone or iPad is Safari inside. */
const isSafari = () => /AppleWebKit/.test(navigator.userAgent) && !/Chrome\//.test(navigator.userAgent);

const QUIET_MS = 1000;

/** Chromium puts off a change of workers for minutes if the page fetches anything at that moment. */
async function whenFetchingEnds() {
  let hasFetched = true;
  const fetches = new PerformanceObserver(() => (hasFetched = true));
  fetches.observe({ type: 'resource' });
  while (hasFetched) {
    hasFetched = false;
    await pause(QUIET_MS);
  }
  fetches.disconnect();
}

/** Moves to a version that an earlier visit fetched, unless the user has begun something in this one. */
async function takeUpdate(workers: ServiceWorkerContainer) {
  // The app drops a link from the address once it has read it.
  const openedAt = location.href.split('#')[0];
  const untouched = new AbortController();
  const { signal } = untouched;
  for (const type of ['pointerdown', 'keydown', 'click'])
    addEventListener(type, () => untouched.abort(), { capture: true, signal });

  const waiting = (await workers.getRegistration())?.waiting;
  if (waiting) await whenFetchingEnds();
  if (!waiting || signal.aborted) return untouched.abort();
  workers.addEventListener('controllerchange', () => location.replace(openedAt), { signal });
  waiting.postMessage('just loaded');
}

export const webApp: WebApp = {
  async storageOutlook() {
    try {
      await openRoot();
    } catch (error) {
      return { lack: messageOf(error) };
    }
    const isInstalled = matchMedia('(display-mode: standalone)').matches;
    // This is the answer to the first write's `persist()`, which Firefox would put to the user if asked now.
    if (isInstalled || (await navigator.storage.persisted())) return {};
    return { risk: isSafari() ? 'safari' : 'low-disk' };
  },

  async keepOffline() {
    const workers = navigator.serviceWorker;
    // Where they are absent or refused, the app still works for as long as it has its server.
    if (workers) await Promise.allSettled([takeUpdate(workers), workers.register('/service-worker.js')]);
  },
};
