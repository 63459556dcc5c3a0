import { isAuthored, stampAfter, type Stamped } from '../core/sync/stamps';
import type { RecordChange } from '../ports/records';
import {
  SCHEMAS,
  type Collection,
  type LocalCollection,
  type Records,
  type SyncedCollection,
  type Tables,
  type Unstamped,
} from '../types/records';

/** A writer has to say which kind of fact it stores. */
export interface Batch {
  /**
   * What the user has just done, and nothing else. It syncs and goes into a backup. It is stamped now, and even on a
   * slow clock later than both the record that it replaces and `seen`.
   */
  author<C extends SyncedCollection>(collection: C, record: Unstamped<Records[C]>, seen?: Stamped): void;
  /** What the app has worked out for other devices to see. It never replaces what a user authored. */
  derive<C extends SyncedCollection>(collection: C, record: Unstamped<Records[C]>): void;
  /** A record that keeps the stamp it has, such as one from another device or a backup. */
  copy<C extends SyncedCollection>(collection: C, record: Records[C]): void;
  /** A fact about this device alone. */
  keep<C extends LocalCollection>(collection: C, record: Records[C]): void;
  forget(collection: LocalCollection, id: string): void;
}

export function createBatch(tables: Tables, nowMs: number): { batch: Batch; changes: RecordChange[] } {
  const changes: RecordChange[] = [];

  // Checked here, so that nothing is stored which the next start or another device would refuse.
  function store(collection: Collection, record: object) {
    const value = SCHEMAS[collection].parse(record);
    changes.push({ collection, id: value.id, value });
  }

  const batch: Batch = {
    author(collection, record, seen) {
      const earliestMs = Date.parse(stampAfter(seen, nowMs));
      store(collection, { ...record, updatedAt: stampAfter(tables[collection].get(record.id), earliestMs) });
    },
    derive(collection, record) {
      const replaced = tables[collection].get(record.id);
      if (!isAuthored(replaced)) store(collection, { ...record, updatedAt: stampAfter(replaced, 0) });
    },
    copy: store,
    keep: store,
    forget: (collection, id) => void changes.push({ collection, id, value: null }),
  };
  return { batch, changes };
}
