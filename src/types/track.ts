export type TrackSource = 'local' | 'platformDrive' | 'dropbox' | 'googleDrive' | 'oneDrive';

/** What names a song wherever its audio is not at hand. */
export interface Song {
  title: string;
  /** Empty when unknown. */
  artist: string;
  durationMs: number;
}

export interface Track extends Song {
  /** Derived from the file's content, so two devices that import it agree. */
  id: string;
  album: string;
  /** Only on later discs of an album. */
  discNumber?: number;
  trackNumber: number | null;
  /** Relative to the file store, because iOS moves the app's folder on an update. */
  fileUri: string;
  coverUri: string | null;
  /** The name the file had when it was imported. */
  fileName: string;
  source: TrackSource;
  bpm: number | null;
  missing: boolean;
}
