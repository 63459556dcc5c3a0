import { isSounding, placeOf } from '../../core/class/snapshot';
import type { WatchCommand } from '../../types/companions';
import { UserError } from '../../utils/errors';
import type { CompanionNeeds } from './needs';

/** By then the instructor has done something else about it. A watch takes its time from its phone. */
const LATE_MS = 4000;

/** Its function rejects with what the watch should say. */
export function createWatchCommands({ liveClass, now }: CompanionNeeds) {
  const snapshot = liveClass.store.getState;
  let lastSentAt = -Infinity;

  async function play() {
    await liveClass.send({ type: 'play' });
    const after = snapshot();
    if (!after || after.state === 'ended') throw new UserError('That class is over.');
    if (isSounding(after)) return;
    // iOS can also refuse to begin a class in the background, and the refusal looks the same.
    const otherwise = after.state === 'idle' ? ' If not, press Play on the iPhone.' : '';
    throw new UserError(`A call or another app has your iPhone’s sound.${otherwise}`);
  }

  return async ({ action, sentAt, place, playlistId = '', volume = NaN }: WatchCommand): Promise<void> => {
    if (Math.abs(now() - sentAt) > LATE_MS)
      throw new UserError('That reached your iPhone too late. Try again.');
    // The second test lets commands through again after the clock has been set back.
    if (sentAt <= lastSentAt && lastSentAt <= now() + LATE_MS) return;
    lastSentAt = sentAt;

    const current = snapshot();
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
        // Meant for another track, these would put the wrong one on.
        if (current && place !== placeOf(current)) return;
        return action === 'play' ? play() : liveClass.send({ type: action });
    }
  };
}
