import type { CloudAccount, CloudStore } from '../../../ports/cloud';
import type { StoreParts } from './api';
import { createTokens, type Grant, type Secret } from './tokens';

export interface Provider {
  authorizeUrl: string;
  tokenUrl: string;
  scopes: string[];
  extraParams?: Record<string, string>;
  createStore(parts: StoreParts): CloudStore;
}

interface AccountParts extends Omit<StoreParts, 'token'> {
  clientId: string;
  secret: Secret;
  /** Null when the user backs out. */
  signIn(): Promise<Grant | null>;
}

export function createAccount(provider: Provider, parts: AccountParts): CloudAccount {
  const tokens = createTokens({ ...parts, tokenUrl: provider.tokenUrl });
  return {
    store: provider.createStore({ ...parts, token: tokens.token }),
    async connect() {
      const grant = await parts.signIn();
      if (grant) await tokens.accept(grant);
      return grant !== null;
    },
    disconnect: tokens.forget,
  };
}
