import { z } from 'zod';
import { id, reference, stamped, text, textOfUpTo } from './fields';
import { LIMITS } from './limits';
import { songSchema, type Track } from './track';

const betweenMode = z.enum(['continue', 'break', 'stop']);
const breakSec = z.number().min(LIMITS.breakSec.min).max(LIMITS.breakSec.max);
const songMs = songSchema.shape.durationMs;
const wholeWithin = ({ min, max }: { min: number; max: number }) => z.int().min(min).max(max);
export const formatMinutes = z.literal([45, 30]);

/** Work and rest are the room's seconds, whatever the tempo. `startMs` is in the song's time. */
export const intervalsSchema = z.object({
  workSec: wholeWithin(LIMITS.workSec),
  restSec: wholeWithin(LIMITS.restSec),
  rounds: wholeWithin(LIMITS.rounds),
  startMs: songMs,
});

/** An entry names a song, so that it can be listed, and found again, without the file that it was added from. */
const entrySchema = z.object({
  id,
  /** The track that it was added from. Null for a received entry that matched none. */
  trackId: reference.nullable(),
  /** In a format, the parent's entry that this one follows. */
  parentEntryId: reference.nullable(),
  /** The release that it was chosen from, since one song can be in several. */
  releaseId: reference.nullish(),
  ...songSchema.shape,
  equipment: text,
  note: text,
  /** What follows this track. Null follows the playlist. */
  transition: betweenMode.nullable(),
  breakOverrideSec: breakSec.nullable(),
  /** The part that plays, in the song's time. Without `endMs` it plays to the song's end. */
  trim: z.object({ startMs: songMs, endMs: songMs.nullable() }).nullish(),
  /** How much faster it plays. Unless it is set, the entry follows the class tempo. */
  tempoPercent: z.number().min(-LIMITS.tempoPercent).max(LIMITS.tempoPercent).nullish(),
  intervals: intervalsSchema.nullish(),
});

/** What a format takes from its parent, until the user sets it on the format. */
const inheritedSchema = z.object({
  name: textOfUpTo(LIMITS.playlistNameLength).regex(/\S/),
  betweenMode,
  breakSec,
  beeps: z.boolean(),
  singlePlay: z.boolean(),
  singlePlayContinue: z.boolean(),
  evenLoudness: z.boolean().optional(),
  classBpm: z.number().min(LIMITS.bpm.min).max(LIMITS.bpm.max).nullish(),
});

const optionsSchema = inheritedSchema.extend({ favourite: z.boolean(), archived: z.boolean() });

export const INHERITED_OPTIONS = inheritedSchema.keyof().options;
export const PLAYLIST_OPTIONS = optionsSchema.keyof().options;

export const playlistSchema = stamped({
  ...optionsSchema.shape,
  parentId: reference.nullable(),
  formatMinutes: formatMinutes.nullable(),
  /** What this format still takes from its parent. */
  follows: z.array(z.enum([...INHERITED_OPTIONS, 'order'])),
  entries: z
    .array(entrySchema)
    .max(LIMITS.playlistEntries)
    .refine((entries) => new Set(entries.map((entry) => entry.id)).size === entries.length),
});

/** A release's playlist as this device's copy of the release gives it. */
export const releasePlaylistSchema = playlistSchema.extend({
  /** Set while the release is deleted from this device. */
  hidden: z.boolean().optional(),
});

const entryIds = z.array(id).max(LIMITS.playlistEntries);

/** A change to one thing in a playlist. Its id is `<playlist id>/<thing>`. */
export const playlistEditSchema = stamped({
  playlistId: id,
  set: optionsSchema
    .extend({
      order: entryIds,
      /** Takes the place of `order` while a format follows its parent's, to say where its own tracks go. */
      places: entryIds,
      deleted: z.boolean(),
      /** Unlike `deleted`, this gives way to a newer base, as a deletion did in version 1. */
      deletedInVersion1: z.literal(true),
      /** Hides a release's playlist on devices that never had the release. Any device that can play it undoes this. */
      releaseDeleted: z.boolean(),
    })
    .partial(),
  /** The format was given its parent's value, and so follows it again. */
  follows: z.boolean().optional(),
});

/** A change to one thing in an entry, or its addition or removal. Its id is `<playlist id>/<entry id>/<thing>`. */
export const entryEditSchema = stamped({
  playlistId: id,
  entryId: id,
  set: entrySchema.omit({ id: true }).partial().optional(),
  /** The entry's track when a trim, a tempo or intervals were set. It also ends the edit's id. */
  forTrackId: reference.nullish(),
  removed: z.literal(true).optional(),
  add: z
    .object({
      entry: entrySchema,
      /** The entry before it. Null puts it first, and without one it goes last. */
      after: id.nullable().optional(),
      /** Rises with each addition, so that every device makes them in one order. */
      turn: z.number(),
    })
    .optional(),
});

/** Where a release's playlist or entry went when its id changed, so that edits and formats still find it. */
export const forwardSchema = stamped({ to: id });

/** Which track plays a song here when the entry's own is not on this device. Its id is the song's key. */
export const songChoiceSchema = z.object({ id: z.string(), trackId: id });

export type BetweenMode = z.infer<typeof betweenMode>;
export type FormatMinutes = z.infer<typeof formatMinutes>;
export type Intervals = z.infer<typeof intervalsSchema>;
export type PlaylistEntry = z.infer<typeof entrySchema>;
export type Playlist = z.infer<typeof playlistSchema>;
export type PlaylistEdit = z.infer<typeof playlistEditSchema>;
export type EntryEdit = z.infer<typeof entryEditSchema>;

/** An entry with its parent's edits applied and its library track found. */
export interface ResolvedEntry extends PlaylistEntry {
  /** Null when the entry cannot play. */
  track: Track | null;
  /** With the user's correction. */
  bpm: number | null;
  bpmIsSure: boolean;
  missing: 'not-imported' | 'file-gone' | 'left-parent' | null;
}
