import type { AudioTrack, VideoPlayer } from 'expo-video';
import type { Deck, DeckEvent } from '../../ports/learning';

/** A reading this near to a seek's target shows that the seek has landed. */
const LANDED_MS = 500;
const SEEK_TIMEOUT_MS = 3000;
/** expo-video on iOS clears Now Playing and resets the audio session on other threads, after a release. */
const IOS_RELEASE_MS = 300;

/** Android tells streams apart by id, iOS only by label and language. */
const streamKey = ({ id, label, language }: AudioTrack) => `${id} ${label} ${language}`;

/** Music goes through expo-video too, so that one library holds the sound while the user learns. */
export function createDeck(
  player: VideoPlayer,
  listener: (event: DeckEvent) => void,
  platform: string,
  /** Reports that a browser has refused to play something. */
  onRefusal?: (listener: () => void) => { remove(): void },
): Deck {
  let loaded = false;
  let waiting = true;
  let wantsToPlay = false;
  let rate = 1;
  let target: { ms: number; since: number } | null = null;
  let firstStream: AudioTrack | undefined;

  // Android's default lets the pitch follow each small change of rate that keeps the music with the picture.
  player.preservesPitch = true;
  // Otherwise AirPlay hands a TV one file as a video, and the picture and the music are two.
  player.allowsExternalPlayback = false;

  // A phone's player must load first. Safari loads nothing until it is asked to play.
  const takesCalls = () => loaded || platform === 'web';

  function seek(ms: number) {
    target = { ms, since: Date.now() };
    waiting = true;
    if (takesCalls()) player.currentTime = ms / 1000;
  }

  function catchUp() {
    if (target) seek(target.ms);
    if (wantsToPlay && takesCalls()) player.play();
  }

  // iOS gives the old position until a seek has landed.
  function positionMs() {
    if (!loaded) return target?.ms ?? 0;
    const ms = player.currentTime * 1000;
    if (!target) return ms;
    const hasMovedOn = ms > target.ms + 1 && ms < target.ms + LANDED_MS;
    if (!hasMovedOn && Date.now() - target.since < SEEK_TIMEOUT_MS) return target.ms;
    target = null;
    waiting = false;
    return ms;
  }

  function finishLoading() {
    const pictures = player.availableVideoTracks;
    if (pictures.length > 0 && pictures.every(({ isSupported }) => !isSupported)) return listener('failed');
    loaded = true;
    catchUp();
    listener('changed');
  }

  const subscriptions = [
    // In a browser this tells that the player has its view, before which it ignores every call.
    player.addListener('sourceChange', () => loaded || catchUp()),
    onRefusal?.(() => {
      if (!wantsToPlay || player.playing) return;
      wantsToPlay = false;
      listener('paused');
    }),
    player.addListener('statusChange', ({ status }) => {
      if (status === 'error') return listener('failed');
      waiting = status !== 'readyToPlay';
      if (!waiting && !loaded) finishLoading();
      else listener('changed');
    }),
    player.addListener('playingChange', ({ isPlaying }) => {
      // Phones also stop "playing" while they seek or buffer, and every platform does at the end.
      const isOwn = !loaded || player.status === 'loading' || player.duration - player.currentTime < 0.1;
      // An event from a phone can be older than the last call.
      const isStale = platform !== 'web' && isPlaying !== player.playing;
      if (isPlaying === wantsToPlay || isOwn || isStale) return;
      wantsToPlay = isPlaying;
      listener(isPlaying ? 'played' : 'paused');
    }),
    player.addListener('playToEnd', () => {
      if (!loaded) return;
      wantsToPlay = false;
      player.pause();
      listener('ended');
    }),
  ];

  return {
    player,
    seek,
    positionMs,
    durationMs: () => (loaded ? player.duration * 1000 : 0),
    isMoving: () => wantsToPlay && !waiting,
    setPlaying(playing) {
      if (playing === wantsToPlay) return;
      wantsToPlay = playing;
      if (takesCalls()) player[playing ? 'play' : 'pause']();
    },
    setRate(next) {
      if (next !== rate) player.playbackRate = rate = next;
    },
    setMuted(muted) {
      player.muted = muted;
    },
    selectStream(index) {
      const streams = player.availableAudioTracks;
      const chosen = index === null ? firstStream : streams[index];
      if (!chosen || streams.length < 2 || new Set(streams.map(streamKey)).size < streams.length)
        return false;
      firstStream ??= player.audioTrack ?? streams[0];
      player.audioTrack = chosen;
      return true;
    },
    async release() {
      for (const subscription of subscriptions) subscription?.remove();
      player.pause();
      player.release();
      if (platform === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_RELEASE_MS));
    },
  };
}
