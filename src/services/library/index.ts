import { importSummary } from '../../core/library/summary';
import type { Context } from '../context';
import type { Diagnostics } from '../diagnostics';
import { createImportQueue } from './importQueue';
import { createIntake } from './intake';
import { createShelf } from './shelf';
import { createUpkeep } from './upkeep';

type Needs = Pick<Context, 'db' | 'records' | 'files' | 'picker' | 'sha256' | 'canPlay' | 'notify'> & {
  diagnostics: Pick<Diagnostics, 'report'>;
};

export function createLibraryService(context: Needs) {
  const { files, picker, notify, diagnostics } = context;
  const shelf = createShelf(context);
  const intake = createIntake(context, shelf);
  return {
    ...intake,
    ...createImportQueue(intake.addFile, (report) => notify(importSummary(report))),
    ...createUpkeep(context, shelf, (error) => diagnostics.report(error)),
    pickMusic: () => picker.pickFiles('audio'),
    uriOf: (path: string) => files.uriOf(path),
  };
}

export type LibraryService = ReturnType<typeof createLibraryService>;
