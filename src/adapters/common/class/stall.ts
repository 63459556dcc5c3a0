import type { PlayerReport } from '../../../core/class/observations';
import type { PlaylistHost, PlaylistStatus } from './playlist';

export const POLL_MS = 250;
const SETTLE_POLLS = 2;
const RELOAD_AFTER_POLLS = 4;
/** A wireless speaker can take seconds to wake, or to take over from another output. */
const GIVE_UP_AFTER_POLLS = 32;

interface Stall extends Pick<PlaylistHost, 'faultsAreSilent' | 'wasRefused'> {
  status: PlaylistStatus;
  polls: number;
  /** It has not moved since Play or since its turn came, and has not yet been loaded again for that. */
  mayReload: boolean;
}

/** What to make of a position that should be moving. Standing still is never, by itself, a reason to skip. */
export function judgeStall({
  status,
  polls,
  faultsAreSilent,
  wasRefused,
  mayReload,
}: Stall): PlayerReport | null {
  if (polls >= GIVE_UP_AFTER_POLLS) return { type: 'interruption', reason: 'player-lost' };
  if (!faultsAreSilent || polls < SETTLE_POLLS) return null;
  if (wasRefused?.()) return { type: 'interruption', reason: 'needs-tap' };

  const { playing, isLoaded, isBuffering, currentIndex } = status;
  if (!playing && !isLoaded && !isBuffering) return { type: 'item-failed', item: currentIndex };
  if (!playing) return { type: 'interruption', reason: 'other-audio' };
  // An error from before Play was pressed, or the item's turn came, leaves no trace. A new load shows it.
  return mayReload && polls >= RELOAD_AFTER_POLLS ? { type: 'needs-reload', item: currentIndex } : null;
}
