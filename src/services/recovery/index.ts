import { createStore } from 'zustand/vanilla';
import { releaseFolder } from '../../core/release/identity';
import { largeFilesOf, ownerIdOf, withSteps } from '../../core/release/largeFiles';
import { counted } from '../../utils/text';
import type { Jobs } from '../jobs';
import type { LibraryService } from '../library';
import { COVERS, pathsIn } from '../library/trackFiles';
import type { CommonNeeds } from '../needs';
import { countOf, findUnlisted, NOTHING_UNLISTED, stillUnlisted } from './search';
import { keepSpareBackup, type SpareBackupNeeds } from './spareBackup';
import { keepSpares, removeSpare, type SpareNeeds } from './spares';
import { takeBack, type TakeBackNeeds } from './takeBack';

type Needs = TakeBackNeeds &
  SpareNeeds &
  SpareBackupNeeds &
  Pick<CommonNeeds, 'notify'> & {
    library: Pick<LibraryService, 'removeUnused'>;
    jobs: Pick<Jobs, 'run'>;
  };

/** Offers back the music and releases whose records a damaged database has lost. */
export function createRecoveryService(needs: Needs) {
  const { db, files, library, jobs, notify, diagnostics } = needs;
  const unlisted = createStore(() => NOTHING_UNLISTED);
  const completeSpares = keepSpares(needs);
  db.tables.subscribe((tables) => {
    if (countOf(unlisted.getState()) > 0) unlisted.setState((found) => stillUnlisted(found, tables));
  });

  async function search() {
    unlisted.setState(await findUnlisted(needs));
    return unlisted.getState();
  }

  return {
    unlisted,
    keepSpareBackup: () => keepSpareBackup(needs),

    /** Looks for files without a record, and for records without a spare copy. */
    check: (): Promise<void> => search().then(completeSpares).catch(diagnostics.report),

    async takeBack(): Promise<void> {
      const outcome = await jobs.run(
        { kind: 'musicImport', title: 'Taking your files back in' },
        async (job) => takeBack(needs, await search(), job),
      );
      if (outcome.state !== 'done') return;
      const left = countOf(unlisted.getState());
      if (left === 0) notify({ tone: 'success', title: 'Your files are back' });
      else notify({ tone: 'error', title: `${counted(left, 'file')} could not be taken back in` });
    },

    async deleteUnlisted(): Promise<void> {
      const { tracks, releases, largeFiles } = unlisted.getState();
      const folders = [
        COVERS,
        ...[...releases.map(({ id }) => id), ...largeFiles.map(ownerIdOf)].map(releaseFolder),
      ];
      await library.removeUnused([
        ...(await Promise.all(folders.map((folder) => pathsIn(files, folder)))).flat(),
        ...releases.flatMap(largeFilesOf).flatMap(withSteps),
        ...tracks.map(({ fileUri }) => fileUri),
      ]);
      for (const { id } of tracks) await removeSpare(files, 'tracks', id);
      for (const { id } of releases) await removeSpare(files, 'releases', id);
      await search();
    },
  };
}
