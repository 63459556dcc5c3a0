import { releaseFolder } from '../../core/release/identity';
import type { Job } from '../../types/job';
import { UserError } from '../../utils/errors';
import { DiskFullError } from '../../utils/transfer';
import type { ClassService } from '../class';
import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import type { Jobs } from '../jobs';
import { createPacer } from '../jobs/pacer';
import type { LibraryService } from '../library';
import type { ReleaseService } from '../releases';
import { createProgress } from './progress';
import { savedSteps } from './savedSteps';

export interface Needs extends Pick<CommonNeeds, 'db' | 'files' | 'decoder' | 'notify' | 'now'> {
  library: Pick<LibraryService, 'addFile' | 'removeTracks'>;
  releases: Pick<ReleaseService, 'update'>;
  liveClass: Pick<ClassService, 'isRunning' | 'whenIdle'>;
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
   * Gives null, and notes the name, when a file cannot be read. It tries twice, since a phone takes the decoder
   * away from an app that goes to the background.
   */
  async function attempt<Result>(
    uri: string,
    name: string,
    work: () => Promise<Result>,
    tries = 2,
  ): Promise<Result | null> {
    try {
      return await work();
    } catch (error) {
      if (signal.aborted || error instanceof DiskFullError) throw error;
      if (tries > 1) return attempt(uri, name, work, tries - 1);
      if (!(error instanceof UserError)) needs.diagnostics.report(error);
      unreadable.set(name, uri);
      return null;
    }
  }

  return {
    ...needs,
    ...createPacer(needs.liveClass, signal, progress.showWaiting),
    releaseId,
    signal,
    progress,
    attempt,
    unreadable,
    /** Emptied when the release is prepared. */
    scratchFolder,
    scratch: savedSteps(needs.files, scratchFolder),
    saved: savedSteps(needs.files, `${releaseFolder(releaseId)}/steps`),
    /** Steps that are deleted along with a video or a long audio file. Nothing is concluded for good from one that failed. */
    savedWith: (uri: string) =>
      savedSteps(needs.files, `${uri}.steps`, () => ![...unreadable.values()].includes(uri)),
  };
}

export type Preparation = ReturnType<typeof createPreparation>;
