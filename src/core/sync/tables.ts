import {
  SYNCED_COLLECTIONS,
  type Records,
  type SyncedCollection,
  type SyncedTables,
} from '../../types/records';
import { byId } from '../../utils/ids';

export type SyncedLists = { [C in SyncedCollection]?: Records[C][] };

export const tablesOf = (lists: SyncedLists): SyncedTables =>
  Object.fromEntries(
    SYNCED_COLLECTIONS.map((collection) => [collection, byId<{ id: string }>(lists[collection] ?? [])]),
  ) as Record<SyncedCollection, unknown> as SyncedTables;

export const listsOf = (tables: SyncedTables): SyncedLists =>
  Object.fromEntries(SYNCED_COLLECTIONS.map((collection) => [collection, [...tables[collection].values()]]));
