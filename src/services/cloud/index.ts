import { CLOUD_IDS, type CloudChoice, type CloudId } from '../../types/cloud';
import { UserError } from '../../utils/errors';
import { itemsIn } from './contents';
import { createImports, type ImportNeeds } from './imports';
import { createSync, type SyncNeeds } from './sync';

export function createCloudService(needs: SyncNeeds & ImportNeeds) {
  const { db, settings, cloudAccounts } = needs;
  const { restart, ...sync } = createSync(needs);
  const imports = createImports(needs);

  function accountOf(id: CloudId) {
    const account = cloudAccounts[id];
    if (!account) throw new UserError('This service is not set up in this build.');
    return account;
  }

  /** Also reconnects, keeping the folder. False when the user backs out. */
  async function connect(id: CloudId): Promise<boolean> {
    if (!(await accountOf(id).connect())) return false;
    await db.write((batch, { connections }) => {
      // The platform drive is the app's own folder, or one that the user has just picked.
      const { folderPath = id === 'platformDrive' ? '' : null, lastSync = null } = connections.get(id) ?? {};
      batch.keep('connections', { id, connected: true, folderPath, lastSync, error: null });
    });
    restart(id);
    return true;
  }

  async function disconnect(id: CloudId) {
    await accountOf(id).disconnect();
    await db.write((batch) => batch.forget('connections', id));
  }

  return {
    ...sync,
    /** Those that this build and this device can use. */
    available: CLOUD_IDS.filter((id) => cloudAccounts[id]),
    connect,
    disconnect,

    async switchPlatformSync(on: boolean) {
      if (!on) await disconnect('platformDrive');
      else if (!(await connect('platformDrive'))) return;
      await settings.change({ syncPlatformDrive: on });
    },

    async chooseFolder(id: CloudId, folderPath: string) {
      await db.write((batch, { connections }) => {
        const connection = connections.get(id);
        if (!connection || connection.folderPath === folderPath) return;
        batch.keep('connections', { ...connection, folderPath, lastSync: null, error: null });
      });
      sync.syncNow(id);
    },

    list: (id: CloudId, folder: string) => itemsIn(accountOf(id).store, folder),
    importOutcomes: imports.outcomes,
    importMusic: (choice: CloudChoice) => imports.importMusic(accountOf(choice.source).store, choice),
    fetchRelease: (choice: CloudChoice, releaseId?: string) =>
      imports.fetchRelease(accountOf(choice.source).store, choice, releaseId),
  };
}
