import { deletedPlaylists, visiblePlaylists } from '../core/playlist/assemble';
import { forwarded } from '../core/playlist/forwards';
import { nameToday } from '../core/release/changes/renamings';
import { readBackup, writeBackup, type Backup } from '../core/sync/backup';
import { SYNC_FILE_MB } from '../core/sync/file';
import { toRestore } from '../core/sync/restore';
import type { Batch } from '../database/batch';
import type { IncomingFile } from '../types/files';
import type { Playlist } from '../types/playlist';
import type { Tables } from '../types/records';
import { UserError } from '../utils/errors';
import { jsonIn } from '../utils/json';
import { dayOf } from '../utils/time';
import { unreadable } from './library/failures';
import type { CommonNeeds } from './needs';
import { adoptSettings } from './settings';

const DAY_MS = 86_400_000;

type Needs = Pick<CommonNeeds, 'db' | 'files' | 'picker' | 'handOverFile' | 'now'>;

export function takeInBackup(batch: Batch, tables: Tables, { synced, releases, settings }: Backup): void {
  for (const { collection, record } of toRestore(synced, tables)) batch.copy(collection, record);
  for (const release of releases.map((each) => nameToday(each.id, tables.renamings) ?? each))
    if (!tables.releases.has(release.id)) batch.keep('awaitedReleases', release);
  adoptSettings(batch, tables, settings);
}

export function createBackupService({ db, files, picker, handOverFile, now }: Needs) {
  async function textOf(file: IncomingFile): Promise<string> {
    const source = await files.open(file).catch(unreadable);
    try {
      if (source.size > SYNC_FILE_MB * 1024 ** 2) {
        throw new UserError(`This file is larger than ${SYNC_FILE_MB} MB, too large for a backup.`);
      }
      return new TextDecoder().decode(await source.read(0, source.size));
    } finally {
      source.close();
    }
  }

  return {
    save(): Promise<void> {
      const day = new Date(dayOf(now()) * DAY_MS).toISOString().slice(0, 10);
      return handOverFile(`EightAhead-backup-${day}.json`, JSON.stringify(writeBackup(db.tables.getState())));
    },

    pick: async (): Promise<IncomingFile | undefined> => (await picker.pickFiles('any'))[0],

    /** Merges a backup in, and gives those of its playlists that have been deleted since. */
    async restore(file: IncomingFile): Promise<Playlist[]> {
      const backup = readBackup(jsonIn(await textOf(file)));
      await db.write((batch, tables) => takeInBackup(batch, tables, backup));
      const backedUp = visiblePlaylists({ ...backup.synced, releasePlaylists: new Map() });
      const tables = db.tables.getState();
      const ids = [...backedUp.keys()].map((id) => forwarded(id, tables.forwards, tables.releasePlaylists));
      return deletedPlaylists(tables).filter(({ id }) => ids.includes(id));
    },
  };
}
