// Instructors put a time before its words, after them or inside a sentence, and several on one line.
import type { Timed } from '../types';
import { AND, FURTHEST_CUE_MS, hasWords, spansIn, type Span } from './spans';

const CLAUSE_END = new RegExp(String.raw`[,;>|→•\t]|[.!](?= )| (?:[/–—-]|${AND})(?= )`, 'g');
const SEPARATOR = /[\s.,;:>|→•/=–—-]/;
const AND_AT_AN_END = new RegExp(`^(?:(?:${AND}) ){1,2}|(?: (?:${AND})){1,2}$`, 'gi');
/** What stands between a time and its words: a dash, a colon, an arrow or a row of dots. */
const AFTER_TIME = /^\s?(?:\.{4,}|>+(?= )|[-–—→:;,|.=](?!\.)>?)?\s?/;
const LIST_NUMBER = /^(?:\d{1,3}|[a-z])[.)]\s/;

export interface TypedLine {
  /** Words before the cues that belong to no cue, such as a song's title and length. */
  opening: string;
  cues: Timed[];
  /** `song` has a title and length, then cues. In `unsure`, one time follows words and may be a song's length. */
  form: 'song' | 'timeFirst' | 'wordsFirst' | 'unsure';
}

/** Without the punctuation and the "and then" that joined it to its neighbours. */
function trimmed(words: string): string {
  const withoutSeparators = (text: string) => {
    const letters = [...text];
    const isKept = (letter: string) => !SEPARATOR.test(letter);
    return letters.slice(letters.findIndex(isKept), letters.findLastIndex(isKept) + 1).join('');
  };
  return withoutSeparators(withoutSeparators(words).replace(AND_AT_AN_END, ''));
}

/** Where the cues begin, on a line that names its song first or opens with a clause that has no time. */
function openingEnd(line: string): number {
  const spans = spansIn(line);
  const [first, second] = spans;
  if (!first) return 0;
  const [before, after] = [line.slice(0, first.from), line.slice(first.to, second?.from)];
  if (!hasWords(before)) return 0;
  const [{ ms, endMs }] = first.times;
  // "Tailwind (3:30) 0:20 Sit"
  const isLength = second && !first.announced && !endMs && second.times[0].ms < ms;
  if (isLength) return first.to + Math.max(0, after.lastIndexOf('\t'));
  // "Tailwind: Sit (0:20), Stand (0:50)"
  const [label] = /^[^:\t]+: (?=[\p{L} ]+$)/u.exec(before) ?? [];
  const endsInTime = !hasWords(line.slice(spans[spans.length - 1].to));
  if (label && second && endsInTime) return label.length;
  if (!hasWords(after) || !/^\s/.test(after)) return 0;

  const isTableRow = before.endsWith('\t');
  // "Start easy. At 0:30 add a gear"
  const isClause = /[,;.] $/.test(before) && first.announced;
  // "Tailwind: 0:20 Sit, 0:50 Stand"
  const isList = second
    ? /[:–—-] $/.test(before) && hasWords(line.slice(second.to))
    : before.endsWith(': ') && /^ \p{Lu}/u.test(after);
  return isTableRow || isClause || isList ? first.from : 0;
}

/** Where the cue of `span` begins, after that of `last`. Null if its time is only a part of the last cue's words. */
function cueStart(line: string, last: Span, span: Span, lastHasWordsFirst: boolean): number | null {
  const laterMs = span.times[0].ms - last.times[0].ms;
  if (laterMs > FURTHEST_CUE_MS || laterMs <= 0) return null;
  const ends = [...line.slice(last.to, span.from).matchAll(CLAUSE_END)].map(({ index }) => last.to + index);
  const opensClause =
    ends.length > 0 && !hasWords(line.slice(ends.at(-1), span.from).replace(CLAUSE_END, ''));
  const next = trimmed(line.slice(span.to, span.to + 20));
  // "0:10 sit, 0:40 stand"
  if (opensClause && hasWords(next)) return span.from;
  // "Sit at 0:10, stand at 0:40"
  if (lastHasWordsFirst) return ends.find((end) => /[.;]/.test(line[end])) ?? ends[0] ?? last.to;
  // "0:10 Sit, stand at 0:40"
  if (ends.length > 0 && !opensClause && span.announced) return ends[ends.length - 1];
  // "0:10 Sit 0:40 Stand", but not "0:10 Sprint (0:30) Fast"
  return /^\p{Lu}/u.test(next) && (last.bracketed || !span.bracketed) ? span.from : null;
}

function wordsAround(before: string, after: string): string {
  // "Chorus (0:45): Squat" has two cells, where "Stand at 0:45 and push" is one sentence.
  const goesOn = /^,? \p{Ll}/u.test(after);
  if (before === '' || !goesOn) return [before, trimmed(after)].filter(Boolean).join('\t');
  return trimmed(before + after);
}

function cuesIn(line: string, spans: Span[]): Timed[] {
  const cues = [{ span: spans[0], start: 0 }];
  const wordsBefore = ({ span, start }: (typeof cues)[number]) => {
    const words = line.slice(start, span.from);
    return hasWords(words) ? trimmed(words.replace(LIST_NUMBER, '')) : '';
  };
  for (const span of spans.slice(1)) {
    const last = cues[cues.length - 1];
    const start = cueStart(line, last.span, span, wordsBefore(last) !== '');
    if (start !== null) cues.push({ span, start });
  }
  const shared = cues.length > 1 || spans[0].times.length > 1;
  return cues.flatMap((cue, index) => {
    const [before, after] = [wordsBefore(cue), line.slice(cue.span.to, cues[index + 1]?.start)];
    const asTyped = after.replace(AFTER_TIME, '').replace(/^"(.*)"$/, '$1');
    const rest = cues.length === 1 && before === '' ? asTyped : wordsAround(before, after);
    return cue.span.times.map((time) => ({ ...time, rest, shared }));
  });
}

/** Null for a line with no time in it. */
export function readTypedLine(line: string): TypedLine | null {
  if (!/\d/.test(line)) return null;
  // "Tailwind (3:30). Start easy. At 0:30 add a gear" has both a heading and a clause before its cue.
  const headingEnd = openingEnd(line);
  const opening = line.slice(0, headingEnd && headingEnd + openingEnd(line.slice(headingEnd)));
  const rest = line.slice(opening.length);
  const spans = spansIn(rest);
  if (spans.length === 0) return null;
  const cues = cuesIn(rest, spans);
  const [{ from, to, announced }] = spans;
  const followsWords = hasWords(rest.slice(0, from)) || (opening !== '' && rest[to] === '\t');
  const form = !followsWords ? 'timeFirst' : cues.length > 1 || announced ? 'wordsFirst' : 'unsure';
  return { opening: trimmed(opening), cues, form: /:\d\d/.test(opening) ? 'song' : form };
}
