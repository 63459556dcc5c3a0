export const createDiagnostics = (_context: object) => ({ report(_error: unknown): void {} });

export type Diagnostics = ReturnType<typeof createDiagnostics>;
