import type { Release } from './release';
import type { Track } from './track';

/** Also the file's extension. */
export type Container = 'mp3' | 'aac' | 'm4a' | 'flac' | 'wav' | 'aiff' | 'ogg';
export type Codec = 'mp3' | 'aac' | 'alac' | 'flac' | 'pcm' | 'vorbis' | 'opus';

export interface AudioFormat {
  container: Container;
  codec: Codec;
}

export interface VideoFormat {
  /** MOV counts as MP4, and MKV as WebM. */
  container: 'mp4' | 'webm';
  /** Of its picture and its sound, such as "avc1.64001f" and "mp4a.40.2". */
  codecs: string[];
}

export type TrackTags = Pick<Track, 'title' | 'artist' | 'album' | 'discNumber' | 'trackNumber'>;

export type RefusalReason =
  | 'empty'
  | 'damaged'
  | 'protected'
  | 'not-audio'
  | 'video'
  | 'unplayable'
  | 'too-large'
  | 'too-long'
  | 'disk-full'
  | 'failed';

export interface Refusal {
  kind: 'refused';
  fileName: string;
  reason: RefusalReason;
  /** For the user, without the file's name. */
  message: string;
}

export interface Admission {
  /** `known`: the library had it already. `restored`: it gave a track its file back. */
  kind: 'added' | 'known' | 'restored';
  track: Track;
}

export interface Inspection extends TrackTags {
  kind: 'audio';
  durationMs: number;
}

/** What is among the files, but not in the database. */
export interface Unlisted {
  tracks: Pick<Track, 'id' | 'fileUri'>[];
  releases: Release[];
  /** Videos and long audio files that not even a spare record names. */
  largeFiles: string[];
}

export interface ImportReport {
  added: number;
  known: number;
  restored: number;
  refusals: Refusal[];
  /** The tracks that came in from files which end early. */
  cutShort: Track[];
}
