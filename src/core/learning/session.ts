import type { LearningProgress } from '../../types/learning';
import type { Settings } from '../../types/settings';
import { markOf, type StudyTrack } from './starts';
import { isPlaced, toVideoTime } from './videoTime';

/** Less than this missing from the video is not worth a word. */
const LEFT_OUT_MS = 1000;

/** What a track is learned from. In `search`, the user looks through the video for its start. */
type StudySource = 'video' | 'search' | 'music' | 'notes';

export type DeckName = 'video' | 'music';

export type StudySwitches = Pick<Settings, 'learningMode' | 'voiceOff'>;

/** The machine's whole state: what the screen shows, and what the decks must do for it to be true. */
export interface StudySession extends StudySwitches {
  tracks: readonly StudyTrack[];
  track: StudyTrack;
  source: StudySource;
  /** In the track. While searching it is in the video, and can lie before the video's beginning. */
  positionMs: number;
  /** Where the leading deck is. */
  deckMs: number;
  /** A new `seeks` means that the leading deck must go to `deckMs`. */
  seeks: number;
  /** The last seek asked for a part of the track that the video lacks. */
  leftOut: boolean;
  playing: boolean;
  /** The leading deck has played to its end. */
  ended: boolean;
  /** The release has one, and it has not failed. */
  hasVideo: boolean;
  /** 0 until the video has loaded. */
  videoLengthMs: number;
  videoFailed: boolean;
  musicFailed: boolean;
}

const LEADERS = { video: 'video', search: 'video', music: 'music', notes: null } as const;

/** The deck that the notes follow. */
export const leaderOf = ({ source }: StudySession): DeckName | null => LEADERS[source];

export const canPlay = ({ source, musicFailed }: StudySession): boolean =>
  source === 'music' ? !musicFailed : source !== 'notes';

export function studySourceOf({ hasVideo }: StudySession, track: StudyTrack): StudySource {
  if (hasVideo && !track.skipped) return isPlaced(track) ? 'video' : 'search';
  return track.musicUri === null ? 'notes' : 'music';
}

/** The one way to send the leading deck somewhere. */
export const sendDeck = (session: StudySession, deckMs: number): StudySession => ({
  ...session,
  deckMs,
  seeks: session.seeks + 1,
  leftOut: false,
  ended: false,
});

/** Goes to a position, or to the nearest one that the video holds. */
export function goToPosition(session: StudySession, positionMs: number): StudySession {
  if (session.source !== 'video') return { ...sendDeck(session, Math.max(0, positionMs)), positionMs };
  const { ms, outsideMs } = toVideoTime(session.track, positionMs);
  const leftOut = Math.abs(outsideMs) > LEFT_OUT_MS;
  return { ...sendDeck(session, ms), positionMs: positionMs - outsideMs, leftOut };
}

/** The one way to change track. Playing goes on, unless there is nothing to play or a start to look for. */
export const enter = (
  session: StudySession,
  track: StudyTrack,
  source = studySourceOf(session, track),
): StudySession => ({
  ...session,
  track,
  source,
  playing: session.playing && (source === 'video' || source === 'music'),
  musicFailed: false,
});

export function openTrack(
  session: StudySession,
  track: StudyTrack,
  positionMs = 0,
  source = studySourceOf(session, track),
): StudySession {
  return goToPosition(enter(session, track, source), source === 'search' ? markOf(track) : positionMs);
}

/** A silent session at the place where the release was left. It must have a track. */
export function startSession(
  given: StudySwitches & Pick<StudySession, 'tracks' | 'hasVideo'>,
  left?: LearningProgress,
): StudySession {
  const { tracks } = given;
  const resumed =
    tracks.find(({ id }) => id === left?.trackId) ?? tracks.find(({ trackId }) => trackId === left?.musicId);
  const track = resumed ?? tracks[0];
  const session: StudySession = {
    ...given,
    track,
    source: 'notes',
    positionMs: 0,
    deckMs: 0,
    seeks: 0,
    leftOut: false,
    playing: false,
    ended: false,
    videoLengthMs: 0,
    videoFailed: false,
    musicFailed: false,
  };
  return openTrack(session, track, resumed && left?.positionMs);
}

/** The position in the track, which a search leaves at its start. */
export const trackMsOf = ({ source, positionMs }: StudySession): number =>
  source === 'search' ? 0 : positionMs;
