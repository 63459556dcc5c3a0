import type { getDocument, PDFDocumentProxy } from 'unpdf/pdfjs';
import { LIMITS } from '../../../types/limits';
import type { PdfPage, PdfText } from '../../../types/documents';

async function readPage(document: PDFDocumentProxy, number: number): Promise<PdfPage> {
  const page = await document.getPage(number);
  const viewport = page.getViewport({ scale: 1 });
  const { items, styles } = await page.getTextContent();
  page.cleanup();
  const runs = items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [alongX, alongY, , , left, baseline] = item.transform as number[];
    const [x, y] = viewport.convertToViewportPoint(left, baseline) as number[];
    const [nextX, nextY] = viewport.convertToViewportPoint(left + alongX, baseline + alongY) as number[];
    // Watermarks and labels that run up the margin are not part of any line.
    const isLevel = Math.abs(nextY - y) < 0.05 * (nextX - x);
    // One typeface may be spread over many Type 3 fonts, which are those with no ascent.
    const font = Number.isNaN(styles[item.fontName].ascent) ? '' : item.fontName;
    return isLevel ? { text: item.str, x, y, width: item.width, size: item.height, font } : [];
  });
  return { width: viewport.width, runs };
}

/** Needs a browser's engine or Node: pdf.js does not run under Hermes. */
export async function pdfText(openPdf: typeof getDocument, bytes: Uint8Array): Promise<PdfText> {
  const loading = openPdf({ data: bytes, useSystemFonts: true, isEvalSupported: false, verbosity: 0 });
  try {
    const document = await loading.promise;
    if (document.numPages > LIMITS.notesPages) return { problem: 'too-long' };
    const pages: PdfPage[] = [];
    for (let number = 1; number <= document.numPages; number++) {
      pages.push(await readPage(document, number));
      // pdf.js runs on this thread, so the screen is given a turn after each page.
      await new Promise((resume) => setTimeout(resume, 0));
    }
    return { pages };
  } catch (error) {
    return { problem: (error as Error).name === 'PasswordException' ? 'locked' : 'damaged' };
  } finally {
    await loading.destroy();
  }
}
