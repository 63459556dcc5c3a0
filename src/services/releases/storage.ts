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

    /** A folder for one import, safe from other tabs' sweeps until it is given up and removed. */
    claimStaging() {
      const folder = `${STAGING_FOLDER}/${newId()}`;
      let letGo = (_otherPaths: string[]) => {};
      const givenUp = new Promise<string[]>((resolve) => (letGo = resolve));
      const removed = files
        .withLock(folder, 'exclusive', async () => {
          for (const path of [...(await givenUp), folder]) await files.remove(path);
        })
        .catch(report);
      return {
        folder,
        giveUp(otherPaths: string[]) {
          letGo(otherPaths);
          return removed;
        },
      };
    },
  };
}

export type Storage = ReturnType<typeof createStorage>;
