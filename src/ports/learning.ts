import type { VideoPlayer } from 'expo-video';

/** `played` and `paused` come from outside the app, such as a call or a media key. */
export type DeckEvent = 'changed' | 'played' | 'paused' | 'ended' | 'failed';

/** Plays one video or music file for learning. Calls made while it loads take effect once it has. */
export interface Deck {
  /** For the view that shows it. */
  player: VideoPlayer;
  positionMs(): number;
  /** 0 until it has loaded. */
  durationMs(): number;
  /** Playing, and not waiting for a load or a seek. */
  isMoving(): boolean;
  seek(ms: number): void;
  setPlaying(playing: boolean): void;
  setRate(rate: number): void;
  setMuted(muted: boolean): void;
  /** Picks an audio stream, or with null the one it began on. False where the platform cannot. */
  selectStream(index: number | null): boolean;
  /** Resolves once the system's sound is free for a class. */
  release(): Promise<void>;
}

export interface LearningPorts {
  /** `source` is a URI or a bundled asset. */
  openDeck(source: string | number, listener: (event: DeckEvent) => void): Deck;
}
