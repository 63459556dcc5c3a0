import type { AudioPlaylist, AudioPlaylistStatus } from 'expo-audio';

/** Android adds `error`, which expo-audio's types leave out. */
export type PlaylistStatus = AudioPlaylistStatus & { error?: unknown };

/** Every platform has `currentStatus`, though expo-audio's types leave it out. */
export type ExpoPlaylist = AudioPlaylist & { readonly currentStatus: PlaylistStatus };

interface PlaylistOptions {
  sources: string[];
  updateInterval: number;
}

export type CreatePlaylist = (options: PlaylistOptions) => AudioPlaylist;

/** Platforms differ in how a playlist is made safe, how it is freed and how it fails. */
export interface PlaylistHost {
  open(options: PlaylistOptions): ExpoPlaylist;
  /** Makes it the playlist that the system pauses for a call. */
  attach?(playlist: AudioPlaylist, firstUri: string, startMs: number): void;
  close(playlist: AudioPlaylist): void;
  now(): number;
  canSetVolume: boolean;
  /** How long a loaded file takes to be heard, until that has been measured. */
  startDelayMs: number;
  /** A browser starts each file only once the one before has been heard to its end. */
  joinsLeaveHoles: boolean;
  /** A browser sends no word of a bad file or of being paused, so both must be read from the status. */
  faultsAreSilent: boolean;
  /** Whether the browser has just refused to start sound without a tap. Each refusal is told once. */
  wasRefused?(): boolean;
}
