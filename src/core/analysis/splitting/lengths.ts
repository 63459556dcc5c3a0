import { sumOf } from '../../../utils/numbers';
import { indexOfLargest } from '../beat/series';
import { median } from '../median';
import { COUNTER_SLACK_MS } from '../passages';
import { lengthOf, overlapOf, type Stretch } from '../sound';
import type { Steps } from '../steps';
import type { Clues, Listed, Part } from './parts';

/** What each join can add: tracks may be trimmed or briefly faded, or have a pause between them. */
const JOIN_MS = { least: -3000, most: 8000 };
/** Tracks that overlap by less may only have had their lengths rounded. */
const CROSSFADE_MS = { least: 1000, most: 16_000 };
/** The most repeats that may pass over the joins, on average and at any one, as shares of the file's usual count. */
const REPEATS_AT_JOINS = { mean: 0.4, each: 0.8 };
/** How many fewer repeats over its joins make one layout surely better than another. */
const CLEAR_LEAD = 3;
/** How far the sum of the printed lengths can be out: at all, and for each track whose fraction was dropped. */
const ROUNDING_MS = { either: 2000, short: 500 };
/** Where songs change is heard only this well, so a start that is reckoned to within it is the better one. */
const HEARD_WITHIN_MS = 3000;
/** In repeats: what a change of song must gain for each second that it lies from where it was reckoned. */
const MOVE_COST = 0.7;
/** Beyond this, there are too many ways to leave songs out. */
const MOST_TRACKS = 40;

/** One way in which tracks could lie in a file. */
interface Layout {
  parts: Part[];
  lengthsMs: number[];
  /** Where each song gives way to the next. */
  joinsMs: number[];
  /** The lengths add up with no long crossfade. */
  isPlain: boolean;
  /** They add up with no pause or overlap at all. */
  isExact: boolean;
}

/** Printed lengths are rounded, so each join moves to a silence where there is one. None if a pause is not there. */
function startsBetweenPauses(
  lengthsMs: number[],
  silences: readonly Stretch[],
  durationMs: number,
): number[] {
  const startsMs = [0];
  for (let index = 0; index < lengthsMs.length - 1; index++) {
    const rest = lengthsMs.slice(index);
    const joinMs = (durationMs - startsMs[index] - sumOf(rest, Number)) / rest.length;
    const expectedMs = startsMs[index] + lengthsMs[index] + joinMs;
    const reachMs = COUNTER_SLACK_MS + Math.abs(joinMs);
    const [longest] = silences
      .filter(
        (silence) => overlapOf(silence, { fromMs: expectedMs - reachMs, toMs: expectedMs + reachMs }) > 0,
      )
      .sort((a, b) => lengthOf(b) - lengthOf(a));
    if (!longest && joinMs > COUNTER_SLACK_MS) return [];
    // A silence that lasts well beyond the join is the next track's own opening.
    startsMs.push(Math.round(longest && longest.toMs <= expectedMs + reachMs ? longest.toMs : expectedMs));
  }
  return startsMs;
}

/** The file as just these tracks in order, if they add up to it. */
function layOut(tracks: readonly Listed[], { silences, durationMs, mayHoldTalk }: Clues): Layout[] {
  const lengthsMs = tracks.map(({ lengthMs }) => lengthMs ?? NaN);
  const spareMs = durationMs - sumOf(lengthsMs, Number);
  const joinMs = spareMs / tracks.length;
  const overlapMs = -spareMs / (tracks.length - 1);
  const isPlain = joinMs >= JOIN_MS.least && joinMs <= JOIN_MS.most;
  const mayBeFaded = overlapMs >= CROSSFADE_MS.least && overlapMs <= CROSSFADE_MS.most;
  if (!isPlain && !mayBeFaded) return [];

  const fadeInsMs = lengthsMs.map((_, index) =>
    Math.round(sumOf(lengthsMs.slice(0, index), (lengthMs) => lengthMs - overlapMs)),
  );
  const startsMs = isPlain ? startsBetweenPauses(lengthsMs, silences, durationMs) : fadeInsMs;
  const pauses = silences.filter(({ toMs }) => startsMs.includes(toMs));
  const isFaded = mayBeFaded && pauses.length === 0;
  const overlaps = spareMs < -ROUNDING_MS.either && pauses.length < tracks.length - 1;
  const silentMs = sumOf([...pauses, ...silences.filter(({ toMs }) => toMs > durationMs - 1000)], lengthOf);
  const holdsMore = spareMs - silentMs > ROUNDING_MS.either + ROUNDING_MS.short * tracks.length;
  const parts = startsMs.map((fromMs, index) => ({
    id: tracks[index].id,
    fromMs,
    toMs: startsMs[index + 1] ?? durationMs,
    missedMs: isFaded ? fromMs - fadeInsMs[index] : 0,
    isRough: overlaps || holdsMore || mayHoldTalk,
  }));
  const joinsMs = isFaded ? fadeInsMs.map((fromMs) => fromMs + overlapMs / 2) : startsMs;
  const isExact = Math.abs(spareMs) <= COUNTER_SLACK_MS;
  return parts.length > 0 ? [{ parts, lengthsMs, joinsMs: joinsMs.slice(1), isPlain, isExact }] : [];
}

