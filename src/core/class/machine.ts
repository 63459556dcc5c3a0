import type { ClassCommand } from '../../types/class';
import { obey } from './commands';
import { observe, type Observation } from './observations';
import { hold, type Session } from './session';
import { isRunning, timeLeftAt } from './snapshot';

/** A class that has been silent this long is over. */
export const SILENCE_LIMIT_MS = 3_600_000;

export type ClassEvent = { command: ClassCommand } | { seen: Observation };

interface Moment {
  now: number;
  headsUpMs: number;
}

function react(session: Session, event: ClassEvent, now: number): Session {
  if (session.state === 'ended') return session;
  if (now - (session.silentSince ?? now) >= SILENCE_LIMIT_MS) return hold(session, 'ended', now);
  const next = 'command' in event ? obey(session, event.command, now) : observe(session, event.seen, now);
  const hasChanged =
    next.index !== session.index || next.part !== session.part || next.state !== session.state;
  return hasChanged ? { ...next, changedByItself: 'seen' in event } : next;
}

/** Gives the same object back when the event changes nothing. */
export function step(session: Session, event: ClassEvent, { now, headsUpMs }: Moment): Session {
  const next = react(session, event, now);
  const headsUp = isRunning(next) && next.part === 'track' && timeLeftAt(next, now) <= headsUpMs;
  return headsUp === next.headsUp ? next : { ...next, headsUp };
}
