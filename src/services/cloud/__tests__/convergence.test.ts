import fc from 'fast-check';
import { createMemoryStore } from '../../../../test/cloud/device';
import { createDrive } from '../../../../test/cloud/servers/drive';
import { createMemoryRecords } from '../../../../test/fakes/memoryRecords';
import { aPlaylist, aTrack } from '../../../../test/support/records';
import { CloudError } from '../../../core/cloud/errors';
import { nameProblem } from '../../../core/playlist/names';
import { SYNC_PARTS } from '../../../core/sync/schemas';
import { openDatabase } from '../../../database';
import { createExchange } from '../exchange';

const HOUR = 3_600_000;
const NAMES = ['Pump', 'pump', 'Pump (2)', 'P'.repeat(60)];

// Every edit carries a mark of its own, so that the test can tell which one won.
const RECORDS = {
  playlists: (id, mark, name) => aPlaylist(name, [aTrack(mark)], { id }),
  notes: (id, mark) => ({ id, releaseId: mark, text: 'Chest up' }),
  learned: (id, mark) => ({ id, releaseId: mark, learned: true }),
  corrections: (id, mark) => ({ id, releaseId: mark, text: null, startMs: 0, skipped: false }),
  progress: (id, mark) => ({ id, trackId: mark, positionMs: 0, lastOpened: '2027-01-01T00:00:00.000Z' }),
};
const markOf = (record) => record.releaseId ?? record.trackId ?? record.entries[0].title;

function versionOf({ db }, key) {
  const [collection, id] = key.split('/');
  const tables = db.tables.getState();
  const record = tables[collection].get(id);
  return record ? markOf(record) : `deleted ${tables.tombstones.get(key)?.updatedAt}`;
}

const step = fc.record({
  device: fc.nat(2),
  // Steps in the same millisecond, or exactly an hour apart, make equal stamps.
  afterMs: fc.constantFrom(0, 0, 0, 1, 5000, HOUR),
  action: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'delete',
    'own line',
    'sync',
    'sync',
    'sync',
    'sync all',
    'restart',
  ),
  collection: fc.constantFrom('playlists', 'playlists', 'playlists', ...Object.keys(RECORDS)),
  id: fc.constantFrom('a', 'b', 'c'),
  name: fc.constantFrom(...NAMES),
  fault: fc.constantFrom(
    null,
    null,
    null,
    null,
    'list',
    'getJson',
    'putJson',
    'cut short',
    'answer lost',
    'disk full',
  ),
});

async function play(steps) {
  const drive = createDrive();
  let nowMs = Date.UTC(2027, 0, 1);
  async function start(index, records = createMemoryRecords()) {
    const db = await openDatabase(records, () => nowMs + (index - 1) * HOUR);
    const store = createMemoryStore(drive);
    const exchange = createExchange({ db, store, folderPath: '', whenAllowed: async () => {} });
    return { db, store, records, exchange: () => exchange(`device${index}`) };
  }

  async function sync(device, fault) {
    device.records.failWrites = fault === 'disk full';
    device.store.before = (call, path, data) => {
      const lands = call === 'putJson' && ['cut short', 'answer lost'].includes(fault);
      if (lands) drive.put(path, JSON.stringify(data).slice(0, fault === 'cut short' ? 60 : undefined));
      if (lands || call === fault) throw new CloudError('unreachable');
    };
    const problem = await device
      .exchange()
      .catch((error) => expect(error.message).toMatch(/reached|free space/));
    device.records.failWrites = false;
    return problem;
  }

  const devices = await Promise.all([0, 1, 2].map((index) => start(index)));
  const [ownLines, edits] = [[], []];
  for (const [number, { device: index, afterMs, action, collection, id, name, fault }] of steps.entries()) {
    const device = devices[index];
    const [key, mark] = [`${collection}/${id}`, `edit ${number}`];
    nowMs += afterMs;
    if (action === 'sync') await sync(device, fault);
    else if (action === 'sync all')
      await Promise.all(devices.map((each) => sync(each, each === device && fault)));
    else if (action === 'restart') devices[index] = await start(index, device.records);
    else if (action === 'own line') {
      await device.db.write((batch) => batch.put('notes', RECORDS.notes(mark, mark)));
      ownLines.push(mark);
    } else {
      const saw = versionOf(device, key);
      const record = RECORDS[collection](id, mark, name);
      record.entries?.forEach((entry) => (entry.id = mark));
      if (
        record.entries &&
        action === 'edit' &&
        nameProblem(record, device.db.tables.getState().playlists.values())
      )
        continue;
      await device.db.write((batch) =>
        action === 'edit' ? batch.put(collection, record) : batch.remove(collection, id),
      );
      edits.push({ key, saw, made: versionOf(device, key) });
    }
  }

  for (let round = 0; round < 4; round++) for (const device of devices) await sync(device);
  return { devices, ownLines, edits, sync };
}

test('three devices end up equal through random edits, outages, failed writes and clocks an hour apart', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), async (steps) => {
      const { devices, ownLines, edits, sync } = await play(steps);
      const [first, ...others] = devices.map(({ db }) =>
        SYNC_PARTS.map((part) => db.tables.getState()[part]),
      );
      expect(others).toEqual([first, first]);

      const { notes, playlists } = devices[0].db.tables.getState();
      expect(ownLines.filter((line) => !notes.has(line))).toEqual([]);
      expect([...playlists.values()].filter((playlist) => nameProblem(playlist, playlists.values()))).toEqual(
        [],
      );
      for (const { key, saw } of edits) {
        const winner = versionOf(devices[0], key);
        expect(winner).not.toBe(saw);
        expect(edits.some((edit) => edit.key === key && edit.made === winner)).toBe(true);
      }

      for (const device of devices) {
        device.store.calls = [];
        expect(await sync(device)).toBeNull();
        expect(device.store.calls).not.toContain('putJson');
      }
    }),
    { seed: 8, numRuns: 100 },
  ));
