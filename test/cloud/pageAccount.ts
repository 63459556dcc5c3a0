import { createMemorySecret } from '../../src/adapters/browser/cloud/memorySecret';
import { signInByPopup } from '../../src/adapters/browser/cloud/popup';
import { createAccount } from '../../src/adapters/common/cloud/account';
import { createGoogleDriveStore } from '../../src/adapters/common/cloud/googleDrive';
import { createHttp } from '../../src/adapters/common/cloud/http';
import { GOOGLE_DRIVE } from '../../src/adapters/common/cloud/providers';

/** Runs in a page: the browser's account as the app builds it, but with a loopback service's addresses. */
export function accountAt(url, clientId, responseType) {
  const provider = {
    ...GOOGLE_DRIVE,
    authorizeUrl: `${url}/authorize`,
    tokenUrl: `${url}/token`,
    createStore: (needs) => createGoogleDriveStore(needs, { api: `${url}/drive`, upload: `${url}/upload` }),
  };
  const signIn = () => signInByPopup(provider, clientId, responseType);
  return createAccount(provider, { http: createHttp(), secret: createMemorySecret(), clientId, signIn });
}
