import { CloudError, failedAs, onFailure } from '../../../core/cloud/errors';
import type { CloudStore } from '../../../ports/cloud';
import type { FileWriter, Transfer } from '../../../ports/library';
import type { CloudItem } from '../../../types/cloud';
import { pause } from '../../../utils/transfer';
import { jsonOf } from './answers';
import { FIRST_WAIT_MS, type StoreNeeds } from './api';
import type { Answer, HttpRequest } from './http';

/** A phone's `fetch` takes in an answer as fast as it comes, read or not, so this bounds the memory used. */
export const RANGE_BYTES = 16 * 1024 ** 2;
/** In a row, with no byte gained. */
const RETRIES = 4;
const LONGEST_WAIT_MS = 60_000;

export type FileRequest = Pick<HttpRequest, 'headers' | 'signal'>;
type FileFacts = Pick<CloudItem, 'size' | 'version'>;

interface RemoteFiles {
  /** Asked for apart from the content, since a browser may not read Google Drive's `Content-Range`. */
  describe(path: string, request: FileRequest): Promise<FileFacts>;
  open(path: string, request: FileRequest): Promise<Answer>;
}

async function copyInRanges(
  remote: RemoteFiles,
  path: string,
  writer: FileWriter,
  { signal, onProgress }: Transfer,
  firstWaitMs: number,
) {
  let bytesDone = 0;
  let requests = 0;

  async function persistently<T>(step: () => Promise<T>): Promise<T> {
    for (let retries = 0; ;) {
      const bytesBefore = bytesDone;
      try {
        return await step();
      } catch (error) {
        if (!failedAs(error, 'unreachable', 'slow', 'busy', 'damaged') || error.waitMs > LONGEST_WAIT_MS)
          throw error;
        if (bytesDone > bytesBefore) retries = 0;
        else if (retries === RETRIES) throw error;
        else await pause(Math.max(error.waitMs, firstWaitMs * 2 ** retries++), signal);
      }
    }
  }

  const describe = () => persistently(() => remote.describe(path, { signal }));
  const { size, version } = await describe();

  async function copyNextRange() {
    if (bytesDone === size) return;
    const [start, end] = [bytesDone, Math.min(size, bytesDone + RANGE_BYTES)];
    const headers = end - start < size ? { Range: `bytes=${start}-${end - 1}` } : undefined;
    const answer = await remote.open(path, { headers, signal });
    requests++;
    try {
      // A service may ignore the range and send the whole file.
      const isWhole = answer.status !== 206;
      let position = isWhole ? 0 : start;
      for (let part; position <= size && (part = await answer.read()); position += part.length) {
        const unseen = part.subarray(bytesDone - position, size - position);
        await writer.write(unseen, bytesDone);
        bytesDone += unseen.length;
        onProgress?.(bytesDone);
      }
      if (isWhole ? position === size : position > start && position <= end) return;
      // An answer of the wrong length is not this file, so the next one writes over it.
      bytesDone = start;
      throw new CloudError('damaged');
    } finally {
      answer.close();
    }
  }

  while (bytesDone < size) await persistently(copyNextRange);
  if (requests > 1 && (await describe()).version !== version) throw new CloudError('changed');
}

/** The reading half of a store. */
export const readingBy = (
  remote: RemoteFiles,
  { files, firstWaitMs = FIRST_WAIT_MS }: Pick<StoreNeeds, 'files' | 'firstWaitMs'>,
): Pick<CloudStore, 'download' | 'getJson'> => ({
  async download(path, destination, transfer = {}) {
    const writer = await files.create(destination);
    try {
      await copyInRanges(remote, path, writer, transfer, firstWaitMs);
      await writer.close();
    } catch (error) {
      await writer.abort();
      throw error;
    }
  },
  getJson: (path) => remote.open(path, {}).then(jsonOf, onFailure('not-found', undefined)),
});
