import { openSqlite } from '../../../../test/fakes/sqlite';
import { createPhoneRecords } from '../records';

const put = (collection, id, text = '') => ({ collection, id, value: { id, text } });

test('keeps collections apart, and text as text', async () => {
  const records = createPhoneRecords(() => openSqlite());
  const hostile = `'); DROP TABLE records; -- "💪" \u0000 \ud83d`;
  await Promise.all([
    records.write([put('notes', 'a', 'old'), put('notes', 'b'), put('tracks', 'a')]),
    records.write([put('notes', 'a', hostile), { collection: 'notes', id: 'b', value: null }]),
  ]);
  expect(await records.read('notes')).toEqual([{ id: 'a', text: hostile }]);
  expect(await records.read('playlists')).toEqual([]);
});

test('a batch that fills the disk stores nothing, says why, and spoils no later write', async () => {
  const connection = await openSqlite();
  const records = createPhoneRecords(async () => connection);
  await records.write([put('notes', 'a', 'kept')]);
  connection.sqlite.exec('PRAGMA max_page_count = 8');
  const tooMuch = [put('notes', 'a', 'lost'), put('notes', 'big', 'x'.repeat(100_000))];
  await expect(records.write(tooMuch)).rejects.toThrow('not enough free space');
  await records.write([put('notes', 'b')]);
  expect(await records.read('notes')).toEqual([
    { id: 'a', text: 'kept' },
    { id: 'b', text: '' },
  ]);
});
