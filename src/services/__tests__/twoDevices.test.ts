import { pump9, startApp, twoDevices } from '../../../test/support/devices';
import { aPlaylist } from '../../../test/support/records';
import { moved, withTracks } from '../../core/playlist/entries';
import { newFormat } from '../../core/playlist/formats';

const SONGS = { One: 1, Two: 2, Three: 3 };
const bundleOf = (name) => ({
  playlist: { name, entries: [{ title: 'One', artist: 'DJ A', durationMs: 1000 }] },
});
const missingIn = (device, name) => device.entriesOf(name).map(({ missing }) => missing);
const titlesIn = (device, name) => device.entriesOf(name).map(({ title }) => title);
const formatOf = (parent, minutes, ...indexes) =>
  newFormat(parent, minutes, new Set(indexes.map((index) => parent.entries[index].id)));

async function withTuesday() {
  const devices = await twoDevices();
  const tracks = [];
  for (const song of Object.entries(SONGS)) tracks.push(await devices.a.importSong(...song));
  await devices.a.playlists.save(aPlaylist('Tue', tracks));
  await devices.sync();
  return { ...devices, tracks };
}

test('importing a song undoes neither an edit nor a deletion made elsewhere', async () => {
  const { a, b, sync } = await twoDevices();
  for (const name of ['Edited', 'Deleted']) await a.share.accept(bundleOf(name), [null]);
  await sync();
  await a.editEntry(a.named('Edited'), 0, { note: 'Smile' });
  await a.playlists.remove(a.named('Deleted').id);
  await b.importSong('One', 1);
  await sync();
  expect([a.names(), b.names()]).toEqual([['Edited'], ['Edited']]);
  expect(b.entriesOf('Edited')).toMatchObject([{ note: 'Smile', missing: null }]);
});

test('edits to different things in one playlist all hold', async () => {
  const { a, b, sync, tracks } = await withTuesday();
  await a.editEntry(a.named('Tue'), 0, { equipment: 'Bar' });
  await a.edit(a.named('Tue'), { entries: withTracks(a.named('Tue').entries, [tracks[1]], () => 'Added') });
  await b.editEntry(b.named('Tue'), 2, { equipment: 'Mat' });
  await b.editEntry(b.named('Tue'), 0, { note: 'Smile' });
  await b.edit(b.named('Tue'), { entries: moved(b.named('Tue').entries, 2, 0) });
  await b.playlists.setFavourite(b.named('Tue').id, true);
  await sync();
  expect(b.named('Tue')).toEqual(a.named('Tue'));
  expect(a.named('Tue')).toMatchObject({
    favourite: true,
    entries: [
      { equipment: 'Mat' },
      { equipment: 'Bar', note: 'Smile' },
      { title: 'Two' },
      { equipment: 'Added' },
    ],
  });
});

test('an editor that was left open saves only what was changed in it', async () => {
  const { a, b, sync } = await withTuesday();
  const opened = a.named('Tue');
  await b.edit(b.named('Tue'), { name: 'Wed', entries: opened.entries.slice(1).reverse() });
  await sync();
  await a.editEntry(opened, 1, { equipment: 'Bar' });
  expect(a.entriesOf('Wed')).toMatchObject([{ title: 'Three' }, { title: 'Two', equipment: 'Bar' }]);
});

test('each device plays its own file of a song, also one imported again with another tag', async () => {
  const { a, b, tracks } = await withTuesday();
  await a.library.removeTracks([tracks[0].id]);
  const copies = [await a.importSong('One', 1, 'Retagged'), await b.importSong('One', 2, 'Other file')];
  expect([a, b].map((device) => device.entriesOf('Tue')[0].track)).toEqual(copies);
});

test('two playlists that were given one name apart get a number, the same on both devices', async () => {
  const { a, b, sync } = await twoDevices();
  await b.playlists.save(aPlaylist('Noël', []));
  await a.playlists.save(aPlaylist('NOËL'.normalize('NFD'), []));
  await a.playlists.save(aPlaylist('Noël (2)', []));
  await sync();
  expect([a.names(), b.names()]).toEqual(Array(2).fill(['NOËL (3)', 'Noël', 'Noël (2)']));
});

test('a format made while its parent was deleted elsewhere stands alone', async () => {
  const { a, b, sync } = await withTuesday();
  await a.editEntry(a.named('Tue'), 2, { equipment: 'Mat' });
  await a.playlists.addFormat(formatOf(a.named('Tue'), 30, 0, 2), a.named('Tue'));
  await b.playlists.remove(b.named('Tue').id);
  await sync();
  expect(b.names()).toEqual(['Tue · 30 min']);
  expect(a.entriesOf('Tue · 30 min')).toMatchObject([{ missing: null }, { missing: null, equipment: 'Mat' }]);
});

