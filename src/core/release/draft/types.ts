import type { IncomingFile } from '../../../types/files';
import type { Inspection } from '../../../types/library';
import type { ReleaseFormat, ReleaseName, ReleaseTrack } from '../../../types/release';
import type { Notes } from '../notes/types';

export interface StagedFile extends IncomingFile {
  /** Where it lies in the file store, if it was unpacked or downloaded. It can then be moved, not copied. */
  path?: string;
}

export type FoundAudio = Inspection & { file: StagedFile };
export type FoundVideo = { kind: 'video'; file: StagedFile; durationMs: number };
export type FoundNotes = { kind: 'notes'; file: StagedFile; notes: Notes };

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
  'code' | 'title' | 'artist' | 'trackId' | 'cutFrom' | 'hasCoachVoice'
> {
  file: StagedFile | null;
  fileName: string;
  durationMs: number;
}

export interface DraftTrack extends Pick<
  ReleaseTrack,
  'code' | 'slot' | 'title' | 'artist' | 'durationMs' | 'weight' | 'focus' | 'extra'
> {
  /** Its id in the stored release, or else one that lasts until it is saved. */
  id: string;
  lines: Notes['tracks'][number]['lines'];
  audio: DraftAudio | null;
  /** Why its file may be the wrong one. */
  doubt: string | null;
}

/** What an import understood of one release, for the user to correct. */
export interface ReleaseDraft extends ReleaseName {
  found: Found[];
  /** The stored release that it adds to. */
  addsTo: string | null;
  tracks: DraftTrack[];
  formats: ReleaseFormat[];
  video: FoundVideo | null;
  mixes: DraftAudio[];
  remarks: string[];
}
