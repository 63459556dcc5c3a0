import { onFailure } from '../../core/cloud/errors';
import { joinPath } from '../../core/cloud/paths';
import {
  isSyncFileName,
  readSyncFile,
  SYNC_FILE_MB,
  SYNC_FOLDER,
  syncFileName,
  writeSyncFile,
} from '../../core/sync/file';
import { newerIn } from '../../core/sync/merge';
import { tablesOf } from '../../core/sync/tables';
import type { Database } from '../../database';
import type { CloudStore } from '../../ports/cloud';
import type { CloudItem } from '../../types/cloud';
import type { SyncedTables } from '../../types/records';

const PROBLEMS = {
  newer: 'Another device has a newer EightAhead. Update this one to get its changes.',
  damaged: "Another device's sync file is incomplete. Open EightAhead there to mend it.",
  'too-large': `A sync file is larger than the limit of ${SYNC_FILE_MB} MB and was left out.`,
};

interface ExchangeNeeds {
  db: Database;
  store: CloudStore;
  folderPath: string;
  /** Awaited before each step that costs time or changes records. */
  whenAllowed(): Promise<void>;
}

/**
 * One round of sync: take in every device's file, then write this device's if it is behind.
 * The database is the queue, since whatever the file lacks is found again by comparing the two.
 * A round gives what it had to leave out, in words, or null.
 */
export function createExchange({ db, store, folderPath, whenAllowed }: ExchangeNeeds) {
  const folder = joinPath(folderPath, SYNC_FOLDER);
  const takenIn = new Map<string, { version: string | null; own: SyncedTables | null }>();
  let lastSent: { text: string; state: SyncedTables } | undefined;

  // Checking a file is the slow part of a round, and the device's own comes back after every upload.
  const read = (data: unknown, isOwn: boolean) =>
    isOwn && lastSent?.text === JSON.stringify(data) ? lastSent.state : readSyncFile(data);

  async function send(name: string, state: SyncedTables) {
    const file = writeSyncFile(state);
    await store.putJson(joinPath(folder, name), file);
    return { text: JSON.stringify(file), state };
  }

  async function takeIn({ path, size, version }: CloudItem, isOwn: boolean) {
    if (version !== null && takenIn.get(path)?.version === version) return null;
    takenIn.delete(path);
    if (size > SYNC_FILE_MB * 1024 ** 2) return 'too-large';

    await whenAllowed();
    const data = await store.getJson(path).catch(onFailure('damaged', null));
    if (data === undefined) return null;
    await whenAllowed();
    const remote = read(data, isOwn);
    if (typeof remote === 'string') return remote;

    await db.write((batch, tables) => {
      for (const { collection, record } of newerIn(remote, tables)) batch.copy(collection, record);
    });
    takenIn.set(path, { version, own: isOwn ? remote : null });
    return null;
  }

  return async (deviceId: string): Promise<string | null> => {
    const ownName = syncFileName(deviceId);
    let problem: keyof typeof PROBLEMS | null = null;
    let mayReplace = true;
    // Google Drive can hold several files of one name.
    const ownFiles = [tablesOf({})];

    for (const item of await store.list(folder)) {
      if (item.isFolder || !isSyncFileName(item.name)) continue;
      // Its own file too: a device restored from a backup has the same id as the one that was backed up.
      const isOwn = item.name === ownName;
      const fault = await takeIn(item, isOwn);
      if (fault && !(isOwn && fault === 'damaged')) problem = fault;
      if (isOwn && fault && fault !== 'damaged') mayReplace = false;
      const own = takenIn.get(item.path)?.own;
      if (own) ownFiles.push(own);
    }

    await whenAllowed();
    const local = db.tables.getState();
    const isBehind = ownFiles.every((own) => newerIn(local, own).length > 0);
    if (mayReplace && isBehind) lastSent = await send(ownName, local);
    return problem && PROBLEMS[problem];
  };
}
