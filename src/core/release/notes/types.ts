import type { TextRun } from '../../../types/documents';
import type { PrintedLine, ReleaseName, ReleaseTrack } from '../../../types/release';

/** Runs of text that touch each other. */
export interface Cell extends TextRun {
  /** The font of its last word, where it is made of several runs. */
  endFont?: string;
}

/** One printed row of what a line says to do. */
export interface ActionRow {
  text: string;
  /** The fonts that it starts in, and that its words end in. */
  startFont?: string;
  font?: string;
  /** The row above left room for its first word, so it is not the rest of that row. Only a PDF says. */
  afresh?: boolean;
}

/** A timed line, cut into what it says of the song and what it says to do. Tabs part its cells. */
export interface Entry {
  music: string;
  actions: ActionRow[];
  /** What a table has in other columns: coaching, pace, resistance and rest. */
  asides?: string[];
}

/** The cells on one baseline. */
export interface PrintedRow {
  cells: Cell[];
  /** The cells, with a tab between them. */
  text: string;
  y: number;
  size: number;
}

/** A time, and the words that go with it. */
export interface Timed {
  ms: number;
  rest: string;
  /** Set where a span of time is given. */
  endMs?: number;
  /** It shares a typed line with other times, so it need not stand in order. */
  shared?: boolean;
  /** A table gives the whole entry. Any other may run on over the rows below. */
  entry?: Entry;
}

/** A row in reading order. */
export interface FlowRow extends PrintedRow, Pick<ActionRow, 'afresh'> {
  page: number;
  /** Clear space or a blank line comes before it. */
  apart: boolean;
  bulleted?: boolean;
  timed?: Timed;
}

/** In typed notes a song's title looks like any other line, so the release's music has the last word. */
interface TypedHeading {
  text: string;
  apart: boolean;
  /** Whether it opens a track: `surely` by its number or label, `likely` since the times start again. */
  opens: 'surely' | 'likely' | 'perhaps';
}

export interface TrackRows {
  heading: FlowRow | undefined;
  rows: FlowRow[];
  opens?: TypedHeading['opens'];
}

export interface NotesTrack extends Pick<
  ReleaseTrack,
  'code' | 'slot' | 'title' | 'artist' | 'durationMs' | 'weight' | 'focus'
> {
  lines: PrintedLine[];
  /** The music page calls it a bonus. */
  bonus?: boolean;
  heading?: TypedHeading;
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
