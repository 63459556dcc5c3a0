import { createFakePlaylist } from './audioPlaylist';

const WAV_HEADER_BYTES = 44;
const pathOf = (uri) => uri.replace('memory://', '');

function readWav(bytes) {
  const rate = new DataView(bytes.buffer).getUint32(24, true);
  return { samples: new Int16Array(bytes.buffer, WAV_HEADER_BYTES), perMs: rate / 1000 };
}

/**
 * A phone or browser with expo-audio and the class session module, and a record of every sound it made.
 * Switches: `eventDelayMs`, `repeatsEvents` and `silentLoadFailure` here, `timersStopped` on the clock.
 */
export function createAudioDevice({ clock, files, platform, ...switches }) {
  let listeners = {};
  let attached = null;
  let isClaimed = false;
  let resumable = [];
  let areMediaServicesDown = false;

  const tell = (name, event, options) =>
    device.deliver(() => listeners[name]?.forEach((on) => on(event)), options);

  function takeSound(reason) {
    if (platform === 'web') return device.playlists.forEach((playlist) => playlist.pause());
    if (!isClaimed) return;
    attached.pause();
    tell('onInterruption', { reason }, { mayRepeat: true });
  }

  const device = {
    clock,
    platform,
    eventDelayMs: 0,
    repeatsEvents: false,
    silentLoadFailure: false,
    ...switches,
    /** By path: `{ durationMs, failsAtMs }`. A cut adds `{ cutFrom, zeroMs }` and is recorded as its song. Any other file is read as a WAV. */
    music: new Map(),
    playlists: new Set(),
    sounds: [],
    /** Those that sounded over the music. */
    intervalBeeps: [],
    card: null,
    mode: null,
    inCall: false,
    isInBackground: false,
    isSpeakerphoneOn: false,
    isRerouting: false,
    reroutedAt: 0,

    audio: {
      createAudioPlaylist: (options) => createFakePlaylist(device, options),
      async setAudioModeAsync(mode) {
        device.mode = mode;
        device.isSpeakerphoneOn = platform === 'android';
      },
    },
    session: {
      attach(playlist, isIndexed) {
        attached = Object.assign(playlist, { isIndexed });
        if (areMediaServicesDown) playlist.die();
      },
      ...(platform === 'ios' && {
        forbidExternalPlayback: (playlist) => void (playlist.allowsExternalPlayback = false),
        isPlayerLost: () => attached.isDead,
      }),
      claim() {
        if (device.inCall) return 'call';
        if (platform === 'ios' && device.isInBackground && !isClaimed) return 'background';
        device.isSpeakerphoneOn = false;
        isClaimed = true;
        return 'granted';
      },
      show: (card) => void (device.card = card),
      end() {
        device.card = null;
        isClaimed = false;
      },
      addListener: (name, listener) => void (listeners[name] ??= []).push(listener),
    },

    deliver(run, { mayRepeat = false } = {}) {
      clock.after(device.eventDelayMs, run);
      if (mayRepeat && device.repeatsEvents) clock.after(device.eventDelayMs, run);
    },
    readAudio(uri) {
      const bytes = files.contents.get(pathOf(uri));
      if (!bytes?.length) return null;
      if (device.music.has(pathOf(uri))) return device.music.get(pathOf(uri));
      const { samples, perMs } = readWav(bytes);
      return { durationMs: samples.length / perMs };
    },
    startSound({ uri, isBeep, ...sound }) {
      const { cutFrom: path = pathOf(uri), zeroMs = 0 } = device.music.get(pathOf(uri)) ?? {};
      const record = isBeep ? device.intervalBeeps : device.sounds;
      record.push({ ...sound, path, fromMs: zeroMs + sound.fromMs, at: clock.now, until: Infinity });
      return record.at(-1);
    },
    onItemFailed(playlist, uri) {
      if (playlist === attached && !device.silentLoadFailure) tell('onItemFailed', { uri });
    },

    /** The file that is playing, and how far into it. */
    hearing() {
      const sound = device.sounds.at(-1);
      if (sound?.until !== Infinity) return null;
      const { path, fromMs, at, rate, levels } = sound;
      return { path, positionMs: fromMs + (clock.now - at) * rate, volume: levels.at(-1)[1], rate };
    },
    /** When each beep was heard, read from the samples that were played. */
    beeps: () =>
      device.sounds
        .filter(({ path }) => !device.music.has(path))
        .flatMap(({ path, fromMs, at, until }) => {
          const { samples, perMs } = readWav(files.contents.get(path));
          const onsets = [];
          let lastLoud = -Infinity;
          samples.forEach((sample, index) => {
            if (Math.abs(sample) < 1000) return;
            if (index - lastLoud > 100 * perMs) onsets.push(Math.floor(at + index / perMs - fromMs));
            lastLoud = index;
          });
          return onsets.filter((time) => time >= at && time < Math.min(until, clock.now));
        }),

    remote: (command) => isClaimed && tell('onCommand', command),
    remindWhileWaiting: () => tell('onWaiting', {}),
    dropSpeaker: () => takeSound('output-lost'),
    connectSpeaker: () => isClaimed && tell('onSoundBack', {}, { mayRepeat: true }),
    /** The items fail at once. iOS says so after `noticeAfterMs`, and again when it is back. */
    resetMediaServices({ noticeAfterMs = 0, downForMs = 0 } = {}) {
      const notice = (areDown) => () => {
        areMediaServicesDown = areDown;
        device.playlists.forEach((playlist) => playlist.die());
        tell('onInterruption', { reason: 'player-lost' });
      };
      device.playlists.forEach((playlist) => playlist.die());
      clock.after(noticeAfterMs, notice(true));
      clock.after(noticeAfterMs + downForMs, notice(false));
    },
    /** A speaker takes over, and nothing moves until it has. */
    reroute(forMs) {
      const set = (isRerouting) => {
        Object.assign(device, { isRerouting, reroutedAt: clock.now });
        device.playlists.forEach((playlist) => playlist.followRoute());
      };
      set(true);
      clock.after(forMs, () => set(false));
    },
    ring() {
      device.inCall = true;
      resumable = [...device.playlists].filter(
        ({ isRegistered, currentStatus }) => isRegistered && currentStatus.playing,
      );
      takeSound(platform === 'ios' ? 'other-audio' : 'call');
    },
    hangUp() {
      if (device.inCall && isClaimed) tell('onSoundBack', {});
      device.inCall = false;
      // expo-audio resumes every playlist that it still knows of.
      if (platform !== 'web') resumable.splice(0).forEach((playlist) => playlist.play());
    },
    killApp() {
      device.playlists.forEach((playlist) => playlist.release());
      device.session.end();
      clock.cancelAll();
      listeners = {};
      device.mode = null;
      device.isRerouting = false;
    },
  };
  return device;
}
