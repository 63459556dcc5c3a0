import { z } from 'zod';
import { SYNCED_COLLECTIONS, type Records, type SyncedCollection, type Tables } from '../../types/records';
import { LIMITS } from '../../types/limits';

export type SyncPart = SyncedCollection | 'tombstones';
export type SyncState = Pick<Tables, SyncPart>;

export const SYNC_PARTS: readonly SyncPart[] = [...SYNCED_COLLECTIONS, 'tombstones'];

export const NO_RECORDS: SyncState = {
  playlists: new Map(),
  notes: new Map(),
  learned: new Map(),
  corrections: new Map(),
  progress: new Map(),
  tombstones: new Map(),
};

// Limits are in characters, and one character can take several UTF-16 units.
const UNITS_PER_CHARACTER = 4;

const reference = z.string().max(200);
const id = reference.min(1);
const text = z.string().max(LIMITS.noteLength * UNITS_PER_CHARACTER);
// One fixed form, so that times compare as text, with room above for a later edit.
const time = z.iso.datetime({ precision: 3 }).regex(/^[12]/);
const breakSec = z.number().min(LIMITS.breakSec.min).max(LIMITS.breakSec.max);
const betweenMode = z.enum(['continue', 'break', 'stop']);

const entry = z.object({
  id,
  trackId: reference.nullable(),
  parentEntryId: reference.nullable(),
  title: text,
  artist: text,
  durationMs: z.number().min(0).max(LIMITS.audioMs),
  equipment: text,
  note: text,
  transition: betweenMode.nullable(),
  breakOverrideSec: breakSec.nullable(),
});

export const SCHEMAS: { [Part in SyncPart]: z.ZodType<Records[Part]> } = {
  playlists: z.object({
    id,
    name: z
      .string()
      .regex(/\S/)
      .max(LIMITS.playlistNameLength * UNITS_PER_CHARACTER),
    renames: z.int().positive().optional(),
    parentId: reference.nullable(),
    formatMinutes: z.literal([45, 30]).nullable(),
    entries: z
      .array(entry)
      .max(LIMITS.playlistEntries)
      .refine((entries) => new Set(entries.map((each) => each.id)).size === entries.length),
    betweenMode,
    breakSec,
    beeps: z.boolean(),
    singlePlay: z.boolean(),
    singlePlayContinue: z.boolean(),
    favourite: z.boolean(),
    archived: z.boolean(),
    updatedAt: time,
  }),
  notes: z.object({ id, releaseId: reference, text, updatedAt: time }),
  learned: z.object({ id, releaseId: reference, learned: z.boolean(), updatedAt: time }),
  corrections: z.object({
    id,
    releaseId: reference,
    text: text.nullable(),
    startMs: z.number().nullable(),
    skipped: z.boolean(),
    updatedAt: time,
  }),
  progress: z.object({ id, trackId: reference, positionMs: z.number(), lastOpened: time, updatedAt: time }),
  tombstones: z.object({
    id: z
      .string()
      .max(220)
      .regex(new RegExp(`^(${SYNCED_COLLECTIONS.join('|')})/.`)),
    updatedAt: time,
  }),
};
