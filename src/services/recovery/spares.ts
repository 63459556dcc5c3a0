import type { FileStore } from '../../ports/library';
import { SCHEMAS, type Records } from '../../types/records';
import { jsonIn } from '../../utils/json';
import { DiskFullError } from '../../utils/transfer';
import type { Diagnostics } from '../diagnostics';
import type { CommonNeeds } from '../needs';

const SPARED = ['releases', 'tracks'] as const;
type Spared = (typeof SPARED)[number];
type Needs = Pick<CommonNeeds, 'db' | 'files'> & { diagnostics: Pick<Diagnostics, 'report'> };

const folderOf = (collection: Spared) => `spares/${collection}`;
const pathOf = (collection: Spared, id: string) => `${folderOf(collection)}/${id}`;

export const spareIds = (files: FileStore, collection: Spared) => files.list(folderOf(collection));

/** Undefined when there is none, or it is damaged. */
export async function readSpare<C extends Spared>(
  files: FileStore,
  collection: C,
  id: string,
): Promise<Records[C] | undefined> {
  const path = pathOf(collection, id);
  if (!(await files.sizeOf(path))) return undefined;
  const source = await files.open(path);
  try {
    return SCHEMAS[collection].safeParse(jsonIn(new TextDecoder().decode(await source.read(0, source.size))))
      .data;
  } finally {
    source.close();
  }
}

export function removeSpare(files: FileStore, collection: Spared, id: string): Promise<void> {
  const path = pathOf(collection, id);
  return files.withLock(path, 'exclusive', () => files.remove(path));
}

/**
 * Keeps a spare copy of each track's and release's record among the files, which outlast a damaged database.
 * Gives the function that makes the copies that are lacking.
 */
export function keepSpares({ db, files, diagnostics }: Needs): () => Promise<void> {
  async function renew(collection: Spared, ids: readonly string[]) {
    try {
      for (const id of ids) {
        const path = pathOf(collection, id);
        await files.withLock(path, 'exclusive', () => {
          const record = db.tables.getState()[collection].get(id);
          return record
            ? files.write(path, new TextEncoder().encode(JSON.stringify(record)))
            : files.remove(path);
        });
      }
    } catch (error) {
      if (!(error instanceof DiskFullError)) diagnostics.report(error);
    }
  }

  db.tables.subscribe((tables, earlier) => {
    for (const collection of SPARED) {
      const [now, before] = [tables[collection], earlier[collection]];
      if (now === before) continue;
      const gone = [...before.keys()].filter((id) => !now.has(id));
      const changed = [...now.keys()].filter((id) => now.get(id) !== before.get(id));
      void renew(collection, [...gone, ...changed]);
    }
  });

  return async () => {
    for (const collection of SPARED) {
      const spared = new Set(await spareIds(files, collection));
      await renew(
        collection,
        [...db.tables.getState()[collection].keys()].filter((id) => !spared.has(id)),
      );
    }
  };
}