/** A class can go on in another file. */
const layOutFirstFew = (tracks: readonly Listed[], clues: Clues): Layout[] =>
  tracks.flatMap((_, last) => layOut(tracks.slice(0, last + 1), clues));

/** `tracks` without each one of them, and without each two. */
const withSomeAbsent = (tracks: readonly Listed[]): Listed[][] =>
  tracks.flatMap((one, index) =>
    tracks.slice(index).map((other) => tracks.filter((track) => track !== one && track !== other)),
  );

function changeOfSongNear(ms: number, repeats: readonly number[]): number {
  const reach = CROSSFADE_MS.most / 1000;
  const first = Math.round(ms / 1000) - reach;
  const merits = Array.from(
    { length: 2 * reach + 1 },
    (_, step) => -(repeats[first + step] ?? Infinity) - MOVE_COST * Math.abs(step - reach),
  );
  return (first + indexOfLargest(merits)) * 1000;
}

/** A layout takes all joins to be alike. Where they are heard not to be, each song is centred between its two. */
function withUnevenJoins({ parts, lengthsMs, joinsMs }: Layout, repeats: readonly number[]): Part[] {
  const endMs = parts[parts.length - 1].toMs;
  const changesMs = joinsMs.map((ms) => changeOfSongNear(ms, repeats));
  const startsMs = lengthsMs.map((lengthMs, index) => {
    const [beforeMs, afterMs] = [changesMs[index - 1], changesMs[index]];
    if (index === 0) return Math.max(0, afterMs - lengthMs);
    if (index === parts.length - 1) return Math.min(beforeMs, endMs - lengthMs);
    return Math.round((beforeMs + afterMs - lengthMs) / 2);
  });
  const isEven = parts.every(
    ({ fromMs, missedMs = 0 }, index) => Math.abs(fromMs - missedMs - startsMs[index]) <= HEARD_WITHIN_MS,
  );
  const moved = parts.map((part, index) => ({
    ...part,
    fromMs: startsMs[index],
    toMs: startsMs[index + 1] ?? endMs,
    missedMs: 0,
  }));
  return isEven || moved.some((part) => lengthOf(part) <= 0) ? parts : moved;
}

/**
 * With crossfades or songs left out, lengths alone would fit almost any file. So the songs must be heard to change
 * at the joins, and a part gets no name that a layout which sounds as likely would give to another.
 */
function heardParts(layouts: readonly Layout[], repeats: readonly number[]): Part[] {
  const [best, ...others] = layouts
    .map((layout) => {
      const { joinsMs, isExact } = layout;
      const counts = joinsMs.map((ms) => Math.min(...repeats.slice(ms / 1000 - 0.5, ms / 1000 + 2.5)));
      return {
        ...layout,
        counts,
        mean: (sumOf(counts, Number) - (isExact ? CLEAR_LEAD : 0)) / counts.length,
      };
    })
    .filter(({ counts }) => counts.length > 0)
    .sort((a, b) => a.mean - b.mean);
  const usual = median(repeats);
  if (!best || best.mean >= usual * REPEATS_AT_JOINS.mean) return [];
  if (Math.max(...best.counts) >= usual * REPEATS_AT_JOINS.each) return [];

  const rivals = others.filter(({ mean }) => (mean - best.mean) * best.counts.length < CLEAR_LEAD);
  return (best.parts[0].isRough ? withUnevenJoins(best, repeats) : best.parts).map((part, index) =>
    rivals.every(({ parts }) => parts[index]?.id === part.id) ? part : { ...part, id: null },
  );
}

/** The tracks of a long file by the lengths that the notes give them; none if those do not account for it. */
export function* byLengths(clues: Clues, listed: readonly Listed[]): Steps<Part[]> {
  const lacking = listed.filter((track) => !track.hasOwnAudio);
  const orders = [listed, lacking].flatMap((tracks) => [tracks, tracks.filter((track) => !track.extra)]);
  const layouts = orders.flatMap((tracks) => layOutFirstFew(tracks, clues));
  const plain = layouts.find(({ isPlain }) => isPlain && !clues.mayHoldTalk)?.parts ?? [];
  if (!clues.repeats || listed.length > MOST_TRACKS) return plain;

  for (const tracks of orders.flatMap(withSomeAbsent)) {
    layouts.push(...layOutFirstFew(tracks, clues));
    yield;
  }
  const isContested = layouts.some(({ parts }) => parts.some(({ id }, index) => id !== plain[index]?.id));
  return isContested || plain[0]?.isRough ? heardParts(layouts, clues.repeats) : plain;
}
