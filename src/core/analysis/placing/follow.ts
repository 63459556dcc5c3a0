import { clamp } from '../../../utils/numbers';
import { steadiestPath, stretchesOf } from '../beat/series';
import { durationOf, type Sound } from '../sound';
import type { Steps } from '../steps';
import { confirm, isMatch, spread, type Probe, type Prober } from './confirm';
import type { Guess } from './votes';
import { createWaveformMatcher } from './waveform';

const PROBES_PER_TRACK = 32;
const FINEST_STEP_MS = 700;
/** In the units of `evidenceOf`: what a change of alignment must gain before it is believed. */
const CHANGE_COST = 1.5;

const evidenceOf = ({ strength }: Probe, chance: number): number =>
  Math.log(Math.max(strength / chance, 0.7));

/**
 * Walks through the video and decides, moment by moment, which guess holds, if any. Gives the probes of each
 * stretch over which one holds. All guesses face the same moments, so a voice handicaps them alike.
 */
export function* followGuesses(track: Sound, video: Sound, guesses: Guess[]): Steps<Probe[][]> {
  const durationMs = durationOf(track);
  const match = createWaveformMatcher(track, video);
  const probe: Prober = ({ startMs, rate, reachMs }, trackMs) => {
    const { strength, lateMs } = match(trackMs, startMs + trackMs * rate, reachMs);
    return { strength, trackMs, videoMs: startMs + trackMs * rate + lateMs };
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
      .map((moment) =>
        Float32Array.of(
          0,
          ...moment.probes.map((each, index) => evidenceOf(each, alignments[index].chance) * moment.weight),
        ),
      );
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
