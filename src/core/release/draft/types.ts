import type { IncomingFile } from '../../../types/files';
import type { Inspection } from '../../../types/library';
import type { ReleaseFormat, ReleaseName, ReleaseTrack } from '../../../types/release';
import type { ListedTrack } from '../files/trackLists';
import type { Notes, NotesTrack } from '../notes/types';

export interface StagedFile extends IncomingFile {
  /** Where it lies under STAGING_FOLDER, if it was unpacked or downloaded. It can then be moved, not copied. */
  path?: string;
}

export interface SampledFile extends StagedFile {
  /** Equal for files with the same content. */
  sample: string;
}

/** With a `trackId` if it was chosen from the library. */
export type FoundAudio = Inspection & { file: SampledFile; trackId?: string };
export type FoundVideo = { kind: 'video'; file: SampledFile; durationMs: number; playable: boolean };
export type FoundNotes = { kind: 'notes'; file: SampledFile; notes: Notes };
/** A playlist file or a cue sheet. */
export type FoundList = { kind: 'list'; file: SampledFile; tracks: ListedTrack[] };

/** A file that has been read, and is of use. */
export type Found = FoundAudio | FoundVideo | FoundNotes | FoundList;

/** A file that is of no use, and why. */
export interface FileProblem {
  fileName: string;
  message: string;
}

/** Music for one track: a new file, or a library track that the release has already. */
export interface DraftAudio extends Pick<
  ReleaseTrack,
  'code' | 'title' | 'artist' | 'trackId' | 'cutFrom' | 'hasCoachVoice' | 'missedMs' | 'mixPart'
> {
  file: SampledFile | null;
  fileName: string;
  durationMs: number;
  /** All of the file, where this is a part that preparation will cut from it. */
  whole?: DraftAudio;
}

/** A song among the files, or a track of the stored release. */
export type KnownSong = Pick<ReleaseTrack, 'code' | 'title' | 'artist' | 'durationMs'> & {
  fileName: string;
  folder?: string;
};

export interface FittedTrack extends NotesTrack {
  /** Its place in its notes file. */
  source: string;
}

export interface DraftTrack extends NotesTrack, Pick<ReleaseTrack, 'extra'> {
  /** Its id in the stored release, or else one that lasts until it is saved. */
  id: string;
  /** The notes, stored track and file that it was made from, by which a correction finds it again. */
  sources: string[];
  audio: DraftAudio | null;
  /** Why its file may be the wrong one. */
  doubt: string | null;
}

/** One correction by the user. */
export type DraftEdit =
  | { kind: 'move'; track: DraftTrack; side: 'before' | 'after'; other: DraftTrack }
  | { kind: 'extra'; track: DraftTrack; extra: boolean }
  | { kind: 'remove'; track: DraftTrack }
  | { kind: 'music'; track: DraftTrack; audio: DraftAudio }
  | { kind: 'split' | 'keepWhole'; audio: DraftAudio }
  /** Takes or leaves out a video or notes. */
  | { kind: 'use'; file: SampledFile; used: boolean }
  /** Takes a file over from another release of the same import. */
  | { kind: 'adopt'; file: SampledFile };

/** All that a draft is worked out from, beside what is stored. */
export interface DraftBasis extends ReleaseName {
  found: Found[];
  /** Oldest first. */
  edits: DraftEdit[];
  /** The user typed its name. */
  renamed?: boolean;
}

/** What an import understood of one release, for the user to correct. */
export interface ReleaseDraft extends DraftBasis {
  /** The stored release that it adds to. */
  addsTo: string | null;
  tracks: DraftTrack[];
  formats: ReleaseFormat[];
  video: FoundVideo | null;
  mixes: DraftAudio[];
  /** `doubt` says why the file may not be notes for this release. */
  notes: { file: SampledFile; lineCount: number; used: boolean; doubt: string | null }[];
  remarks: string[];
}
