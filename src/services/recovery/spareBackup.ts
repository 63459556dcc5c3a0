import { readBackup, writeBackup } from '../../core/sync/backup';
import type { Batch } from '../../database/batch';
import type { FileStore } from '../../ports/library';
import { SYNCED_COLLECTIONS, type Tables } from '../../types/records';
import { DiskFullError } from '../../utils/transfer';
import { takeInBackup } from '../backup';
import type { ClassService } from '../class';
import type { Diagnostics } from '../diagnostics';
import type { CommonNeeds } from '../needs';
import { readJson, writeJson } from '../wholeFiles';

const PATH = 'spares/backup.json';
const SETTLE_MS = 5000;

export type SpareBackupNeeds = Pick<CommonNeeds, 'db' | 'files' | 'onChanceToSync'> & {
  liveClass: Pick<ClassService, 'whenIdle'>;
  diagnostics: Pick<Diagnostics, 'report'>;
};

/** A spare that is absent or cannot be read must not keep the app from opening. */
export async function restoreSpareBackup(files: FileStore, batch: Batch, tables: Tables): Promise<void> {
  const backup = await readJson(files, PATH)
    .then(readBackup)
    .catch(() => undefined);
  if (backup) takeInBackup(batch, tables, backup);
}

/**
 * Keeps a backup among the files, which outlast a damaged database. It is written when the user pauses or leaves the
 * app, and never during a class.
 */
export function keepSpareBackup({
  db,
  files,
  onChanceToSync,
  liveClass,
  diagnostics,
}: SpareBackupNeeds): void {
  let written: Tables | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const differ = (tables: Tables, other?: Tables) =>
    [...SYNCED_COLLECTIONS, 'settings' as const].some((name) => tables[name] !== other?.[name]);

  async function write() {
    const tables = db.tables.getState();
    if (!differ(tables, written) || SYNCED_COLLECTIONS.every((name) => tables[name].size === 0)) return;
    await writeJson(files, PATH, writeBackup(tables));
    written = tables;
  }

  const renew = () =>
    liveClass
      .whenIdle()
      .then(() => files.withLock(PATH, 'exclusive', write))
      .catch((error) => error instanceof DiskFullError || diagnostics.report(error));

  function renewSoon() {
    clearTimeout(timer);
    timer = setTimeout(renew, SETTLE_MS);
  }

  db.tables.subscribe((tables, before) => differ(tables, before) && renewSoon());
  onChanceToSync(renew);
  // The app may have been killed before its last changes were written.
  renewSoon();
}
