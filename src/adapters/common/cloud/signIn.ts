import { UserError } from '../../../utils/errors';
import type { Provider } from './account';
import type { Grant } from './tokens';

interface SignInNeeds {
  clientId: string;
  redirectUri: string;
  responseType?: 'code' | 'token';
  /** Shows the service's page and gives the address it ends at, or null if the user leaves it. */
  showPage(url: string): Promise<string | null>;
}

export async function signIn(provider: Provider, needs: SignInNeeds): Promise<Grant | null> {
  const { clientId, redirectUri, responseType = 'code', showPage } = needs;
  const { scopes, extraParams, authorizeUrl } = provider;
  const { AuthRequest } = await import('expo-auth-session');
  const usePKCE = responseType === 'code';
  const request = new AuthRequest({ clientId, redirectUri, responseType, scopes, extraParams, usePKCE });

  const returnUrl = await showPage(await request.makeAuthUrlAsync({ authorizationEndpoint: authorizeUrl }));
  const result = returnUrl === null ? null : request.parseReturnUrl(returnUrl);
  if (!result || !('params' in result) || result.params.error === 'access_denied') return null;
  if (result.error) throw new UserError(result.error.message);
  return request.codeVerifier
    ? { code: result.params.code, code_verifier: request.codeVerifier, redirect_uri: redirectUri }
    : { access_token: result.params.access_token, scope: result.params.scope };
}
