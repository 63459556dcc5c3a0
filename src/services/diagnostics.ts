import axios from 'axios';
import { toReport } from '../core/share/report';
import type { CommonNeeds } from './needs';

const MOST_PER_LAUNCH = 20;

type Needs = Pick<CommonNeeds, 'settings' | 'shareUrl' | 'build' | 'onUncaughtError'>;

export function createDiagnostics({ settings, shareUrl, build, onUncaughtError }: Needs) {
  const sent = new Set<string>();

  function report(error: unknown): void {
    if (!shareUrl || !settings.store.getState().diagnosticsOptIn) return;
    const body = toReport(error, build);
    const key = JSON.stringify(body);
    if (sent.has(key) || sent.size === MOST_PER_LAUNCH) return;
    sent.add(key);
    // A report that cannot be delivered is not worth the user's attention.
    axios.post('/diagnostics', body, { baseURL: shareUrl }).catch(() => {});
  }

  onUncaughtError(report);
  return { report };
}

export type Diagnostics = ReturnType<typeof createDiagnostics>;
