import { dropbox } from './servers/dropbox';
import { googleDrive } from './servers/googleDrive';
import { oneDrive } from './servers/oneDrive';
import { connector, iCloud, overHttp, pickedFolder } from './subjects';

const SUBJECTS = {
  Dropbox: (patienceMs) => overHttp(dropbox, patienceMs),
  'Google Drive': (patienceMs) => overHttp(googleDrive, patienceMs),
  OneDrive: (patienceMs) => overHttp(oneDrive, patienceMs),
  'iCloud Drive': iCloud,
  'a picked folder': pickedFolder,
};

const connected = connector();

describe.each(Object.entries(SUBJECTS))('the store for %s', (_, open) => {
  test('lists files and folders, through every page', async () => {
    const { store, drive } = await connected(open());
    const names = Array.from({ length: 10 }, (_, index) => `${index}.mp3`);
    names.forEach((name, index) => drive.put(`Music/Pump/${name}`, 'x'.repeat(index)));

    expect(await store.list('')).toMatchObject([{ name: 'Music', path: 'Music', isFolder: true }]);
    expect(await store.list('Music')).toMatchObject([{ path: 'Music/Pump', isFolder: true }]);
    expect(await store.list('Music/Pump')).toMatchObject(
      names.map((name, size) => ({ name, size, isFolder: false })),
    );
  });

  test('tells what is absent from what has failed', async () => {
    const { store, drive, files } = await connected(open());
    const removed = drive.put('Music/gone.mp3', 'abc');
    const [{ path }] = await store.list('Music');
    drive.remove(removed);

    expect(await store.list('No/Such')).toEqual([]);
    expect(await store.getJson('No/such.json')).toBeUndefined();
    await expect(store.download(path, 'copy')).rejects.toMatchObject({ kind: 'not-found' });
    expect(files.contents.size).toBe(0);
  });

  test('writes JSON into new folders, and replaces it with something shorter', async () => {
    const { store } = await connected(open());
    await store.putJson('A/B/sync.json', { note: 'Ünïcode 💪'.repeat(20_000) });
    const [first] = await store.list('A/B');
    expect(await store.getJson(first.path)).toEqual({ note: 'Ünïcode 💪'.repeat(20_000) });
    expect(await store.list('A/B')).toEqual([first]);

    await store.putJson('A/B/sync.json', [1]);
    const after = await store.list('A/B');
    expect(after).toMatchObject([{ name: 'sync.json', size: 3 }]);
    expect(after[0].version).not.toBe(first.version);
    expect(await store.getJson('A/B/sync.json')).toEqual([1]);
  });

  test.each(["Tiësto's 100% #1 + more & (live)", '深夜のクラス 💪', "x' or name contains '", 'a%20b'])(
    'keeps the name %s as it is',
    async (name) => {
      const { store, drive } = await connected(open());
      await store.putJson(`${name}/${name}.json`, name);
      expect(String(drive.at(`${name}/${name}.json`).bytes)).toBe(JSON.stringify(name));
      const [folder] = await store.list('');
      const [file] = await store.list(folder.path);
      expect([folder.name, file.name, await store.getJson(file.path)]).toEqual([name, `${name}.json`, name]);
    },
  );

  test.each(['', '{"version":1,"playl'])('reports the file %j as damaged', async (content) => {
    const { store, drive } = await connected(open());
    drive.put('sync.json', content);
    await expect(store.getJson('sync.json')).rejects.toMatchObject({ kind: 'damaged' });
  });

  test('downloads every byte, with progress', async () => {
    const { store, drive, files } = await connected(open());
    const bytes = Buffer.from(Uint8Array.from({ length: 300_000 }, (_, index) => index % 251));
    drive.put('Noël.mp3', bytes);
    const onProgress = jest.fn();

    const listed = await store.list('');
    expect(listed).toMatchObject([{ name: 'Noël.mp3', size: bytes.length }]);
    await store.download(listed[0].path, 'copy', { onProgress });
    expect(bytes.equals(files.contents.get('copy'))).toBe(true);
    expect(onProgress).toHaveBeenLastCalledWith(bytes.length);
  });

  test('leaves no file after a cancel or on a full disk', async () => {
    const { store, drive, files } = await connected(open());
    drive.put('big.mp4', Buffer.alloc(4_000_000));
    const cancel = new AbortController();
    const transfer = { signal: cancel.signal, onProgress: () => cancel.abort() };
    await expect(store.download('big.mp4', 'copy', transfer)).rejects.toMatchObject({ name: 'AbortError' });

    files.capacity = 100_000;
    await expect(store.download('big.mp4', 'copy')).rejects.toThrow('not enough free space');
    expect(files.contents.size).toBe(0);
  });

  test('gives up on a service that stays silent', async () => {
    const { store, remote } = await connected(open(1500));
    remote.silent = true;
    await expect(store.list('')).rejects.toMatchObject({ kind: 'slow' });
  });

  test('reports a refusal when access is withdrawn', async () => {
    const { store, withdrawAccess } = await connected(open());
    withdrawAccess();
    for (const call of [
      () => store.list(''),
      () => store.getJson('a.json'),
      () => store.putJson('a.json', 1),
    ]) {
      await expect(call()).rejects.toMatchObject({ kind: 'refused' });
    }
  });
});
