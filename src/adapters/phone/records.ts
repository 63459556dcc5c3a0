import type { SQLiteDatabase } from 'expo-sqlite';
import type { FileStore } from '../../ports/library';
import { DamagedDatabaseError, type RecordChange, type RecordStore } from '../../ports/records';
import { messageOf } from '../../utils/errors';
import { createSerialQueue } from '../../utils/serial';
import { DiskFullError } from '../../utils/transfer';

type Connection = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getFirstAsync' | 'closeAsync'>;

/** Where expo-sqlite keeps the database and its log, among the app's files. */
const FOLDER = 'SQLite';
/** SQLite's own words, since expo-sqlite does not pass every error's code on. */
const DAMAGE = /disk image is malformed|not a database|malformed database schema|unsupported file format/;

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

// Each takes its rows as one JSON array, since a backup or a first sync would otherwise call native code for each.
const PUT_ROWS =
  'INSERT OR REPLACE INTO records SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)';
const DELETE_ROWS =
  'DELETE FROM records WHERE (collection, id) IN (SELECT gone.value ->> 0, gone.value ->> 1 FROM json_each(?) gone)';

async function writeAll(db: Connection, changes: RecordChange[]): Promise<void> {
  const latest = [
    ...new Map(changes.map((change) => [`${change.collection}/${change.id}`, change])).values(),
  ];
  const rows = latest.map(({ collection, id, value }) => [collection, id, value && JSON.stringify(value)]);
  try {
    await db.execAsync('BEGIN');
    await db.runAsync(DELETE_ROWS, JSON.stringify(rows.filter(([, , value]) => !value)));
    await db.runAsync(PUT_ROWS, JSON.stringify(rows.filter(([, , value]) => value)));
    await db.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has already rolled back, and `withTransactionAsync` would report only that.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createPhoneRecords(
  connect: (name: string) => Promise<Connection>,
  files: Pick<FileStore, 'list' | 'move'>,
): RecordStore {
  // expo-sqlite lets any overlapping query into an open transaction.
  const inTurn = createSerialQueue();
  let connection: Connection | undefined;
  let hasSchema = false;

  const setAside = () =>
    inTurn(async () => {
      await connection?.closeAsync();
      [connection, hasSchema] = [undefined, false];
      for (const name of await files.list(FOLDER)) await files.move(`${FOLDER}/${name}`, `damaged/${name}`);
    });

  const withConnection = <T>(work: (db: Connection) => Promise<T>) =>
    inTurn(async () => {
      connection ??= await connect('eightahead.db');
      if (!hasSchema) await connection.execAsync(SCHEMA);
      hasSchema = true;
      return work(connection);
    }).catch((error) => {
      if (messageOf(error).includes('disk is full')) throw new DiskFullError();
      throw DAMAGE.test(messageOf(error)) ? new DamagedDatabaseError(setAside) : error;
    });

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
