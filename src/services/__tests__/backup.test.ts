import { incomingFile } from '../../../test/fakes/memoryFiles';
import { pump9, startApp } from '../../../test/support/devices';
import { aPlaylist } from '../../../test/support/records';
import { songOf } from '../../core/library/match';
import { stillToImport } from '../../core/library/toImport';
import { writeBackup } from '../../core/sync/backup';

async function withWork() {
  const device = await startApp();
  const { id: releaseId, tracks } = await device.importRelease(pump9());
  await device.db.write((batch) => batch.author('notes', { id: tracks[0].id, releaseId, text: 'Chest up' }));
  await device.editEntry(device.named('PUMP 9'), 0, { note: 'Smile' });
  const track = await device.importSong('One', 1);
  await device.playlists.save(aPlaylist('Tue', [track]));
  const cue = { id: 'cue', ...songOf(track), startMs: 0, words: 'Sprint' };
  await device.db.write((batch) => batch.author('songCues', cue));
  return { device, file: await device.saveBackup() };
}

test('a new device gets all the work, and is told what to import', async () => {
  const { device, file } = await withWork();
  const fresh = await startApp();
  const toImport = () => stillToImport(fresh.tables(), fresh.tables().awaitedReleases);
  expect(await fresh.backup.restore(file)).toEqual([]);
  expect([fresh.names(), fresh.all('notes')]).toEqual([device.names(), device.all('notes')]);
  expect(toImport()).toMatchObject({
    releases: [{ program: 'PUMP', number: '9' }],
    songs: [{ title: 'One' }],
  });

  await fresh.importRelease(pump9());
  await fresh.importSong('One', 1, 'Another file');
  expect(toImport()).toEqual({ releases: [], songs: [] });
  expect(fresh.entriesOf('PUMP 9')[0]).toMatchObject({ note: 'Smile', missing: null });
});

test('a backup holds no choreography', async () => {
  expect(writeBackup((await withWork()).device.tables())).not.toContain('Plank');
});

test('restoring keeps later work, and offers back what was deleted since', async () => {
  const { device, file } = await withWork();
  await device.editEntry(device.named('PUMP 9'), 0, { note: 'Later' });
  await device.playlists.save(aPlaylist('New', []));
  await device.playlists.remove(device.named('Tue').id);

  const offered = await device.backup.restore(file);
  expect([offered.map(({ name }) => name), device.named('Tue')]).toEqual([['Tue'], undefined]);
  await device.playlists.undelete([offered[0].id]);
  expect(device.names()).toEqual(['New', 'PUMP 9', 'PUMP 9 · 30 min', 'Tue']);
  expect(device.entriesOf('PUMP 9')[0].note).toBe('Later');
});

test('a backup from before a release was renamed knows it by its new name', async () => {
  const { device, file } = await withWork();
  await device.releases.rename(device.all('releases')[0].id, { program: 'LIFT', number: '9' });
  await device.playlists.remove(device.named('LIFT 9 · 30 min').id);
  expect(await device.backup.restore(file)).toMatchObject([{ name: 'LIFT 9 · 30 min' }]);
  expect(device.all('awaitedReleases')).toEqual([]);
});

test('restoring deletes no playlist, note or cue, even one that the backup knows as deleted', async () => {
  const { device, file } = await withWork();
  const tablet = await startApp();
  await tablet.backup.restore(file);
  await device.playlists.remove(device.named('Tue').id);
  await device.db.write((batch) => batch.author('notes', { ...device.all('notes')[0], text: '' }));
  await device.db.write((batch) => batch.author('songCues', { ...device.all('songCues')[0], words: null }));
  await tablet.backup.restore(await device.saveBackup());
  expect(tablet.names()).toContain('Tue');
  expect(tablet.all('notes')).toMatchObject([{ text: 'Chest up' }]);
  expect(tablet.all('songCues')).toMatchObject([{ words: 'Sprint' }]);
});

test.each([
  ['empty', () => '', 'damaged'],
  ['cut short', (text) => text.slice(0, -30), 'damaged'],
  ['wrong in one record', (text) => text.replace('"Chest up"', 'null'), 'damaged'],
  ['newer', (text) => text.replace('"version":2', '"version":3'), 'newer EightAhead'],
  ['too large', (text) => text.padEnd(33 * 1024 ** 2), '32 MB'],
])('a file that is %s changes nothing', async (_, spoil, reason) => {
  const text = writeBackup((await withWork()).device.tables());
  const fresh = await startApp();
  const before = fresh.tables();
  await expect(fresh.backup.restore(incomingFile('backup.json', Buffer.from(spoil(text))))).rejects.toThrow(
    reason,
  );
  expect(fresh.tables()).toBe(before);
});
