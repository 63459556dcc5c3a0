import { twoDevices } from '../../../../test/support/devices';
import { aPlaylist } from '../../../../test/support/records';
import { createTrackSearch } from '../../../core/library/search';
import { bpmOf, namesOf } from '../../../core/library/songs';

const NAMES = { title: 'Run Wild', artist: 'The Bs' };

async function withOwnFiles() {
  const { a, b, sync } = await twoDevices();
  return {
    a,
    b,
    sync,
    mine: await a.importSong('Run', 3, 'CD'),
    theirs: await b.importSong('Run', 3, 'Web'),
  };
}

test('a corrected BPM reaches another file of the song, and so does going back', async () => {
  const { a, b, sync, mine, theirs } = await withOwnFiles();
  await a.library.correctBpm(mine, 140);
  await sync();
  expect(bpmOf(theirs, b.tables())).toEqual({ value: 140, isSure: true, isGiven: true });
  await b.library.correctBpm(theirs, null);
  await sync();
  expect(bpmOf(mine, a.tables())).toBeNull();
});

test('of two corrections made apart the later holds, and a name and a BPM both do', async () => {
  const { a, b, sync, mine, theirs } = await withOwnFiles();
  await a.library.correctNames(mine, NAMES);
  await a.library.correctBpm(mine, 70);
  await b.library.correctBpm(theirs, 141);
  await sync();
  expect([bpmOf(mine, a.tables()).value, namesOf(theirs, b.tables())]).toEqual([141, NAMES]);
});

test('a renamed song still matches under its tags, in a synced and in a shared playlist', async () => {
  const { a, b, sync, mine, theirs } = await withOwnFiles();
  await a.library.correctNames(mine, NAMES);
  await a.playlists.save(aPlaylist('Ride', [mine]));
  const bundle = a.share.bundleOf(a.named('Ride').id);
  await b.share.accept({ ...bundle, playlist: { ...bundle.playlist, name: 'Sent' } }, [null]);
  expect(b.entriesOf('Sent')).toMatchObject([{ title: 'Run', trackId: theirs.id }]);
  await sync();
  expect(b.entriesOf('Ride')).toMatchObject([{ ...NAMES, trackId: theirs.id }]);
});

test('it also matches under its new name, and is found by both', async () => {
  const { a, mine } = await withOwnFiles();
  const search = createTrackSearch();
  expect(search(a.tables(), 'wild')).toEqual([]);
  await a.playlists.save(aPlaylist('Ride', [{ ...NAMES, id: null, durationMs: 3000 }]));
  await a.library.correctNames(mine, NAMES);
  await a.library.correctBpm(mine, 140);
  expect(a.entriesOf('Ride')[0].trackId).toBe(mine.id);
  for (const query of ['wild', 'dj a', '140']) expect(search(a.tables(), query)).toEqual([mine]);
});

test('corrections outlast deleting and importing the song', async () => {
  const { a, mine } = await withOwnFiles();
  await a.library.correctNames(mine, NAMES);
  await a.library.removeTracks([mine.id]);
  const again = await a.importSong('Run', 3, 'Remaster');
  expect(namesOf(again, a.tables())).toEqual(NAMES);
  await a.library.correctNames(again, again);
  expect(a.all('songNames')).toMatchObject([{ names: null }]);
});
