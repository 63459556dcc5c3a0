import { median } from '../median';
import { lengthOf, overlapOf, type Stretch } from '../sound';
import { heldMs, type Hearing, type Place } from './hear';

/** Tracks may be faded into each other. */
export const MOST_OVERLAP = 0.25;
/** Two songs made with the same drum sounds match a little, but far less than the video's own tracks do. */
const LEAST_OF_USUAL_STRENGTH = 0.25;

export interface Sought {
  /** 0 when unknown. */
  durationMs: number;
  /** Null for a track with no music to listen for. */
  hearings: Hearing[] | null;
}

export const usualStrength = (tracks: readonly Sought[]): number =>
  median(tracks.flatMap(({ hearings }) => hearings ?? []).map(({ strength }) => strength));

export const extentOf = ({ rate, spans }: Place): Stretch => ({
  fromMs: spans[0].videoStartMs + spans[0].fromMs * rate,
  toMs: spans[spans.length - 1].videoStartMs + spans[spans.length - 1].toMs * rate,
});

export const collide = (one: Stretch, other: Stretch): boolean =>
  overlapOf(one, other) > MOST_OVERLAP * Math.min(lengthOf(one), lengthOf(other));

/** An opening or ending that cannot be heard is not there if another track is. */
function clearOf(taken: readonly Stretch[], { rate, spans, heard }: Hearing): Place {
  const fromMs = Math.max(...taken.filter((other) => other.fromMs < heard.fromMs).map((other) => other.toMs));
  const toMs = Math.min(...taken.filter((other) => other.fromMs > heard.fromMs).map((other) => other.fromMs));
  const trimmed = spans.map((span) => ({
    ...span,
    fromMs: Math.max(span.fromMs, Math.round((Math.min(fromMs, heard.fromMs) - span.videoStartMs) / rate)),
    toMs: Math.min(span.toMs, Math.round((Math.max(toMs, heard.toMs) - span.videoStartMs) / rate)),
  }));
  return { rate, spans: trimmed };
}

/** Gives each stretch of the video to one track. A song and its express edit are heard in each other's places. */
export function choosePlaces(tracks: readonly Sought[]): (Place | null)[] {
  const claims = tracks.flatMap(({ durationMs, hearings }, index) =>
    (hearings ?? []).map((hearing) => {
      const wholeness = heldMs(hearing) / durationMs / (1 + hearing.spans.length / 10);
      return { index, hearing, merit: heldMs(hearing) * wholeness * Math.log(hearing.strength) };
    }),
  );
  const least = usualStrength(tracks) * LEAST_OF_USUAL_STRENGTH;
  const chosen: (Hearing | null)[] = tracks.map(() => null);
  for (const { index, hearing } of claims.sort((a, b) => b.merit - a.merit)) {
    const isTaken = chosen.some((other) => other && collide(other.heard, hearing.heard));
    if (!isTaken && hearing.strength >= least) chosen[index] ??= hearing;
  }
  const taken = chosen.flatMap((hearing) => hearing?.heard ?? []);
  return chosen.map((hearing) => hearing && clearOf(taken, hearing));
}
