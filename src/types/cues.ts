import { z } from 'zod';
import { stamped, text } from './fields';
import { namedSongSchema } from './track';

const songMs = namedSongSchema.shape.durationMs;

const ownCueSchema = z.object({
  startMs: songMs,
  /** Set where a span of time was typed. */
  endMs: songMs.optional(),
  /** As typed after the time. Lines after the first are a note on it. */
  words: text,
});

/** One of the user's own cues on a song. Null words delete it. */
export const songCueSchema = stamped({
  ...namedSongSchema.shape,
  ...ownCueSchema.shape,
  words: text.nullable(),
});

export type OwnCue = z.infer<typeof ownCueSchema>;
export type SongCue = z.infer<typeof songCueSchema>;

/** A release's line, an own cue or an interval, as the Player shows it. Its times are the room's. */
export interface Cue {
  atMs: number;
  text: string;
  reps: string;
  counts: string;
  note: string;
  /** Such as "2 of 3", among neighbours with the same words. */
  repeat: string;
  /** When each number of the count into it comes. The last is 1. */
  countInMs: number[];
  countsBeats: boolean;
}

/** What the Player shows of a track's cues at one time. */
export interface CueMoment {
  /** Of the current cue; -1 before the first. */
  index: number;
  /** Beats or seconds until the next cue. */
  left: number;
  isCounting: boolean;
  /** When this next changes. */
  untilMs: number;
}
