export const createReleaseService = (_context: object) => ({});

export type ReleaseService = ReturnType<typeof createReleaseService>;
