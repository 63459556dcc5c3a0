export const createLibraryService = (_context: object) => ({});

export type LibraryService = ReturnType<typeof createLibraryService>;
