import type { TrackSource } from './track';

export type CloudId = Exclude<TrackSource, 'local'>;

export const CLOUD_IDS: readonly CloudId[] = ['platformDrive', 'dropbox', 'googleDrive', 'oneDrive'];

export interface CloudConnection {
  id: CloudId;
  connected: boolean;
  /** Holds the sync files, and is where browsing starts. */
  folderPath: string;
  lastSync: string | null;
  error: string | null;
}

export interface CloudItem {
  name: string;
  /** A folder's is its names from the top, joined by "/". A file's has meaning only to its store. */
  path: string;
  isFolder: boolean;
  size: number;
  /** Changes with the content. Null where the store cannot tell. */
  version: string | null;
}

/** `refused` lasts until the user reconnects. */
export type SyncActivity = 'syncing' | 'retrying' | 'refused';

/** What the user is browsing for. */
export type CloudPurpose = 'music' | 'release' | 'folder';

export interface CloudChoice {
  source: CloudId;
  /** The folder that the items were chosen in. */
  folder: string;
  items: CloudItem[];
}
