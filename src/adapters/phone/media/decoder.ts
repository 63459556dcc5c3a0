import type { NativeDecoder } from '../../../../native/media-decoder';
import type { FileStore } from '../../../ports/library';
import type { MediaDecoder } from '../../../ports/media';
import { SAMPLE_RATE } from '../../../types/media';
import { undecodable } from '../../common/media/errors';

/** A decoder that starts mid-stream needs a few packets to settle. */
const RUN_UP_MS = 500;

export function createPhoneDecoder(native: NativeDecoder, files: Pick<FileStore, 'uriOf'>): MediaDecoder {
  return {
    async *samples(path, { stream = 0, fromMs = 0, toMs = Infinity } = {}) {
      const startMs = Math.max(0, Math.floor(fromMs - RUN_UP_MS));
      const sampleAt = (ms: number) => Math.round(((ms - startMs) * SAMPLE_RATE) / 1000);
      const reader = new native.SoundReader(await files.uriOf(path), stream, startMs, SAMPLE_RATE);
      try {
        for (let read = 0; read < sampleAt(toMs);) {
          const bytes = await reader.read();
          if (bytes.length === 0) return;
          const chunk = new Float32Array(bytes.slice().buffer);
          yield chunk.subarray(Math.max(0, sampleAt(fromMs) - read), sampleAt(toMs) - read);
          read += chunk.length;
        }
      } catch (error) {
        throw undecodable('sound', error);
      } finally {
        await reader.close();
      }
    },

    async *frames(path, { timesMs, crop, width, height }) {
      const uri = await files.uriOf(path);
      const reader = new native.FrameReader(
        uri,
        [crop.left, crop.top, crop.width, crop.height],
        width,
        height,
      );
      try {
        for (const timeMs of timesMs) {
          const pixels = await reader.read(timeMs);
          yield pixels.length > 0 ? { timeMs: reader.shownAtMs, width, height, pixels } : null;
        }
      } catch (error) {
        throw undecodable('picture', error);
      } finally {
        await reader.close();
      }
    },
  };
}
