import type { BeatGrid } from '../../core/analysis/beat';
import { moveLinesToBeats } from '../../core/analysis/beat/lines';
import type { ChoreoLine, Release, ReleaseTrack } from '../../types/release';
import type { Job } from './job';
import { musicOnlyStreamOf, openLongFile } from './longFile';
import { placementOf, placeTracks } from './placing';
import { findBeats } from './tracks';

function linesOf({ lines }: ReleaseTrack, grid: BeatGrid | undefined): ChoreoLine[] {
  const printed = lines.map((line) => ({ ...line, startMs: line.printedMs, resyncMs: null }));
  return grid ? moveLinesToBeats<ChoreoLine>(printed, grid) : printed;
}

async function analyse(job: Job, release: Release): Promise<Release> {
  const library = job.db.tables.getState().tracks;
  const withAudio = release.tracks.map((track) => {
    const audio = library.get(track.trackId ?? '');
    return { ...track, audio: audio?.missing ? undefined : audio };
  });
  const audio = withAudio.flatMap((track) => track.audio ?? []);
  const video = release.videoUri === null ? null : await openLongFile(job, release.videoUri, 'the video');
  const musicMs = audio.reduce((total, track) => total + track.durationMs, 0);
  job.progress.plan({ beat: 2 * musicMs, decoding: video?.durationMs ?? 0, placing: video ? musicMs : 0 });

  const grids = await findBeats(job, audio, video !== null);
  const musicOnlyStream = video && (await musicOnlyStreamOf(job, video));
  const placements = video && (await placeTracks(job, video, musicOnlyStream, withAudio));
  const tracks: ReleaseTrack[] = [];
  for (const [index, track] of release.tracks.entries()) {
    await job.pause();
    const lines = linesOf(track, grids.get(track.trackId ?? ''));
    tracks.push({ ...track, ...(placements?.[index] ?? placementOf(null)), lines });
  }
  return { ...release, tracks, musicOnlyStream, prepared: true };
}

/** Goes round again, on its saved steps, if the release was changed meanwhile. */
export async function prepare(job: Job): Promise<void> {
  for (;;) {
    const release = job.db.tables.getState().releases.get(job.releaseId);
    if (!release || release.prepared) return;
    const analysed = await analyse(job, release);
    await job.files.remove(job.scratchFolder);
    await job.pause();
    await job.releases.update(release.id, (stored) => (stored === release ? analysed : stored));
  }
}
