import { createStore } from 'zustand/vanilla';
import { step, type StudyEvent } from '../../core/learning/machine';
import { leaderOf, type DeckName, type StudySession } from '../../core/learning/session';
import type { Deck, DeckEvent } from '../../ports/learning';
import type { Release } from '../../types/release';
import type { DeckSlots } from './decks';
import { followVideo } from './follow';

const TICK_MS = 30;

/** What lasts for a sitting. The release's tracks can change during it. */
export type StudiedRelease = Pick<Release, 'id' | 'videoUri' | 'musicOnlyStream'>;

interface StudyState extends StudySession, Record<DeckName, Deck | null> {
  /** The video is silenced, because its own music-only stream cannot be had. */
  muted: boolean;
}

function leadingDeck(state: StudyState): Deck | null {
  const name = leaderOf(state);
  return name && state[name];
}

/** Runs the state machine against a video and a music deck. Either can be absent at any moment. */
export function createStudyRunner(
  { videoUri, musicOnlyStream }: StudiedRelease,
  first: StudySession,
  slots: DeckSlots,
  addressOf: (path: string) => Promise<string>,
) {
  const store = createStore<StudyState>(() => ({ ...first, video: null, music: null, muted: false }));
  /** What the decks are known to be doing. */
  let driven = store.getState();
  let isOpen = false;
  let playsMusicOnly = false;
  let ticker: ReturnType<typeof setInterval> | undefined;

  const [videoSlot, musicSlot] = (['video', 'music'] as const).map((name) =>
    slots({
      addressOf,
      onDeck(deck) {
        store.setState({ [name]: deck });
        if (deck) drive();
      },
      onEvent: (event) => hear(name, event),
    }),
  );

  function loadDecks() {
    videoSlot(isOpen && store.getState().hasVideo ? videoUri : null);
    const { video, videoLengthMs, voiceOff, source, track } = store.getState();
    // A video's streams are known only once it has loaded.
    if (voiceOff !== driven.voiceOff || videoLengthMs !== driven.videoLengthMs) {
      const stream = voiceOff ? musicOnlyStream : null;
      playsMusicOnly = !!video?.selectStream(stream) && stream !== null;
    }
    const muted = voiceOff && !playsMusicOnly && source === 'video';
    const needsMusic = source === 'music' || (muted && videoLengthMs > 0 && !track.hasCoachVoice);
    musicSlot(isOpen && needsMusic ? track.musicUri : null);
    if (muted !== driven.muted) store.setState({ muted });
  }

  /** Makes the decks do what the session says. */
  function drive() {
    loadDecks();
    const before = driven;
    driven = store.getState();
    const { video, music, muted, playing, source, track, seeks, deckMs } = driven;
    const leader = leadingDeck(driven);
    if (seeks !== before.seeks || leader !== leadingDeck(before)) leader?.seek(deckMs);
    if (muted !== before.muted || video !== before.video) video?.setMuted(muted);
    video?.setPlaying(playing && video === leader);
    if (source === 'music') {
      music?.setRate(1);
      music?.setPlaying(playing);
    } else if (music && video) {
      followVideo(music, video, track);
    }
    if (playing === before.playing) return;
    clearInterval(ticker);
    if (playing) ticker = setInterval(tick, TICK_MS);
  }

  function dispatch(event: StudyEvent) {
    store.setState((state) => step(state, event));
    drive();
  }

  function tick() {
    const leader = leadingDeck(store.getState());
    if (leader) dispatch({ type: 'position', deckMs: leader.positionMs() });
  }

  function measureVideo() {
    const { video, videoLengthMs } = store.getState();
    const lengthMs = video?.durationMs() ?? 0;
    if (lengthMs !== videoLengthMs) dispatch({ type: 'video-length', lengthMs });
  }

  function hear(deck: DeckName, event: DeckEvent) {
    if (event === 'ended' || event === 'failed') return dispatch({ type: event, deck });
    if (event !== 'changed') return dispatch({ type: event === 'played' ? 'play' : 'pause' });
    measureVideo();
    tick();
  }

  return {
    store,
    dispatch,
    /** Loads the decks, or releases them. */
    setOpen(open: boolean) {
      isOpen = open;
      dispatch({ type: 'pause' });
      measureVideo();
    },
  };
}
