import type { CloudAccount, CloudStore } from '../../../ports/cloud';
import type { StoreNeeds } from './api';
import { createTokens, type Grant, type Secret } from './tokens';

export interface Provider {
  authorizeUrl: string;
  tokenUrl: string;
  scopes: string[];
  extraParams?: Record<string, string>;
  createStore(needs: StoreNeeds): CloudStore;
}

interface AccountNeeds extends Omit<StoreNeeds, 'token'> {
  clientId: string;
  secret: Secret;
  /** Null when the user backs out. */
  signIn(): Promise<Grant | null>;
}

export function createAccount(provider: Provider, needs: AccountNeeds): CloudAccount {
  const tokens = createTokens({ ...needs, tokenUrl: provider.tokenUrl });
  return {
    store: provider.createStore({ ...needs, token: tokens.token }),
    async connect() {
      const grant = await needs.signIn();
      if (grant) await tokens.accept(grant);
      return grant !== null;
    },
    disconnect: tokens.forget,
  };
}
