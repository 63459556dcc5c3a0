import { pump9, startApp, twoDevices } from '../../../test/support/devices';
import { aPlaylist } from '../../../test/support/records';
import { entryFor, moved, replaceTrack, withTracks } from '../../core/playlist/entries';
import { newFormat } from '../../core/playlist/formats';

const SONGS = { One: 1, Two: 2, Three: 3 };
const bundleOf = (name) => ({
  playlist: { name, entries: [{ title: 'One', artist: 'DJ A', durationMs: 1000 }] },
});
const missingIn = (device, name) => device.entriesOf(name).map(({ missing }) => missing);
const titlesIn = (device, name) => device.entriesOf(name).map(({ title }) => title);
const formatOf = (parent, minutes, ...indexes) =>
  newFormat(parent, minutes, new Set(indexes.map((index) => parent.entries[index].id)));
const withNotes = (printed, corrected) => ({
  ...pump9(),
  'PUMP 9/notes.txt': pump9()['PUMP 9/notes.txt'].replace(printed, corrected),
});

function replace(device, name, index, track) {
  const { entries } = device.named(name);
  const entry = replaceTrack(
    entries[index],
    entryFor(track, () => ''),
    '',
  );
  return device.edit(device.named(name), { entries: entries.with(index, entry) });
}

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

test('tracks added on two devices all hold past the limit, which a copy then names', async () => {
  const { a, b, sync, tracks } = await withTuesday();
  for (const { edit, named } of [a, b])
    await edit(named('Tue'), {
      entries: withTracks(named('Tue').entries, Array(100).fill(tracks[0]), () => ''),
    });
  await sync();
  expect(b.named('Tue').entries).toHaveLength(203);
  await expect(b.playlists.duplicate(b.named('Tue').id)).rejects.toThrow('That is 3 too many.');
});

test('an editor that was left open saves only what was changed in it', async () => {
  const { a, b, sync } = await withTuesday();
  const opened = a.named('Tue');
  await b.edit(b.named('Tue'), { name: 'Wed', entries: opened.entries.slice(1).reverse() });
  await sync();
  await a.editEntry(opened, 1, { equipment: 'Bar' });
  expect(a.entriesOf('Wed')).toMatchObject([{ title: 'Three' }, { title: 'Two', equipment: 'Bar' }]);
});

