import type { Tables } from '../../types/records';
import type { Release } from '../../types/release';
import { cutParts, isOldPart, trackIdOf, type PartFile } from './cutting';
import { openLongFiles } from './longFile';
import { locateParts } from './parts';
import type { Preparation } from './preparation';
import { storeWithParts } from './splitting';

/** Whether the release has parts that repeat a moment of each other, and the long file that they came from. */
export function hasOldParts({ tracks, videoUri, lacksMix }: Release, library: Tables['tracks']): boolean {
  const parts = tracks.filter(
    ({ cutFrom }) => (cutFrom === 'mix' && !lacksMix) || (cutFrom === 'video' && videoUri),
  );
  return parts.flatMap(({ trackId }) => library.get(trackId ?? '') ?? []).filter(isOldPart).length > 1;
}

/** Each keeps its id and its 0:00, so only lengths change and nothing has to be analysed again. */
export async function cutOldPartsAgain(preparation: Preparation): Promise<void> {
  const { tracks: library, releases } = preparation.db.tables.getState();
  const release = releases.get(preparation.releaseId);
  if (!release) return;
  const cuts: PartFile[] = [];
  const { sources } = await openLongFiles(preparation, release);
  for (const file of await locateParts(preparation, release, sources)) {
    const held = [];
    for (const part of file.parts) {
      const id = await trackIdOf(preparation, file, part);
      if (library.has(id) && release.tracks.some(({ trackId }) => trackId === id)) held.push(part);
    }
    cuts.push(...(await cutParts(preparation, file, held, preparation.progress.of('splitting'))));
  }
  if (!cuts.some(({ waitsAt }) => waitsAt)) return;

  const tracks = release.tracks.map((track) => ({
    ...track,
    durationMs: cuts.find(({ id }) => id === track.trackId)?.durationMs ?? track.durationMs,
  }));
  await preparation.pause();
  // A class that can be resumed still names the old files.
  if (preparation.liveClass.resumeOffer.getState()) return;
  await storeWithParts(preparation, release, { ...release, tracks }, cuts);
  await preparation.files.remove(preparation.scratchFolder);
}
