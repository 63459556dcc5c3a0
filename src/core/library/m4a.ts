import type { ByteSource } from '../../types/files';
import type { Codec } from '../../types/library';
import { latin1, viewOf } from './bytes';
import { findHole, isAllZeros } from './holes';

const MOST_BOXES = 64;
const HEADER_BYTES = 8;
/** The boxes that enclose the description of a track's codec, from the outside in. */
const AROUND_DESCRIPTION = ['moov', 'trak', 'mdia', 'minf', 'stbl'];

interface Box {
  name: string;
  start: number;
  end: number;
}

async function boxesIn(source: ByteSource, from: number, to: number): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let start = from; start + 16 <= Math.min(to, source.size) && boxes.length < MOST_BOXES;) {
    const header = await source.read(start, 16);
    const view = viewOf(header);
    const size =
      view.getUint32(0) === 1 ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : view.getUint32(0);
    if (size < HEADER_BYTES) break;
    boxes.push({ name: latin1(header.subarray(4, 8)), start, end: start + size });
    start += size;
  }
  return boxes;
}

/** An M4A's index can be whole while the sound that it points to is cut off, or has zeros in its place. */
export async function m4aLacksSound(source: ByteSource, codec: Codec): Promise<boolean> {
  const boxes = await boxesIn(source, 0, source.size);
  const sound = boxes.filter(({ name }) => name === 'mdat');
  if (sound.some(({ end }) => end > source.size)) return true;
  if (codec === 'pcm' || sound.length === 0) return false;
  // In a fragmented file, zeros also hide the boxes that follow.
  const end = boxes.some(({ name }) => name === 'moof') ? source.size : sound[0].end;
  return (await findHole(source, [sound[0].start, end], isAllZeros)) !== null;
}

/** The `stsd` box of the file's ALAC track, which holds what a decoder must know. */
export async function alacDescriptionIn(
  source: ByteSource,
  from = 0,
  to = source.size,
): Promise<Uint8Array | null> {
  for (const { name, start, end } of await boxesIn(source, from, to)) {
    if (name === 'stsd' && latin1(await source.read(start + 20, 4)) === 'alac')
      return source.read(start, end - start);
    const inner =
      AROUND_DESCRIPTION.includes(name) && (await alacDescriptionIn(source, start + HEADER_BYTES, end));
    if (inner) return inner;
  }
  return null;
}

/** A `moov` box with another description. The old one follows it as a `free` box, so the result is never shorter. */
export function withDescription(moov: Uint8Array, description: Uint8Array): Uint8Array {
  const head = latin1(moov.subarray(0, 1024));
  const startOf = (name: string) => head.indexOf(name) - 4;
  const sizeOf = (name: string) => viewOf(moov).getUint32(startOf(name));
  const [start, size] = [startOf('stsd'), sizeOf('stsd')];

  const result = new Uint8Array(moov.length + description.length);
  const view = viewOf(result);
  result.set(moov.subarray(0, start));
  result.set(description, start);
  result.set(moov.subarray(start + size), start + description.length);
  for (const name of AROUND_DESCRIPTION)
    view.setUint32(startOf(name), sizeOf(name) - size + description.length);
  view.setUint32(result.length - size, size);
  result.set(new TextEncoder().encode('free'), result.length - size + 4);
  return result;
}
