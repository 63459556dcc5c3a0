import { createMemoryPreferences } from '../../../test/fakes/memoryRecords';
import { startApp, twoDevices } from '../../../test/support/devices';
import { taughtRecords } from '../../../test/support/programs';
import { lastClasses, lastTaughtAt } from '../../core/playlist/taught';

test('a class reaches a device with another file of the song, and so do forgetting it and Undo', async () => {
  const { a, b, sync } = await twoDevices();
  const [own, other] = [await a.importSong('Run', 2, 'disc'), await b.importSong('Run', 2, 'shop')];
  const {
    taughtClasses: [taught],
    taughtSongs: [song],
  } = taughtRecords([own], 6);
  await a.db.write((batch) => {
    batch.author('taughtClasses', taught);
    batch.derive('taughtSongs', song);
  });
  const seenByB = () => sync().then(() => lastTaughtAt(other.id, b.tables()));

  expect(await seenByB()).toBe(Date.parse(taught.startedAt));
  await a.taught.setForgotten(taught, true);
  expect(await seenByB()).toBe(0);
  await a.taught.setForgotten(taught, false);
  expect(await seenByB()).toBe(Date.parse(taught.startedAt));
});

test('version 1’s Recent keeps its order, and claims no date', async () => {
  const preferences = createMemoryPreferences();
  await preferences.setItem('eightahead.settings', '{"headsUpSec":30,"recentPlaylistIds":["b","c","a"]}');
  const device = await (await startApp({ preferences })).restart();
  expect(lastClasses(device.tables())).toMatchObject({ playlistIds: ['b', 'c', 'a'], byPlaylist: new Map() });
  expect(device.settings.store.getState()).not.toHaveProperty('recentPlaylistIds');
  expect(device.settings.store.getState().headsUpSec).toBe(30);
});
