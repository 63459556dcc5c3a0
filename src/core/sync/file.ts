import { z } from 'zod';
import { SCHEMAS, SYNCED_COLLECTIONS, type SyncedTables } from '../../types/records';
import { listsOf, tablesOf, type SyncedLists } from './tables';
import { fromVersion1, VERSION_1 } from './version1';

const VERSION = 2;

export const SYNC_FOLDER = 'EightAhead Sync';
export const SYNC_FILE_MB = 32;

export const syncFileName = (deviceId: string): string => `sync-${deviceId}.json`;

/** Also true of the copies that a drive makes on a conflict, such as "sync-x 2.json". */
export const isSyncFileName = (name: string): boolean => /^sync-.+\.json$/i.test(name);

export const writeSyncFile = (tables: SyncedTables): object => ({ version: VERSION, ...listsOf(tables) });

const header = z.object({ version: z.int().positive() });

const version1 = z
  .object({
    playlists: z.array(VERSION_1.playlists),
    corrections: z.array(VERSION_1.corrections),
    tombstones: z.array(VERSION_1.tombstones),
    notes: z.array(SCHEMAS.notes),
    learned: z.array(SCHEMAS.learned),
    progress: z.array(SCHEMAS.progress),
  })
  .transform(fromVersion1);

const version2: z.ZodType<SyncedLists> = z.object(
  Object.fromEntries(SYNCED_COLLECTIONS.map((collection) => [collection, z.array(SCHEMAS[collection])])),
);

export function readSyncFile(data: unknown): SyncedTables | 'damaged' | 'newer' {
  const version = header.safeParse(data).data?.version;
  if (!version) return 'damaged';
  if (version > VERSION) return 'newer';
  const lists = (version === 1 ? version1 : version2).safeParse(data).data;
  return lists ? tablesOf(lists) : 'damaged';
}
