import { EventEmitter } from 'node:events';

/** An expo-video player that moves only when told to. Like the real one on a phone, it throws once released. */
export function createFakeVideoPlayer(source, streams = []) {
  const events = new EventEmitter();
  const player = {
    source,
    released: false,
    status: 'loading',
    playing: false,
    muted: false,
    currentTime: 0,
    duration: 1000,
    playbackRate: 1,
    preservesPitch: false,
    allowsExternalPlayback: true,
    availableVideoTracks: [],
    availableAudioTracks: [],
    audioTrack: null,
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    release: () => (player.released = true),
    playToEnd() {
      player.currentTime = player.duration;
      events.emit('playToEnd');
    },
    finishLoading() {
      Object.assign(player, { status: 'readyToPlay', availableAudioTracks: streams });
      events.emit('statusChange', { status: player.status });
    },
  };
  function setPlaying(isPlaying) {
    if (player.released) throw new Error('Cannot use a shared object that was already released');
    player.playing = isPlaying;
    events.emit('playingChange', { isPlaying });
  }
  return player;
}
