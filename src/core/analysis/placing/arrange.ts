import { clamp } from '../../../utils/numbers';
import { placeByCounter } from '../counter/places';
import type { CounterRun } from '../counter/runs';
import { median } from '../median';
import { SAME_LENGTH_MS } from '../sections';
import { lengthOf, overlapOf, type Stretch } from '../sound';
import type { Steps } from '../steps';
import { heldMs, type Hearing, type Place } from './hear';

/** Tracks may be faded into each other. */
const MOST_OVERLAP = 0.25;
/** Two songs made with the same drum sounds match a little, but far less than the video's own tracks do. */
const LEAST_OF_USUAL_STRENGTH = 0.25;
const CLEAR = 8;

export interface Sought {
  /** 0 when unknown. */
  durationMs: number;
  /** Null for a track with no music to listen for. */
  hearings: Hearing[] | null;
}

const usualStrength = (tracks: readonly Sought[]): number =>
  median(tracks.flatMap(({ hearings }) => hearings ?? []).map(({ strength }) => strength));

export const extentOf = ({ rate, spans }: Place): Stretch => ({
  fromMs: spans[0].videoStartMs + spans[0].fromMs * rate,
  toMs: spans[spans.length - 1].videoStartMs + spans[spans.length - 1].toMs * rate,
});

export const collide = (one: Stretch, other: Stretch): boolean =>
  overlapOf(one, other) > MOST_OVERLAP * Math.min(lengthOf(one), lengthOf(other));

/** Gives each stretch of the video to one track. A song and its express edit are heard in each other's places. */
export function choosePlaces(tracks: readonly Sought[]): (Place | null)[] {
  const claims = tracks.flatMap(({ durationMs, hearings }, index) =>
    (hearings ?? []).map((hearing) => {
      const wholeness = heldMs(hearing) / durationMs / (1 + hearing.spans.length / 10);
      return { index, hearing, merit: heldMs(hearing) * wholeness * Math.log(hearing.strength) };
    }),
  );
  const least = usualStrength(tracks) * LEAST_OF_USUAL_STRENGTH;
  const places: (Place | null)[] = tracks.map(() => null);
  for (const { index, hearing } of claims.sort((a, b) => b.merit - a.merit)) {
    const isTaken = places.some((place) => place && collide(extentOf(place), extentOf(hearing)));
    if (!isTaken && hearing.strength >= least) places[index] ??= { rate: hearing.rate, spans: hearing.spans };
  }
  return places;
}

/** The stretches of the video that no place accounts for. */
export function gapsBetween(places: readonly (Place | null)[], videoMs: number): Stretch[] {
  const taken = places
    .flatMap((place) => (place ? [extentOf(place)] : []))
    .sort((a, b) => a.fromMs - b.fromMs);
  return [...taken, { fromMs: videoMs }].map(({ fromMs }, index) => ({
    fromMs: Math.round(taken[index - 1]?.toMs ?? 0),
    toMs: Math.round(fromMs),
  }));
}

/**
 * Where the counter puts the tracks that were not heard. In a video whose other tracks are heard clearly, such a
 * track is more likely absent than a cover version, so only a length that is its alone will place it.
 */
export function* placeUnheard(
  tracks: readonly Sought[],
  places: readonly (Place | null)[],
  runs: readonly CounterRun[],
  videoMs: number,
): Steps<(Place | null)[]> {
  const extents = places.map((place) => place && extentOf(place));
  const unheard = [...tracks.keys()].filter((index) => !places[index]);
  const expected = unheard.map((index) => ({
    lengthMs: tracks[index].durationMs || null,
    within: {
      fromMs: extents.slice(0, index).reverse().find(Boolean)?.toMs ?? 0,
      toMs: extents.slice(index).find(Boolean)?.fromMs ?? videoMs,
    },
  }));
  const free = runs.filter((run) => !extents.some((extent) => extent && collide(extent, run)));
  const counted = yield* placeByCounter(free, expected, videoMs);
  return tracks.map(({ durationMs, hearings }, index) => {
    const place = counted[unheard.indexOf(index)];
    const isItsAlone =
      tracks.filter((other) => Math.abs(other.durationMs - durationMs) <= SAME_LENGTH_MS).length === 1;
    const isDoubtful = hearings !== null && usualStrength(tracks) >= CLEAR && !(place?.exact && isItsAlone);
    return place && !isDoubtful ? { rate: place.rate, spans: place.spans } : null;
  });
}

/**
 * For each track with no place, where to look: in the gap that its neighbours leave, at the first of `leads` there
 * (stretches in which something else seems to play) or else where the tracks before it would end.
 */
export function likelyStarts(
  tracks: readonly Sought[],
  places: readonly (Place | null)[],
  leads: readonly Stretch[],
  videoMs: number,
): (number | null)[] {
  let reachedMs = 0;
  return tracks.map(({ durationMs }, index) => {
    const place = places[index];
    if (place) {
      reachedMs = extentOf(place).toMs;
      return null;
    }
    const startsAhead = places.flatMap((other) =>
      other && extentOf(other).toMs > reachedMs ? [extentOf(other).fromMs] : [],
    );
    const gap = { fromMs: reachedMs, toMs: Math.min(videoMs, ...startsAhead) };
    const lead = leads.find((stretch) => overlapOf(stretch, gap) > lengthOf(stretch) / 2);
    if (lead) reachedMs = lead.toMs;
    else if (durationMs <= lengthOf(gap)) reachedMs += durationMs;
    return Math.round(clamp((lead ?? gap).fromMs, 0, videoMs));
  });
}
