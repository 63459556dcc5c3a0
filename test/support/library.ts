import { openDatabase } from '../../src/database';
import { createJobs } from '../../src/services/jobs';
import { createLibraryService } from '../../src/services/library';
import { createMemoryLibraryPorts, incomingFile } from '../fakes/memoryFiles';
import { createMemoryPreferences, createMemoryRecords } from '../fakes/memoryRecords';
import { fixtureBytes } from './audioFixtures';

export const fixture = (name) => incomingFile(name, fixtureBytes(name));

/** The real library service on stores in memory. Pass another one's `files` and `records` for a restart or a second tab. */
export async function openLibrary(ports = {}) {
  const notices = [];
  const reported = [];
  const context = { records: createMemoryRecords(), ...createMemoryLibraryPorts(), ...ports };
  const db = await openDatabase(context.records, () => 0);
  const needs = {
    preferences: createMemoryPreferences(),
    ...context,
    db,
    liveClass: { usesTrack: () => false },
    notify: (notice) => notices.push(notice),
    diagnostics: { report: (error) => reported.push(error) },
  };
  const jobs = createJobs(needs);
  const library = createLibraryService({ ...needs, jobs });
  return {
    ...context,
    db,
    jobs,
    library,
    notices,
    reported,
    add: (file, options) => library.addFile(file, { source: 'local', ...options }),
    tracks: () => [...db.tables.getState().tracks.values()],
  };
}
