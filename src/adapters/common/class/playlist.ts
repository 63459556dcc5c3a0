import type { AudioPlaylist, AudioPlaylistStatus } from 'expo-audio';

/** Android adds `error`, which expo-audio's types leave out. */
export type PlaylistStatus = AudioPlaylistStatus & { error?: unknown };

/** Every platform has `currentStatus`, though expo-audio's types leave it out. */
export type ExpoPlaylist = AudioPlaylist & { readonly currentStatus: PlaylistStatus };

/** Platforms differ in how a playlist is made safe, how it is freed and how it fails. */
export interface PlaylistHost {
  open(options: { sources: string[]; updateInterval: number }, startMs: number): AudioPlaylist;
  close(playlist: AudioPlaylist): void;
  /** A browser sends no word of a bad file or of being paused, so both must be read from the status. */
  faultsAreSilent: boolean;
  /** Whether the browser has just refused to start sound without a tap. Each refusal is told once. */
  wasRefused?(): boolean;
}
