import { openDB, unwrap, type IDBPDatabase } from 'idb';
import type { RecordChange, RecordStore } from '../../ports/records';
import { DiskFullError } from '../../utils/transfer';

const STORE = 'records';

// An array sorts after every string, so this range holds each id of the collection.
const rangeOf = (collection: string) => IDBKeyRange.bound([collection], [collection, []]);

export function createBrowserRecords(): RecordStore {
  let opened: IDBPDatabase | undefined;
  const open = async () =>
    (opened ??= await openDB('eightahead', 1, {
      upgrade: (db) => void db.createObjectStore(STORE),
      terminated: () => (opened = undefined),
    }));
  const otherTabs = new BroadcastChannel('eightahead.records');

  return {
    read: async (collection) => (await open()).getAll(STORE, rangeOf(collection)),

    async readWithIds(collection) {
      const { store } = (await open()).transaction(STORE);
      const range = rangeOf(collection);
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return keys.map((key, index) => [(key as string[])[1], values[index]]);
    },

    async write(changes) {
      const { store, done } = (await open()).transaction(STORE, 'readwrite', { durability: 'strict' });
      // A promise for each record would slow the restoring of a backup.
      const plain = unwrap(store);
      for (const { collection, id, value } of changes) {
        if (value) plain.put(value, [collection, id]);
        else plain.delete([collection, id]);
      }
      await done.catch((error) => {
        throw store.transaction.error?.name === 'QuotaExceededError' ? new DiskFullError() : error;
      });
      otherTabs.postMessage(changes);
    },

    onForeignWrite(listener) {
      otherTabs.onmessage = (event: MessageEvent<RecordChange[]>) => listener(event.data);
    },
  };
}
