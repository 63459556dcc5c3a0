import type { TrackTags } from '../../src/types/library';
import { encodeWav } from '../../src/utils/wav';

const UTF8 = 3;
const FRONT_COVER = 3;

const text = (words: string) => [...new TextEncoder().encode(words)];
const sevenBitSize = (size: number) => [21, 14, 7, 0].map((shift) => (size >> shift) & 0x7f);
const frame = (id: string, body: number[]) => [...text(id), ...sevenBitSize(body.length), 0, 0, ...body];

/** A mono WAV file with an ID3v2.4 tag. `cover` is a BMP picture. */
export function taggedWav(
  samples: Float32Array,
  sampleRate: number,
  { title, artist, album, trackNumber, cover }: Partial<TrackTags> & { cover?: Uint8Array },
): Uint8Array {
  const frames = [
    ...Object.entries({ TIT2: title, TPE1: artist, TALB: album, TRCK: trackNumber }).flatMap(([id, value]) =>
      value ? frame(id, [UTF8, ...text(String(value))]) : [],
    ),
    ...(cover ? frame('APIC', [UTF8, ...text('image/bmp'), 0, FRONT_COVER, 0, ...cover]) : []),
  ];
  if (frames.length % 2 === 1) frames.push(0);
  const tag = [...text('ID3'), 4, 0, 0, ...sevenBitSize(frames.length), ...frames];

  const wav = encodeWav(samples, sampleRate);
  const bytes = new Uint8Array(wav.length + 8 + tag.length);
  const view = new DataView(bytes.buffer);
  bytes.set(wav);
  bytes.set(text('id3 '), wav.length);
  view.setUint32(wav.length + 4, tag.length, true);
  bytes.set(tag, wav.length + 8);
  view.setUint32(4, bytes.length - 8, true);
  return bytes;
}
