import type { ClassPlace, InterruptionReason } from '../../types/class';
import { finishFadeOut } from './fadeOut';
import { arrive, hold, moveTo, placeAt, stopAfter, type Session } from './session';
import { followOrder, marked } from './skipping';
import { indexAfter, positionAt } from './snapshot';

/** `item` is an index in the player's queue. */
export type PlayerReport =
  | { type: 'position'; item: number; positionMs: number }
  | { type: 'item-failed' | 'needs-reload' | 'queue-finished'; item: number }
  | { type: 'interruption'; reason: InterruptionReason };

export type Observation = PlayerReport | { type: 'files-gone'; indexes: number[] } | { type: 'time-passed' };

/** The anchor moves only when the clock and the player differ by more than this. */
const DRIFT_MS = 30;
const CUT_SHORT_MS = 2500;

function reach(session: Session, at: number, filePositionMs: number, now: number): Session {
  const { index, part, partMs, offsetMs, rate } = session.items[at];
  const durationMs = at === session.at ? session.durationMs : partMs;
  const positionMs = Math.min(durationMs, offsetMs + filePositionMs / rate);
  if (at === session.at && Math.abs(positionMs - positionAt(session, now)) <= DRIFT_MS) return session;
  const place: ClassPlace = { index, part, durationMs, positionMs };
  return { ...arrive(session, place, now), at };
}

function itemFailed(session: Session, item: number, now: number): Session {
  const { index, part } = session.items[item];
  if (part === 'track') return followOrder(marked(session, [index], 'failed'), now);
  // With no audio there is no countdown, so the next track waits for Play rather than come unannounced.
  return item === session.at ? arrive(session, stopAfter(index), now) : session;
}

/** iOS passes over a file that it cannot play and says nothing. Only the clock shows that it went by too fast. */
function findCutShort(session: Session, before: number, now: number): Session | null {
  const { items, at, positionMs, anchoredAt } = session;
  // The player keeps its rate from one file to the next, until it is told another.
  let playedMs = (positionMs - items[at].offsetMs + Math.max(0, now - (anchoredAt ?? now))) * items[at].rate;
  for (let item = at; item < before; item++) {
    if (items[item].part === 'track' && playedMs < items[item].fileMs - CUT_SHORT_MS) {
      return itemFailed(reach(session, item, Math.max(0, playedMs), now), item, now);
    }
    playedMs -= items[item].fileMs;
  }
  return null;
}

function queueFinished(session: Session, item: number, now: number): Session {
  const finished = reach(session, item, session.items[item].fileMs, now);
  const isLast = indexAfter(finished.order, finished.index) < 0;
  return isLast ? hold(finished, 'ended', now) : arrive(finished, stopAfter(finished.index), now);
}

function interrupt(session: Session, reason: InterruptionReason, now: number): Session {
  const held: Session =
    session.state === 'idle' ? session : { ...hold(session, 'interrupted', now), interruption: reason };
  return reason === 'player-lost' && held.part !== 'stop' ? moveTo(held, placeAt(held, now), now) : held;
}

export function observe(session: Session, seen: Observation, now: number): Session {
  if (seen.type === 'interruption') return interrupt(session, seen.reason, now);
  if (seen.type === 'files-gone') return followOrder(marked(session, seen.indexes, 'missing'), now);
  if (seen.type === 'time-passed') return finishFadeOut(session, now);
  // Whatever the player does in a stop, leaving it loads another.
  if (session.part === 'stop') return session;
  if (seen.item < session.at || seen.item >= session.items.length) return session;
  if (seen.type === 'item-failed') return itemFailed(session, seen.item, now);
  if (seen.type === 'needs-reload') return moveTo(session, placeAt(session, now), now);
  const cutShort = findCutShort(session, seen.item, now);
  if (cutShort) return cutShort;
  if (seen.type === 'position') return reach(session, seen.item, seen.positionMs, now);
  return queueFinished(session, seen.item, now);
}
