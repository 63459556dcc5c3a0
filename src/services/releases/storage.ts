import type { StagedFile } from '../../core/release/draft/types';
import { releaseFolder, RELEASES_FOLDER, STAGING_FOLDER } from '../../core/release/identity';
import type { Release } from '../../types/release';
import { derivedId, newId } from '../../utils/ids';
import { idFromHash } from '../library/fingerprint';
import type { Needs } from './needs';

const SAMPLES = 8;
const SAMPLE_BYTES = 64 * 1024;

/** A release's large files, and those on their way in. A folder is locked while it is in use. */
export function createStorage({ db, files, records, sha256, diagnostics }: Needs) {
  const report = (error: unknown) => diagnostics.report(error);

  async function unusedPaths(releaseId: string, release: Release | undefined): Promise<string[]> {
    const folder = releaseFolder(releaseId);
    if (!release) return [folder];
    const large = (await files.list(folder)).filter((name) => /^(video|mix)-/.test(name));
    const used = [release.videoUri, ...release.mixUris];
    return large.map((name) => `${folder}/${name}`).filter((path) => !used.includes(path));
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

    /** Named after its size and samples of its content, since hashing gigabytes would double the wait. */
    async pathFor(releaseId: string, role: 'video' | 'mix', file: StagedFile): Promise<string> {
      const source = await files.open(file.path ?? file);
      try {
        const hashes: string[] = [];
        for (let sample = 0; sample < SAMPLES; sample++) {
          const offset = Math.floor((source.size * sample) / SAMPLES);
          hashes.push(idFromHash(await sha256(await source.read(offset, SAMPLE_BYTES))));
        }
        const extension = file.name.replace(/.*\./s, '').toLowerCase();
        return `${releaseFolder(releaseId)}/${role}-${derivedId(source.size, ...hashes)}.${extension}`;
      } finally {
        source.close();
      }
    },
  };
}

export type Storage = ReturnType<typeof createStorage>;
