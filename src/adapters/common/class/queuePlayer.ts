import type { PlayerReport } from '../../../core/class/observations';
import type { QueuePlayer } from '../../../ports/class';
import { loadQueue, type LoadedQueue } from './loadedQueue';
import type { PlaylistHost } from './playlist';
import { createStartDelay } from './startDelay';

interface ExpoQueuePlayer extends QueuePlayer {
  /** Takes word of a bad file from outside expo-audio. */
  fail(uri: string): void;
  /** Runs `task` once what was last replaced or unloaded has faded away. */
  whenQuiet(task: () => void): void;
}

/** expo-audio on all three platforms. */
export function createQueuePlayer(host: PlaylistHost): ExpoQueuePlayer {
  const beepDelay = createStartDelay(host.startDelayMs, host.now);
  const joinDelay = createStartDelay(host.startDelayMs, host.now);
  let current: LoadedQueue | undefined;
  // A browser drops its media keys with the last element that played, so that one is kept, paused.
  let lastHeard: LoadedQueue | undefined;
  let isRetry = false;
  let listener: (report: PlayerReport) => void = () => {};
  let onTick = () => {};

  function report(seen: PlayerReport) {
    isRetry = seen.type === 'needs-reload';
    listener(seen);
  }

  function replaceCurrent(open: () => LoadedQueue | undefined) {
    const old = current;
    current = undefined;
    old?.retire();
    try {
      current = open();
    } finally {
      if (old?.hasSounded()) keep(old);
      else old?.close();
    }
  }

  function keep(heard: LoadedQueue | undefined) {
    const old = lastHeard;
    lastHeard = heard;
    old?.close();
  }

  return {
    load: (sources, startMs) =>
      replaceCurrent(() =>
        loadQueue({ host, beepDelay, joinDelay, report, onTick }, { sources, startMs, isRetry }),
      ),
    unload() {
      replaceCurrent(() => undefined);
      const last = lastHeard;
      last?.whenQuiet(() => last === lastHeard && keep(undefined));
    },
    silence() {
      current?.silence();
      lastHeard?.silence();
    },
    setMix: (mix, beepUri) => current?.setMix(mix, beepUri),
    replaceFrom: (item, uris) => current?.replaceFrom(item, uris),
    play: () => current?.play(),
    pause: () => current?.pause(),
    refresh: () => current?.refresh(),
    fail: (uri) => current?.fail(uri),
    whenQuiet: (task) => (lastHeard ? lastHeard.whenQuiet(task) : task()),
    listen(onReport, tick) {
      listener = onReport;
      onTick = tick;
    },
  };
}
