import type { FileStore } from '../../ports/library';
import { SCHEMAS, type Records } from '../../types/records';
import { createSerialQueue } from '../../utils/serial';
import { DiskFullError } from '../../utils/transfer';
import { whenState } from '../../utils/whenState';
import type { ClassService } from '../class';
import type { Diagnostics } from '../diagnostics';
import { isJob, type Jobs } from '../jobs';
import type { CommonNeeds } from '../needs';
import { readJson, writeJson } from '../wholeFiles';

const SPARED = ['releases', 'tracks'] as const;
type Spared = (typeof SPARED)[number];
export type SpareNeeds = Pick<CommonNeeds, 'db' | 'files'> & {
  liveClass: Pick<ClassService, 'isRunning' | 'whenIdle'>;
  jobs: Pick<Jobs, 'store'>;
  diagnostics: Pick<Diagnostics, 'report'>;
};

const folderOf = (collection: Spared) => `spares/${collection}`;
const pathOf = (collection: Spared, id: string) => `${folderOf(collection)}/${id}`;

export const spareIds = (files: FileStore, collection: Spared) => files.list(folderOf(collection));

/** Undefined when there is none, or it is damaged. */
export async function readSpare<C extends Spared>(
  files: FileStore,
  collection: C,
  id: string,
): Promise<Records[C] | undefined> {
  return SCHEMAS[collection].safeParse(await readJson(files, pathOf(collection, id))).data;
}

export function removeSpare(files: FileStore, collection: Spared, id: string): Promise<void> {
  const path = pathOf(collection, id);
  return files.withLock(path, 'exclusive', () => files.remove(path));
}

/**
 * Keeps a spare copy of each track's and release's record among the files, which outlast a damaged database.
 * Gives the function that makes the copies that are lacking.
 */
export function keepSpares({ db, files, liveClass, jobs, diagnostics }: SpareNeeds): () => Promise<void> {
  function renew(collection: Spared, id: string): Promise<void> {
    const path = pathOf(collection, id);
    return files.withLock(path, 'exclusive', () => {
      const record = db.tables.getState()[collection].get(id);
      return record ? writeJson(files, path, record) : files.remove(path);
    });
  }

  function report(error: unknown) {
    if (!(error instanceof DiskFullError)) diagnostics.report(error);
  }

  const inTurn = createSerialQueue();
  // Even a small file costs a browser a good part of what a song does, so an import is not made to share the disk.
  const renewSoon = (collection: Spared, id: string) =>
    inTurn(async () => {
      if (db.tables.getState()[collection].has(id))
        await whenState(jobs.store, (all) => !all.some(isJob('musicImport')));
      await renew(collection, id);
    }).catch(report);

  db.tables.subscribe((tables, earlier) => {
    for (const collection of SPARED) {
      const [now, before] = [tables[collection], earlier[collection]];
      if (now === before) continue;
      const gone = [...before.keys()].filter((id) => !now.has(id));
      const changed = [...now.keys()].filter((id) => now.get(id) !== before.get(id));
      for (const id of [...gone, ...changed]) void renewSoon(collection, id);
    }
  });

  async function complete() {
    for (const collection of SPARED) {
      const spared = new Set(await spareIds(files, collection));
      for (const id of [...db.tables.getState()[collection].keys()].filter((each) => !spared.has(each))) {
        if (liveClass.isRunning()) await liveClass.whenIdle();
        await renew(collection, id);
      }
    }
  }
  return () => complete().catch(report);
}
