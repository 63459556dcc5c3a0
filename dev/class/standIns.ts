import type { Ports } from '../../src/ports';

export const classStandIns = (_real: Ports): Partial<Ports> => ({});
