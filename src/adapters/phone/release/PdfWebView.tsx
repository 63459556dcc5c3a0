'use dom';

import { fromBase64 } from '@exodus/bytes/base64.js';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { getDocument } from 'unpdf/pdfjs';
import { messageOf } from '../../../utils/errors';
import { pdfText } from '../../common/release/pdfText';
import type { PdfRequest } from './pdfRequests';

/** Runs in a web view that is bundled with the app. It draws nothing. */
export default function PdfWebView({
  size,
  readPiece,
  finish,
  fail,
}: Omit<PdfRequest, 'id'> & { dom: DOMProps }) {
  const read = useEffectEvent(async () => {
    try {
      const bytes = new Uint8Array(size);
      for (let offset = 0; offset < size;) {
        const piece = fromBase64(await readPiece(offset));
        bytes.set(piece, offset);
        offset += piece.length;
      }
      await finish(await pdfText(getDocument, bytes));
    } catch (error) {
      await fail(messageOf(error));
    }
  });
  useEffect(() => void read(), []);
  return null;
}
