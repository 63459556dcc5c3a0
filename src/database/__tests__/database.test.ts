import { openDatabase } from '..';
import { createMemoryRecords } from '../../../test/fakes/memoryRecords';
import { aPlaylist, aTrack } from '../../../test/support/records';
import { openSqlite } from '../../../test/fakes/sqlite';
import { createPhoneRecords } from '../../adapters/phone/records';

const NOON = Date.parse('2027-01-05T12:00:00Z');

test('what was written is there after a restart', async () => {
  const records = createMemoryRecords();
  const db = await openDatabase(records, () => NOON);
  await db.write((batch) => {
    batch.keep('tracks', aTrack('Run'));
    batch.author('playlistBases', aPlaylist('Tue Pump', [aTrack('Run')]));
  });
  expect(db.tables.getState().playlists.size).toBe(1);
  expect((await openDatabase(records, Date.now)).tables.getState()).toEqual(db.tables.getState());
});

test('a failed write changes nothing and does not block the next', async () => {
  const records = createMemoryRecords();
  const db = await openDatabase(records, Date.now);
  records.failWrites = true;
  await expect(db.write((batch) => batch.keep('tracks', aTrack('Lost')))).rejects.toThrow('free space');
  records.failWrites = false;
  await db.write((batch) => batch.keep('tracks', aTrack('Kept')));
  expect([...db.tables.getState().tracks.keys()]).toEqual(['track-Kept']);
});

test('each write sees the one before it', async () => {
  const db = await openDatabase(createMemoryRecords(), Date.now);
  const addOne = () => db.write((batch, { tracks }) => batch.keep('tracks', aTrack(`${tracks.size}`)));
  await Promise.all([addOne(), addOne(), addOne()]);
  expect(db.tables.getState().tracks.size).toBe(3);
});

const NOTE = { id: 'line', releaseId: 'release', text: 'Chest up' };

test('an edit is stamped later than a version from a faster clock', async () => {
  const db = await openDatabase(createMemoryRecords(), () => NOON);
  await db.write((batch) => batch.copy('notes', { ...NOTE, updatedAt: '2027-01-05T13:00:00.000Z' }));
  await db.write((batch) => batch.author('notes', NOTE));
  expect(db.tables.getState().notes.get('line').updatedAt).toBe('2027-01-05T13:00:00.001Z');
});

test('what the app works out replaces only what it worked out before', async () => {
  const db = await openDatabase(createMemoryRecords(), () => NOON);
  async function after(kind, text) {
    await db.write((batch) => batch[kind]('notes', { ...NOTE, text }));
    return db.tables.getState().notes.get('line');
  }
  await after('derive', 'Guess');
  expect(await after('derive', 'Better')).toMatchObject({
    text: 'Better',
    updatedAt: '1970-01-01T00:00:00.001Z',
  });
  const typed = await after('author', 'Typed');
  expect(await after('derive', 'Late guess')).toBe(typed);
});

test('a record that could not be opened again is never stored', async () => {
  const db = await openDatabase(createMemoryRecords(), Date.now);
  const write = db.write((batch) => {
    batch.author('notes', NOTE);
    batch.keep('tracks', aTrack('Run', { durationMs: NaN }));
  });
  await expect(write).rejects.toThrow('durationMs');
  expect(db.tables.getState().notes.size).toBe(0);
});

test('damaged records are set aside once, and the rest opens', async () => {
  const connection = await openSqlite();
  const records = createPhoneRecords(async () => connection);
  await (await openDatabase(records, Date.now)).write((batch) => batch.keep('tracks', aTrack('Run')));
  const damaged = [
    ['tracks', 'a', 'null'],
    ['tracks', 'b', '{"id":"b","title":"Cut sh'],
    ['playlistBases', 'c', JSON.stringify(aPlaylist('Tue', [], { id: 'c', entries: undefined }))],
    ['playlists', 'd', '{"id":"d"}'],
  ];
  for (const row of damaged) connection.sqlite.run('INSERT INTO records VALUES (?, ?, ?)', row);

  const db = await openDatabase(records, Date.now);
  expect([db.setAsideCount, ...db.tables.getState().tracks.keys()]).toEqual([4, 'track-Run']);
  expect(await records.read('setAside')).toContainEqual({
    collection: 'tracks',
    id: 'b',
    value: damaged[1][2],
  });
  expect((await openDatabase(records, Date.now)).setAsideCount).toBe(0);
});

test('a newer app’s database is refused, and left as it is', async () => {
  const records = createMemoryRecords();
  await records.write([
    { collection: 'meta', id: 'schema', value: { id: 'schema', version: 3 } },
    { collection: 'tracks', id: 'a', value: { id: 'a', shape: 'new' } },
  ]);
  await expect(openDatabase(records, Date.now)).rejects.toThrow('newer EightAhead');
  expect(await records.read('tracks')).toHaveLength(1);
});
