import { createStore } from 'zustand/vanilla';
import { joinPath, lastNameOf } from '../../core/cloud/paths';
import { sizeText } from '../../core/cloud/sizeText';
import { Unfit } from '../../core/library/refusals';
import { importSummary, NOTHING_IMPORTED, withResult } from '../../core/library/summary';
import { LIMITS } from '../../types/limits';
import { STAGING_FOLDER } from '../../core/release/identity';
import type { CloudStore } from '../../ports/cloud';
import type { CloudChoice } from '../../types/cloud';
import type { Job, JobKind, JobOrder, JobOutcome } from '../../types/job';
import type { Refusal } from '../../types/library';
import { UserError } from '../../utils/errors';
import { newId } from '../../utils/ids';
import { sumOf } from '../../utils/numbers';
import { counted, listText } from '../../utils/text';
import { DiskFullError, throwIfAborted } from '../../utils/transfer';
import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import type { Jobs } from '../jobs';
import type { LibraryService } from '../library';
import { refusalFor } from '../library/failures';
import type { ReleaseService } from '../releases';
import { filesAmong, refuseItem, type FoundFile } from './contents';

const DOWNLOADS = 'downloads';
const MOST_NAMED = 3;

export type ImportNeeds = Pick<CommonNeeds, 'files' | 'notify'> & {
  library: Pick<LibraryService, 'addFile'>;
  releases: Pick<ReleaseService, 'read'>;
  diagnostics: Pick<Diagnostics, 'report'>;
  jobs: Pick<Jobs, 'run'>;
};

export function createImports({ files, library, releases, notify, diagnostics, jobs }: ImportNeeds) {
  /** How the last download of each kind ended, with the files that it left out. */
  const outcomes = createStore<Partial<Record<JobKind, JobOutcome<Refusal[]>>>>(() => ({}));

  async function run(order: JobOrder, work: (job: Job) => Promise<Refusal[]>) {
    outcomes.setState({ [order.kind]: undefined });
    const outcome = await jobs.run(order, (job) => {
      job.report({ step: 'Reading the folders', fraction: 0 });
      return work(job);
    });
    outcomes.setState({ [order.kind]: outcome });
    return outcome;
  }

  // What a kill left behind. The lock waits for another tab's import.
  files.withLock(DOWNLOADS, 'exclusive', () => files.remove(DOWNLOADS)).catch(diagnostics.report);

  /** Gives a function that downloads the next of `found`, and reports progress through them all. */
  function downloaderOf(store: CloudStore, found: FoundFile[], { signal, report }: Job) {
    const totalBytes = sumOf(found, ({ size }) => size);
    let number = 0;
    let bytesBefore = 0;
    return async ({ name, folder, size, path }: FoundFile, destination: string) => {
      throwIfAborted(signal);
      const [step, from] = [`File ${++number} of ${found.length}`, bytesBefore];
      bytesBefore += size;
      function onProgress(bytes: number) {
        const detail = `${sizeText(from + bytes)} of ${sizeText(totalBytes)} · ${name}`;
        report({ step, detail, fraction: (from + bytes) / (totalBytes || 1) });
      }
      onProgress(0);
      await store.download(path, destination, { signal, onProgress });
      return { ...(await files.asIncoming(destination)), name, folder };
    };
  }

  /** One file at a time, so little spare space is needed and a failure keeps the tracks before it. */
  async function importMusic(store: CloudStore, { source, items }: CloudChoice, job: Job) {
    const { signal } = job;
    const { found, refusals } = await filesAmong(store, items, {
      purpose: 'music',
      limit: LIMITS.filesPerImport,
      signal,
    });
    const fitting = found.filter(({ size }) => size <= LIMITS.audioBytes);
    let report = found
      .filter(({ size }) => size > LIMITS.audioBytes)
      .map(({ name }) => refusalFor(name, new Unfit('too-large')))
      .concat(refusals)
      .reduce(withResult, NOTHING_IMPORTED);
    const download = downloaderOf(store, fitting, job);

    async function importOne(file: FoundFile) {
      const path = `${DOWNLOADS}/${newId()}`;
      try {
        return await library.addFile(await download(file, path), { source, signal });
      } catch (error) {
        return refuseItem(file)(error);
      } finally {
        await files.remove(path);
      }
    }

    try {
      for (const file of fitting) {
        const result = await files.withLock(DOWNLOADS, 'shared', () => importOne(file));
        if (result.kind === 'refused' && result.reason === 'disk-full') throw new DiskFullError();
        report = withResult(report, result);
      }
      return report.refusals;
    } finally {
      if (report !== NOTHING_IMPORTED) notify(importSummary(report, { cancelled: signal.aborted }));
    }
  }

  /** Ends once the release service has the files. It shows them for review, and removes them afterwards. */
  async function fetchRelease(store: CloudStore, choice: CloudChoice, job: Job, releaseId?: string) {
    const { source, items, folder } = choice;
    const { signal } = job;
    const { found, refusals } = await filesAmong(store, items, {
      purpose: 'release',
      limit: LIMITS.releaseFiles,
      signal,
    });
    if (sumOf(found, ({ size }) => size) > LIMITS.releaseBytes) {
      throw new UserError(
        `A release can be at most ${LIMITS.releaseBytes / 1024 ** 3} GB. Choose fewer files.`,
      );
    }
    // Loose files take the name of the folder they are in, which often names the release.
    const top = items.every(({ isFolder }) => isFolder) ? '' : lastNameOf(folder);
    const download = downloaderOf(store, found, job);
    const staging = `${STAGING_FOLDER}/${newId()}`;
    // The lock keeps another tab's sweep away.
    await files.withLock(staging, 'exclusive', async () => {
      try {
        const staged = [];
        for (const file of found) {
          // iOS tells a file's kind by its extension. The rest of a remote name stays out of the path.
          const path: string = `${staging}/${staged.length}${/\.\w{1,5}$/.exec(file.name)?.[0] ?? ''}`;
          const result = await download(file, path).catch(refuseItem(file));
          if ('reason' in result) refusals.push(result);
          else staged.push({ ...result, folder: joinPath(top, file.folder), path });
        }
        throwIfAborted(signal);
        if (staged.length === 0) throw new UserError(`${refusals[0].fileName}: ${refusals[0].message}`);
        void releases.read(staged, { releaseId, source });
      } catch (error) {
        await files.remove(staging);
        throw error;
      }
    });
    // The user may have left the screen that lists them, and the review knows nothing of them.
    if (refusals.length > 0) {
      const names = refusals.map(({ fileName }) => fileName);
      const detail = listText(names, MOST_NAMED);
      notify({ tone: 'info', title: `${counted(refusals.length, 'file')} not downloaded`, detail });
    }
    return refusals;
  }

  return {
    outcomes,
    importMusic: (store: CloudStore, choice: CloudChoice) =>
      run({ kind: 'musicDownload', title: 'Downloading music' }, (job) => importMusic(store, choice, job)),
    fetchRelease: (store: CloudStore, choice: CloudChoice, releaseId?: string) =>
      run({ kind: 'releaseDownload', title: 'Downloading a release', releaseId }, (job) =>
        fetchRelease(store, choice, job, releaseId),
      ),
  };
}
