import { createMemoryFiles } from '../../../../test/fakes/memoryFiles';
import { openSqlite } from '../../../../test/fakes/sqlite';
import { pump9, startApp } from '../../../../test/support/devices';
import { taughtRecords } from '../../../../test/support/programs';
import { aPlaylist } from '../../../../test/support/records';
import { createPhoneRecords } from '../../../adapters/phone/records';

const FILE = 'SQLite/eightahead.db';
const PAGE = 4096;

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'] }),
);
afterEach(() => jest.useRealTimers());

/** A phone whose database is read from among its files. */
function createDisk(files = createMemoryFiles()) {
  const disk = { files };
  disk.records = createPhoneRecords(
    async () => (disk.connection = await openSqlite(files.contents.get(FILE))),
    files,
  );
  return disk;
}

async function withWork() {
  const disk = createDisk();
  const phone = await startApp(disk);
  phone.recovery.keepSpareBackup();
  await phone.importRelease(pump9());
  const track = await phone.importSong('One', 3);
  await phone.playlists.save(aPlaylist('Tue', [track]));
  await phone.editEntry(phone.named('PUMP 9'), 0, { note: 'Smile' });
  await phone.playlists.remove(phone.named('PUMP 9 · 30 min').id);
  await phone.cues.save(track, { opened: '', text: '0:01 Sprint' });
  await phone.taught.setForgotten(taughtRecords([track], 1).taughtClasses[0], false);
  await phone.settings.change({ headsUpSec: 45 });
  await jest.runOnlyPendingTimersAsync();
  return { phone, disk };
}

const workOn = ({ tables }) =>
  ['playlists', 'songCues', 'taughtClasses', 'settings', 'tracks', 'releases'].map((name) => tables()[name]);

test.each([
  ['header', 0, 100],
  ['records', PAGE, 3 * PAGE],
])('a database whose %s cannot be read is set aside, and rebuilt with all the work', async (_, from, to) => {
  const { phone, disk } = await withWork();
  await disk.files.write(FILE, disk.connection.sqlite.export().fill(7, from, to));

  const damaged = createDisk(disk.files);
  const failure = await startApp(damaged).catch((error) => error);
  expect(failure.message).toBe('Its database is damaged.');
  await failure.setAside();
  const rebuilt = await startApp(damaged);
  expect(rebuilt.names()).toEqual(['PUMP 9', 'Tue']);
  await rebuilt.recovery.takeBack();
  expect(workOn(await rebuilt.restart())).toEqual(workOn(phone));
  expect(await disk.files.list('damaged')).toEqual(['eightahead.db']);
});

test('damage that only a write runs into loses neither that write nor any other', async () => {
  const { phone, disk } = await withWork();
  jest.spyOn(disk.connection, 'runAsync').mockRejectedValue(new Error('database disk image is malformed'));
  await phone.edit(phone.named('Tue'), { name: 'Wed' });
  const after = await phone.restart();
  expect([after.names(), workOn(after)]).toEqual([['PUMP 9', 'Wed'], workOn(phone)]);
});

test('a damaged record comes back from the spare', async () => {
  const { phone, disk } = await withWork();
  const { id } = phone.named('Tue');
  await disk.records.write([{ collection: 'playlistBases', id, value: { id } }]);
  expect(workOn(await phone.restart())).toEqual(workOn(phone));
});

test('a damaged spare does not keep the app from opening', async () => {
  const { disk } = await withWork();
  await disk.files.write('spares/backup.json', Buffer.from('{"version":2,'));
  expect((await startApp({ files: disk.files })).names()).toEqual([]);
});
