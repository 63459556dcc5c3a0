import type { GoogleSignin } from '@react-native-google-signin/google-signin';
import { CloudError } from '../../../core/cloud/errors';
import type { CloudAccount } from '../../../ports/cloud';
import { createSerialQueue } from '../../../utils/serial';
import { requireScopes, type Provider } from '../../common/cloud/account';
import type { StoreNeeds, TokenSource } from '../../common/cloud/api';

/** Google lets no browser sign-in return to an Android app. Play services sign in instead, and keep the tokens. */
export function createAndroidGoogleAccount(
  provider: Provider,
  needs: Omit<StoreNeeds, 'token'>,
  loadLibrary: () => Promise<{ GoogleSignin: typeof GoogleSignin }>,
): CloudAccount {
  // The library fails a call that overlaps another.
  const inTurn = createSerialQueue();
  let accessToken: string | null = null;

  async function configured() {
    const google = (await loadLibrary()).GoogleSignin;
    google.configure({ scopes: provider.scopes });
    return google;
  }

  async function newToken(turnedDown?: string) {
    const google = await configured();
    if (turnedDown) await google.clearCachedAccessToken(turnedDown);
    const { data: user } = await google.signInSilently();
    if (!user) throw new CloudError('refused');
    requireScopes(provider, user.scopes);
    return (await google.getTokens()).accessToken;
  }

  const token: TokenSource = (turnedDown) =>
    inTurn(async () => {
      if (accessToken && accessToken !== turnedDown) return accessToken;
      accessToken = await newToken(turnedDown).catch((error) => {
        throw error instanceof CloudError ? error : new CloudError('unreachable');
      });
      return accessToken;
    });

  const disconnect = () =>
    inTurn(async () => {
      accessToken = null;
      await (await configured()).signOut();
    });

  return {
    store: provider.createStore({ ...needs, token }),
    async connect() {
      // Otherwise Google reuses the last account and its consent without asking.
      await disconnect();
      const google = await configured();
      await google.hasPlayServices();
      const { data: user } = await google.signIn();
      if (user) requireScopes(provider, user.scopes);
      return !!user;
    },
    disconnect,
  };
}
