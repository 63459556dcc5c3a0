import type { ByteSource } from '../../types/files';

const PROBES = 16;
/** Holds five of an MP3's largest frames. */
const PROBE_BYTES = 8192;

export const isAllZeros = (bytes: Uint8Array): boolean => bytes.every((byte) => byte === 0);

/**
 * Looks at evenly spread places between `from` and `to` for a hole, such as a broken download leaves.
 * Gives the end of the first place that `isHole` accepts.
 */
export async function findHole(
  source: ByteSource,
  [from, to]: [number, number],
  isHole: (bytes: Uint8Array) => boolean,
): Promise<number | null> {
  const length = to - from - PROBE_BYTES;
  for (let probe = 0; probe < PROBES && length > 0; probe++) {
    const start = from + Math.floor((length * (probe + 0.5)) / PROBES);
    if (isHole(await source.read(start, PROBE_BYTES))) return start + PROBE_BYTES;
  }
  return null;
}
