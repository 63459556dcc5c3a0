import { COLLECTIONS } from '../../src/types/records';
import { createMemoryFiles } from '../fakes/memoryFiles';
import { createMemoryPreferences, createMemoryRecords } from '../fakes/memoryRecords';

/** Runs `work`, and gives the device's stores as a kill would have left them after each of its writes. */
export async function afterEachKill({ files, records, preferences }, work) {
  const log = [...files.contents].map((given) => ['files', 'write', given]);
  for (const collection of ['meta', ...COLLECTIONS]) {
    const stored = await records.read(collection);
    log.push(['records', 'write', [stored.map((value) => ({ collection, id: value.id, value }))]]);
  }
  const start = log.length;

  const writers = {
    files: ['write', 'move', 'remove'],
    records: ['write'],
    preferences: ['setItem', 'removeItem'],
  };
  for (const [name, store] of Object.entries({ files, records, preferences })) {
    for (const method of writers[name]) {
      const real = store[method];
      store[method] = (...given) => real(...given).then(() => void log.push([name, method, given]));
    }
  }
  await work();

  const disks = [];
  for (let end = start + 1; end <= log.length; end++) {
    const disk = {
      files: createMemoryFiles(),
      records: createMemoryRecords(),
      preferences: createMemoryPreferences(),
    };
    for (const [name, method, given] of log.slice(0, end)) await disk[name][method](...given);
    disks.push(disk);
  }
  return disks;
}
