import fc from 'fast-check';
import { createDrive } from '../../../test/cloud/servers/drive';
import { pump9, startApp } from '../../../test/support/devices';
import { CloudError } from '../../core/cloud/errors';
import { deletedPlaylists } from '../../core/playlist/assemble';
import { entryFor, replaceTrack, withTracks } from '../../core/playlist/entries';
import { newFormat } from '../../core/playlist/formats';
import { nameProblem } from '../../core/playlist/names';
import { SYNCED_COLLECTIONS } from '../../types/records';
import { createWork } from '../learning/work';

const HOUR = 3_600_000;
const SONGS = ['One', 'Two', 'Alpha'];
/** Each song is given a tempo of its own, so that one on the wrong song shows. */
const tempoFor = (title) => title.charCodeAt(0) % 15;
const among = (items, pick) => items[pick % items.length];

/** Each authored thing that a device shows now, with its value. What a format inherits is not its own. */
function thingsOn(device, seenBefore) {
  const things = new Map(device.all('notes').map(({ id, text }) => [id, text]));
  for (const { id } of deletedPlaylists(device.tables())) things.set(`${id} deleted`, true);
  for (const { id, entries, formatMinutes, breakSec, favourite } of device.all('playlists')) {
    things.set(`${id} deleted`, false).set(`${id} favourite`, favourite);
    if (!formatMinutes) things.set(`${id} breakSec`, breakSec);
    for (const thing of seenBefore)
      if (thing.startsWith(id) && thing.endsWith('removed')) things.set(thing, true);
    for (const entry of entries) {
      things.set(`${id} ${entry.id} removed`, false);
      if (!formatMinutes) things.set(`${id} ${entry.id} note`, entry.note);
    }
  }
  return things;
}

/** What a user can do. Each tells `did` of the authored things that it sets. */
const ON_A_DEVICE = {
  importSong: ({ device, pick }) => device.importSong(among(SONGS, pick), 1, `File ${pick % 2}`),
  deleteSong: ({ device, pick }) =>
    device.library.removeTracks([among(device.all('tracks'), pick)?.id ?? '']),
  accept({ device, pick }) {
    const entries = SONGS.map((title) => ({ title, artist: 'DJ A', durationMs: 1000 }));
    const name = among(['Tue', 'tue', 'PUMP 9'], pick);
    return device.share.accept({ playlist: { name, entries } }, [null, null, null]);
  },
  importOrDeleteRelease({ device, pick }) {
    const [release] = device.all('releases');
    return release
      ? device.releases.remove(release.id, { withMusic: pick % 3 > 0 })
      : device.importRelease(pump9(among(['', 'PUMP 9'], pick)));
  },
  noteOnALine: ({ device, pick, mark, did }) =>
    createWork(device.db, 'release').edit(`line ${pick % 2}`, { note: did(`line ${pick % 2}`, mark) }),
  saveBackup: async ({ device, backups }) => backups.push(await device.saveBackup()),
  async restoreBackup({ device, pick, backups, did }) {
    const before = device.all('playlists');
    const offered = backups.length > 0 ? await device.backup.restore(among(backups, pick)) : [];
    for (const { id, entries } of before) {
      const noted = entries.flatMap((entry) => (entry.note && !entry.parentEntryId ? entry.id : []));
      const after = device
        .tables()
        .playlists.get(id)
        .entries.map((entry) => entry.id);
      expect(after).toEqual(expect.arrayContaining(noted));
    }
    const ids = offered.slice(pick % 2).map(({ id }) => id);
    ids.forEach((id) => did(`${id} deleted`, false));
    await device.playlists.undelete(ids);
  },
};

const ON_A_PLAYLIST = {
  star: ({ device, did }, { id, favourite }) =>
    device.playlists.setFavourite(id, did(`${id} favourite`, !favourite)),
  remove: ({ device, did }, { id }) => did(`${id} deleted`, true) && device.playlists.remove(id),
};

const IN_THE_EDITOR = {
  setBreak: ({ device, pick, did }, playlist) =>
    device.edit(playlist, {
      breakSec: did(`${playlist.id} breakSec`, 1 + ((playlist.breakSec + (pick % 99)) % 120)),
    }),
  noteOnAnEntry({ device, pick, mark, did }, playlist) {
    const index = pick % playlist.entries.length;
    return device.editEntry(playlist, index, {
      note: did(`${playlist.id} ${playlist.entries[index].id} note`, mark),
    });
  },
  removeEntry({ device, pick, did }, playlist) {
    const entry = among(playlist.entries, pick);
    did(`${playlist.id} ${entry.id} removed`, true);
    return device.edit(playlist, { entries: playlist.entries.filter((each) => each !== entry) });
  },
  shapeOrReplace({ device, pick }, playlist) {
    const index = pick % playlist.entries.length;
    const [entry, track] = [playlist.entries[index], among(device.all('tracks'), pick)];
    if (entry.parentEntryId) return;
    const own =
      track && pick % 5 < 2
        ? replaceTrack(
            entry,
            entryFor(track, () => ''),
            '',
          )
        : null;
    const changed = own ?? { ...entry, tempoPercent: tempoFor(entry.title) };
    return device.edit(playlist, { entries: playlist.entries.with(index, changed) });
  },
  addAndReorder: ({ device }, playlist) =>
    device.edit(playlist, {
      entries: withTracks(playlist.entries, device.all('tracks').slice(0, 1), () => '').reverse(),
    }),
  addFormat: ({ device }, parent) =>
    parent.formatMinutes ??
    device.playlists.addFormat(newFormat(parent, 45, new Set([parent.entries[0].id])), parent),
};

