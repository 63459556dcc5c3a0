import { releaseFolder, RELEASES_FOLDER, STAGING_FOLDER } from '../../core/release/identity';
import { newId } from '../../utils/ids';
import type { Needs } from './needs';

/** A release's large files, and those on their way in. A folder is locked while it is in use. */
export function createStorage({ files, library, diagnostics }: Needs) {
  const report = (error: unknown) => diagnostics.report(error);

  async function sweep() {
    for (const name of await files.list(STAGING_FOLDER)) {
      const path = `${STAGING_FOLDER}/${name}`;
      // Not awaited: an import in another tab may hold its folder for a long time.
      files.withLock(path, 'exclusive', () => files.remove(path)).catch(report);
    }
  }

  return {
    whileChanging: <T>(releaseId: string, work: () => Promise<T>) =>
      files.withLock(releaseFolder(releaseId), 'exclusive', work),

    /** Removes the large files that `putRelease` has replaced. What cannot go now goes at the next start. */
    removeReplaced: () => library.removeLeftovers((path) => path.startsWith(RELEASES_FOLDER)).catch(report),

    /** Removes what was being unpacked or downloaded when the app was killed. */
    sweep: () => sweep().catch(report),

    /** The folders of one import, safe from other tabs' sweeps until they are given up and removed. */
    claimStaging() {
      const held = new Map<string, Promise<void>>();
      let letGo = () => {};
      const givenUp = new Promise<void>((resolve) => (letGo = resolve));

      /** Takes over the folder in which a file was staged. */
      function hold(path: string): string {
        const folder = path.split('/', 2).join('/');
        if (!held.has(folder)) {
          held.set(
            folder,
            files.withLock(folder, 'exclusive', () => givenUp.then(() => files.remove(folder))).catch(report),
          );
        }
        return folder;
      }
      return {
        hold,
        folder: hold(`${STAGING_FOLDER}/${newId()}`),
        giveUp() {
          letGo();
          return Promise.all(held.values());
        },
      };
    },
  };
}

export type ReleaseStorage = ReturnType<typeof createStorage>;
