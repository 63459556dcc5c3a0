import type { ByteSource } from '../../types/files';
import { latin1, viewOf } from './bytes';
import { Unfit } from './refusals';

const MOST_CHUNKS = 256;
const LITTLE_ENDIAN: Record<string, boolean | undefined> = { NONE: false, twos: false, sowt: true };

export interface AiffSound {
  channels: number;
  sampleRate: number;
  sampleBytes: number;
  littleEndian: boolean;
  start: number;
  frames: number;
}

function readFormat(body: Uint8Array, compressed: boolean) {
  if (body.length < (compressed ? 22 : 18)) throw new Unfit('damaged');
  const view = viewOf(body);
  const littleEndian = compressed ? LITTLE_ENDIAN[latin1(body.subarray(18, 22))] : false;
  const channels = view.getUint16(0);
  const sampleBytes = Math.ceil(view.getUint16(6) / 8);
  // An 80-bit float: a biased exponent, then a mantissa of which the top half is enough.
  const sampleRate = Math.round(view.getUint32(10) * 2 ** (view.getUint16(8) - 16383 - 31));
  if (channels < 1 || channels > 8 || !(sampleRate >= 3000 && sampleRate <= 384_000))
    throw new Unfit('damaged');
  if (littleEndian === undefined || sampleBytes < 2 || sampleBytes > 4) throw new Unfit('unplayable');
  return { channels, sampleRate, sampleBytes, littleEndian, frames: view.getUint32(2) };
}

/** Finds the samples of an AIFF file, which mediabunny does not read. */
export async function findAiffSound(source: ByteSource, formStart: number): Promise<AiffSound> {
  const compressed = latin1(await source.read(formStart + 8, 4)) === 'AIFC';
  let format: ReturnType<typeof readFormat> | undefined;
  let samples: { start: number; end: number } | undefined;
  let at = formStart + 12;
  for (let count = 0; count < MOST_CHUNKS && !(format && samples); count++) {
    const chunk = await source.read(at, 30);
    if (chunk.length < 16) break;
    const name = latin1(chunk.subarray(0, 4));
    const size = viewOf(chunk).getUint32(4);
    if (name === 'COMM') format = readFormat(chunk.subarray(8), compressed);
    if (name === 'SSND') {
      samples = { start: at + 16 + viewOf(chunk).getUint32(8), end: Math.min(source.size, at + 8 + size) };
    }
    at += 8 + size + (size % 2);
  }
  if (!format || !samples) throw new Unfit('damaged');
  const present = Math.floor((samples.end - samples.start) / (format.channels * format.sampleBytes));
  return { ...format, start: samples.start, frames: Math.min(format.frames, present) };
}

/** Turns big-endian samples into little-endian ones, in place. */
export function reverseSamples(bytes: Uint8Array, sampleBytes: number): void {
  for (let low = 0, high = sampleBytes - 1; low < high; low++, high--) {
    const gap = high - low;
    for (let at = low, end = bytes.length; at < end; at += sampleBytes) {
      const byte = bytes[at];
      bytes[at] = bytes[at + gap];
      bytes[at + gap] = byte;
    }
  }
}
