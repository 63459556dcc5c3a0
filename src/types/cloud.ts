import { z } from 'zod';
import { trackSource } from './track';

const cloudId = trackSource.exclude(['local']);

export const CLOUD_IDS = cloudId.options;

export const connectionSchema = z.object({
  id: cloudId,
  connected: z.boolean(),
  /** Holds the sync files, and is where browsing starts. Null, and nothing syncs, until the user confirms one. */
  folderPath: z.string().nullable(),
  lastSync: z.string().nullable(),
  error: z.string().nullable(),
});

export type CloudId = z.infer<typeof cloudId>;
export type CloudConnection = z.infer<typeof connectionSchema>;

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

/** What the user is importing. */
export type CloudPurpose = 'music' | 'release';

export interface CloudChoice {
  source: CloudId;
  /** The folder that the items were chosen in. */
  folder: string;
  items: CloudItem[];
}
