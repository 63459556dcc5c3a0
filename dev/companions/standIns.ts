import type { Ports } from '../../src/ports';

export const companionStandIns = (): Partial<Ports> => ({});
