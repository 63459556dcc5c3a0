import { v4 } from 'uuid';
import type { LibraryPorts, Transfer } from '../../ports/library';
import type { ByteSource } from '../../types/files';
import { throwIfAborted } from '../../utils/transfer';

// Part of every track id: with another size, devices would no longer agree.
const BLOCK_BYTES = 4 * 1024 ** 2;
const HASH_BYTES = 32;

export const idFromHash = (hash: Uint8Array): string => v4({ random: hash.slice(0, 16) });

/** The hash of the blocks' hashes, since neither platform's native SHA-256 takes a stream. */
export async function fingerprint(
  source: ByteSource,
  sha256: LibraryPorts['sha256'],
  { signal, onProgress }: Transfer = {},
): Promise<string> {
  const blocks = Math.ceil(source.size / BLOCK_BYTES);
  const hashes = new Uint8Array(blocks * HASH_BYTES);
  for (let block = 0; block < blocks; block++) {
    throwIfAborted(signal);
    onProgress?.(block * BLOCK_BYTES);
    const bytes = await source.read(block * BLOCK_BYTES, BLOCK_BYTES, 'read-only');
    hashes.set(await sha256(bytes), block * HASH_BYTES);
  }
  return idFromHash(await sha256(hashes));
}
