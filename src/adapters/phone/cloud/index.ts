import { Directory, File } from 'expo-file-system';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Platform } from 'react-native';
import { iCloudDrive, pickedFolder } from '../../../../native/platform-drive';
import type { CloudPorts } from '../../../ports/cloud';
import type { FileStore } from '../../../ports/library';
import type { CloudId } from '../../../types/cloud';
import { createAccount, type Provider } from '../../common/cloud/account';
import { createHttp } from '../../common/cloud/http';
import { DROPBOX, GOOGLE_DRIVE, ONE_DRIVE } from '../../common/cloud/providers';
import { signIn } from '../../common/cloud/signIn';
import type { Secret } from '../../common/cloud/tokens';
import { createAndroidGoogleAccount } from './googleOnAndroid';
import { createICloudAccount } from './iCloudDrive';
import { createPickedFolderAccount } from './pickedFolder';

function secretOf(id: CloudId): Secret {
  const key = `cloud.${id}`;
  // Readable while the phone is locked, as it often is when a class ends and sync goes on.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: () => SecureStore.getItemAsync(key, options),
    write: (value) => SecureStore.setItemAsync(key, value, options),
    remove: () => SecureStore.deleteItemAsync(key, options),
  };
}

export function createCloudPorts(files: FileStore): CloudPorts {
  const needs = { http: createHttp(), files };

  function account(
    id: CloudId,
    provider: Provider,
    clientId?: string,
    redirectUri = `eightahead://auth/${id}`,
  ) {
    if (!clientId) return undefined;
    async function showPage(url: string) {
      const result = await openAuthSessionAsync(url, redirectUri);
      return result.type === 'success' ? result.url : null;
    }
    return createAccount(provider, {
      ...needs,
      clientId,
      secret: secretOf(id),
      signIn: () => signIn(provider, { clientId, redirectUri, showPage }),
    });
  }

  function googleAccount() {
    if (Platform.OS === 'ios') {
      const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
      const scheme = clientId?.split('.').reverse().join('.');
      return account('googleDrive', GOOGLE_DRIVE, clientId, `${scheme}:/oauthredirect`);
    }
    // Google knows an Android app by its package and signature. The id only says that it has been registered.
    if (!process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID) return undefined;
    return createAndroidGoogleAccount(
      GOOGLE_DRIVE,
      needs,
      () => import('@react-native-google-signin/google-signin'),
    );
  }

  function platformAccount() {
    const device = { files, fileAt: (uri: string) => new File(uri) };
    if (iCloudDrive) return createICloudAccount(iCloudDrive, device);
    if (!pickedFolder) return undefined;
    return createPickedFolderAccount(pickedFolder, {
      ...device,
      pickFolder: () => Directory.pickDirectoryAsync(),
      secret: secretOf('platformDrive'),
    });
  }

  return {
    cloudAccounts: {
      platformDrive: platformAccount(),
      dropbox: account('dropbox', DROPBOX, process.env.EXPO_PUBLIC_DROPBOX_CLIENT_ID),
      googleDrive: googleAccount(),
      oneDrive: account('oneDrive', ONE_DRIVE, process.env.EXPO_PUBLIC_ONEDRIVE_CLIENT_ID),
    },
    onChanceToSync(listener) {
      AppState.addEventListener('change', listener);
      addNetworkStateListener(({ isConnected }) => isConnected && listener());
    },
  };
}
