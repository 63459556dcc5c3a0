import type { z } from 'zod';
import { CloudError } from '../../../core/cloud/errors';
import { jsonIn } from '../../../utils/json';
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

export function readJsonFile(text: string): unknown {
  const data = jsonIn(text);
  if (data === undefined) throw new CloudError('damaged');
  return data;
}

export const jsonOf = (answer: Answer): Promise<unknown> => textOf(answer).then(readJsonFile);

/** A service's own reply. */
export async function replyOf<T>(answer: Answer, schema: z.ZodType<T>): Promise<T> {
  const reply = schema.safeParse(jsonIn(await textOf(answer)));
  if (!reply.success) throw new CloudError('unexpected');
  return reply.data;
}
