import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import type { Jobs } from '../jobs';
import type { LibraryService } from '../library';

export interface Needs extends Pick<
  CommonNeeds,
  'db' | 'records' | 'files' | 'picker' | 'sha256' | 'openArchive' | 'readPdf' | 'now'
> {
  library: Pick<LibraryService, 'inspect' | 'addFile' | 'removeTracks'>;
  diagnostics: Pick<Diagnostics, 'report'>;
  jobs: Pick<Jobs, 'run' | 'cancel'>;
}
