import { sumOf } from '../../../utils/numbers';
import { placeByCounter } from '../counter/places';
import type { CounterRun } from '../counter/runs';
import { collide, extentOf } from '../placing/arrange';
import { COUNTER_SLACK_MS, matchPassages, MOST_TALK_MS, type Passage } from '../passages';
import { lengthOf, type Stretch } from '../sound';
import type { Steps } from '../steps';
import type { Chapter } from './chapters';
import { byLengths } from './lengths';
import { passagesBetween, SHORTEST_TRACK_MS, silentShare } from './silences';

/** A coach's pauses fall anywhere, and up to this share of the pieces between them can fit some track's length. */
const MORE_THAN_CHANCE = 0.6;

/** What shows where the tracks of a long file lie. */
export interface Clues {
  durationMs: number;
  chapters: Chapter[];
  runs: CounterRun[];
  silences: Stretch[];
  /** As in a video. Lengths can then fit by chance. */
  mayHoldTalk?: boolean;
  /** From `countRepeatsAcross`. Without it, no crossfade or absent song is looked for. */
  repeats?: number[];
}

export interface Listed {
  id: string;
  lengthMs: number | null;
  extra: boolean;
  hasOwnAudio: boolean;
}

export interface Part extends Stretch {
  /** The listed track that it is, if any. */
  id: string | null;
  title?: string;
  /** How much of the track's opening the file leaves out. */
  missedMs?: number;
  /** Nothing in the file marks where the track begins, so its start can be seconds out. */
  isRough?: boolean;
}

function* partsOf(passages: Passage[], listed: readonly Listed[]): Steps<Part[]> {
  const matches = yield* matchPassages(passages, listed);
  return passages.map((passage) => {
    const { fromMs, toMs, title, trackMs } = passage;
    const index = matches.findIndex((match) => match?.passage === passage);
    const { id = null, lengthMs = null } = listed[index] ?? {};
    const spareMs = lengthMs === null || matches[index]?.exact ? 0 : trackMs - lengthMs;
    // Only a counter can tell which end of a track is missing, or at which end the coach talks.
    return { fromMs, toMs, title, id: spareMs < 0 ? null : id, isRough: spareMs > 0 };
  });
}

function* byCounter({ runs, durationMs }: Clues, listed: readonly Listed[]): Steps<Part[]> {
  const parts = (yield* placeByCounter(runs, listed, durationMs)).flatMap((place, index) =>
    place ? [{ ...extentOf(place), id: listed[index].id, missedMs: place.spans[0].fromMs }] : [],
  );
  const others = runs.filter((run) => !parts.some((part) => collide(part, run)));
  return [...parts, ...others.map(({ fromMs, toMs }) => ({ fromMs, toMs, id: null }))].sort(
    (a, b) => a.fromMs - b.fromMs,
  );
}

function byChapters(
  { chapters, durationMs }: Clues,
  listed: readonly Listed[],
  spareMs: number,
): Steps<Part[]> {
  const shortestMs = Math.min(SHORTEST_TRACK_MS, ...listed.map(({ lengthMs }) => (lengthMs ?? Infinity) / 2));
  const passages = chapters.map(({ startMs, title }, index) => {
    const toMs = Math.min(durationMs, chapters[index + 1]?.startMs ?? Infinity);
    return { fromMs: startMs, toMs, trackMs: toMs - startMs, spareMs, title };
  });
  return partsOf(
    passages.filter(({ trackMs }) => trackMs >= shortestMs),
    listed,
  );
}

function* bySilences({ silences, durationMs, mayHoldTalk }: Clues, listed: readonly Listed[]): Steps<Part[]> {
  const lengthsMs = listed.flatMap(({ lengthMs }) => lengthMs ?? []);
  const parts = yield* partsOf(passagesBetween(silences, durationMs, lengthsMs), listed);
  const namedMs = sumOf(parts, (part) => (part.id ? lengthOf(part) : 0));
  const mostMs = Math.min(sumOf(parts, lengthOf), sumOf(lengthsMs, Number));
  return mayHoldTalk && namedMs < mostMs * MORE_THAN_CHANCE
    ? parts.map((part) => ({ ...part, id: null }))
    : parts;
}

/** The tracks of a long file, by whichever clue accounts for most of those listed. The surest wins a tie. */
export function* findParts(clues: Clues, listed: readonly Listed[]): Steps<Part[]> {
  const readings = [
    yield* byCounter(clues, listed),
    yield* byChapters(clues, listed, 0),
    yield* bySilences(clues, listed),
    yield* byLengths(clues, listed),
    yield* byChapters(clues, listed, MOST_TALK_MS),
  ];
  const meritOf = (parts: Part[]) => parts.filter(({ id }) => id).length * 3 + Math.min(2, parts.length);
  return readings
    .reduce((best, parts) => (meritOf(parts) > meritOf(best) ? parts : best))
    .filter((part) => silentShare(part, clues.silences) < 0.5);
}

/** Stretches each part to the next, so that together they hold all of the file. */
export const withNothingLost = (parts: readonly Part[], durationMs: number): Part[] =>
  parts.map((part, index) => ({
    ...part,
    ...(index === 0 && { fromMs: 0 }),
    // A short silence is the first song's own. Its lines do not count from anything longer.
    ...(index === 0 && part.fromMs > COUNTER_SLACK_MS && { missedMs: -part.fromMs }),
    toMs: parts[index + 1]?.fromMs ?? durationMs,
  }));

/** The tracks of the class that still have no music. */
export const unfoundIn = (parts: readonly Part[], listed: readonly Listed[]): Listed[] =>
  listed.filter(
    ({ id, extra, hasOwnAudio }) => !extra && !hasOwnAudio && !parts.some((part) => part.id === id),
  );

/** Leaves out what would not come apart, since several songs in one piece are no track. */
export function singleSongs(parts: readonly Part[], listed: readonly Listed[]): Part[] {
  if (parts.length === 1 && !parts[0].id && listed.length > 1) return [];
  const [shortestMs = Infinity, nextMs = Infinity] = unfoundIn(parts, listed)
    .flatMap(({ lengthMs }) => lengthMs ?? [])
    .sort((a, b) => a - b);
  return parts.filter((part) => part.id || part.title || lengthOf(part) < nextMs + shortestMs / 2);
}
