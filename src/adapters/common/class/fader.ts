import type { ExpoPlaylist } from './playlist';

const FADE_MS = 200;
const STEP_MS = 10;
/** A step that comes late counts as no more than this, since a large one would click. */
const LONGEST_STEP_MS = 40;

/** Owns a playlist's volume, and takes it down before a pause so that the music does not stop with a click. */
export function createFader(playlist: ExpoPlaylist, now: () => number) {
  let volume = 1;
  let fade: { leftMs: number; steppedAt: number; stop(): void } | undefined;
  const waiting: (() => void)[] = [];

  const apply = () => void (playlist.volume = volume * (fade ? fade.leftMs / FADE_MS : 1));

  function endFade() {
    fade?.stop();
    fade = undefined;
    for (const task of waiting.splice(0)) task();
  }

  function pause() {
    playlist.pause();
    endFade();
  }

  function step() {
    if (!fade) return;
    fade.leftMs -= Math.min(LONGEST_STEP_MS, Math.abs(now() - fade.steppedAt));
    fade.steppedAt = now();
    if (fade.leftMs > 0) apply();
    else pause();
  }

  return {
    apply,
    pause,
    isFading: () => fade !== undefined,
    whenQuiet: (task: () => void) => (fade ? void waiting.push(task) : task()),
    setVolume(level: number) {
      if (level === volume) return;
      volume = level;
      apply();
    },
    fadeAndPause() {
      const timer = setInterval(step, STEP_MS);
      // The player's events go on where timers stop.
      const events = playlist.addListener('playlistStatusUpdate', step);
      fade = { leftMs: FADE_MS, steppedAt: now(), stop: () => (clearInterval(timer), events.remove()) };
    },
    restore() {
      endFade();
      apply();
    },
  };
}
