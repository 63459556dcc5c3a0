/** The player and the clock drift apart a little all the time. Less than this is not worth an update. */
const TOLERANCE_MS = 200;
const TIMES = ['startsAt', 'endsAt'];

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Whether two messages would look the same to the user. */
export function looksSame(a: unknown, b: unknown): boolean {
  if (a === b || !isObject(a) || !isObject(b)) return a === b;
  const keys = Object.keys(a);
  const matches = (key: string) =>
    TIMES.includes(key)
      ? Math.abs(Number(a[key]) - Number(b[key])) < TOLERANCE_MS
      : looksSame(a[key], b[key]);
  return keys.length === Object.keys(b).length && keys.every(matches);
}
