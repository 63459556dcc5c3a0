import { createLearningService } from '..';
import { createMemoryRecords } from '../../../../test/fakes/memoryRecords';
import { createFakeVideoPlayer } from '../../../../test/fakes/videoPlayer';
import { aTrack } from '../../../../test/support/records';
import { createDeck } from '../../../adapters/common/deck';
import { newReleaseTrack } from '../../../core/release/create';
import { openDatabase } from '../../../database';

const music = aTrack('Squats', { durationMs: 100_000 });
const release = {
  id: 'release',
  videoUri: 'video.mp4',
  musicOnlyStream: 1,
  tracks: [
    newReleaseTrack('release', {
      code: '1',
      title: 'Squats',
      trackId: music.id,
      durationMs: music.durationMs,
      // The video's edit leaves out 0:40 to 0:50.
      videoStartMs: 10_000,
      videoSpans: [
        { fromMs: 0, toMs: 40_000, videoStartMs: 10_000 },
        { fromMs: 50_000, toMs: 100_000, videoStartMs: 0 },
      ],
    }),
  ],
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openStudy(streams = []) {
  const db = await openDatabase(createMemoryRecords(), Date.now);
  await db.write((batch) => batch.keep('tracks', music));
  const players = [];
  const liveClass = { isRunning: () => false, beforeStart: (job) => (liveClass.start = job) };
  const notify = jest.fn();
  const study = createLearningService({
    db,
    now: Date.now,
    notify,
    liveClass,
    diagnostics: { report: notify },
    files: { uriOf: async (path) => path },
    openDeck(source, listener) {
      players.push(createFakeVideoPlayer(source, streams));
      setTimeout(players.at(-1).finishLoading, 10);
      return createDeck(players.at(-1), listener, 'ios');
    },
  }).study(release);
  study.open();
  study.seek(60_000);
  study.setPlaying(true);
  await jest.advanceTimersByTimeAsync(50);
  return { study, players, liveClass, notify };
}

test('a seek made while the video loads lands in the right stretch of its edit', async () => {
  const { study, players, notify } = await openStudy();
  expect(players).toMatchObject([{ currentTime: 60, playing: true }]);
  study.seek(20_000);
  expect(players[0].currentTime).toBe(30);
  study.seek(48_000);
  expect(players[0].currentTime).toBe(50);
  expect(notify.mock.calls).toMatchObject([[{ title: 'The video leaves out this part' }]]);
});

test('voice off selects the music-only stream where the phone can tell it apart', async () => {
  const streams = [{ label: 'English' }, { label: 'Music' }];
  const { study, players } = await openStudy(streams);
  study.setVoiceOff(true);
  await jest.advanceTimersByTimeAsync(50);
  expect(players).toMatchObject([{ audioTrack: streams[1], muted: false, currentTime: 60 }]);
  study.setVoiceOff(false);
  expect(players[0].audioTrack).toBe(streams[0]);
});

test('with streams that look alike, the music file follows the muted video and makes up a lag', async () => {
  const { study, players } = await openStudy([{ label: 'Unknown' }, { label: 'Unknown' }]);
  study.setVoiceOff(true);
  players[0].currentTime = 60.01;
  await jest.advanceTimersByTimeAsync(100);
  expect(players).toMatchObject([
    { muted: true, audioTrack: null },
    { source: music.fileUri, playing: true },
  ]);
  players[0].currentTime = 60.3;
  players[1].currentTime = 60.25;
  await jest.advanceTimersByTimeAsync(50);
  expect(players[1].playbackRate).toBeGreaterThan(1);

  players[1].pause();
  expect(study.store.getState().playing).toBe(false);
  expect(players[0].playing).toBe(false);
});

test('a class started from the watch waits until every player has been released', async () => {
  const { players, liveClass } = await openStudy();
  const started = jest.fn();
  void liveClass.start().then(started);
  await jest.advanceTimersByTimeAsync(50);
  expect(started).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  expect(started).toHaveBeenCalled();
  expect(players).toMatchObject([{ released: true }]);
});
