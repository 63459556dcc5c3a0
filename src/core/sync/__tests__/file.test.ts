import fc from 'fast-check';
import v1 from '../../../../test/fixtures/v1/sync.json';
import { LIMITS } from '../../../types/limits';
import { readSyncFile, writeSyncFile } from '../file';
import { visiblePlaylists } from '../../playlist/assemble';
import { newerIn } from '../merge';

function changed(path, value) {
  const file = JSON.parse(JSON.stringify(v1));
  path.slice(0, -1).reduce((inner, key) => inner[key], file)[path.at(-1)] = value;
  return file;
}

const pathsIn = (value) =>
  Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);

test('a file of version 1 opens whole', () => {
  const state = readSyncFile(v1);
  const [{ text, ...correction }] = v1.corrections;
  expect([...visiblePlaylists({ ...state, releasePlaylists: new Map() }).values()]).toMatchObject(
    v1.playlists.map(({ renames, entries, ...playlist }) => ({
      ...playlist,
      entries: playlist.parentId ? entries.map(({ equipment, note, ...own }) => own) : entries,
    })),
  );
  expect(writeSyncFile(state)).toMatchObject({
    version: 2,
    notes: v1.notes,
    learned: v1.learned,
    progress: v1.progress,
    corrections: [correction],
    wordings: [{ id: correction.id, text, updatedAt: correction.updatedAt }],
    playlistEdits: [{ set: { deletedInVersion1: true }, updatedAt: v1.tombstones[0].updatedAt }],
  });
});

const [entry] = v1.playlists[0].entries;
const entries = (count) => Array.from({ length: count }, (_, index) => ({ ...entry, id: `${index}` }));

test.each([
  ['deletes a track', ['tombstones', 0, 'id'], 'tracks/a'],
  ['has a time that no edit could beat', ['notes', 0, 'updatedAt'], '9999-12-31T23:59:59.999Z'],
  ['has a day that does not exist', ['notes', 0, 'updatedAt'], '2027-02-30T00:00:00.000Z'],
  ['has a break of a day', ['playlists', 0, 'breakSec'], 86_400],
  ['has too many entries', ['playlists', 0, 'entries'], entries(LIMITS.playlistEntries + 1)],
  ['has one entry twice', ['playlists', 0, 'entries'], [entry, entry]],
  ['has an endless note', ['notes', 0, 'text'], 'x'.repeat(1_000_000)],
  ['lacks a part', ['tombstones'], undefined],
])('a file that %s is refused', (_, path, value) => {
  expect(readSyncFile(changed(path, value))).toBe('damaged');
});

test.each([
  [['playlists', 0, 'entries'], entries(LIMITS.playlistEntries)],
  [['playlists', 0, 'name'], '💪'.repeat(LIMITS.playlistNameLength)],
  [['notes', 0, 'text'], '💪'.repeat(LIMITS.noteLength)],
])('%j may be at its limit', (path, value) => {
  const { playlistBases: playlists, notes } = writeSyncFile(readSyncFile(changed(path, value)));
  expect({ playlists, notes }).toHaveProperty(path, value);
});

test('any value in any place gives a refusal, or records that can be sent on unchanged', () => {
  const outcomes = new Set();
  fc.assert(
    fc.property(
      fc.constantFrom(...pathsIn(v1)),
      fc.option(fc.jsonValue(), { nil: undefined }),
      (path, value) => {
        const state = readSyncFile(changed(path, value));
        outcomes.add(typeof state);
        expect(typeof readSyncFile(value)).toBe('string');
        if (typeof state === 'string') return;
        expect(readSyncFile(writeSyncFile(state))).toEqual(state);
        expect(newerIn(readSyncFile(writeSyncFile(state)), state)).toEqual([]);
      },
    ),
    { seed: 8, numRuns: 3000 },
  );
  expect(outcomes).toEqual(new Set(['string', 'object']));
});
