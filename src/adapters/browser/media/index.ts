import type { Input } from 'mediabunny';
import type { FileStore } from '../../../ports/library';
import { DecodingInterrupted, undecodable, type MediaPorts } from '../../../ports/media';
import { openMedia } from '../../../utils/media';
import { readPicture } from './picture';
import { readSound } from './sound';

export function createMediaPorts(files: Pick<FileStore, 'open'>): MediaPorts {
  async function* decode<T>(
    path: string,
    part: 'sound' | 'picture',
    read: (input: Input) => AsyncIterable<T>,
  ) {
    const input = await openMedia(await files.open(path));
    try {
      yield* read(input);
    } catch (error) {
      // WebCodecs reclaims the decoders of a hidden or idle tab with this error.
      const wasReclaimed = error instanceof DOMException && error.name === 'QuotaExceededError';
      throw wasReclaimed ? new DecodingInterrupted(error) : undecodable(part, error);
    } finally {
      input.dispose();
    }
  }

  return {
    decoder: {
      samples: (path, request = {}) => decode(path, 'sound', (input) => readSound(input, request)),
      frames: (path, request) => decode(path, 'picture', (input) => readPicture(input, request)),
    },
  };
}
