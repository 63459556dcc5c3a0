export interface ChoreoLine {
  /** Derived from the notes, so two devices that import them agree. */
  id: string;
  /** From the track's 0:00. On the beat once the release is prepared. */
  startMs: number;
  /** Where the music puts this line, when that is more than a second from `startMs`. */
  resyncMs: number | null;
  text: string;
  part: string;
  cue: string;
  /** As printed, such as "4x8". */
  counts: string;
}

export interface ReleaseTrack {
  id: string;
  /** The library track that holds its audio. */
  trackId: string | null;
  /** As printed, such as "3A". */
  code: string;
  /** Its place in the class, such as "Squats". */
  slot: string;
  title: string;
  durationMs: number | null;
  weight: string;
  /** Where the track's 0:00 falls in the video; null when it was not found. */
  videoStartMs: number | null;
  /** Milliseconds of video per millisecond of music. */
  videoRate: number;
  /** For a track that was not found, the best place to look. */
  likelyStartMs: number | null;
  lines: ChoreoLine[];
}

export interface Release {
  /** Derived from program and number. */
  id: string;
  program: string;
  number: string;
  /** Relative to the file store. */
  videoUri: string | null;
  /** Index among the video's audio streams of the one without the coach. */
  musicOnlyStream: number | null;
  prepared: boolean;
  tracks: ReleaseTrack[];
  missingItems: string[];
}
