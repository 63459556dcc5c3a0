import { isItemFailure } from '../../core/cloud/errors';
import { joinPath } from '../../core/cloud/paths';
import { suits } from '../../core/cloud/purposes';
import { SYNC_FOLDER } from '../../core/sync/file';
import type { CloudStore } from '../../ports/cloud';
import type { CloudItem, CloudPurpose } from '../../types/cloud';
import type { Refusal } from '../../types/library';
import { UserError } from '../../utils/errors';
import { counted, naturalOrder } from '../../utils/text';
import { throwIfAborted } from '../../utils/transfer';
import { refusalFor } from '../library/failures';

/** What the user has put in a folder, folders first. */
export async function itemsIn(store: CloudStore, folder: string) {
  return (await store.list(folder))
    .filter(({ name }) => !name.startsWith('.') && name !== SYNC_FOLDER)
    .sort((a, b) => Number(b.isFolder) - Number(a.isFolder) || naturalOrder(a.name, b.name));
}

export interface FoundFile extends CloudItem {
  /** Its folders inside what was chosen. */
  folder: string;
}

/** For `catch`: a failure of this file or folder alone gives its refusal, and any other is thrown on. */
export const refuseItem =
  ({ name }: CloudItem) =>
  (error: unknown): Refusal => {
    if (isItemFailure(error)) return refusalFor(name, error);
    throw error;
  };

/**
 * The chosen files and those under the chosen folders, and the folders that would not open.
 * Stops as soon as there are too many.
 */
export async function filesAmong(
  store: CloudStore,
  chosen: CloudItem[],
  { purpose, limit, signal }: { purpose: CloudPurpose; limit: number; signal: AbortSignal },
): Promise<{ found: FoundFile[]; refusals: Refusal[] }> {
  // By path, since shortcuts can lead to one file by several ways.
  const found = new Map<string, FoundFile>();
  const refusals: Refusal[] = [];
  async function walk(items: CloudItem[], folder: string) {
    for (const item of items.filter((each) => suits(purpose, each))) {
      throwIfAborted(signal);
      if (item.isFolder) {
        const contents = await itemsIn(store, item.path).catch(refuseItem(item));
        if (Array.isArray(contents)) await walk(contents, joinPath(folder, item.name));
        else refusals.push(contents);
      } else if (found.set(item.path, { ...item, folder }).size > limit) {
        throw new UserError(`One import takes at most ${counted(limit, 'file')}. Choose fewer.`);
      }
    }
  }
  await walk(chosen, '');
  if (found.size + refusals.length === 0)
    throw new UserError('There is nothing to import in what you chose.');
  return { found: [...found.values()], refusals };
}
