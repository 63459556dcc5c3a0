import { v4, v5 } from 'uuid';

const NAMESPACE = '8a8ead08-5b1c-4f0e-9d38-1c0a7e5f8b21';

/** Math.random is enough: ids need only differ, and Hermes has no `crypto`. */
export const newId = (): string => v4({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });

/** The same parts give the same id on every device. */
export const derivedId = (...parts: (string | number)[]): string => v5(JSON.stringify(parts), NAMESPACE);

export const byId = <T extends { id: string }>(items: readonly T[]): Map<string, T> =>
  new Map(items.map((item) => [item.id, item]));
