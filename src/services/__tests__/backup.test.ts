import { incomingFile } from '../../../test/fakes/memoryFiles';
import { pump9, startApp, twoDevices } from '../../../test/support/devices';
import { taughtRecords } from '../../../test/support/programs';
import { aPlaylist } from '../../../test/support/records';
import { songOf } from '../../core/library/match';
import { stillToImport } from '../../core/library/toImport';
import { ownCuesOf } from '../../core/cues/lines';
import { createWork } from '../learning/work';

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
  expect(await (await withWork()).file.content.text()).not.toContain('Plank');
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

describe('a newer backup from another device deletes nothing that was made here', () => {
  const SHAPE = {
    equipment: 'Mat',
    note: 'Smile',
    transition: 'stop',
    trim: { startMs: 500, endMs: null },
    tempoPercent: 0,
    intervals: { workSec: 1, restSec: 0, rounds: 1, startMs: 0 },
  };
  const BLANK = {
    equipment: '',
    note: '',
    transition: null,
    trim: null,
    tempoPercent: null,
    intervals: null,
  };

  /** Gives a tablet that had all of the phone's work, once it has restored a backup made after `undo`. */
  async function tabletAfter(phone, undo) {
    const tablet = await startApp();
    await tablet.backup.restore(await phone.saveBackup());
    await undo();
    await tablet.backup.restore(await phone.saveBackup());
    return tablet;
  }

  test('in a playlist, while its other edits arrive', async () => {
    const phone = await startApp();
    const tracks = [await phone.importSong('One', 3), await phone.importSong('Two', 2)];
    await phone.playlists.save(aPlaylist('Tue', tracks, { classBpm: 120 }));
    await phone.editEntry(phone.named('Tue'), 0, SHAPE);
    const tablet = await tabletAfter(phone, () => {
      const entries = [{ ...phone.named('Tue').entries[0], ...BLANK }];
      return phone.edit(phone.named('Tue'), { entries, classBpm: null, breakSec: 9 });
    });
    expect(tablet.named('Tue')).toMatchObject({
      entries: [SHAPE, { title: 'Two' }],
      classBpm: 120,
      breakSec: 9,
    });
  });

  test('nor a playlist, even under a name that it had before', async () => {
    const { device: phone } = await withWork();
    const tablet = await tabletAfter(phone, async () => {
      await phone.playlists.remove(phone.named('Tue').id);
      const id = await phone.releases.rename(phone.all('releases')[0].id, { program: 'LIFT', number: '9' });
      await phone.playlists.remove(phone.named('LIFT 9 · 30 min').id);
      await phone.releases.remove(id, { withMusic: true });
    });
    expect(tablet.names()).toEqual(['LIFT 9', 'LIFT 9 · 30 min', 'Tue']);
  });

  test('nor work on a release, or a class that was taught', async () => {
    const phone = await startApp();
    const work = createWork(phone.db, 'release');
    const [taught] = taughtRecords([], 1).taughtClasses;
    await work.edit('line', { note: 'Chest up', text: 'Lunge', startMs: 0 });
    await work.setLearned('line', true);
    await phone.taught.setForgotten(taught, false);
    const workOn = (device) =>
      ['notes', 'wordings', 'corrections', 'learned', 'taughtClasses'].map(device.all);
    const before = workOn(phone);
    const tablet = await tabletAfter(phone, async () => {
      await work.edit('line', { note: '', text: null, startMs: null });
      await work.setLearned('line', false);
      await phone.taught.setForgotten(taught, true);
    });
    expect(workOn(tablet)).toEqual(before);
  });

  test('nor work on another file of the same song', async () => {
    const { a: phone, b: tablet } = await twoDevices();
    const tracks = [await tablet.importSong('One', 3, 'Shop'), await phone.importSong('One', 3, 'Disc')];
    for (const [index, { cues, library }] of [tablet, phone].entries()) {
      await cues.save(tracks[index], { opened: '', text: '0:01 Sprint' });
      await library.correctBpm(tracks[index], 120);
      await library.correctNames(tracks[index], { title: 'Uno', artist: 'DJ A' });
    }
    await phone.cues.save(tracks[1], { opened: '0:01 Sprint', text: '' });
    await phone.library.correctBpm(tracks[1], null);
    await phone.library.correctNames(tracks[1], { title: 'One', artist: 'DJ A' });
    await tablet.playlists.save(aPlaylist('Tue', [tracks[0]]));
    await tablet.backup.restore(await phone.saveBackup());
    expect(tablet.entriesOf('Tue')).toMatchObject([{ title: 'Uno', bpm: 120 }]);
    expect(ownCuesOf(tracks[0].id, tablet.tables())).toMatchObject([{ words: 'Sprint' }]);
  });
});

test('a release that was imported before the restore becomes the class that was backed up', async () => {
  const { device } = await withWork();
  await device.edit(device.named('PUMP 9'), {
    entries: [{ ...device.named('PUMP 9').entries[0], equipment: '' }],
  });
  const fresh = await startApp();
  await fresh.importRelease(pump9());
  await fresh.backup.restore(await device.saveBackup());
  expect(fresh.entriesOf('PUMP 9')).toMatchObject([{ title: 'Alpha', equipment: '', note: 'Smile' }]);
});

test('a backup brings the settings that a device has not chosen, and no consent', async () => {
  const [old, fresh] = [await startApp(), await startApp()];
  await old.settings.change({ headsUpSec: 45, voiceOff: true, diagnosticsOptIn: true });
  await fresh.settings.change({ voiceOff: false });
  await fresh.backup.restore(await old.saveBackup());
  expect(fresh.settings.store.getState()).toMatchObject({
    headsUpSec: 45,
    voiceOff: false,
    diagnosticsOptIn: false,
  });
});

test('a deleted release leaves a new device no playlist and nothing to import, until it is imported there', async () => {
  const { device } = await withWork();
  await device.releases.remove(device.all('releases')[0].id, { withMusic: true });
  const fresh = await startApp();
  await fresh.backup.restore(await device.saveBackup());
  await fresh.importSong('Alpha', 1);
  expect(fresh.names()).toEqual(['Tue']);
  expect(stillToImport(fresh.tables(), fresh.tables().awaitedReleases).songs).toMatchObject([
    { title: 'One' },
  ]);
  await fresh.importRelease(pump9());
  expect(fresh.entriesOf('PUMP 9')[0].note).toBe('Smile');
});

test.each([
  ['empty', () => '', 'damaged'],
  ['cut short', (text) => text.slice(0, -30), 'damaged'],
  ['wrong in one record', (text) => text.replace('"Chest up"', 'null'), 'damaged'],
  ['newer', (text) => text.replace('"version":2', '"version":3'), 'newer EightAhead'],
  ['too large', (text) => text.padEnd(33 * 1024 ** 2), '32 MB'],
])('a file that is %s changes nothing', async (_, spoil, reason) => {
  const text = await (await withWork()).file.content.text();
  const fresh = await startApp();
  const before = fresh.tables();
  await expect(fresh.backup.restore(incomingFile('backup.json', Buffer.from(spoil(text))))).rejects.toThrow(
    reason,
  );
  expect(fresh.tables()).toBe(before);
});
