import { randomBytes } from 'node:crypto';
import { RANGE_BYTES } from '../../src/adapters/common/cloud/download';
import { dropbox } from './servers/dropbox';
import { googleDrive } from './servers/googleDrive';
import { oneDrive } from './servers/oneDrive';
import { connector, iCloud, overHttp, pickedFolder } from './subjects';

const SUBJECTS = {
  Dropbox: (patienceMs) => overHttp(dropbox, patienceMs),
  'Google Drive': (patienceMs) => overHttp(googleDrive, patienceMs),
  OneDrive: (patienceMs) => overHttp(oneDrive, patienceMs),
  async 'OneDrive without signed addresses'(patienceMs) {
    const subject = await overHttp(oneDrive, patienceMs);
    subject.remote.signsNoUrls = true;
    return subject;
  },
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

describe.each(['Dropbox', 'Google Drive', 'OneDrive', 'OneDrive without signed addresses'])(
  'a download from %s',
  (service) => {
    const LONG = randomBytes(RANGE_BYTES + 300_000);
    const SHORT = LONG.subarray(0, 300_000);

    async function holding(bytes, patienceMs) {
      const subject = await connected(SUBJECTS[service](patienceMs));
      const node = subject.drive.put('a.mp4', bytes);
      const [{ path }] = await subject.store.list('');
      return {
        ...subject,
        node,
        download: (transfer) => subject.store.download(path, 'copy', transfer),
        isWhole: () => bytes.equals(subject.files.contents.get('copy')),
      };
    }

    test('comes in bounded ranges, and a reset costs only the one that it hit', async () => {
      const { download, isWhole, remote } = await holding(LONG);
      remote.nextFaults = [null, 'drop'];
      await download();
      expect(isWhole()).toBe(true);
      expect(remote.contentLengths).toEqual([RANGE_BYTES, 300_000, expect.any(Number)]);
      expect(remote.contentLengths[2]).toBeLessThanOrEqual(300_000);
    });

    test.each([
      ['stalls', { nextFaults: ['stall'] }],
      ['ends early with no error', { nextFaults: ['short'] }],
      ['is reset where ranges are ignored', { nextFaults: ['drop', 'drop'], ignoresRanges: true }],
      ['meets an outage', { nextReplies: Array(5).fill([503, '<html>Down</html>']) }],
    ])('that %s is made whole', async (_, switches) => {
      const { download, isWhole, remote } = await holding(SHORT, 1500);
      Object.assign(remote, structuredClone(switches));
      await download();
      expect(isWhole()).toBe(true);
    });

    test.each([
      [
        'is never as long as the file',
        ({ remote }) => (remote.nextFaults = Array(9).fill('short')),
        'damaged',
      ],
      ['has no network', ({ remote }) => remote.stop(), 'unreachable'],
      ['is not allowed', ({ node }) => (node.withheld = true), 'withheld'],
    ])('that %s fails as that, and leaves no file', async (_, spoil, kind) => {
      const subject = await holding(SHORT);
      spoil(subject);
      await expect(subject.download()).rejects.toMatchObject({ kind });
      expect(subject.files.contents.size).toBe(0);
    });

    test('is never joined from two versions of the file', async () => {
      const { download, drive, node, files, remote } = await holding(SHORT, 1500);
      remote.nextFaults = ['stall'];
      const onProgress = () => drive.fill(node, Buffer.alloc(SHORT.length));
      await expect(download({ onProgress })).rejects.toMatchObject({ kind: 'changed' });
      expect(files.contents.size).toBe(0);
    });

    test('of an empty file gives an empty file', async () => {
      const { download, isWhole } = await holding(Buffer.alloc(0));
      await download();
      expect(isWhole()).toBe(true);
    });

    test('can be cancelled while it waits to try again', async () => {
      const { download, remote } = await holding(SHORT);
      remote.nextReplies = Array(2).fill([503, '', { 'Retry-After': '59' }]);
      await expect(download({ signal: AbortSignal.timeout(200) })).rejects.toMatchObject({
        name: 'AbortError',
      });
    });
  },
);

describe.each(['Google Drive', 'OneDrive', 'OneDrive without signed addresses'])(
  'a colleague’s folder in %s',
  (service) => {
    async function withShortcut() {
      const subject = await connected(SUBJECTS[service]());
      const { drive } = subject;
      const shared = drive.foreignFolder('Their name for it');
      drive.addShortcut(drive.add(drive.at(''), 'Gym'), 'From Jo', shared);
      return { ...subject, shared, song: drive.put('Pump/a.mp3', 'abc', shared) };
    }

    test('is listed and downloaded through its shortcut', async () => {
      const { store, files } = await withShortcut();
      expect(await store.list('Gym')).toMatchObject([
        { name: 'From Jo', path: 'Gym/From Jo', isFolder: true },
      ]);
      const [folder] = await store.list('Gym/From Jo');
      const [file] = await store.list(folder.path);
      await store.download(file.path, 'copy');
      expect([file.name, file.size, files.contents.get('copy').length]).toEqual(['a.mp3', 3, 3]);
    });

    test('gives one file through a shortcut to that file', async () => {
      const { store, drive, files, song } = await withShortcut();
      drive.addShortcut(drive.add(drive.at(''), 'Singles'), 'b.mp3', song);
      const [file] = await store.list('Singles');
      await store.download(file.path, 'copy');
      expect([file.name, file.size, files.contents.get('copy').length]).toEqual(['b.mp3', 3, 3]);
    });

    test('can be the sync folder, also after a restart, and says so if it is read-only', async () => {
      const { store, drive, shared, restart } = await withShortcut();
      await store.putJson('Gym/From Jo/Sync/a.json', 1);
      expect(String(drive.at('Sync/a.json', shared).bytes)).toBe('1');
      expect(await restart().store.getJson('Gym/From Jo/Sync/a.json')).toBe(1);

      shared.readOnly = true;
      await expect(store.putJson('Gym/From Jo/b.json', 1)).rejects.toMatchObject({ kind: 'read-only' });
    });
  },
);
