import { fixtureBytes } from '../../../../test/support/audioFixtures';
import { pump9, startApp, twoDevices } from '../../../../test/support/devices';
import { filesOf, tone } from '../../../../test/support/releases';
import { releaseTitle } from '../../../core/release/identity';
import { withUserWork } from '../../../core/release/userWork';

const UNTAGGED = { '01.wav': tone(4), '02.wav': tone(10), '03.wav': tone(16) };
const OTHER_UNTAGGED = { '01.wav': tone(7), '02.wav': tone(13), '03.wav': tone(2) };
const NOTES = {
  'notes.txt': [
    'LW 12',
    '1. Warm-up - Alpha (0:04)\n0:00 Step',
    '2. Squats - Beta (0:10)\n0:00 Squat',
    '3. Core - Gamma (0:16)\n0:00 Plank',
    '30-minute format: 1, 3',
  ].join('\n\n'),
};
const VIDEO = { 'LW12.mp4': fixtureBytes('video.mp4') };
const LW_12 = { program: 'LW', number: '12' };

const settle = () => new Promise(setImmediate);
const titlesOn = (device) => device.all('releases').map(releaseTitle).sort();
const releaseOn = (device, title) =>
  device.all('releases').find((release) => releaseTitle(release) === title);
const tracksOn = (device, title) =>
  releaseOn(device, title).tracks.map((track) => withUserWork(track, device.tables()));

const writeNote = (device, title, index, text) =>
  device.db.write((batch) => {
    const { id: releaseId, tracks } = releaseOn(device, title);
    batch.author('notes', { id: tracks[index].id, releaseId, text });
  });

async function workOn(device, title) {
  await writeNote(device, title, 1, 'Knees out');
  await device.editEntry(device.named(title), 2, { equipment: 'Mat' });
  const playlist = device.named(title);
  await device.edit(playlist, { favourite: true, entries: playlist.entries.toReversed() });
}

const WORK = { notes: ['', 'Knees out', ''], favourite: true, first: 'Mat' };
const NO_WORK = { notes: ['', '', ''], favourite: false, first: '' };
const workIn = (device, title) => ({
  notes: tracksOn(device, title).map(({ userNote }) => userNote),
  favourite: device.named(title).favourite,
  first: device.named(title).entries[0].equipment,
});

async function withUntaggedMusic() {
  const { a, b, sync } = await twoDevices();
  const { id } = await a.importRelease(UNTAGGED);
  await workOn(a, 'My release 1');
  return { a, b, id, sync: () => sync().then(settle).then(sync).then(settle) };
}

test('a renamed release keeps the user’s work, and agrees with an import under its new name', async () => {
  const { a, b, sync } = await twoDevices();
  const { id, tracks } = await a.importRelease(pump9());
  await workOn(a, 'PUMP 9');
  await a.db.write((batch) => {
    batch.author('learned', { id: tracks[0].lines[0].id, releaseId: id, learned: true });
    batch.author('progress', {
      id,
      trackId: tracks[2].id,
      positionMs: 7,
      lastOpened: '2027-02-01T00:00:00.000Z',
    });
  });
  const newId = await a.releases.rename(id, { program: 'PUMP', number: '10' });

  const renumbered = Object.entries(pump9()).map(([path, content]) => [
    path.replace('9', '10'),
    typeof content === 'string' ? content.replace('9', '10') : content,
  ]);
  await b.importRelease(Object.fromEntries(renumbered));
  await sync();
  for (const device of [await a.restart(), b]) {
    expect([titlesOn(device), device.names()]).toEqual([['PUMP 10'], ['PUMP 10', 'PUMP 10 · 30 min']]);
    expect(workIn(device, 'PUMP 10')).toEqual(WORK);
    const [first, , third] = tracksOn(device, 'PUMP 10');
    expect([first.lines[0].learned, device.tables().progress.get(newId).trackId]).toEqual([true, third.id]);
    expect(device.all('tracks')[0].album).toBe('PUMP 10');
  }
});

