import { setTimeout as sleep } from 'node:timers/promises';
import { createAndroidGoogleAccount } from '../../src/adapters/phone/cloud/googleOnAndroid';
import { createHttp } from '../../src/adapters/common/cloud/http';
import { GOOGLE_DRIVE, ONE_DRIVE } from '../../src/adapters/common/cloud/providers';
import { dropbox, refusedUpload } from './servers/dropbox';
import { failure as driveFailure, googleDrive } from './servers/googleDrive';
import { oneDrive } from './servers/oneDrive';
import { startService } from './servers/service';
import { connector, iCloud, overHttp, pickedFolder } from './subjects';

const connected = connector();

test('Dropbox: a listing starts again when its cursor is reset', async () => {
  const { store, drive, remote } = await connected(overHttp(dropbox));
  for (const name of 'abcde') drive.put(name, '');
  remote.cursorResets = 1;
  expect((await store.list('')).map(({ name }) => name).join('')).toBe('abcde');
});

test.each([
  ['no_write_permission', 'read-only'],
  ['operation_suppressed', 'read-only'],
  ['access_restricted', 'read-only'],
  ['team_folder_insufficient_space', 'full'],
  ['member_folder_insufficient_space', 'full'],
  ['upload_traffic_limit_reached', 'upload-limit'],
])('Dropbox: an upload refused with %s is %s', async (tag, kind) => {
  const { store, remote } = await connected(overHttp(dropbox));
  remote.nextReplies.push(refusedUpload(tag));
  await expect(store.putJson('a.json', 1)).rejects.toMatchObject({ kind });
});

test('Dropbox: a write that met too many others is made again', async () => {
  const { store, remote } = await connected(overHttp(dropbox));
  remote.nextReplies.push(refusedUpload('too_many_write_operations'));
  await store.putJson('a.json', 1);
  expect(await store.getJson('a.json')).toBe(1);
});

test.each(['cannotDownloadAbusiveFile', 'downloadQuotaExceeded', 'insufficientFilePermissions'])(
  'Google Drive: %s concerns one file, and not the account',
  async (reason) => {
    const { store, drive, remote } = await connected(overHttp(googleDrive));
    drive.put('a.mp3', 'abc');
    const [{ path }] = await store.list('');
    remote.nextReplies = [null, driveFailure(403, reason)];
    await expect(store.download(path, 'copy')).rejects.toMatchObject({ kind: 'withheld' });
  },
);

test('Google Drive: names that differ only in case are kept apart', async () => {
  const { store, drive } = await connected(overHttp(googleDrive));
  drive.put('gym/other.mp3', '');
  drive.put('Gym/A.json', '1');
  await store.putJson('Gym/a.json', 2);
  expect(await store.list('Gym')).toMatchObject([{ name: 'A.json' }, { name: 'a.json' }]);
  expect([await store.getJson('Gym/A.json'), await store.getJson('Gym/a.json')]).toEqual([1, 2]);
});

test('Google Drive: a shortcut is not merged with the folder or shortcut of its name', async () => {
  const { store, drive } = await connected(overHttp(googleDrive));
  for (const name of ['jo', 'sam'])
    drive.addShortcut(drive.at(''), 'Gym', drive.put(name, '', drive.foreignFolder('Gym')).parent);
  drive.add(drive.add(drive.at(''), 'Gym'), 'own', '');

  const contents = async ({ name, path }) => [name, ...(await store.list(path)).map((file) => file.name)];
  expect(await Promise.all((await store.list('')).map(contents))).toEqual([
    ['Gym', 'own'],
    ['Gym (shortcut)', 'jo'],
    ['Gym (shortcut) (shortcut)', 'sam'],
  ]);
});

test('Google Drive: a shortcut may lead back up, or nowhere', async () => {
  const { store, drive } = await connected(overHttp(googleDrive));
  const gone = drive.put('A/B/gone.mp3', 'x');
  drive.addShortcut(drive.at('A/B'), 'Up', drive.at('A'));
  drive.addShortcut(drive.at('A/B'), 'a.mp3', gone);
  drive.remove(gone);

  const items = await store.list('A/B');
  expect(items).toMatchObject([{ name: 'a.mp3' }]);
  await expect(store.download(items[0].path, 'copy')).rejects.toMatchObject({ kind: 'not-found' });
});

test('Google Drive: a shortcut may lead into a shared drive, or to what needs its link’s key', async () => {
  const { store, drive, files } = await connected(overHttp(googleDrive));
  const song = drive.put('a.mp3', 'abc', drive.foreignFolder('Club'));
  for (const node of [song, song.parent])
    Object.assign(node, { inSharedDrive: true, resourceKey: `key-${node.id}` });
  drive.addShortcut(drive.at(''), 'Club', song.parent);

  await store.download((await store.list('Club'))[0].path, 'copy');
  expect(files.contents.get('copy')).toHaveLength(3);
});

test('Google Drive: one scope of two is refused, at a sign-in and for an earlier one', async () => {
  const { account, remote, restart, secret } = await connected(
    overHttp(googleDrive, undefined, GOOGLE_DRIVE),
  );
  const refusal = { kind: 'refused', message: expect.stringContaining('tick every box') };
  remote.grantedScope = GOOGLE_DRIVE.scopes[1];
  await expect(restart().store.list('')).rejects.toMatchObject(refusal);
  await account.disconnect();
  await expect(account.connect()).rejects.toMatchObject(refusal);
  expect(await secret.read()).toBeNull();

  remote.grantedScope = ['openid', ...GOOGLE_DRIVE.scopes].reverse().join(' ');
  expect(await account.connect()).toBe(true);
});

