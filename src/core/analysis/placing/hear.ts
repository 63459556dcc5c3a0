import type { VideoSpan } from '../../../types/release';
import { sumOf } from '../../../utils/numbers';
import { median } from '../median';
import { durationOf, lengthOf, type Sound, type Stretch } from '../sound';
import type { Steps } from '../steps';
import { fitAlignment } from './alignment';
import { isMatch, type Probe } from './confirm';
import { followGuesses } from './follow';
import { guessNear, guessPlaces } from './guesses';
import type { Recording } from './peaks';
import { createUnheardFinder } from './unheard';

/** A longer pause means that the song is played again, not edited. */
const LONGEST_PAUSE_MS = 45_000;
const SAME_SPAN_MS = 35;
/** Less than this is a snatch under the titles, not the track. */
const ENOUGH = { share: 0.35, ms: 60_000 };

export interface Place {
  rate: number;
  /** In the video's order. */
  spans: VideoSpan[];
}

/** One playing of a track in the video. */
export interface Hearing extends Place {
  /** How well the waveforms match. */
  strength: number;
  /** Where in the video they do. The spans also take in an opening and ending that cannot be heard. */
  heard: Stretch;
}

export const heldMs = ({ spans }: Place): number => sumOf(spans, lengthOf);

/** Joins the runs of one playing, and those of one span that a quiet passage has parted. */
function groupByPlaying(runs: Probe[][]): Probe[][][] {
  const playings: Probe[][][] = [];
  for (const run of runs) {
    const [playing, first] = [playings.at(-1), run[0]];
    const last = playing?.at(-1)?.at(-1);
    const pauseMs = first.videoMs - (last?.videoMs ?? NaN);
    const skippedMs = first.trackMs - (last?.trackMs ?? NaN);
    if (Math.abs(pauseMs - skippedMs) < SAME_SPAN_MS) playing?.at(-1)?.push(...run);
    else if (pauseMs < LONGEST_PAUSE_MS && first.trackMs > -skippedMs / 2) playing?.push(run);
    else playings.push([run]);
  }
  return playings;
}

function* describe(runs: Probe[][], track: Sound, video: Sound): Steps<Hearing> {
  const stretchOf = (run: Probe[]) => ({
    fromMs: Math.round(run[0].trackMs),
    toMs: Math.round(run[run.length - 1].trackMs),
  });
  const longest = runs.reduce((a, b) => (lengthOf(stretchOf(b)) > lengthOf(stretchOf(a)) ? b : a));
  const { rate } = fitAlignment(longest.filter(isMatch));
  const spans = runs.map((run) => ({
    ...stretchOf(run),
    videoStartMs: Math.round(fitAlignment(run.filter(isMatch), [rate]).startMs),
  }));
  const [first, last] = [spans[0], spans[spans.length - 1]];
  const reachOf = createUnheardFinder(track, video, rate);
  const probes = runs.flat();
  const matchedMs = probes.filter(isMatch).map(({ trackMs }) => Math.round(trackMs));
  first.fromMs = yield* reachOf(first, matchedMs[0], Math.max(0, -first.videoStartMs));
  last.toMs = yield* reachOf(last, matchedMs[matchedMs.length - 1], Math.floor(durationOf(track)));
  const heard = { fromMs: probes[0].videoMs, toMs: probes[probes.length - 1].videoMs };
  return { rate, spans, heard, strength: median(probes.map((probe) => probe.strength)) };
}

/** Every playing of the track in the video's sound. */
export function* hearTrack(track: Recording, video: Recording): Steps<Hearing[]> {
  const runs = yield* followGuesses(track.sound, video.sound, yield* guessPlaces(track, video));
  const hearings: Hearing[] = [];
  for (const playing of groupByPlaying(runs))
    hearings.push(yield* describe(playing, track.sound, video.sound));
  return hearings.filter(
    (hearing) => heldMs(hearing) >= Math.min(ENOUGH.ms, durationOf(track.sound) * ENOUGH.share),
  );
}

/** Makes exact a place that the counter gave, if any of the music can be heard there. */
export function* sharpen(track: Recording, video: Recording, place: Place): Steps<Place> {
  const [span] = place.spans;
  const runs = yield* followGuesses(track.sound, video.sound, [yield* guessNear(track, video, span)]);
  if (runs.length === 0) return place;
  const { startMs, rate } = fitAlignment(runs.flat().filter(isMatch));
  return { rate, spans: [{ ...span, videoStartMs: Math.round(startMs) }] };
}
