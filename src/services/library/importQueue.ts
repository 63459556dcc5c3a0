import { createStore } from 'zustand/vanilla';
import { importSummary, NOTHING_IMPORTED, withResult } from '../../core/library/summary';
import { LIMITS } from '../../types/limits';
import type { IncomingFile } from '../../types/files';
import type { Job } from '../../types/job';
import type { Admission, ImportReport, Refusal } from '../../types/library';
import type { TrackSource } from '../../types/track';
import { UserError } from '../../utils/errors';
import { createSerialQueue } from '../../utils/serial';
import { counted } from '../../utils/text';
import type { Jobs } from '../jobs';
import type { CommonNeeds } from '../needs';
import type { Intake } from './intake';

/** Files in hand at once, so that one is parsed while others wait for the disk. */
const LANES = 4;

type Needs = Pick<CommonNeeds, 'notify'> & { jobs: Pick<Jobs, 'run'> };

/** Imports that the Library shows. Files handed in while one runs are counted and reported with it. */
export function createImportQueue({ jobs, notify }: Needs, addFile: Intake['addFile']) {
  const importReport = createStore<ImportReport>(() => NOTHING_IMPORTED);
  const lanes = Array.from({ length: LANES }, createSerialQueue);
  let batches = 0;
  /** `copied` counts a file that is on its way by the share of it that is in. */
  let count = { total: 0, finished: 0, copied: 0 };

  async function importOne(file: IncomingFile, source: TrackSource, { signal, report }: Job) {
    if (signal.aborted) return [];
    let share = 0;
    function onProgress(fraction: number) {
      count.copied += fraction - share;
      share = fraction;
      const { total, finished, copied } = count;
      report({ step: `Importing ${Math.min(total, finished + 1)} of ${total}`, fraction: copied / total });
    }
    onProgress(0);
    const result = await addFile(file, { source, signal, onProgress }).catch(() => null);
    if (!result) return [];
    count.finished++;
    onProgress(1);
    importReport.setState((before) => withResult(before, result));
    return [result];
  }

  return {
    /** Of the import that is running, or else the last one. */
    importReport,

    /** Resolves once every file is dealt with. After a cancel, tracks that are in stay, and the rest have no result. */
    async importFiles(incoming: IncomingFile[], source: TrackSource): Promise<(Admission | Refusal)[]> {
      if (incoming.length === 0) return [];
      if (incoming.length > LIMITS.filesPerImport) {
        throw new UserError(
          `One import takes at most ${counted(LIMITS.filesPerImport, 'file')}. Choose fewer.`,
        );
      }
      if (batches++ === 0) {
        count = { total: 0, finished: 0, copied: 0 };
        importReport.setState(NOTHING_IMPORTED);
      }
      count.total += incoming.length;

      const outcome = await jobs.run({ kind: 'musicImport', title: 'Importing music' }, (job) =>
        Promise.all(incoming.map((file, index) => lanes[index % LANES](() => importOne(file, source, job)))),
      );
      if (--batches === 0)
        notify(importSummary(importReport.getState(), { cancelled: count.finished < count.total }));
      return outcome.state === 'done' ? outcome.value.flat() : [];
    },

    dismissReport() {
      if (batches === 0) importReport.setState(NOTHING_IMPORTED);
    },
  };
}
