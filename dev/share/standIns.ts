import type { Ports } from '../../src/ports';

export const shareStandIns = (_real: Ports): Partial<Ports> => ({});
