import type { CloudConnection } from './cloud';
import type { Correction, LearnedMark, LearningProgress, PersonalNote } from './learning';
import type { Playlist } from './playlist';
import type { Release } from './release';
import type { Track } from './track';

export interface SyncedRecords {
  playlists: Playlist;
  notes: PersonalNote;
  learned: LearnedMark;
  corrections: Correction;
  progress: LearningProgress;
}

export interface Tombstone {
  /** `<collection>/<record id>` */
  id: string;
  updatedAt: string;
}

export interface Records extends SyncedRecords {
  tracks: Track;
  releases: Release;
  connections: CloudConnection;
  tombstones: Tombstone;
}

export type Collection = keyof Records;
export type SyncedCollection = keyof SyncedRecords;
export type Tables = { [C in Collection]: ReadonlyMap<string, Records[C]> };

export const SYNCED_COLLECTIONS: readonly SyncedCollection[] = [
  'playlists',
  'notes',
  'learned',
  'corrections',
  'progress',
];

export const COLLECTIONS: readonly Collection[] = [
  ...SYNCED_COLLECTIONS,
  'tracks',
  'releases',
  'connections',
  'tombstones',
];
