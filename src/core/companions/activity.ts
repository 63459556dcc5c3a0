import type { ClassSnapshot } from '../../types/class';
import type { ActivityContent, Glance } from '../../types/companions';
import { timeOfDayText } from '../../utils/time';
import { nextTrack, timeLeftAt } from '../class/snapshot';
import { clipped, glanceAt } from './glance';
import { scheduleAt } from './schedule';

const TIMETABLE_ROWS = 3;
const TIMETABLE_TITLE_LENGTH = 24;

// iOS can switch the text only once by itself, so this calls no track current and gives a timetable instead.
function staleGlance(snapshot: ClassSnapshot, current: Glance, now: number): Glance {
  if (!current.countdown) {
    const status = snapshot.part === 'stop' ? 'Last seen stopped' : 'Last seen paused';
    return { ...current, status, title: snapshot.part === 'track' ? snapshot.playlistName : current.title };
  }

  const unknown = {
    status: 'Class',
    title: snapshot.playlistName,
    outlook: '',
    countdown: null,
    stillClock: '',
  };
  const later = scheduleAt(snapshot, now).slice(1);
  const last = later.at(-1);
  if (!last) return { ...unknown, next: `Was due to end at ${timeOfDayText(current.countdown.endsAt)}` };
  const rows = later
    .filter((item) => item.kind !== 'break')
    .slice(0, TIMETABLE_ROWS)
    .map((item) => {
      const name =
        item.kind === 'track' ? clipped(item.entry.slot || item.entry.title, TIMETABLE_TITLE_LENGTH) : 'Stop';
      return `${timeOfDayText(item.startsAt)} ${name}`;
    });
  return {
    ...unknown,
    status: last.kind === 'stop' ? 'Until the next stop' : 'Left in the class',
    next: rows.join(' · '),
    outlook: last.kind === 'stop' ? '' : current.outlook,
    countdown: { startsAt: current.countdown.startsAt, endsAt: last.endsAt },
  };
}

export function activityAt(snapshot: ClassSnapshot, now: number): ActivityContent {
  const current = glanceAt(snapshot, now);
  return { current, stale: staleGlance(snapshot, current, now) };
}

/** The soonest that what is shown could be over. It runs while the music waits too, since word of Play can be withheld. */
export const staleAt = (snapshot: ClassSnapshot, now: number): number =>
  now + (snapshot.part === 'stop' ? (nextTrack(snapshot)?.durationMs ?? 0) : timeLeftAt(snapshot, now));
