import type { ByteSource } from '../../types/files';
import { latin1, readTail, viewOf } from './bytes';
import type { FileOpening } from './container';
import { findHole, isAllZeros } from './holes';

/** An ID3v1 tag and part of a frame. */
const TRAILING_BYTES = 512;
const HAS_FRAMES_AND_BYTES = 0b11;

/** Whether an MP3 opens with a length header that fits its size. A cut or joined file keeps a false one. */
export function mp3LengthHeader({ head, start }: FileOpening, fileSize: number): 'true' | 'false' | 'absent' {
  const at = latin1(head.subarray(0, 42)).search(/Xing|Info/);
  if (at < 0 || head.length < at + 16) return 'absent';
  const view = viewOf(head);
  const complete = (view.getUint32(at + 4) & HAS_FRAMES_AND_BYTES) === HAS_FRAMES_AND_BYTES;
  return complete && Math.abs(fileSize - start - view.getUint32(at + 12)) <= TRAILING_BYTES
    ? 'true'
    : 'false';
}

/** Noise holds this many frame headers once in 30,000 probes. */
const HEADERS_PER_PROBE = 3;
/** An APE tag's footer, and an ID3v1 tag after it. */
const FOOTER_BYTES = 32 + 128;
/** Holds two of AAC's largest frames. */
const TAIL_BYTES = 16_384;

/** Frames of one stream agree in version, layer and sample rate. */
function holdsFrames(bytes: Uint8Array, frame: Uint8Array): boolean {
  let headers = 0;
  for (let at = bytes.indexOf(0xff); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const differs = ((bytes[at + 1] ^ frame[1]) & 0xfe) | ((bytes[at + 2] ^ frame[2]) & 0x0c);
    if (!differs && ++headers === HEADERS_PER_PROBE) return true;
  }
  return false;
}

/** An APE tag at the end can hold a large picture. */
async function endOfFrames(source: ByteSource): Promise<number> {
  const tail = await readTail(source, FOOTER_BYTES);
  const at = latin1(tail.subarray(0, -16)).lastIndexOf('APETAGEX');
  return source.size - (at < 0 ? 0 : viewOf(tail).getUint32(at + 12, true));
}

/** Samples an MP3 for frames like `frame`, and gives the share of the file at which it first finds none. */
export async function findMp3Hole(
  source: ByteSource,
  start: number,
  frame: Uint8Array,
): Promise<number | null> {
  const end = await findHole(
    source,
    [start, await endOfFrames(source)],
    (bytes) => !holdsFrames(bytes, frame),
  );
  return end && (end - start) / (source.size - start);
}

/**
 * Raw AAC and an MP3 without a header state no length. One that was cut short has the start of another frame after
 * its last whole one, ends in zeros, or has more frames beyond a hole.
 */
export async function framesBreakOff(source: ByteSource, lastWhole: Uint8Array): Promise<boolean> {
  const tail = await readTail(source, TAIL_BYTES);
  const at = latin1(tail).lastIndexOf(latin1(lastWhole));
  if (at < 0) return isAllZeros(tail) || holdsFrames(tail, lastWhole);
  return /^\xff[\xe2-\xfd]/.test(latin1(tail.subarray(at + lastWhole.length)));
}
