import { FADE_OUT_MS, gliding } from './mix';
import { hold, moveTo, placeAfter, type Session } from './session';
import { isFadingOut, positionAt, timeLeftAt } from './snapshot';

/** A fade shortens the track, so that time left and the class end follow it on every surface. */
export function fadeOut(session: Session, now: number): Session {
  const durationMs = Math.round(positionAt(session, now)) + FADE_OUT_MS;
  return session.state === 'playing' && durationMs < session.durationMs
    ? { ...session, durationMs }
    : session;
}

export const undoFadeOut = (session: Session, now: number): Session =>
  isFadingOut(session)
    ? { ...gliding(session, now), durationMs: session.order[session.index].durationMs }
    : session;

/** Goes on to what follows the track, once its fade has run out. */
export function finishFadeOut(session: Session, now: number): Session {
  if (session.state !== 'playing' || !isFadingOut(session) || timeLeftAt(session, now) > 0) return session;
  const place = placeAfter(session.order, session.index);
  return place ? moveTo(session, place, now) : hold(session, 'ended', now);
}
