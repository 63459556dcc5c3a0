import type { CompanionPorts } from '../../../ports/companions';

export const createCompanionPorts = (): CompanionPorts => ({
  liveActivity: null,
  homeWidget: null,
  watch: null,
});
