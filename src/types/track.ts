import { z } from 'zod';
import { id, text } from './fields';
import { LIMITS } from './limits';

export const trackSource = z.enum(['local', 'platformDrive', 'dropbox', 'googleDrive', 'oneDrive']);

/** What names a song wherever its audio is not at hand. */
export const songSchema = z.object({
  title: text,
  /** Empty when unknown. */
  artist: text,
  durationMs: z.number().min(0).max(LIMITS.audioMs),
});

export const trackSchema = songSchema.extend({
  /** Derived from the file's content, so two devices that import it agree. */
  id,
  album: z.string(),
  /** Only on later discs of an album. */
  discNumber: z.number().optional(),
  trackNumber: z.number().nullable(),
  /** Relative to the file store, because iOS moves the app's folder on an update. */
  fileUri: z.string(),
  coverUri: z.string().nullable(),
  /** The name the file had when it was imported. */
  fileName: z.string(),
  source: trackSource,
  /** Whether only a release brought it, so that it may go with the release. Version 1 did not record this. */
  cameWithRelease: z.boolean().optional(),
  /** For a part of a long file: the stretch that was asked for, and where in that file its 0:00 lies. */
  part: z.object({ fromMs: z.number(), toMs: z.number(), zeroMs: z.number() }).optional(),
  bpm: z.number().nullable(),
  missing: z.boolean(),
});

export type TrackSource = z.infer<typeof trackSource>;
export type Song = z.infer<typeof songSchema>;
export type Track = z.infer<typeof trackSchema>;
