import type { SQLiteDatabase } from 'expo-sqlite';
import type { RecordChange, RecordStore } from '../../ports/records';
import { messageOf } from '../../utils/errors';
import { createSerialQueue } from '../../utils/serial';
import { DiskFullError } from '../../utils/transfer';

type Connection = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getFirstAsync'>;

const SCHEMA = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS records (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  );`;

/** A value that is no longer JSON is read as text, so that it cannot spoil the records joined to it. */
const VALUE = 'iif(json_valid(value), value, json_quote(value))';

async function writeAll(db: Connection, changes: RecordChange[]): Promise<void> {
  try {
    await db.execAsync('BEGIN');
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
    await db.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has already rolled back, and `withTransactionAsync` would report only that.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw messageOf(error).includes('disk is full') ? new DiskFullError() : error;
  }
}

export function createPhoneRecords(connect: (name: string) => Promise<Connection>): RecordStore {
  // expo-sqlite lets any overlapping query into an open transaction.
  const inTurn = createSerialQueue();
  let opened: Connection | undefined;

  async function open(): Promise<Connection> {
    const db = await connect('eightahead.db');
    await db.execAsync(SCHEMA);
    return db;
  }
  const withConnection = <T>(work: (db: Connection) => Promise<T>) =>
    inTurn(async () => work((opened ??= await open())));

  const select = <Row>(json: string, collection: string) =>
    withConnection(async (db) => {
      // One string crosses from native code faster than thousands of rows.
      const row = await db.getFirstAsync<{ joined: string | null }>(
        `SELECT group_concat(${json}) AS joined FROM records WHERE collection = ?`,
        collection,
      );
      return JSON.parse(`[${row?.joined ?? ''}]`) as Row[];
    });

  return {
    read: (collection) => select(VALUE, collection),
    readWithIds: (collection) => select(`'[' || json_quote(id) || ',' || ${VALUE} || ']'`, collection),
    write: (changes) => withConnection((db) => writeAll(db, changes)),
  };
}
