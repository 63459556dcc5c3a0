import type { IncomingFile } from '../../types/files';
import { derivedId } from '../../utils/ids';
import { unreadable } from '../library/failures';
import { idFromHash } from '../library/fingerprint';
import type { Needs } from './needs';

const SAMPLES = 8;
const SAMPLE_BYTES = 128 * 1024;

/** Tells files apart by their size and samples of their content: hashing gigabytes would double the wait. */
export async function sampleOf({ files, sha256 }: Pick<Needs, 'files' | 'sha256'>, file: IncomingFile) {
  const source = await files.open(file).catch(unreadable);
  try {
    const step = Math.max(SAMPLE_BYTES, Math.ceil(source.size / SAMPLES));
    const hashes: string[] = [];
    for (let offset = 0; offset < source.size; offset += step) {
      hashes.push(idFromHash(await sha256(await source.read(offset, SAMPLE_BYTES))));
    }
    return derivedId(source.size, ...hashes);
  } finally {
    source.close();
  }
}
