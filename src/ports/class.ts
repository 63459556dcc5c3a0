import type { Mix } from '../core/class/mix';
import type { PlayerReport } from '../core/class/observations';
import type { NowPlaying } from '../core/class/wording';
import type { ClassCommand, InterruptionReason } from '../types/class';

/** Plays a queue of files with no help from JavaScript. What it pauses, replaces or unloads fades for a moment first. */
export interface QueuePlayer {
  /** Loads these in place of what it had, paused at `startMs` of the first. */
  load(uris: string[], startMs: number): void;
  /** Replaces the queue from an item after the current one. */
  replaceFrom(item: number, uris: string[]): void;
  play(): void;
  pause(): void;
  /** Stops every sound at once, those that are fading too. */
  silence(): void;
  setMix(mix: Mix, beepUri: string | undefined): void;
  /** Reports the position now. */
  refresh(): void;
  unload(): void;
  /** Reports are always about what is loaded now. Ticks come while it plays, also where timers are stopped. */
  listen(onReport: (report: PlayerReport) => void, onTick: () => void): void;
}

export type SoundRefusal = 'call' | 'background' | 'other-tab';

export interface SessionListener {
  onCommand(command: ClassCommand): void;
  onInterruption(reason: InterruptionReason): void;
  /** Now and then while nothing plays, where timers stop on a locked phone. */
  onWaiting(): void;
}

/** The system's side of playing: the right to make sound, the lock screen and the headset. */
export interface AudioSession {
  /** Takes the sound before each start, or says why it cannot be had. */
  claim(): Promise<SoundRefusal | null>;
  show(card: NowPlaying): void;
  /** Clears the lock screen and gives the sound back. */
  end(): void;
  /** Tells whether another browser tab has a class on: now, when one starts, and often until it is over. */
  watchOtherTabs(listener: (hasClass: boolean) => void): void;
  listen(listener: SessionListener): void;
}

export interface ClassPorts {
  player: QueuePlayer;
  /** False where only the device's own buttons set it, as in Safari on an iPad. */
  canSetVolume: boolean;
  audioSession: AudioSession;
  vibrate(): void;
}
