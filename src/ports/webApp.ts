import type { StorageOutlook } from '../types/webApp';

export interface WebApp {
  storageOutlook(): Promise<StorageOutlook>;
  /** Has the browser keep the app itself, so that it opens with no network. */
  keepOffline(): Promise<void>;
}
