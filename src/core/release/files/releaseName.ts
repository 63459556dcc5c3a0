import type { ReleaseName } from '../../../types/release';
import { abbreviates, compactKey } from '../identity';

/** Words that say what a file or folder holds, and not whose it is. */
const CONTENT_WORDS =
  /(?<!\p{L})(choreo(graphy)? ?(notes?)?|notes?|booklet|master ?class|videos?|music|audio|songs?|tracks?|bonus|extras?|alternatives?|(full|continuous) (class|mix)|releases?|downloads?|archive|files|new folder|untitled|unknown album|corrected|revised|copy|(mp3|m4a|aac|alac|flac|wav|ogg)( ?(128|192|256|320) ?(k|kbps)?)?|mp4|m4v|pdf|\d{3,4}p|(dis[ck]|cd|dvd|part|img|vid|mov|side|page) ?\d+)(?!\p{L})/giu;

/** Words that can also be part of a program's name, as in "POWER ROW 12". */
const VAGUE_WORDS = /(?<!\p{L})(mix|kit|final|print|app|row|en|express|format|class)(?!\p{L})/giu;

/** Some programs issue several kinds of class under one number, and print the kind after it. */
const NUMBERED =
  /^(\p{L}[\p{L}\p{M}&'’. -]*?(?: \d\p{L}(?= \d))?)[ #-]*(\d{1,3})(?!\d)(?:[ -]*(cardio|strength|athletic|plyo)\b)?/iu;

const tidy = (text: string) => text.replace(/\s+/g, ' ').replace(/^[ .#|–-]+|[ .#|–-]+$/g, '');

const unmarked = (text: string) => tidy(text.replace(/[™®]/g, ' '));
const isName = (text: string) => /^\p{L}.*\p{L}/u.test(tidy(text.replace(VAGUE_WORDS, ' ')));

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
  const [, program, digits, kind = ''] = NUMBERED.exec(unmarked(text)) ?? [];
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
