import { clamp } from '../../../utils/numbers';
import { placeByCounter } from '../counter/places';
import { lengthOf, overlapOf, type Stretch } from '../sound';
import type { Clues } from '../splitting/parts';
import { silentShare } from '../splitting/silences';
import type { Steps } from '../steps';
import { collide, extentOf, usualStrength, type Sought } from './arrange';
import type { Place } from './hear';

const CLEAR = 8;
/** A coach pauses for breath, and music does not. */
const MUTED_SHARE = 0.1;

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
 * Where the counter puts the tracks that were not heard. In a video whose other tracks are heard clearly, one would
 * have been heard too, so it is placed only where the music has been muted.
 */
export function* placeUnheard(
  tracks: readonly Sought[],
  places: readonly (Place | null)[],
  { runs, silences, durationMs: videoMs }: Omit<Clues, 'chapters'>,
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
  const isClear = usualStrength(tracks) >= CLEAR;
  return tracks.map(({ hearings }, index) => {
    const place = counted[unheard.indexOf(index)] ?? null;
    const isOtherMusic = place && hearings && isClear && silentShare(extentOf(place), silences) < MUTED_SHARE;
    return isOtherMusic ? null : place;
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
