import { savedPlan } from '../class/resume';
import type { CommonNeeds } from '../needs';
import type { Jobs } from '../jobs';
import { createCorrections } from './corrections';
import { createImportQueue } from './importQueue';
import { createIntake } from './intake';
import { createFileChecks } from './missingFiles';
import { createTrackRemoval, type TrackRemovalNeeds } from './removal';
import { createTrackFiles, pathsOf } from './trackFiles';

type Needs = TrackRemovalNeeds &
  Pick<CommonNeeds, 'records' | 'picker' | 'sha256' | 'canPlay' | 'notify'> & {
    jobs: Pick<Jobs, 'run'>;
  };

export function createLibraryService(needs: Needs) {
  const { files, picker, preferences, diagnostics } = needs;
  const trackFiles = createTrackFiles(needs);
  const intake = createIntake(needs, trackFiles);
  // A class may still need the file that a track had before it was relinked or cut again.
  savedPlan(preferences)
    .then((plan) => trackFiles.removeLeftovers((path) => !plan?.order.flatMap(pathsOf).includes(path)))
    .catch(diagnostics.report);
  return {
    ...intake,
    ...createImportQueue(needs, intake.addFile),
    ...createCorrections(needs),
    ...createFileChecks(needs),
    ...createTrackRemoval(needs, trackFiles),
    removeUnused: trackFiles.removeUnused,
    removeLeftovers: trackFiles.removeLeftovers,
    takeFiles: trackFiles.takeFiles,
    pickMusic: () => picker.pickFiles('audio'),
    uriOf: (path: string) => files.uriOf(path),
  };
}

export type LibraryService = ReturnType<typeof createLibraryService>;
