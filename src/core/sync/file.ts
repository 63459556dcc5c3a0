import { z } from 'zod';
import { SCHEMAS, SYNC_PARTS, type SyncPart, type SyncState } from './schemas';

const VERSION = 1;

export const SYNC_FOLDER = 'EightAhead Sync';
export const SYNC_FILE_MB = 32;

export const syncFileName = (deviceId: string): string => `sync-${deviceId}.json`;

/** Also true of the copies that a drive makes on a conflict, such as "sync-x 2.json". */
export const isSyncFileName = (name: string): boolean => /^sync-.+\.json$/i.test(name);

const sentForms = new WeakMap<object, object | null>();

/** Only the fields that sync, in a fixed order. Null if another device would refuse the record. */
export function sentForm(part: SyncPart, record: object): object | null {
  if (!sentForms.has(record)) sentForms.set(record, SCHEMAS[part].safeParse(record).data ?? null);
  return sentForms.get(record) ?? null;
}

export function writeSyncFile(state: SyncState): object {
  const parts = SYNC_PARTS.map((part) => [
    part,
    [...state[part].values()].flatMap((record) => sentForm(part, record) ?? []),
  ]);
  return { version: VERSION, ...Object.fromEntries(parts) };
}

const header = z.looseObject({ version: z.int().positive() });

export function readSyncFile(data: unknown): SyncState | 'damaged' | 'newer' {
  const file = header.safeParse(data).data;
  if (!file) return 'damaged';
  if (file.version > VERSION) return 'newer';

  const state: Record<string, Map<string, object>> = {};
  for (const part of SYNC_PARTS) {
    const listed = file[part];
    if (!Array.isArray(listed)) return 'damaged';
    state[part] = new Map();
    for (const value of listed) {
      const record = SCHEMAS[part].safeParse(value).data;
      if (!record) return 'damaged';
      sentForms.set(record, record);
      state[part].set(record.id, record);
    }
  }
  return state as unknown as SyncState;
}
