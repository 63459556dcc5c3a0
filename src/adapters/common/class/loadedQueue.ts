import type { PlayerReport } from '../../../core/class/observations';
import type { ExpoPlaylist, PlaylistHost, PlaylistStatus } from './playlist';
import { judgeStall, POLL_MS } from './stall';

const STATUS_INTERVAL_MS = 200;

/** One expo-audio playlist, from its load until it is closed. It only ever moves forwards. */
export function loadQueue(
  host: PlaylistHost,
  { sources, startMs, isRetry }: { sources: string[]; startMs: number; isRetry: boolean },
  listener: (report: PlayerReport) => void,
) {
  const uris = [...sources];
  const playlist = host.open({ sources, updateInterval: STATUS_INTERVAL_MS }, startMs) as ExpoPlaylist;
  let stage: 'seeking' | 'ready' | 'over' = startMs > 0 ? 'seeking' : 'ready';
  let last: { item: number; positionMs: number } | undefined;
  let volume = 1;
  let hasMoved = false;
  let isUnderWay = false;
  let stillPolls = 0;
  /** Set for as long as the queue is meant to be playing. */
  let watchdog: ReturnType<typeof setInterval> | undefined;

  const report = (seen: PlayerReport) => stage !== 'over' && listener(seen);

  // An event can be late or repeated, so it is only a prompt to ask the player how things stand.
  function refresh(): PlaylistStatus {
    const status = playlist.currentStatus;
    const { currentIndex: item } = status;
    const positionMs = status.currentTime * 1000 || 0;
    const isUnplaced = stage !== 'ready' || (startMs > 0 && item === 0 && !(status.duration > 0));
    const progress = last ? item - last.item || positionMs - last.positionMs : 0;
    if (isUnplaced || progress < 0) return status;

    // In the browser, the next item keeps the volume that it was preloaded with.
    if (item !== last?.item) playlist.volume = volume;
    if (progress > 0) {
      hasMoved = true;
      isUnderWay = item === last?.item;
      stillPolls = 0;
    }
    last = { item, positionMs };
    report({ type: 'position', ...last });
    return status;
  }

  // Counting polls rather than time means that a busy JavaScript thread is not taken for a stall.
  function poll() {
    stillPolls++;
    const status = refresh();
    const { faultsAreSilent, wasRefused } = host;
    const mayReload = !isUnderWay && (hasMoved || !isRetry);
    const verdict = judgeStall({ status, polls: stillPolls, faultsAreSilent, wasRefused, mayReload });
    if (verdict) report(verdict);
  }

  function start() {
    try {
      playlist.play();
    } catch {
      // iOS throws when it will not activate the audio session.
      report({ type: 'interruption', reason: 'other-audio' });
    }
  }

  function pause() {
    if (!watchdog) return;
    clearInterval(watchdog);
    watchdog = undefined;
    playlist.pause();
  }

  const subscription = playlist.addListener('playlistStatusUpdate', (event: PlaylistStatus) => {
    if (stage === 'over') return;
    refresh();
    if (event.error) report({ type: 'item-failed', item: event.currentIndex });
    if (event.didJustFinish) report({ type: 'queue-finished', item: event.currentIndex });
  });

  function settleSeek(hasLanded: boolean) {
    if (stage === 'over') return;
    // When iOS drops a bad first item, the seek lands in the one after it.
    if (!hasLanded || playlist.currentStatus.currentIndex > 0)
      return report({ type: 'item-failed', item: 0 });
    stage = 'ready';
    if (watchdog) start();
  }

  if (stage === 'seeking') {
    playlist.seekTo(startMs / 1000).then(
      () => settleSeek(true),
      () => settleSeek(false),
    );
  }

  return {
    refresh,
    pause,
    hasSounded: () => hasMoved,
    play() {
      if (watchdog) return;
      isUnderWay = false;
      stillPolls = 0;
      // Where timers stop, on a locked Android phone, failures come as events.
      watchdog = setInterval(poll, POLL_MS);
      if (stage === 'ready') start();
    },
    setVolume(level: number) {
      playlist.volume = volume = level;
    },
    replaceFrom(item: number, added: string[]) {
      for (let index = uris.length - 1; index >= item; index--) playlist.remove(index);
      for (const uri of added) playlist.add({ uri });
      uris.splice(item, Infinity, ...added);
    },
    fail(uri: string) {
      const item = uris.indexOf(uri, last?.item);
      refresh();
      if (item >= 0) report({ type: 'item-failed', item });
    },
    retire() {
      stage = 'over';
      subscription.remove();
      pause();
    },
    close: () => host.close(playlist),
  };
}

export type LoadedQueue = ReturnType<typeof loadQueue>;
