import { choosePlaces, likelyStarts } from '../../core/analysis/placing/arrange';
import { hearTrack, type Hearing, type Place } from '../../core/analysis/placing/hear';
import { trackRecording, videoRecording, type Recording } from '../../core/analysis/placing/peaks';
import type { ReleaseTrack } from '../../types/release';
import type { Track } from '../../types/track';
import type { Job } from './job';
import { soundOfStream, type LongFile } from './longFile';
import { soundOfTrack, withShares } from './tracks';

export type Placement = Pick<ReleaseTrack, 'videoStartMs' | 'videoRate' | 'videoSpans' | 'likelyStartMs'>;

export const placementOf = (place: Place | null, likelyStartMs: number | null = null): Placement => ({
  videoStartMs: place?.spans[0].videoStartMs ?? null,
  videoRate: place?.rate ?? 1,
  videoSpans: place?.spans ?? [],
  likelyStartMs,
});

/** By library track. The stream is decoded only if some track has not been looked for in it before. */
async function listenFor(job: Job, video: LongFile, stream: number, tracks: Track[]) {
  let recording: Recording | undefined;
  const hearings = new Map<string, Hearing[]>();
  for (const [track, from, to] of withShares(tracks)) {
    const report = job.progress.of('placing', from, to);
    const found = await job.attempt(`“${track.title}”`, () =>
      job.savedWith(video.uri).json(['hearings', stream, track.fileUri], async () => {
        recording ??= await job.run(
          videoRecording(await soundOfStream(job, video, stream, job.progress.of('decoding'))),
        );
        report(0);
        const wanted = await job.run(trackRecording(await soundOfTrack(job, track)));
        report(0.3);
        return job.run(hearTrack(wanted, recording));
      }),
    );
    report(1);
    hearings.set(track.id, found ?? []);
  }
  return hearings;
}

export async function placeTracks(
  job: Job,
  video: LongFile,
  musicOnlyStream: number | null,
  tracks: readonly (ReleaseTrack & { audio: Track | undefined })[],
): Promise<Placement[]> {
  const sought = tracks.map(({ audio, durationMs }) => ({
    audio,
    durationMs: audio?.durationMs ?? durationMs ?? 0,
    hearings: [] as Hearing[],
  }));
  let places = choosePlaces(sought);
  for (const stream of musicOnlyStream === null ? video.streams : [musicOnlyStream]) {
    const unplaced = sought.flatMap(({ audio }, index) => (audio && !places[index] ? [audio] : []));
    const heard = await listenFor(job, video, stream, unplaced);
    for (const { audio, hearings } of sought) hearings.push(...(heard.get(audio?.id ?? '') ?? []));
    places = choosePlaces(sought);
  }
  const likely = likelyStarts(
    sought.map(({ durationMs }, index) => ({ durationMs, place: places[index] })),
    [],
    video.durationMs,
  );
  return places.map((place, index) => placementOf(place, likely[index]));
}
