import type { CommonNeeds } from '../needs';
import type { Jobs } from '../jobs';
import { createCorrections } from './corrections';
import { createImportQueue } from './importQueue';
import { createIntake } from './intake';
import { createFileChecks } from './missingFiles';
import { createRemoval, type RemovalNeeds } from './removal';
import { createTrackFiles } from './trackFiles';

type Needs = RemovalNeeds &
  Pick<CommonNeeds, 'records' | 'picker' | 'sha256' | 'canPlay' | 'notify'> & {
    jobs: Pick<Jobs, 'run'>;
  };

export function createLibraryService(needs: Needs) {
  const { files, picker, diagnostics } = needs;
  const trackFiles = createTrackFiles(needs);
  const intake = createIntake(needs, trackFiles);
  // Only at the start: later, a class may be playing the file that a track had before it was relinked.
  trackFiles.removeLeftovers().catch(diagnostics.report);
  return {
    ...intake,
    ...createImportQueue(needs, intake.addFile),
    ...createCorrections(needs),
    ...createFileChecks(needs),
    ...createRemoval(needs, trackFiles),
    removeUnused: trackFiles.removeUnused,
    removeLeftovers: trackFiles.removeLeftovers,
    takeFiles: trackFiles.takeFiles,
    pickMusic: () => picker.pickFiles('audio'),
    uriOf: (path: string) => files.uriOf(path),
  };
}

export type LibraryService = ReturnType<typeof createLibraryService>;
