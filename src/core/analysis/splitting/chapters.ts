import type { ByteSource } from '../../../types/files';
import { latin1, viewOf } from '../../library/bytes';

const MOST_BOXES = 64;
const MOST_CHAPTERS = 200;
const MOST_TITLE_BYTES = 256;

export interface Chapter {
  startMs: number;
  title: string;
}

interface Box {
  type: string;
  start: number;
  end: number;
}

async function boxesIn(source: ByteSource, { start, end }: Omit<Box, 'type'>): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = start; at + 8 <= end && boxes.length < MOST_BOXES;) {
    const head = await source.read(at, 16);
    const view = viewOf(head);
    const isLarge = view.getUint32(0) === 1 && head.length === 16;
    const size = isLarge ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : view.getUint32(0) || end - at;
    boxes.push({
      type: latin1(head.subarray(4, 8)),
      start: at + (isLarge ? 16 : 8),
      end: Math.min(end, at + size),
    });
    at += size;
  }
  return boxes;
}

/** The start of the box at `path` inside another, as 32-bit numbers. */
async function wordsAt(source: ByteSource, outer: Box, path: string): Promise<number[]> {
  let box: Box | undefined = outer;
  for (const name of path.split('/'))
    box = box && (await boxesIn(source, box)).find(({ type }) => type === name);
  if (!box || box.end <= box.start) return [];
  const view = viewOf(await source.read(box.start, Math.min(box.end - box.start, 8 + 12 * MOST_CHAPTERS)));
  return Array.from({ length: view.byteLength / 4 }, (_, index) => view.getUint32(index * 4));
}

async function chaptersIn(source: ByteSource, track: Box): Promise<Chapter[]> {
  async function table(name: string, width: number) {
    const words = (await wordsAt(source, track, `mdia/minf/stbl/${name}`)).slice(2);
    return Array.from({ length: words.length / width }, (_, row) =>
      words.slice(row * width, (row + 1) * width),
    );
  }
  const header = await wordsAt(source, track, 'mdia/mdhd');
  const unitsPerMs = header[header[0] >>> 24 === 1 ? 5 : 3] / 1000;
  const [, commonSize, , ...sizes] = await wordsAt(source, track, 'mdia/minf/stbl/stsz');
  const lengths = (await table('stts', 2)).flatMap(([count, units]) =>
    new Array<number>(Math.min(count, MOST_CHAPTERS)).fill(units),
  );
  const samplesPerChunk = (await table('stsc', 3)).reverse();
  const chunks = [
    ...(await table('stco', 1)).flat(),
    ...(await table('co64', 2)).map(([high, low]) => high * 2 ** 32 + low),
  ];

  const chapters: Chapter[] = [];
  const total = unitsPerMs > 0 ? Math.min(lengths.length, MOST_CHAPTERS) : 0;
  let units = 0;
  for (const [chunk, chunkStart] of chunks.entries()) {
    const count = samplesPerChunk.find(([firstChunk]) => firstChunk <= chunk + 1)?.[1] ?? 0;
    for (
      let sample = 0, at = chunkStart;
      sample < count && chapters.length < total && at < source.size;
      sample++
    ) {
      const bytes = await source.read(at, MOST_TITLE_BYTES);
      const title = new TextDecoder().decode(bytes.subarray(2, 2 + bytes[0] * 256 + bytes[1]));
      at += commonSize || sizes[chapters.length];
      chapters.push({
        startMs: Math.round(units / unitsPerMs),
        title: title.includes('\ufffd') ? '' : title.trim(),
      });
      units += lengths[chapters.length - 1];
    }
  }
  return chapters;
}

/**
 * The chapter track of an MP4, M4A or MOV file. music-metadata misses one whose index follows the media, and
 * gives wrong times where two chapters are equally long.
 */
export async function readMp4Chapters(source: ByteSource): Promise<Chapter[]> {
  const movie = (await boxesIn(source, { start: 0, end: source.size })).find(({ type }) => type === 'moov');
  const tracks = movie ? (await boxesIn(source, movie)).filter(({ type }) => type === 'trak') : [];
  const chapterIds = (await Promise.all(tracks.map((track) => wordsAt(source, track, 'tref/chap')))).flat();
  for (const track of tracks) {
    const header = await wordsAt(source, track, 'tkhd');
    const [, , handler] = await wordsAt(source, track, 'mdia/hdlr');
    const isPictures = handler === 0x76696465;
    if (!isPictures && chapterIds.includes(header[header[0] >>> 24 === 1 ? 5 : 3]))
      return chaptersIn(source, track);
  }
  return [];
}
