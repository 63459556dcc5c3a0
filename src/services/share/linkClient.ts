import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { readBundle, type ShareBundle } from '../../core/share/bundle';
import { LINK_GONE } from '../../core/share/links';
import { UserError } from '../../utils/errors';

const TIMEOUT_MS = 10_000;
const NEEDS_INTERNET = 'Needs internet; use QR or nearby instead.';
const SIGN_IN_PAGE = `${NEEDS_INTERNET} This Wi-Fi may be waiting for you to sign in.`;
const UNREACHABLE =
  'The share server could not be reached. It may be down, or this network may not lead to it. Use QR or nearby instead.';
const TOO_SLOW = `The share server did not answer within ${TIMEOUT_MS / 1000} seconds.`;

const created = z.object({ url: z.url({ protocol: /^https?$/ }) });
const anyBundle = z.looseObject({ version: z.number() });
const refusal = z.object({ error: z.string().min(1).max(300) });

/** A failure that may pass, so the same call is worth making again. */
export class PassingError extends UserError {}

function failureOf({ status, data }: AxiosResponse<unknown>): UserError {
  const text = refusal.safeParse(data).data?.error;
  if (text) return status === 404 ? new UserError(LINK_GONE) : new PassingError(text);
  // The server did not write this answer. 511 is the status that is set aside for Wi-Fi sign-in pages.
  if (status < 400 || status === 511) return new PassingError(SIGN_IN_PAGE);
  return new PassingError(`The share server could not be reached (error ${status}).`);
}

export function createLinkClient(baseURL: string, isOnline: () => Promise<boolean>) {
  async function call<T>(request: AxiosRequestConfig, expected: z.ZodType<T>): Promise<T> {
    if (!(await isOnline())) throw new PassingError(NEEDS_INTERNET);
    // Our own timer: Android reports its time-out as any other network error.
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await axios
      .request({ ...request, baseURL, signal, validateStatus: null })
      .catch(async () => {
        if (!(await isOnline())) throw new PassingError(NEEDS_INTERNET);
        throw new PassingError(signal.aborted ? TOO_SLOW : UNREACHABLE);
      });
    const { data } = expected.safeParse(response.data);
    if (response.status >= 300 || !data) throw failureOf(response);
    return data;
  }

  return {
    create: async (bundle: ShareBundle): Promise<string> =>
      (await call({ method: 'POST', url: '/share', data: bundle }, created)).url,

    resolve: async (id: string): Promise<ShareBundle> =>
      readBundle(JSON.stringify(await call({ url: `/share/${id}` }, anyBundle))),
  };
}
