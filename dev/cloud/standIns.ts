import type { Ports } from '../../src/ports';

export const cloudStandIns = (_real: Ports): Partial<Ports> => ({});
