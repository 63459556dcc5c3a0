import type { ClassSnapshot } from '../../types/class';
import type { Glance } from '../../types/companions';
import { timeOfDayText } from '../../utils/time';
import { classEndAt, isSounding, trackNumber } from '../class/snapshot';
import { clockAt, countdownText, INTERRUPTION_TITLES, nextText, titleText } from '../class/wording';

/** iOS refuses a live activity of over 4 KB, and a note about equipment can be longer than that. */
export function clipped(text: string, length = 100): string {
  const letters = [...text.replace(/[\s\x00-\x1f]+/g, ' ').trim()];
  return letters.length > length ? `${letters.slice(0, length - 1).join('')}…` : letters.join('');
}

function statusText(snapshot: ClassSnapshot): string {
  if (snapshot.interruption) return INTERRUPTION_TITLES[snapshot.interruption];
  if (snapshot.state === 'idle') return snapshot.playlistName;
  if (snapshot.state === 'paused') return 'Paused';
  if (snapshot.talking) return 'Talk is on';
  const { number, count } = trackNumber(snapshot);
  return `${snapshot.part === 'track' ? 'Track' : 'Before track'} ${number} of ${count}`;
}

/** Stays the same from one second to the next, until something happens in the class. */
export function glanceAt(snapshot: ClassSnapshot, now: number): Glance {
  const words = {
    status: statusText(snapshot),
    title: clipped(titleText(snapshot)),
    next: clipped(nextText(snapshot)),
  };
  const endAt = classEndAt(snapshot, now);
  if (isSounding(snapshot)) {
    const { positionMs, durationMs } = clockAt(snapshot, now);
    const countdown = { startsAt: now - positionMs, endsAt: now - positionMs + durationMs };
    return { ...words, outlook: `Class ends ${timeOfDayText(endAt)}`, countdown, stillClock: '' };
  }
  return {
    ...words,
    // The end slides while the music waits, so a time of day would soon be wrong.
    outlook: `${Math.ceil((endAt - now) / 60_000)} min to go`,
    countdown: null,
    stillClock: snapshot.part === 'stop' ? '' : countdownText(snapshot, now),
  };
}
