import { createFakeVideoPlayer } from '../../../test/fakes/videoPlayer';
import { aTrack } from '../../../test/support/records';
import { createDeck } from '../../adapters/common/deck';
import { createDeckSlots } from '../learning/decks';
import { createPreviewService } from '../preview';

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

function phone() {
  const players = [];
  const liveClass = { isRunning: () => false, beforeStart: (task) => (liveClass.start = task) };
  function openDeck(source, listener) {
    players.push(createFakeVideoPlayer(source));
    return createDeck(players.at(-1), listener, 'android');
  }
  const deckSlot = createDeckSlots({ openDeck, liveClass });
  const preview = createPreviewService({ files: { uriOf: async (path) => path }, liveClass, deckSlot });
  return { players, liveClass, preview };
}

test('a preview plays from its place at its tempo, and is released before a class starts', async () => {
  const { players, liveClass, preview } = phone();
  preview.play(aTrack('Run'), 20_000, 1.05);
  await nextTurn();
  players[0].finishLoading();
  expect(players[0]).toMatchObject({ playing: true, currentTime: 20, playbackRate: 1.05 });
  await liveClass.start();
  expect([players[0].released, preview.store.getState().isPlaying]).toEqual([true, false]);
});

test('of two quick taps only the second sounds, and a call ends that', async () => {
  const { players, preview } = phone();
  preview.play(aTrack('Run'));
  preview.play(aTrack('Walk'));
  await nextTurn();
  players[0].finishLoading();
  expect(players).toMatchObject([{ source: 'tracks/Walk.wav', playing: true }]);
  players[0].pause();
  expect(preview.store.getState().isPlaying).toBe(false);
});