test.each([
  ['joined with its notes', async (a, id) => a.importRelease(NOTES).then(() => a.releases.rename(id, LW_12))],
  ['renamed and given its notes', (a, id) => a.releases.rename(id, LW_12).then(() => a.importRelease(NOTES))],
  [
    'given its notes and renamed',
    async (a, id) => {
      await a.releases.read(filesOf(NOTES), { releaseId: id }).then(a.releases.save);
      await a.releases.rename(id, LW_12);
    },
  ],
])('untagged music that is %s keeps its work, on a device with only the music too', async (_, change) => {
  const { a, b, id, sync } = await withUntaggedMusic();
  await b.importRelease(UNTAGGED);
  await sync();
  await b.editEntry(b.named('My release 1'), 1, { note: 'Offline' });
  await change(a, id);
  await sync();

  expect(a.entriesOf('LW 12').map(({ track }) => track.title)).toEqual(['Gamma', 'Beta', 'Alpha']);
  for (const device of [a, b]) {
    expect([titlesOn(device), device.names()]).toEqual([['LW 12'], ['LW 12', 'LW 12 · 30 min']]);
    expect([workIn(device, 'LW 12'), device.named('LW 12').entries[1].note]).toEqual([WORK, 'Offline']);
  }

  await b.importRelease(NOTES);
  await sync();
  expect(releaseOn(b, 'LW 12').tracks.map((track) => track.id)).toEqual(
    releaseOn(a, 'LW 12').tracks.map((track) => track.id),
  );
  expect([workIn(a, 'LW 12'), workIn(b, 'LW 12')]).toEqual([WORK, WORK]);
});

test('a video is joined to its music, is stored once, and goes with the release', async () => {
  const { a, id } = await withUntaggedMusic();
  const video = await a.importRelease(VIDEO);
  await a.releases.rename(video.id, releaseOn(a, 'My release 1'));
  const newId = await a.releases.rename(id, LW_12);
  const device = await a.restart();
  await device.importRelease(VIDEO);
  const videos = () => [...a.disk.files.contents.keys()].filter((path) => path.includes('video-'));

  expect([titlesOn(device), workIn(device, 'LW 12')]).toEqual([['LW 12'], WORK]);
  expect([releaseOn(device, 'LW 12').videoUri, videos()]).toEqual([video.videoUri, [video.videoUri]]);
  await device.releases.remove(newId, { withMusic: true });
  expect(videos()).toEqual([]);
});

test('a join keeps the notes of both, and can be undone on every device', async () => {
  const { a, b, id, sync } = await withUntaggedMusic();
  await a.importRelease(NOTES);
  await writeNote(a, 'LW 12', 1, 'Slow');
  await a.edit(a.named('LW 12'), { archived: true });
  for (const files of [UNTAGGED, NOTES]) await b.importRelease(files);
  const joinedId = await a.releases.rename(id, LW_12);
  await writeNote(a, 'LW 12', 0, 'While joined');
  await sync();
  expect([titlesOn(b), tracksOn(b, 'LW 12')[1].userNote, b.named('LW 12').archived]).toEqual([
    ['LW 12'],
    'Slow\nKnees out',
    false,
  ]);

  await b.releases.separate(joinedId);
  await sync();
  for (const device of [a, b]) {
    expect(titlesOn(device)).toEqual(['LW 12', 'My release 1']);
    expect(workIn(device, 'My release 1')).toEqual({
      ...WORK,
      notes: ['While joined', 'Slow\nKnees out', ''],
    });
    expect(releaseOn(device, 'LW 12').missingItems).toEqual(['Video', 'Music']);
  }
});

test('a device with only the music follows a separation, and not the other release’s later renaming', async () => {
  const { a, b, id, sync } = await withUntaggedMusic();
  await b.importRelease(UNTAGGED);
  const notes = await a.importRelease(NOTES);
  await a.releases.rename(id, LW_12).then(sync);
  await a.releases.separate(notes.id).then(sync);
  await a.releases.rename(notes.id, { ...LW_12, number: '13' }).then(sync);
  for (const device of [a, b]) {
    expect(device.names()).toEqual(['LW 13', 'LW 13 · 30 min', 'My release 1']);
    expect([workIn(device, 'My release 1'), device.named('LW 13').favourite]).toEqual([WORK, false]);
  }
});

test('two sets of music are joined one after the other', async () => {
  const { a } = await withUntaggedMusic();
  const second = await a.importRelease({ '01.wav': tone(5), '02.wav': tone(11) });
  await a.releases.rename(second.id, releaseOn(a, 'My release 1'));
  expect(tracksOn(a, 'My release 1').map(({ durationMs }) => durationMs / 1000)).toEqual([4, 10, 16, 5, 11]);
});

