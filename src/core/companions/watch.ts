import type { ClassSnapshot } from '../../types/class';
import type { HeadsUp, WatchClass } from '../../types/companions';
import { isRunning, isSounding, placeOf } from '../class/snapshot';
import { glanceAt } from './glance';
import { scheduleAt } from './schedule';

const VOLUME_STEPS = 20;

interface WatchMoment {
  now: number;
  headsUpMs: number;
  /** For each track, changes once it has had its heads-up and could be due another. */
  headsUpIdOf: (index: number) => string;
}

// All of them go ahead, because a watch with its screen off may hear nothing more.
function headsUpsAt(snapshot: ClassSnapshot, { now, headsUpMs, headsUpIdOf }: WatchMoment): HeadsUp[] {
  if (!isSounding(snapshot)) return [];
  return scheduleAt(snapshot, now).flatMap((item) => {
    if (item.kind !== 'track') return [];
    const startsAt = Math.max(item.startsAt, item.endsAt - headsUpMs);
    return { id: headsUpIdOf(item.entry.index), startsAt, endsAt: item.endsAt };
  });
}

export function watchClassAt(snapshot: ClassSnapshot | null, moment: WatchMoment): WatchClass | null {
  if (!snapshot || snapshot.state === 'ended') return null;
  return {
    glance: glanceAt(snapshot, moment.now),
    running: isRunning(snapshot),
    place: placeOf(snapshot),
    volume: Math.round(snapshot.volume * VOLUME_STEPS) / VOLUME_STEPS,
    headsUps: headsUpsAt(snapshot, moment),
  };
}
