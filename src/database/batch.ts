import type { RecordChange } from '../ports/records';
import {
  SYNCED_COLLECTIONS,
  type Collection,
  type Records,
  type SyncedCollection,
  type Tables,
} from '../types/records';

/** `updatedAt` is stamped on synced records. Only sync passes its own, to keep another device's. */
export interface Batch {
  put<C extends Collection>(
    collection: C,
    record: Omit<Records[C], 'updatedAt'> & { id: string },
    updatedAt?: string,
  ): void;
  remove(collection: Collection, id: string, updatedAt?: string): void;
}

const isSynced = (collection: Collection): collection is SyncedCollection =>
  (SYNCED_COLLECTIONS as readonly Collection[]).includes(collection);

export function createBatch(tables: Tables, nowMs: number): { batch: Batch; changes: RecordChange[] } {
  const changes: RecordChange[] = [];

  // Later than the version being replaced, so an edit wins even on a device whose clock is behind.
  function stamp(collection: SyncedCollection, id: string): string {
    const seen = tables[collection].get(id) ?? tables.tombstones.get(`${collection}/${id}`);
    return new Date(Math.max(nowMs, seen ? Date.parse(seen.updatedAt) + 1 : 0)).toISOString();
  }

  const batch: Batch = {
    put(collection, record, updatedAt) {
      const { id } = record;
      if (!isSynced(collection)) {
        changes.push({ collection, id, value: record });
        return;
      }
      changes.push(
        { collection, id, value: { ...record, updatedAt: updatedAt ?? stamp(collection, id) } },
        { collection: 'tombstones', id: `${collection}/${id}`, value: null },
      );
    },
    remove(collection, id, updatedAt) {
      changes.push({ collection, id, value: null });
      if (!isSynced(collection)) return;
      const tombstone = { id: `${collection}/${id}`, updatedAt: updatedAt ?? stamp(collection, id) };
      changes.push({ collection: 'tombstones', id: tombstone.id, value: tombstone });
    },
  };
  return { batch, changes };
}
