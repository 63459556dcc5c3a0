// The ways in which a time, or a span of time, is typed.
import { clockMs } from '../patterns';
import type { Timed } from '../types';

const AT = String.raw`@|~|[Mm]in\.?|[Aa]t|[Ff]rom|[Aa]round|[Bb]ei|[Aa]b|[Vv]on|[Àà]|[Dd]e|[Ee]n|[Aa] los|[Aa]os|[Vv]id|[Oo]p`;
const UNTIL = String.raw`[-–—=>~〜～←-⇿➔-➿⟶]{1,3}|to|until|till?|bis|tot|hasta|à|a`;
export const AND = String.raw`and|then|und|dann|et|puis|y|luego|e|och|og|en`;

const BEFORE_SECONDS = String.raw`(?:(?:\d{1,2}:)?\d{1,2}[:.'’m]|:)`;
const FRACTION = String.raw`[.,]\d{1,3}(?![\dxX×/:])`;
/** "1:05", ":40", "0:01:05", "1.05", "1m05s" or "1:05.5". */
const TIME = String.raw`${BEFORE_SECONDS}[0-5]\d(?:${FRACTION})?(?:s\b|''|’’|”)?`;
/** The song's end, unlike the first word of "End with a jump". */
const SONG_END = String.raw`(?:end|END)(?= \p{Lu}\p{Ll})|(?:[Ee]nd|END)(?=[\]):\t]| [-–—] )|(?<=\d-)(?:[Ee]nd|END)$`;

const NOT_INSIDE_A_WORD = String.raw`(?<![\p{L}\d]|\d[:.'’])`;
const NO_WEIGHT_OR_HOUR = String.raw`(?!\d| ?(?:kg|lbs?|[ap]m|[AP]M|Uhr)\b)`;
const MINUTES = String.raw` ?(?:mins?\b\.?|Min\.)`;
const END_AND_LENGTH_CELLS = String.raw`(?:\t${TIME}(?=\t)){0,2}`;
const LENGTH_IN_BRACKETS = String.raw`\s[[(](?:\d+ ?[sm][\w ]{0,8}|${TIME})[\])]`;

/** "1:05", "at :40", "[0:20 – 1:00]" or "0:20 → 1:00 (40s)". */
const SPAN = new RegExp(
  String.raw`${NOT_INSIDE_A_WORD}((?:${AT}) ?)?([[(])?"?(${TIME})"?(?:\s?(?:${UNTIL})\s?(${TIME}|${SONG_END}))?` +
    String.raw`${NO_WEIGHT_OR_HOUR}(${MINUTES})?${END_AND_LENGTH_CELLS}(?:${LENGTH_IN_BRACKETS})?[\])]?`,
  'gu',
);
/** Words after which a time is a length or an end, as in "sprint for 0:30". */
const NO_START = /(?:^|\s)(?:for|every|of|x|für|pendant|durante|until|till?|bis|hasta) $/i;
const BETWEEN_TIMES = new RegExp(String.raw`^[ ,;&+/]*(?:(?:${AND}) )?(?:again )?$`);

/** A time this long after the line's last is no cue, as in "0:10 Tabata 20:10". */
export const FURTHEST_CUE_MS = 8 * 60_000;

export interface Span {
  from: number;
  to: number;
  /** Several, when one cue is listed with every time at which it comes. */
  times: Pick<Timed, 'ms' | 'endMs'>[];
  /** It follows a word such as "at". */
  announced: boolean;
  bracketed: boolean;
}

export const hasWords = (text: string): boolean => /\p{L}/u.test(text);

function timeMs(time: string): number {
  const [, clock, fraction = '0'] = /^(.*?[:.'’m]\d\d(?::\d\d)?)(?:[.,](\d+))?\D*$/.exec(time) ?? [];
  return clockMs(clock) + Math.round(Number(`0.${fraction}`) * 1000);
}

export function spansIn(text: string): Span[] {
  const spans: Span[] = [];
  for (const match of text.matchAll(SPAN)) {
    const [whole, at, bracket, start, end, minutes] = match;
    const from = match.index;
    const last = spans.at(-1);
    const before = text.slice(last?.to ?? 0, from);
    // "1.05" is a time only where nothing else is likely.
    const isDecimal = !start.includes(':') && !at && !bracket && !end && (last || hasWords(before));
    const isLength = minutes && !at && !end;
    if (isDecimal || isLength || NO_START.test(before.slice(-10))) continue;
    const time = { ms: timeMs(start), ...(/\d/.test(end ?? '') && { endMs: timeMs(end) }) };
    const to = from + whole.length;
    if (last && BETWEEN_TIMES.test(before) && time.ms - last.times[0].ms < FURTHEST_CUE_MS) {
      last.times.push(time);
      last.to = to;
    } else {
      spans.push({ from, to, times: [time], announced: Boolean(at), bracketed: Boolean(bracket) });
    }
  }
  return spans;
}
