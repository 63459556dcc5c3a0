/**
 * The user's own work on a release is kept apart from the release, under the id of its track or line.
 * It then survives preparing again, and syncs one line at a time.
 */
export interface PersonalNote {
  id: string;
  releaseId: string;
  text: string;
  updatedAt: string;
}

export interface LearnedMark {
  id: string;
  releaseId: string;
  learned: boolean;
  updatedAt: string;
}

/** A null field keeps what preparation found. */
export interface Correction {
  id: string;
  releaseId: string;
  /** A line's text. */
  text: string | null;
  /** A line's time in its track, or a track's start in the video. */
  startMs: number | null;
  /** A track that the user chose to learn without the video. */
  skipped: boolean;
  updatedAt: string;
}

export interface LearningProgress {
  /** The release's id. */
  id: string;
  trackId: string;
  positionMs: number;
  lastOpened: string;
  updatedAt: string;
}
