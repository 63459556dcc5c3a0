import type { VideoSpan } from '../../../types/release';
import { durationOf, middleOf, type Stretch } from '../sound';
import type { Steps } from '../steps';
import { TICK_MS, type Recording } from './peaks';
import { extend, narrowedTo, popularShifts, type Guess, type Shift } from './votes';

const PASSAGE_MS = 30_000;
const MOST_PASSAGES = 16;
/** The passages at these shares of the track are looked for everywhere, and the rest only near their finds. */
const SCOUTS = [0.2, 0.7, 0.45];
/** Two scouts that agree this well have found an unedited track, and a third is not needed. */
const DRIFT_MS = 500;
const SAME_MS = 40;
const MOST_RIVALS = 6;
const RIVAL_SHARE = 0.7;

/** For a track whose 0:00 is known to within a quarter of a second. */
export function* guessNear(track: Recording, video: Recording, span: VideoSpan): Steps<Guess> {
  const guesses: Guess[] = [];
  for (const ticks of [0, -3, 3, -6, 6]) {
    guesses.push(yield* extend(track, video, Math.round(span.videoStartMs / TICK_MS) + ticks, span));
  }
  return guesses.reduce((best, guess) => (guess.meetings > best.meetings ? guess : best));
}

const isSame = (guess: Omit<Guess, 'meetings'>, other: Guess): boolean =>
  Math.abs(other.startMs - guess.startMs + (other.rate - guess.rate) * middleOf(guess.passage)) <= SAME_MS;

function* shiftsByPassage(track: Recording, video: Recording): Steps<Map<Stretch, Shift[]>> {
  const durationMs = durationOf(track.sound);
  const count = Math.min(MOST_PASSAGES, Math.ceil(durationMs / PASSAGE_MS));
  const passages = Array.from({ length: count }, (_, index) => ({
    fromMs: (durationMs * index) / count,
    toMs: (durationMs * (index + 1)) / count,
  }));
  const found = new Map<Stretch, Shift[]>();
  for (const passage of new Set(SCOUTS.flatMap((share) => passages[Math.floor(share * count)] ?? []))) {
    const [one, other] = [...found.values()].map(([best]) => best?.shift);
    if (Math.abs(one - other) * TICK_MS < DRIFT_MS) break;
    found.set(passage, yield* popularShifts(track, video, passage));
  }

  const finds = [...found.values()].flat();
  const surroundings = finds
    .filter(({ excess }) => finds.every((other) => excess * 2 >= other.excess))
    .map(({ shift }) => ({
      fromMs: shift * TICK_MS - durationMs / 2,
      toMs: shift * TICK_MS + durationMs * 1.5,
    }))
    .sort((a, b) => a.fromMs - b.fromMs);
  const nearby = yield* narrowedTo(video, surroundings);
  for (const passage of passages) {
    if (!found.has(passage)) found.set(passage, yield* popularShifts(track, nearby, passage));
  }
  return found;
}

/**
 * Where the track might be: the best guesses for the whole of it and, since the video's edit can differ, the best
 * for each passage. Music repeats, so some are whole bars out, which only the waveform can tell.
 */
export function* guessPlaces(track: Recording, video: Recording): Steps<Guess[]> {
  const guesses: (Guess & { leads: boolean })[] = [];
  for (const [passage, shifts] of yield* shiftsByPassage(track, video)) {
    for (const [rank, { shift }] of shifts.entries()) {
      const known = guesses.find((guess) =>
        isSame({ startMs: (shift + 0.5) * TICK_MS, rate: 1, passage }, guess),
      );
      if (known) known.leads ||= rank === 0;
      else guesses.push({ ...(yield* extend(track, video, shift, passage)), leads: rank === 0 });
    }
  }
  const chosen: Guess[] = [];
  for (const guess of guesses.sort((a, b) => b.meetings - a.meetings)) {
    const isRival = chosen.length < MOST_RIVALS && guess.meetings >= guesses[0].meetings * RIVAL_SHARE;
    if ((isRival || guess.leads) && !chosen.some((other) => isSame(guess, other))) chosen.push(guess);
  }
  return chosen;
}
