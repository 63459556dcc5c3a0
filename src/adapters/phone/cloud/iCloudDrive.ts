import type { DriveEntry, ICloudDriveModule } from '../../../../native/platform-drive';
import { CloudError } from '../../../core/cloud/errors';
import { joinPath } from '../../../core/cloud/paths';
import type { CloudAccount } from '../../../ports/cloud';
import type { CloudItem } from '../../../types/cloud';
import { readThrough, type DeviceFiles } from './deviceFiles';
import { waitFor } from './patience';

const PLACEHOLDER = /^\.(.+)\.icloud$/;
const TURNED_OFF = 'iCloud Drive is off for EightAhead. Turn it on in the Settings app, under iCloud.';

export function createICloudAccount(
  drive: ICloudDriveModule,
  device: DeviceFiles,
  patienceMs = 60_000,
): CloudAccount {
  async function requireDrive() {
    if (!(await drive.isAvailable())) throw new CloudError('refused', { message: TURNED_OFF });
    return true;
  }

  return {
    connect: requireDrive,
    disconnect: async () => {},
    store: {
      ...readThrough(device, async (path, transfer) => {
        await requireDrive();
        return waitFor(drive.fetch(path), patienceMs, {
          ...transfer,
          bytesDone: () => drive.fetchedBytes(path),
        });
      }),
      // The cloud's list lags behind what this device has just written, so both lists count.
      async list(folder) {
        await requireDrive();
        const lists = Promise.all([drive.listOnDevice(folder), drive.listInCloud(folder)]);
        const entries: (DriveEntry & { currentSince?: number })[] = (await waitFor(lists, patienceMs)).flat();
        const items = new Map<string, CloudItem>();
        for (const { isFolder, size, currentSince, ...entry } of entries) {
          const name = entry.name.replace(PLACEHOLDER, '$1').normalize('NFC');
          const version = currentSince ? `${currentSince}/${size}` : null;
          items.set(name, { name, path: joinPath(folder, name), isFolder, size, version });
        }
        return [...items.values()];
      },
      async putJson(path, data) {
        await requireDrive();
        await waitFor(drive.writeText(path, JSON.stringify(data)), patienceMs);
      },
    },
  };
}
