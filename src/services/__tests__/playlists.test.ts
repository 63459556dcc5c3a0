import fc from 'fast-check';
import { createMemoryRecords } from '../../../test/fakes/memoryRecords';
import { aPlaylist, aTrack } from '../../../test/support/records';
import { entryFor, moved, replaceTrack, withTracks } from '../../core/playlist/entries';
import { newFormat } from '../../core/playlist/formats';
import { resolveEntries } from '../../core/playlist/resolve';
import { openDatabase } from '../../database';
import { createPlaylistService } from '../playlists';

const replaced = (entry, track, weight = '') =>
  replaceTrack(
    entry,
    entryFor(track, () => weight),
    '',
  );

const TRACKS = ['A', 'B', 'C', 'D'].map((title) => aTrack(title));

async function withFormat() {
  let nowMs = Date.UTC(2027, 0, 1);
  const now = () => nowMs++;
  const db = await openDatabase(createMemoryRecords(), now);
  await db.write((batch) => TRACKS.forEach((track) => batch.keep('tracks', track)));
  const playlists = createPlaylistService({ db, now, diagnostics: { report: jest.fn() } });
  const parent = aPlaylist('Noël', TRACKS.slice(0, 3));
  const format = newFormat(parent, 30, new Set([parent.entries[0].id, parent.entries[2].id]));
  await playlists.addFormat(format, parent);
  const stored = (id) => db.tables.getState().playlists.get(id);
  const formatEntries = () => resolveEntries(stored(format.id), db.tables.getState());
  const edit = ({ id }, changes) => playlists.save({ ...stored(id), ...changes }, stored(id));
  return { playlists, edit, parent, format, stored, formatEntries };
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
  expect(await playlists.unarchive(parent.id)).toBe('Noël (2)');
});

const titlesOf = (entries) => entries.map(({ title }) => title).join('');

test('a format follows its parent’s equipment, replaced tracks and order', async () => {
  const { edit, parent, formatEntries } = await withFormat();
  const [a, b, c] = parent.entries;
  await edit(parent, { entries: [replaced(c, TRACKS[3]), b, { ...a, equipment: 'Bar' }] });
  expect(formatEntries()).toMatchObject([{ title: 'D' }, { title: 'A', equipment: 'Bar' }]);
});

test('a format follows its parent’s name and breaks, in all that was not set on it', async () => {
  const { edit, parent, format, stored } = await withFormat();
  await edit(parent, { name: 'Thu', betweenMode: 'break', breakSec: 20 });
  expect(stored(format.id)).toMatchObject({ name: 'Thu · 30 min', betweenMode: 'break', breakSec: 20 });

  await edit(format, { name: 'Lunchtime', breakSec: 5 });
  await edit(parent, { name: 'Fri', breakSec: 30, beeps: false });
  expect(stored(format.id)).toMatchObject({ name: 'Lunchtime', breakSec: 5, beeps: false });

  await edit(format, { name: 'Fri · 30 min', breakSec: 30 });
  await edit(parent, { name: 'Sat', breakSec: 40 });
  expect(stored(format.id)).toMatchObject({ name: 'Sat · 30 min', breakSec: 40 });
});

test('a parent’s track takes its place in a format, which goes on following', async () => {
  const { edit, parent, format, stored, formatEntries } = await withFormat();
  const entries = withTracks(stored(format.id).entries, [TRACKS[3], TRACKS[1]], () => '', parent.entries);
  await edit(format, { entries: moved(entries, 3, 1) });
  expect(titlesOf(formatEntries())).toBe('ADBC');
  await edit(parent, { entries: moved(parent.entries, 0, 2) });
  expect(titlesOf(formatEntries())).toBe('BDCA');
});

test('a format keeps an order of its own', async () => {
  const { edit, parent, format, stored, formatEntries } = await withFormat();
  await edit(format, { entries: moved(stored(format.id).entries, 0, 1) });
  await edit(parent, { entries: moved(parent.entries, 1, 2) });
  expect(titlesOf(formatEntries())).toBe('CA');
});

test('an entry removed from the parent stays in the format as it last was, and mends when it is put back', async () => {
  const { edit, parent, formatEntries } = await withFormat();
  const [a, ...rest] = parent.entries;
  await edit(parent, { entries: [{ ...replaced(a, TRACKS[3], 'Bar'), note: 'Smile' }, ...rest] });
  await edit(parent, { entries: rest });
  expect(formatEntries()).toMatchObject([
    { title: 'D', equipment: 'Bar', note: 'Smile', missing: 'left-parent', track: null },
    { title: 'C', missing: null },
  ]);

  await edit(parent, { entries: withTracks(rest, [TRACKS[3]], () => '') });
  expect(formatEntries()).toMatchObject([
    { title: 'C', missing: null },
    { title: 'D', missing: null },
  ]);
});

test('a format still plays, and can be edited, once its parent is deleted', async () => {
  const { playlists, edit, parent, format, stored, formatEntries } = await withFormat();
  await edit(parent, {
    entries: parent.entries.map((entry) => ({ ...entry, note: 'Smile', transition: 'stop' })),
  });
  await playlists.remove(parent.id);
  expect([stored(parent.id), stored(format.id).parentId]).toEqual([undefined, null]);

  const [a, c] = stored(format.id).entries;
  await edit(format, {
    entries: [{ ...a, equipment: 'Mat', transition: null }, replaced(c, TRACKS[3])],
  });
  const expected = [
    { title: 'A', note: 'Smile', equipment: 'Mat', transition: null, missing: null },
    { title: 'D', note: 'Smile', transition: 'stop', missing: null },
  ];
  expect(formatEntries()).toMatchObject(expected);
  await playlists.undelete([parent.id]);
  expect(formatEntries()).toMatchObject(expected);
});

test('whatever is done in the editor, Save gives the entries that it showed', () => {
  const change = fc.tuple(
    fc.constantFrom('add', 'add', 'remove', 'move', 'replace', 'stop'),
    fc.nat(),
    fc.nat(),
  );
  const visit = fc.tuple(fc.boolean(), fc.array(change, { maxLength: 3 }));
  return fc.assert(
    fc.asyncProperty(fc.array(visit, { maxLength: 10 }), async (visits) => {
      const { edit, parent, format, stored } = await withFormat();
      for (const [isFormat, changes] of visits) {
        const target = isFormat ? format : parent;
        let { entries } = stored(target.id);
        for (const [kind, one, other] of changes) {
          const [entry, track] = [entries[one % entries.length], TRACKS[other % 4]];
          const swapped = (next) => entries.flatMap((each) => (each === entry ? next : each));
          if (kind === 'add' || !entry)
            entries = withTracks(entries, [track], () => '', isFormat ? stored(parent.id).entries : []);
          else if (kind === 'remove') entries = swapped([]);
          else if (kind === 'move') entries = moved(entries, entries.indexOf(entry), other % entries.length);
          else if (kind === 'replace') entries = swapped(replaced(entry, track));
          else entries = swapped({ ...entry, transition: 'stop' });
        }
        await edit(target, { entries });
        expect(stored(target.id).entries).toMatchObject(entries.map(({ parentEntryId, ...shown }) => shown));
      }
    }),
    { seed: 8, numRuns: 600 },
  );
});
