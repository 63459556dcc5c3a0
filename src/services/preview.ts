import { createStore } from 'zustand/vanilla';
import type { Deck } from '../ports/learning';
import type { Track } from '../types/track';
import type { ClassService } from './class';
import type { DeckSlots } from './learning/decks';
import type { CommonNeeds } from './needs';

type Needs = Pick<CommonNeeds, 'notify'> & {
  files: Pick<CommonNeeds['files'], 'uriOf'>;
  liveClass: Pick<ClassService, 'isRunning'>;
  deckSlot: DeckSlots;
};

interface PreviewState {
  /** The track that plays, or that waits at a place. */
  trackId: string | null;
  isPlaying: boolean;
  player: Deck['player'] | null;
}

/** Plays one song outside a class. It uses Learn's decks, which give the sound up before a class starts. */
export function createPreviewService({ files, liveClass, deckSlot, notify }: Needs) {
  const store = createStore<PreviewState>(() => ({ trackId: null, isPlaying: false, player: null }));
  let deck: Deck | null = null;
  let placeMs = 0;
  let rate = 1;

  const slot = deckSlot({
    addressOf: (path) => files.uriOf(path),
    onDeck(opened) {
      deck = opened;
      if (!deck) return store.setState({ isPlaying: false, player: null });
      store.setState({ player: deck.player });
      if (placeMs > 0) deck.seek(placeMs);
      deck.setRate(rate);
      deck.setPlaying(store.getState().isPlaying);
    },
    onEvent(event) {
      if (event === 'played' || event === 'paused') store.setState({ isPlaying: event === 'played' });
      if (event === 'ended' || event === 'failed') stop();
      if (event === 'failed') notify({ tone: 'error', title: 'This track cannot be played' });
    },
  });

  function stop() {
    slot(null);
    store.setState({ trackId: null, isPlaying: false });
  }

  function seek(track: Track, ms: number) {
    if (store.getState().trackId !== track.id) stop();
    placeMs = ms;
    deck?.seek(ms);
    store.setState({ trackId: track.id });
  }

  function setRate(next: number) {
    rate = next;
    deck?.setRate(next);
  }

  return {
    store,
    stop,
    /** Keeps a track playing or silent as it was, and stops any other. */
    seek,
    setRate,

    play(track: Track, fromMs = 0, atRate = 1) {
      if (liveClass.isRunning()) {
        return notify({ tone: 'info', title: 'A class is running', detail: 'End it to hear this song.' });
      }
      seek(track, fromMs);
      setRate(atRate);
      slot(track.fileUri);
      store.setState({ isPlaying: true });
      deck?.setPlaying(true);
    },

    pause() {
      store.setState({ isPlaying: false });
      deck?.setPlaying(false);
    },

    /** In the song's time. Null unless this is the track that plays or waits. */
    positionMs: (trackId: string): number | null =>
      store.getState().trackId === trackId ? (deck?.positionMs() ?? placeMs) : null,
  };
}
