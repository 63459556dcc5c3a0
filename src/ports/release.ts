import type { ComponentType } from 'react';
import type { ArchiveEntry, PdfText } from '../types/documents';
import type { IncomingFile } from '../types/files';
import type { Transfer } from './library';

export interface Archive {
  /** Files only. A very long list may be cut off just past MOST_ARCHIVE_ENTRIES. */
  entries: ArchiveEntry[];
  /** Writes one entry to a path in the file store. */
  unpack(entry: ArchiveEntry, path: string, transfer: Transfer): Promise<void>;
  close(): Promise<void>;
}

export interface ReleasePorts {
  /** `scratchFolder` is a place in the file store that the archive may use until it is closed. */
  openArchive(file: IncomingFile, scratchFolder: string, transfer: Transfer): Promise<Archive>;
  readPdf(bytes: Uint8Array): Promise<PdfText>;
  /** Where PDFs are read in a hidden view, that view. It must stay mounted. */
  PdfHost?: ComponentType;
}
