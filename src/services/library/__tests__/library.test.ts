import { createMemoryPreferences } from '../../../../test/fakes/memoryRecords';
import { incomingFile } from '../../../../test/fakes/memoryFiles';
import { fixtureBytes } from '../../../../test/support/audioFixtures';
import { fixture, openLibrary } from '../../../../test/support/library';
import { toneFile } from '../../../../test/support/tones';
import { LIMITS } from '../../../types/limits';
import { encodeWav } from '../../../utils/wav';

const tone = (hertz) => incomingFile(`${hertz}.wav`, toneFile('', 1, hertz).buffer);
const tones = (count) => Array.from({ length: count }, (_, index) => tone(200 + index));
const kinds = (results) => results.map(({ kind }) => kind);

describe('identity', () => {
  test('case 3: two untagged files of one name are two tracks', async () => {
    const { library, tracks } = await openLibrary();
    const chosen = ['variable-no-header.mp3', 'constant-no-header.mp3'].map((name) =>
      incomingFile('01 Track 01.mp3', fixtureBytes(name).subarray(fixtureBytes(name).indexOf(0xff))),
    );
    await library.importFiles(chosen, 'local');
    expect(tracks().map(({ title }) => title)).toEqual(['01 Track 01', '01 Track 01']);
  });

  test('the same content is one track, also within one batch', async () => {
    const { library, files } = await openLibrary();
    const results = await library.importFiles([tone(200), { ...tone(200), name: 'copy.wav' }], 'local');
    expect(kinds(results).sort()).toEqual(['added', 'known']);
    expect(files.contents.size).toBe(1);
  });

  test('one sample, deep in a large file, makes another track', async () => {
    const { add } = await openLibrary();
    const bytes = encodeWav(new Float32Array(8000), 8000);
    const large = Buffer.concat([bytes, Buffer.alloc(9_000_000)]);
    await add(incomingFile('a.wav', large));
    large[6_000_000] = 1;
    expect((await add(incomingFile('a.wav', large))).kind).toBe('added');
  });

  test('the id of given content never changes, since synced playlists refer to it', async () => {
    const { add } = await openLibrary();
    const { track } = await add(incomingFile('a.wav', encodeWav(new Float32Array(8000), 8000)));
    expect(track.id).toBe('9c64d3f6-c3a5-4e63-b810-b913c52af034');
  });

  test('names handed in win over the tags', async () => {
    const { add } = await openLibrary();
    const { track } = await add(fixture('tone.mp3'), { source: 'dropbox', releaseTags: { title: 'Squats' } });
    expect(track).toMatchObject({ title: 'Squats', album: 'Tones', source: 'dropbox' });
  });
});

describe('a batch', () => {
  test('goes on past a bad file and reports both', async () => {
    const { library, notices } = await openLibrary();
    const results = await library.importFiles(
      [tone(200), incomingFile('bad.mp3', Buffer.from('no')), tone(300)],
      'local',
    );
    expect(kinds(results)).toEqual(['added', 'refused', 'added']);
    expect(library.importReport.getState()).toMatchObject({ added: 2, refusals: [{ fileName: 'bad.mp3' }] });
    expect(notices).toEqual([{ tone: 'success', title: '2 tracks imported', detail: '1 file left out' }]);
  });

  test('joins one that is running', async () => {
    const { library, notices } = await openLibrary();
    await Promise.all([library.importFiles(tones(4), 'local'), library.importFiles([tone(900)], 'dropbox')]);
    expect(notices.map(({ title }) => title)).toEqual(['5 tracks imported']);
  });

  test('keeps what is in when cancelled, and nothing else', async () => {
    const { library, jobs, notices, files, tracks } = await openLibrary();
    library.importReport.subscribe(({ added }) => added === 2 && jobs.cancel('musicImport'));
    const results = await library.importFiles(tones(20), 'local');
    expect(notices).toMatchObject([
      { title: 'Import cancelled', detail: `${results.length} tracks imported` },
    ]);
    expect(results.length).toBeLessThan(6);
    expect([...files.contents.keys()].sort()).toEqual(
      tracks()
        .map(({ fileUri }) => fileUri)
        .sort(),
    );
  });

  test('past the limit is refused whole', async () => {
    const { library, tracks } = await openLibrary();
    const tooMany = Array(LIMITS.filesPerImport + 1).fill(tone(200));
    await expect(library.importFiles(tooMany, 'local')).rejects.toThrow('at most 2,000 files');
    expect(tracks()).toEqual([]);
  });
});

