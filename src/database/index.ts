import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordChange, RecordStore } from '../ports/records';
import { COLLECTIONS, type Collection, type Tables } from '../types/records';
import { createSerialQueue } from '../utils/serial';
import { createBatch, type Batch } from './batch';
import { migrate } from './migrations';

export interface Database {
  /** What is stored. A table is replaced, never changed, and only once its write has succeeded. */
  tables: Omit<StoreApi<Tables>, 'setState'>;
  /** `build` runs after every earlier write and sees their result. If it throws, nothing is written. */
  write<T>(build: (batch: Batch, tables: Tables) => T): Promise<T>;
}

function changedTables(tables: Tables, changes: RecordChange[]): Partial<Tables> {
  const changed: Record<string, Map<string, object>> = {};
  for (const { collection, id, value } of changes) {
    const stored: ReadonlyMap<string, object> | undefined = tables[collection as Collection];
    if (!stored || !(value || (changed[collection] ?? stored).has(id))) continue;
    const table = (changed[collection] ??= new Map(stored));
    if (value) table.set(id, value);
    else table.delete(id);
  }
  return changed;
}

async function readTables(store: RecordStore): Promise<Tables> {
  const tables = await Promise.all(
    COLLECTIONS.map(async (collection) => {
      const records = (await store.read(collection)) as { id: string }[];
      return [collection, new Map(records.map((record) => [record.id, record]))];
    }),
  );
  return Object.fromEntries(tables) as Tables;
}

export async function openDatabase(store: RecordStore, now: () => number): Promise<Database> {
  const inTurn = createSerialQueue();
  const opening = inTurn(async () => {
    await migrate(store);
    const stored = await readTables(store);
    return createStore<Tables>(() => stored);
  });
  const apply = async (changes: RecordChange[]) =>
    (await opening).setState((tables) => changedTables(tables, changes));
  store.onForeignWrite?.((changes) => void inTurn(() => apply(changes)));

  const tables = await opening;
  return {
    tables,
    write: (build) =>
      inTurn(async () => {
        const { batch, changes } = createBatch(tables.getState(), now());
        const result = build(batch, tables.getState());
        if (changes.length > 0) {
          await store.write(changes);
          await apply(changes);
        }
        return result;
      }),
  };
}
