import type { IAudioMetadata, ICommonTagsResult } from 'music-metadata';
import { latin1 } from '../../core/library/bytes';
import type { ByteSource } from '../../types/files';
import type { Container, TrackTags } from '../../types/library';
import { LIMITS } from '../../types/limits';
import { decodeTags } from '../../utils/encodings';
import { openMedia, readMetadata } from '../../utils/media';
import { isOutsideFailure } from './failures';

const PICTURES = { jpg: /^\xff\xd8\xff/, png: /^\x89PNG/, webp: /^RIFF[^]{4}WEBP/, gif: /^GIF8/, bmp: /^BM/ };

export interface Cover {
  bytes: Uint8Array;
  extension: string;
}

const tidyTag = (text: string) =>
  [...text.replace(/[\s\0-\x1f]+/g, ' ')].slice(0, LIMITS.tagLength).join('').trim().normalize();

/** The tags of MP4, FLAC and Ogg are always Unicode. ID3 and WAV tags that claim Latin-1 may hold any encoding. */
async function namesIn(
  { title, artist, albumartist, album }: Partial<ICommonTagsResult>,
  container: Container,
) {
  const texts = [title, artist, albumartist, album].map((text = '') => text.slice(0, 4 * LIMITS.tagLength));
  return (['m4a', 'flac', 'ogg'].includes(container) ? texts : await decodeTags(texts)).map(tidyTag);
}

function coverAmong(pictures: ICommonTagsResult['picture'] = []): Cover | null {
  const bytes = (pictures.find(({ type }) => type === 'Cover (front)') ?? pictures[0])?.data;
  if (!bytes) return null;
  const signature = latin1(bytes.subarray(0, 12));
  const [extension] = Object.entries(PICTURES).find(([, pattern]) => pattern.test(signature)) ?? [];
  return extension ? { bytes, extension } : null;
}

/** music-metadata splits the artist of an older ID3 tag at each slash, though many bands have one in their name. */
async function unsplitArtist({ common, native }: IAudioMetadata, source: ByteSource, container: Container) {
  const parts = (native['ID3v2.3'] ?? native['ID3v2.2'] ?? []).filter(
    ({ id }) => id === 'TPE1' || id === 'TP1',
  );
  if (parts.length < 2 || parts[0].value !== common.artist) return common.artist;
  if (container === 'aiff') return parts.map(({ value }) => value).join('/');
  const input = await openMedia(source);
  const { artist } = await input.getMetadataTags().finally(() => input.dispose());
  return artist ?? common.artist;
}

/** Broken tags are no reason to refuse music that plays: what was read before the fault is kept. */
export async function readTags(source: ByteSource, container: Container, fileName: string) {
  let found: Partial<ICommonTagsResult> = {};
  try {
    const whole = await readMetadata(source, container, {
      observer: ({ metadata }) => (found = metadata.common),
    });
    found = { ...whole.common, artist: await unsplitArtist(whole, source, container) };
  } catch (error) {
    if (isOutsideFailure(error)) throw error;
  }
  const discNumber = found.disk?.no ?? 1;
  const [title, artist, albumArtist, album] = await namesIn(found, container);
  const tags: TrackTags = {
    title: title || tidyTag(fileName.replace(/\.[a-z][a-z\d]{1,3}$/i, '')) || 'Untitled',
    artist: artist || albumArtist,
    album,
    ...(discNumber > 1 && { discNumber }),
    trackNumber: found.track?.no || null,
  };
  return { tags, cover: coverAmong(found.picture) };
}
