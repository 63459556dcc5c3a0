// native/watch/Messages.swift repeats the shapes that go to the watch. A name ending in "At" is in epoch milliseconds.

/** The class in a few words, for a surface that counts down by itself. */
export interface Glance {
  status: string;
  title: string;
  next: string;
  outlook: string;
  /** Null while the music waits. */
  countdown: Countdown | null;
  /** Shown in place of a countdown. Empty where there is no time to show. */
  stillClock: string;
}

interface Countdown {
  startsAt: number;
  endsAt: number;
}

export interface ActivityContent {
  current: Glance;
  /** Stays true however long the next update is withheld. */
  stale: Glance;
}

export interface ListedPlaylist {
  id: string;
  name: string;
  detail: string;
}

/** The watch vibrates once for each id, as soon as it finds itself between the two times. */
export interface HeadsUp {
  id: string;
  startsAt: number;
  endsAt: number;
}

export interface WatchClass {
  glance: Glance;
  running: boolean;
  /** Names the track, break or stop in view. */
  place: string;
  volume: number;
  headsUps: HeadsUp[];
}

export interface WatchRefusal {
  /** Of the command that was refused. */
  sentAt: number;
  text: string;
}

export interface WatchState {
  playlists: ListedPlaylist[];
  current: WatchClass | null;
  refusal: WatchRefusal | null;
}

export type WatchAction = 'choose' | 'play' | 'pause' | 'next' | 'previous' | 'volume';

export interface WatchCommand {
  action: WatchAction;
  /** Rises with every command, so it also names it. */
  sentAt: number;
  place?: string;
  playlistId?: string;
  volume?: number;
}

export type WatchStatus = 'unsupported' | 'unpaired' | 'paired' | 'installed' | 'connected';
