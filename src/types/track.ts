import { z } from 'zod';
import { id, reference, stamped, text } from './fields';
import { LIMITS } from './limits';

export const trackSource = z.enum(['local', 'platformDrive', 'dropbox', 'googleDrive', 'oneDrive']);

/** What names a song wherever its audio is not at hand. */
export const songSchema = z.object({
  title: text,
  /** Empty when unknown. */
  artist: text,
  durationMs: z.number().min(0).max(LIMITS.audioMs),
});

/** How a record names its song, as an entry does, so that it also finds another file of that song. */
export const namedSongSchema = songSchema.extend({ trackId: reference.nullable() });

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
  missing: z.boolean(),
  /** Its file ended before the length that it stated. `durationMs` is what there is. */
  cutShort: z.boolean().optional(),
  /** It was relinked because the file that gave it its id is broken. */
  originalIsBroken: z.boolean().optional(),

  /** As it was found. `bpmOf` adds the user's correction. */
  bpm: z.number().nullable(),
  /** Absent until the track is analysed. */
  beatIsSure: z.boolean().optional(),
  /** In LUFS. Absent for silence too. */
  loudness: z.number().optional(),
  /** Part of its sound is lost, so it would cut out in class. */
  damaged: z.boolean().optional(),
  /** How many starts of the app have failed to decode it. */
  failedAnalyses: z.number().optional(),
});

/** A song's title and artist as the user corrected them. Null goes back to its tags. */
export const songNameSchema = stamped({
  ...namedSongSchema.shape,
  names: z.object({ title: text.min(1), artist: text }).nullable(),
  /** Another file of this song, which the user has relinked it to. Its tags or its length may differ. */
  relinkedTo: namedSongSchema.optional(),
});

/** A song's BPM as the user gave it. Null goes back to what was found. */
export const songBpmSchema = stamped({
  ...namedSongSchema.shape,
  bpm: z.number().min(LIMITS.bpm.min).max(LIMITS.bpm.max).nullable(),
});

export interface SongBpm {
  value: number;
  /** Whether a class tempo may rely on it. */
  isSure: boolean;
  /** By the user. */
  isGiven: boolean;
}

export type TrackSource = z.infer<typeof trackSource>;
export type Song = z.infer<typeof songSchema>;
export type Names = Pick<Song, 'title' | 'artist'>;
export type NamedSong = z.infer<typeof namedSongSchema>;
export type SongName = z.infer<typeof songNameSchema>;
export type Track = z.infer<typeof trackSchema>;
/** What analysis records on a track. */
export type Findings = Pick<Track, 'bpm' | 'beatIsSure' | 'loudness' | 'damaged' | 'failedAnalyses'>;
