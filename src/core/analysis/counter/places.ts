import { median } from '../median';
import type { Place } from '../placing/hear';
import { matchSections, MOST_TALK_MS, type Expected, type Section } from '../sections';
import type { Steps } from '../steps';
import type { CounterRun } from './runs';

const RESTART_MS = 2000;
/** How long after its reckoned start a counter that counts down appears, if the track is played from its top. */
const FROM_THE_TOP_MS = { least: -700, most: 1400 };

const sectionsOfRuns = (runs: readonly CounterRun[], videoMs: number): (CounterRun & Section)[] =>
  runs.map((run, index) => {
    const isUp = run.direction > 0;
    const staysOnScreen = (runs[index + 1]?.fromMs ?? videoMs) - run.toMs < RESTART_MS;
    return {
      ...run,
      trackMs: isUp ? run.toMs - run.zeroMs : run.zeroMs - run.fromMs + 500,
      spareMs: isUp && staysOnScreen ? MOST_TALK_MS : 0,
    };
  });

/** Where the counter puts each track, and whether its length bears that out to the second. */
export function* placeByCounter(
  runs: readonly CounterRun[],
  tracks: readonly Expected[],
  videoMs: number,
): Steps<((Place & { exact: boolean }) | null)[]> {
  const matches = yield* matchSections(sectionsOfRuns(runs, videoMs), tracks);
  const lateness = matches.map((match, index) =>
    match
      ? match.section.fromMs - match.section.zeroMs + (tracks[index].lengthMs ?? match.section.trackMs)
      : NaN,
  );
  const isFromTheTop = (lateMs: number) => lateMs >= FROM_THE_TOP_MS.least && lateMs <= FROM_THE_TOP_MS.most;
  // Time left may be rounded up or down. Tracks that are played in full show which.
  const roundingMs = median(lateness.filter(isFromTheTop)) || 0;

  return matches.map((match, index) => {
    if (!match) return null;
    const { direction, zeroMs, fromMs, toMs } = match.section;
    const missedMs = isFromTheTop(lateness[index]) ? 0 : lateness[index] - roundingMs;
    const videoStartMs = direction > 0 ? zeroMs : fromMs - missedMs;
    const span = {
      fromMs: fromMs - videoStartMs < RESTART_MS ? Math.max(0, -videoStartMs) : fromMs - videoStartMs,
      toMs: Math.min(toMs - videoStartMs, match.exact ? Infinity : (tracks[index].lengthMs ?? Infinity)),
      videoStartMs,
    };
    return { rate: 1, spans: [span], exact: match.exact };
  });
}
