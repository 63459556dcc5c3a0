import type { CompanionPorts } from '../../../ports/companions';

export const createCompanionPorts = () => ({}) as CompanionPorts;
