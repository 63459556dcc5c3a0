import { createMemoryRecords } from '../../../../test/fakes/memoryRecords';
import { quietSharePorts } from '../../../../test/fakes/share';
import { storeRecord } from '../../../../test/support/records';
import { createPlaylistService } from '../../playlists';
import { resolveEntries } from '../../../core/playlist/resolve';
import { openDatabase } from '../../../database';
import { createShareService } from '..';

export async function aDevice({ records = createMemoryRecords(), ...ports } = {}) {
  const db = await openDatabase(records, Date.now);
  const diagnostics = { report: () => {} };
  return {
    records,
    chooseTrack: createPlaylistService({ db, now: Date.now, diagnostics }).chooseTrack,
    /** Of the tracks that play the first playlist here. */
    trackIds: () =>
      db.write((_, tables) =>
        resolveEntries([...tables.playlists.values()][0], tables).map(({ trackId }) => trackId),
      ),
    share: createShareService({ ...quietSharePorts, ...ports, db, now: Date.now }),
    put: (collection, ...items) =>
      db.write((batch) => items.forEach((item) => storeRecord(batch, collection, item))),
    /** Once every queued write is done. */
    playlists: () => db.write((_, tables) => [...tables.playlists.values()]),
  };
}