test('Google Drive: twin folders are one, twin files are two, and a write goes to the older', async () => {
  const { store, drive } = await connected(overHttp(googleDrive));
  for (const content of ['1', '2']) drive.add(drive.add(drive.at(''), 'Sync'), 'a.json', content);
  await store.putJson('Sync/a.json', 3);

  expect(await store.list('')).toHaveLength(1);
  expect(await Promise.all((await store.list('Sync')).map(({ path }) => store.getJson(path)))).toEqual([
    3, 2,
  ]);
});

test('Google Drive: a folder may have a slash in its name, and documents without bytes are left out', async () => {
  const { store, drive } = await connected(overHttp(googleDrive));
  const band = drive.add(drive.at(''), 'Hi/Lo \\ mix');
  drive.add(band, 'a.mp3', 'x');
  drive.add(band, 'Plan').mimeType = 'application/vnd.google-apps.document';

  const [folder] = await store.list('');
  expect(await store.list(folder.path)).toMatchObject([{ name: 'a.mp3' }]);
});

test('Google Drive on Android: a stale token is replaced, and a sign-out or half a consent is a refusal', async () => {
  const remote = await startService(googleDrive);
  remote.accessTokens.add('fresh');
  let [cached, signedIn] = ['stale', false];
  const user = { scopes: GOOGLE_DRIVE.scopes };
  const GoogleSignin = {
    configure() {},
    hasPlayServices: async () => true,
    signIn: async () => (signedIn = true) && { type: 'success', data: user },
    signOut: async () => (signedIn = false),
    signInSilently: async () =>
      signedIn ? { type: 'success', data: user } : { type: 'noSavedCredentialFound', data: null },
    getTokens: async () => ({ accessToken: cached }),
    clearCachedAccessToken: async (token) => token === cached && (cached = 'fresh'),
  };
  const provider = { ...GOOGLE_DRIVE, createStore: (needs) => googleDrive.createStore(needs, remote.url) };
  const account = createAndroidGoogleAccount(provider, { http: createHttp() }, async () => ({
    GoogleSignin,
  }));

  const { store } = await connected({ account, remote });
  expect(await store.list('')).toEqual([]);
  await account.disconnect();
  await expect(store.list('')).rejects.toMatchObject({ kind: 'refused' });
  user.scopes = GOOGLE_DRIVE.scopes.slice(1);
  await expect(account.connect()).rejects.toThrow('tick every box');
  await expect(store.list('')).rejects.toThrow('tick every box');
});

test('OneDrive: the scopes may come back in other words', async () => {
  const { account, remote } = await connected(overHttp(oneDrive, undefined, ONE_DRIVE));
  remote.grantedScope = 'https://graph.microsoft.com/Files.ReadWrite';
  expect(await account.connect()).toBe(true);
});

test('OneDrive: a folder that is no longer shared does not ask for a new sign-in', async () => {
  const { store, drive } = await connected(overHttp(oneDrive));
  drive.addShortcut(drive.at(''), 'Club', Object.assign(drive.foreignFolder('Club'), { withheld: true }));
  await expect(store.list('Club')).rejects.toMatchObject({ kind: 'withheld' });
});

test('OneDrive: an account that may see a file but not download it stays signed in', async () => {
  const { store, drive, remote } = await connected(overHttp(oneDrive));
  drive.put('a.json', '1');
  await store.list('');
  Object.assign(remote, { signsNoUrls: true, nextReplies: [null, oneDrive.missingScope] });
  await expect(store.getJson('a.json')).rejects.toMatchObject({ kind: 'withheld' });
});

test("OneDrive: the token does not follow a page's link to another server", async () => {
  const { store, remote } = await connected(overHttp(oneDrive));
  const other = (await connected(overHttp(oneDrive))).remote;
  other.nextReplies.push([200, { value: [] }]);
  remote.nextReplies.push([200, { value: [], '@odata.nextLink': `${other.url}/drive/root/children` }]);

  await expect(store.list('')).rejects.toMatchObject({ kind: 'unexpected' });
  expect(other.nextReplies).toHaveLength(1);
});

test('iCloud Drive: a fetch may take long while it makes progress, and can be cancelled', async () => {
  const { store, drive, native, files, remote } = await connected(iCloud(120));
  drive.put('a.mp4', 'video');
  const { fetch } = native;
  let bytes = 0;
  native.fetchedBytes = async () => ++bytes;
  native.fetch = (path) => sleep(500).then(() => fetch(path));
  await store.download('a.mp4', 'copy');
  expect(files.contents.get('copy')).toHaveLength(5);

  remote.silent = true;
  const cancel = new AbortController();
  const transfer = { signal: cancel.signal, onProgress: () => cancel.abort() };
  await expect(store.download('a.mp4', 'other', transfer)).rejects.toMatchObject({ name: 'AbortError' });
});

test('iCloud Drive: connecting says how to turn it on', async () => {
  const { account, withdrawAccess } = iCloud();
  withdrawAccess();
  await expect(account.connect()).rejects.toThrow('Turn it on in the Settings app');
});

test('a picked folder: a file is made anew where its app refuses to truncate', async () => {
  const { store, remote } = await connected(pickedFolder());
  remote.refusesTruncation = true;
  await store.putJson('a.json', 'a long first version');
  await store.putJson('a.json', 2);
  expect(await store.list('')).toMatchObject([{ name: 'a.json' }]);
  expect(await store.getJson('a.json')).toBe(2);
});

test('a picked folder: closing the picker connects nothing', async () => {
  const { account, secret, withdrawAccess } = pickedFolder();
  withdrawAccess();
  expect([await account.connect(), await secret.read()]).toEqual([false, null]);
});
