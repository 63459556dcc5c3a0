import type { ComponentType } from 'react';
import type { ArchiveEntry, PdfText } from '../types/documents';
import type { IncomingFile } from '../types/files';
import type { Transfer } from './library';

export interface Archive {
  /** Files only. */
  entries: ArchiveEntry[];
  /** Writes one entry to a path in the file store. */
  unpack(entry: ArchiveEntry, path: string, transfer: Transfer): Promise<void>;
  close(): Promise<void>;
}

export interface ReleasePorts {
  openArchive(file: IncomingFile): Promise<Archive>;
  readPdf(bytes: Uint8Array): Promise<PdfText>;
  /** Where PDFs are read in a hidden view, that view. It must stay mounted. */
  PdfHost?: ComponentType;
}
