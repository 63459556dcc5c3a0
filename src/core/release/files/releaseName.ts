import type { ReleaseName } from '../../../types/release';
import { abbreviates, compactKey } from '../identity';

const CONTENTS = [
  'choreo(graphy)? ?(notes?)?|notes?|booklet|master ?class|videos?|music|audio|songs?|tracks?',
  'bonus|extras?|alternatives?|(full|continuous) (class|mix)',
  'releases?|downloads?|archive|files|new folder|untitled|unknown album|corrected|revised|copy',
  String.raw`(mp3|m4a|aac|alac|flac|wav|ogg)( ?(128|192|256|320) ?(k|kbps)?)?|mp4|m4v|pdf|\d{3,4}p`,
  String.raw`(dis[ck]|cd|dvd|part|img|vid|mov|side|page) ?\d+`,
];
/** Words that say what a file or folder holds, and not whose it is. */
const CONTENT_WORDS = new RegExp(String.raw`(?<!\p{L})(${CONTENTS.join('|')})(?!\p{L})`, 'giu');

/** Words that can also be part of a program's name, as in "POWER ROW 12". */
const VAGUE_WORDS = /(?<!\p{L})(mix|kit|final|print|app|row|en|express|format|class)(?!\p{L})/giu;

/** Words, as in "LIFT STRONG" or "THE RIDE 3D", or a letter with digits, as in "R30" or "H2O". */
const PROGRAM = String.raw`\p{L}\d{1,2}\p{L}?(?= \d)|\p{L}[\p{L}\p{M}&'’. -]*?(?: \d\p{L}(?= \d))?`;
/** Some programs issue several kinds of class under one number, and print the kind after it. */
const KIND = 'cardio|strength|athletic|plyo';
const NUMBERED = new RegExp(String.raw`^(${PROGRAM})[ #-]*(\d{1,3})(?!\d)(?:[ -]*(${KIND})\b)?`, 'iu');
const QUARTER = String.raw`Q[1-4][ -]?20\d\d|20\d\d[ -]?Q[1-4]`;
const DAY = String.raw`20\d\d[-.]\d\d[-.]\d\d|\d\d?[-.]\d\d?[-.](?:20)?\d\d`;
/** All of it is the release's number. Its first figure alone would be the same next month or next year. */
const DATE = new RegExp(String.raw`\b(?:${QUARTER}|${DAY})\b`, 'i');

const tidy = (text: string) => text.replace(/\s+/g, ' ').replace(/^[ .#|–-]+|[ .#|–-]+$/g, '');

const unmarked = (text: string) => tidy(text.replace(/[™®]/g, ' '));
const isName = (text: string) => /^\p{L}(\d|.*\p{L})/u.test(tidy(text.replace(VAGUE_WORDS, ' ')));

/** The release's own name begins after a trade mark, where the capitals end, or after the first word. */
function withoutNumber(text: string): ReleaseName {
  const [, program = text, number = ''] =
    /^([^™®]+)[™®](.+)$/.exec(text) ??
    /^([^\p{Ll}]{2,}) (\p{Lu}\p{Ll}.*)$/u.exec(text) ??
    /^(\S+) (.+)$/.exec(text) ??
    [];
  return { program: unmarked(program), number: unmarked(number) };
}

/** Reads "PROGRAM™ 108", "PROGRAM92" or "PROGRAM United". Null for text that names no release. */
export function readReleaseName(source: string): ReleaseName | null {
  const text = source
    .slice(0, 200)
    .normalize('NFC')
    .replace(/\((TM|R)\)/gi, '™')
    .replace(/_|[([][^)\]]*[)\]]|(?=Choreography)/g, ' ')
    .replace(CONTENT_WORDS, ' ');
  const [date] = DATE.exec(text) ?? [];
  const undated = unmarked(text.replace(DATE, ' '));
  const [, program, digits, kind = ''] = NUMBERED.exec(undated) ?? [];
  if (date && !digits) return isName(undated) ? { program: undated, number: date } : null;
  if (digits)
    return isName(program) ? { program: tidy(`${program} ${kind}`), number: `${Number(digits)}` } : null;
  return isName(text) ? withoutNumber(tidy(text.replace(VAGUE_WORDS, ' '))) : null;
}

export const isNumbered = (name: ReleaseName | null): name is ReleaseName =>
  name !== null && /^\d+$/.test(name.number);

/** True also for "LW12" and "LIFTWAVE 12". */
export function sameRelease(a: ReleaseName, b: ReleaseName): boolean {
  const [first, second] = [compactKey(a.program), compactKey(b.program)];
  return (
    compactKey(a.number) === compactKey(b.number) &&
    (abbreviates(first, second) || abbreviates(second, first))
  );
}
