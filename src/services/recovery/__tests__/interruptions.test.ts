import { fixtureBytes } from '../../../../test/support/audioFixtures';
import { afterEachKill } from '../../../../test/support/kills';
import { fixture } from '../../../../test/support/library';
import { tone, zipOf } from '../../../../test/support/releases';
import { PUMP, settle, start, withRelease } from './device';

const stateOf = (device) => ({
  paths: device.paths(),
  tracks: device
    .all('tracks')
    .map(({ id }) => id)
    .sort(),
  videos: device.all('releases').map(({ videoUri }) => videoUri),
  playlists: device.all('playlists').length,
  offered: device.offered(),
});

const DELETIONS = {
  video: [({ releases, release }) => releases.removeVideo(release.id), /video/],
  release: [({ releases, release }) => releases.remove(release.id, { withMusic: true }), /./],
  'release but not its music': [
    ({ releases, release }) => releases.remove(release.id, { withMusic: false }),
    /releases/,
  ],
  'selection of tracks': [
    ({ library, all }) => library.removeTracks(all('tracks').map(({ id }) => id)),
    /tracks|covers/,
  ],
};

describe.each(Object.entries(DELETIONS))('deleting a %s', (_, [remove, itsFiles]) => {
  const fill = ({ files, records }, full = true) => (files.full = records.failWrites = full);

  test('frees the space and holds, though no record can be written before or after', async () => {
    const device = await withRelease();
    const others = device.paths().filter((path) => !itsFiles.test(path));
    const withRoom = await withRelease();
    await remove(withRoom);
    fill(device);
    await remove(device);
    await settle();
    const deleted = { ...stateOf(withRoom), paths: others };
    expect(stateOf(device)).toEqual(deleted);
    expect(stateOf(await start(device))).toEqual(deleted);
    fill(device, false);
    expect(stateOf(await start(device))).toEqual(deleted);
  });

  test('frees the space on a phone that cannot even note the request', async () => {
    const device = await withRelease();
    fill(device);
    device.preferences.setItem = () => Promise.reject(new Error('database or disk is full'));
    await remove(device);
    await settle();
    expect(device.paths().filter((path) => itsFiles.test(path))).toEqual([]);
  });

  test('on a full disk is not repeated on what is imported again', async () => {
    const device = await withRelease();
    fill(device);
    await remove(device);
    fill(device, false);
    await device.add(PUMP);
    await settle();
    const imported = stateOf(device);
    expect(stateOf(await start(device))).toEqual(imported);
  });

  test('is whole or not begun after a kill at any point', async () => {
    const device = await withRelease();
    // Preparation can make its steps again.
    const essence = (state) => ({ ...state, paths: state.paths.filter((path) => !path.includes('steps')) });
    const before = stateOf(device);
    const disks = await afterEachKill(device, () => remove(device).then(settle));
    const after = stateOf(device);
    for (const disk of disks) {
      const state = stateOf(await start(disk));
      if (state.paths.some((path) => itsFiles.test(path))) expect(essence(state)).toEqual(essence(before));
      else expect(state).toEqual(after);
    }
  });
});

describe('a kill at any point', () => {
  const otherVideo = Buffer.concat([fixtureBytes('video.mp4'), Buffer.from('\0\0\0\x08free', 'latin1')]);

  test.each([
    ['a release', start, PUMP],
    ['a release from an archive', start, { 'PUMP 9.zip': zipOf(PUMP) }],
    [
      'a song and another video into a release',
      withRelease,
      { 'PUMP 9/03.wav': tone(4), 'PUMP 9/PUMP9.mp4': otherVideo },
    ],
  ])('of copying %s leaves it whole, or undoes it and says so', async (_, open, contents) => {
    const device = await open();
    await device.library.importFiles([fixture('tone.mp3')], 'local');
    await settle();
    const before = stateOf(device);
    await device.review(contents);
    const disks = await afterEachKill(device, () => device.releases.save().then(settle));

    const told = [];
    for (const disk of disks) {
      const restarted = await start(disk);
      const [killed] = restarted.all('unfinishedImports');
      expect(stateOf(restarted)).toEqual(killed ? before : stateOf(device));
      told.push(killed?.undone && killed.titles.join());
    }
    expect([...new Set(told)]).toEqual(['PUMP 9', undefined]);
  });

  test('of a music import leaves only whole tracks', async () => {
    const device = await start();
    const work = () =>
      device.library.importFiles(['tone.mp3', 'tone.flac', 'tone.aac'].map(fixture), 'local');
    for (const disk of await afterEachKill(device, work)) {
      const { all, paths, offered } = await start(disk);
      const used = all('tracks').flatMap(({ id, fileUri, coverUri }) => [
        fileUri,
        coverUri ?? fileUri,
        `spares/tracks/${id}`,
      ]);
      expect([paths(), offered()]).toEqual([[...new Set(used)].sort(), 0]);
    }
  });
});

test('a release is not deleted while files are copied into it', async () => {
  const { jobs, releases, release, review } = await withRelease();
  await review({ 'PUMP 9/03.wav': tone(4) });
  const saving = releases.save();
  await new Promise((resolve) =>
    jobs.store.subscribe(([job]) => job?.step.startsWith('Copying') && resolve()),
  );
  await expect(releases.remove(release.id, { withMusic: true })).rejects.toThrow('Files are being added');
  expect(await saving).toEqual([release.id]);
});

describe('while a class runs', () => {
  test('nothing is deleted that would take one of its tracks', async () => {
    const device = await withRelease();
    const before = stateOf(device);
    device.liveClass.usesTrack = (id) => id === device.release.tracks[0].trackId;
    for (const what of ['release', 'selection of tracks'])
      await expect(DELETIONS[what][0](device)).rejects.toThrow('“Alpha” is in the class that is running');
    expect(stateOf(await start(device))).toEqual(before);
  });

  test('its release can lose all but its music and playlists', async () => {
    const { all, liveClass, releases, release } = await withRelease();
    Object.assign(liveClass, {
      isRunning: () => true,
      running: { getState: () => ({ playlistId: all('playlists')[0].id }) },
    });
    await expect(releases.remove(release.id, { withMusic: true })).rejects.toThrow('Its class is running');
    await releases.remove(release.id, { withMusic: false });
    expect([all('releases').length, all('playlists').length]).toEqual([0, 1]);
  });
});
