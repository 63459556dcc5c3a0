import { setTimeout as sleep } from 'node:timers/promises';
import { createAndroidGoogleAccount } from '../../src/adapters/phone/cloud/googleOnAndroid';
import { createHttp } from '../../src/adapters/common/cloud/http';
import { dropbox } from './servers/dropbox';
import { googleDrive } from './servers/googleDrive';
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

test('Google Drive on Android: a stale token is cleared and replaced, and a sign-out is a refusal', async () => {
  const remote = await startService(googleDrive);
  remote.accessTokens.add('fresh');
  let [cached, signedIn] = ['stale', false];
  const GoogleSignin = {
    configure() {},
    hasPlayServices: async () => true,
    signIn: async () => (signedIn = true) && { type: 'success' },
    signOut: async () => (signedIn = false),
    signInSilently: async () => ({ type: signedIn ? 'success' : 'noSavedCredentialFound' }),
    getTokens: async () => ({ accessToken: cached }),
    clearCachedAccessToken: async (token) => token === cached && (cached = 'fresh'),
  };
  const provider = { scopes: [], createStore: (parts) => googleDrive.createStore(parts, remote.url) };
  const account = createAndroidGoogleAccount(provider, { http: createHttp() }, async () => ({
    GoogleSignin,
  }));

  const { store } = await connected({ account, remote });
  expect(await store.list('')).toEqual([]);
  await account.disconnect();
  await expect(store.list('')).rejects.toMatchObject({ kind: 'refused' });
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
