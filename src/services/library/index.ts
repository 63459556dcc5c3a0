import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import type { Jobs } from '../jobs';
import { createImportQueue } from './importQueue';
import { createIntake } from './intake';
import { createTrackFiles } from './trackFiles';
import { createUpkeep } from './upkeep';

type Needs = Pick<CommonNeeds, 'db' | 'records' | 'files' | 'picker' | 'sha256' | 'canPlay' | 'notify'> & {
  diagnostics: Pick<Diagnostics, 'report'>;
  jobs: Pick<Jobs, 'run'>;
};

export function createLibraryService(needs: Needs) {
  const { files, picker, diagnostics } = needs;
  const trackFiles = createTrackFiles(needs);
  const intake = createIntake(needs, trackFiles);
  return {
    ...intake,
    ...createImportQueue(needs, intake.addFile),
    ...createUpkeep(needs, trackFiles, (error) => diagnostics.report(error)),
    pickMusic: () => picker.pickFiles('audio'),
    uriOf: (path: string) => files.uriOf(path),
  };
}

export type LibraryService = ReturnType<typeof createLibraryService>;
