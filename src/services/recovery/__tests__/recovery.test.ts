import { incomingFile } from '../../../../test/fakes/memoryFiles';
import { fixture } from '../../../../test/support/library';
import { tone } from '../../../../test/support/releases';
import { PUMP, settle, start, withRelease } from './device';

const tablesOf = ({ db }) => db.tables.getState();

async function stocked() {
  const device = await withRelease();
  // Raw AAC is stored in another wrapping, so its id cannot be worked out from the stored bytes.
  await device.library.importFiles([fixture('tone.aac'), incomingFile('My warm-up.wav', tone(3))], 'dropbox');
  await settle();
  return device;
}

describe('a database that comes up empty', () => {
  test('costs no file, and everything is taken back in as it was', async () => {
    const before = await stocked();
    const paths = before.paths();
    const device = await start(await start({ files: before.files }));
    expect([device.paths(), device.offered()]).toEqual([paths, 5]);

    await device.recovery.takeBack();
    for (const table of ['tracks', 'releases', 'playlists'])
      expect(tablesOf(device)[table]).toEqual(tablesOf(before)[table]);
    expect([device.paths(), device.offered(), device.reported]).toEqual([paths, 0, []]);
  });

  test('with no spare records, as version 1 left it, gives the same ids, the tags and the video', async () => {
    const before = await stocked();
    await before.files.remove('spares');
    const device = await start({ files: before.files });
    await device.recovery.takeBack();

    for (const { id, fileUri, coverUri } of before.all('tracks'))
      expect(tablesOf(device).tracks.get(id)).toMatchObject({ fileUri, coverUri, missing: false });
    expect(device.all('tracks').map(({ album }) => album)).toContain('Tones');
    expect(device.all('tracks').map(({ title }) => title)).toContain('Recovered track 1');
    expect(device.all('releases')).toMatchObject([
      { program: 'Recovered release', videoUri: before.release.videoUri },
    ]);
    expect([device.offered(), device.reported]).toEqual([0, []]);
  });

  test('gives a relinked track back under its own id', async () => {
    const before = await start();
    const [{ track }] = await before.library.importFiles([fixture('tone.mp3')], 'local');
    const relinked = await before.library.relink(track.id, incomingFile('other.wav', tone(3)));
    await settle();
    const device = await start({ files: (await start(before)).files });
    await device.recovery.takeBack();
    expect(device.all('tracks')).toEqual([relinked.track]);
  });

  test('loses no file to a second import of the release that fails', async () => {
    const before = await withRelease();
    const paths = before.paths();
    const device = await start({ files: before.files });
    await device.review(PUMP);
    device.jobs.store.subscribe(([job]) => job?.step.includes('02') && device.jobs.cancel('releaseImport'));
    expect(await device.releases.save()).toEqual([]);
    expect((await start(device)).paths()).toEqual(paths);
  });

  test('still offers the video once the release has been imported again without it', async () => {
    const before = await withRelease();
    const device = await start({ files: before.files });
    await device.add(Object.fromEntries(Object.entries(PUMP).slice(0, 3)));
    await settle();
    expect([device.offered(), (await start(device)).offered()]).toEqual([1, 1]);
    await device.recovery.takeBack();
    expect(device.all('releases')).toMatchObject([
      { id: before.release.id, videoUri: before.release.videoUri },
    ]);
  });

  test('deletes the files when asked, but none that is in use again', async () => {
    const device = await start({ files: (await stocked()).files });
    const [{ track }] = await device.library.importFiles([fixture('tone.mp3')], 'local');
    await device.recovery.deleteUnlisted();
    expect([device.paths(), device.offered()]).toEqual([
      [track.coverUri, `spares/tracks/${track.id}`, track.fileUri],
      0,
    ]);
  });
});

test.each(['tracks', 'releases'])(
  'one of the %s that is set aside as damaged is offered back',
  async (collection) => {
    const before = await withRelease();
    const paths = before.paths();
    const record = before.all(collection).at(-1);
    await before.records.write([{ collection, id: record.id, value: { id: record.id } }]);
    const device = await start(before);
    expect([device.db.setAsideCount, device.offered(), device.paths()]).toEqual([1, 1, paths]);
    await device.recovery.takeBack();
    expect(tablesOf(device)[collection].get(record.id)).toEqual(record);
  },
);

test('a library from before there were spare records gets them', async () => {
  const before = await stocked();
  const paths = before.paths();
  await before.files.remove('spares');
  expect((await start(before)).paths()).toEqual(paths);
});

test('a file that is not audio stays on offer, and spoils no other', async () => {
  const { files } = await withRelease();
  await files.write('tracks/odd.mp3', new Uint8Array(9));
  const device = await start({ files });
  await device.recovery.takeBack();
  expect([device.all('tracks').length, device.all('releases').length, device.offered()]).toEqual([2, 1, 1]);
});
