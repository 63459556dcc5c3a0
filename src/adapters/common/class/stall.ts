import type { PlaylistStatus } from './playlist';

export const POLL_MS = 250;
const FAIL_AFTER_POLLS = 6;
/** A wireless speaker can take seconds to wake. */
const START_WITHIN_POLLS = 24;

export type StallVerdict = 'failed' | 'paused-by-system' | 'never-started';

/**
 * Why a position that should be moving is not. A skip makes sound, so only a fault of the file is a failure:
 * a player that the system paused, or would not start, must stay silent.
 */
export function judgeStall(
  status: PlaylistStatus,
  stillPolls: number,
  hasMoved: boolean,
): StallVerdict | null {
  if (stillPolls < FAIL_AFTER_POLLS) return null;
  const { duration, playing, isLoaded, isBuffering } = status;
  if (!(duration > 0) || !(playing || isLoaded || isBuffering)) return 'failed';
  if (hasMoved) return playing ? 'failed' : 'paused-by-system';
  return stillPolls < START_WITHIN_POLLS ? null : 'never-started';
}