test.each([
  ['renamed', (a, id) => a.releases.rename(id, LW_12)],
  ['deleted', (a, id) => a.releases.remove(id, { withMusic: true })],
])('other untagged music inherits nothing from a release that was %s', async (_, change) => {
  const { a, id } = await withUntaggedMusic();
  await change(a, id);
  expect(workIn(a, releaseTitle(await a.importRelease(OTHER_UNTAGGED)))).toEqual(NO_WORK);
});

test('the same untagged music comes in under its new name on a device that has synced', async () => {
  const { a, b, id, sync } = await withUntaggedMusic();
  await a.releases.rename(id, LW_12);
  await sync();
  await b.importRelease(UNTAGGED);
  expect([titlesOn(b), workIn(b, 'LW 12')]).toEqual([['LW 12'], WORK]);
});

test('a name that was given up can go to another release, or be taken back', async () => {
  const { a, b, id, sync } = await withUntaggedMusic();
  const first = releaseOn(a, 'My release 1');
  const other = await a.importRelease(OTHER_UNTAGGED);
  const renamedId = await a.releases.rename(id, LW_12);
  const otherId = await a.releases.rename(other.id, first);
  expect([workIn(a, 'LW 12'), workIn(a, 'My release 1')]).toEqual([WORK, NO_WORK]);

  await a.releases.rename(otherId, other);
  await a.releases.rename(renamedId, first);
  for (const files of [UNTAGGED, OTHER_UNTAGGED]) await b.importRelease(files);
  await sync();
  for (const device of [a, b]) {
    expect(device.names()).toEqual(['My release 1', 'My release 2']);
    expect([workIn(device, 'My release 1'), workIn(device, 'My release 2')]).toEqual([WORK, NO_WORK]);
  }
});

test('another device’s different release of the same name is left alone', async () => {
  const { a, b, id, sync } = await withUntaggedMusic();
  await b.importRelease(OTHER_UNTAGGED);
  await a.releases.rename(id, LW_12);
  await sync();
  expect([titlesOn(b), workIn(a, 'LW 12')]).toEqual([['My release 1'], WORK]);
});

test('of two devices that rename one release, the later wins', async () => {
  const { a, b, id, sync } = await withUntaggedMusic();
  await b.importRelease(UNTAGGED);
  await a.releases.rename(id, { program: 'Lift', number: '' });
  await writeNote(a, 'Lift', 1, 'Later');
  await b.releases.rename(id, LW_12);
  await sync();
  for (const device of [a, b]) {
    expect([device.names(), workIn(device, 'LW 12')]).toEqual([
      ['LW 12'],
      { ...WORK, notes: ['', 'Later', ''] },
    ]);
  }
});

test('two devices that join in opposite directions end with one release', async () => {
  const { a, b, id, sync } = await withUntaggedMusic();
  await a.importRelease(NOTES);
  const [music, notes] = [await b.importRelease(UNTAGGED), await b.importRelease(NOTES)];
  await b.releases.rename(notes.id, music);
  await a.releases.rename(id, LW_12);
  await sync();
  for (const device of [a, b]) expect([titlesOn(device), workIn(device, 'LW 12')]).toEqual([['LW 12'], WORK]);
});

test('a class that was edited in version 1 follows, to a device without the release too', async () => {
  const { a, b, sync } = await twoDevices();
  const { id } = await a.importRelease(UNTAGGED);
  const base = a.named('My release 1');
  await a.db.write((batch) => batch.author('playlistBases', { ...base, entries: base.entries.slice(1) }));
  await a.importRelease(NOTES);
  await a.releases.rename(id, LW_12);
  await sync();
  for (const device of [a, b]) {
    expect(device.names()).toEqual(['LW 12', 'LW 12 · 30 min']);
    expect(device.named('LW 12').entries.map(({ title }) => title)).toEqual(['Beta', 'Gamma']);
  }
});

test('an empty name, or a second video, is refused with nothing changed', async () => {
  const device = await startApp();
  const { id } = await device.importRelease({
    'STEP5.mp4': Buffer.concat([VIDEO['LW12.mp4'], Buffer.from('\0\0\0\bfree')]),
  });
  await device.importRelease(VIDEO);
  await expect(device.releases.rename(id, { program: ' ', number: '5' })).rejects.toThrow(
    'Give the program a name',
  );
  await expect(device.releases.rename(id, LW_12)).rejects.toThrow('each have a video');
  expect([titlesOn(device), device.all('renamings')]).toEqual([['LW 12', 'STEP 5'], []]);
});
