import fc from 'fast-check';
import { aTrack } from '../../../../test/support/records';
import { aRelease, trackAt } from '../../../../test/support/learning';
import { startIdOf } from '../../release/userWork';
import { step } from '../machine';
import { canPlay, startSession } from '../session';
import { studyTracksOf } from '../starts';
import { isPlaced, toMusicTime } from '../videoTime';

const VIDEO_MS = 420_000;
const release = aRelease([
  trackAt('Warm-up', [[10, 100, -10]]),
  trackAt('Squats', [[0, 100, 90]], { videoRate: 1.001 }),
  trackAt('Chest', [], { likelyStartMs: 190_000 }),
  trackAt('Core', [
    [20, 40, 200],
    [60, 100, 190],
  ]),
  trackAt('Stretch', [], { trackId: null, durationMs: null }),
]);

function tracksWith(choices) {
  const none = new Map();
  return studyTracksOf(release, {
    ...{ notes: none, learned: none, wordings: none },
    tracks: new Map(release.tracks.map(({ title }) => [aTrack(title).id, aTrack(title)])),
    corrections: new Map(
      choices.map((choice, index) => [startIdOf(release.tracks[index].id, release.videoUri), choice]),
    ),
  });
}

const typed = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const choice = fc.record({
  startMs: fc.option(fc.nat(VIDEO_MS), { freq: 2 }),
  skipped: fc.constantFrom(false, false, true),
});
const anyEvent = fc.oneof(
  ...['play', 'pause', 'next', 'previous', 'restart', 'search'].map((type) => typed(type)),
  ...['seek-by', 'nudge'].map((type) => typed(type, { deltaMs: fc.constantFrom(-15_000, 15_000) })),
  typed('choose', { trackId: fc.constantFrom(...release.tracks.map(({ id }) => id)) }),
  typed('seek', { positionMs: fc.nat(110_000) }),
  typed('position', { deckMs: fc.nat(VIDEO_MS) }),
  typed('ended', { deck: fc.constantFrom('video', 'music') }),
  typed('failed', { deck: fc.constant('music') }),
  typed('edited', { tracks: fc.array(choice, { maxLength: 5 }).map(tracksWith) }),
);

test('whatever happens, the title and the notes agree with the picture', () => {
  const first = { ...startSession({ tracks: tracksWith([]), hasVideo: true }), videoLengthMs: VIDEO_MS };
  const agrees = fc.property(fc.array(anyEvent, { maxLength: 30, size: 'max' }), (events) => {
    let session = first;
    for (const event of events) {
      session = step(session, event);
      const { tracks, track, source, deckMs, positionMs, playing } = session;
      expect(playing && !canPlay(session)).toBe(false);
      if (source !== 'video') continue;
      const pictured = tracks.filter((each) => isPlaced(each) && toMusicTime(each, deckMs).outsideMs === 0);
      if (pictured.length > 0) expect(pictured).toContain(track);
      expect(positionMs).toBeCloseTo(toMusicTime(track, deckMs).ms, -1);
    }
  });
  fc.assert(agrees, { seed: 1, numRuns: 300 });
});
