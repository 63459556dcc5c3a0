import type { MediaPorts } from '../../../ports/media';
import type { FileStore } from '../../../ports/library';

export const createMediaPorts = (_files: FileStore) => ({}) as MediaPorts;
