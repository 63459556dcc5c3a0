import { releaseFolder, RELEASES_FOLDER, STAGING_FOLDER } from '../../core/release/identity';
import type { Release } from '../../types/release';
import { newId } from '../../utils/ids';
import type { Needs } from './needs';

/** A release's large files, and those on their way in. A folder is locked while it is in use. */
export function createStorage({ db, files, records, diagnostics }: Needs) {
  const report = (error: unknown) => diagnostics.report(error);

  async function unusedPaths(releaseId: string, release: Release | undefined): Promise<string[]> {
    const folder = releaseFolder(releaseId);
    if (!release) return [folder];
    const large = (await files.list(folder)).filter((name) => /^(video|mix)-/.test(name));
    const used = [release.videoUri, ...release.mixUris];
    // What preparation keeps about a file is named after it.
    const isUsed = (path: string) => used.some((uri) => uri !== null && path.startsWith(uri));
    return large.map((name) => `${folder}/${name}`).filter((path) => !isUsed(path));
  }

  const whileChanging = <T>(releaseId: string, job: () => Promise<T>) =>
    files.withLock(releaseFolder(releaseId), 'exclusive', job);

  /** Removes what a release's record does not refer to. What cannot go now goes after the next start. */
  const tidy = (releaseId: string): Promise<void> =>
    whileChanging(releaseId, async () => {
      // From the store itself, since news of another tab's import may still be on its way.
      const release = ((await records.read('releases')) as Release[]).find(({ id }) => id === releaseId);
      for (const path of await unusedPaths(releaseId, release)) await files.remove(path);
    }).catch(report);

  async function sweep() {
    for (const name of await files.list(STAGING_FOLDER)) {
      const path = `${STAGING_FOLDER}/${name}`;
      // Not awaited: an import in another tab may hold its folder for a long time.
      files.withLock(path, 'exclusive', () => files.remove(path)).catch(report);
    }
    for (const id of await files.list(RELEASES_FOLDER)) {
      if ((await unusedPaths(id, db.tables.getState().releases.get(id))).length > 0) await tidy(id);
    }
  }

  return {
    whileChanging,
    tidy,

    /** Removes what an import or a delete left behind when the app was killed. */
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

export type Storage = ReturnType<typeof createStorage>;
