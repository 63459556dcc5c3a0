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
