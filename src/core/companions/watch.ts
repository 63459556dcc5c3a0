import type { ClassSnapshot } from '../../types/class';
import type { HeadsUp, WatchClass } from '../../types/companions';
import { isRunning, isSounding, positionAt } from '../class/snapshot';
import { glanceAt } from './glance';
import { scheduleAt } from './schedule';

const VOLUME_STEPS = 20;
const RESTART_AFTER_MS = 2000;

export interface WatchMoment {
  now: number;
  headsUpMs: number;
  /** Changes whenever a track that has had its heads-up is due another. */
  lap: number;
}

export const placeOf = ({ playlistId, index, part }: ClassSnapshot): string =>
  `${playlistId} ${index} ${part}`;

/** A new class, or a return to a track's start. A nudge backwards is neither. */
export function startsLap(
  snapshot: ClassSnapshot | null,
  before: ClassSnapshot | null,
  now: number,
): boolean {
  if (!snapshot || !before || !isRunning(before)) return true;
  if (snapshot.index !== before.index) return snapshot.index < before.index;
  const wasUnderWay = before.part !== 'track' || positionAt(before, now) > RESTART_AFTER_MS;
  const moved = snapshot.anchoredAt !== before.anchoredAt || snapshot.anchoredAt === null;
  return wasUnderWay && moved && snapshot.part === 'track' && snapshot.positionMs === 0;
}

// All of them go ahead, because a watch with its screen off may hear nothing more.
function headsUpsAt(snapshot: ClassSnapshot, { now, headsUpMs, lap }: WatchMoment): HeadsUp[] {
  if (!isSounding(snapshot)) return [];
  return scheduleAt(snapshot, now).flatMap((item) => {
    if (item.kind !== 'track') return [];
    const startsAt = Math.max(item.startsAt, item.endsAt - headsUpMs);
    return { id: `${lap} ${item.entry.index}`, startsAt, endsAt: item.endsAt };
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
