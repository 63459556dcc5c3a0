import { releaseFolder } from '../../core/release/identity';
import { DecodingInterrupted } from '../../ports/media';
import type { Job } from '../../types/job';
import { UserError } from '../../utils/errors';
import { DiskFullError } from '../../utils/transfer';
import type { ClassService } from '../class';
import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import type { Jobs } from '../jobs';
import { createPacer } from '../jobs/pacer';
import type { LibraryService } from '../library';
import { createProgress } from './progress';
import { savedSteps } from './savedSteps';

const RETRY_MS = 500;
/** Of one step. After that the job stops, and the release stays unprepared. */
const MOST_INTERRUPTIONS = 10;

export interface Needs extends Pick<CommonNeeds, 'db' | 'files' | 'decoder' | 'notify' | 'now'> {
  library: Pick<LibraryService, 'inspect' | 'takeFiles'>;
  liveClass: Pick<ClassService, 'isRunning' | 'whenIdle' | 'resumeOffer'>;
  diagnostics: Pick<Diagnostics, 'report'>;
  jobs: Pick<Jobs, 'run' | 'cancel'>;
}

/** The job of preparing one release, with all that its steps work with. */
export function createPreparation(needs: Needs, releaseId: string, job: Job) {
  const { signal } = job;
  const progress = createProgress(job, needs.now);
  const scratchFolder = `${releaseFolder(releaseId)}/scratch`;
  /** What could not be read, in words, and the file that it is in. */
  const unreadable = new Map<string, string>();

  /**
   * Gives null, and notes the name, when a file cannot be read at the second try either. An interruption is no fault
   * of the file, so it uses up no try.
   */
  async function attempt<Result>(
    uri: string,
    name: string,
    work: () => Promise<Result>,
  ): Promise<Result | null> {
    for (let failures = 0, interruptions = 0; failures < 2;) {
      try {
        return await work();
      } catch (error) {
        if (signal.aborted || error instanceof DiskFullError) throw error;
        if (error instanceof DecodingInterrupted) {
          if (++interruptions > MOST_INTERRUPTIONS) throw error;
          continue;
        }
        if (!(error instanceof UserError)) needs.diagnostics.report(error);
        // Once a wait has not helped, the rest of a damaged file is not waited for.
        if (++failures === 1 && unreadable.size === 0)
          await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      }
    }
    unreadable.set(name, uri);
    return null;
  }

  const isReadable = (uri: string) => ![...unreadable.values()].includes(uri);

  return {
    ...needs,
    ...createPacer(needs.liveClass, signal, progress.showWaiting),
    releaseId,
    signal,
    progress,
    attempt,
    unreadable,
    isReadable,
    /** Emptied when the release is prepared. */
    scratchFolder,
    scratch: savedSteps(needs.files, scratchFolder),
    /** Steps that are deleted along with a video or a long audio file. Nothing is concluded for good from one that failed. */
    savedWith: (uri: string) => savedSteps(needs.files, `${uri}.steps`, () => isReadable(uri)),
  };
}

export type Preparation = ReturnType<typeof createPreparation>;
