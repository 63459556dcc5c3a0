import assert from 'node:assert/strict';

const LOAD_MS = 30;
/** Unless it has indexed a FLAC or MP3 file, iOS seeks as if every second took as many bytes. */
const SEEK_MISS_SHARE = 0.05;
const BROWSER_TRANSITION_MS = 100;
const BEEP_START_MS = { web: 100, ios: 30, android: 60 };

/** expo-audio's playlist, with the quirks that its Swift, Kotlin and browser sources show. */
export function createFakePlaylist(device, { sources, updateInterval }) {
  const { clock, platform } = device;
  const uris = [...sources];
  const listeners = new Set();
  let index = 0;
  let positionMs = 0;
  let file = null;
  let stage = 'loading';
  let wantsToPlay = false;
  let sound = null;
  let tasks = [];
  let [volume, rate] = [1, 1];
  let preloaded = [1, 1];
  const isBeep = updateInterval >= 1000;

  const positionNow = () => positionMs + (sound ? (clock.now - sound.at) * sound.rate : 0);
  const later = (ms, run) => tasks.push(clock.after(ms, run));

  function status() {
    const common = {
      currentIndex: index,
      currentTime: positionNow() / 1000,
      playbackRate: rate,
      didJustFinish: false,
    };
    const duration = (file?.durationMs ?? 0) / 1000;
    // A browser attaches its handlers to a preloaded item too late to hear it load or fail.
    if (platform === 'web' && index > 0 && stage !== 'failed') {
      return { ...common, duration, playing: wantsToPlay, isLoaded: false, isBuffering: true };
    }
    const playing = { web: wantsToPlay, android: wantsToPlay && stage === 'ready', ios: !!sound }[platform];
    return { ...common, duration, playing, isLoaded: stage === 'ready', isBuffering: stage === 'loading' };
  }

  function emit(extra) {
    const event = { ...status(), ...extra };
    device.deliver(() => listeners.forEach((listener) => listener(event)), { mayRepeat: true });
  }

  function quieten() {
    if (!sound) return;
    positionMs = positionNow();
    sound.until = clock.now;
    sound = null;
    tasks.splice(0).forEach(clock.cancel);
  }

  function tick() {
    tasks = tasks.filter(({ at }) => at >= clock.now);
    later(updateInterval, tick);
    emit();
  }

  /** Android's events come from a timer of its own, also while the sound stands still. */
  function tickWhileStalled() {
    if (platform !== 'android' || !device.isRerouting || !wantsToPlay || !device.playlists.has(playlist))
      return;
    clock.after(updateInterval, tickWhileStalled);
    emit();
  }

  function startIfAble() {
    if (sound || !wantsToPlay || stage !== 'ready' || device.isRerouting) return;
    sound = device.startSound({
      uri: uris[index],
      fromMs: positionMs,
      rate,
      isBeep,
      levels: [[clock.now, volume]],
    });
    const failsAtMs = Math.max(positionMs, file.failsAtMs ?? Infinity);
    later(
      Math.round((Math.min(failsAtMs, file.durationMs) - positionMs) / rate),
      failsAtMs < file.durationMs ? fail : finish,
    );
    tick();
  }

  function open() {
    file = device.readAudio(uris[index]);
    if (!file) return platform === 'web' && index > 0 ? undefined : fail();
    stage = 'ready';
    startIfAble();
    emit();
  }

  function advance() {
    index++;
    positionMs = 0;
    file = null;
    stage = 'loading';
    if (platform !== 'web') return open();
    [[volume, rate], preloaded] = [preloaded, [volume, rate]];
    later(BROWSER_TRANSITION_MS, open);
    // In a browser the playlist is itself JavaScript, so this word is never late.
    listeners.forEach((listener) => listener(status()));
  }

  function runOut() {
    stage = 'ended';
    if (platform === 'ios') [file, positionMs] = [null, 0];
    if (platform === 'web') wantsToPlay = false;
  }

  function finish() {
    quieten();
    if (index < uris.length - 1) return advance();
    emit({ didJustFinish: true, playing: false });
    runOut();
  }

  function fail() {
    quieten();
    device.onItemFailed(playlist, uris[index]);
    if (platform === 'ios') return index < uris.length - 1 ? advance() : runOut();
    stage = 'failed';
    wantsToPlay = false;
    emit(platform === 'android' && { error: { message: 'Source error', code: 2000 } });
  }

  const whileHeld =
    (method) =>
    (...args) => {
      assert(device.playlists.has(playlist), 'A released playlist was used');
      return method(...args);
    };

  const playlist = {
    set volume(level) {
      volume = level;
      sound?.levels.push([clock.now, level]);
    },
    set playbackRate(wanted) {
      if (wanted === rate) return;
      const wasSounding = !!sound;
      quieten();
      rate = wanted;
      if (wasSounding) startIfAble();
    },
    next: whileHeld(() => {
      quieten();
      advance();
    }),
    isRegistered: true,
    allowsExternalPlayback: platform === 'ios',
    isDead: false,
    /** iOS has restarted its media services, so each item fails and is dropped. */
    die() {
      quieten();
      tasks.splice(0).forEach(clock.cancel);
      playlist.isDead = true;
      index = uris.length - 1;
      runOut();
      emit();
    },
    followRoute() {
      if (!device.isRerouting) return startIfAble();
      quieten();
      tickWhileStalled();
    },
    get currentStatus() {
      return whileHeld(status)();
    },
    addListener(_name, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    play: whileHeld(() => {
      if (platform === 'ios' && device.inCall) throw new Error('Session activation failed');
      assert(!playlist.allowsExternalPlayback, 'AirPlay would hand this file to a TV in place of the class');
      wantsToPlay = platform === 'web' || stage !== 'failed';
      if (isBeep) later(BEEP_START_MS[platform], startIfAble);
      else startIfAble();
    }),
    pause: whileHeld(() => {
      wantsToPlay = false;
      quieten();
      emit();
    }),
    seekTo: whileHeld((seconds) => {
      assert(!sound, 'The start of the file was heard before the seek');
      if (platform === 'ios' && /\.(flac|mp3)$/.test(uris[index]) && !playlist.isIndexed)
        seconds *= 1 - SEEK_MISS_SHARE;
      const landing = platform === 'ios' ? Math.floor(seconds * 40) * 25 : Math.round(seconds * 1000);
      if (platform === 'web') return Promise.resolve((positionMs = landing));
      return new Promise((resolve) => clock.after(LOAD_MS + 5, () => resolve((positionMs = landing))));
    }),
    add: whileHeld(({ uri }) => void uris.push(uri)),
    remove: whileHeld((at) => {
      assert(at > index, 'Removing the current item or an earlier one restarts the track');
      uris.splice(at, 1);
    }),
    destroy() {
      playlist.isRegistered = false;
      if (platform === 'web') playlist.release();
    },
    release() {
      quieten();
      tasks.forEach(clock.cancel);
      device.playlists.delete(playlist);
    },
  };
  device.playlists.add(playlist);
  later(LOAD_MS, open);
  return playlist;
}
