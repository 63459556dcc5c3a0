import type { ClassSnapshot, ClassTrack } from '../../types/class';
import { queueFrom } from './queue';
import { hold, moveTo, placeAfter, placeAt, stopAfter, trackStart, type Session } from './session';
import {
  featuredIndex,
  gapFollowing,
  indexAfter,
  indexBefore,
  isSounding,
  positionAt,
  timeLeftAt,
} from './snapshot';

/** A track that got no further than this was not heard, so the room has just had its break or stop. */
const UNHEARD_MS = 3000;
/** Any nearer to its next item, the player could move on while its queue is being changed. */
const SAFE_EDIT_MS = 300;

export const marked = (
  session: Session,
  indexes: readonly number[],
  skipped: ClassTrack['skipped'],
): Session => ({
  ...session,
  order: session.order.map((track, index) => (indexes.includes(index) ? { ...track, skipped } : track)),
});

/** Brings the place and the queue into line after tracks were marked as skipped, or put back. */
export function followOrder(session: Session, now: number): Session {
  const { order, index, part, items, at } = session;
  const next = indexAfter(order, index);
  const { skipped } = order[index];
  const gap = gapFollowing(order, index);
  if (next < 0 && (skipped || part !== 'track')) return hold(session, 'ended', now);

  if (skipped && part === 'track') {
    const wasHeard = session.state !== 'idle' && positionAt(session, now) >= UNHEARD_MS;
    return moveTo(session, (wasHeard && placeAfter(order, index)) || trackStart(order, next), now);
  }
  if (part === 'break' && gap?.kind === 'stop') return moveTo(session, stopAfter(index), now);

  const place = placeAt(session, now);
  if (isSounding(session) && timeLeftAt(session, now) < SAFE_EDIT_MS) return moveTo(session, place, now);
  const ahead = queueFrom(order, { ...place, positionMs: items[at].offsetMs });
  return { ...session, items: [...items.slice(0, at + 1), ...ahead.slice(1)] };
}

/** Any track that has not begun, unless it is the only one left: that would end the class unasked. */
export function canLeaveOut(snapshot: ClassSnapshot, target: number): boolean {
  const { order, index, state } = snapshot;
  const featured = featuredIndex(snapshot);
  const hasBegun = target < featured || (target === index && state !== 'idle');
  if (hasBegun || order[target]?.skipped !== null) return false;
  return target > featured || indexAfter(order, target) >= 0;
}

export const leaveOut = (session: Session, target: number, now: number): Session =>
  canLeaveOut(session, target) ? followOrder(marked(session, [target], 'left-out'), now) : session;

export function putBack(session: Session, target: number, now: number): Session {
  const { order, index, part, positionMs, state } = session;
  if (order[target]?.skipped !== 'left-out') return session;
  const restored = marked(session, [target], null);
  const isAtStart = state === 'idle' && part === 'track' && positionMs === 0 && indexBefore(order, index) < 0;
  if (isAtStart && target < index) return moveTo(restored, trackStart(order, target), now);
  return followOrder(restored, now);
}
