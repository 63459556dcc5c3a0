import type { TextRun } from '../../../types/documents';
import type { PrintedLine, ReleaseName, ReleaseTrack } from '../../../types/release';

/** Runs of text that touch each other. */
export type Cell = TextRun;

/** A timed line, cut into what it says of the song and what it says to do. Tabs part its cells. */
export interface Entry {
  music: string;
  actions: string[];
  /** What a table has in other columns: coaching, pace, resistance and rest. */
  asides?: string[];
}

/** The cells on one baseline. */
export interface Row {
  cells: Cell[];
  /** The cells, with a tab between them. */
  text: string;
  y: number;
  size: number;
}

/** A row in reading order. */
export interface FlowRow extends Row {
  page: number;
  /** Clear space or a blank line comes before it. */
  apart: boolean;
  /** Set when it starts with a time. A table gives the whole entry; otherwise it may run on. */
  timed?: { ms: number; rest: string; entry?: Entry };
}

export interface NotesTrack extends Pick<
  ReleaseTrack,
  'code' | 'slot' | 'title' | 'artist' | 'durationMs' | 'weight' | 'focus'
> {
  lines: PrintedLine[];
}

export interface NotesFormat {
  minutes: number;
  items: { code: string; name: string }[];
}

export interface Notes {
  name: ReleaseName | null;
  tracks: NotesTrack[];
  formats: NotesFormat[];
  /** What the reader left out or was unsure of. */
  remarks: string[];
}
