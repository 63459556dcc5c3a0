import type { ClassSnapshot, ClassTrack } from '../../types/class';
import { sumOf } from '../../utils/numbers';
import { lengthOf, overlapOf, type Stretch } from '../analysis/sound';
import { positionAt } from './snapshot';
import { songMsAt } from './songTime';

/**
 * What the room has heard of each track, by its index in the order. A stretch that was played twice is there once.
 * It is in the song's time, which a change of tempo does not move.
 */
export type Heard = Partial<Record<number, Stretch[]>>;

export function withStretch(heard: Heard, index: number, added: Stretch): Heard {
  if (lengthOf(added) <= 0) return heard;
  const stretches = heard[index] ?? [];
  const touching = [added, ...stretches.filter((stretch) => overlapOf(stretch, added) >= 0)];
  const joined = {
    fromMs: Math.min(...touching.map(({ fromMs }) => fromMs)),
    toMs: Math.max(...touching.map(({ toMs }) => toMs)),
  };
  return { ...heard, [index]: [...stretches.filter((stretch) => !touching.includes(stretch)), joined] };
}

const inSong = (track: ClassTrack, fromMs: number, toMs: number): Stretch => ({
  fromMs: songMsAt(track, fromMs),
  toMs: songMsAt(track, toMs),
});

/** Adds what has sounded since `before`. `after` is the class as it is now, and may be the same snapshot. */
export function heardSince(heard: Heard, before: ClassSnapshot, after: ClassSnapshot, now: number): Heard {
  if (before.state === 'playing') {
    heard = withStretch(
      heard,
      before.index,
      inSong(before.order[before.index], before.positionMs, positionAt(before, now)),
    );
  }
  // A locked phone can play on through several tracks before the app hears of it.
  for (let index = before.index + 1; after.changedByItself && index <= after.index; index++) {
    const track = after.order[index];
    const toMs = index === after.index && after.part === 'track' ? after.positionMs : track.durationMs;
    if (!track.skipped) heard = withStretch(heard, index, inSong(track, 0, toMs));
  }
  return heard;
}

/** The tracks of which at least half was heard. Of a trimmed track, that is half of the part that plays. */
export function taughtTrackIds(heard: Heard, order: readonly ClassTrack[]): string[] {
  const taught = order.filter(
    ({ durationMs, rate }, index) => heard[index] && sumOf(heard[index], lengthOf) >= (durationMs * rate) / 2,
  );
  return [...new Set(taught.flatMap(({ trackId }) => trackId ?? []))];
}
