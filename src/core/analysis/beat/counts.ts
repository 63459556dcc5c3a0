const FRACTIONS: Record<string, string> = { '¼': '.25', '½': '.5', '¾': '.75' };
const TERM = /^(?:(\d*\.?\d+)[x×*])?(\d+)(?:cts?|counts?)?$/;

/** How many counts "4x8", "3½x8", "2x8+4" or "16 cts" stand for; null for anything else, such as "30 secs". */
export function countsIn(printed: string): number | null {
  const plain = printed
    .toLowerCase()
    .replace(/[¼½¾]/g, (fraction) => FRACTIONS[fraction])
    .replace(/,/g, '.')
    .replace(/\s/g, '');
  let total = 0;
  for (const term of plain.split('+')) {
    const match = TERM.exec(term);
    if (!match) return null;
    total += Number(match[1] ?? 1) * Number(match[2]);
  }
  return total > 0 && Number.isFinite(total) ? total : null;
}
