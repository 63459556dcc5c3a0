import { openDatabase } from '..';
import { createMemoryRecords } from '../../../test/fakes/memoryRecords';
import { aPlaylist, aTrack } from '../../../test/support/records';
import { migrate } from '../migrations';

const NOON = Date.parse('2027-01-05T12:00:00Z');

test('what was written is there after a restart', async () => {
  const records = createMemoryRecords();
  const db = await openDatabase(records, () => NOON);
  await db.write((batch) => {
    batch.put('tracks', aTrack('Run'));
    batch.put('playlists', aPlaylist('Tue Pump', [aTrack('Run')]));
  });
  expect(db.tables.getState().playlists.size).toBe(1);
  expect((await openDatabase(records, Date.now)).tables.getState()).toEqual(db.tables.getState());
});

test('a failed write changes nothing and does not block the next', async () => {
  const records = createMemoryRecords();
  const db = await openDatabase(records, Date.now);
  records.failWrites = true;
  await expect(db.write((batch) => batch.put('tracks', aTrack('Lost')))).rejects.toThrow('free space');
  records.failWrites = false;
  await db.write((batch) => batch.put('tracks', aTrack('Kept')));
  expect([...db.tables.getState().tracks.keys()]).toEqual(['track-Kept']);
});

test('each write sees the one before it', async () => {
  const db = await openDatabase(createMemoryRecords(), Date.now);
  const addOne = () => db.write((batch, { tracks }) => batch.put('tracks', aTrack(tracks.size)));
  await Promise.all([addOne(), addOne(), addOne()]);
  expect(db.tables.getState().tracks.size).toBe(3);
});

test('a deletion, and an edit after it, are stamped later than a version from a faster clock', async () => {
  const db = await openDatabase(createMemoryRecords(), () => NOON);
  const playlist = aPlaylist('Tue Pump', [], { id: 'p' });
  await db.write((batch) => batch.put('playlists', playlist, '2027-01-05T13:00:00.000Z'));
  await db.write((batch) => batch.remove('playlists', 'p'));
  expect(db.tables.getState().tombstones.get('playlists/p').updatedAt).toBe('2027-01-05T13:00:00.001Z');
  await db.write((batch) => batch.put('playlists', playlist));
  expect(db.tables.getState().playlists.get('p').updatedAt).toBe('2027-01-05T13:00:00.002Z');
  expect(db.tables.getState().tombstones.size).toBe(0);
});

test('a migration runs once, and its result is refused by an older app', async () => {
  const records = createMemoryRecords();
  await (await openDatabase(records, Date.now)).write((batch) => batch.put('tracks', aTrack('Run')));
  const shout = async (store) =>
    (await store.read('tracks')).map((track) => ({
      collection: 'tracks',
      id: track.id,
      value: { ...track, title: `${track.title}!` },
    }));
  await migrate(records, [shout]);
  await migrate(records, [shout]);
  expect(await records.read('tracks')).toMatchObject([{ title: 'Run!' }]);
  await expect(openDatabase(records, Date.now)).rejects.toThrow('newer EightAhead');
});
