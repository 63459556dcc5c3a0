import type { ClassSnapshot } from '../../types/class';
import { lengthText } from '../../utils/time';
import { classEndAt } from './snapshot';

const TIME_OF_DAY = /^(\d\d??)\s*[:.,h]?\s*(\d\d)?\s*(?:([ap])\.?\s*m?\.?)?$/;

/** Reads "18:45", "6.45", "645" or "7 pm" as the moment nearest to `near` that fits. Null if it is no time. */
export function parseTimeOfDay(text: string, near: number): number | null {
  const [, hourText, minuteText = '0', half] =
    TIME_OF_DAY.exec(text.normalize('NFKC').trim().toLowerCase()) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (!(hour < 24 && minute < 60)) return null;
  const [morning, evening] = [hour % 12, (hour % 12) + 12];
  const isOn24HourClock = hour === 0 || hour > 12;
  const hours = isOn24HourClock ? [hour] : !half ? [morning, evening] : [half === 'a' ? morning : evening];
  return hours
    .flatMap((each) => [each - 24, each, each + 24])
    .map((each) => new Date(near).setHours(each, minute, 0, 0))
    .sort((a, b) => Math.abs(a - near) - Math.abs(b - near))[0];
}

/** Whole seconds by which the class will miss its "Finish by": negative if it ends early, null if it has none. */
export const secondsOverAt = (snapshot: ClassSnapshot, now: number): number | null =>
  snapshot.finishBy === null ? null : Math.round((classEndAt(snapshot, now) - snapshot.finishBy) / 1000);

export const overText = (seconds: number): string =>
  seconds === 0 ? 'On time' : `${lengthText(Math.abs(seconds) * 1000)} ${seconds > 0 ? 'over' : 'under'}`;
