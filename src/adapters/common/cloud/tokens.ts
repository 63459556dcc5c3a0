import { z } from 'zod';
import { CloudError } from '../../../core/cloud/errors';
import { createSerialQueue } from '../../../utils/serial';
import { replyOf, textOf } from './answers';
import type { TokenSource } from './api';
import type { Http } from './http';

/** Where one service's refresh token is kept. */
export interface Secret {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  remove(): Promise<void>;
}

const issued = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  /** May be left out when all that was asked for is granted. */
  scope: z.string().optional(),
});

type Issued = z.infer<typeof issued>;

/** What a sign-in page hands back: a code to exchange or, where no refresh is allowed, the token itself. */
export type Grant = { code: string; code_verifier: string; redirect_uri: string } | Issued;

interface TokenNeeds {
  http: Http;
  tokenUrl: string;
  clientId: string;
  secret: Secret;
  /** Throws if they are too few. */
  checkScopes(granted: string[]): void;
}

export function createTokens({ http, tokenUrl, clientId, secret, checkScopes }: TokenNeeds) {
  // In turn, so that calls share one refresh, and none can store a token after `forget`.
  const inTurn = createSerialQueue();
  let accessToken: string | null = null;

  async function keep(tokens: Issued): Promise<string> {
    if (tokens.scope !== undefined) checkScopes(tokens.scope.split(' '));
    if (tokens.refresh_token) await secret.write(tokens.refresh_token);
    return tokens.access_token;
  }

  async function request(fields: Record<string, string>): Promise<string> {
    const answer = await http({
      url: tokenUrl,
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...fields, client_id: clientId }).toString(),
    });
    if (answer.status >= 300) {
      await textOf(answer);
      throw new CloudError(answer.status === 400 || answer.status === 401 ? 'refused' : 'busy');
    }
    return keep(await replyOf(answer, issued));
  }

  const token: TokenSource = (turnedDown) =>
    inTurn(async () => {
      if (accessToken && accessToken !== turnedDown) return accessToken;
      const refreshToken = await secret.read();
      if (!refreshToken) throw new CloudError('refused', { message: 'You are signed out.' });
      accessToken = await request({ grant_type: 'refresh_token', refresh_token: refreshToken });
      return accessToken;
    });

  return {
    token,
    accept: (grant: Grant) =>
      inTurn(async () => {
        accessToken = await ('code' in grant
          ? request({ grant_type: 'authorization_code', ...grant })
          : keep(grant));
      }),
    forget: () =>
      inTurn(() => {
        accessToken = null;
        return secret.remove();
      }),
  };
}