test('a trim stays with its song, when that was replaced elsewhere meanwhile', async () => {
  const { a, b, sync, tracks } = await withTuesday();
  const trimsOn = (device) => device.named('Tue').entries.map(({ trim }) => trim?.startMs);
  for (const index of [1, 2]) await replace(a, 'Tue', index, await a.importSong('Four', 4));
  await a.editEntry(a.named('Tue'), 2, { trim: { startMs: 100, endMs: null } });
  for (const index of [1, 2])
    await b.editEntry(b.named('Tue'), index, { trim: { startMs: 500, endMs: null } });
  await sync();
  expect([a, b].map(trimsOn)).toEqual(Array(2).fill([undefined, undefined, 100]));

  await replace(a, 'Tue', 1, tracks[1]);
  expect(trimsOn(a)).toEqual([undefined, undefined, 100]);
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

describe('a format', () => {
  const FORMAT = 'Tue · 30 min';
  async function withFormat() {
    const devices = await withTuesday();
    const { a } = devices;
    await a.playlists.addFormat(formatOf(a.named('Tue'), 30, 0, 1, 2), a.named('Tue'));
    return devices;
  }

  test.each(['Tue · 30 min express', 'Tue · 35 min'])('keeps the name %s', async (name) => {
    const { a } = await withFormat();
    await a.edit(a.named(FORMAT), { name });
    await a.edit(a.named('Tue'), { name: 'Wed' });
    expect(a.names()).toEqual([name, 'Wed']);
  });

  test('is named after its parent also where that got a number', async () => {
    const { a, b, sync } = await withFormat();
    await b.playlists.save(aPlaylist('Wed', []));
    await a.edit(a.named('Tue'), { name: 'Wed' });
    await sync();
    expect(b.names()).toEqual(['Wed', 'Wed (2)', 'Wed (2) · 30 min']);
  });

  test('follows an order that its parent got while its editor was open', async () => {
    const { a } = await withFormat();
    const opened = a.named(FORMAT);
    await a.edit(a.named('Tue'), { entries: moved(a.named('Tue').entries, 2, 0) });
    await a.edit(opened, { entries: opened.entries.slice(1) });
    expect(titlesIn(a, FORMAT)).toEqual(['Three', 'Two']);
  });

  test('goes on following a track that was put back', async () => {
    const { a, tracks } = await withFormat();
    const change = (edit) => a.edit(a.named('Tue'), { entries: edit(a.named('Tue').entries) });
    await change((entries) => entries.slice(0, 2));
    await change((entries) => withTracks(entries, [tracks[2]], () => 'Mat'));
    await replace(a, 'Tue', 2, await a.importSong('Four', 4));
    expect(a.entriesOf(FORMAT)[2]).toMatchObject({ title: 'Four', missing: null });
    await change((entries) => entries.slice(0, 2));
    expect(a.entriesOf(FORMAT)[2]).toMatchObject({ title: 'Four', equipment: 'Mat', missing: 'left-parent' });
  });

  test.each([{ note: 'Smile' }, { tempoPercent: 4 }])(
    'keeps %j, set while its parent was deleted, when that comes back',
    async (change) => {
      const { a } = await withFormat();
      const { id } = a.named('Tue');
      await a.playlists.remove(id);
      await a.editEntry(a.named(FORMAT), 0, change);
      await a.playlists.undelete([id]);
      expect(a.entriesOf(FORMAT)[0]).toMatchObject(change);
    },
  );

  test('whose deleted parent was changed elsewhere keeps its own song, and trims no other', async () => {
    const { a, b, sync } = await withFormat();
    await sync();
    const { id } = a.named('Tue');
    await a.playlists.remove(id);
    await replace(a, FORMAT, 0, await a.importSong('Five', 5));
    await a.editEntry(a.named(FORMAT), 2, { trim: { startMs: 500, endMs: null } });
    await replace(b, 'Tue', 2, await b.importSong('Four', 4));
    await b.edit(b.named('Tue'), { entries: b.named('Tue').entries.slice(1) });
    await sync();
    const songs = a.entriesOf(FORMAT).map(({ title, trim }) => [title, trim?.startMs]);
    expect(songs).toEqual([
      ['Five', undefined],
      ['Two', undefined],
      ['Four', undefined],
    ]);
  });

  test('of a release plays in the order that the notes print', async () => {
    const device = await startApp();
    await device.importRelease(pump9());
    await device.importRelease(withNotes('1, 3', '1, 3, 2'));
    expect(titlesIn(device, 'PUMP 9 · 30 min')).toEqual(['Alpha', 'Gamma', 'Beta']);
  });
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

  test('a new device lists its playlists only while some device can play them', async () => {
    const { a, b, sync, drive, release } = await withRelease();
    async function namesOnNewDevice() {
      await sync();
      await sync();
      const fresh = await startApp({ drive, name: 'new' });
      await fresh.sync();
      return fresh.names();
    }
    await a.releases.remove(release.id, { withMusic: true });
    expect(await namesOnNewDevice()).toEqual(ALL);
    await b.releases.remove(release.id, { withMusic: true });
    expect(await namesOnNewDevice()).toEqual([]);

    const withOnlyTheSongs = await startApp({ drive, name: 'tablet' });
    for (const song of Object.entries({ Alpha: 1, Beta: 2, Gamma: 3 }))
      await withOnlyTheSongs.importSong(...song);
    await withOnlyTheSongs.sync();
    expect(withOnlyTheSongs.names()).toEqual(ALL);
  });

  test('its playlists play after "Keep only the music"', async () => {
    const { b, sync, release } = await withRelease();
    await b.releases.remove(release.id, { withMusic: false });
    await sync();
    expect(ALL.flatMap((name) => missingIn(b, name))).toEqual(Array(6).fill(null));
  });

  test.each([
    [true, []],
    [false, ['LIFT 9', 'LIFT 9 · 30 min', 'LIFT 9 · 45 min']],
  ])('a new name adds no playlists where it was deleted, with its music: %s', async (withMusic, names) => {
    const { a, b, sync, release } = await withRelease();
    await a.releases.remove(release.id, { withMusic });
    await b.releases.rename(release.id, { program: 'LIFT', number: '9' });
    await b.editEntry(b.named('LIFT 9'), 1, { equipment: 'Bar' });
    await sync();
    expect(a.names()).toEqual(names);
    for (const name of names.slice(-1))
      expect(a.entriesOf(name)).toMatchObject([{ note: 'Go low', equipment: 'Bar', missing: null }]);
  });

  test('all that was typed returns with the same files after it was renamed and deleted', async () => {
    const { b, release } = await withRelease();
    const id = await b.releases.rename(release.id, { program: 'LIFT', number: '9' });
    await b.releases.remove(id, { withMusic: true });
    await b.importRelease(pump9());
    expect(b.names()).toEqual(['LIFT 9', 'LIFT 9 · 30 min', 'LIFT 9 · 45 min']);
    expect(b.entriesOf('LIFT 9')[1]).toMatchObject({ note: 'Go low', missing: null });
  });

  test('edits reach a device that lacks the corrected notes', async () => {
    const { a, b, sync } = await withRelease();
    await b.importRelease(withNotes('2. Squats', '4. Squats'));
    await b.editEntry(b.named('PUMP 9'), titlesIn(b, 'PUMP 9').indexOf('Beta'), { note: 'Lower' });
    await sync();
    expect(a.entriesOf('PUMP 9')[1]).toMatchObject({ title: 'Beta', note: 'Lower' });
  });

  test('a device with a slow clock can change what it sees', async () => {
    const { a, drive } = await withRelease();
    const slow = await startApp({ drive, now: () => Date.UTC(2027, 0, 1) });
    await slow.importRelease(pump9());
    await a.editEntry(a.named('PUMP 9'), 0, { tempoPercent: 2 });
    for (const device of [a, slow]) await device.sync();
    expect(slow.named('PUMP 9').entries[0].tempoPercent).toBe(2);
    await slow.editEntry(slow.named('PUMP 9'), 0, { tempoPercent: 4 });
    for (const device of [slow, a]) await device.sync();
    expect(a.named('PUMP 9').entries[0].tempoPercent).toBe(4);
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

test('settings reach a new phone, whose own backup holds the database and no preferences', async () => {
  const old = await startApp();
  await old.settings.change({ headsUpSec: 45, syncPlatformDrive: true });
  const { settings } = await startApp({ records: old.disk.records });
  expect(settings.store.getState()).toMatchObject({
    headsUpSec: 45,
    syncPlatformDrive: true,
    voiceOff: false,
  });
});
