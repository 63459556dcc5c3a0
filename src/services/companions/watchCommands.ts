import { placeOf } from '../../core/class/snapshot';
import type { WatchCommand } from '../../types/companions';
import { UserError } from '../../utils/errors';
import type { CompanionNeeds } from './needs';

/** By then the instructor has done something else about it. A watch takes its time from its phone. */
const LATE_MS = 4000;

/** Its function rejects with what the watch should say. */
export function createWatchCommands({ liveClass, now }: CompanionNeeds) {
  let lastSentAt = -Infinity;

  return async ({ action, sentAt, place, playlistId = '', volume = NaN }: WatchCommand): Promise<void> => {
    if (Math.abs(now() - sentAt) > LATE_MS)
      throw new UserError('That reached your iPhone too late. Try again.');
    // The second test lets commands through again after the clock has been set back.
    if (sentAt <= lastSentAt && lastSentAt <= now() + LATE_MS) return;
    lastSentAt = sentAt;

    const current = liveClass.store.getState();
    switch (action) {
      case 'choose':
        return liveClass.cue(playlistId);
      case 'pause':
        return liveClass.send({ type: 'pause' });
      case 'volume':
        return liveClass.send({ type: 'volume', volume });
      case 'play':
      case 'next':
      case 'previous':
        if (!current || current.state === 'ended') throw new UserError('That class is over.');
        // Meant for another track, these would put the wrong one on.
        if (place !== placeOf(current)) return;
        return action === 'play' ? liveClass.play() : liveClass.send({ type: action });
    }
  };
}
