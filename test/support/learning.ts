import { createDeck } from '../../src/adapters/common/deck';
import { newLines, newReleaseTrack } from '../../src/core/release/create';
import { openDatabase } from '../../src/database';
import { createLearningService } from '../../src/services/learning';
import { createSettings } from '../../src/services/settings';
import { createMemoryRecords } from '../fakes/memoryRecords';
import { createFakeVideoPlayer } from '../fakes/videoPlayer';
import { aTrack } from './records';

const LINES = [0, 16, 32, 64].map((seconds) => ({
  printedMs: seconds * 1000,
  text: `Move ${seconds}`,
  ...{ part: '', cue: '', counts: '4x8', reps: '', detail: '' },
}));

/** A track of 100 s. Each span is `[from, to, where 0:00 falls in the video]`, in seconds. */
export const trackAt = (title, spans, fields = {}) =>
  newReleaseTrack('release', {
    code: '',
    title,
    trackId: aTrack(title).id,
    durationMs: 100_000,
    onBeat: true,
    lines: newLines(title, LINES),
    videoStartMs: spans.length > 0 ? spans[0][2] * 1000 : null,
    videoSpans: spans.map(([from, to, start]) => ({
      fromMs: from * 1000,
      toMs: to * 1000,
      videoStartMs: start * 1000,
    })),
    ...fields,
  });

export const aRelease = (tracks, fields = {}) => ({
  id: 'release',
  videoUri: 'releases/release/video-first.mp4',
  musicOnlyStream: 1,
  prepared: true,
  ...{ program: 'PUMP', number: '1', mixUris: [], formats: [], missingItems: [], importedAt: '' },
  tracks,
  ...fields,
});

/** The learning service over fake players, whose video is 1000 s long. It needs fake timers. */
export async function learningDevice({ streams = [] } = {}) {
  const db = await openDatabase(createMemoryRecords(), Date.now);
  let close = () => {};

  /** Starts the app afresh and opens a release, whose players load within `wait(10)`. */
  async function start(release) {
    close();
    await db.write((batch, { tracks }) => {
      batch.keep('releases', release);
      for (const { title, trackId } of release.tracks) {
        if (trackId && !tracks.has(trackId)) batch.keep('tracks', aTrack(title, { durationMs: 100_000 }));
      }
    });
    const [players, notices] = [[], []];
    const liveClass = { isRunning: () => false, beforeStart: (job) => (liveClass.start = job) };
    const study = createLearningService({
      db,
      settings: createSettings(db),
      now: Date.now,
      notify: ({ title }) => notices.push(title),
      liveClass,
      diagnostics: { report: (error) => notices.push(error) },
      files: { uriOf: async (path) => path },
      openDeck(source, listener) {
        players.push(createFakeVideoPlayer(source, streams));
        setTimeout(players.at(-1).finishLoading, 10);
        return createDeck(players.at(-1), listener, 'ios');
      },
    }).study(release);
    const stops = [study.open(), study.watch()];
    close = () => stops.forEach((stop) => stop());
    const state = study.store.getState;
    const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
    return {
      ...study,
      ...{ players, notices, liveClass, state, wait },
      press: (...types) => types.forEach((type) => study.send({ type })),
      seek: (seconds) => study.send({ type: 'seek', positionMs: seconds * 1000 }),
      nudge: (seconds) => study.send({ type: 'nudge', deltaMs: seconds * 1000 }),
      choose: (title) =>
        study.send({ type: 'choose', trackId: release.tracks.find((track) => track.title === title).id }),
      /** The title, the seconds of the notes and those of the picture. */
      shown: () => [state().track.title, state().positionMs / 1000, players[0].currentTime],
      /** Lets the video run on, once the deck has stopped waiting for its last seek. */
      async playTo(seconds) {
        study.send({ type: 'play' });
        players[0].currentTime = seconds;
        await wait(3100);
      },
    };
  }

  async function open(release) {
    const study = await start(release);
    await study.wait(50);
    return study;
  }
  return { db, start, open };
}

export const openRelease = async (release, options) => (await learningDevice(options)).open(release);
