import { demoRelease, releaseDevice, tone } from '../../../../test/support/releases';
import { aPlaylist, storeRecord } from '../../../../test/support/records';
import { newFormat } from '../../../core/playlist/formats';
import { resolveEntries } from '../../../core/playlist/resolve';
import { studyTracksOf } from '../../../core/learning/starts';
import { newReleaseTrack } from '../../../core/release/create';
import { findReleaseTrack } from '../../../core/release/lookup';
import { startIdOf, withUserWork } from '../../../core/release/userWork';

const notes = (lines, weight = 'Light bar', title = 'Alpha') =>
  `1. Warm-up - ${title} (0:04)\nWeight: ${weight}\n${lines}\n\n2. Squats - Beta (0:10)\nWeight: ${weight}\n0:00 b\n\n3. Core - Gamma (0:16)\n0:00 c\n\n30-minute format: 1, 3`;
const FOUR_ADDS = '0:00 Add\n0:10 Add\n0:20 Add\n0:30 Add';
const MUSIC = {
  'PUMP 9/01 Alpha.wav': tone(4),
  'PUMP 9/02 Beta.wav': tone(10),
  'PUMP 9/03 Gamma.wav': tone(16),
};
const RELEASE = { ...MUSIC, 'PUMP 9/notes.txt': notes(FOUR_ADDS) };

async function withRelease(contents = RELEASE) {
  const device = await releaseDevice();
  const [release] = await device.add(contents);
  const put = (collection, record) => device.db.write((batch) => storeRecord(batch, collection, record));
  const addMore = async (more) => (await device.add(more, { releaseId: release.id }))[0];
  return { ...device, release, put, addMore };
}

test('importing a release again changes nothing', async () => {
  const { releases, release, add, db, files } = await withRelease(demoRelease());
  await releases.update(release.id, (stored) => ({ ...stored, prepared: true }));
  const [tables, paths] = [db.tables.getState(), [...files.contents.keys()]];
  await add(demoRelease());
  expect(db.tables.getState()).toEqual(tables);
  expect([...files.contents.keys()]).toEqual(paths);
});

test.each([
  ['its time is mended', '0:00 Add\n0:10 Add\n0:23 Add\n0:30 Add', 2],
  ['every time moves', '0:06 Add\n0:16 Add\n0:26 Add\n0:36 Add', 2],
  ['its words are mended', '0:00 Add\n0:10 Add\n0:20 Pulse\n0:30 Add', 2],
  ['a line is put before it', '0:00 Add\n0:05 Add\n0:10 Add\n0:20 Add\n0:30 Add', 3],
  ['a line before it goes', '0:00 Add\n0:20 Add\n0:30 Add', 1],
])('case 16: a note and a mark stay in place when %s', async (_, lines, position) => {
  const { release, put, addMore, db, all } = await withRelease();
  const [track] = release.tracks;
  await put('notes', { id: track.lines[2].id, releaseId: release.id, text: 'Third' });
  await put('learned', { id: track.lines[2].id, releaseId: release.id, learned: true });

  const { tracks, prepared } = await addMore({ 'corrected.txt': notes(lines, 'Light bar', 'Alpha (Remix)') });
  const worked = withUserWork(tracks[0], db.tables.getState());
  expect(worked).toMatchObject({ title: 'Alpha (Remix)', trackId: track.trackId });
  expect(
    worked.lines.flatMap((line, index) =>
      line.userNote || line.learned ? [index, line.userNote, line.learned] : [],
    ),
  ).toEqual([position, 'Third', true]);
  expect([tracks.length, all('tracks').length, all('playlists')[0].entries.length, prepared]).toEqual([
    3,
    3,
    3,
    false,
  ]);
});

