import { DecodingInterrupted } from '../../ports/media';
import { UserError } from '../../utils/errors';
import { DiskFullError, pause } from '../../utils/transfer';
import type { Diagnostics } from '../diagnostics';

const MOST_INTERRUPTIONS = 10;

interface Options {
  signal: AbortSignal;
  diagnostics: Pick<Diagnostics, 'report'>;
  retryAfterMs?: number;
}

/**
 * Null when work on a file fails twice. An interruption is no fault of the file, so it uses up no try.
 * Rejects for a cancel, a full disk, or interruptions that do not end.
 */
export async function tryTwice<Result>(
  work: () => Promise<Result>,
  { signal, diagnostics, retryAfterMs = 500 }: Options,
): Promise<Result | null> {
  for (let failures = 0, interruptions = 0; failures < 2;) {
    try {
      return await work();
    } catch (error) {
      if (signal.aborted || error instanceof DiskFullError) throw error;
      if (!(error instanceof UserError)) diagnostics.report(error);
      if (error instanceof DecodingInterrupted) {
        if (++interruptions > MOST_INTERRUPTIONS) throw error;
      } else if (++failures === 1) await pause(retryAfterMs, signal);
    }
  }
  return null;
}
