import { z } from 'zod';
import { id, reference, stamped, text } from './fields';
import { formatMinutes } from './playlist';

/** One timed line, as the notes print it. */
const printedLineSchema = z.object({
  /** From the track's 0:00. */
  printedMs: z.number(),
  /** The move. */
  text: z.string(),
  /** The part of the song, such as "V1". */
  part: z.string(),
  /** The lyric or sound to listen for. */
  cue: z.string(),
  /** Such as "4x8" or "1½x8". */
  counts: z.string(),
  /** Such as "8x". */
  reps: z.string(),
  /** What is printed under or after the move, a line for each printed line. */
  detail: z.string(),
  /** The notes give it no time, so `printedMs` is only its share of the song. */
  untimed: z.boolean().optional(),
});

const choreoLineSchema = printedLineSchema.extend({
  /** Derived from the notes, so two devices that import them agree. */
  id,
  /** From the track's 0:00. On the beat once the release is prepared. */
  startMs: z.number(),
  /** Where the music puts this line, when that is more than a second from `startMs`. */
  resyncMs: z.number().nullable(),
});

/** A stretch of a track, in the music's time, with where the track's 0:00 would fall in the video. */
const videoSpanSchema = z.object({
  fromMs: z.number(),
  toMs: z.number(),
  videoStartMs: z.number(),
});

/** Where a track lies in a long music file, by a cue sheet or by the lengths in the notes. */
const mixPartSchema = z.object({
  /** Of the file's content. Its uri has this in it. */
  sample: z.string(),
  fromMs: z.number(),
  toMs: z.number(),
  /** False for printed lengths, which are rounded. */
  exact: z.boolean(),
});

const releaseTrackSchema = z.object({
  /** Derived from the release, the code and the title. */
  id,
  /** The library track that holds its audio. */
  trackId: z.string().nullable(),
  /** Without a leading zero, such as "3A". */
  code: z.string(),
  /** Its place in the class, such as "Squats". */
  slot: z.string(),
  title: z.string(),
  artist: z.string(),
  /** Of its audio, or else as printed. */
  durationMs: z.number().nullable(),
  printedLengthMs: z.number().nullable(),
  weight: z.string(),
  focus: z.string(),
  /** A bonus, alternative or express track, which the full class leaves out. */
  extra: z.boolean(),
  /** Set when preparation cut its audio out of a longer file. */
  cutFrom: z.enum(['mix', 'video']).nullable(),
  mixPart: mixPartSchema.optional(),
  hasCoachVoice: z.boolean(),
  /** Where a cut track begins had to be reckoned from printed lengths, and can be seconds out. */
  hasRoughStart: z.boolean().optional(),
  /** How much of its opening a cut track lacks; negative if it begins early. Its 0:00 is where its audio begins. */
  missedMs: z.number(),
  /** Where the track's 0:00 falls in the video; null when it was not found. */
  videoStartMs: z.number().nullable(),
  /** Milliseconds of video per millisecond of music. */
  videoRate: z.number(),
  /** What the video holds of the track: several when its edit differs. */
  videoSpans: z.array(videoSpanSchema),
  /** For a track that was not found, the best place to look. */
  likelyStartMs: z.number().nullable(),
  /** Whether a sure beat was found to put its lines on. Version 1 did not record this. */
  onBeat: z.boolean().optional(),
  lines: z.array(choreoLineSchema),
});

const releaseFormatSchema = z.object({
  minutes: formatMinutes,
  /** Ids of release tracks. */
  tracks: z.array(z.string()),
});

const releaseNameSchema = z.object({
  program: z.string(),
  /** Or the name that stands in its place. May be empty. */
  number: z.string(),
});

export const namedReleaseSchema = releaseNameSchema.extend({
  /** Derived from program and number. */
  id,
});

const singleReleaseSchema = namedReleaseSchema.extend({
  /** Relative to the file store. It changes when the content does. */
  videoUri: z.string().nullable(),
  /** Its `videoUri` when version 1 was upgraded. A start that was set in version 1 belongs to that video. */
  videoAtUpgrade: z.string().nullable().optional(),
  /** Long audio files that each hold several tracks, in playing order. */
  mixUris: z.array(z.string()),
  /** One of them is not on the device, as after a phone's backup, which leaves them out. */
  lacksMix: z.boolean().optional(),
  /** Index among the video's audio streams of the one without the coach. */
  musicOnlyStream: z.number().nullable(),
  prepared: z.boolean(),
  /** What preparation could not do, in words for the user. */
  problem: z.string().optional(),
  /** How many preparations in a row have met a file that they could not decode. */
  failedTries: z.number().optional(),
  tracks: z.array(releaseTrackSchema),
  formats: z.array(releaseFormatSchema),
  missingItems: z.array(z.string()),
  importedAt: z.string(),
});

export const releaseSchema = singleReleaseSchema.extend({
  /** The id of the last renaming that it followed: one that it had, or that of the release joined to it. */
  formerId: id.optional(),
  /** The release that was joined to it, and itself before that. Kept until files are added or it is renamed. */
  joinedFrom: z.tuple([singleReleaseSchema, singleReleaseSchema]).optional(),
});

/** What became of the release with this id, so that other devices can follow. */
export const renamingSchema = stamped({
  to: z.object({ id, program: text, number: text }),
  /** Keys that tell it from another device's release of the same name. */
  contents: z.object({ files: z.array(reference), songs: z.array(reference), titles: z.array(reference) }),
});

/** Stored before an import copies anything, and forgotten in the write that stores its release. */
export const unfinishedImportSchema = z.object({
  /** The release's. */
  id: z.string(),
  /** Of this release, and of those that were picked with it and are still to be copied. */
  titles: z.array(z.string()),
  /** The large files and the tracks that it adds. */
  paths: z.array(z.string()),
  trackIds: z.array(z.string()),
  /** The app was killed, and has since removed what was added. */
  undone: z.boolean(),
});

export type UnfinishedImport = z.infer<typeof unfinishedImportSchema>;
export type PrintedLine = z.infer<typeof printedLineSchema>;
export type ChoreoLine = z.infer<typeof choreoLineSchema>;
export type VideoSpan = z.infer<typeof videoSpanSchema>;
export type ReleaseTrack = z.infer<typeof releaseTrackSchema>;
export type ReleaseFormat = z.infer<typeof releaseFormatSchema>;
export type ReleaseName = z.infer<typeof releaseNameSchema>;
export type Renaming = z.infer<typeof renamingSchema>;
export type Release = z.infer<typeof releaseSchema>;

/** A line with the user's corrections applied. */
export interface WorkedLine extends ChoreoLine {
  /** Its `startMs` as preparation left it. */
  foundMs: number;
  userNote: string;
  learned: boolean;
}

/** A track with the user's corrections applied, and its lines in order of time. */
export interface WorkedTrack extends ReleaseTrack {
  userNote: string;
  lines: WorkedLine[];
}
