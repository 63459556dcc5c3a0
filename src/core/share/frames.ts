import { LIMITS } from '../../types/limits';
import { UserError } from '../../utils/errors';
import { TOO_BIG } from './bundle';

const MARK = new TextEncoder().encode('8AHD');
const HEADER_BYTES = MARK.length + 4;

/** The mark, the length of the text in bytes as a big-endian 32-bit number, then the text as UTF-8. */
export function toFrame(text: string): Uint8Array {
  const body = new TextEncoder().encode(text);
  const frame = new Uint8Array(HEADER_BYTES + body.length);
  frame.set(MARK);
  new DataView(frame.buffer).setUint32(MARK.length, body.length);
  frame.set(body, HEADER_BYTES);
  return frame;
}

function bodyLength(header: Uint8Array): number {
  const length = new DataView(header.buffer).getUint32(MARK.length);
  if (length > LIMITS.bundleBytes) throw new UserError(TOO_BIG);
  return length;
}

/** Joins the chunks of one frame. */
export function createFrameReader() {
  const header = new Uint8Array(HEADER_BYTES);
  let body: Uint8Array | undefined;
  let filled = 0;

  const isMarked = () => MARK.every((byte, index) => header[index] === byte);

  /** Gives the text once it is whole, and null until then. */
  function push(chunk: Uint8Array): string | null {
    const target = body ?? header;
    const taken = chunk.subarray(0, target.length - filled);
    target.set(taken, filled);
    filled += taken.length;
    if (filled < target.length) return null;
    if (body) return new TextDecoder('utf-8', { ignoreBOM: true }).decode(body);
    if (!isMarked()) throw new UserError('The other device is not running EightAhead.');
    body = new Uint8Array(bodyLength(header));
    filled = 0;
    return push(chunk.subarray(taken.length));
  }

  return { push, isMarked };
}
