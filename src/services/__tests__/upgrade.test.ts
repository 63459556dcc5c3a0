import { readFileSync } from 'node:fs';
import { openSqlite } from '../../../test/fakes/sqlite';
import { pump9, startApp, twoDevices } from '../../../test/support/devices';
import { aPlaylist, aTrack } from '../../../test/support/records';
import { createPhoneRecords } from '../../adapters/phone/records';
import { newFormat } from '../../core/playlist/formats';
import { isAuthored } from '../../core/sync/stamps';
import { SYNCED_COLLECTIONS } from '../../types/records';
import { DiskFullError } from '../../utils/transfer';

const oldRecords = () => createPhoneRecords(() => openSqlite(readFileSync('test/fixtures/v1/eightahead.db')));
const on = (date) => `${date}T12:00:00.000Z`;
const oldCopy = ({ follows, ...playlist }, date, changes) => ({
  ...playlist,
  updatedAt: on(date),
  ...changes,
});
const tombstone = ({ id }, date) => ({ id: `playlists/${id}`, updatedAt: on(date) });

function putOldFile(drive, name, parts) {
  const empty = { playlists: [], notes: [], learned: [], corrections: [], progress: [], tombstones: [] };
  drive.put(`EightAhead Sync/sync-${name}.json`, JSON.stringify({ version: 1, ...empty, ...parts }));
}

test('upgrading stamps nothing anew, keeps the folder confirmed, and happens once', async () => {
  const records = oldRecords();
  const old = ['playlists', 'tombstones', 'notes', 'learned', 'corrections', 'progress'];
  const stampsOf = (list) => new Set(list.filter(isAuthored).map(({ updatedAt }) => updatedAt));
  const before = stampsOf((await Promise.all(old.map(records.read))).flat());

  const device = await startApp({ records });
  expect(stampsOf(SYNCED_COLLECTIONS.flatMap(device.all))).toEqual(before);
  expect(device.all('connections')).toMatchObject([{ folderPath: expect.any(String) }]);
  const workOn = ({ tables }) => [...SYNCED_COLLECTIONS, 'playlists'].map((name) => tables()[name]);
  expect(workOn(await device.restart())).toEqual(workOn(device));
});

test('on a full disk the old library still opens, and is upgraded once there is room', async () => {
  const records = oldRecords();
  const write = jest.spyOn(records, 'write').mockRejectedValue(new DiskFullError());
  const device = await startApp({ records });
  expect(device.names()).toHaveLength(6);

  write.mockRestore();
  await device.edit(device.named('Tue Pump'), { name: 'Wed Pump' });
  expect(await records.read('playlists')).toEqual([]);
  expect((await device.restart()).names()).toEqual(expect.arrayContaining(['Wed Pump', 'Wed Pump · 30 min']));
});

test('old copies of a playlist compete whole, and every new edit beats the winner', async () => {
  const { a, b, sync, drive } = await twoDevices();
  const playlist = aPlaylist('Tue', [aTrack('One'), aTrack('Two')]);
  const [one, two] = playlist.entries;
  putOldFile(drive, 'phone', { playlists: [oldCopy(playlist, '2027-01-02', { favourite: true })] });
  await sync();
  await a.editEntry(a.named('Tue'), 0, { equipment: 'New' });

  const entries = [two, { ...one, equipment: 'Old', note: 'Smile' }];
  putOldFile(drive, 'tablet', { playlists: [oldCopy(playlist, '2028-01-01', { entries })] });
  await sync();
  expect(b.named('Tue')).toMatchObject({
    favourite: false,
    entries: [two, { equipment: 'New', note: 'Smile' }],
  });
});

test('an old deletion beats older copies only, and leaves a new format standing', async () => {
  const { a, sync, drive } = await twoDevices();
  const playlist = aPlaylist('Tue', [await a.importSong('One', 1)]);
  putOldFile(drive, 'phone', { playlists: [oldCopy(playlist, '2027-01-02')] });
  await sync();
  await a.playlists.addFormat(newFormat(playlist, 30, new Set([playlist.entries[0].id])), a.named('Tue'));
  putOldFile(drive, 'tablet', { tombstones: [tombstone(playlist, '2027-01-03')] });
  await sync();
  expect([a.names(), a.entriesOf('Tue · 30 min')[0].missing]).toEqual([['Tue · 30 min'], null]);

  putOldFile(drive, 'phone', { playlists: [oldCopy(playlist, '2027-01-04')] });
  await sync();
  expect(a.names()).toEqual(['Tue', 'Tue · 30 min']);
});

test.each([
  ['with its release returns', '2027-01-03', true, ['PUMP 9', 'PUMP 9 · 30 min']],
  [
    'with its release returns, also if that is heard of later',
    '2027-01-03',
    false,
    ['PUMP 9', 'PUMP 9 · 30 min'],
  ],
  ['by itself stays deleted', '2027-01-02', true, ['PUMP 9']],
])('at an import, a format that version 1 deleted %s', async (_, date, syncFirst, expected) => {
  const other = await startApp();
  await other.importRelease(pump9());
  const [whole, format] = other.all('playlists');
  const { a, sync, drive } = await twoDevices();
  putOldFile(drive, 'phone', { tombstones: [tombstone(whole, '2027-01-03'), tombstone(format, date)] });
  if (syncFirst) await sync();
  await a.importRelease(pump9());
  await sync();
  expect(a.names()).toEqual(expected);
});

test('at an import, a class that version 1 deleted by itself stays deleted', async () => {
  const other = await startApp();
  await other.importRelease(pump9());
  const [whole, format] = other.all('playlists');
  const { a, sync, drive } = await twoDevices();
  putOldFile(drive, 'phone', {
    tombstones: [tombstone(whole, '2027-01-03')],
    playlists: [oldCopy(format, '2027-01-03', { parentId: null })],
  });
  await sync();
  await a.importRelease(pump9());
  expect(a.names()).toEqual(['PUMP 9 · 30 min']);
});
