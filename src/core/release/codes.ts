/** Matches 3, 03A, A03, B5 and H2A. */
export const CODE = String.raw`[A-Z]?\d{1,2}[A-Za-z]?`;

/** Also 03/04, which notes print for one track that takes the place of two. */
export const PRINTED_CODE = String.raw`${CODE}(?:(?:[/–-]| ?[+&] ?)${CODE})?`;

export const NUMBER_IN_BRACKETS = /^[([【](\d{1,2})[)\]】] ?/;

export const HIGHEST_TRACK_NUMBER = 40;

interface CodeParts {
  prefix: string;
  number: number;
  suffix: string;
}

export function codeParts(code: string): CodeParts | null {
  const [, prefix, digits, suffix] = /^([A-Z]?)(\d+)([A-Z]?)$/.exec(code.toUpperCase()) ?? [];
  return digits ? { prefix, number: Number(digits), suffix } : null;
}

/** Without leading zeros, or a T for "track". */
export const tidyCode = (code: string): string =>
  code
    .toUpperCase()
    .replace(/^T(?=\d)/, '')
    .replace(/ ?[/+&–-] ?/, '/')
    .replace(/(?<!\d)0+(?=\d)/g, '');

/** Equal for 03A, 3A and A03. */
export function codeKey(code: string): string {
  const parts = codeParts(code);
  return parts ? `${parts.number}${parts.prefix}${parts.suffix}` : code;
}

export const sameCode = (a: string, b: string): boolean => a !== '' && codeKey(a) === codeKey(b);

/**
 * Class order. A03 and B03 are parts of track 3, but a B5 or E5 with no A5 follows the class, as does a
 * number that comes a second time. Equal codes, and items without one, keep their order.
 */
export function inCodeOrder<T extends { code: string }>(items: readonly T[]): T[] {
  const keys = new Set(items.map((item) => codeKey(item.code)));
  const seen = new Map<string, number>();
  const ranked = items.map((item) => {
    const parts = codeParts(item.code);
    if (!parts) return { item, round: items.length + 1, series: '', number: 0, letter: '' };
    const { prefix, number, suffix } = parts;
    const repeats = seen.get(codeKey(item.code)) ?? 0;
    seen.set(codeKey(item.code), repeats + 1);
    const isPart = suffix === '' && /[A-D]/.test(prefix) && keys.has(`${number}A`);
    const series = isPart ? '' : prefix;
    return { item, round: repeats + (series ? 1 : 0), series, number, letter: isPart ? prefix : suffix };
  });
  ranked.sort(
    (a, b) =>
      a.round - b.round ||
      a.series.localeCompare(b.series) ||
      a.number - b.number ||
      a.letter.localeCompare(b.letter),
  );
  return ranked.map(({ item }) => item);
}