describe('a full disk leaves no half-made track', () => {
  function failOnTrack({ records }) {
    const { write } = records;
    records.write = (changes) => {
      records.failWrites ||= changes.some(({ collection }) => collection === 'tracks');
      return write(changes);
    };
  }

  test.each([
    ['at the audio', 'tone.mp3', ({ files }) => (files.full = true)],
    ['while mending', 'tone.aac', ({ files }) => (files.full = true)],
    ['at the cover', 'tone.mp3', ({ files }) => (files.capacity = fixture('tone.mp3').size)],
    ['at the first record', 'tone.mp3', ({ records }) => (records.failWrites = true)],
    ['at the last record', 'tone.mp3', failOnTrack],
  ])('%s', async (_, name, fill) => {
    const app = await openLibrary();
    fill(app);
    expect(await app.add(fixture(name))).toMatchObject({ reason: 'disk-full' });
    expect([app.tracks().length, app.files.contents.size]).toEqual([0, 0]);
  });

  test("and does not take another track's cover with it", async () => {
    const { add, files, records } = await openLibrary();
    const { track } = await add(fixture('tone.mp3'));
    failOnTrack({ records });
    await add(fixture('tone.flac'));
    expect([...files.contents.keys()]).toEqual([track.fileUri, track.coverUri]);
  });
});

describe('missing files', () => {
  async function withMissingTrack() {
    const app = await openLibrary();
    const { track } = await app.add(fixture('tone.mp3'));
    await app.db.write((batch) => batch.keep('tracks', { ...track, bpm: 128 }));
    await app.files.remove(track.fileUri);
    await app.library.checkAllFiles();
    return { ...app, track: app.tracks()[0] };
  }

  test('gone and empty files are reported, also when that cannot be saved', async () => {
    const { library, files, records, tracks } = await openLibrary();
    const [whole, gone, emptied] = (await library.importFiles(tones(3), 'local')).map(({ track }) => track);
    await files.remove(gone.fileUri);
    await files.write(emptied.fileUri, new Uint8Array());
    for (const failWrites of [true, false]) {
      records.failWrites = failWrites;
      expect(await library.checkFiles([whole.id, gone.id, emptied.id])).toEqual([gone.id, emptied.id]);
    }
    expect(tracks().filter(({ missing }) => !missing)).toEqual([whole]);
  });

  test('importing the same content mends the track', async () => {
    const { add, files, track } = await withMissingTrack();
    expect(track.missing).toBe(true);
    expect(await add(fixture('tone.mp3'))).toEqual({ kind: 'restored', track: { ...track, missing: false } });
    expect(files.contents.has(track.fileUri)).toBe(true);
  });

  test('relinking to other content keeps id and names, and forgets the tempo', async () => {
    const { library, track, tracks } = await withMissingTrack();
    await library.relink(track.id, tone(200));
    expect(tracks()).toMatchObject([
      { id: track.id, title: track.title, durationMs: 1000, bpm: null, missing: false },
    ]);
  });

  test('another song’s file that a track was relinked to is imported under its own name', async () => {
    const { add, files, library, track, tracks } = await withMissingTrack();
    await library.relink(track.id, tone(200));
    const { kind, track: own } = await add(tone(200));
    expect([kind, own.title === track.title]).toEqual(['added', false]);
    await library.removeTracks([own.id]);
    expect(await files.sizeOf(tracks()[0].fileUri)).toBeGreaterThan(0);
    expect((await add(fixture('tone.mp3'))).track.fileUri).toBe(track.fileUri);
  });

  test('a file that two tracks play stays until both are deleted', async () => {
    const { add, library, files, track } = await withMissingTrack();
    const other = (await add(fixture('tone.flac'))).track;
    await library.relink(track.id, fixture('tone.flac'));
    await library.removeTracks([other.id]);
    expect([...files.contents.keys()]).toEqual([other.coverUri, other.fileUri]);
    await library.removeTracks([track.id]);
    expect(files.contents.size).toBe(0);
  });
});

test('a file that was relinked during a class stays for as long as that class can be resumed', async () => {
  const preferences = createMemoryPreferences();
  const { add, library, files, records } = await openLibrary({ preferences });
  const { track } = await add(tone(200));
  await preferences.setItem('eightahead.class.plan', JSON.stringify({ order: [track] }));
  await library.relink(track.id, tone(300));
  async function outlastsAStart() {
    await openLibrary({ preferences, files, records });
    await new Promise(setImmediate);
    return files.contents.has(track.fileUri);
  }
  expect(await outlastsAStart()).toBe(true);
  await preferences.removeItem('eightahead.class.plan');
  expect(await outlastsAStart()).toBe(false);
});

test('a tab that opens spares the file that another has stored and not yet recorded', async () => {
  const { add, files, records } = await openLibrary();
  const { write } = records;
  records.write = async (changes) => {
    if (changes[0].collection === 'tracks') await openLibrary({ files, records });
    await new Promise(setImmediate);
    await write(changes);
  };
  const { track } = await add(tone(200));
  await new Promise(setImmediate);
  expect(files.contents.has(track.fileUri)).toBe(true);
});
