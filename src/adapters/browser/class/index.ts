import { createAudioPlaylist } from 'expo-audio';
import type { ClassPorts } from '../../../ports/class';
import { createMediaSession } from './mediaSession';
import { createBrowserPlayer } from './player';

/** Long enough for the player to notice that it stands still, in a hidden tab too. */
const REFUSAL_COUNTS_MS = 3000;

/** expo-audio drops the promise of `play()`, so its failures come as unhandled rejections. */
function watchRefusals(): () => boolean {
  let refusedAt = -Infinity;
  addEventListener('unhandledrejection', (event) => {
    if (!(event.reason instanceof DOMException)) return;
    const isRefusal = event.reason.name === 'NotAllowedError';
    if (isRefusal) refusedAt = performance.now();
    // The queue player learns of the other failures from the position.
    if (isRefusal || /play\(\)|supported source/.test(event.reason.message)) event.preventDefault();
  });
  return () => {
    const isRecent = performance.now() - refusedAt < REFUSAL_COUNTS_MS;
    refusedAt = -Infinity;
    return isRecent;
  };
}

function canSetVolume(): boolean {
  const probe = Object.assign(document.createElement('audio'), { volume: 0.5 });
  // Where Safari ignores the volume, it still reads the new value back for a moment.
  const isLocked = CSS.supports('selector(:volume-locked)') && probe.matches(':volume-locked');
  return probe.volume === 0.5 && !isLocked;
}

export const createClassPorts = (): ClassPorts => ({
  player: createBrowserPlayer(createAudioPlaylist, {
    now: () => performance.now(),
    canSetVolume: canSetVolume(),
    wasRefused: watchRefusals(),
  }),
  canSetVolume: canSetVolume(),
  audioSession: createMediaSession(),
  vibrate: () => navigator.vibrate?.([200, 100, 200]),
});
