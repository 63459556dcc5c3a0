import { toBase64 } from '@exodus/bytes/base64.js';
import { createStore } from 'zustand/vanilla';
import type { PdfText } from '../../../types/documents';
import { UserError } from '../../../utils/errors';
import { newId } from '../../../utils/ids';
import { createSerialQueue } from '../../../utils/serial';

const PIECE_BYTES = 192 * 1024;
/** The system can end a web view without a word. */
const SILENCE_MS = 90_000;

/** Only JSON crosses to a web view, so it fetches the file in pieces of Base64. */
export interface PdfRequest {
  id: string;
  size: number;
  readPiece(offset: number): Promise<string>;
  finish(text: PdfText): Promise<void>;
  fail(message: string): Promise<void>;
}

/** Offers one PDF at a time to whichever view watches `current`. */
export function createPdfRequests() {
  const current = createStore<PdfRequest | null>(() => null);
  const inTurn = createSerialQueue();

  function offer(bytes: Uint8Array): Promise<PdfText> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    return new Promise<PdfText>((resolve, reject) => {
      function keepWaiting() {
        clearTimeout(timer);
        timer = setTimeout(() => reject(new UserError('Reading it took too long. Try again.')), SILENCE_MS);
      }
      keepWaiting();
      current.setState({
        id: newId(),
        size: bytes.length,
        async readPiece(offset) {
          keepWaiting();
          return toBase64(bytes.subarray(offset, offset + PIECE_BYTES));
        },
        finish: async (text) => resolve(text),
        fail: async (message) => reject(new Error(message)),
      });
    }).finally(() => {
      clearTimeout(timer);
      current.setState(null, true);
    });
  }

  return { current, read: (bytes: Uint8Array) => inTurn(() => offer(bytes)) };
}
