import type { LibraryPorts } from '../../../ports/library';

export const createLibraryPorts = () => ({}) as LibraryPorts;
