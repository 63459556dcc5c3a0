import { zipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createReleasePorts } from '../../src/adapters/browser/release';
import { openDatabase } from '../../src/database';
import { createJobs } from '../../src/services/jobs';
import { createLibraryService } from '../../src/services/library';
import { createPlaylistService } from '../../src/services/playlists';
import { createReleaseService } from '../../src/services/releases';
import { createMemoryLibraryPorts, incomingFile } from '../fakes/memoryFiles';
import { createMemoryPreferences, createMemoryRecords } from '../fakes/memoryRecords';
import { toneFile } from './tones';

const DEMO = 'dev/release/demo';

/** The demo release's bytes, by path. */
export const demoRelease = () =>
  Object.fromEntries(
    readdirSync(DEMO, { recursive: true })
      .filter((name) => path.extname(name))
      .map((name) => [name, new Uint8Array(readFileSync(path.join(DEMO, name)))]),
  );

export const tone = (seconds, hertz = 200 + seconds) => new Uint8Array(toneFile('', seconds, hertz).buffer);

const asBytes = (content) => (typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content);

export const zipOf = (contents) =>
  zipSync(Object.fromEntries(Object.entries(contents).map(([name, content]) => [name, asBytes(content)])));

export const filesOf = (contents) =>
  Object.entries(contents).map(([name, content]) =>
    incomingFile(path.basename(name), asBytes(content), path.dirname(name).replace(/^\.$/, '')),
  );

/** The release service on a device in memory. Pass an earlier one to start it again. */
export async function releaseDevice({
  records = createMemoryRecords(),
  preferences = createMemoryPreferences(),
  files,
  canPlayVideo = () => true,
} = {}) {
  const ports = createMemoryLibraryPorts(files);
  const reported = [];
  const context = {
    ...ports,
    ...createReleasePorts(ports.files),
    records,
    preferences,
    canPlayVideo,
    liveClass: { running: { getState: () => null }, isRunning: () => false, usesTrack: () => false },
    db: await openDatabase(records, Date.now),
    now: Date.now,
    notify() {},
    diagnostics: { report: (error) => reported.push(error) },
  };
  context.jobs = createJobs(context);
  context.library = createLibraryService(context);
  const releases = createReleaseService(context);
  const all = (collection) => [...context.db.tables.getState()[collection].values()];

  async function review(contents, target) {
    await releases.read(filesOf(contents), target);
    return releases.store.getState();
  }
  async function add(contents, target) {
    await review(contents, target);
    const ids = await releases.save();
    expect([releases.store.getState().failure, ...reported]).toEqual([null]);
    return ids.map((id) => all('releases').find((release) => release.id === id));
  }
  return { ...context, releases, playlists: createPlaylistService(context), reported, all, review, add };
}
