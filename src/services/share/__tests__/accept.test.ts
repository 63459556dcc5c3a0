import { fullBundle, minimalBundle } from '../../../../test/support/bundles';
import { aPlaylist, aTrack } from '../../../../test/support/records';
import { aDevice } from './device';

const [run, noel] = fullBundle.playlist.entries.map(({ title, artist, durationMs }) =>
  aTrack(title, { artist, durationMs }),
);

test('a name that is taken gets a suffix, and the other playlist is untouched', async () => {
  const device = await aDevice();
  await device.put('playlistBases', aPlaylist('tue pump', []));
  expect(await device.share.accept(minimalBundle, [null])).toBe('Tue Pump (2)');
  expect(await device.playlists()).toMatchObject([
    { name: 'tue pump', entries: [] },
    { name: 'Tue Pump (2)' },
  ]);
});

test('a full disk fails the accept and stores nothing', async () => {
  const device = await aDevice();
  device.records.failWrites = true;
  await expect(device.share.accept(minimalBundle, [null])).rejects.toThrow('free space');
  expect(await device.playlists()).toEqual([]);
});

test('missing entries link up as their music is imported, and stay linked', async () => {
  const device = await aDevice();
  await device.share.accept(fullBundle, [null, null, null]);
  await device.put('tracks', { ...noel, durationMs: noel.durationMs + 900 }, aTrack('Other'));
  expect(await device.trackIds()).toEqual([null, noel.id, null]);
  await device.put('tracks', run, { ...noel, id: 'nearer' });
  expect(await device.trackIds()).toEqual([run.id, noel.id, null]);
});

test('case 18: a tie in music imported later waits for the user', async () => {
  const device = await aDevice();
  await device.share.accept(minimalBundle, [null]);
  await device.put('tracks', run, { ...run, id: 'copy' });
  const [
    {
      entries: [entry],
    },
  ] = await device.playlists();
  expect(await device.trackIds()).toEqual([null]);
  await device.chooseTrack(entry, 'copy');
  expect(await device.trackIds()).toEqual(['copy']);
});

test('an empty or deleted playlist cannot be shared', async () => {
  const device = await aDevice();
  await device.put('playlistBases', aPlaylist('Empty', [], { id: 'empty' }));
  expect(() => device.share.bundleOf('empty')).toThrow('Add a track');
  expect(() => device.share.bundleOf('gone')).toThrow('deleted');
});
