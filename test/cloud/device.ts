import { createStore } from 'zustand/vanilla';
import { readJsonFile } from '../../src/adapters/common/cloud/answers';
import { CloudError } from '../../src/core/cloud/errors';
import { joinPath } from '../../src/core/cloud/paths';
import { openDatabase } from '../../src/database';
import { createCloudService } from '../../src/services/cloud';
import { createJobs } from '../../src/services/jobs';
import { createLibraryService } from '../../src/services/library';
import { createSettings } from '../../src/services/settings';
import { throwIfAborted } from '../../src/utils/transfer';
import { createMemoryFiles, createMemoryLibraryPorts, incomingFile } from '../fakes/memoryFiles';
import { createMemoryPreferences, createMemoryRecords } from '../fakes/memoryRecords';
import { storeRecord } from '../support/records';

/** A store straight on a drive in memory. It logs its `calls`, and `before` can fail or delay each. */
export function createMemoryStore(drive, files) {
  const store = { calls: [], before: (_call, _path, _data) => {} };
  const operations = {
    list: (folder) =>
      (drive.at(folder) ? drive.childrenOf(drive.at(folder)) : []).map(
        ({ name, bytes, revision, claimedSize }) => ({
          name,
          path: joinPath(folder, name),
          isFolder: !bytes,
          size: claimedSize ?? bytes?.length ?? 0,
          version: String(revision),
        }),
      ),
    getJson: (path) => drive.at(path) && readJsonFile(String(drive.at(path).bytes)),
    putJson: (path, data) => void drive.put(path, JSON.stringify(data)),
    download(path, destination, transfer) {
      if (!drive.at(path)) throw new CloudError('not-found');
      return files.copyIn(incomingFile(path, drive.at(path).bytes), destination, transfer);
    },
  };
  for (const [call, run] of Object.entries(operations)) {
    store[call] = async (...given) => {
      store.calls.push(call);
      await store.before(call, ...given);
      return run(...given);
    };
  }
  return store;
}

/** The cloud service on a device of its own. Hand in another device's `disk` to restart that one. */
export async function startDevice(
  drive,
  disk = {
    records: createMemoryRecords(),
    preferences: createMemoryPreferences(),
    files: createMemoryFiles(),
  },
) {
  const store = createMemoryStore(drive, disk.files);
  const account = { store, connect: jest.fn(async () => true), disconnect: jest.fn() };
  const teaching = createStore(() => false);
  const device = {
    ...disk,
    ...createMemoryLibraryPorts(disk.files),
    db: await openDatabase(disk.records, Date.now),
    now: Date.now,
    notify: jest.fn(),
    diagnostics: { report: jest.fn() },
    releases: { read: jest.fn() },
    cloudAccounts: { dropbox: account, platformDrive: account },
    onChanceToSync: jest.fn(),
    liveClass: {
      isRunning: teaching.getState,
      usesTrack: () => false,
      async whenIdle(signal) {
        if (teaching.getState()) await new Promise(teaching.subscribe);
        throwIfAborted(signal);
      },
    },
  };
  device.settings = createSettings(device.db);
  device.jobs = createJobs(device);
  const cloud = createCloudService({ ...device, library: createLibraryService(device) });
  const all = (collection) => [...device.db.tables.getState()[collection].values()];
  const put = (collection, record) => device.db.write((batch) => storeRecord(batch, collection, record));
  return {
    ...device,
    disk,
    store,
    account,
    teaching,
    cloud,
    all,
    put,
    comeBack: device.onChanceToSync.mock.calls[0][0],
  };
}
