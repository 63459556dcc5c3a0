// What the app works out by itself is stamped in 1970, so that in sync it never beats what a person did.

/** Later than every derived stamp, and earlier than every authored one. */
export const LAST_DERIVED_STAMP = '1970-12-31T00:00:00.000Z';

export interface Stamped {
  updatedAt: string;
}

export const isAuthored = (record: Stamped | undefined): boolean =>
  record !== undefined && record.updatedAt > LAST_DERIVED_STAMP;

/** Later than the version being replaced, so that an edit wins even on a device whose clock is behind. */
export const stampAfter = (replaced: Stamped | undefined, nowMs: number): string =>
  new Date(Math.max(nowMs, replaced ? Date.parse(replaced.updatedAt) + 1 : 0)).toISOString();

export const oldestFirst = (a: Stamped & { id: string }, b: Stamped & { id: string }): number =>
  (a.updatedAt === b.updatedAt ? a.id < b.id : a.updatedAt < b.updatedAt) ? -1 : 1;
