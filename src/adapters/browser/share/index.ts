import type { SharePorts } from '../../../ports/share';

export const createSharePorts = () => ({}) as SharePorts;
