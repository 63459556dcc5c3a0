import { synthesise } from '../../../../dev/library/synth';
import { createAppState, createNativeDecoder } from '../../../../test/fakes/mediaDecoder';
import { pump9, startApp } from '../../../../test/support/devices';
import { aPlaylist } from '../../../../test/support/records';
import { createPhoneDecoder } from '../../../adapters/phone/media/decoder';
import { SAMPLE_RATE } from '../../../types/media';
import { UserError } from '../../../utils/errors';
import { whenState } from '../../../utils/whenState';

const MUSIC = synthesise({ bpm: 128, bars: 8, key: 0, seed: 1 }, SAMPLE_RATE);
const nextTurn = () => new Promise((resolve) => setTimeout(resolve, 20));

/** The app on the phone's decoder, where every file decodes to 15 s at 128 BPM. */
async function phone(disk = {}) {
  const appState = createAppState();
  const native = createNativeDecoder(appState, {
    async sound(uri) {
      const { title } = app.all('tracks').find(({ fileUri }) => uri === fileUri);
      app.decoded.push(title);
      await app.onDecode?.(title);
      return MUSIC;
    },
  });
  const decoder = createPhoneDecoder(native, { uriOf: async (path) => path }, appState);
  const app = {
    ...(await startApp({ ...disk, decoder })),
    ...{ appState, native, decoder, decoded: [] },
    track: (title) => app.all('tracks').find((track) => track.title === title),
    async settled() {
      do await whenState(app.jobs.store, (jobs) => jobs.length === 0).then(nextTurn);
      while (app.jobs.store.getState().length > 0);
    },
    analyse: () => (app.analysis.start(), app.settled()),
  };
  return app;
}

test('a library is analysed once, with the playlists’ tracks first, and new imports follow', async () => {
  const app = await phone();
  for (const title of ['A', 'B', 'C']) await app.importSong(title, 15);
  await app.playlists.save(aPlaylist('Ride', [app.track('B')]));
  await app.analyse();
  await app.importSong('D', 15);
  await app.settled();
  expect(app.decoded).toEqual(['B', 'C', 'A', 'D']);
  expect(app.track('D')).toMatchObject({ bpm: 128, beatIsSure: true, loudness: expect.any(Number) });
  expect(app.track('D').damaged).toBeUndefined();

  const later = await phone(app.disk);
  await later.analyse();
  const { grid, waveform } = await later.analysis.read(app.track('A').id);
  expect([later.decoded, grid.downbeatsMs.length, Math.max(...waveform)]).toEqual([[], 8, 1]);
});

test('a release and the library do not decode a track twice, whichever comes first', async () => {
  const app = await phone();
  await app.importSong('Alpha', 1, 'x');
  await app.analyse();
  await app.preparation.start((await app.importRelease(pump9('x'))).id);
  await app.settled();
  expect(app.decoded).toEqual(['Alpha', 'Beta', 'Gamma']);
  expect(app.all('tracks').map(({ beatIsSure }) => beatIsSure)).toEqual([true, true, true]);
});

test('another job stops it, frees the decoder and does not wait for it', async () => {
  const app = await phone();
  await app.importSong('A', 15);
  let endImport;
  await new Promise((begun) => {
    app.onDecode = () => {
      app.onDecode = null;
      void app.jobs.run(
        { kind: 'musicImport' },
        () => new Promise((resolve) => begun((endImport = resolve))),
      );
    };
    app.analysis.start();
  });
  await whenState(app.jobs.store, (jobs) => jobs.length === 1);
  expect([app.native.open.size, app.track('A').bpm]).toEqual([0, null]);
  endImport();
  await app.settled();
  expect(app.track('A').bpm).toBe(128);
});