test('a shared format is the class that the sender hears', async () => {
  const { a } = await withTuesday();
  const format = formatOf(a.named('Tue'), 30, 0, 2);
  await a.playlists.addFormat(format, a.named('Tue'));
  await a.edit(a.named('Tue'), { breakSec: 40, entries: a.named('Tue').entries.slice(1) });
  expect(a.share.bundleOf(format.id).playlist).toMatchObject({ breakSec: 40, entries: [{ title: 'Three' }] });
});

describe('a release on two devices, in different files', () => {
  async function withRelease() {
    const devices = await twoDevices();
    const release = await devices.a.importRelease(pump9('PUMP 9'));
    await devices.a.editEntry(devices.a.named('PUMP 9'), 1, { note: 'Go low' });
    await devices.a.playlists.addFormat(
      formatOf(devices.a.named('PUMP 9'), 45, 1),
      devices.a.named('PUMP 9'),
    );
    await devices.sync();
    await devices.b.importRelease(pump9());
    return { ...devices, release };
  }
  const ALL = ['PUMP 9', 'PUMP 9 · 30 min', 'PUMP 9 · 45 min'];

  test('"Delete release" frees one device, and all that was typed returns with the release', async () => {
    const { a, b, sync, release } = await withRelease();
    await a.releases.remove(release.id, { withMusic: true });
    await b.edit(b.named('PUMP 9'), { breakSec: 5 });
    await sync();
    expect([(await a.restart()).names(), a.all('tracks'), b.names()]).toEqual([[], [], ALL]);

    await a.importRelease(pump9());
    expect(a.names()).toEqual(ALL);
    for (const device of [a, b])
      expect(device.entriesOf(ALL[2])).toMatchObject([{ note: 'Go low', missing: null }]);
  });

  test('its playlists play after "Keep only the music"', async () => {
    const { b, sync, release } = await withRelease();
    await b.releases.remove(release.id, { withMusic: false });
    await sync();
    expect(ALL.flatMap((name) => missingIn(b, name))).toEqual(Array(6).fill(null));
  });

  test.each([true, false])(
    'a deleted format stays deleted, synced before the import: %s',
    async (syncFirst) => {
      const { a, b, sync } = await twoDevices();
      await a.importRelease(pump9());
      await a.playlists.remove(a.named(ALL[1]).id);
      if (syncFirst) await sync();
      await b.importRelease(pump9());
      await sync();
      expect([a.names(), b.names()]).toEqual([['PUMP 9'], ['PUMP 9']]);
    },
  );

  test('a fuller copy on another device takes nothing from this one', async () => {
    const { a, b, sync } = await twoDevices();
    await a.importRelease(Object.fromEntries(Object.entries(pump9()).slice(0, 2)));
    await a.editEntry(a.named('PUMP 9'), 1, { note: 'Go low' });
    await b.importRelease(pump9('PUMP 9'));
    await sync();
    expect([missingIn(a, 'PUMP 9'), titlesIn(b, 'PUMP 9')]).toEqual([
      [null, null],
      ['Alpha', 'Beta', 'Gamma'],
    ]);
    for (const device of [a, b]) expect(device.entriesOf('PUMP 9')[1].note).toBe('Go low');
  });
});

test.each([
  [false, ['Alpha', 'Beta']],
  [true, ['Alpha']],
])(
  'a song that was there before its release stays, and one in doubt goes if told to: %s',
  async (withDoubtful, kept) => {
    const device = await startApp();
    await device.importSong('Alpha', 1);
    const release = await device.importRelease(pump9());
    const beta = device.all('tracks')[1];
    await device.db.write((batch) => batch.keep('tracks', { ...beta, cameWithRelease: undefined }));
    await device.releases.remove(release.id, { withMusic: true, withDoubtful });
    expect(device.all('tracks').map(({ title }) => title)).toEqual(kept);
  },
);

test.each(['{"headsUpSec":3', 'null', '{"recentPlaylistIds":null}'])(
  'the settings %s are set aside',
  async (text) => {
    const before = await startApp();
    await before.disk.preferences.setItem('eightahead.settings', text);
    const device = await before.restart();
    expect(device.notices).toMatchObject([{ title: 'Set aside your damaged settings' }]);
    await device.settings.change({ headsUpSec: 30 });
    const after = await device.restart();
    expect([after.notices, after.settings.store.getState().headsUpSec]).toEqual([[], 30]);
  },
);
