import type { PickedFolderModule } from '../../../../native/platform-drive';
import { CloudError } from '../../../core/cloud/errors';
import { joinPath, lastNameOf, pathNames, parentOf } from '../../../core/cloud/paths';
import type { CloudAccount } from '../../../ports/cloud';
import type { Secret } from '../../common/cloud/tokens';
import { readThrough, type DeviceFiles } from './deviceFiles';
import { waitFor } from './patience';

interface PickedFolderNeeds extends DeviceFiles {
  pickFolder(): Promise<{ uri: string }>;
  /** Keeps the folder's URI. */
  secret: Secret;
}

const hasCode = (error: unknown, code: string) => (error as { code?: string }).code === code;
const lost = () => new CloudError('refused', { message: 'The sync folder is gone or closed to EightAhead.' });

export function createPickedFolderAccount(
  folders: PickedFolderModule,
  { pickFolder, secret, ...device }: PickedFolderNeeds,
  patienceMs = 60_000,
): CloudAccount {
  const patiently = <T>(work: Promise<T>) => waitFor(work, patienceMs);

  const childrenOf = (uri: string) =>
    patiently(folders.children(uri)).catch((error) => {
      throw hasCode(error, 'ERR_NO_ACCESS') ? lost() : error;
    });

  const childUri = async (uri: string, name: string) =>
    (await childrenOf(uri)).find((child) => child.name === name)?.uri;

  async function topUri() {
    const uri = await secret.read();
    if (!uri) throw lost();
    return uri;
  }

  /** A listed file's path is its URI, which spares a walk for each file of an import. */
  async function locate(path: string) {
    if (path.startsWith('content://')) return path;
    let uri: string | undefined = await topUri();
    for (const name of pathNames(path)) uri = uri && (await childUri(uri, name));
    return uri;
  }

  async function putJson(path: string, data: unknown) {
    const text = JSON.stringify(data);
    let parent = await topUri();
    for (const name of pathNames(parentOf(path))) {
      parent = (await childUri(parent, name)) ?? (await folders.create(parent, name, true));
    }
    const existing = await childUri(parent, lastNameOf(path));
    if (existing) {
      try {
        // Plain "w" can leave the tail of a longer file in place, and some apps refuse "wt".
        return await folders.writeText(existing, text, 'wt');
      } catch {
        await folders.remove(existing);
      }
    }
    await folders.writeText(await folders.create(parent, lastNameOf(path), false), text, 'w');
  }

  return {
    async connect() {
      try {
        await secret.write((await pickFolder()).uri);
        return true;
      } catch (error) {
        if (hasCode(error, 'ERR_PICKER_CANCELLED')) return false;
        throw error;
      }
    },
    disconnect: secret.remove,
    store: {
      ...readThrough(device, locate),
      async list(folder) {
        const folderUri = await locate(folder);
        return (folderUri ? await childrenOf(folderUri) : []).map(({ uri, modifiedMs, ...entry }) => ({
          ...entry,
          path: entry.isFolder ? joinPath(folder, entry.name) : uri,
          version: modifiedMs ? `${modifiedMs}/${entry.size}` : null,
        }));
      },
      putJson: (path, data) => patiently(putJson(path, data)),
    },
  };
}
