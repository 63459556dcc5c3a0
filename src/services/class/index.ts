export const createClassService = (_context: object) => ({});

export type ClassService = ReturnType<typeof createClassService>;
