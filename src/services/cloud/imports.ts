import { failedAs } from '../../core/cloud/errors';
import { joinPath, lastNameOf } from '../../core/cloud/paths';
import { Unfit } from '../../core/library/refusals';
import { importSummary } from '../../core/library/summary';
import { LIMITS } from '../../types/limits';
import { STAGING_FOLDER } from '../../core/release/identity';
import type { CloudStore } from '../../ports/cloud';
import type { CloudChoice, DownloadProgress } from '../../types/cloud';
import type { ImportReport, Refusal } from '../../types/library';
import { UserError } from '../../utils/errors';
import { newId } from '../../utils/ids';
import { sumOf } from '../../utils/numbers';
import { DiskFullError, throwIfAborted } from '../../utils/transfer';
import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import type { LibraryService } from '../library';
import { refusalFor } from '../library/failures';
import type { ReleaseService } from '../releases';
import { filesAmong, type FoundFile } from './contents';

const DOWNLOADS = 'downloads';
const PROGRESS_STEPS = 500;

export type ImportNeeds = Pick<CommonNeeds, 'files' | 'notify'> & {
  library: Pick<LibraryService, 'addFile'>;
  releases: Pick<ReleaseService, 'read'>;
  diagnostics: Pick<Diagnostics, 'report'>;
};

export interface ImportJob extends CloudChoice {
  signal: AbortSignal;
  onProgress(progress: DownloadProgress): void;
}

export function createImports({ files, library, releases, notify, diagnostics }: ImportNeeds) {
  // What a kill left behind. The lock waits for another tab's import.
  files.withLock(DOWNLOADS, 'exclusive', () => files.remove(DOWNLOADS)).catch(diagnostics.report);

  /** Gives a function that downloads the next of `found`, and reports progress through them all. */
  function downloaderOf(store: CloudStore, found: FoundFile[], { signal, onProgress }: ImportJob) {
    const totalBytes = sumOf(found, ({ size }) => size);
    let number = 0;
    let bytesBefore = 0;
    return async ({ name, folder, size, path }: FoundFile, destination: string) => {
      throwIfAborted(signal);
      const progress = { name, number: ++number, count: found.length, bytes: bytesBefore, totalBytes };
      bytesBefore += size;
      let shown = 0;
      onProgress(progress);
      await store.download(path, destination, {
        signal,
        onProgress(bytes) {
          if (bytes < size && bytes - shown < totalBytes / PROGRESS_STEPS) return;
          shown = bytes;
          onProgress({ ...progress, bytes: progress.bytes + bytes });
        },
      });
      return { ...(await files.asIncoming(destination)), name, folder };
    };
  }

  /** One file at a time, so little spare space is needed and a failure keeps the tracks before it. */
  async function importMusic(store: CloudStore, job: ImportJob): Promise<Refusal[]> {
    const { signal, source } = job;
    const found = await filesAmong(store, job.items, {
      purpose: 'music',
      limit: LIMITS.filesPerImport,
      signal,
    });
    const fitting = found.filter(({ size }) => size <= LIMITS.audioBytes);
    const refusals = found
      .filter(({ size }) => size > LIMITS.audioBytes)
      .map(({ name }) => refusalFor(name, new Unfit('too-large')));
    const report: ImportReport = {
      total: found.length,
      done: refusals.length,
      added: 0,
      known: 0,
      restored: 0,
      refusals,
      state: 'finished',
    };
    const download = downloaderOf(store, fitting, job);

    async function importOne(file: FoundFile) {
      const path = `${DOWNLOADS}/${newId()}`;
      try {
        return await library.addFile(await download(file, path), { source, signal });
      } catch (error) {
        if (failedAs(error, 'not-found')) return refusalFor(file.name, error);
        throw error;
      } finally {
        await files.remove(path);
      }
    }

    try {
      for (const file of fitting) {
        const result = await files.withLock(DOWNLOADS, 'shared', () => importOne(file));
        if (result.kind !== 'refused') report[result.kind]++;
        else if (result.reason === 'disk-full') throw new DiskFullError();
        else refusals.push(result);
        report.done++;
      }
      return refusals;
    } finally {
      if (signal.aborted) report.state = 'cancelled';
      if (report.done > 0) notify(importSummary(report));
    }
  }

  /** Ends once the release service has the files. It shows them for review, and removes them afterwards. */
  async function fetchRelease(store: CloudStore, job: ImportJob, releaseId?: string): Promise<void> {
    const { signal, source, items } = job;
    const found = await filesAmong(store, items, { purpose: 'release', limit: LIMITS.releaseFiles, signal });
    if (sumOf(found, ({ size }) => size) > LIMITS.releaseBytes) {
      throw new UserError(
        `A release can be at most ${LIMITS.releaseBytes / 1024 ** 3} GB. Choose fewer files.`,
      );
    }
    // Loose files take the name of the folder they are in, which often names the release.
    const top = items.every(({ isFolder }) => isFolder) ? '' : lastNameOf(job.folder);
    const download = downloaderOf(store, found, job);
    const staging = `${STAGING_FOLDER}/${newId()}`;
    // The lock keeps another tab's sweep away.
    await files.withLock(staging, 'exclusive', async () => {
      try {
        const staged = [];
        for (const file of found) {
          // iOS tells a file's kind by its extension. The rest of a remote name stays out of the path.
          const path: string = `${staging}/${staged.length}${/\.\w{1,5}$/.exec(file.name)?.[0] ?? ''}`;
          staged.push({ ...(await download(file, path)), folder: joinPath(top, file.folder), path });
        }
        throwIfAborted(signal);
        void releases.read(staged, { releaseId, source });
      } catch (error) {
        await files.remove(staging);
        throw error;
      }
    });
  }

  return { importMusic, fetchRelease };
}
