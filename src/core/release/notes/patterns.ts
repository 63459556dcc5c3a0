/** A whole number, perhaps with a half: 4, 3½, 3.5 or ½. */
export const AMOUNT = String.raw`(?:\d{1,3}(?:[.,]\d{1,2}| ?[½¼¾])?|[½¼¾])`;

const EIGHTS = String.raw`${AMOUNT}(?:[xX×]\d{1,2}| [xX×] 8)(?![\d\p{L}]|/\d)`;
const SECONDS = String.raw`\d{1,3} ?(?:s|[Ss]ecs?|[Ss]econds|SECS?|SECONDS)\b`;

export const LEADING_COUNTS = new RegExp(`^(?:${EIGHTS}|${SECONDS})`, 'u');
export const EIGHTS_ANYWHERE = new RegExp(String.raw`(?<![^\s/(])${EIGHTS}`, 'u');

/** How coaching begins, unlike the rest of a move's name. */
export const SENTENCE = /^[\p{Lu}\d]\S* (?!(?:with|and|or)\b)\p{Ll}/u;

export const BREATH = /^(?:inhale|exhale|breathe)\b/i;

export const CLOCK = String.raw`\d{1,2}:[0-5]\d`;

/** A line's time, as opposed to a song's length. */
export const LEADING_CLOCK = new RegExp(String.raw`^(${CLOCK})(?: ?[-–] ?${CLOCK})?(?![\d:]| ?mins?\b)`, 'i');

/** Reads "3:12" or "1:03:12". */
export const clockMs = (clock: string): number =>
  clock.split(/\D/).reduce((total, part) => total * 60 + Number(part), 0) * 1000;

/** The time that a line starts with, and what follows it. */
export function leadingTime(text: string): { ms: number; rest: string } {
  const [lead = '', clock = ''] = LEADING_CLOCK.exec(text) ?? [];
  return { ms: clockMs(clock), rest: text.slice(lead.length).trim() };
}

export const isTime = ({ text }: { text: string }): boolean => LEADING_CLOCK.test(text);
export const isCounts = ({ text }: { text: string }): boolean => LEADING_COUNTS.test(text);
