import { startDevice } from '../../../../test/cloud/device';
import { createDrive } from '../../../../test/cloud/servers/drive';
import { aPlaylist, aRelease, aTrack } from '../../../../test/support/records';
import { CloudError } from '../../../core/cloud/errors';
import { playlistEdit } from '../../../core/playlist/edits';
import { SYNC_FILE_MB, writeSyncFile } from '../../../core/sync/file';
import { tablesOf } from '../../../core/sync/tables';

const MINUTE = 60_000;
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const names = (device) =>
  device
    .all('playlists')
    .map(({ name }) => name)
    .sort();
const deletionOf = (device) => playlistEdit(device.all('playlists')[0].id, { deleted: true });
const errorOf = (device) => device.all('connections')[0].error;
const failing = (kind, options) => () => Promise.reject(new CloudError(kind, options));

let drive;
const remoteFiles = () => drive.childrenOf(drive.at('EightAhead Sync'));

async function connectedDevice(...playlistNames) {
  const device = await startDevice(drive);
  for (const name of playlistNames) await device.put('playlistBases', aPlaylist(name, [aTrack('Run')]));
  await device.cloud.connect('dropbox');
  await device.cloud.chooseFolder('dropbox', '');
  await pass(5000);
  return device;
}

beforeEach(() => {
  jest.useFakeTimers();
  drive = createDrive();
});
afterEach(() => jest.useRealTimers());

test('a playlist reaches another device, and once deleted stays deleted', async () => {
  const [phone, tablet] = [await connectedDevice('Pump'), await connectedDevice()];
  expect(tablet.all('playlists')).toEqual(phone.all('playlists'));

  await tablet.put('playlistEdits', deletionOf(tablet));
  await pass(5000);
  const laptop = await connectedDevice();
  await pass(2 * MINUTE);
  expect([phone, tablet, laptop].flatMap(names)).toEqual([]);
});

test('with nothing changed, a sync uploads nothing, even after a restart', async () => {
  const [phone, tablet] = [await connectedDevice('Pump'), await connectedDevice('pump')];
  await pass(3 * MINUTE);
  tablet.store.calls = [];
  await pass(3 * MINUTE);
  expect(tablet.store.calls).toEqual(['list', 'list', 'list']);

  jest.clearAllTimers();
  const restarted = await startDevice(drive, phone.disk);
  await pass(5000);
  expect(restarted.store.calls).toEqual(['list', 'getJson', 'getJson']);
});

test('each device writes only its own file, with no tracks or choreography in it', async () => {
  await connectedDevice('Pump');
  const before = { ...remoteFiles()[0] };
  const tablet = await connectedDevice();
  await tablet.put('releases', aRelease('PRIVATE'));
  await tablet.put('tracks', aTrack('PRIVATE'));
  await tablet.put('notes', { id: 'line', releaseId: 'r', text: 'Chest up', stray: 'PRIVATE' });
  await pass(3000);

  const [phoneFile, tabletFile] = remoteFiles();
  expect(phoneFile.revision).toBe(before.revision);
  expect(String(tabletFile.bytes)).toContain('Chest up');
  expect(String(tabletFile.bytes)).not.toContain('PRIVATE');
});

test('a change made offline is sent after a restart, once the network is back', async () => {
  const phone = await connectedDevice();
  phone.store.before = failing('unreachable');
  await phone.put('playlistBases', aPlaylist('Pump', []));
  await pass(10 * MINUTE);
  expect(errorOf(phone)).toMatch('could not be reached');
  expect(phone.store.calls.length).toBeLessThan(10);

  jest.clearAllTimers();
  const restarted = await startDevice(drive, phone.disk);
  restarted.store.before = failing('slow');
  await pass(3000);
  expect(errorOf(restarted)).toMatch('too long');
  restarted.store.before = () => {};
  restarted.comeBack();
  await pass(1);
  expect(restarted.all('connections')).toMatchObject([{ error: null, lastSync: expect.any(String) }]);
  expect(names(await connectedDevice())).toEqual(['Pump']);
});

test('a pause that the service asks for is kept, whatever the user does', async () => {
  const phone = await connectedDevice();
  Object.assign(phone.store, { calls: [], before: failing('busy', { waitMs: 10 * MINUTE }) });
  for (let minute = 0; minute < 9; minute++) {
    phone.cloud.syncNow('dropbox');
    await pass(MINUTE);
  }
  expect(phone.store.calls).toHaveLength(1);
  await pass(2 * MINUTE);
  expect(phone.store.calls).toHaveLength(2);
});

