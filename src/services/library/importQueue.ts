import { createStore } from 'zustand/vanilla';
import { LIMITS } from '../../types/limits';
import type { IncomingFile } from '../../types/files';
import type { Admission, ImportReport, Refusal } from '../../types/library';
import type { TrackSource } from '../../types/track';
import { UserError } from '../../utils/errors';
import { createSerialQueue } from '../../utils/serial';
import { counted } from '../../utils/text';
import type { Intake } from './intake';

/** Files in hand at once, so that one is parsed while others wait for the disk. */
const LANES = 3;
const SMALLEST_STEP = 0.01;

const STARTED: ImportReport = {
  total: 0,
  done: 0,
  added: 0,
  known: 0,
  restored: 0,
  refusals: [],
  state: 'running',
};

/** Imports that the Library shows. Files handed in while one runs join it. */
export function createImportQueue(addFile: Intake['addFile'], onEnd: (report: ImportReport) => void) {
  const importReport = createStore<ImportReport | null>(() => null);
  const lanes = Array.from({ length: LANES }, createSerialQueue);
  const batches = new Set<AbortController>();
  let turn = 0;

  const update = (change: (report: ImportReport) => Partial<ImportReport>) =>
    importReport.setState((report) => report && change(report));

  async function importOne(file: IncomingFile, source: TrackSource, signal: AbortSignal) {
    if (signal.aborted) return [];
    let shown = 0;
    function onProgress(fraction: number) {
      if (fraction - shown < SMALLEST_STEP * (importReport.getState()?.total ?? 0)) return;
      update(({ done }) => ({ done: done + fraction - shown }));
      shown = fraction;
    }
    const result = await addFile(file, { source, signal, onProgress }).catch(() => null);
    if (!result) return [];
    update((report) => ({
      done: report.done + 1 - shown,
      ...(result.kind === 'refused'
        ? { refusals: [...report.refusals, result] }
        : { [result.kind]: report[result.kind] + 1 }),
    }));
    return [result];
  }

  return {
    importReport,

    /** Resolves once every file is dealt with. After a cancel, those not yet in have no result. */
    async importFiles(incoming: IncomingFile[], source: TrackSource): Promise<(Admission | Refusal)[]> {
      if (incoming.length === 0) return [];
      if (incoming.length > LIMITS.filesPerImport) {
        throw new UserError(
          `One import takes at most ${counted(LIMITS.filesPerImport, 'file')}. Choose fewer.`,
        );
      }
      if (batches.size === 0) importReport.setState(STARTED, true);
      const batch = new AbortController();
      batches.add(batch);
      update(({ total }) => ({ total: total + incoming.length }));

      const results = await Promise.all(
        incoming.map((file) => lanes[turn++ % LANES](() => importOne(file, source, batch.signal))),
      );
      batches.delete(batch);
      if (batches.size === 0) update(() => ({ state: batch.signal.aborted ? 'cancelled' : 'finished' }));
      const report = importReport.getState();
      if (report && report.state !== 'running') onEnd(report);
      return results.flat();
    },

    /** Tracks that are already in stay. */
    cancelImport: () => batches.forEach((batch) => batch.abort()),

    dismissReport() {
      if (batches.size === 0) importReport.setState(null, true);
    },
  };
}
