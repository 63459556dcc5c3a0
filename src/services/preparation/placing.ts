import type { CounterRun } from '../../core/analysis/counter/runs';
import { choosePlaces, type Sought } from '../../core/analysis/placing/arrange';
import { hearTrack, sharpen, type Place } from '../../core/analysis/placing/hear';
import { gapsBetween, likelyStarts, placeUnheard } from '../../core/analysis/placing/leftovers';
import { trackRecording, videoRecording, type Recording } from '../../core/analysis/placing/peaks';
import { lengthOf } from '../../core/analysis/sound';
import type { Steps } from '../../core/analysis/steps';
import type { ReleaseTrack } from '../../types/release';
import type { Track } from '../../types/track';
import { readCounter } from './counter';
import type { Preparation } from './preparation';
import { silencesOf, soundOfStream, type LongFile } from './longFile';
import { withShares } from './progress';
import { quotedTitle, soundOfTrack } from './tracks';

type Placement = Pick<ReleaseTrack, 'videoStartMs' | 'videoRate' | 'videoSpans' | 'likelyStartMs'>;

export const placementOf = (place: Place | null, likelyStartMs: number | null = null): Placement => ({
  videoStartMs: place?.spans[0].videoStartMs ?? null,
  videoRate: place?.rate ?? 1,
  videoSpans: place?.spans ?? [],
  likelyStartMs,
});

/** Compares tracks with the video's sound, which is decoded only for a comparison not made before. */
function createListener(preparation: Preparation, video: LongFile) {
  let held: { stream: number; recording: Recording } | undefined;
  return <Result>(
    stream: number,
    track: Track,
    question: string,
    compare: (track: Recording, video: Recording) => Steps<Result>,
  ) =>
    preparation.attempt(track.fileUri, quotedTitle(track), () =>
      preparation.savedWith(video.uri).json(['heard', question, stream, track.fileUri], async () => {
        const wanted = await preparation.run(trackRecording(await soundOfTrack(preparation, track)));
        if (held?.stream !== stream) {
          held = undefined;
          const sound = await soundOfStream(preparation, video, stream);
          preparation.progress.of('placing')(0);
          held = { stream, recording: await preparation.run(videoRecording(sound)) };
        }
        return preparation.run(compare(wanted, held.recording));
      }),
    );
}

/**
 * The music comes first, since it is exact and needs no picture decoded. The counter is then read in what is left
 * of the video. `audio` holds each track's library track, if that can be decoded.
 */
export async function placeTracks(
  preparation: Preparation,
  video: LongFile,
  tracks: readonly ReleaseTrack[],
  audio: readonly (Track | undefined)[],
): Promise<Placement[]> {
  const listen = createListener(preparation, video);
  const streams = [...new Set([video.musicOnlyStream ?? [], video.streams].flat())];
  const known = tracks.map(({ cutFrom, videoRate, videoSpans }) =>
    cutFrom === 'video' && videoSpans.length > 0 ? { rate: videoRate, spans: videoSpans } : null,
  );
  const sought = tracks.map((track, index): Sought => ({
    durationMs: audio[index]?.durationMs ?? track.durationMs ?? 0,
    hearings: audio[index] ? [] : null,
  }));

  let places = known;
  for (const stream of streams) {
    const unplaced = audio.flatMap((track, index) =>
      track && !places[index] ? [{ track, ...sought[index] }] : [],
    );
    for (const [{ track, hearings }, report] of withShares(
      unplaced,
      (each) => each.durationMs,
      preparation.progress.of('placing'),
    )) {
      hearings?.push(...((await listen(stream, track, 'places', hearTrack)) ?? []));
      report(1);
    }
    places = choosePlaces(sought).map((place, index) => known[index] ?? place);
    if (stream === video.musicOnlyStream && places.some(Boolean)) break;
  }
  if (!places.includes(null)) return places.map((place) => placementOf(place));

  const shortestMs = Math.min(...sought.filter((_, index) => !places[index]).map((each) => each.durationMs));
  const gaps = gapsBetween(places, video.durationMs).filter((gap) => lengthOf(gap) >= shortestMs / 2);
  const runs: CounterRun[] = [];
  for (const [gap, report] of withShares(gaps, lengthOf, preparation.progress.of('counter'))) {
    runs.push(...(await readCounter(preparation, video, gap, report)));
  }
  const silences =
    runs.length > 0 && streams.length > 0 ? await silencesOf(preparation, video, streams[0]) : [];
  const counted = await preparation.run(
    placeUnheard(sought, places, { runs, silences, durationMs: video.durationMs }),
  );
  for (const [index, place] of counted.entries()) {
    const track = audio[index];
    const sharpened =
      place && track && streams.length > 0
        ? await listen(streams[0], track, JSON.stringify(place), (wanted, heard) =>
            sharpen(wanted, heard, place),
          )
        : null;
    places[index] ??= sharpened ?? place;
  }
  return likelyStarts(sought, places, runs, video.durationMs).map((likely, index) =>
    placementOf(places[index], likely),
  );
}
