import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import type { LibraryService } from '../library';

export interface Needs extends Pick<
  CommonNeeds,
  'db' | 'records' | 'files' | 'picker' | 'sha256' | 'openArchive' | 'readPdf' | 'now'
> {
  library: Pick<LibraryService, 'inspect' | 'addFile' | 'removeTracks'>;
  diagnostics: Pick<Diagnostics, 'report'>;
}

/** A step of an import that can be watched and cancelled. */
export interface Job {
  signal: AbortSignal;
  report(label: string, fraction: number): void;
}
