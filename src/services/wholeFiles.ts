import type { FileStore, FileWriter } from '../ports/library';
import { jsonIn } from '../utils/json';

export async function readWhole(files: Pick<FileStore, 'open'>, path: string): Promise<Uint8Array> {
  const source = await files.open(path);
  return source.read(0, source.size).finally(() => source.close());
}

/** Undefined when the file is absent, or is not JSON. */
export const readJson = async (files: Pick<FileStore, 'open' | 'sizeOf'>, path: string): Promise<unknown> =>
  (await files.sizeOf(path)) ? jsonIn(new TextDecoder().decode(await readWhole(files, path))) : undefined;

export const writeJson = (files: Pick<FileStore, 'write'>, path: string, value: unknown): Promise<void> =>
  files.write(path, new TextEncoder().encode(JSON.stringify(value)));

/** Has `fill` write a file piece by piece. If that fails, no file is left. */
export async function writeWhole(
  files: Pick<FileStore, 'create'>,
  path: string,
  fill: (writer: FileWriter) => Promise<void>,
): Promise<void> {
  const writer = await files.create(path);
  try {
    await fill(writer);
    await writer.close();
  } catch (error) {
    await writer.abort();
    throw error;
  }
}
