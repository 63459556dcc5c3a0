import type { z } from 'zod';
import type { RecordChange, RecordStore } from '../ports/records';
import { COLLECTIONS, SCHEMAS, type StoredTables } from '../types/records';
import { newId } from '../utils/ids';

/** Reads records through their schemas. One that fails is left out, and `repairs` moves it out of the way. */
export function createReader(store: RecordStore) {
  const damaged = new Map<string, { collection: string; id: string; value: unknown }>();

  async function read<T extends { id: string }>(collection: string, schema: z.ZodType<T>) {
    const table = new Map<string, T>();
    let isWhole = true;
    for (const value of await store.read(collection)) {
      const record = schema.safeParse(value).data;
      if (record) table.set(record.id, record);
      else isWhole = false;
    }
    for (const [id, value] of isWhole ? [] : await store.readWithIds(collection)) {
      if (!schema.safeParse(value).success) damaged.set(`${collection}/${id}`, { collection, id, value });
    }
    return table;
  }

  async function readTables(): Promise<StoredTables> {
    const tables = COLLECTIONS.map(async (name) => [name, await read<{ id: string }>(name, SCHEMAS[name])]);
    return Object.fromEntries(await Promise.all(tables)) as StoredTables;
  }

  const repairs = (): RecordChange[] =>
    [...damaged.values()].flatMap((record) => [
      { ...record, value: null },
      { collection: 'setAside', id: newId(), value: record },
    ]);

  return { read, readTables, repairs, damaged };
}

export type Reader = ReturnType<typeof createReader>;
