import type { ListedLine } from '../../core/learning/resync';
import { noteProblem } from '../../core/playlist/validate';
import type { Database } from '../../database';
import type { Batch } from '../../database/batch';
import type { Correction } from '../../types/learning';
import type { Tables } from '../../types/records';
import { UserError } from '../../utils/errors';

type Corrected = Partial<Pick<Correction, 'startMs' | 'skipped'>>;

/** The user's own work on one release. Each `id` is a track's, a line's or a start's. */
export function createWork(db: Database, releaseId: string) {
  function correct(batch: Batch, { corrections }: Tables, id: string, changes: Corrected) {
    const before = corrections.get(id) ?? { id, releaseId, startMs: null, skipped: false };
    batch.author('corrections', { ...before, ...changes });
  }

  return {
    /** Pass only what changed, so that the rest does not overrule another device in sync. */
    edit: (id: string, { note, text, ...changes }: Corrected & { note?: string; text?: string | null }) =>
      db.write((batch, tables) => {
        const problem = noteProblem(note ?? '') ?? noteProblem(text ?? '');
        if (problem) throw new UserError(problem);
        if (note !== undefined) batch.author('notes', { id, releaseId, text: note });
        if (text !== undefined) batch.author('wordings', { id, releaseId, text });
        if (Object.keys(changes).length > 0) correct(batch, tables, id, changes);
      }),

    setLearned: (id: string, learned: boolean) =>
      db.write((batch) => batch.author('learned', { id, releaseId, learned })),

    accept: (mismatches: readonly ListedLine[]) =>
      db.write((batch, tables) => {
        for (const { line, musicMs } of mismatches) correct(batch, tables, line.id, { startMs: musicMs });
      }),
  };
}
