import { aPlaylist } from '../../../../test/support/records';
import { merge } from '../merge';
import { NO_RECORDS } from '../schemas';

const at = (ms) => new Date(Date.UTC(2027, 0, 1) + ms).toISOString();
const playlist = (id, name, ms = 0, fields = {}) => aPlaylist(name, [], { id, updatedAt: at(ms), ...fields });
const byId = (records) => new Map(records.map((record) => [record.id, record]));
const holding = (...playlists) => ({ ...NO_RECORDS, playlists: byId(playlists) });
const deleted = (id, ms) => ({
  ...NO_RECORDS,
  tombstones: byId([{ id: `playlists/${id}`, updatedAt: at(ms) }]),
});
const changes = (local, remote) =>
  Object.fromEntries(merge(local, remote).map(({ id, record }) => [id, record?.name ?? null]));

test('the newest version of each record wins', () => {
  const local = holding(playlist('a', 'Old', 1), playlist('b', 'Kept', 2));
  expect(changes(local, holding(playlist('a', 'New', 2), playlist('b', 'Stale', 1)))).toEqual({ a: 'New' });
});

test('a deletion beats what is as old or older, and gives way to a later edit', () => {
  expect(changes(holding(playlist('a', 'Pump', 1)), deleted('a', 1))).toEqual({ a: null });
  expect(changes(deleted('a', 1), holding(playlist('a', 'Pump', 1)))).toEqual({});
  expect(changes(deleted('a', 1), holding(playlist('a', 'Pump', 2)))).toEqual({ a: 'Pump' });
});

test('both devices give the suffix to the same playlist, and skip one that is taken', () => {
  const phone = holding(playlist('a', 'Noël'), playlist('c', 'Noël (2)'));
  const tablet = holding(
    playlist('b', 'NOËL'.normalize('NFD')),
    playlist('d', 'Noël', 0, { archived: true }),
  );
  expect(changes(phone, tablet)).toEqual({ b: 'NOËL (3)', d: 'Noël' });
  expect(changes(tablet, phone)).toEqual({ a: 'Noël', b: 'NOËL (3)', c: 'Noël (2)' });
});

test('a rename beats the version that it renamed, and not an edit a millisecond later', () => {
  const renamed = holding(
    merge(holding(playlist('a', 'Pump')), holding(playlist('b', 'Pump'))).at(-1).record,
  );
  expect(changes(holding(playlist('b', 'Pump')), renamed)).toEqual({ b: 'Pump (2)' });
  expect(changes(renamed, holding(playlist('b', 'Abs', 1)))).toEqual({ b: 'Abs' });
});
