import { releaseFolder, RELEASES_FOLDER } from '../../core/release/identity';
import { largeFilesOf, roleOf, withoutVideo } from '../../core/release/largeFiles';
import type { Unlisted } from '../../types/library';
import type { Tables } from '../../types/records';
import type { Release } from '../../types/release';
import { idOfFile, pathsIn, TRACKS } from '../library/trackFiles';
import type { CommonNeeds } from '../needs';
import { readSpare, removeSpare, spareIds } from './spares';

type Needs = Pick<CommonNeeds, 'db' | 'files'>;

export const NOTHING_UNLISTED: Unlisted = { tracks: [], releases: [], largeFiles: [] };

export const countOf = ({ tracks, releases, largeFiles }: Unlisted): number =>
  tracks.length + releases.length + largeFiles.length;

/** Leaves out what the database knows of, whether as in use, on its way in or on its way out. */
export function stillUnlisted(found: Unlisted, tables: Tables): Unlisted {
  const releases = found.releases.filter(({ id }) => !tables.releases.has(id));
  // A release that was imported again may have come without the video that its spare record named.
  const largeFiles = new Set([...found.largeFiles, ...found.releases.flatMap(largeFilesOf)]);
  const known = new Set([
    ...[...tables.releases.values(), ...releases].flatMap(largeFilesOf),
    ...[...tables.unfinishedImports.values()].flatMap(({ paths }) => paths),
    ...tables.leftovers.keys(),
  ]);
  return {
    tracks: found.tracks.filter(({ id, fileUri }) => !tables.tracks.has(id) && !known.has(fileUri)),
    releases,
    largeFiles: [...largeFiles].filter((path) => !known.has(path)),
  };
}

/** A deletion removes files before records, so this also drops what was deleted since it was listed. */
async function present({ files }: Needs, paths: readonly string[]): Promise<string[]> {
  const sizes = await Promise.all(paths.map((path) => files.sizeOf(path)));
  return paths.filter((_, index) => sizes[index]);
}

async function findTracks(needs: Needs): Promise<Unlisted['tracks']> {
  const [paths, spared] = await Promise.all([pathsIn(needs.files, TRACKS), spareIds(needs.files, 'tracks')]);
  const { tracks } = needs.db.tables.getState();
  const used = new Set([...tracks.values()].map(({ fileUri }) => fileUri));
  const unused = await present(
    needs,
    paths.filter((path) => !used.has(path)),
  );
  const found = new Map(unused.map((path) => [idOfFile(path), path]));

  // A relinked track plays a file that is not named after it.
  for (const id of spared.filter((each) => !tracks.has(each) && !found.has(each))) {
    const fileUri = (await readSpare(needs.files, 'tracks', id))?.fileUri;
    if (!fileUri || !(await needs.files.sizeOf(fileUri))) await removeSpare(needs.files, 'tracks', id);
    else {
      found.set(id, fileUri);
      if (!spared.includes(idOfFile(fileUri))) found.delete(idOfFile(fileUri));
    }
  }
  return [...found].map(([id, fileUri]) => ({ id, fileUri }));
}

async function findReleases(needs: Needs): Promise<Release[]> {
  const found: Release[] = [];
  for (const id of await spareIds(needs.files, 'releases')) {
    const spare =
      !needs.db.tables.getState().releases.has(id) && (await readSpare(needs.files, 'releases', id));
    if (!spare) continue;
    const hasVideo = spare.videoUri !== null && (await needs.files.sizeOf(spare.videoUri));
    found.push({ ...(hasVideo ? spare : withoutVideo(spare)), mixUris: await present(needs, spare.mixUris) });
  }
  return found;
}

async function findLargeFiles(needs: Needs): Promise<string[]> {
  const ids = await needs.files.list(RELEASES_FOLDER);
  const paths = await Promise.all(ids.map((id) => pathsIn(needs.files, releaseFolder(id))));
  return present(needs, paths.flat().filter(roleOf));
}

export async function findUnlisted(needs: Needs): Promise<Unlisted> {
  const found = {
    tracks: await findTracks(needs),
    releases: await findReleases(needs),
    largeFiles: await findLargeFiles(needs),
  };
  return stillUnlisted(found, needs.db.tables.getState());
}
