import type { ClassCommand } from '../../types/class';
import { clamp } from '../../utils/numbers';
import { fadeOut, undoFadeOut } from './fadeOut';
import { SILENCE } from './gapAudio';
import { gliding } from './mix';
import { hold, moveTo, placeAt, sound, trackStart, type Session } from './session';
import { leaveOut, marked, putBack } from './skipping';
import { indexAfter, indexBefore, isSounding, positionAt } from './snapshot';
import { changeTempo, withRoundsAsPlanned } from './tempo';

export const SEEK_STEP_MS = 15_000;
export const RESTART_AFTER_MS = 3000;
const SEEK_END_MARGIN_MS = 1000;

function goToTrack(session: Session, index: number, now: number): Session {
  return index < 0 ? session : moveTo(withRoundsAsPlanned(session), trackStart(session.order, index), now);
}

const next = (session: Session, now: number) =>
  goToTrack(session, indexAfter(session.order, session.index), now);

function previous(session: Session, now: number): Session {
  const before = indexBefore(session.order, session.index);
  const stays = session.part !== 'track' || positionAt(session, now) > RESTART_AFTER_MS || before < 0;
  return goToTrack(session, stays && !session.order[session.index].skipped ? session.index : before, now);
}

function play(session: Session, now: number): Session {
  if (isSounding(session)) return session;
  return sound(session.part === 'stop' ? next(session, now) : session, now);
}

const pause = (session: Session, now: number) =>
  isSounding(session) ? hold(session, 'paused', now) : session;

function seek(session: Session, targetMs: number, now: number): Session {
  if (session.part !== 'track' || !Number.isFinite(targetMs)) return session;
  const place = placeAt(undoFadeOut(session, now), now);
  const positionMs = clamp(targetMs, 0, Math.max(place.positionMs, place.durationMs - SEEK_END_MARGIN_MS));
  return positionMs === place.positionMs ? session : moveTo(session, { ...place, positionMs }, now);
}

function extendBreak(session: Session, now: number): Session {
  if (session.part !== 'break') return session;
  return moveTo(
    session,
    { ...placeAt(session, now), durationMs: session.durationMs + SILENCE.durationMs },
    now,
  );
}

/** Does nothing once the break has run out, so that a late press cannot skip the track. */
const goNow = (session: Session, now: number) =>
  session.part === 'break' ? sound(next(session, now), now) : session;

/** A track that failed gets another chance when it is asked for by name. */
function jump(session: Session, index: number, now: number): Session {
  const skipped = session.order[index]?.skipped;
  if (skipped === 'failed') return goToTrack(marked(session, [index], null), index, now);
  return skipped === null ? goToTrack(session, index, now) : session;
}

export function obey(session: Session, command: ClassCommand, now: number): Session {
  switch (command.type) {
    case 'play':
      return play(session, now);
    case 'pause':
      return pause(session, now);
    case 'toggle':
      return isSounding(session) ? pause(session, now) : play(session, now);
    case 'next':
      return next(session, now);
    case 'previous':
      return previous(session, now);
    case 'seek':
      return seek(session, command.positionMs, now);
    case 'seek-by':
      return seek(session, positionAt(session, now) + command.deltaMs, now);
    case 'extend-break':
      return extendBreak(session, now);
    case 'go-now':
      return goNow(session, now);
    case 'jump':
      return jump(session, command.index, now);
    case 'leave-out':
      return leaveOut(session, command.index, now);
    case 'put-back':
      return putBack(session, command.index, now);
    case 'finish-by':
      return { ...session, finishBy: command.at };
    case 'volume':
      return Number.isFinite(command.volume) ? { ...session, volume: clamp(command.volume, 0, 1) } : session;
    case 'talk':
      return command.on === session.talking ? session : { ...gliding(session, now), talking: command.on };
    case 'fade-out':
      return command.on ? fadeOut(session, now) : undoFadeOut(session, now);
    case 'tempo':
      return changeTempo(session, command.rate, now);
    case 'end':
      return hold(session, 'ended', now);
  }
}
