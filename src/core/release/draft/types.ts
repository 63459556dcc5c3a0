import type { IncomingFile } from '../../../types/files';
import type { Inspection } from '../../../types/library';
import type { ReleaseFormat, ReleaseName, ReleaseTrack } from '../../../types/release';
import type { Notes, NotesTrack } from '../notes/types';

export interface StagedFile extends IncomingFile {
  /** Where it lies under STAGING_FOLDER, if it was unpacked or downloaded. It can then be moved, not copied. */
  path?: string;
}

export interface SampledFile extends StagedFile {
  /** Equal for files with the same content. */
  sample: string;
}

export type FoundAudio = Inspection & { file: SampledFile };
export type FoundVideo = { kind: 'video'; file: SampledFile; durationMs: number };
export type FoundNotes = { kind: 'notes'; file: SampledFile; notes: Notes };

/** A file that has been read, and is of use. */
export type Found = FoundAudio | FoundVideo | FoundNotes;

/** A file that is of no use, and why. */
export interface FileProblem {
  fileName: string;
  message: string;
}

/** Music for one track: a new file, or a library track that the release has already. */
export interface DraftAudio extends Pick<
  ReleaseTrack,
  'code' | 'title' | 'artist' | 'trackId' | 'cutFrom' | 'hasCoachVoice' | 'missedMs'
> {
  file: SampledFile | null;
  fileName: string;
  durationMs: number;
}

export interface DraftTrack extends NotesTrack, Pick<ReleaseTrack, 'extra'> {
  /** Its id in the stored release, or else one that lasts until it is saved. */
  id: string;
  audio: DraftAudio | null;
  /** Why its file may be the wrong one. */
  doubt: string | null;
}

/** What an import understood of one release, for the user to correct. */
export interface ReleaseDraft extends ReleaseName {
  found: Found[];
  /** The user typed its name. */
  renamed?: boolean;
  /** The stored release that it adds to. */
  addsTo: string | null;
  tracks: DraftTrack[];
  formats: ReleaseFormat[];
  video: FoundVideo | null;
  mixes: DraftAudio[];
  remarks: string[];
}
