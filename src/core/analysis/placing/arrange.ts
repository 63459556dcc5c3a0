import { clamp } from '../../../utils/numbers';
import { median } from '../median';
import { lengthOf, overlapOf, type Stretch } from '../sound';
import { heldMs, type Hearing, type Place } from './hear';

/** Tracks may be faded into each other. */
const MOST_OVERLAP = 0.25;
/** Two songs made with the same drum sounds match a little, but far less than the video's own tracks do. */
const LEAST_OF_USUAL_STRENGTH = 0.25;

export const extentOf = ({ rate, spans }: Place): Stretch => ({
  fromMs: spans[0].videoStartMs + spans[0].fromMs * rate,
  toMs: spans[spans.length - 1].videoStartMs + spans[spans.length - 1].toMs * rate,
});

export const collide = (one: Stretch, other: Stretch): boolean =>
  overlapOf(one, other) > MOST_OVERLAP * Math.min(lengthOf(one), lengthOf(other));

/** Gives each stretch of the video to one track. A song and its express edit are heard in each other's places. */
export function choosePlaces(
  tracks: readonly { durationMs: number; hearings: Hearing[] }[],
): (Place | null)[] {
  const claims = tracks.flatMap(({ durationMs, hearings }, index) =>
    hearings.map((hearing) => {
      const wholeness = heldMs(hearing) / durationMs / (1 + hearing.spans.length / 10);
      return { index, hearing, merit: heldMs(hearing) * wholeness * Math.log(hearing.strength) };
    }),
  );
  const least = median(claims.map(({ hearing }) => hearing.strength)) * LEAST_OF_USUAL_STRENGTH;
  const places: (Place | null)[] = tracks.map(() => null);
  for (const { index, hearing } of claims.sort((a, b) => b.merit - a.merit)) {
    const isTaken = places.some((place) => place && collide(extentOf(place), extentOf(hearing)));
    if (!isTaken && hearing.strength >= least) places[index] ??= { rate: hearing.rate, spans: hearing.spans };
  }
  return places;
}

/**
 * For each track with no place, where to look: in the gap that its neighbours leave, at the first of `leads` there
 * (stretches in which something else seems to play) or else where the tracks before it would end.
 */
export function likelyStarts(
  tracks: readonly { durationMs: number; place: Place | null }[],
  leads: readonly Stretch[],
  videoMs: number,
): (number | null)[] {
  let reachedMs = 0;
  return tracks.map(({ durationMs, place }) => {
    if (place) {
      reachedMs = extentOf(place).toMs;
      return null;
    }
    const startsAhead = tracks.flatMap((other) =>
      other.place && extentOf(other.place).toMs > reachedMs ? [extentOf(other.place).fromMs] : [],
    );
    const gap = { fromMs: reachedMs, toMs: Math.min(videoMs, ...startsAhead) };
    const lead = leads.find((stretch) => overlapOf(stretch, gap) > lengthOf(stretch) / 2);
    if (lead) reachedMs = lead.toMs;
    else if (durationMs <= lengthOf(gap)) reachedMs += durationMs;
    return Math.round(clamp((lead ?? gap).fromMs, 0, videoMs));
  });
}
