import { z } from 'zod';
import { newerIn } from '../core/sync/merge';
import { tablesOf } from '../core/sync/tables';
import { fromVersion1, VERSION_1 } from '../core/sync/version1';
import type { RecordChange, RecordStore } from '../ports/records';
import { COLLECTIONS, type StoredTables } from '../types/records';
import { UserError } from '../utils/errors';
import type { Reader } from './reader';

const VERSION = 2;

const stored = <T extends { id: string }>(collection: string, value: T) => ({
  collection,
  id: value.id,
  value,
});
const removed = (collection: string, id: string) => ({ collection, id, value: null });
const versionRecord = stored('meta', { id: 'schema', version: VERSION });

/** The changes that give an empty store these tables. */
export const wholeDatabase = (tables: StoredTables): RecordChange[] => [
  ...COLLECTIONS.flatMap((name) => [...tables[name].values()].map((record) => stored(name, record))),
  versionRecord,
];

/** Without a version, the database is new or has lost that record, and upgrading it harms neither. */
export async function versionOf(store: RecordStore): Promise<number> {
  const [meta] = await store.read('meta');
  const version = z.object({ version: z.number() }).safeParse(meta).data?.version ?? 1;
  if (version > VERSION) {
    throw new UserError('Your library was saved by a newer EightAhead. Update the app to open it.');
  }
  return version;
}

/** The changes that bring the database to today's version. */
export async function upgradeOf(
  version: number,
  tables: StoredTables,
  { read }: Reader,
): Promise<RecordChange[]> {
  // Read in any case, since a browser tab that was left open can still run version 1.
  const [playlists, tombstones] = await Promise.all([
    read('playlists', VERSION_1.playlists),
    read('tombstones', VERSION_1.tombstones),
  ]);
  if (version === VERSION && playlists.size + tombstones.size === 0) return [];

  const upgraded = fromVersion1({
    playlists: [...playlists.values()],
    tombstones: [...tombstones.values()],
    corrections: [...(await read('corrections', VERSION_1.corrections)).values()],
  });
  const releases = version === 1 ? [...tables.releases.values()] : [];
  return [
    ...newerIn(tablesOf(upgraded), tables).map(({ collection, record }) => stored(collection, record)),
    ...[...playlists.keys()].map((id) => removed('playlists', id)),
    ...[...tombstones.keys()].map((id) => removed('tombstones', id)),
    ...releases.map((release) => stored('releases', { videoAtUpgrade: release.videoUri, ...release })),
    versionRecord,
  ];
}
