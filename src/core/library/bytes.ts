import type { ByteSource } from '../../types/files';

export const latin1 = (bytes: Uint8Array): string => String.fromCharCode(...bytes);

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const readTail = (source: ByteSource, length: number): Promise<Uint8Array> =>
  source.read(Math.max(0, source.size - length), length);
