import { createStore, type StoreApi } from 'zustand/vanilla';
import { PLAYLIST_SOURCES, visiblePlaylists } from '../core/playlist/assemble';
import { DamagedDatabaseError, type RecordChange, type RecordStore } from '../ports/records';
import type { Collection, StoredTables, Tables } from '../types/records';
import { createSerialQueue } from '../utils/serial';
import { DiskFullError } from '../utils/transfer';
import { createBatch, type Batch } from './batch';
import { upgradeOf, versionOf, wholeDatabase } from './migrations';
import { createReader } from './reader';

export interface Database {
  /** A table is replaced, never changed, and only once its write has succeeded. */
  tables: Omit<StoreApi<Tables>, 'setState'>;
  /** `build` runs after every earlier write and sees their result. If it throws, nothing is written. */
  write<T>(build: (batch: Batch, tables: Tables) => T): Promise<T>;
  /** For freeing space. On a full disk the tables still change, the next write stores that, and this gives false. */
  writeEvenIfFull(build: (batch: Batch, tables: Tables) => void): Promise<boolean>;
  /** How many damaged records were set aside as it opened. */
  setAsideCount: number;
}

function changedTables(tables: StoredTables, changes: RecordChange[]): Partial<StoredTables> {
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

function withChanges(tables: StoredTables & Partial<Tables>, changes: RecordChange[]): Tables {
  const next = { ...tables, ...changedTables(tables, changes) };
  const unchanged = PLAYLIST_SOURCES.every((source) => next[source] === tables[source]);
  return { ...next, playlists: (unchanged && tables.playlists) || visiblePlaylists(next) };
}

/** `recover` adds what it can to a database that is new or has lost records, in the write that mends it. */
export async function openDatabase(
  store: RecordStore,
  now: () => number,
  recover?: (batch: Batch, tables: Tables) => Promise<void>,
): Promise<Database> {
  const inTurn = createSerialQueue();
  const reader = createReader(store);
  /** An upgrade, repair or deletion that found the disk full. It goes with the next write. */
  let owed: RecordChange[] = [];

  async function save(changes: RecordChange[], tables: StoredTables) {
    try {
      await store.write([...owed, ...changes]);
    } catch (error) {
      if (!(error instanceof DamagedDatabaseError)) throw error;
      // Every record is in memory, so damage that only a write runs into costs nothing.
      await error.setAside();
      owed = wholeDatabase(tables);
      await store.write([...owed, ...changes]);
    }
    owed = [];
  }

  async function saveOrOwe(changes: RecordChange[], tables: StoredTables) {
    try {
      await save(changes, tables);
    } catch (error) {
      if (!(error instanceof DiskFullError)) throw error;
      owed = [...owed, ...changes];
    }
  }

  const opening = inTurn(async () => {
    const [version, stored] = await Promise.all([versionOf(store), reader.readTables()]);
    const upgrade = await upgradeOf(version, stored, reader);
    const upgraded = withChanges(stored, upgrade);
    const mending = [...reader.repairs(), ...upgrade];
    const { batch, changes } = createBatch(upgraded, now());
    if (mending.length > 0) {
      await recover?.(batch, upgraded);
      await saveOrOwe([...mending, ...changes], stored);
    }
    return createStore(() => withChanges(upgraded, changes));
  });
  const apply = async (changes: RecordChange[]) =>
    (await opening).setState((tables) => withChanges(tables, changes));
  store.onForeignWrite?.((changes) => void inTurn(() => apply(changes)));

  const tables = await opening;
  async function commit<T>(build: (batch: Batch, tables: Tables) => T, saveWith: typeof save): Promise<T> {
    const { batch, changes } = createBatch(tables.getState(), now());
    const result = build(batch, tables.getState());
    if (changes.length > 0) {
      await saveWith(changes, tables.getState());
      await apply(changes);
    }
    return result;
  }

  return {
    tables,
    setAsideCount: reader.damaged.size,
    write: (build) => inTurn(() => commit(build, save)),
    writeEvenIfFull: (build) => inTurn(() => commit(build, saveOrOwe).then(() => owed.length === 0)),
  };
}
