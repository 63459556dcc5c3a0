import { deletedPlaylists, visiblePlaylists } from '../core/playlist/assemble';
import { forwarded } from '../core/playlist/forwards';
import { nameToday } from '../core/release/changes/renamings';
import { readBackup, toRestore, writeBackup } from '../core/sync/backup';
import { SYNC_FILE_MB } from '../core/sync/file';
import type { IncomingFile } from '../types/files';
import type { Playlist } from '../types/playlist';
import { UserError } from '../utils/errors';
import { unreadable } from './library/failures';
import type { CommonNeeds } from './needs';

type Needs = Pick<CommonNeeds, 'db' | 'files' | 'picker' | 'handOverFile' | 'now'>;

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
      const day = new Date(now()).toISOString().slice(0, 10);
      return handOverFile(`EightAhead-backup-${day}.json`, writeBackup(db.tables.getState()));
    },

    pick: async (): Promise<IncomingFile | undefined> => (await picker.pickFiles('any'))[0],

    /** Merges a backup in, and gives those of its playlists that have been deleted since. */
    async restore(file: IncomingFile): Promise<Playlist[]> {
      const { synced, releases } = readBackup(await textOf(file));
      await db.write((batch, tables) => {
        for (const { collection, record } of toRestore(synced, tables)) batch.copy(collection, record);
        for (const release of releases.map((each) => nameToday(each.id, tables.renamings) ?? each))
          if (!tables.releases.has(release.id)) batch.keep('awaitedReleases', release);
      });
      const backedUp = visiblePlaylists({ ...synced, releasePlaylists: new Map() });
      const tables = db.tables.getState();
      const ids = [...backedUp.keys()].map((id) => forwarded(id, tables.forwards, tables.releasePlaylists));
      return deletedPlaylists(tables).filter(({ id }) => ids.includes(id));
    },
  };
}