test('it stops when a class starts, and goes on after it', async () => {
  const app = await phone();
  await app.importSong('A', 15);
  const setRunning = (isRunning) => app.liveClass.running.setState(isRunning ? { order: [] } : null, true);
  app.onDecode = () => app.decoded.length === 1 && setRunning(true);
  await app.analyse();
  await app.importSong('B', 15);
  await app.settled();
  expect([app.decoded, app.native.open.size]).toEqual([['A'], 0]);
  setRunning(false);
  await app.settled();
  expect(app.all('tracks').map(({ bpm }) => bpm)).toEqual([128, 128]);
});

test('leaving the app, or one failure, costs the track nothing', async () => {
  const app = await phone();
  await app.importSong('A', 15);
  app.onDecode = () => {
    if (app.decoded.length <= 3) ['background', 'active'].forEach(app.appState.goTo);
    if (app.decoded.length === 4) throw new Error('Busy');
  };
  await app.analyse();
  expect(app.track('A')).toMatchObject({ bpm: 128, failedAnalyses: undefined });
});

test('a file that keeps failing is tried at three starts, then only when it is opened', async () => {
  let app = await phone();
  await app.importSong('A', 15);
  const tries = [];
  for (let start = 0; start < 4; start++) {
    app = await phone(app.disk);
    app.onDecode = () => Promise.reject(new Error('Cannot Decode'));
    await app.analyse();
    tries.push(app.decoded.length);
  }
  expect([tries, app.track('A').damaged]).toEqual([[2, 2, 2, 0], undefined]);
  app.onDecode = null;
  await app.analysis.read(app.track('A').id);
  expect(app.track('A').bpm).toBe(128);
});

test('a file whose sound ends early, or breaks off, is marked and kept', async () => {
  const app = await phone();
  await app.importSong('Short', 40);
  await app.analyse();
  app.decoder.samples = async function* () {
    yield MUSIC;
    throw new UserError('Damaged');
  };
  await app.importSong('Broken', 15);
  await app.settled();
  expect(app.all('tracks').map(({ damaged }) => damaged)).toEqual([true, true]);
  expect(await app.disk.files.list('tracks')).toHaveLength(2);
});

const thenSilence = (sound, seconds) =>
  Float32Array.from([...sound, ...Array(seconds * SAMPLE_RATE).fill(0)]);
const MID_SONG = MUSIC.subarray(0, 9.5 * SAMPLE_RATE);
const FADED = MID_SONG.map((sample, at) => sample * Math.min(1, (MID_SONG.length - at) / (2 * SAMPLE_RATE)));

test.each([
  ['breaks off into silence', thenSilence(MID_SONG, 5), {}, true],
  ['was cut short in mid-song', MID_SONG, { cutShort: true }, true],
  ['fades into silence', thenSilence(FADED, 5), {}, undefined],
  ['stops dead two seconds before its end', thenSilence(MID_SONG, 2), {}, undefined],
  ['is a beep and a rest', thenSilence(MUSIC.subarray(0, SAMPLE_RATE), 10), {}, undefined],
  ['was cut short after its fade', FADED, { cutShort: true }, undefined],
])('whether a WAV file that %s is damaged', async (_, sound, marks, damaged) => {
  const app = await phone();
  app.decoder.samples = async function* () {
    yield sound;
  };
  const track = await app.importSong('A', 10);
  await app.db.write((batch) => batch.keep('tracks', { ...track, ...marks }));
  await app.analyse();
  expect(app.track('A').damaged).toBe(damaged);
});

test('an analysis goes with its track', async () => {
  const app = await phone();
  const { id } = await app.importSong('A', 15);
  await app.analyse();
  expect(await app.disk.files.list('analyses')).toHaveLength(1);
  await app.library.removeTracks([id]);
  expect(await app.disk.files.list('analyses')).toEqual([]);
});

test('a track that is deleted just as its analysis is written leaves none behind', async () => {
  const app = await phone();
  const { id } = await app.importSong('A', 15);
  const { files } = app.disk;
  const { write } = files;
  files.write = async (path, bytes) => {
    if (path.startsWith('analyses/')) await app.library.removeTracks([id]);
    await write(path, bytes);
  };
  await app.analyse();
  expect([app.all('tracks'), await files.list('analyses')]).toEqual([[], []]);
});
