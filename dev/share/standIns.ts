import type { Ports } from '../../src/ports';
import { relayNetwork } from './relayNetwork';

export const shareStandIns = (real: Ports): Partial<Ports> => ({ nearby: real.nearby ?? relayNetwork });
