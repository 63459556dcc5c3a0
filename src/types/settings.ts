export interface Settings {
  headsUpSec: number;
  syncPlatformDrive: boolean;
  diagnosticsOptIn: boolean;
  /** Most recently taught first. */
  recentPlaylistIds: string[];
}
