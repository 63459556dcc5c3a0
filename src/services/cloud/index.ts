export const createCloudService = (_context: object) => ({});

export type CloudService = ReturnType<typeof createCloudService>;
