import { groupsOf } from '../../utils/collections';
import { ownerIdOf, roleOf } from '../../core/release/largeFiles';
import { idForName, releaseNamed } from '../../core/release/changes/renamings';
import type { Batch } from '../../database/batch';
import type { Job } from '../../types/job';
import type { Unlisted } from '../../types/library';
import type { Tables } from '../../types/records';
import type { Release } from '../../types/release';
import { DiskFullError, throwIfAborted } from '../../utils/transfer';
import type { LibraryService } from '../library';
import type { CommonNeeds } from '../needs';
import { putRelease } from '../releases/records';
import { readSpare } from './spares';

const TRACKS_AT_ONCE = 50;

export type TakeBackNeeds = Pick<CommonNeeds, 'db' | 'files' | 'now'> & {
  library: Pick<LibraryService, 'adopt'>;
};

async function spareOf({ files }: TakeBackNeeds, { id, fileUri }: Unlisted['tracks'][number]) {
  const spare = await readSpare(files, 'tracks', id);
  if (!spare) return [];
  const hasCover = spare.coverUri && (await files.sizeOf(spare.coverUri));
  return { ...spare, fileUri, coverUri: hasCover ? spare.coverUri : null, missing: false };
}

async function takeBackTracks(needs: TakeBackNeeds, tracks: Unlisted['tracks'], { signal, report }: Job) {
  const { db, library } = needs;
  for (let from = 0; from < tracks.length; from += TRACKS_AT_ONCE) {
    const some = tracks.slice(from, from + TRACKS_AT_ONCE);
    const spares = (await Promise.all(some.map((track) => spareOf(needs, track)))).flat();
    await db.write((batch, tables) => {
      for (const spare of spares) if (!tables.tracks.has(spare.id)) batch.keep('tracks', spare);
    });

    for (const [index, { id, fileUri }] of some.entries()) {
      throwIfAborted(signal);
      const number = from + index + 1;
      report({ step: `Taking back ${number} of ${tracks.length}`, fraction: number / tracks.length });
      if (db.tables.getState().tracks.has(id)) continue;
      const result = await library.adopt(fileUri, `Recovered track ${number}`);
      if (result.kind === 'refused' && result.reason === 'disk-full') throw new DiskFullError();
    }
  }
}

function newRelease(tables: Tables, importedAt: string): Release {
  for (let number = 1; ; number++) {
    const name = { program: 'Recovered release', number: String(number) };
    if (releaseNamed(name, tables.releases)) continue;
    const contents = { videoUri: null, mixUris: [], tracks: [], formats: [], missingItems: [] };
    return {
      ...name,
      ...contents,
      id: idForName(name, tables),
      musicOnlyStream: null,
      prepared: false,
      importedAt,
    };
  }
}

/** Gives the files to the release whose folder they are in or, if it is gone or has a video, to a new one. */
function putLargeFiles(batch: Batch, tables: Tables, paths: string[], importedAt: string) {
  const video = paths.find((path) => roleOf(path) === 'video');
  const owner = tables.releases.get(ownerIdOf(paths[0]));
  const release = owner && !(video && owner.videoUri) ? owner : newRelease(tables, importedAt);
  putRelease(batch, tables, {
    ...release,
    videoUri: video ?? release.videoUri,
    mixUris: [...release.mixUris, ...paths.filter((path) => roleOf(path) === 'mix')],
    prepared: false,
  });
}

/** Records each file again: from its spare record, or else from what the file itself says. */
export async function takeBack(needs: TakeBackNeeds, { tracks, releases, largeFiles }: Unlisted, job: Job) {
  const { db, now } = needs;
  await takeBackTracks(needs, tracks, job);
  for (const release of releases) {
    await db.write((batch, tables) => tables.releases.has(release.id) || putRelease(batch, tables, release));
  }
  for (const paths of groupsOf(largeFiles, ownerIdOf)) {
    await db.write((batch, tables) => putLargeFiles(batch, tables, paths, new Date(now()).toISOString()));
  }
}
