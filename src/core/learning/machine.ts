import { clamp } from '../../utils/numbers';
import { RESTART_AFTER_MS, SEEK_STEP_MS } from '../class/commands';
import { trackLengthMs } from './lines';
import {
  canPlay,
  enter,
  leaderOf,
  goToPosition,
  openTrack,
  sendDeck,
  studySourceOf,
  trackMsOf,
  type DeckName,
  type StudySession,
  type StudySwitches,
} from './session';
import { markOf, type StudyTrack } from './starts';
import { isPlaced, toMusicTime, videoExtentOf } from './videoTime';

const AT_END_MS = 100;

export type StudyCommand =
  | { type: 'play' | 'pause' | 'next' | 'previous' | 'restart' | 'search' }
  | { type: 'choose'; trackId: string }
  | { type: 'seek'; positionMs: number }
  | { type: 'seek-by' | 'nudge'; deltaMs: number };

export type StudyEvent =
  | StudyCommand
  | { type: 'switched'; switches: Partial<StudySwitches> }
  | { type: 'edited'; tracks: readonly StudyTrack[] }
  | { type: 'position'; deckMs: number }
  | { type: 'video-length'; lengthMs: number }
  | { type: 'ended' | 'failed'; deck: DeckName };

const tracksAfter = ({ tracks, track }: StudySession) => tracks.slice(tracks.indexOf(track) + 1);

/** The first moment of the track that can be played. */
const firstMsOf = (session: StudySession) =>
  studySourceOf(session, session.track) === 'video' ? session.track.videoSpans[0].fromMs : 0;

const restart = (session: StudySession) => openTrack(session, session.track, firstMsOf(session));

function next(session: StudySession): StudySession {
  const [track] = tracksAfter(session);
  return track ? openTrack(session, track) : session;
}

function previous(session: StudySession): StudySession {
  const track = session.tracks[session.tracks.indexOf(session.track) - 1];
  const stays = !track || trackMsOf(session) - firstMsOf(session) > RESTART_AFTER_MS;
  return stays ? restart(session) : openTrack(session, track);
}

/** What follows the end of a track. The video just runs on, unless it lacks the next track. */
function advance(session: StudySession): StudySession {
  if (session.source === 'music') return next(session);
  const track = tracksAfter(session).find(({ skipped }) => !skipped);
  return session.source === 'video' && track && !isPlaced(track) ? openTrack(session, track) : session;
}

/** The notes go with the picture. In the coach's talk they stay with the track that it passed last. */
function followPicture(session: StudySession): StudySession {
  const { track, tracks, deckMs } = session;
  const { ms, outsideMs } = toMusicTime(track, deckMs);
  if (outsideMs === 0) return { ...session, positionMs: ms };
  const advanced = deckMs > videoExtentOf(track).toMs ? advance(session) : session;
  if (advanced !== session) return advanced;

  const pastMs = (other: StudyTrack) => toMusicTime(other, deckMs).outsideMs * Math.sign(outsideMs);
  const [shown] = tracks
    .filter((other) => isPlaced(other) && pastMs(other) >= 0)
    .sort((a, b) => pastMs(a) - pastMs(b));
  return {
    ...(shown === track ? session : enter(session, shown)),
    positionMs: toMusicTime(shown, deckMs).ms,
  };
}

function follow(session: StudySession, deckMs: number): StudySession {
  if (deckMs === session.deckMs) return session;
  return session.source === 'video'
    ? followPicture({ ...session, deckMs })
    : { ...session, deckMs, positionMs: deckMs };
}

function isAtEnd({ ended, source, track, deckMs, videoLengthMs }: StudySession): boolean {
  const lengthMs = source === 'music' ? trackLengthMs(track) : videoLengthMs;
  return ended || (lengthMs > 0 && deckMs >= lengthMs - AT_END_MS);
}

/** At its end, a browser's player would start from the top and a phone's would stand still. */
function play(session: StudySession): StudySession {
  if (session.playing || !canPlay(session)) return session;
  if (!isAtEnd(session)) return { ...session, playing: true };
  const again = goToPosition(
    session,
    session.source === 'search' ? markOf(session.track) : firstMsOf(session),
  );
  return { ...(isAtEnd(again) ? seekBy(again, -SEEK_STEP_MS) : again), playing: true };
}

function seek(session: StudySession, positionMs: number): StudySession {
  const lengthMs = session.source === 'search' ? session.videoLengthMs : session.track.durationMs;
  return goToPosition(session, clamp(positionMs, 0, lengthMs || Infinity));
}

/** In a video this can leave the track, to reach what the coach says before it. */
function seekBy(session: StudySession, deltaMs: number): StudySession {
  if (session.source !== 'video') return seek(session, session.positionMs + deltaMs);
  return followPicture(
    sendDeck(session, clamp(session.deckMs + deltaMs, 0, session.videoLengthMs || Infinity)),
  );
}

/** A track can start before the video does. */
function nudge(session: StudySession, deltaMs: number): StudySession {
  const { positionMs, track, videoLengthMs } = session;
  return goToPosition(
    session,
    clamp(positionMs + deltaMs, -trackLengthMs(track) / 2, videoLengthMs || Infinity),
  );
}

/** Takes in changed records. Only a change to the track's place moves the deck. */
function takeEdits(session: StudySession, tracks: readonly StudyTrack[]): StudySession {
  const before = session.track;
  const track = tracks.find(({ id }) => id === before.id);
  if (!track) return tracks.length > 0 ? openTrack({ ...session, tracks }, tracks[0]) : session;
  const edited = { ...session, tracks, track };
  const stays =
    track.videoStartMs === before.videoStartMs &&
    studySourceOf(session, track) === studySourceOf(session, before);
  return stays ? edited : { ...openTrack(edited, track, trackMsOf(session)), leftOut: false };
}

function finish(session: StudySession, deck: DeckName): StudySession {
  if (deck !== leaderOf(session)) return session;
  const advanced = advance(session);
  return advanced === session ? { ...session, playing: false, ended: true } : advanced;
}

function fail(session: StudySession, deck: DeckName): StudySession {
  if (deck === 'video')
    return openTrack({ ...session, hasVideo: false, videoFailed: true }, session.track, trackMsOf(session));
  return { ...session, musicFailed: true, playing: session.playing && session.source === 'video' };
}

/** Gives the same object back when the event changes nothing. */
export function step(session: StudySession, event: StudyEvent): StudySession {
  switch (event.type) {
    case 'play':
      return play(session);
    case 'pause':
      return session.playing ? { ...session, playing: false } : session;
    case 'next':
      return next(session);
    case 'previous':
      return previous(session);
    case 'restart':
      return restart(session);
    case 'search':
      return session.hasVideo ? openTrack(session, session.track, 0, 'search') : session;
    case 'choose':
      return openTrack(session, session.tracks.find(({ id }) => id === event.trackId) ?? session.track);
    case 'seek':
      return seek(session, event.positionMs);
    case 'seek-by':
      return seekBy(session, event.deltaMs);
    case 'nudge':
      return session.source === 'search' ? nudge(session, event.deltaMs) : session;
    case 'switched':
      return { ...session, ...event.switches };
    case 'edited':
      return takeEdits(session, event.tracks);
    case 'position':
      return follow(session, event.deckMs);
    case 'video-length':
      return { ...session, videoLengthMs: event.lengthMs };
    case 'ended':
      return finish(session, event.deck);
    case 'failed':
      return fail(session, event.deck);
  }
}
