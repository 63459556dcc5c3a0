import { createHttp } from '../../src/adapters/common/cloud/http';
import type { Ports } from '../../src/ports';
import type { CloudAccount } from '../../src/ports/cloud';
import { CLOUD_IDS } from '../../src/types/cloud';
import { hubUrl } from '../hubUrl';
import { createFolderStore } from './folderStore';

/** Every service connects with no sign-in, and shows the same local folder. */
export function cloudStandIns({ files }: Ports): Partial<Ports> {
  const account: CloudAccount = {
    store: createFolderStore({ http: createHttp(), files }, `${hubUrl}/cloud`),
    connect: async () => true,
    disconnect: async () => {},
  };
  return { cloudAccounts: Object.fromEntries(CLOUD_IDS.map((id) => [id, account])) };
}