test('after a refusal nothing is tried until the user reconnects', async () => {
  const phone = await connectedDevice();
  Object.assign(phone.store, { calls: [], before: failing('refused') });
  await phone.put('playlistBases', aPlaylist('Pump', []));
  await pass(10 * MINUTE);
  expect([phone.cloud.activity.getState().dropbox, phone.store.calls]).toEqual(['refused', ['list']]);

  phone.store.before = () => {};
  await phone.cloud.connect('dropbox');
  await pass(1);
  expect([phone.cloud.activity.getState().dropbox, errorOf(phone), remoteFiles().length]).toEqual([
    undefined,
    null,
    1,
  ]);
});

test.each([
  ['empty', () => '', 'incomplete'],
  ['cut short', (text) => text.slice(0, -20), 'incomplete'],
  ['of another shape', () => '[]', 'incomplete'],
  ['of a newer version', (text) => text.replace('"version":2', '"version":3'), 'newer EightAhead'],
  ['too large', (text) => text.padEnd(SYNC_FILE_MB * 1024 ** 2 + 1), '32 MB'],
])('a remote file that is %s removes nothing and holds up no other', async (_, spoil, message) => {
  const phone = await connectedDevice('Pump');
  const playlistEdits = [{ ...deletionOf(phone), updatedAt: '2099-01-01T00:00:00.000Z' }];
  drive.put(
    'EightAhead Sync/sync-other.json',
    spoil(JSON.stringify(writeSyncFile(tablesOf({ playlistEdits })))),
  );
  await connectedDevice('Step');
  await pass(MINUTE);
  expect(names(phone)).toEqual(['Pump', 'Step']);
  expect(errorOf(phone)).toMatch(message);
});

test('a device mends its own file when that is emptied or deleted', async () => {
  const phone = await connectedDevice('Pump');
  for (const spoil of [(file) => drive.fill(file, ''), drive.remove]) {
    spoil(remoteFiles()[0]);
    await pass(2 * MINUTE);
    expect(String(remoteFiles()[0].bytes)).toContain('Pump');
    expect([names(phone), errorOf(phone)]).toEqual([['Pump'], null]);
  }
});

test('nothing syncs with a shared account until a folder is confirmed', async () => {
  const colleague = await connectedDevice('Step');
  const phone = await startDevice(drive);
  await phone.put('playlistBases', aPlaylist('Pump', []));
  await phone.cloud.connect('dropbox');
  phone.comeBack();
  await pass(3 * MINUTE);
  await phone.cloud.connect('dropbox');
  await pass(3 * MINUTE);
  expect(phone.store.calls).toEqual([]);

  await phone.cloud.chooseFolder('dropbox', 'Mine');
  await pass(3 * MINUTE);
  expect([names(phone), names(colleague)]).toEqual([['Pump'], ['Step']]);
  expect(drive.childrenOf(drive.at('Mine/EightAhead Sync'))).toHaveLength(1);
});

test('sync waits for a class, also one that starts in the middle of it', async () => {
  const phone = await connectedDevice();
  await connectedDevice('Step');
  Object.assign(phone.store, {
    calls: [],
    before: (call) => call === 'getJson' && phone.teaching.setState(true),
  });
  await pass(45 * MINUTE);
  expect([names(phone), phone.store.calls]).toEqual([[], ['list', 'getJson']]);

  phone.store.before = () => {};
  phone.teaching.setState(false);
  await pass(1);
  expect(names(phone)).toEqual(['Step']);
});

test('disconnecting forgets the sign-in and ends a sync that is under way', async () => {
  const phone = await connectedDevice();
  Object.assign(phone.store, { calls: [], before: () => phone.cloud.disconnect('dropbox') });
  await phone.put('playlistBases', aPlaylist('Pump', []));
  await pass(5 * MINUTE);
  expect(phone.account.disconnect).toHaveBeenCalledTimes(1);
  expect([phone.store.calls, phone.all('connections'), names(phone)]).toEqual([['list'], [], ['Pump']]);
  expect(phone.diagnostics.report).not.toHaveBeenCalled();
});

test('the platform drive syncs only while its switch is on, into the chosen folder', async () => {
  const phone = await startDevice(drive);
  await phone.put('playlistBases', aPlaylist('Pump', []));
  await phone.cloud.connect('platformDrive');
  await phone.cloud.chooseFolder('platformDrive', 'Gym');
  await pass(2 * MINUTE);
  expect(phone.store.calls).toEqual([]);

  await phone.cloud.switchPlatformSync(true);
  await pass(5000);
  await phone.cloud.switchPlatformSync(false);
  await pass(2 * MINUTE);
  expect(drive.childrenOf(drive.at('Gym/EightAhead Sync'))).toHaveLength(1);
  expect(phone.store.calls).toEqual(['list', 'putJson']);
});
