import type { VideoSpan } from '../../../types/release';
import { sumOf } from '../../../utils/numbers';
import { median } from '../median';
import { durationOf, lengthOf } from '../sound';
import type { Steps } from '../steps';
import { fitAlignment } from './alignment';
import { followGuesses, isMatch, type Probe } from './follow';
import { guessNear, guessPlaces } from './guesses';
import type { Recording } from './peaks';

/** A longer pause means that the song is played again, not edited. */
const LONGEST_PAUSE_MS = 45_000;
/** A quiet opening or a fade cannot be heard under a voice. */
const UNHEARD_EDGE_MS = 8000;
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
}

export const heldMs = ({ spans }: Place): number => sumOf(spans, lengthOf);

function groupByPlaying(runs: Probe[][]): Probe[][][] {
  const playings: Probe[][][] = [];
  let last: Probe | undefined;
  for (const run of runs) {
    const [first] = run;
    const goesOn =
      last && first.videoMs - last.videoMs < LONGEST_PAUSE_MS && first.trackMs > last.trackMs / 3;
    if (goesOn) playings[playings.length - 1].push(run);
    else playings.push([run]);
    last = run[run.length - 1];
  }
  return playings;
}

function describe(runs: Probe[][], durationMs: number): Hearing {
  const stretchOf = (run: Probe[]) => ({ fromMs: run[0].trackMs, toMs: run[run.length - 1].trackMs });
  const longest = runs.reduce((a, b) => (lengthOf(stretchOf(b)) > lengthOf(stretchOf(a)) ? b : a));
  const { rate } = fitAlignment(longest.filter(isMatch));
  const spans = runs.map((run) => {
    const { fromMs, toMs } = stretchOf(run);
    const videoStartMs = Math.round(fitAlignment(run.filter(isMatch), [rate]).startMs);
    return {
      fromMs: Math.round(run === runs[0] && fromMs < UNHEARD_EDGE_MS ? Math.max(0, -videoStartMs) : fromMs),
      toMs: Math.round(run === runs.at(-1) && toMs > durationMs - UNHEARD_EDGE_MS ? durationMs : toMs),
      videoStartMs,
    };
  });
  return { rate, spans, strength: median(runs.flat().map((probe) => probe.strength)) };
}

/** Every playing of the track in the video's sound. */
export function* hearTrack(track: Recording, video: Recording): Steps<Hearing[]> {
  const durationMs = durationOf(track.sound);
  const runs = yield* followGuesses(track.sound, video.sound, yield* guessPlaces(track, video));
  return groupByPlaying(runs)
    .map((playing) => describe(playing, durationMs))
    .filter((hearing) => heldMs(hearing) >= Math.min(ENOUGH.ms, durationMs * ENOUGH.share));
}

/** Makes exact a place that the counter gave, if any of the music can be heard there. */
export function* sharpen(track: Recording, video: Recording, place: Place): Steps<Place> {
  const [span] = place.spans;
  const runs = yield* followGuesses(track.sound, video.sound, [yield* guessNear(track, video, span)]);
  if (runs.length === 0) return place;
  const { startMs, rate } = fitAlignment(runs.flat().filter(isMatch));
  return { rate, spans: [{ ...span, videoStartMs: Math.round(startMs) }] };
}
