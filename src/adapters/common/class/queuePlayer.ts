import type { PlayerReport } from '../../../core/class/observations';
import type { QueuePlayer } from '../../../ports/class';
import { loadQueue, type LoadedQueue } from './loadedQueue';
import type { PlaylistHost } from './playlist';

/** expo-audio on all three platforms. `fail` takes word of a bad file from outside expo-audio. */
export function createQueuePlayer(host: PlaylistHost): QueuePlayer & { fail(uri: string): void } {
  let current: LoadedQueue | undefined;
  // A browser drops its media keys with the last element that played, so that one is kept, paused.
  let lastHeard: LoadedQueue | undefined;
  let isRetry = false;
  let listener: (report: PlayerReport) => void = () => {};

  return {
    load(uris, startMs) {
      const old = current;
      old?.retire();
      current = loadQueue(host, { sources: uris, startMs, isRetry }, (report) => {
        isRetry = report.type === 'needs-reload';
        listener(report);
      });
      if (!old?.hasSounded()) return old?.close();
      lastHeard?.close();
      lastHeard = old;
    },
    unload() {
      current?.retire();
      current?.close();
      lastHeard?.close();
      current = lastHeard = undefined;
    },
    replaceFrom: (item, uris) => current?.replaceFrom(item, uris),
    play: () => current?.play(),
    pause: () => current?.pause(),
    setVolume: (volume) => current?.setVolume(volume),
    refresh: () => current?.refresh(),
    fail: (uri) => current?.fail(uri),
    listen(next) {
      listener = next;
    },
  };
}
