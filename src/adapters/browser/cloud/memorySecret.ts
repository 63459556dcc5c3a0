import type { Secret } from '../../common/cloud/tokens';

/** A browser has no secure storage, so a sign-in lasts as long as its tab. */
export function createMemorySecret(): Secret {
  let kept: string | null = null;
  return {
    read: async () => kept,
    write: async (value) => void (kept = value),
    remove: async () => void (kept = null),
  };
}
