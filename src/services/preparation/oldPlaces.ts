import type { Release } from '../../types/release';
import { openLongFiles } from './longFile';
import { placeTracks } from './placing';
import type { Preparation } from './preparation';
import { storeWithParts } from './splitting';

/** Version 1, which counted no failed tries, claimed a faint opening or ending even where the video is silent. */
export const hasOldPlaces = ({ failedTries, tracks }: Release): boolean =>
  failedTries === undefined &&
  tracks.some(({ trackId, cutFrom, videoSpans }) => trackId && cutFrom !== 'video' && videoSpans.length > 0);

/** Changes only how much of each track the video is said to hold. Starts and lines stay. */
export async function mendOldPlaces(preparation: Preparation): Promise<void> {
  const { tracks: library, releases } = preparation.db.tables.getState();
  const release = releases.get(preparation.releaseId);
  if (!release) return;
  const { video } = await openLongFiles(preparation, release);
  if (!video) return;
  const audio = release.tracks
    .map(({ trackId }) => library.get(trackId ?? ''))
    .map((track) => (track?.missing ? undefined : track));
  const places = await placeTracks(preparation, video, release.tracks, audio);
  const tracks = release.tracks.map((track, index) =>
    places[index].videoStartMs === track.videoStartMs ? { ...track, ...places[index] } : track,
  );
  await preparation.files.remove(preparation.scratchFolder);
  await storeWithParts(preparation, release, { ...release, tracks, failedTries: 0 }, []);
}
