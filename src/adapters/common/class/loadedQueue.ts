import type { Mix } from '../../../core/class/mix';
import type { PlayerReport } from '../../../core/class/observations';
import { createBeeper } from './beeper';
import { createFader } from './fader';
import { createJoiner } from './joiner';
import type { PlaylistHost, PlaylistStatus } from './playlist';
import { judgeStall, POLL_MS } from './stall';
import type { StartDelay } from './startDelay';

const EVENT_EVERY_MS = 50;
/** Less often than events come, because on Android each read waits for the main thread. */
const READ_EVERY_MS = 200;
/** Sound begins a little after Play. Frequent reads keep the class's clock, and so the count, from running ahead of it. */
const STARTING = { forMs: 500, readEveryMs: 35 };
/** A beep or join that is nearer than this could fall between two reads. */
const NEAR_MS = 500;
/** Any nearer to the end of its file, a fade could run on into the next. */
const ROOM_TO_FADE_MS = 800;

interface Needs {
  host: PlaylistHost;
  beepDelay: StartDelay;
  joinDelay: StartDelay;
  report(seen: PlayerReport): void;
  onTick(): void;
}

/** One expo-audio playlist, from its load until it is closed. It only ever moves forwards. */
export function loadQueue(
  needs: Needs,
  { sources, startMs, isRetry }: { sources: string[]; startMs: number; isRetry: boolean },
) {
  const { host } = needs;
  const uris = [...sources];
  const playlist = host.open({ sources, updateInterval: EVENT_EVERY_MS });
  host.attach?.(playlist, sources[0], startMs);
  const beeper = createBeeper(host, needs.beepDelay);
  const joiner = host.joinsLeaveHoles ? createJoiner(playlist, needs.joinDelay) : null;
  const fader = createFader(playlist, host.now);
  let stage: 'seeking' | 'ready' | 'over' = startMs > 0 ? 'seeking' : 'ready';
  let last: { item: number; positionMs: number } | undefined;
  let readAt = -Infinity;
  let startedAt = -Infinity;
  let mix: Mix = { item: 0, volume: 1, rate: 1, joinAtMs: null, beepAtMs: null, beepVolume: 0 };
  /** Set while a beep or join is near. */
  let alarm: ReturnType<typeof setTimeout> | undefined;
  let hasMoved = false;
  let isUnderWay = false;
  let stillPolls = 0;
  /** Set for as long as the queue is meant to be playing. */
  let watchdog: ReturnType<typeof setInterval> | undefined;

  const report = (seen: PlayerReport) => stage !== 'over' && needs.report(seen);

  function clearAlarm() {
    clearTimeout(alarm);
    alarm = undefined;
  }

  function startWhatIsDue({ playing, currentIndex, duration }: PlaylistStatus, readMs: number) {
    clearAlarm();
    if (!watchdog || !playing || mix.item !== currentIndex) return;
    const positionMs = readMs + (host.now() - readAt) * mix.rate;
    const untilMoving = mix.beepAtMs === null ? Infinity : EVENT_EVERY_MS;
    const waitMs = isUnderWay
      ? Math.min(
          beeper.follow(positionMs, mix.rate),
          joiner?.follow(positionMs, duration * 1000, mix) ?? Infinity,
        )
      : untilMoving;
    const isStarting = Math.abs(readAt - startedAt) < STARTING.forMs;
    const readInMs = isStarting ? Math.min(waitMs, STARTING.readEveryMs) : waitMs;
    if (readInMs < NEAR_MS) alarm = setTimeout(refresh, readInMs);
  }

  // An event can be late or repeated, so it is only a prompt to ask the player how things stand.
  function refresh(): PlaylistStatus {
    const status = playlist.currentStatus;
    readAt = host.now();
    const { currentIndex: item } = status;
    const positionMs = status.currentTime * 1000 || 0;
    const isUnplaced = stage !== 'ready' || (startMs > 0 && item === 0 && !(status.duration > 0));
    const progress = last ? item - last.item || positionMs - last.positionMs : 0;
    if (isUnplaced || progress < 0) return status;

    // In the browser, the next item keeps the volume and rate that it was preloaded with.
    const isPreloaded = host.joinsLeaveHoles && item !== last?.item;
    if (isPreloaded) fader.apply();
    if (isPreloaded || Math.abs(status.playbackRate - mix.rate) > 0.001) playlist.playbackRate = mix.rate;
    if (progress > 0) {
      hasMoved = true;
      isUnderWay = item === last?.item;
      stillPolls = 0;
    }
    last = { item, positionMs };
    report({ type: 'position', ...last });
    startWhatIsDue(status, positionMs);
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
    startedAt = host.now();
    try {
      playlist.play();
    } catch {
      // iOS throws when it will not activate the audio session.
      report({ type: 'interruption', reason: 'other-audio' });
    }
  }

  function stopPlaying() {
    clearInterval(watchdog);
    watchdog = undefined;
    joiner?.stopTiming();
    clearAlarm();
    beeper.silence();
  }

  function pause() {
    if (!watchdog) return;
    stopPlaying();
    const { playing, duration, currentTime } = playlist.currentStatus;
    const hasRoom = (duration - currentTime) * 1000 >= ROOM_TO_FADE_MS;
    if (host.canSetVolume && playing && isUnderWay && hasRoom) fader.fadeAndPause();
    else fader.pause();
  }

  function silence() {
    if (!watchdog && !fader.isFading()) return;
    if (watchdog) stopPlaying();
    fader.pause();
  }

  const subscription = playlist.addListener('playlistStatusUpdate', (event: PlaylistStatus) => {
    if (stage === 'over') return;
    const isRoutine = isUnderWay && event.playing && event.currentIndex === last?.item && !alarm;
    if (!isRoutine || Math.abs(host.now() - readAt) >= READ_EVERY_MS) refresh();
    if (event.error) report({ type: 'item-failed', item: event.currentIndex });
    if (event.didJustFinish) report({ type: 'queue-finished', item: event.currentIndex });
    needs.onTick();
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
    silence,
    whenQuiet: fader.whenQuiet,
    hasSounded: () => hasMoved,
    play() {
      if (watchdog) return;
      isUnderWay = false;
      stillPolls = 0;
      fader.restore();
      // Where timers stop, on a locked Android phone, failures come as events.
      watchdog = setInterval(poll, POLL_MS);
      if (stage === 'ready') start();
    },
    setMix(next: Mix, beepUri: string | undefined) {
      fader.setVolume(next.volume);
      if (next.rate !== mix.rate) playlist.playbackRate = next.rate;
      // On a full disk, the queue ends before a break that has no file.
      mix = next.item < uris.length - 1 ? next : { ...next, joinAtMs: null };
      beeper.expect(mix, beepUri);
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
      beeper.expectNone();
      pause();
    },
    close() {
      silence();
      host.close(playlist);
    },
  };
}

export type LoadedQueue = ReturnType<typeof loadQueue>;
