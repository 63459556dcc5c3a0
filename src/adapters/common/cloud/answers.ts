import type { z } from 'zod';
import { CloudError, onFailure, type CloudFailure } from '../../../core/cloud/errors';
import type { CloudStore } from '../../../ports/cloud';
import type { FileStore, FileWriter, Transfer } from '../../../ports/library';
import type { Answer } from './http';

export async function textOf(answer: Answer): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  try {
    for (let part; (part = await answer.read());) text += decoder.decode(part, { stream: true });
  } finally {
    answer.close();
  }
  return text + decoder.decode();
}

export function parseJson(text: string, otherwise: CloudFailure = 'damaged'): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new CloudError(otherwise);
  }
}

/** The content of a JSON file. */
export const jsonOf = async (answer: Answer): Promise<unknown> => parseJson(await textOf(answer));

/** A service's own reply. */
export async function replyOf<T>(answer: Answer, schema: z.ZodType<T>): Promise<T> {
  const reply = schema.safeParse(parseJson(await textOf(answer), 'unexpected'));
  if (!reply.success) throw new CloudError('unexpected');
  return reply.data;
}

async function saveTo(
  answer: Answer,
  files: Pick<FileStore, 'create'>,
  destination: string,
  transfer?: Transfer,
): Promise<void> {
  let writer: FileWriter | undefined;
  try {
    writer = await files.create(destination);
    let bytesDone = 0;
    for (let part; (part = await answer.read());) {
      await writer.write(part);
      bytesDone += part.length;
      transfer?.onProgress?.(bytesDone);
    }
    await writer.close();
  } catch (error) {
    await writer?.abort();
    throw error;
  } finally {
    answer.close();
  }
}

/** The reading half of a store, given its way to ask for a file's content. */
export const readingBy = (
  open: (path: string, signal?: AbortSignal) => Promise<Answer>,
  files: Pick<FileStore, 'create'>,
): Pick<CloudStore, 'download' | 'getJson'> => ({
  download: async (path, destination, transfer) =>
    saveTo(await open(path, transfer?.signal), files, destination, transfer),
  getJson: (path) => open(path).then(jsonOf, onFailure('not-found', undefined)),
});
