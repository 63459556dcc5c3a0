import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createClock } from '../../../../../test/fakes/clock';
import { createExpoFileSystem } from '../../../../../test/fakes/expoFileSystem';
import { fixtureBytes, TONE_FILES } from '../../../../../test/support/audioFixtures';
import { fixture, openLibrary } from '../../../../../test/support/library';
import { DiskFullError } from '../../../../utils/transfer';
import { createPhoneFiles } from '../files';
import { createPhonePicker } from '../picker';
import { phoneCanPlay, phoneCanPlayVideo } from '../playable';

let root;
beforeEach(() => {
  root = fs.mkdtempSync(path.join(tmpdir(), 'eightahead-files-'));
});
afterEach(() => fs.rmSync(root, { recursive: true }));

function phone(folder = 'Documents') {
  const documents = path.join(root, folder);
  fs.mkdirSync(documents, { recursive: true });
  const expo = createExpoFileSystem(documents);
  const stored = () =>
    fs
      .readdirSync(documents, { recursive: true })
      .filter((name) => fs.statSync(path.join(documents, name)).isFile());
  return { ...expo, files: createPhoneFiles(expo), stored };
}

function picked(name) {
  fs.writeFileSync(path.join(root, name), fixtureBytes(name));
  return { ...fixture(name), content: pathToFileURL(path.join(root, name)).href };
}

test('a phone makes the same tracks of the same files as any other device, and closes them all', async () => {
  const { files, device } = phone();
  const onPhone = await (await openLibrary({ files })).library.importFiles(TONE_FILES.map(picked), 'local');
  const elsewhere = await (await openLibrary()).library.importFiles(TONE_FILES.map(fixture), 'local');
  expect(onPhone.map(({ kind }) => kind)).toEqual(TONE_FILES.map(() => 'added'));
  expect(onPhone).toEqual(elsewhere);
  expect(device.handles.size).toBe(0);
});

test("case 2: nothing is missing after the app's folder has moved", async () => {
  const before = await openLibrary({ files: phone('Before').files });
  const { track } = await before.add(picked('tone.mp3'));
  fs.renameSync(path.join(root, 'Before'), path.join(root, 'After'));

  const { library, tracks } = await openLibrary({ files: phone('After').files, records: before.records });
  await library.checkAllFiles();
  expect(await library.checkFiles([track.id])).toEqual([]);
  expect(tracks()).toEqual([track]);
  expect(fs.readFileSync(new URL(await library.uriOf(track.fileUri)))).toEqual(fixtureBytes('tone.mp3'));
  expect(fs.existsSync(new URL(await library.uriOf(track.coverUri)))).toBe(true);
});

test('a file appears only when closed, and a draft does not outlive a kill', async () => {
  const { files, stored } = phone();
  const [finished, killed] = [await files.create('a/b/finished'), await files.create('a/killed')];
  await killed.write(Uint8Array.of(1));
  await finished.write(Uint8Array.of(1, 2, 3));
  await finished.write(Uint8Array.of(9), 0);
  await finished.write(Uint8Array.of(4));
  expect(await files.sizeOf('a/b/finished')).toBeNull();
  await finished.close();
  expect([...(await (await files.open('a/b/finished')).read(0, 10))]).toEqual([9, 2, 3, 4]);
  expect(stored()).toHaveLength(2);
  expect(phone().stored()).toEqual([path.join('a', 'b', 'finished')]);
});

test('lists, moves and removes', async () => {
  const { files, stored } = phone();
  await files.write('a/one', Uint8Array.of(1));
  await files.write('b/two', Uint8Array.of(1, 2));
  await files.move('a/one', 'b/two');
  expect([await files.list('a'), await files.list('b'), await files.list('c')]).toEqual([[], ['two'], []]);
  expect(await files.asIncoming('b/two')).toMatchObject({ name: 'two', size: 1 });
  await files.remove('b');
  await files.remove('b');
  expect(stored()).toEqual([]);
});

test('a full disk is recognised in any language and leaves nothing behind', async () => {
  const { files, device, stored } = phone();
  device.freeBytes = 100;
  await expect(files.copyIn(picked('tone.mp3'), 'a')).rejects.toThrow(DiskFullError);
  await expect(files.write('b', new Uint8Array(200))).rejects.toThrow(DiskFullError);
  expect(stored()).toEqual([]);
});

test('a cancelled copy answers at once and is removed when it ends', async () => {
  const { files, device, stored } = phone();
  let finishCopy;
  device.beforeCopy = () => new Promise((resolve) => (finishCopy = resolve));
  const cancel = new AbortController();
  const copying = files.copyIn(picked('tone.mp3'), 'a', cancel);
  cancel.abort();
  await expect(copying).rejects.toMatchObject({ name: 'AbortError' });
  finishCopy();
  await new Promise(setImmediate);
  expect(stored()).toEqual([]);
});

test('a file that comes only as a stream is read from a passing copy', async () => {
  const { files, device, stored } = phone();
  device.streamsOnly.push(path.join(root, 'tone.ogg'));
  const { library } = await openLibrary({ files });
  expect(await library.inspect(picked('tone.ogg'))).toMatchObject({ album: 'Tones' });
  expect(stored()).toEqual([]);
});

test('a file that comes only as a stream is stored whole', async () => {
  const { files, device } = phone();
  device.streamsOnly.push(path.join(root, 'tone.mp3'));
  const { track } = await (await openLibrary({ files })).add({ ...picked('tone.mp3'), size: 0 });
  expect(await files.sizeOf(track.fileUri)).toBe(fixtureBytes('tone.mp3').length);
});

