/** A failure whose message is written for the user. */
export class UserError extends Error {}

/** A browser fetches each parser when it first needs it. */
export const isOffline = (error: unknown): boolean => (error as Error | null)?.name === 'AsyncRequireError';

export function messageOf(error: unknown): string {
  if (isOffline(error)) return 'Part of the app could not be loaded. Go online and try again.';
  return error instanceof Error ? error.message : String(error);
}
