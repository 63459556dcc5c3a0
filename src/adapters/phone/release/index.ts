import type { ReleasePorts } from '../../../ports/release';
import type { FileStore } from '../../../ports/library';

export const createReleasePorts = (_files: FileStore) => ({}) as ReleasePorts;
