import type { ReleaseName } from '../../types/release';
import { compactKey } from './identity';

/** Words that say what a file or folder holds, and not whose it is. */
const CONTENT_WORDS =
  /(?<!\p{L})(choreo(graphy)? ?(notes?)?|notes?|booklet|master ?class|videos?|music|audio|songs?|tracks?|bonus|extras?|alternatives?|(full|continuous) (class|mix)|mix|releases?|kit|downloads?|archive|files|new folder|untitled|unknown album|corrected|revised|final|copy|print|app|row|en|mp[34]|m4[av]|pdf|\d{3,4}p|(dis[ck]|cd|dvd|part|img|vid|mov|side|page) ?\d+)(?!\p{L})/giu;

const NUMBERED = /^(\p{L}[\p{L}\p{M}&'’. -]*?)[ #-]*(\d{1,3})(?!\d)/u;

const tidy = (text: string) => text.replace(/\s+/g, ' ').replace(/^[ .#|–-]+|[ .#|–-]+$/g, '');

/** Reads "PROGRAM™ 108", "PROGRAM92" or "PROGRAM United". Null for text that names no release. */
export function readReleaseName(source: string): ReleaseName | null {
  const plain = source.slice(0, 200).normalize('NFC').replace(/_/g, ' ');
  if (/^track ?\d/i.test(plain)) return null;
  const text = tidy(
    plain
      .replace(/\((TM|R)\)/gi, '™')
      .replace(/[([][^)\]]*[)\]]/g, ' ')
      .replace(/(?=Choreography)/g, ' ')
      .replace(CONTENT_WORDS, ' '),
  );
  const unmarked = tidy(text.replace(/[™®]/g, ' '));
  if (!/^\p{L}.*\p{L}/u.test(unmarked)) return null;

  const [, program, digits] = NUMBERED.exec(unmarked) ?? [];
  if (digits)
    return tidy(program).length > 1 ? { program: tidy(program), number: `${Number(digits)}` } : null;

  const [, before, after] =
    /^([^™®]+)[™®](.+)$/.exec(text) ??
    /^([^\p{Ll}]{2,}) (\p{Lu}\p{Ll}.*)$/u.exec(unmarked) ??
    /^(\S+) (.+)$/.exec(unmarked) ??
    [];
  if (!after) return { program: unmarked, number: '' };
  return { program: tidy(before), number: tidy(after.replace(/[™®]/g, ' ')) };
}

export const isNumbered = (name: ReleaseName | null): name is ReleaseName =>
  name !== null && /^\d+$/.test(name.number);

function abbreviates(short: string, long: string): boolean {
  let found = 0;
  for (const letter of long) if (short.startsWith(letter, found)) found += letter.length;
  return found === short.length;
}

/** True also for "LW12" and "LIFTWAVE 12". */
export function sameRelease(a: ReleaseName, b: ReleaseName): boolean {
  const [first, second] = [compactKey(a.program), compactKey(b.program)];
  return (
    compactKey(a.number) === compactKey(b.number) &&
    (abbreviates(first, second) || abbreviates(second, first))
  );
}
