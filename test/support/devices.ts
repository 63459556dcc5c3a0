import { taggedWav } from '../../dev/library/taggedWav';
import { createReleasePorts } from '../../src/adapters/browser/release';
import { resolveEntries } from '../../src/core/playlist/resolve';
import { startServices } from '../../src/services';
import { createExchange } from '../../src/services/cloud/exchange';
import { createMemoryStore } from '../cloud/device';
import { createDrive } from '../cloud/servers/drive';
import { createMemoryFiles, createMemoryLibraryPorts, incomingFile } from '../fakes/memoryFiles';
import { createMemoryPreferences, createMemoryRecords } from '../fakes/memoryRecords';
import { quietSharePorts } from '../fakes/share';
import { filesOf } from './releases';

/** The same song in other bytes for each `edition`. */
export const songBytes = (title, seconds, edition = '') =>
  taggedWav(new Float32Array(seconds * 8000), 8000, { title, artist: 'DJ A', album: edition });

/** PUMP 9, with three tracks and a 30-minute format. */
export const pump9 = (edition) => ({
  'PUMP 9/01 Alpha.wav': songBytes('Alpha', 1, edition),
  'PUMP 9/02 Beta.wav': songBytes('Beta', 2, edition),
  'PUMP 9/03 Gamma.wav': songBytes('Gamma', 3, edition),
  'PUMP 9/notes.txt': [
    'PUMP 9',
    '1. Warm-up - Alpha\nWeight: Light bar\n0:00 Set up',
    '2. Squats - Beta\n0:00 Squat',
    '3. Core - Gamma\n0:00 Plank',
    '30-minute format: 1, 3',
  ].join('\n\n'),
});

const newDisk = () => ({
  records: createMemoryRecords(),
  preferences: createMemoryPreferences(),
  files: createMemoryFiles(),
});

/** Every service of the app, on a device in memory that has no sound. It syncs with `drive` only when told to. */
export async function startApp({ drive = createDrive(), name = 'phone', now = Date.now, ...stores } = {}) {
  const disk = { ...newDisk(), ...stores };
  const [notices, handedOver] = [[], []];
  const services = await startServices(
    {
      ...createMemoryLibraryPorts(disk.files),
      ...createReleasePorts(disk.files),
      ...quietSharePorts,
      ...disk,
      handOverFile: async (fileName, json) => void handedOver.push(incomingFile(fileName, Buffer.from(json))),
      player: { listen() {} },
      audioSession: { listen() {}, watchOtherTabs: (listener) => listener(false) },
      cloudAccounts: {},
      onChanceToSync() {},
    },
    (notice) => notices.push(notice),
    now,
  );
  const { db, library, playlists, releases, backup } = services;
  const store = createMemoryStore(drive, disk.files);
  const exchange = createExchange({ db, store, folderPath: '', whenAllowed: async () => {} });
  const tables = db.tables.getState;
  const all = (collection) => [...tables()[collection].values()];
  const named = (playlistName) => all('playlists').find((playlist) => playlist.name === playlistName);
  const edit = (opened, changes) => playlists.save({ ...opened, ...changes }, opened);
  await db.write(() => {});

  return {
    ...services,
    ...{ disk, store, notices, tables, all, named, edit },
    restart: () => startApp({ drive, name, now, ...disk }),
    // An empty write waits for the writes that the sync set off.
    sync: () => exchange(name).finally(() => db.write(() => {})),
    names: () =>
      all('playlists')
        .map((playlist) => playlist.name)
        .sort(),
    entriesOf: (playlistName) => resolveEntries(named(playlistName), tables()),
    editEntry: (opened, index, changes) =>
      edit(opened, { entries: opened.entries.with(index, { ...opened.entries[index], ...changes }) }),
    importSong: async (title, seconds, edition) =>
      (
        await library.addFile(incomingFile(`${title}.wav`, songBytes(title, seconds, edition)), {
          source: 'local',
        })
      ).track,
    async importRelease(contents) {
      await releases.read(filesOf(contents));
      const [id] = await releases.save();
      return tables().releases.get(id);
    },
    saveBackup: () => backup.save().then(() => handedOver.at(-1)),
  };
}

/** Two devices on one cloud folder, with a clock that moves on at every look. */
export async function twoDevices() {
  const drive = createDrive();
  let nowMs = Date.UTC(2027, 1, 1);
  const [a, b] = await Promise.all(['a', 'b'].map((name) => startApp({ drive, name, now: () => nowMs++ })));
  async function sync() {
    for (const device of [a, b, a]) expect(await device.sync()).toBeNull();
  }
  return { a, b, sync, drive };
}
