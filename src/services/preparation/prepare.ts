import { moveNotesToBeats } from '../../core/analysis/beat/lines';
import { roughStartsProblem, splittingProblem } from '../../core/release/parts';
import type { ChoreoLine, Release, ReleaseTrack } from '../../types/release';
import { sumOf } from '../../utils/numbers';
import type { Preparation } from './preparation';
import { openLongFiles, type LongFile } from './longFile';
import { placeTracks } from './placing';
import { splitTracks, storeWithParts } from './splitting';
import { findBeats } from './tracks';

function printedLinesOf({ lines, missedMs }: ReleaseTrack) {
  const printed = lines.map((line): ChoreoLine => ({
    ...line,
    startMs: line.printedMs - missedMs,
    resyncMs: null,
  }));
  const missed = printed.filter(({ startMs }) => startMs < 0).map((line) => ({ ...line, startMs: 0 }));
  return { missed, lines: printed.filter(({ startMs }) => startMs >= 0) };
}

/** In milliseconds of plain decoding, roughly. */
function costsOf({ tracks }: Release, video: LongFile | null, sources: LongFile[]) {
  const sourceMs = sumOf(sources, (file) => file.durationMs);
  const musicMs = Math.max(
    sourceMs,
    sumOf(tracks, (track) => (track.trackId && track.durationMs) || 0),
  );
  const searchedMs = video && !sources.includes(video) ? video.durationMs : 0;
  return {
    decoding: sourceMs + searchedMs,
    splitting: sourceMs / 2,
    beat: musicMs * 2,
    placing: searchedMs && musicMs / 2,
    counter: searchedMs / 4 || (video?.durationMs ?? 0) * 2,
  };
}

/** Finds each track's beat and its place in the video, and moves its lines to the beat. */
async function analyse(preparation: Preparation, tracks: ReleaseTrack[], video: LongFile | null) {
  const library = preparation.db.tables.getState().tracks;
  const audio = tracks.map(({ trackId }) => library.get(trackId ?? ''));
  const grids = await findBeats(
    preparation,
    audio.flatMap((track) => (track?.missing === false ? [track] : [])),
    video !== null,
  );
  const decodable = audio.map((track) => (track && grids.has(track.id) ? track : undefined));
  const placements = video && (await placeTracks(preparation, video, tracks, decodable));

  const notes = tracks.map((track) => ({ ...printedLinesOf(track), grid: grids.get(track.trackId ?? '') }));
  const moved = await preparation.run(moveNotesToBeats(notes));
  return tracks.map((track, index) => ({
    ...track,
    ...placements?.[index],
    lines: [...notes[index].missed, ...moved[index]],
    onBeat: notes[index].grid?.sure ?? false,
  }));
}

/** Null if there is nothing to cut. Parts that were cut before also stay when their file cannot be read now. */
async function splitIfSafe(preparation: Preparation, release: Release, sources: LongFile[]) {
  const split = sources.length > 0 ? await splitTracks(preparation, release, sources) : null;
  const isReadable = [...release.mixUris, ...sources.map(({ uri }) => uri)].every(preparation.isReadable);
  return isReadable || !release.tracks.some(({ cutFrom }) => cutFrom) ? split : null;
}

function problemOf({ unreadable }: Preparation, tracks: ReleaseTrack[], sources: LongFile[]) {
  if (unreadable.size > 0) return `This device could not decode ${[...unreadable.keys()].join(', ')}.`;
  if (sources.length === 0) return undefined;
  const file = { role: sources[0].role, durationMs: sumOf(sources, ({ durationMs }) => durationMs) };
  return [splittingProblem(tracks, file), roughStartsProblem(tracks)].filter(Boolean).join(' ') || undefined;
}

/** False if it has to go round again: new parts have gone into the library, or the release has been changed. */
async function goThrough(preparation: Preparation, release: Release): Promise<boolean> {
  const { files, scratchFolder, unreadable, progress, pause } = preparation;
  unreadable.clear();
  const { video, sources } = await openLongFiles(preparation, release);
  progress.plan(costsOf(release, video, sources));

  const { tracks = release.tracks, cuts = [] } = (await splitIfSafe(preparation, release, sources)) ?? {};
  if (cuts.some(({ waitsAt }) => waitsAt)) {
    await pause();
    await storeWithParts(preparation, release, { ...release, tracks }, cuts);
    return false;
  }
  const prepared: Release = {
    ...release,
    tracks: await analyse(preparation, tracks, video),
    musicOnlyStream: (video ?? release).musicOnlyStream,
    prepared: true,
    problem: problemOf(preparation, tracks, sources),
    failedTries: unreadable.size > 0 ? (release.failedTries ?? 0) + 1 : 0,
  };
  await files.remove(scratchFolder);
  await pause();
  return storeWithParts(preparation, release, prepared, cuts);
}

/** Each round starts from the top, and takes the results of the steps that are saved. */
export async function prepare(preparation: Preparation): Promise<void> {
  const { db, files, releaseId, scratchFolder } = preparation;
  for (;;) {
    const release = db.tables.getState().releases.get(releaseId);
    if (!release) return files.remove(scratchFolder);
    if (await goThrough(preparation, release)) return;
  }
}
