import { DiskFullError } from '../../src/utils/transfer';

/** A record store in memory. Set `failWrites` to make every write fail as a full disk does. */
export function createMemoryRecords() {
  const collections = new Map();
  const store = {
    failWrites: false,
    read: async (collection) =>
      [...(collections.get(collection)?.values() ?? [])].map((json) => JSON.parse(json)),
    readWithIds: async (collection) =>
      [...(collections.get(collection) ?? [])].map(([id, json]) => [id, JSON.parse(json)]),
    async write(changes) {
      if (store.failWrites) throw new DiskFullError();
      for (const { collection, id, value } of changes) {
        if (!collections.has(collection)) collections.set(collection, new Map());
        if (value) collections.get(collection).set(id, JSON.stringify(value));
        else collections.get(collection).delete(id);
      }
    },
  };
  return store;
}

export function createMemoryPreferences() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
