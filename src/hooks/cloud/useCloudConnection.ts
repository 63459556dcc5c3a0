import { Platform } from 'react-native';
import { useStore } from 'zustand';
import type { IconName } from '../../components/Icon';
import type { CloudId } from '../../types/cloud';
import { useAttempt } from '../useAttempt';
import { useServices, useTable } from '../useServices';

interface CloudLook {
  name: string;
  icon: IconName;
}

export const CLOUD_LOOKS: Record<CloudId, CloudLook> = {
  platformDrive: Platform.select<CloudLook>({
    android: { name: 'Sync folder', icon: 'folder-sync-outline' },
    default: { name: 'iCloud Drive', icon: 'apple-icloud' },
  }),
  dropbox: { name: 'Dropbox', icon: 'dropbox' },
  googleDrive: { name: 'Google Drive', icon: 'google-drive' },
  oneDrive: { name: 'OneDrive', icon: 'microsoft-onedrive' },
};

export function useCloudConnection(id: CloudId) {
  const { cloud } = useServices();
  const attempt = useAttempt();
  const look = CLOUD_LOOKS[id];
  return {
    ...look,
    available: cloud.available.includes(id),
    connection: useTable('connections').get(id),
    activity: useStore(cloud.activity, (all) => all[id]),
    connect: () => attempt(`${look.name} could not be connected`, () => cloud.connect(id)),
  };
}
