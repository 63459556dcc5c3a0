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

export const searchWords = (query: string): string[] => searchKey(query).split(' ').filter(Boolean);

export const counted = (count: number, noun: string, plural = `${noun}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? noun : plural}`;

/** Orders "Track 2" before "Track 10". */
export const naturalOrder = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;
