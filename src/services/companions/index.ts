export const createCompanionService = (_context: object) => ({});

export type CompanionService = ReturnType<typeof createCompanionService>;
