import { releaseFolder } from '../../core/release/identity';
import type { Job } from '../../types/job';
import { tryTwice } from '../analysis/tryTwice';
import type { ClassService } from '../class';
import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import type { Jobs } from '../jobs';
import { createPacer } from '../jobs/pacer';
import type { LibraryService } from '../library';
import { createProgress } from './progress';
import { savedSteps } from './savedSteps';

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

  /** Gives null, and notes `name`, when the file at `uri` cannot be read. */
  async function attempt<Result>(uri: string, name: string, work: () => Promise<Result>) {
    // Once a wait has not helped, the rest of a damaged file is not waited for.
    const retryAfterMs = unreadable.size > 0 ? 0 : undefined;
    const result = await tryTwice(work, { signal, diagnostics: needs.diagnostics, retryAfterMs });
    if (result === null) unreadable.set(name, uri);
    return result;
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
    /** Steps that are deleted along with a long file. Findings are not saved once part of it has failed to decode. */
    savedWith: (uri: string) => savedSteps(needs.files, `${uri}.steps`, () => isReadable(uri)),
  };
}

export type Preparation = ReturnType<typeof createPreparation>;
