const twoDigits = (value: number) => String(value).padStart(2, '0');

function clockFace(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  const front = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${front}:${twoDigits(seconds % 60)}`;
}

/** "3:35" or "1:02:10", to the nearest second. */
export const lengthText = (ms: number): string => clockFace(Math.max(0, Math.round(ms / 1000)));

export const elapsedText = (ms: number): string => clockFace(Math.max(0, Math.floor(ms / 1000)));

/** Reads 0:00 only when nothing is left. */
export const timeLeftText = (ms: number): string => clockFace(Math.max(0, Math.ceil(ms / 1000)));

const TIME_OF_DAY = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export const timeOfDayText = (epochMs: number): string => TIME_OF_DAY.format(epochMs);

const DAY = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });

export const dayText = (epochMs: number): string => DAY.format(epochMs);

/** "1:05.3" */
export function tenthsText(ms: number): string {
  const tenths = Math.max(0, Math.round(ms / 100));
  return `${clockFace(Math.floor(tenths / 10))}.${tenths % 10}`;
}

/** "1:05", with tenths only if there are any. */
export const placeText = (ms: number): string => tenthsText(ms).replace(/\.0$/, '');

/** A typed "1:05", "1:05.3", "1:02:05" or "65", in milliseconds. NaN for anything else. */
export function msIn(text: string): number {
  const plain = text.normalize('NFKC').trim().replace(',', '.');
  if (!/^(\d+|\d*(:[0-5]?\d){1,2})(\.\d*)?$/.test(plain)) return NaN;
  return Math.round(plain.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0) * 1000);
}

/** A count of days that goes up at this device's midnight. */
export const dayOf = (epochMs: number): number =>
  Math.floor((epochMs - new Date(epochMs).getTimezoneOffset() * 60_000) / 86_400_000);
