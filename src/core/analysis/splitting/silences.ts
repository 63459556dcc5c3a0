import { sumOf } from '../../../utils/numbers';
import { quantile } from '../median';
import { COUNTER_SLACK_MS, type Passage } from '../passages';
import { lengthOf, overlapOf, SAMPLES_PER_MS, type Sound, type Stretch } from '../sound';
import type { Steps } from '../steps';

const BLOCK_MS = 25;
/** 46 dB below the usual level. */
const SILENT_SHARE = 0.005;
const SHORTEST_SILENCE_MS = 100;
const SHORTEST_GAP_MS = 900;
export const SHORTEST_TRACK_MS = 30_000;
/** The silence that a track's own file can begin and end with. */
const MOST_OWN_SILENCE_MS = 8000;

export function* findSilences(sound: Sound): Steps<Stretch[]> {
  const size = BLOCK_MS * SAMPLES_PER_MS;
  const levels = new Uint16Array(Math.floor(sound.length / size));
  const some: number[] = [];
  const stride = Math.ceil(levels.length / 2000);
  for (let block = 0, at = 0; block < levels.length; block++) {
    let least = sound[at];
    let most = least;
    for (const end = at + size; at < end; at++) {
      const sample = sound[at];
      if (sample > most) most = sample;
      else if (sample < least) least = sample;
    }
    levels[block] = most - least;
    if (block % stride === 0) some.push(most - least);
    if (block % 512 === 0) yield;
  }
  const silentUpTo = quantile(some, 0.7) * SILENT_SHARE;
  const silences: Stretch[] = [];
  for (let block = 0, start = 0; block <= levels.length; block++) {
    if (block % 32_768 === 0) yield;
    if (levels[block] <= silentUpTo) continue;
    if ((block - start) * BLOCK_MS >= SHORTEST_SILENCE_MS) {
      // A fade-in begins where the sound first rises above the silence's own hiss.
      const hiss = levels[(start + block) >> 1] * 2 + 2;
      let end = block;
      while (block < levels.length && levels[end - 1] > hiss) end--;
      silences.push({ fromMs: start * BLOCK_MS, toMs: end * BLOCK_MS });
    }
    start = block + 1;
  }
  return silences;
}

/** The stretches of sound between silences. A song can fall silent too, which `lengthsMs` may show. */
export function passagesBetween(
  silences: readonly Stretch[],
  durationMs: number,
  lengthsMs: readonly number[],
): Passage[] {
  const opening = silences.find(({ fromMs }) => fromMs === 0) ?? { fromMs: 0, toMs: 0 };
  const closing = silences.find(({ toMs }) => toMs > durationMs - BLOCK_MS) ?? {
    fromMs: durationMs,
    toMs: durationMs,
  };
  const gaps = [opening, closing];
  for (const silence of [...silences].sort((a, b) => lengthOf(b) - lengthOf(a))) {
    const leavesRoom = (gap: Stretch) =>
      Math.max(gap.fromMs - silence.toMs, silence.fromMs - gap.toMs) >= SHORTEST_TRACK_MS;
    if (lengthOf(silence) >= SHORTEST_GAP_MS && gaps.every(leavesRoom)) gaps.push(silence);
  }
  gaps.sort((a, b) => a.fromMs - b.fromMs);

  const between = (before: Stretch, after: Stretch) => ({
    fromMs: before.toMs,
    toMs: after.fromMs,
    trackMs: after.fromMs - before.toMs,
    hiddenMs: Math.min(MOST_OWN_SILENCE_MS, lengthOf(before) + lengthOf(after)),
  });
  const isWholeTrack = ({ trackMs, hiddenMs }: ReturnType<typeof between>) =>
    lengthsMs.some(
      (lengthMs) => Math.abs(trackMs + hiddenMs / 2 - lengthMs) <= hiddenMs / 2 + COUNTER_SLACK_MS,
    );
  const passages: Passage[] = [];
  for (let first = 0, last = 1; last < gaps.length; first = last++) {
    const whole = gaps.slice(last, last + 3).findIndex((gap) => isWholeTrack(between(gaps[first], gap)));
    last += Math.max(0, whole);
    passages.push(between(gaps[first], gaps[last]));
  }
  return passages.filter(({ trackMs }) => trackMs > 0);
}

export const silentShare = (stretch: Stretch, silences: readonly Stretch[]): number =>
  sumOf(silences, (silence) => Math.max(0, overlapOf(silence, stretch))) / lengthOf(stretch);
