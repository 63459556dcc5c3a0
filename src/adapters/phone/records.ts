import type { SQLiteDatabase } from 'expo-sqlite';
import type { RecordStore } from '../../ports/records';
import { createSerialQueue } from '../../utils/serial';

type Connection = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getFirstAsync' | 'withTransactionAsync'>;

const SCHEMA = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS records (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  );`;

export function createPhoneRecords(connect: (name: string) => Promise<Connection>): RecordStore {
  // expo-sqlite lets any overlapping query into an open transaction.
  const inTurn = createSerialQueue();
  let opened: Connection | undefined;

  async function open(): Promise<Connection> {
    const db = await connect('eightahead.db');
    await db.execAsync(SCHEMA);
    return db;
  }
  const withConnection = <T>(job: (db: Connection) => Promise<T>) =>
    inTurn(async () => job((opened ??= await open())));

  return {
    read: (collection) =>
      withConnection(async (db) => {
        // One string crosses from native code faster than thousands of rows.
        const row = await db.getFirstAsync<{ joined: string | null }>(
          'SELECT group_concat(value) AS joined FROM records WHERE collection = ?',
          collection,
        );
        return JSON.parse(`[${row?.joined ?? ''}]`) as unknown[];
      }),

    write: (changes) =>
      withConnection((db) =>
        db.withTransactionAsync(async () => {
          for (const { collection, id, value } of changes) {
            await (value
              ? db.runAsync(
                  'INSERT OR REPLACE INTO records VALUES (?, ?, ?)',
                  collection,
                  id,
                  JSON.stringify(value),
                )
              : db.runAsync('DELETE FROM records WHERE collection = ? AND id = ?', collection, id));
          }
        }),
      ),
  };
}
