import type { TrackSource } from './track';

export type CloudService = Exclude<TrackSource, 'local'>;

export interface CloudConnection {
  id: CloudService;
  connected: boolean;
  folderPath: string;
  lastSync: string | null;
  error: string | null;
}
