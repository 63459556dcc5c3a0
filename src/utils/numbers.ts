export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export const sumOf = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  items.reduce((total, item) => total + valueOf(item), 0);

/** A number as people type it, with a point or a comma and any kind of minus. NaN for anything else. */
export function numberIn(text: string): number {
  const plain = text
    .normalize('NFKC')
    .trim()
    .replace(/^[-−–]\s*/, '-')
    .replace(/^\+\s*/, '')
    .replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}
