import type { Intervals } from './playlist';
import type { Song } from './track';

/** `idle` is a class that is cued and has not begun. */
export type ClassState = 'idle' | 'playing' | 'paused' | 'break' | 'stopped' | 'ended' | 'interrupted';

/** After `player-lost`, the player makes no sound until it is loaded again. */
export type InterruptionReason = 'call' | 'other-audio' | 'output-lost' | 'player-lost' | 'needs-tap';

export type Gap = { kind: 'break'; durationMs: number; beeps: boolean } | { kind: 'stop'; durationMs: 0 };

/** The part of a song that a trim leaves, which plays from a file of its own. Times are the song's. */
export interface Cut {
  /** The folder that holds it. */
  path: string;
  fromMs: number;
  /** Null for the song's own end. */
  toMs: number | null;
  songMs: number;
}

/** A copy of all that a class needs from an entry, so that no edit or sync can change it. */
export interface ClassTrack extends Song {
  entryId: string;
  trackId: string | null;
  /** Both relative to the file store. `fileUri` is empty for a track that was missing from the start. */
  fileUri: string;
  coverUri: string | null;
  /** How long it plays in the room. */
  durationMs: number;
  /** Where in the song it starts, and how fast it plays. Convert times with `core/class/songTime`. */
  fromMs: number;
  rate: number;
  /** The playlist's, which `rate` leaves when the tempo is changed for today. */
  plannedRate: number;
  isAtClassTempo: boolean;
  /** The share of the volume that it plays at. */
  gain: number;
  cut: Cut | null;
  /** Its cut could not be made, so it plays whole. */
  isUncut?: true;
  /** The song's own, before `rate`. */
  bpm: number | null;
  equipment: string;
  /** Such as "Squats · 103", or empty. */
  slot: string;
  note: string;
  intervals?: Intervals | null;
  /** Where they began in the room's time, once the tempo has changed while they ran. */
  intervalsBeganMs?: number;
  /** What follows it, unless it turns out to be the last. */
  gap: Gap | null;
  skipped: 'missing' | 'failed' | 'left-out' | null;
}

export interface ClassPlan {
  playlistId: string;
  playlistName: string;
  order: ClassTrack[];
}

export interface ClassPlace {
  /** In `order`: the current track or, in a break or stop, the one just finished. */
  index: number;
  part: 'track' | 'break' | 'stop';
  /** Of that part. A stop has no length. */
  durationMs: number;
  positionMs: number;
}

/** What every surface shows. It changes on events, never on ticks: read it with `core/class/snapshot`. */
export interface ClassSnapshot extends ClassPlan, ClassPlace {
  state: ClassState;
  /** When `positionMs` was true. Null while the position stands still. */
  anchoredAt: number | null;
  /** The current track is within the heads-up time of its end. */
  headsUp: boolean;
  interruption: InterruptionReason | null;
  /** The last change of place or state came from the player or the system, and not from a command. */
  changedByItself: boolean;
  /** From 0 to 1. */
  volume: number;
  /** The music is down, for the instructor to talk over. */
  talking: boolean;
  /** When the instructor wants the class to be over. It only informs, and never cuts the music. */
  finishBy: number | null;
}

/** What the instructor has set for one class, and not for its playlist. */
export interface ClassSetUp extends Pick<ClassSnapshot, 'volume' | 'finishBy'> {
  /** Ids of entries. */
  leftOut: string[];
  /** Those that differ from the playlist's, by entry id. */
  rates: Record<string, number>;
}

export type ClassCommand =
  | { type: 'play' | 'pause' | 'toggle' | 'next' | 'previous' | 'extend-break' | 'go-now' | 'end' }
  | { type: 'seek'; positionMs: number }
  | { type: 'seek-by'; deltaMs: number }
  | { type: 'volume'; volume: number }
  | { type: 'talk' | 'fade-out'; on: boolean }
  | { type: 'tempo'; rate: number | null }
  | { type: 'finish-by'; at: number | null }
  | { type: 'jump' | 'leave-out' | 'put-back'; index: number };

/** Where a class was when the app was last heard from. */
export interface ResumePoint {
  plan: ClassPlan;
  place: ClassPlace;
}