test('case 16: starts follow a track that corrected notes rename, each in its own video', async () => {
  const { releases, release, put, addMore, db } = await withRelease();
  const [held, other] = ['held', 'other'].map((name) => `releases/${release.id}/video-${name}.mp4`);
  await releases.update(release.id, (stored) => ({ ...stored, videoUri: held, videoAtUpgrade: held }));
  const [{ id }] = release.tracks;
  await put('corrections', { id, releaseId: release.id, startMs: 1234, skipped: false });
  await put('corrections', {
    id: startIdOf(id, other),
    releaseId: release.id,
    startMs: 5678,
    skipped: false,
  });

  const renamed = await addMore({ 'corrected.txt': notes('0:00 Add', 'Light bar', 'Alpha (Remix)') });
  expect(
    [held, other].map((videoUri) => studyTracksOf({ ...renamed, videoUri }, db.tables.getState())[0]),
  ).toMatchObject([
    { title: 'Alpha (Remix)', videoStartMs: 1234 },
    { title: 'Alpha (Remix)', videoStartMs: 5678 },
  ]);
});

test('files that come one at a time make the same release as all at once', async () => {
  const { release: atOnce, all: expected } = await withRelease();
  const entries = Object.entries(RELEASE);
  for (const order of [
    [3, 2, 0, 1],
    [2, 0, 1, 3],
    [1, 3, 2, 0],
  ]) {
    const { add, all } = await releaseDevice();
    for (const index of order) await add(Object.fromEntries([entries[index]]));
    expect(all('releases')).toEqual([{ ...atOnce, importedAt: expect.any(String) }]);
    expect(all('playlists').map(({ entries }) => entries)).toEqual(
      expected('playlists').map(({ entries }) => entries),
    );
  }
});

test('a ripped disc gets its titles when the notes come later', async () => {
  const { addMore, all } = await withRelease({
    'PUMP 9/Track 01.wav': tone(4),
    'PUMP 9/Track 02.wav': tone(10),
  });
  await addMore({ 'notes.txt': notes(FOUR_ADDS) });
  expect(all('tracks').map(({ title }) => title)).toEqual(['Alpha', 'Beta']);
  expect(all('playlists')[0].entries.map(({ equipment }) => equipment)).toEqual([
    'Light bar',
    'Light bar',
    '',
  ]);
});

test('the user’s edits to the playlists outlast corrected notes', async () => {
  const { all, playlists, addMore } = await withRelease();
  const [whole, format] = all('playlists');
  const [alpha, beta] = whole.entries;
  await playlists.save(
    { ...whole, name: 'Tuesday', entries: [beta, { ...alpha, equipment: 'Mine' }] },
    whole,
  );
  await playlists.remove(format.id);

  await addMore({ 'v2.txt': `${notes(FOUR_ADDS, 'Heavy bar')}\n\n4. Stretch - Delta\n0:00 d` });
  expect(all('playlists')).toMatchObject([
    {
      name: 'Tuesday',
      entries: [
        { title: 'Beta', equipment: 'Heavy bar' },
        { title: 'Alpha', equipment: 'Mine' },
        { title: 'Delta' },
      ],
    },
  ]);
});

test('importing again brings back a deleted class, but no format, and adding to it brings back neither', async () => {
  const { all, add, addMore, playlists, releases, release } = await withRelease();
  const [whole, format] = all('playlists');
  await playlists.remove(format.id);
  await playlists.remove(whole.id);
  await releases.update(release.id, (stored) => ({ ...stored, prepared: true }));
  await addMore({ 'video.mp4': demoRelease()['TEMPO 8/TEMPO8.mp4'] });
  expect(all('playlists')).toEqual([]);

  await add(RELEASE);
  expect(all('playlists')).toEqual([{ ...whole, updatedAt: expect.any(String) }]);
});

test('edits and the user’s own format follow tracks whose titles the notes change', async () => {
  const { all, addMore, playlists, db } = await withRelease({ 'PUMP 9/notes.txt': notes(FOUR_ADDS) });
  const [whole] = all('playlists');
  const [alpha, beta, gamma] = whole.entries;
  const edited = { ...whole, entries: [beta, { ...alpha, note: 'Smile' }, gamma] };
  const own = newFormat(edited, 45, new Set([alpha.id]));
  await playlists.addFormat(own, edited, whole);

  for (const title of ['Alpha (Remix)', 'Alpha']) {
    await addMore({ 'v2.txt': notes(FOUR_ADDS, 'Light bar', title) });
    const tables = db.tables.getState();
    const expected = { title, note: 'Smile' };
    expect(tables.playlists.get(whole.id).entries).toMatchObject([beta, expected, gamma]);
    expect(resolveEntries(tables.playlists.get(own.id), tables)).toMatchObject([
      { ...expected, missing: 'not-imported' },
    ]);
  }
});

