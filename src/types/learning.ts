// The user's own work on a release is kept apart from the release, under the id of its track or line.
// It then survives preparing again, and syncs one line at a time.
import { z } from 'zod';
import { reference, stamped, text, time } from './fields';

export const personalNoteSchema = stamped({ releaseId: reference, text });

export const learnedMarkSchema = stamped({ releaseId: reference, learned: z.boolean() });

/** A line as the user reworded it. Null keeps what is printed. */
export const wordingSchema = stamped({ releaseId: reference, text: text.nullable() });

/** Its id is a line's, or comes from `startIdOf`. */
export const correctionSchema = stamped({
  releaseId: reference,
  /** A line's time in its track, or where a track's 0:00 falls in the video. Null keeps what preparation found. */
  startMs: z.number().nullable(),
  /** A track that the user chose to learn without the video. */
  skipped: z.boolean(),
});

/** Its id is the release's. */
export const learningProgressSchema = stamped({
  trackId: reference,
  /** The track's music, by which it is found again when new notes have changed its id. */
  musicId: reference.optional(),
  positionMs: z.number(),
  lastOpened: time,
});

export type Correction = z.infer<typeof correctionSchema>;
export type LearningProgress = z.infer<typeof learningProgressSchema>;
