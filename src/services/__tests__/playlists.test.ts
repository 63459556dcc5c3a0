import { createMemoryRecords } from '../../../test/fakes/memoryRecords';
import { aPlaylist, aTrack } from '../../../test/support/records';
import { moved, replaceTrack } from '../../core/playlist/entries';
import { newFormat } from '../../core/playlist/formats';
import { resolveEntries } from '../../core/playlist/resolve';
import { openDatabase } from '../../database';
import { createPlaylistService } from '../playlists';

const TRACKS = ['A', 'B', 'C', 'D'].map((title) => aTrack(title));

async function withFormat() {
  const db = await openDatabase(createMemoryRecords(), Date.now);
  await db.write((batch) => TRACKS.forEach((track) => batch.put('tracks', track)));
  const playlists = createPlaylistService({ db });
  const parent = aPlaylist('Noël', TRACKS.slice(0, 3));
  const format = newFormat(parent, 30, new Set([parent.entries[0].id, parent.entries[2].id]));
  await playlists.addFormat(parent, format);
  const stored = (id) => db.tables.getState().playlists.get(id);
  const formatEntries = () => resolveEntries(stored(format.id), db.tables.getState());
  return { playlists, parent, format, stored, formatEntries };
}

test.each([
  [{ name: '  ' }, 'Give the playlist a name'],
  [{ name: 'x'.repeat(61) }, '60 characters'],
  [{ name: ' NOE\u0308L ' }, 'already has this name'],
  [{ breakSec: 0 }, 'from 1 to 120'],
  [{ breakSec: 121 }, 'from 1 to 120'],
  [{ breakSec: NaN }, 'from 1 to 120'],
  [{ entries: aPlaylist('', Array(201).fill(TRACKS[0])).entries }, '200 tracks'],
  [{ entries: [{ ...aPlaylist('', TRACKS).entries[0], note: 'x'.repeat(2001) }] }, '2,000 characters'],
])('refuses to save a playlist that breaks rule %#', async (fields, reason) => {
  const { playlists, stored } = await withFormat();
  const playlist = aPlaylist('Thu', [], fields);
  await expect(playlists.save(playlist)).rejects.toThrow(reason);
  expect(stored(playlist.id)).toBeUndefined();
});

test('sixty emoji are a name, and its copies stay within the limit', async () => {
  const { playlists, stored } = await withFormat();
  const playlist = aPlaylist('💪'.repeat(60), []);
  await playlists.save(playlist);
  expect(stored(await playlists.duplicate(playlist.id)).name).toBe(`${'💪'.repeat(55)} copy`);
  expect(stored(await playlists.duplicate(playlist.id)).name).toBe(`${'💪'.repeat(55)} (2)`);
});

test('an archived name is free, and gets a suffix when it comes back', async () => {
  const { playlists, parent } = await withFormat();
  await playlists.archive(parent.id);
  await playlists.save(aPlaylist('noël', []));
  expect(await playlists.restore(parent.id)).toBe('Noël (2)');
});

test('a format follows its parent’s equipment, replaced tracks and order', async () => {
  const { playlists, parent, formatEntries } = await withFormat();
  const [a, b, c] = parent.entries;
  await playlists.save({
    ...parent,
    entries: [replaceTrack(c, TRACKS[3], () => ''), b, { ...a, equipment: 'Bar' }],
  });
  expect(formatEntries()).toMatchObject([{ title: 'D' }, { title: 'A', equipment: 'Bar' }]);
});

test('a format keeps an order of its own', async () => {
  const { playlists, parent, format, formatEntries } = await withFormat();
  await playlists.save({ ...format, entries: moved(format.entries, 0, 1) });
  await playlists.save({ ...parent, entries: moved(parent.entries, 1, 2) });
  expect(formatEntries().map((entry) => entry.title)).toEqual(['C', 'A']);
});

test('an entry deleted from the parent stays in the format, marked missing', async () => {
  const { playlists, parent, formatEntries } = await withFormat();
  await playlists.save({ ...parent, entries: parent.entries.slice(1) });
  expect(formatEntries()).toMatchObject([
    { title: 'A', missing: 'left-parent', track: null },
    { title: 'C', missing: null },
  ]);
});

test('a format still plays once its parent is deleted', async () => {
  const { playlists, parent, stored, formatEntries } = await withFormat();
  await playlists.save({ ...parent, entries: parent.entries.map((entry) => ({ ...entry, note: 'Smile' })) });
  await playlists.remove(parent.id);
  expect(stored(parent.id)).toBeUndefined();
  expect(formatEntries()).toMatchObject([
    { title: 'A', note: 'Smile', missing: null },
    { title: 'C', note: 'Smile', missing: null },
  ]);
});
