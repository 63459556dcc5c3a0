export const createPlaylistService = (_context: object) => ({});
