import { UserError } from '../utils/errors';

/** The database's file itself is broken. `setAside` moves it out of the way, which leaves the store empty. */
export class DamagedDatabaseError extends UserError {
  constructor(readonly setAside: () => Promise<void>) {
    super('Its database is damaged.');
  }
}

export interface RecordChange {
  collection: string;
  id: string;
  /** Null removes the record. */
  value: object | null;
}

export interface RecordStore {
  read(collection: string): Promise<unknown[]>;
  /** Slower, for when a damaged record cannot tell its own id. */
  readWithIds(collection: string): Promise<[id: string, value: unknown][]>;
  /** Stores all of the changes or none. */
  write(changes: RecordChange[]): Promise<void>;
  /** Reports what another browser tab has written. */
  onForeignWrite?(listener: (changes: RecordChange[]) => void): void;
}

export interface Preferences {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
