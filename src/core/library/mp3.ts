import type { ByteSource } from '../../types/files';
import { latin1, viewOf, type FileStart } from './container';

/** An ID3v1 tag and part of a frame. */
const TRAILING_BYTES = 512;
const HAS_FRAMES_AND_BYTES = 0b11;

/** Whether an MP3 opens with a length header that fits its size. A cut or joined file keeps a false one. */
export function mp3LengthHeader({ head, start }: FileStart, fileSize: number): 'true' | 'false' | 'absent' {
  const at = latin1(head.subarray(0, 42)).search(/Xing|Info/);
  if (at < 0 || head.length < at + 16) return 'absent';
  const view = viewOf(head);
  const complete = (view.getUint32(at + 4) & HAS_FRAMES_AND_BYTES) === HAS_FRAMES_AND_BYTES;
  return complete && Math.abs(fileSize - start - view.getUint32(at + 12)) <= TRAILING_BYTES
    ? 'true'
    : 'false';
}

const PROBES = 16;
/** Holds five of the largest frames. Noise has as many as three of their headers once in 30,000 probes. */
const PROBE_BYTES = 8192;
const HEADERS_PER_PROBE = 3;
/** An APE tag's footer, and an ID3v1 tag after it. */
const FOOTER_BYTES = 32 + 128;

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
  const tail = await source.read(Math.max(0, source.size - FOOTER_BYTES), FOOTER_BYTES);
  const at = latin1(tail.subarray(0, -16)).lastIndexOf('APETAGEX');
  return source.size - (at < 0 ? 0 : viewOf(tail).getUint32(at + 12, true));
}

/** Samples an MP3 for frames like `frame`, and gives the share of the file at which it first finds none. */
export async function findMp3Hole(
  source: ByteSource,
  start: number,
  frame: Uint8Array,
): Promise<number | null> {
  const length = (await endOfFrames(source)) - start - PROBE_BYTES;
  for (let probe = 0; probe < PROBES && length > 0; probe++) {
    const offset = Math.floor((length * (probe + 0.5)) / PROBES);
    if (!holdsFrames(await source.read(start + offset, PROBE_BYTES), frame))
      return (offset + PROBE_BYTES) / (source.size - start);
  }
  return null;
}
