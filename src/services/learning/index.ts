export const createLearningService = (_context: object) => ({});

export type LearningService = ReturnType<typeof createLearningService>;
