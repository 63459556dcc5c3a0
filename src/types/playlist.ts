import type { Song, Track } from './track';

export type BetweenMode = 'continue' | 'break' | 'stop';
export type FormatMinutes = 45 | 30;

/** An entry's position is its index. It repeats the song's name so that it can be listed without the audio. */
export interface PlaylistEntry extends Song {
  id: string;
  /** Null for a received entry that matches nothing in the library yet. */
  trackId: string | null;
  /** In a format, the parent's entry that this one follows. */
  parentEntryId: string | null;
  equipment: string;
  note: string;
  /** What follows this track. Null follows the playlist. */
  transition: BetweenMode | null;
  breakOverrideSec: number | null;
}

export interface Playlist {
  id: string;
  name: string;
  parentId: string | null;
  formatMinutes: FormatMinutes | null;
  entries: PlaylistEntry[];
  betweenMode: BetweenMode;
  breakSec: number;
  beeps: boolean;
  singlePlay: boolean;
  singlePlayContinue: boolean;
  favourite: boolean;
  archived: boolean;
  updatedAt: string;
}

/** An entry with its parent's edits applied and its library track found. */
export interface ResolvedEntry extends PlaylistEntry {
  /** Null when the entry cannot play. */
  track: Track | null;
  missing: 'not-imported' | 'file-gone' | 'left-parent' | null;
}
