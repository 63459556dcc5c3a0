import type { AppState } from 'react-native';
import type { NativeDecoder, Reader } from '../../../../native/media-decoder';
import type { FileStore } from '../../../ports/library';
import { DecodingInterrupted, undecodable, type MediaDecoder } from '../../../ports/media';
import { SAMPLE_RATE } from '../../../types/media';

/** A decoder that starts mid-stream needs a few packets to settle. */
const RUN_UP_MS = 500;

export function createPhoneDecoder(
  native: NativeDecoder,
  files: Pick<FileStore, 'uriOf'>,
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>,
): MediaDecoder {
  /** iOS fails a reader when the app leaves the foreground, and every new one until it is back. */
  function watch(reader: Reader, part: 'sound' | 'picture') {
    let hasBeenAway = appState.currentState !== 'active';
    let onReturn = () => {};
    const subscription = appState.addEventListener('change', (state) => {
      if (state === 'active') onReturn();
      else hasBeenAway = true;
    });
    return {
      async explain(error: unknown): Promise<Error> {
        if (appState.currentState !== 'active') await new Promise<void>((resolve) => (onReturn = resolve));
        return hasBeenAway ? new DecodingInterrupted(error) : undecodable(part, error);
      },
      close() {
        subscription.remove();
        return reader.close();
      },
    };
  }

  return {
    async *samples(path, { stream = 0, fromMs = 0, toMs = Infinity } = {}) {
      const startMs = Math.max(0, Math.floor(fromMs - RUN_UP_MS));
      const sampleAt = (ms: number) => Math.round(((ms - startMs) * SAMPLE_RATE) / 1000);
      const reader = new native.SoundReader(await files.uriOf(path), stream, startMs, SAMPLE_RATE);
      const watched = watch(reader, 'sound');
      try {
        for (let read = 0; read < sampleAt(toMs);) {
          const bytes = await reader.read();
          if (bytes.length === 0) return;
          const chunk = new Float32Array(bytes.slice().buffer);
          yield chunk.subarray(Math.max(0, sampleAt(fromMs) - read), sampleAt(toMs) - read);
          read += chunk.length;
        }
      } catch (error) {
        throw await watched.explain(error);
      } finally {
        await watched.close();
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
      const watched = watch(reader, 'picture');
      try {
        for (const timeMs of timesMs) {
          const pixels = await reader.read(timeMs);
          yield pixels.length > 0 ? { timeMs: reader.shownAtMs, width, height, pixels } : null;
        }
      } catch (error) {
        throw await watched.explain(error);
      } finally {
        await watched.close();
      }
    },
  };
}
