import type { z } from 'zod';
import { connectionSchema } from './cloud';
import { songCueSchema } from './cues';
import { leftoverSchema } from './files';
import {
  correctionSchema,
  learnedMarkSchema,
  learningProgressSchema,
  personalNoteSchema,
  wordingSchema,
} from './learning';
import {
  entryEditSchema,
  forwardSchema,
  playlistEditSchema,
  playlistSchema,
  releasePlaylistSchema,
  songChoiceSchema,
  type Playlist,
} from './playlist';
import { namedReleaseSchema, releaseSchema, renamingSchema, unfinishedImportSchema } from './release';
import { chosenSettingsSchema } from './settings';
import { taughtClassSchema, taughtSongSchema } from './taught';
import { songBpmSchema, songNameSchema, trackSchema } from './track';

/** These sync and go into a backup. The newest `updatedAt` of each record wins. */
const SYNCED = {
  /** Each playlist as it was first made. What the user does to it afterwards is an edit. */
  playlistBases: playlistSchema,
  playlistEdits: playlistEditSchema,
  entryEdits: entryEditSchema,
  forwards: forwardSchema,
  renamings: renamingSchema,
  songNames: songNameSchema,
  songBpms: songBpmSchema,
  songCues: songCueSchema,
  notes: personalNoteSchema,
  learned: learnedMarkSchema,
  wordings: wordingSchema,
  corrections: correctionSchema,
  progress: learningProgressSchema,
  taughtClasses: taughtClassSchema,
  taughtSongs: taughtSongSchema,
};

/** These do not sync. */
const LOCAL = {
  tracks: trackSchema,
  songChoices: songChoiceSchema,
  releases: releaseSchema,
  releasePlaylists: releasePlaylistSchema,
  /** Releases that a restored backup named, until they are imported. */
  awaitedReleases: namedReleaseSchema,
  unfinishedImports: unfinishedImportSchema,
  leftovers: leftoverSchema,
  connections: connectionSchema,
  settings: chosenSettingsSchema,
};

const ALL = { ...SYNCED, ...LOCAL };

export type SyncedCollection = keyof typeof SYNCED;
export type LocalCollection = keyof typeof LOCAL;
export type Collection = keyof typeof ALL;
export type Records = { [C in Collection]: z.infer<(typeof ALL)[C]> };
export type Unstamped<T> = Omit<T, 'updatedAt'> & { id: string };

export const SCHEMAS: { [C in Collection]: z.ZodType<Records[C]> } = ALL;
export const COLLECTIONS = Object.keys(ALL) as Collection[];
export const SYNCED_COLLECTIONS = Object.keys(SYNCED) as SyncedCollection[];

export type StoredTables = { [C in Collection]: ReadonlyMap<string, Records[C]> };
export type SyncedTables = Pick<StoredTables, SyncedCollection>;

export interface Tables extends StoredTables {
  /** As the user sees them: worked out from bases and edits, without the deleted and the hidden. */
  playlists: ReadonlyMap<string, Playlist>;
}
