import { joinPath } from '../../core/cloud/paths';
import { SYNC_FOLDER } from '../../core/sync/file';
import type { CloudStore } from '../../ports/cloud';
import type { CloudItem, CloudPurpose } from '../../types/cloud';
import { UserError } from '../../utils/errors';
import { counted, naturalOrder } from '../../utils/text';
import { throwIfAborted } from '../../utils/transfer';

const WANTED_FILES: Record<CloudPurpose, RegExp | null> = {
  music: /\.(mp3|m4a|aac|flac|wav|aiff?|og[ga]|opus)$/i,
  release: /./,
  folder: null,
};

/** What a folder holds that is of use for the purpose, folders first. */
export async function contentsOf(store: CloudStore, folder: string, purpose: CloudPurpose) {
  return (await store.list(folder))
    .filter(({ name }) => !name.startsWith('.') && name !== SYNC_FOLDER)
    .filter(({ name, isFolder }) => isFolder || WANTED_FILES[purpose]?.test(name))
    .sort((a, b) => Number(b.isFolder) - Number(a.isFolder) || naturalOrder(a.name, b.name));
}

export interface FoundFile extends CloudItem {
  /** Its folders inside what was chosen. */
  folder: string;
}

/** The chosen files and those under the chosen folders. Stops as soon as there are too many. */
export async function filesAmong(
  store: CloudStore,
  chosen: CloudItem[],
  { purpose, limit, signal }: { purpose: CloudPurpose; limit: number; signal: AbortSignal },
): Promise<FoundFile[]> {
  const found: FoundFile[] = [];
  async function walk(items: CloudItem[], folder: string) {
    for (const item of items) {
      throwIfAborted(signal);
      if (item.isFolder) await walk(await contentsOf(store, item.path, purpose), joinPath(folder, item.name));
      else if (found.push({ ...item, folder }) > limit) {
        throw new UserError(`One import takes at most ${counted(limit, 'file')}. Choose fewer.`);
      }
    }
  }
  await walk(chosen, '');
  if (found.length === 0) throw new UserError('There is nothing to import in what you chose.');
  return found;
}
