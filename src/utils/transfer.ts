import { UserError } from './errors';

export class DiskFullError extends UserError {
  constructor() {
    super('There is not enough free space on this device. Free some and try again.');
  }
}

/** React Native's `AbortSignal` has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw new DOMException('Cancelled.', 'AbortError');
}

/** Waits, but fails at once on a cancel. */
export async function pause(ms: number, signal?: AbortSignal): Promise<void> {
  throwIfAborted(signal);
  await new Promise<void>((resolve) => {
    const timer = setTimeout(end, ms);
    signal?.addEventListener('abort', end);
    function end() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', end);
      resolve();
    }
  });
  throwIfAborted(signal);
}
