import type { ClassSnapshot } from '../../types/class';
import { positionAt, timelineFrom } from '../class/snapshot';

/** When each part will start and end if nobody steps in, from the current one to the next stop. */
export function scheduleAt(snapshot: ClassSnapshot, now: number) {
  const items = timelineFrom(snapshot);
  const stop = items.findIndex((item) => item.kind === 'stop');
  let endsAt = now - positionAt(snapshot, now);
  return (stop < 0 ? items : items.slice(0, stop + 1)).map((item, index) => {
    const startsAt = endsAt;
    endsAt += index === 0 ? snapshot.durationMs : item.durationMs;
    return { ...item, startsAt, endsAt };
  });
}
