import { CloudError } from '../../../core/cloud/errors';
import type { CloudAccount, CloudStore } from '../../../ports/cloud';
import type { StoreNeeds } from './api';
import { createTokens, type Grant, type Secret } from './tokens';

export interface Provider {
  authorizeUrl: string;
  tokenUrl: string;
  scopes: string[];
  /** Whether its consent page lets the user leave a scope unticked. */
  grantsScopesApart?: boolean;
  extraParams?: Record<string, string>;
  createStore(needs: StoreNeeds): CloudStore;
}

interface AccountNeeds extends Omit<StoreNeeds, 'token'> {
  clientId: string;
  secret: Secret;
  /** Null when the user backs out. */
  signIn(): Promise<Grant | null>;
}

/** A service that has granted too little does not refuse calls. It only looks empty. */
export function requireScopes({ scopes, grantsScopesApart }: Provider, granted: string[]): void {
  if (!grantsScopesApart || scopes.every((scope) => granted.includes(scope))) return;
  throw new CloudError('refused', {
    message: 'EightAhead was given only part of the access that it needs. Connect again and tick every box.',
  });
}

export function createAccount(provider: Provider, needs: AccountNeeds): CloudAccount {
  const tokens = createTokens({
    ...needs,
    tokenUrl: provider.tokenUrl,
    checkScopes: (granted) => requireScopes(provider, granted),
  });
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
