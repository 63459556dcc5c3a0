export const createShareService = (_context: object) => ({});

export type ShareService = ReturnType<typeof createShareService>;
