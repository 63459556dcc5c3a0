/** Equal for names that differ only in case, Unicode form, extra spaces or characters that show as nothing. */
export const nameKey = (text: string): string =>
  text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKC')
    .replace(/[\s\p{Cc}\u2800]+/gu, ' ')
    .trim()
    .toLowerCase();

const PLAIN_ASCII = /^[ -~]*$/;
const UNSPLIT_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
  '‘': "'",
};

/** For search and matching: also ignores accents, runs of spaces and the curl of an apostrophe. */
export function searchKey(text: string): string {
  const lower = text.trim().replace(/\s+/g, ' ').toLowerCase();
  if (PLAIN_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđıßæœ’‘]/g, (letter) => UNSPLIT_LETTERS[letter]);
}

const PUNCTUATION = /[!-/:-@[-`{-~¡¿ʼ‐-‧]/g;

/** What a search looks in. It also holds each word without its punctuation, so that "dont" finds "Don't". */
export function searchableText(text: string): string {
  // As an apostrophe, an acute accent would otherwise fall apart into a space.
  const key = searchKey(text.replaceAll('´', "'"));
  const bare = key.replace(PUNCTUATION, '');
  return bare === key ? key : `${key} ${bare}`;
}

/** The words to look for in `searchableText`. */
export const searchWords = (query: string): string[] =>
  searchKey(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => word.replace(PUNCTUATION, '') || word);

const END_LETTERS = 30;

/** Shortens a long title in the middle, since its end often says which version of the song it is. */
export function withBothEnds(title: string): string {
  const letters = [...title];
  if (letters.length <= 2 * END_LETTERS + 4) return title;
  return `${letters.slice(0, END_LETTERS).join('').trimEnd()}… ${letters.slice(-END_LETTERS).join('').trimStart()}`;
}

const withCommas = new Intl.NumberFormat('en').format;

export const counted = (count: number, noun: string, plural = `${noun}s`): string =>
  `${withCommas(count)} ${count === 1 ? noun : plural}`;

/** Such as "One, Two and 3 more". */
export const listText = (names: readonly string[], most: number): string =>
  names.slice(0, most).join(', ') + (names.length > most ? ` and ${names.length - most} more` : '');

/** Orders "Track 2" before "Track 10". */
export const naturalOrder = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;
