export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export const sumOf = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  items.reduce((total, item) => total + valueOf(item), 0);
