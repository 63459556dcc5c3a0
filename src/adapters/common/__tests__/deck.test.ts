import { createFakeVideoPlayer } from '../../../../test/fakes/videoPlayer';
import { createDeck } from '../deck';

test('a change of rate keeps the pitch, and AirPlay is sent only the sound', () => {
  const player = createFakeVideoPlayer();
  createDeck(player, () => {}, 'android').setRate(1.04);
  expect(player).toMatchObject({ playbackRate: 1.04, preservesPitch: true, allowsExternalPlayback: false });
});
