import type { CloudPorts } from '../../../ports/cloud';
import type { FileStore } from '../../../ports/library';

export const createCloudPorts = (_files: FileStore) => ({}) as CloudPorts;
