import { Unfit } from '../../core/library/refusals';
import type { ByteSource } from '../../types/files';
import type { Refusal } from '../../types/library';
import { isOffline, messageOf, UserError } from '../../utils/errors';
import { DiskFullError, throwIfAborted } from '../../utils/transfer';

class Unreadable extends UserError {}

/** Whether a parser failed for a reason that says nothing about the file's content. */
export const isOutsideFailure = (error: unknown): boolean =>
  error instanceof Unreadable || (error as Error | null)?.name === 'AbortError' || isOffline(error);

export function unreadable(cause: unknown): never {
  if (cause instanceof UserError) throw cause;
  throw new Unreadable('The file could not be read. Check that it is still there, and downloaded.', {
    cause,
  });
}

/** A view of the source for parsers: it stops at a cancel, marks its own failures, and stays open. */
export const lend = (source: ByteSource, signal?: AbortSignal): ByteSource => ({
  ...source,
  async read(...request) {
    throwIfAborted(signal);
    return source.read(...request).catch(unreadable);
  },
  close() {},
});

export function refusalFor(fileName: string, error: unknown): Refusal {
  const refused = { kind: 'refused', fileName } as const;
  if (error instanceof Unfit) return { ...refused, reason: error.reason, message: error.message };
  if (error instanceof DiskFullError) {
    return { ...refused, reason: 'disk-full', message: new DiskFullError().message };
  }
  return { ...refused, reason: 'failed', message: messageOf(error) };
}
