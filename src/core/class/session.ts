import type { ClassPlace, ClassPlan, ClassSnapshot, ClassState, ClassTrack } from '../../types/class';
import { queueFrom, type QueueItem } from './queue';
import { gapFollowing, indexAfter, isSounding, positionAt } from './snapshot';

/** The machine's whole state: the snapshot, and what the player must hold for it to be true. */
export interface Session extends ClassSnapshot {
  /** A new `load` means a new playlist. Within one, only the items after `at` ever change. */
  load: number;
  items: QueueItem[];
  at: number;
  silentSince: number | null;
  /** The level from which the music last began to glide. */
  glide: { from: number; since: number } | null;
}

export const trackStart = (order: readonly ClassTrack[], index: number): ClassPlace => ({
  index,
  part: 'track',
  durationMs: order[index].durationMs,
  positionMs: 0,
});

export const stopAfter = (index: number): ClassPlace => ({
  index,
  part: 'stop',
  durationMs: 0,
  positionMs: 0,
});

/** The break, stop or track that follows a track. Null after the last. */
export function placeAfter(order: readonly ClassTrack[], index: number): ClassPlace | null {
  const [gap, next] = [gapFollowing(order, index), indexAfter(order, index)];
  if (gap) return { index, part: gap.kind, durationMs: gap.durationMs, positionMs: 0 };
  return next < 0 ? null : trackStart(order, next);
}

export function placeAt(snapshot: ClassSnapshot, now: number): ClassPlace {
  const { index, part, durationMs } = snapshot;
  return { index, part, durationMs, positionMs: positionAt(snapshot, now) };
}

/** A class that is ready and silent. The plan must have a track that plays. */
export function cueSession(
  plan: ClassPlan,
  place = trackStart(plan.order, indexAfter(plan.order, -1)),
): Session {
  return {
    ...plan,
    ...place,
    state: 'idle',
    anchoredAt: null,
    headsUp: false,
    interruption: null,
    changedByItself: false,
    volume: 1,
    talking: false,
    glide: null,
    finishBy: null,
    load: 0,
    items: queueFrom(plan.order, place),
    at: 0,
    silentSince: null,
  };
}

export const sound = (session: Session, now: number): Session => ({
  ...session,
  state: session.part === 'break' ? 'break' : 'playing',
  anchoredAt: now,
  interruption: null,
  silentSince: null,
});

export const hold = (session: Session, state: ClassState, now: number): Session => ({
  ...session,
  state,
  positionMs: positionAt(session, now),
  anchoredAt: null,
  interruption: state === 'interrupted' ? session.interruption : null,
  silentSince: session.silentSince ?? now,
});

/** Takes `place` as the present. A class that was sounding goes on, unless this is a stop. */
export function arrive(session: Session, place: ClassPlace, now: number): Session {
  const arrived = { ...session, ...place, anchoredAt: null };
  if (session.state === 'idle' || session.state === 'interrupted') return arrived;
  if (place.part === 'stop') return hold(arrived, 'stopped', now);
  return isSounding(session) ? sound(arrived, now) : hold(arrived, 'paused', now);
}

/** The one way to go somewhere: load the player afresh at that place. */
export const moveTo = (session: Session, place: ClassPlace, now: number): Session => ({
  ...arrive(session, place, now),
  load: session.load + 1,
  items: queueFrom(session.order, place),
  at: 0,
});