test('a slow read goes on while timers stand still, as they do on a locked Android phone', async () => {
  const source = await phone().files.open(picked('tone.wav'));
  await new Promise((resolve) => setTimeout(resolve, 20));
  expect(await createClock().during(() => source.read(8, 4))).toHaveLength(4);
  source.close();
});

test('only records, music and covers are left in a backup, of old files and new', async () => {
  for (const folder of ['SQLite', 'releases/old']) {
    fs.mkdirSync(path.join(root, 'Documents', folder), { recursive: true });
  }
  const { files, device } = phone();
  await (await openLibrary({ files })).add(picked('tone.mp3'));
  await files.write('breaks/10.wav', Uint8Array.of(1));
  const leftOut = [...device.outOfBackup].map((folder) => path.basename(folder));
  const folders = fs.readdirSync(path.join(root, 'Documents'));
  expect(folders.filter((name) => !leftOut.includes(name)).sort()).toEqual(['SQLite', 'covers', 'tracks']);
});

describe('picked files', () => {
  function pick(platform) {
    const { content: uri, ...asset } = picked('tone.mp3');
    const expo = phone();
    return createPhonePicker(expo, async () => ({ assets: [{ ...asset, uri }] }), platform).pickFiles(
      'audio',
    );
  }

  test('outlast the inbox that iOS empties, but not the next start', async () => {
    const [file] = await pick('ios');
    fs.rmSync(path.join(root, 'tone.mp3'), { force: true });
    const { add } = await openLibrary({ files: phone().files });
    expect(await add(file)).toMatchObject({ kind: 'added', track: { fileName: 'tone.mp3' } });
    createPhonePicker(phone(), null, 'ios');
    expect(fs.existsSync(new URL(file.content))).toBe(false);
  });

  test('are left where they are on Android, since they are the user’s own', async () => {
    await pick('android');
    expect(fs.existsSync(path.join(root, 'tone.mp3'))).toBe(true);
  });

  test.each(['.tone.mp3.icloud', 'tone.mp3'])(
    'are downloaded when iCloud lists one as %s',
    async (listed) => {
      const expo = phone();
      const bytes = fixtureBytes('tone.mp3');
      fs.mkdirSync(path.join(root, 'LIFT 12'));
      fs.writeFileSync(path.join(root, 'LIFT 12', listed), '');
      expo.device.inCloud.set(path.join(root, 'LIFT 12', 'tone.mp3'), bytes);
      expo.Directory.pickDirectoryAsync = async () => new expo.Directory(expo.Paths.document, '../LIFT 12');

      const [file] = await createPhonePicker(expo, null, 'ios').pickFolder();
      expect(file).toMatchObject({ name: 'tone.mp3', folder: 'LIFT 12', size: bytes.length });
      expect(await (await openLibrary({ files: expo.files })).add(file)).toMatchObject({ kind: 'added' });
    },
  );
});

test('reading goes on when the system closes the descriptor', async () => {
  const { files, device } = phone();
  const source = await files.open(picked('tone.wav'));
  device.handles.forEach((handle) => handle.close());
  expect(Buffer.from(await source.read(8, 4)).toString()).toBe('WAVE');
  source.close();
});

test('the pickers give names and folders, and nothing on cancel', async () => {
  const expo = phone();
  const { files, Directory, Paths } = expo;
  await files.write('LIFT 12/Music/01 100% Noël.mp3', Uint8Array.of(1));
  const picker = createPhonePicker(expo, async () => ({ canceled: true, assets: null }), 'ios');
  Directory.pickDirectoryAsync = async () => new Directory(Paths.document, 'LIFT 12');
  expect(await picker.pickFolder()).toMatchObject([
    { name: '01 100% Noël.mp3', folder: 'LIFT 12/Music', size: 1 },
  ]);
  Directory.pickDirectoryAsync = () => Promise.reject(new Error('File picking was cancelled by the user'));
  expect([await picker.pickFolder(), await picker.pickFiles('audio')]).toEqual([[], []]);
});

test.each([
  [{ OS: 'ios', Version: '18.0' }, ['tone.ogg', 'tone.opus']],
  [{ OS: 'android', Version: 35 }, ['lossless.m4a']],
  [{ OS: 'android', Version: 26 }, ['tone.flac', 'lossless.m4a']],
])('%j refuses what it cannot play', async (system, refused) => {
  const { library } = await openLibrary({ canPlay: (format) => phoneCanPlay(system, format) });
  const results = await library.importFiles([...TONE_FILES, 'lossless.m4a'].map(fixture), 'local');
  expect(results.filter(({ reason }) => reason === 'unplayable').map(({ fileName }) => fileName)).toEqual(
    refused,
  );
});

test.each([
  ['mp4', ['avc1.64001f', 'mp4a.40.2'], ['ios', 'android']],
  ['webm', ['avc1.64001f', 'mp4a.40.2'], ['android']],
  ['mp4', ['vp09.00.10.08', 'opus'], ['android']],
  ['mp4', ['hvc1.1.6.L93.B0', 'ac-3'], ['ios']],
  ['mp4', ['avc1.f4001f'], []],
  ['mp4', ['unknown', 'mp4a.40.2'], []],
])('a video in %s with %j plays on %j', (container, codecs, systems) =>
  expect(
    ['ios', 'android'].filter((OS) => phoneCanPlayVideo({ OS, Version: 30 }, { container, codecs })),
  ).toEqual(systems),
);
