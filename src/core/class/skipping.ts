import type { ClassTrack } from '../../types/class';
import { queueFrom } from './queue';
import { hold, moveTo, placeAt, trackStart, type Session } from './session';
import { indexAfter, isSounding, positionAt, timeLeftAt } from './snapshot';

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
  const { skipped, gap } = order[index];
  if (next < 0 && (skipped || part !== 'track')) return hold(session, 'ended', now);

  if (skipped && part === 'track') {
    if (!gap || positionAt(session, now) < UNHEARD_MS) return moveTo(session, trackStart(order, next), now);
    return moveTo(session, { index, part: gap.kind, durationMs: gap.durationMs, positionMs: 0 }, now);
  }

  const place = placeAt(session, now);
  if (isSounding(session) && timeLeftAt(session, now) < SAFE_EDIT_MS) return moveTo(session, place, now);
  const ahead = queueFrom(order, { ...place, positionMs: items[at].offsetMs });
  return { ...session, items: [...items.slice(0, at + 1), ...ahead.slice(1)] };
}
