import { median } from '../median';
import type { Place } from '../placing/hear';
import { matchPassages, MOST_TALK_MS, type Expected, type Passage } from '../passages';
import type { Steps } from '../steps';
import type { CounterRun } from './runs';

const AT_ONCE_MS = 2000;
/** How long after its reckoned start a counter that counts down appears, if the track is played from its top. */
const FROM_THE_TOP_MS = { least: -700, most: 1400 };

/** A counter that jumps ahead, not back to a start, shows an edit inside one track. */
function passagesOf(runs: readonly CounterRun[], videoMs: number): (Passage & { runs: CounterRun[] })[] {
  const groups: CounterRun[][] = [];
  for (const [index, run] of runs.entries()) {
    const before = runs[index - 1];
    if (before && run.fromMs - before.toMs < AT_ONCE_MS && run.zeroMs < before.zeroMs)
      groups[groups.length - 1].push(run);
    else groups.push([run]);
  }
  return groups.map((group, index) => {
    const [{ direction, fromMs, zeroMs }, last] = [group[0], group[group.length - 1]];
    const staysOnScreen = (groups[index + 1]?.[0].fromMs ?? videoMs) - last.toMs < AT_ONCE_MS;
    return {
      runs: group,
      fromMs,
      toMs: last.toMs,
      trackMs: direction > 0 ? last.toMs - last.zeroMs : zeroMs - fromMs + 500,
      spareMs: direction > 0 && staysOnScreen ? MOST_TALK_MS : 0,
    };
  });
}

/** Where the counter puts each track. */
export function* placeByCounter(
  runs: readonly CounterRun[],
  tracks: readonly Expected[],
  videoMs: number,
): Steps<(Place | null)[]> {
  const matches = yield* matchPassages(passagesOf(runs, videoMs), tracks);
  const lateness = matches.map((match, index) => {
    if (!match) return NaN;
    const [{ fromMs, zeroMs }] = match.passage.runs;
    return fromMs - zeroMs + (tracks[index].lengthMs ?? match.passage.trackMs);
  });
  const isFromTheTop = (lateMs: number) => lateMs >= FROM_THE_TOP_MS.least && lateMs <= FROM_THE_TOP_MS.most;
  // Time left may be rounded up or down. Tracks that are played in full show which.
  const roundingMs = median(lateness.filter(isFromTheTop)) || 0;

  return matches.map((match, index) => {
    if (!match) return null;
    const [first] = match.passage.runs;
    const missedMs = isFromTheTop(lateness[index]) ? 0 : lateness[index] - roundingMs;
    const zeroAtMs = first.direction > 0 ? 0 : first.zeroMs - first.fromMs + missedMs;
    const endMs = match.exact ? Infinity : (tracks[index].lengthMs ?? Infinity);
    const spans = match.passage.runs.map(({ fromMs, toMs, zeroMs }) => {
      const videoStartMs = zeroMs - zeroAtMs;
      return {
        fromMs: fromMs - videoStartMs < AT_ONCE_MS ? Math.max(0, -videoStartMs) : fromMs - videoStartMs,
        toMs: Math.min(toMs - videoStartMs, endMs),
        videoStartMs,
      };
    });
    return { rate: 1, spans };
  });
}
