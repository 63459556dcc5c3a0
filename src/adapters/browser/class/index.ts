import { createAudioPlaylist } from 'expo-audio';
import type { ClassPorts } from '../../../ports/class';
import { createMediaSession } from './mediaSession';
import { createBrowserPlayer } from './player';

const isPlayRejection = (reason: unknown) =>
  reason instanceof DOMException && /play\(\)|supported source/.test(reason.message);

export function createClassPorts(): ClassPorts {
  // expo-audio drops the promise of `play()`. The queue player learns of each such failure from the position.
  addEventListener('unhandledrejection', (event) => isPlayRejection(event.reason) && event.preventDefault());
  return {
    player: createBrowserPlayer(createAudioPlaylist),
    audioSession: createMediaSession(),
    vibrate: () => navigator.vibrate?.([200, 100, 200]),
  };
}
