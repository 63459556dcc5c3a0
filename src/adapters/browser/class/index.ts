import type { ClassPorts } from '../../../ports/class';

export const createClassPorts = () => ({}) as ClassPorts;
