import { clamp } from '../../../utils/numbers';
import { steadiestPath, stretchesOf } from '../beat/series';
import { durationOf, lengthOf, type Sound, type Stretch } from '../sound';
import type { Steps } from '../steps';
import { fitAlignment, type Alignment, type Landmark } from './alignment';
import type { Guess } from './votes';
import { createWaveformMatcher, type WaveformMatch } from './waveform';

/** Strengths that unrelated sounds seldom reach. */
const CHANCE = { anywhere: 4.1, onTime: 3 };
const CERTAIN = 5;
const PROBES_PER_TRACK = 32;
const FINEST_STEP_MS = 700;
/** In the units of `evidenceOf`: what a change of alignment must gain before it is believed. */
const CHANGE_COST = 1.5;

export type Probe = Landmark & WaveformMatch;

type Prober = (alignment: Alignment, trackMs: number) => Probe;

export const isMatch = ({ strength }: Probe): boolean => strength >= CERTAIN;

const evidenceOf = ({ strength, onTime }: Probe): number =>
  Math.log(Math.max(strength / CHANCE.anywhere, onTime / CHANCE.onTime, 0.75));

const spread = (stretch: Stretch, count: number): number[] =>
  Array.from({ length: count }, (_, index) => stretch.fromMs + (lengthOf(stretch) * (index + 0.5)) / count);

/** The guesses that the waveform bears out, made exact. */
function* confirm(guesses: Guess[], durationMs: number, probe: Prober): Steps<Alignment[]> {
  const confirmed: Alignment[] = [];
  for (const guess of guesses) {
    const isPromising =
      guess === guesses[0] || (confirmed.length > 0 && guess.meetings > guesses[0].meetings / 4);
    const matches: Probe[] = [];
    for (const count of isPromising ? [4, 16] : [3]) {
      if (matches.length >= 6) break;
      for (const trackMs of [
        ...spread(guess.passage, count),
        ...spread({ fromMs: 0, toMs: durationMs }, count),
      ]) {
        matches.push(...[probe(guess, trackMs)].filter(isMatch));
        yield;
      }
    }
    if (matches.length >= 2) confirmed.push(fitAlignment(matches.sort((a, b) => a.trackMs - b.trackMs)));
  }
  return confirmed;
}

/**
 * Walks through the video and decides, moment by moment, which guess holds, if any. Gives the probes of each
 * stretch over which one holds. All guesses face the same moments, so a voice handicaps them alike.
 */
export function* followGuesses(track: Sound, video: Sound, guesses: Guess[]): Steps<Probe[][]> {
  const durationMs = durationOf(track);
  const match = createWaveformMatcher(track, video);
  const probe: Prober = ({ startMs, rate }, trackMs) => {
    const found = match(trackMs, startMs + trackMs * rate);
    return { ...found, trackMs, videoMs: startMs + trackMs * rate + found.lateMs };
  };
  const alignments = yield* confirm(guesses, durationMs, probe);
  const moments: { videoMs: number; weight: number; probes: Probe[] }[] = [];

  /** For each moment so far, 0 where the track is not playing, or else 1 + the index of its alignment. */
  function* decideWith(timesMs: number[], weight: number): Steps<number[]> {
    for (const videoMs of timesMs) {
      const probes: Probe[] = [];
      for (const alignment of alignments) {
        probes.push(probe(alignment, (videoMs - alignment.startMs) / alignment.rate));
        yield;
      }
      moments.push({ videoMs, weight, probes });
    }
    const evidence = moments
      .sort((a, b) => a.videoMs - b.videoMs)
      .map((moment) => Float32Array.of(0, ...moment.probes.map((each) => evidenceOf(each) * moment.weight)));
    const silence = Float32Array.of(0, ...alignments.map(() => -Infinity));
    return (yield* steadiestPath([silence, ...evidence, silence], () => CHANGE_COST)).slice(1, -1);
  }

  const stepMs = clamp(durationMs / PROBES_PER_TRACK, FINEST_STEP_MS, 20_000);
  const slots = alignments.flatMap(({ startMs }) =>
    Array.from({ length: durationMs / stepMs + 4 }, (_, index) => Math.floor(startMs / stepMs) - 1 + index),
  );
  const rough = yield* decideWith(
    [...new Set(slots)].map((slot) => slot * stepMs),
    1,
  );
  const aroundChanges = moments.flatMap(({ videoMs }, index) =>
    index > 0 && rough[index] !== rough[index - 1]
      ? spread({ fromMs: videoMs - stepMs, toMs: videoMs }, Math.floor(stepMs / FINEST_STEP_MS))
      : [],
  );
  const path = yield* decideWith(aroundChanges, 0.3);

  return stretchesOf(path)
    .filter(({ start }) => path[start] > 0)
    .map(({ start, end }) => moments.slice(start, end).map(({ probes }) => probes[path[start] - 1]))
    .filter((run) => run.some(isMatch));
}
