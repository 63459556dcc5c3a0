import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { readBundle, type ShareBundle } from '../../core/share/bundle';
import { LINK_GONE } from '../../core/share/links';
import { UserError } from '../../utils/errors';

const TIMEOUT_MS = 10_000;
const NEEDS_INTERNET = 'Needs internet; use QR or nearby instead.';
const TOO_SLOW = `The share server did not answer within ${TIMEOUT_MS / 1000} seconds.`;

const created = z.object({ url: z.url({ protocol: /^https?$/ }) });
const refusal = z.object({ error: z.string().min(1).max(300) });

/** A failure that may pass, so the same call is worth making again. */
export class PassingError extends UserError {}

function refusalOf({ status, data }: AxiosResponse): UserError {
  const text = refusal.safeParse(data).data?.error;
  return new PassingError(text ?? `The share server refused the request (error ${status}).`);
}

export function createLinkClient(baseURL: string, isOnline: () => Promise<boolean>) {
  async function call(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    if (!(await isOnline())) throw new PassingError(NEEDS_INTERNET);
    // Our own timer: Android reports its time-out as any other network error.
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    try {
      return await axios.request({ ...request, baseURL, signal, validateStatus: null });
    } catch {
      // Wi-Fi with no internet behind it looks online until a request fails.
      throw new PassingError(signal.aborted ? TOO_SLOW : NEEDS_INTERNET);
    }
  }

  return {
    async create(bundle: ShareBundle): Promise<string> {
      const response = await call({ method: 'POST', url: '/share', data: bundle });
      if (response.status >= 300) throw refusalOf(response);
      const { data } = created.safeParse(response.data);
      // A gym's Wi-Fi sign-in page answers in the server's place.
      if (!data) throw new PassingError(NEEDS_INTERNET);
      return data.url;
    },

    async resolve(id: string): Promise<ShareBundle> {
      const response = await call({ url: `/share/${id}` });
      if (response.status === 404) throw new UserError(LINK_GONE);
      if (response.status >= 300) throw refusalOf(response);
      return readBundle(JSON.stringify(response.data));
    },
  };
}
