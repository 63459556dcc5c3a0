import type { ByteSource } from '../../types/files';
import type { Container } from '../../types/library';
import { latin1, readTail, viewOf } from './bytes';

const HEAD_BYTES = 4096;
const MOST_LEADING_TAGS = 16;

const SIGNATURES: [RegExp, Container | 'foreign'][] = [
  [/^fLaC/, 'flac'],
  [/^OggS/, 'ogg'],
  [/^(RIFF|RF64)[^]{4}WAVE/, 'wav'],
  [/^FORM[^]{4}AIF[FC]/, 'aiff'],
  [/^[^]{4}ftyp(?!hei[cx]|mif1|avif)/, 'm4a'],
  [/^\xff[\xf0\xf1\xf8\xf9]/, 'aac'],
  [/^\xff[\xe2-\xe5\xf2-\xf5\xfa-\xfd]/, 'mp3'],
  // Windows Media, Matroska, Monkey's Audio, WavPack, Musepack, DSD, Core Audio, AMR and MIDI.
  [/^(0&\xb2u|.E\xdf\xa3|MAC |wvpk|MPCK|DSD |caff|#!AMR|MThd)/, 'foreign'],
];

export interface FileOpening {
  /** `foreign` is sound in a container that the app does not play. */
  container: Container | 'foreign' | null;
  /** Where the container starts, after any ID3 tags. */
  start: number;
  head: Uint8Array;
}

/** Tells the container from the bytes, since names and the picker's media types are often wrong. */
export async function readOpening(source: ByteSource): Promise<FileOpening> {
  let start = 0;
  let head = await source.read(0, HEAD_BYTES);
  for (let tags = 0; tags < MOST_LEADING_TAGS && latin1(head.subarray(0, 3)) === 'ID3'; tags++) {
    const footerBytes = head[5] & 0x10 ? 10 : 0;
    start += 10 + footerBytes + head.subarray(6, 10).reduce((size, byte) => size * 128 + (byte & 0x7f), 0);
    head = await source.read(start, HEAD_BYTES);
  }
  const signature = latin1(head.subarray(0, 12));
  return { container: SIGNATURES.find(([pattern]) => pattern.test(signature))?.[1] ?? null, start, head };
}

/** A recorder that does not know the size yet writes a placeholder above this. */
const LARGEST_TRUE_SIZE = 0x7ff00000;
const LARGEST_OGG_PAGE = 65_307;
const LAST_PAGE_FLAG = 4;

/** Whether a WAV or AIFF file is smaller than it says, or an Ogg file lacks its last page. */
export async function endsEarly(
  source: ByteSource,
  { container, head, start }: FileOpening,
): Promise<boolean> {
  if (container === 'wav' || container === 'aiff') {
    const stated = viewOf(head).getUint32(4, container === 'wav');
    return stated < LARGEST_TRUE_SIZE && stated * 0.99 > source.size - start;
  }
  if (container !== 'ogg') return false;
  const tail = await readTail(source, LARGEST_OGG_PAGE);
  const page = tail.findLastIndex(
    (byte, at) => byte === 0x4f && latin1(tail.subarray(at, at + 5)) === 'OggS\0',
  );
  return page < 0 || !(tail[page + 5] & LAST_PAGE_FLAG);
}
