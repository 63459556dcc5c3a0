import { readFileSync } from 'node:fs';
import { openDatabase } from '..';
import { openSqlite } from '../../../test/fakes/sqlite';
import { createPhoneRecords } from '../../adapters/phone/records';
import { resolveEntries } from '../../core/playlist/resolve';
import { withUserWork } from '../../core/release/userWork';

test('a database that version 1 stored opens whole', async () => {
  const records = createPhoneRecords(() => openSqlite(readFileSync('test/fixtures/v1/eightahead.db')));
  const tables = (await openDatabase(records, Date.now)).tables.getState();
  const sizes = Object.fromEntries(Object.entries(tables).map(([name, table]) => [name, table.size]));
  expect(sizes).toMatchObject({
    tracks: 9,
    playlists: 6,
    releases: 1,
    notes: 1,
    learned: 2,
    corrections: 1,
    progress: 1,
    connections: 1,
    playlistEdits: 1,
  });

  const format = [...tables.playlists.values()].find(({ name }) => name === 'Tue Pump · 30 min');
  expect(format).toMatchObject({ formatMinutes: 30, betweenMode: 'break', breakSec: 10 });
  expect(resolveEntries(format, tables)).toMatchObject([
    { title: 'First Light', missing: null },
    { title: 'Heavy Weather', missing: null, equipment: 'Heavy bar' },
  ]);

  const [release] = tables.releases.values();
  const [, squats, chest] = release.tracks.map((track) => withUserWork(track, tables));
  expect(squats).toMatchObject({ slot: 'Squats', videoStartMs: expect.closeTo(41_400, -1) });
  expect(squats.lines[1]).toMatchObject({ text: 'Slow squat', userNote: 'Knees out', learned: true });
  expect(chest.lines[3]).toMatchObject({ printedMs: 16_000, startMs: expect.closeTo(13_091, -2) });
});
