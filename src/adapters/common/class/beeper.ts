import { SINGLE_BEEP } from '../../../core/class/gapAudio';
import type { Mix } from '../../../core/class/mix';
import type { ExpoPlaylist, PlaylistHost } from './playlist';
import type { StartDelay } from './startDelay';

/** Half the time between two of a phone's events, which are all that it has while its timers are stopped. */
const EARLY_MS = 25;
/** A beep that JavaScript reaches later than this is left out. */
const LATE_MS = 200;
/** Beeps are a second apart, so one that is asked for again this near is the same beep. */
const SAME_BEEP_MS = 500;

interface Beep {
  /** The item of the music's queue, and the place in its file. */
  item: number;
  atMs: number;
}

/** Sounds beeps over the music. Each has a playlist of its own, so none follows unless JavaScript starts it. */
export function createBeeper(host: PlaylistHost, delay: StartDelay) {
  let ready: { beep: Beep; playlist: ExpoPlaylist } | undefined;
  let sounding: { since: number; playlist: ExpoPlaylist; time(playedMs: number): void } | undefined;
  let last: Beep | undefined;
  let volume = 0;

  function silence() {
    const playlist = sounding?.playlist;
    sounding = undefined;
    playlist?.pause();
    if (playlist) host.close(playlist);
  }

  function expect({ item, beepAtMs: atMs, beepVolume }: Mix, uri: string | undefined) {
    if (sounding && beepVolume !== volume) sounding.playlist.volume = beepVolume;
    volume = beepVolume;
    if (atMs === null || !uri || (item === last?.item && atMs < last.atMs + SAME_BEEP_MS))
      return expectNone();
    const playlist = ready?.playlist ?? host.open({ sources: [uri], updateInterval: 1000 });
    ready = { beep: { item, atMs }, playlist };
  }

  function expectNone() {
    if (ready) host.close(ready.playlist);
    ready = undefined;
  }

  return {
    expect,
    expectNone,
    silence,

    /** Sounds the expected beep if the moving music has reached it, and otherwise says how long until it does. */
    follow(positionMs: number, rate: number): number {
      if (sounding) {
        const { playing, currentTime } = sounding.playlist.currentStatus;
        if (playing) sounding.time(currentTime * 1000);
        if (host.now() - sounding.since >= SINGLE_BEEP.durationMs) silence();
      }
      if (!ready) return Infinity;
      const { beep, playlist } = ready;
      const waitMs = (beep.atMs - positionMs) / rate - delay.ms();
      if (waitMs > EARLY_MS) return waitMs;

      silence();
      ready = undefined;
      last = beep;
      sounding = { since: host.now(), playlist, time: delay.time() };
      playlist.volume = volume;
      try {
        if (waitMs > -LATE_MS) playlist.play();
      } catch {
        // iOS throws once a call has begun, which is about to hold the class.
      }
      return Infinity;
    },
  };
}
