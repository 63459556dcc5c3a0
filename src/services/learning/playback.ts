import { createStore } from 'zustand/vanilla';
import { sourceOf, type StudySource } from '../../core/learning/source';
import { toMusicTime, toVideoTime } from '../../core/learning/videoTime';
import type { Deck, DeckEvent } from '../../ports/learning';
import type { Release, WorkedTrack } from '../../types/release';
import type { DeckSlots } from './decks';
import { followVideo } from './follow';

const TICK_MS = 30;

export interface StudyState {
  track: WorkedTrack;
  source: StudySource;
  /** In the track; while searching, in the video. */
  positionMs: number;
  videoLengthMs: number;
  playing: boolean;
  voiceOff: boolean;
  /** The video is silenced, because its own music-only stream cannot be had. */
  muted: boolean;
  video: Deck | null;
  music: Deck | null;
  videoFailed: boolean;
  musicFailed: boolean;
}

export interface Material extends Pick<Release, 'videoUri' | 'musicOnlyStream'> {
  uriOf(path: string): Promise<string>;
  tracks(): readonly WorkedTrack[];
  musicUriOf(track: WorkedTrack): string | null;
}

/** Drives the video and the music of one release. Either can be absent at any moment. */
export function createPlayback(material: Material, slots: DeckSlots, first: WorkedTrack) {
  const store = createStore<StudyState>(() => ({
    track: first,
    source: 'notes',
    positionMs: 0,
    videoLengthMs: 0,
    playing: false,
    voiceOff: false,
    muted: false,
    video: null,
    music: null,
    videoFailed: false,
    musicFailed: false,
  }));
  const { getState: state, setState } = store;
  let active = false;
  let ticker: ReturnType<typeof setInterval> | undefined;

  const sourceFor = (track: WorkedTrack) =>
    sourceOf(track, material.videoUri !== null && !state().videoFailed);
  const leaderName = () =>
    state().source === 'music' ? 'music' : state().source === 'notes' ? null : 'video';

  function neighbour(step: number): WorkedTrack | undefined {
    const tracks = material.tracks();
    return tracks[tracks.findIndex(({ id }) => id === state().track.id) + step];
  }

  const [videoSlot, musicSlot] = (['video', 'music'] as const).map((name) =>
    slots({
      addressOf: material.uriOf,
      onDeck(deck) {
        setState({ [name]: deck });
        if (deck && name === leaderName()) seek(state().positionMs);
        if (deck) arrange();
      },
      onEvent: (event) => hear(name, event),
    }),
  );

  /** Makes the decks do what the state says. */
  function arrange(changes: Partial<StudyState> = {}) {
    setState(changes);
    videoSlot(active && !state().videoFailed ? material.videoUri : null);
    const { track, source, playing, voiceOff, video } = state();
    const stream = voiceOff ? material.musicOnlyStream : null;
    const switched = video?.selectStream(stream) && stream !== null;
    const muted = voiceOff && !switched && source === 'video';
    setState({ muted });
    const needsMusic = source === 'music' || (muted && !track.hasCoachVoice);
    musicSlot(active && needsMusic ? material.musicUriOf(track) : null);

    video?.setMuted(muted);
    video?.setPlaying(playing && leaderName() === 'video');
    if (source === 'music') state().music?.setPlaying(playing);
    if (source === 'music' && playing) state().music?.setRate(1);
    clearInterval(ticker);
    if (playing) ticker = setInterval(tick, TICK_MS);
    keepMusicUnder();
  }

  function keepMusicUnder() {
    const { muted, music, video, track } = state();
    if (muted && music && video) followVideo(music, video, track);
  }

  function seek(positionMs: number) {
    setState({ positionMs });
    const { source, track, video, music } = state();
    if (source === 'video') video?.seek(toVideoTime(track, positionMs).ms);
    if (source === 'search') video?.seek(positionMs);
    if (source === 'music') music?.seek(positionMs);
  }

  function goTo(track: WorkedTrack, positionMs = 0, source = sourceFor(track)) {
    const playing = state().playing && (source === 'video' || source === 'music');
    setState({ track, source, playing, musicFailed: false });
    seek(source === 'search' ? Math.max(0, track.videoStartMs ?? track.likelyStartMs ?? 0) : positionMs);
    arrange();
  }

  /** The video runs on through the coach's talk between tracks, and the notes go with it. */
  function followPicture(videoMs: number) {
    const { ms, outsideMs } = toMusicTime(state().track, videoMs);
    setState({ positionMs: ms });
    keepMusicUnder();
    if (outsideMs === 0) return;
    const next = neighbour(1);
    const entered = material
      .tracks()
      .find((track) => sourceFor(track) === 'video' && toMusicTime(track, videoMs).outsideMs === 0);
    if (outsideMs > 0 && next && sourceFor(next) === 'search') goTo(next);
    else if (entered)
      arrange({ track: entered, positionMs: toMusicTime(entered, videoMs).ms, musicFailed: false });
  }

  function tick() {
    const name = leaderName();
    const leader = name && state()[name];
    if (!leader) return;
    if (state().source === 'video') followPicture(leader.positionMs());
    else setState({ positionMs: leader.positionMs() });
  }

  function fail(name: 'video' | 'music') {
    const { track, source, positionMs, playing } = state();
    if (name === 'music') return arrange({ musicFailed: true, playing: playing && source === 'video' });
    setState({ videoFailed: true });
    goTo(track, source === 'search' ? 0 : positionMs);
  }

  function hear(name: 'video' | 'music', event: DeckEvent) {
    if (event === 'failed') return fail(name);
    if (event === 'changed') {
      const videoLengthMs = state().video?.durationMs() ?? 0;
      // Its streams are known only now.
      if (videoLengthMs !== state().videoLengthMs) arrange({ videoLengthMs });
      return tick();
    }
    if (name !== leaderName()) return event === 'paused' ? arrange({ playing: false }) : undefined;
    const next = neighbour(1);
    if (event === 'ended' && name === 'music' && next) goTo(next);
    else arrange({ playing: event === 'played' });
  }

  function setActive(isActive: boolean) {
    active = isActive;
    arrange({ playing: false, videoLengthMs: 0 });
  }

  return { store, arrange, seek, goTo, tick, neighbour, setActive, fail };
}
