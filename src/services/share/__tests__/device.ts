import { createMemoryRecords } from '../../../../test/fakes/memoryRecords';
import { quietSharePorts } from '../../../../test/fakes/share';
import { openDatabase } from '../../../database';
import { createShareService } from '..';

export async function aDevice({ records = createMemoryRecords(), ...ports } = {}) {
  const db = await openDatabase(records, Date.now);
  const diagnostics = { report: () => {} };
  return {
    records,
    share: createShareService({ ...quietSharePorts, ...ports, db, now: Date.now, diagnostics }),
    put: (collection, ...items) => db.write((batch) => items.forEach((item) => batch.put(collection, item))),
    /** Once every queued write is done. */
    playlists: () => db.write((_, tables) => [...tables.playlists.values()]),
  };
}
