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

/** What a sign-in page hands back: a code to exchange or, where no refresh is allowed, the token itself. */
export type Grant = { code: string; code_verifier: string; redirect_uri: string } | { access_token: string };

interface TokenNeeds {
  http: Http;
  tokenUrl: string;
  clientId: string;
  secret: Secret;
}

const issued = z.object({ access_token: z.string(), refresh_token: z.string().optional() });

export function createTokens({ http, tokenUrl, clientId, secret }: TokenNeeds) {
  // In turn, so that calls share one refresh, and none can store a token after `forget`.
  const inTurn = createSerialQueue();
  let accessToken: string | null = null;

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
    const tokens = await replyOf(answer, issued);
    if (tokens.refresh_token) await secret.write(tokens.refresh_token);
    return tokens.access_token;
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
        accessToken =
          'code' in grant
            ? await request({ grant_type: 'authorization_code', ...grant })
            : grant.access_token;
      }),
    forget: () =>
      inTurn(() => {
        accessToken = null;
        return secret.remove();
      }),
  };
}
