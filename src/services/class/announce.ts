import { featuredIndex, headsUpIndex, nextTrack } from '../../core/class/snapshot';
import type { ClassTrack } from '../../types/class';
import type { Notice } from '../../types/notice';
import type { CommonNeeds } from '../needs';
import type { Runner } from './runner';

function skipNotice(tracks: ClassTrack[]): Notice {
  const [{ title, skipped }] = tracks;
  if (tracks.length > 1) {
    return { tone: 'error', title: `Skipped ${tracks.length} tracks`, detail: 'Their files are missing.' };
  }
  const detail = skipped === 'failed' ? 'Its file could not be played.' : 'Its file is missing.';
  return { tone: 'error', title: `Skipped “${title}”`, detail };
}

/** Tells the instructor, once, of each track that is passed over and of each heads-up. */
export function announce({ notify, vibrate }: Pick<CommonNeeds, 'notify' | 'vibrate'>, { store }: Runner) {
  const told = new Set<number>();
  let hasVibrated = false;

  store.subscribe((snapshot, before) => {
    if (headsUpIndex(snapshot) !== headsUpIndex(before)) hasVibrated = false;
    if (snapshot?.headsUp && snapshot.state === 'playing' && !hasVibrated) {
      hasVibrated = true;
      vibrate();
    }

    if (!snapshot || !before || snapshot.state === 'idle') return told.clear();
    const isAtEnd = snapshot.state === 'ended' && !nextTrack(snapshot);
    const reached = isAtEnd ? Infinity : featuredIndex(snapshot);
    const passed = snapshot.order.filter(({ skipped }, index) => {
      const isDue = index < reached || !before.order[index].skipped;
      return (skipped === 'missing' || skipped === 'failed') && isDue && !told.has(index) && told.add(index);
    });
    if (passed.length > 0) notify(skipNotice(passed));
  });
}
