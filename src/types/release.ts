import type { FormatMinutes } from './playlist';

/** One timed line, as the notes print it. */
export interface PrintedLine {
  /** From the track's 0:00. */
  printedMs: number;
  /** The move. */
  text: string;
  /** The part of the song, such as "V1". */
  part: string;
  /** The lyric or sound to listen for. */
  cue: string;
  /** Such as "4x8" or "1½x8". */
  counts: string;
  /** Such as "8x". */
  reps: string;
  /** What is printed under or after the move, a line for each printed line. */
  detail: string;
}

export interface ChoreoLine extends PrintedLine {
  /** Derived from the notes, so two devices that import them agree. */
  id: string;
  /** From the track's 0:00. On the beat once the release is prepared. */
  startMs: number;
  /** Where the music puts this line, when that is more than a second from `startMs`. */
  resyncMs: number | null;
}

/** A stretch of a track, in the music's time, with where the track's 0:00 would fall in the video. */
export interface VideoSpan {
  fromMs: number;
  toMs: number;
  videoStartMs: number;
}

export interface ReleaseTrack {
  /** Derived from the release, the code and the title. */
  id: string;
  /** The library track that holds its audio. */
  trackId: string | null;
  /** Without a leading zero, such as "3A". */
  code: string;
  /** Its place in the class, such as "Squats". */
  slot: string;
  title: string;
  artist: string;
  /** Of its audio, or else as printed. */
  durationMs: number | null;
  printedLengthMs: number | null;
  weight: string;
  focus: string;
  /** A bonus, alternative or express track, which the full class leaves out. */
  extra: boolean;
  /** Set when preparation cut its audio out of a longer file. */
  cutFrom: 'mix' | 'video' | null;
  hasCoachVoice: boolean;
  /** How much of its opening a track cut from the video lacks. Its 0:00 is where its audio begins. */
  missedMs: number;
  /** Where the track's 0:00 falls in the video; null when it was not found. */
  videoStartMs: number | null;
  /** Milliseconds of video per millisecond of music. */
  videoRate: number;
  /** What the video holds of the track: several when its edit differs. */
  videoSpans: VideoSpan[];
  /** For a track that was not found, the best place to look. */
  likelyStartMs: number | null;
  lines: ChoreoLine[];
}

export interface ReleaseFormat {
  minutes: FormatMinutes;
  /** Ids of release tracks. */
  tracks: string[];
}

export interface ReleaseName {
  program: string;
  /** Or the name that stands in its place. May be empty. */
  number: string;
}

export interface Release extends ReleaseName {
  /** Derived from program and number. */
  id: string;
  /** Relative to the file store. It changes when the content does. */
  videoUri: string | null;
  /** Long audio files that each hold several tracks, in playing order. */
  mixUris: string[];
  /** Index among the video's audio streams of the one without the coach. */
  musicOnlyStream: number | null;
  prepared: boolean;
  tracks: ReleaseTrack[];
  formats: ReleaseFormat[];
  missingItems: string[];
  importedAt: string;
}

/** A line with the user's corrections applied. */
export interface WorkedLine extends ChoreoLine {
  userNote: string;
  learned: boolean;
}

/** A track with the user's corrections applied, and its lines in order of time. */
export interface WorkedTrack extends ReleaseTrack {
  userNote: string;
  skipped: boolean;
  lines: WorkedLine[];
}
