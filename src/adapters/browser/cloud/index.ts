import type { CloudPorts } from '../../../ports/cloud';
import type { FileStore } from '../../../ports/library';
import { createAccount, type Provider } from '../../common/cloud/account';
import { createHttp } from '../../common/cloud/http';
import { DROPBOX, GOOGLE_DRIVE, ONE_DRIVE } from '../../common/cloud/providers';
import { createMemorySecret } from './memorySecret';
import { signInByPopup } from './popup';

export function createCloudPorts(files: FileStore): CloudPorts {
  function account(provider: Provider, clientId: string | undefined, responseType?: 'token') {
    if (!clientId) return undefined;
    return createAccount(provider, {
      http: createHttp(),
      files,
      clientId,
      secret: createMemorySecret(),
      signIn: () => signInByPopup(provider, clientId, responseType),
    });
  }

  return {
    cloudAccounts: {
      dropbox: account(DROPBOX, process.env.EXPO_PUBLIC_DROPBOX_CLIENT_ID),
      // Google exchanges a web page's code only with a client secret, which a page cannot keep.
      googleDrive: account(GOOGLE_DRIVE, process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID, 'token'),
      oneDrive: account(ONE_DRIVE, process.env.EXPO_PUBLIC_ONEDRIVE_CLIENT_ID),
    },
    onChanceToSync(listener) {
      window.addEventListener('online', listener);
      window.addEventListener('focus', listener);
      document.addEventListener('visibilitychange', listener);
    },
  };
}
