import { CloudError, type CloudFailure } from '../../../core/cloud/errors';
import type { FileStore } from '../../../ports/library';
import { pause } from '../../../utils/transfer';
import { textOf } from './answers';
import type { Answer, Http, HttpRequest } from './http';

/** Gives an access token, and a new one when handed the one that the service has just turned down. */
export type TokenSource = (turnedDown?: string) => Promise<string>;

export interface StoreNeeds {
  http: Http;
  token: TokenSource;
  files: Pick<FileStore, 'create'>;
  /** The wait before a first retry. Each further one is twice as long. */
  firstWaitMs?: number;
}

type ApiRequest = HttpRequest & { anonymous?: boolean };

/** Reads a service's own way of failing. Undefined leaves it to the status code. */
export type FailureReader = (status: number, body: string, request: ApiRequest) => CloudFailure | undefined;

const RETRIES = 2;
export const FIRST_WAIT_MS = 1000;
/** A longer wait is the caller's to sit out. */
const LONGEST_WAIT_MS = 10_000;

const BY_STATUS: Record<number, CloudFailure | undefined> = {
  401: 'refused',
  403: 'refused',
  404: 'not-found',
  408: 'slow',
  416: 'damaged',
  429: 'busy',
  507: 'full',
};

/** Calls a service, renewing the token once and waiting out short rate limits. */
export function createApi(
  { http, token, firstWaitMs = FIRST_WAIT_MS }: StoreNeeds,
  readFailure?: FailureReader,
) {
  return async (asked: ApiRequest): Promise<Answer> => {
    const { anonymous, ...request } = asked;
    let bearer = anonymous ? null : await token();
    let renewed = false;
    for (let retries = 0; ;) {
      const headers = bearer ? { ...request.headers, Authorization: `Bearer ${bearer}` } : request.headers;
      const answer = await http({ ...request, headers });
      const { status } = answer;
      if (status < 300) return answer;

      const body = await textOf(answer);
      if (status === 401 && bearer && !renewed) {
        bearer = await token(bearer);
        renewed = true;
        continue;
      }
      const kind =
        readFailure?.(status, body, asked) ?? BY_STATUS[status] ?? (status >= 500 ? 'busy' : undefined);
      if (!kind)
        throw new CloudError('unexpected', { message: `The service answered with error ${status}.` });
      if (kind !== 'busy') throw new CloudError(kind);

      const askedSec = parseFloat(answer.headers.get('Retry-After') ?? '');
      const waitMs = askedSec >= 0 ? askedSec * 1000 : firstWaitMs * 2 ** retries;
      if (++retries > RETRIES || waitMs > LONGEST_WAIT_MS) throw new CloudError('busy', { waitMs });
      await pause(waitMs, request.signal);
    }
  };
}
