import { CloudError } from '../../../core/cloud/errors';
import type { Transfer } from '../../../ports/library';
import { pause } from '../../../utils/transfer';

const CHECKS = 60;

interface Watch extends Transfer {
  /** While this grows, the wait goes on. */
  bytesDone?: () => Promise<number>;
}

/** The system's file calls can hang and cannot be stopped, so this stops waiting for them. */
export async function waitFor<T>(work: Promise<T>, patienceMs: number, watch: Watch = {}): Promise<T> {
  const finished = work.then((value) => ({ value }));
  for (let stillChecks = 0, bytes = 0; stillChecks < CHECKS; stillChecks++) {
    const result = await Promise.race([finished, pause(patienceMs / CHECKS, watch.signal)]);
    if (result) return result.value;

    const bytesNow = (await watch.bytesDone?.()) ?? 0;
    if (bytesNow > bytes) {
      bytes = bytesNow;
      stillChecks = 0;
      watch.onProgress?.(bytes);
    }
  }
  throw new CloudError('slow');
}
