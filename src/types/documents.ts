export interface ArchiveEntry {
  /** As the archive spells it, which may be unsafe. */
  path: string;
  /** Unpacked, as the archive declares it. */
  size: number;
  encrypted: boolean;
}

/** A run of text, in points from the top left of the page to the start of its baseline. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
  /** Equal for runs in the same typeface and weight, and empty where the PDF does not tell. */
  font: string;
}

export interface PdfPage {
  width: number;
  runs: TextRun[];
}

export type PdfText = { pages: PdfPage[] } | { problem: 'locked' | 'damaged' | 'too-long' };
