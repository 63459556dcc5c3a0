import type { ByteSource } from '../../types/files';
import { readTail, viewOf } from './bytes';
import type { FileOpening } from './container';

const TAIL_BYTES = 128 * 1024;
const LONGEST_HEADER = 16;

function crc8(bytes: Uint8Array): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x80 ? 7 : 0)) & 0xff;
  }
  return crc;
}

/** The frame's number, or with variable blocks its first sample's; null unless the header's checksum holds. */
function numberInHeader(header: Uint8Array): number | null {
  const leadingOnes = Math.clz32(~(header[4] << 24));
  let number = header[4] & (0x7f >> leadingOnes);
  let at = 5;
  for (; at < 4 + leadingOnes; at++) number = number * 64 + (header[at] & 0x3f);
  const sizeCode = header[2] >> 4;
  const rateCode = header[2] & 0xf;
  if (sizeCode === 6 || sizeCode === 7) at += sizeCode - 5;
  if (rateCode >= 12) at += rateCode === 12 ? 1 : 2;
  return crc8(header.subarray(0, at)) === header[at] ? number : null;
}

/**
 * Whether the last frame that a FLAC file announces is there (RFC 9639). Frames do not state their size,
 * so the only other way to know is to search every byte of the file.
 */
export async function flacIsWhole(source: ByteSource, { head }: FileOpening): Promise<boolean> {
  if (head.length < 26) return false;
  const info = viewOf(head);
  const blockSamples = info.getUint16(10);
  const totalSamples = (head[21] & 0xf) * 2 ** 32 + info.getUint32(22);
  const tail = await readTail(source, TAIL_BYTES);
  for (let at = tail.length - 6; at >= 0; at--) {
    if (tail[at] !== 0xff || (tail[at + 1] & 0xfe) !== 0xf8) continue;
    const number = numberInHeader(tail.subarray(at, at + LONGEST_HEADER));
    if (number === null) continue;
    const firstSample = tail[at + 1] & 1 ? number : number * blockSamples;
    if (firstSample < totalSamples && firstSample + blockSamples >= totalSamples) return true;
  }
  return false;
}
