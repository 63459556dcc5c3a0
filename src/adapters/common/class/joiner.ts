import type { Mix } from '../../../core/class/mix';
import type { ExpoPlaylist } from './playlist';
import type { StartDelay } from './startDelay';

/** Where the player and the class differ by more than this about a file's length, a hole is better than a lost ending. */
const SAME_LENGTH_MS = 500;
const EARLY_MS = 2;

/** Closes the hole between two files, by starting the second early by as long as it takes to be heard. */
export function createJoiner(playlist: ExpoPlaylist, delay: StartDelay) {
  let timeStart: ((playedMs: number) => void) | undefined;
  return {
    stopTiming: () => void (timeStart = undefined),

    /** Starts the next file if the moving music is near enough to it, and otherwise says how long until it is. */
    follow(positionMs: number, lengthMs: number, { joinAtMs, rate }: Mix): number {
      timeStart?.(positionMs / rate);
      if (joinAtMs === null || Math.abs(lengthMs - joinAtMs) > SAME_LENGTH_MS) return Infinity;
      const waitMs = (Math.min(joinAtMs, lengthMs) - positionMs) / rate - delay.ms();
      if (waitMs > EARLY_MS) return waitMs;
      timeStart = delay.time();
      playlist.next();
      return Infinity;
    },
  };
}
