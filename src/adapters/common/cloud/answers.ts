import type { z } from 'zod';
import { CloudError, type CloudFailure } from '../../../core/cloud/errors';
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
