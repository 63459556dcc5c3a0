import type { ClassService } from '../class';
import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import type { Jobs } from '../jobs';
import type { LibraryService } from '../library';

export interface Needs extends Pick<
  CommonNeeds,
  | 'db'
  | 'records'
  | 'files'
  | 'preferences'
  | 'picker'
  | 'sha256'
  | 'openArchive'
  | 'readPdf'
  | 'canPlayVideo'
  | 'now'
> {
  library: Pick<
    LibraryService,
    'inspect' | 'rewrap' | 'addFile' | 'removeTracks' | 'refuseIfInClass' | 'removeUnused' | 'removeLeftovers'
  >;
  liveClass: Pick<ClassService, 'running' | 'isRunning' | 'usesTrack' | 'whenIdle'>;
  diagnostics: Pick<Diagnostics, 'report'>;
  jobs: Pick<Jobs, 'run' | 'cancel'>;
}
