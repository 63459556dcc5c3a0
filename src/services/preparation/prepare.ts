import { moveNotesToBeats } from '../../core/analysis/beat/lines';
import type { ChoreoLine, Release, ReleaseTrack } from '../../types/release';
import { sumOf } from '../../utils/numbers';
import type { Preparation } from './job';
import { openLongFile, type LongFile } from './longFile';
import { placementOf, placeTracks } from './placing';
import { isVideoOnly, splitTracks } from './splitting';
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

async function analyse(job: Preparation, release: Release): Promise<Release> {
  const video = release.videoUri === null ? null : await openLongFile(job, release.videoUri, 'video');
  const opened = isVideoOnly(release) ? [video] : [];
  for (const uri of release.mixUris) opened.push(await openLongFile(job, uri, 'mix'));
  const sources = opened.flatMap((file) => (file?.streams.length ? [file] : []));
  job.progress.plan(costsOf(release, video, sources));

  const split = sources.length > 0 ? await splitTracks(job, release, sources) : release.tracks;
  const library = job.db.tables.getState().tracks;
  const audio = split.map(({ trackId }) => library.get(trackId ?? ''));
  const grids = await findBeats(
    job,
    audio.flatMap((track) => (track?.missing === false ? [track] : [])),
    video !== null,
  );
  const decodable = audio.map((track) => (track && grids.has(track.id) ? track : undefined));
  const placements = video && (await placeTracks(job, video, split, decodable));

  const notes = split.map((track) => ({ ...printedLinesOf(track), grid: grids.get(track.trackId ?? '') }));
  const moved = await job.run(moveNotesToBeats(notes));
  const tracks = split.map((track, index) => ({
    ...track,
    ...(placements?.[index] ?? placementOf(null)),
    lines: [...notes[index].missed, ...moved[index]],
    onBeat: notes[index].grid?.sure ?? false,
  }));
  return { ...release, tracks, musicOnlyStream: video?.musicOnlyStream ?? null, prepared: true };
}

/** Parts that were cut before and now are cut otherwise, unless the user has put them in a playlist. */
function outdatedCuts(job: Preparation, before: Release): string[] {
  const { releases, playlists } = job.db.tables.getState();
  const users = [
    ...[...releases.values()].flatMap(({ tracks }) => tracks),
    ...[...playlists.values()].flatMap(({ entries }) => entries),
  ];
  const used = new Set(users.map(({ trackId }) => trackId));
  return before.tracks.flatMap(({ cutFrom, trackId }) =>
    cutFrom && trackId && !used.has(trackId) ? [trackId] : [],
  );
}

/** Goes round again, on its saved steps, if the release was changed meanwhile. */
export async function prepare(job: Preparation): Promise<void> {
  for (;;) {
    const release = job.db.tables.getState().releases.get(job.releaseId);
    if (!release || release.prepared) return;
    const analysed = await analyse(job, release);
    await job.files.remove(job.scratchFolder);
    await job.pause();
    await job.releases.update(release.id, (stored) => (stored === release ? analysed : stored));
    const outdated = outdatedCuts(job, release);
    if (outdated.length > 0) await job.library.removeTracks(outdated);
  }
}
