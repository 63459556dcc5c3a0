import type { FileStore } from '../../../ports/library';
import type { ReleasePorts } from '../../../ports/release';
import { pdfText } from '../../common/release/pdfText';
import { openBrowserArchive } from './archive';

export const createReleasePorts = (files: FileStore): ReleasePorts => ({
  openArchive: (file) => openBrowserArchive(files, file.content as Blob),
  readPdf: async (bytes) => pdfText((await import('unpdf/pdfjs')).getDocument, bytes),
});
