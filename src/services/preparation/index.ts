export const createPreparationService = (_context: object) => ({});

export type PreparationService = ReturnType<typeof createPreparationService>;