test('music that is deleted from the library, or loses its file, is missing until it is back', async () => {
  const { all, put, db, addMore } = await withRelease();
  const missingItems = () => db.write(() => all('releases')[0].missingItems);
  const [alpha, beta] = all('tracks');
  await db.write((batch) => batch.forget('tracks', alpha.id));
  await put('tracks', { ...beta, missing: true });
  expect(await missingItems()).toEqual(['Video', 'Music for 1 Alpha', 'Music for 2 Beta']);
  await addMore(MUSIC);
  expect(await missingItems()).toEqual(['Video']);
});

test('a playlist that was edited in version 1 is left as it is by an import, and follows later notes', async () => {
  const [whole] = (await withRelease()).all('playlists');
  const tablet = await releaseDevice();
  await tablet.db.write((batch) =>
    batch.author('playlistBases', { ...whole, entries: whole.entries.slice(1) }),
  );
  const [[synced], [base]] = [tablet.all('playlists'), tablet.all('playlistBases')];
  await tablet.add(RELEASE);
  expect(tablet.all('playlists')[0]).toEqual(synced);

  await tablet.add({ 'PUMP 9/v2.txt': `${notes(FOUR_ADDS, 'Heavy bar')}\n\n4. Stretch - Delta\n0:00 d` });
  expect(tablet.all('playlists')[0].entries).toMatchObject([
    { equipment: 'Heavy bar' },
    {},
    { title: 'Delta' },
  ]);
  expect(tablet.all('playlistBases')[0]).toBe(base);
});

test('tracks that preparation cuts from a video become the class', async () => {
  const { release, releases, all } = await withRelease({ 'TEMPO8.mp4': demoRelease()['TEMPO 8/TEMPO8.mp4'] });
  expect([release.missingItems, all('playlists')]).toEqual([['Notes', 'Music'], []]);
  const cut = (trackId) => (stored) => ({
    ...stored,
    tracks: [newReleaseTrack(release.id, { code: '1', title: 'Track 1', trackId })],
  });
  await releases.update(release.id, cut('first cut'));
  await releases.update(release.id, cut('second cut'));
  expect(all('playlists')).toMatchObject([{ name: 'TEMPO 8', entries: [{ trackId: 'second cut' }] }]);
});

test('a song in two releases follows the choreography of the class that it plays in', async () => {
  const { add, all, db } = await withRelease();
  const [{ tracks }] = await add({ 'STEP 4/01 Alpha.wav': tone(4), 'STEP 4/01.txt': '0:00 Step' });
  const programs = all('playlists').map(
    ({ id, parentId }) =>
      findReleaseTrack(db.tables.getState().releases, tracks[0].trackId, parentId ?? id).release.program,
  );
  expect(programs.sort()).toEqual(['PUMP', 'PUMP', 'STEP']);
});

test('deleting the video frees it and keeps the rest', async () => {
  const { release, releases, all, files } = await withRelease(demoRelease());
  await releases.removeVideo(release.id);
  expect(all('releases')).toMatchObject([
    { videoUri: null, missingItems: ['Video'], tracks: release.tracks },
  ]);
  expect(await files.list('releases')).toEqual([]);
});

test('deleting a release spares the tracks that another playlist uses', async () => {
  const { release, releases, all, put, files } = await withRelease(demoRelease());
  const [kept] = all('tracks');
  await put('playlistBases', aPlaylist('My mix', [kept]));
  await releases.remove(release.id, { withMusic: true });
  expect([all('releases'), all('tracks'), all('playlists').map(({ name }) => name)]).toEqual([
    [],
    [{ ...kept, cameWithRelease: false }],
    ['My mix'],
  ]);
  expect([...files.contents.keys()]).toEqual([kept.fileUri]);
});

test.each([true, false])('a release deleted withMusic %s comes back whole', async (withMusic) => {
  const { release, releases, all, add } = await withRelease();
  await releases.remove(release.id, { withMusic });
  expect(all('tracks')).toHaveLength(withMusic ? 0 : 3);
  await add(RELEASE);
  expect(all('playlists').map(({ entries }) => entries.length)).toEqual([3, 2]);
});
