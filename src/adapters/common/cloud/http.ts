import { CloudError } from '../../../core/cloud/errors';

export interface HttpRequest {
  url: string;
  method?: 'POST' | 'PUT' | 'PATCH';
  headers?: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

export interface Answer {
  status: number;
  headers: Headers;
  /** The next part of the body, or null at its end. */
  read(): Promise<Uint8Array | null>;
  close(): void;
}

export type Http = (request: HttpRequest) => Promise<Answer>;

/** An upload shows no sign of life until it ends, so it is given the time that a poor network needs. */
const SLOWEST_UPLOAD_BYTES_PER_MS = 20;

/** Gives up after `patienceMs` of silence. A long download that keeps moving is never cut off. */
export function createHttp(patienceMs = 20_000): Http {
  return async ({ url, signal, ...init }) => {
    const own = new AbortController();
    const close = () => {
      signal?.removeEventListener('abort', close);
      own.abort();
    };
    signal?.addEventListener('abort', close);
    if (signal?.aborted) close();

    async function within<T>(ms: number, step: Promise<T>): Promise<T> {
      const timer = setTimeout(close, ms);
      try {
        return await step;
      } catch (error) {
        if (signal?.aborted) throw error;
        throw new CloudError(own.signal.aborted ? 'slow' : 'unreachable');
      } finally {
        clearTimeout(timer);
      }
    }

    const { status, headers, body } = await within(
      patienceMs + (init.body?.length ?? 0) / SLOWEST_UPLOAD_BYTES_PER_MS,
      fetch(url, { ...init, signal: own.signal, credentials: 'omit', cache: 'no-store' }),
    );
    const reader = body?.getReader();
    const read = async () => (reader && (await within(patienceMs, reader.read())).value) ?? null;
    return { status, headers, read, close };
  };
}
