import { pump9, startApp, twoDevices } from '../../../test/support/devices';
import { releaseRecords } from '../../../test/support/programs';
import { aPlaylist } from '../../../test/support/records';
import { planClass } from '../../core/class/timeline';
import { newFormat } from '../../core/playlist/formats';
import { mixBySlot, swapFor, swapped } from '../../core/playlist/mixBySlot';
import { sourceOf } from '../../core/release/lookup';

const intervals = { workSec: 5, restSec: 5, rounds: 2, startMs: 12_000 };
const AS_SHAPED = [
  { title: 'Climb', fromMs: 10_000, durationMs: 30_000, rate: 1.1, intervals, skipped: null },
  { title: 'Flat out', fromMs: 0, durationMs: 40_000, rate: 1.05, skipped: null },
];

const importSongs = async (device, edition) => [
  await device.importSong('Climb', 50, edition),
  await device.importSong('Sprint', 42, edition),
];

/** Waits until the device has cut the trimmed song. */
async function classOn(device, name = 'Ride') {
  const { order } = planClass(device.named(name), device.entriesOf(name), device.tables().releases);
  while (!(await device.disk.files.sizeOf(`${order[0].cut.path}/cut.json`))) await new Promise(setImmediate);
  return order;
}

async function shapeRide(device) {
  const [climb, sprint] = await importSongs(device);
  await device.playlists.save(aPlaylist('Ride', [climb, sprint], { classBpm: 126 }));
  const trim = { startMs: 10_000, endMs: 43_000 };
  await device.editEntry(device.named('Ride'), 0, { trim, tempoPercent: 10, intervals });
  await device.library.correctBpm(sprint, 120);
  await device.library.correctNames(sprint, { title: 'Flat out', artist: sprint.artist });
  return device;
}

describe('trims, tempo, intervals and a song’s corrections', () => {
  test('sync to a device with other files of the songs', async () => {
    const { a, b, sync } = await twoDevices();
    await shapeRide(a);
    await sync();
    await importSongs(b, 'Remaster');
    expect(await classOn(b)).toMatchObject(AS_SHAPED);
  });

  test('come back from a backup', async () => {
    const file = await (await shapeRide(await startApp())).saveBackup();
    const fresh = await startApp();
    await importSongs(fresh, 'Remaster');
    await fresh.backup.restore(file);
    expect(await classOn(await fresh.restart())).toMatchObject(AS_SHAPED);
  });

  test('outlast deleting the songs', async () => {
    const app = await shapeRide(await startApp());
    await app.library.removeTracks(app.all('tracks').map(({ id }) => id));
    await importSongs(app, 'Remaster');
    expect(await classOn(app)).toMatchObject(AS_SHAPED);
  });

  test('hold in a format, in its copy, and once its parent is deleted', async () => {
    const app = await shapeRide(await startApp());
    const parent = app.named('Ride');
    const format = newFormat(parent, 30, new Set(parent.entries.map(({ id }) => id)));
    await app.playlists.addFormat(format, parent, parent);
    expect(await classOn(app, format.name)).toMatchObject(AS_SHAPED);
    await app.playlists.duplicate(format.id);
    await app.playlists.remove(parent.id);
    expect(await Promise.all(app.names().map((name) => classOn(app, name)))).toMatchObject([
      AS_SHAPED,
      AS_SHAPED,
    ]);
  });

  test('hold when a device with another file of the song trims it by its own length', async () => {
    const { a, b, sync } = await twoDevices();
    await Promise.all([a.importRelease(pump9('PUMP 9')), b.importRelease(pump9())]);
    await a.editEntry(a.named('PUMP 9'), 2, { tempoPercent: 4 });
    await sync();
    await b.editEntry(b.named('PUMP 9'), 2, { trim: { startMs: 0, endMs: 4000 }, durationMs: 4500 });
    await sync();
    expect(a.entriesOf('PUMP 9')[2]).toMatchObject({ tempoPercent: 4, trim: { endMs: 4000 } });
  });

  test('are heard alike by the receiver of a format, who has their own corrections', async () => {
    const [app, colleague] = [await shapeRide(await startApp()), await startApp()];
    const parent = app.named('Ride');
    const format = newFormat(parent, 30, new Set(parent.entries.map(({ id }) => id)));
    await app.playlists.addFormat(format, parent, parent);
    await colleague.share.accept(app.share.bundleOf(format.id), [null, null]);
    const [, sprint] = await importSongs(colleague, 'Remaster');
    await colleague.library.correctBpm(sprint, 120);
    expect(await classOn(colleague, format.name)).toMatchObject([
      AS_SHAPED[0],
      { ...AS_SHAPED[1], title: 'Sprint' },
    ]);
  });
});

test('a format of a mix gains and loses the B part of a track that its parent swaps', async () => {
  const { a, b, sync } = await twoDevices();
  const [single, inParts] = [
    releaseRecords('PUMP', 1, '1 Warm-up, 2 Back, 3 Core'),
    releaseRecords('PUMP', 2, '1 Warm-up, 2A Back, 2B Back, 3 Core'),
  ];
  await a.db.write((batch) => {
    for (const name of ['tracks', 'releases'])
      for (const record of [...single[name], ...inParts[name]]) batch.keep(name, record);
  });
  const mix = aPlaylist('Mix', [], { entries: mixBySlot(single.releases, a.tables()).entries });
  const [warmUp, back, core] = mix.entries.map(({ id }) => id);
  await a.playlists.addFormat(newFormat(mix, 45, new Set([back, core])), mix);
  await a.playlists.addFormat(newFormat(mix, 30, new Set([warmUp, core])), mix);

  async function formatsAfterSwap() {
    const { entries } = a.named('Mix');
    const swap = swapFor(
      entries.map((entry) => sourceOf(entry, mix, a.tables().releases)),
      1,
      a.tables(),
    );
    await a.edit(a.named('Mix'), { entries: swapped(entries, swap, swap.choices[0]) });
    await sync();
    return [45, 30].map((minutes) =>
      b
        .entriesOf(`Mix · ${minutes} min`)
        .map(({ title }) => title)
        .join(),
    );
  }
  expect(await formatsAfterSwap()).toEqual(['Song 2.2A,Song 2.2B,Song 1.3', 'Song 1.1,Song 1.3']);
  expect(await formatsAfterSwap()).toEqual(['Song 1.2,Song 1.3', 'Song 1.1,Song 1.3']);
});
