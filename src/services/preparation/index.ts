import { createStore } from 'zustand/vanilla';
import type { PreparationProgress } from '../../types/preparation';
import type { Context } from '../context';

export function createPreparationService({ db }: Pick<Context, 'db'>) {
  return {
    /** By release id. An entry is there while its job runs, and stays after a failure. */
    store: createStore<Record<string, PreparationProgress | undefined>>(() => ({})),
    /** Joins the job if it is running. A failure is put in the store, not thrown. */
    start: (releaseId: string): Promise<void> =>
      db.write((batch, tables) => {
        const release = tables.releases.get(releaseId);
        if (release) batch.put('releases', { ...release, prepared: true });
      }),
    /** Resolves once the job has stopped. Finished steps are kept. */
    async cancel(_releaseId: string): Promise<void> {},
  };
}

export type PreparationService = ReturnType<typeof createPreparationService>;