/** An entry plays if its song is here, and a format follows its parent, unless a user's act says otherwise. */
function expectDerivedFacts(device, acts) {
  const wasSet = (thing) => acts.some((act) => act.thing.endsWith(thing));
  for (const { id, name, parentId, breakSec } of device.all('playlists')) {
    const parent = device.tables().playlists.get(parentId);
    if (parent && !wasSet(`${id} breakSec`)) expect(breakSec).toBe(parent.breakSec);
    for (const { title, parentEntryId, missing, tempoPercent } of device.entriesOf(name)) {
      expect(tempoPercent ?? tempoFor(title)).toBe(tempoFor(title));
      const files = device.all('tracks').filter((track) => track.title === title);
      if (files.length === 1 && !wasSet(`${parentEntryId} removed`)) expect(missing).toBeNull();
    }
  }
}

async function sync(device, drive, fault) {
  device.disk.records.failWrites = fault === 'disk full';
  device.store.before = (call, path, data) => {
    const lands = call === 'putJson' && ['cut short', 'answer lost'].includes(fault);
    if (lands) drive.put(path, JSON.stringify(data).slice(0, fault === 'cut short' ? 60 : undefined));
    if (lands || call === fault) throw new CloudError('unreachable');
  };
  const problem = await device.sync().catch((error) => expect(error.message).toMatch(/reached|free space/));
  device.disk.records.failWrites = false;
  return problem;
}

const step = fc.record({
  index: fc.nat(2),
  // Steps in the same millisecond, or exactly an hour apart, make equal stamps.
  afterMs: fc.constantFrom(0, 0, 1, 5000, HOUR),
  action: fc.constantFrom(
    ...Object.keys({ ...ON_A_DEVICE, ...ON_A_PLAYLIST, ...IN_THE_EDITOR }),
    ...Array(6).fill('sync'),
    'restart',
  ),
  pick: fc.nat(1000),
  openedBeforeSync: fc.boolean(),
  fault: fc.constantFrom(
    ...Array(8).fill(null),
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
  const devices = await Promise.all(
    [-HOUR, 0, HOUR].map((skew, index) =>
      startApp({ drive, name: `device${index}`, now: () => nowMs + skew }),
    ),
  );
  const [acts, backups, beforeSync] = [[], [], []];
  const seen = devices.map(() => new Map());

  /** Each change that a device shows uses up one act of a user on that very thing. */
  function explainChanges(index) {
    for (const [thing, value] of thingsOn(devices[index], [...seen[index].keys()])) {
      const act = acts.find(
        (each) => each.thing === thing && each.value === value && !each.shownOn.has(index),
      );
      const before = seen[index].get(thing) ?? value;
      seen[index].set(thing, value);
      if (before === value) continue;
      if (!act) throw new Error(`Nobody set ${thing} to ${value}`);
      act.shownOn.add(index);
    }
  }

  await ON_A_DEVICE.accept({ device: devices[0], pick: 0 });
  for (const device of devices) await sync(device, drive);

  for (const [number, { index, afterMs, action, pick, openedBeforeSync, fault }] of steps.entries()) {
    nowMs += afterMs;
    const device = devices[index];
    const did = (thing, value) => acts.push({ thing, value, index, shownOn: new Set() }) && value;
    const user = { device, pick, backups, did, mark: `Step ${number}` };
    if (action === 'sync') beforeSync[index] = device.all('playlists');
    const outdated = openedBeforeSync && action in IN_THE_EDITOR && beforeSync[index];
    const playlist = among(
      (outdated || device.all('playlists')).filter(({ entries }) => entries.length > 0),
      pick,
    );
    if (action === 'sync') await sync(device, drive, fault);
    else if (action === 'restart') devices[index] = await device.restart();
    else if (action in ON_A_DEVICE) await ON_A_DEVICE[action](user);
    else if (playlist) await (ON_A_PLAYLIST[action] ?? IN_THE_EDITOR[action])(user, playlist);
    explainChanges(index);
  }

  for (const index of [0, 1, 2, 0, 1, 2, 0, 1, 2]) {
    await sync(devices[index], drive);
    explainChanges(index);
  }
  return { devices, drive, acts, seen };
}

test('on three devices, an authored value changes or returns only because a user acted on that same thing', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), async (steps) => {
      const { devices, drive, acts, seen } = await play(steps);
      const [first, ...others] = devices.map(({ tables }) =>
        SYNCED_COLLECTIONS.map((name) => tables()[name]),
      );
      expect(others).toEqual([first, first]);

      for (const [index, device] of devices.entries()) {
        for (const [thing, value] of thingsOn(device, [...seen[index].keys()])) {
          const lastWords = [0, 1, 2].flatMap(
            (each) => acts.findLast((act) => act.thing === thing && act.index === each) ?? [],
          );
          if (lastWords.length > 0) expect(lastWords.map((act) => act.value)).toContain(value);
        }
        expectDerivedFacts(device, acts);
        const playlists = device.all('playlists');
        expect(playlists.filter((playlist) => nameProblem(playlist, playlists))).toEqual([]);

        device.store.calls = [];
        expect(await sync(device, drive)).toBeNull();
        expect(device.store.calls).not.toContain('putJson');
      }
    }),
    { seed: 8, numRuns: 80 },
  ));
