import fc from 'fast-check';
import { aBundle, fullBundle, minimalBundle } from '../../../../test/support/bundles';
import { aPlaylist, aTrack, tablesWith } from '../../../../test/support/records';
import { LIMITS } from '../../../types/limits';
import { newPlaylist, referenceTo } from '../../playlist/create';
import { entryFor, replaceTrack } from '../../playlist/entries';
import { resolveEntries } from '../../playlist/resolve';
import { readBundle } from '../bundle';
import { toBundle, toPlaylist } from '../convert';
import { anyBundle, damaged, orRefusal, SEEDED } from './arbitraries';

const read = (value) => readBundle(JSON.stringify(value));
const bundleOf = (playlist, lists) => toBundle(playlist, resolveEntries(playlist, tablesWith(lists)), 0);
const unmatched = (bundle) =>
  toPlaylist(
    bundle,
    bundle.playlist.entries.map(() => null),
  );
const [run] = minimalBundle.playlist.entries;

test('the minimal bundle is accepted as it stands, and gets the usual settings', () => {
  expect(read(minimalBundle)).toStrictEqual(minimalBundle);
  expect(unmatched(read(minimalBundle))).toMatchObject({
    betweenMode: 'continue',
    breakSec: 15,
    entries: [{ ...run, trackId: null, equipment: '', transition: null }],
  });
});

test('a bundle of version 1 opens with all that it holds', () => {
  expect(bundleOf(unmatched(read(fullBundle))).playlist).toEqual(fullBundle.playlist);
});

test('a format keeps its minutes', () => {
  const format = aPlaylist('Pump 30', [aTrack('Run')], { formatMinutes: 30 });
  expect(unmatched(bundleOf(format))).toMatchObject({ formatMinutes: 30, parentId: null });
});

test('trims, tempo and intervals travel, and even loudness does not', () => {
  const playlist = aPlaylist('Ride', [aTrack('Run')], { classBpm: 128, evenLoudness: true });
  const shape = {
    trim: { startMs: 15_000, endMs: 90_500 },
    tempoPercent: -4,
    intervals: { workSec: 20, restSec: 10, rounds: 2, startMs: 20_000 },
  };
  Object.assign(playlist.entries[0], shape);
  const received = unmatched(bundleOf(playlist));
  expect(received).toMatchObject({ classBpm: 128, entries: [shape] });
  expect(received.evenLoudness).toBeUndefined();
});

test('a song whose BPM the sender typed is sent with the tempo that it plays at', () => {
  const tracks = [
    aTrack('Found', { bpm: 120, beatIsSure: true }),
    aTrack('In doubt', { bpm: 90, beatIsSure: false }),
    aTrack('Misheard', { bpm: 120, beatIsSure: true }),
    aTrack('Confirmed', { bpm: 120, beatIsSure: true }),
  ];
  const songBpms = [123, 90, 120].map((bpm, index) => ({
    ...tracks[index + 1],
    trackId: tracks[index + 1].id,
    bpm,
  }));
  const { entries } = bundleOf(aPlaylist('Ride', tracks, { classBpm: 128 }), { tracks, songBpms }).playlist;
  expect(entries.map(({ tempoPercent }) => tempoPercent)).toEqual([undefined, 4.07, 0, undefined]);
});

test('a missing song keeps its shape when a file of its length replaces it, and not for any other', () => {
  const shape = {
    trim: { startMs: 15_000, endMs: 214_900 },
    tempoPercent: -4,
    intervals: { workSec: 20, restSec: 10, rounds: 2, startMs: 20_000 },
  };
  const [missing] = unmatched(aBundle({ entries: [{ ...run, ...shape }] })).entries;
  const replaced = (entry, durationMs) =>
    replaceTrack(
      entry,
      entryFor(aTrack('Run (feat. B)', { durationMs }), () => ''),
      '',
    );
  expect(replaced(missing, 216_000)).toMatchObject(shape);
  expect(replaced(missing, 213_500).trim).toEqual({ startMs: 15_000, endMs: null });
  expect(replaced(missing, 218_000).trim).toBeUndefined();
  expect(replaced({ ...missing, trackId: 'found' }, 216_000).trim).toBeUndefined();
});

test('notes, paths and ids stay behind', () => {
  const track = aTrack('Run', { id: 'secret-id', fileUri: 'secret/path', fileName: 'secret.mp3' });
  const playlist = aPlaylist('Pump', [track], { id: 'secret-playlist' });
  Object.assign(playlist.entries[0], { id: 'secret-entry', note: 'secret note', equipment: 'Bar' });
  const bundle = bundleOf(playlist, { tracks: [track] });
  expect(bundle.playlist.entries).toEqual([
    { title: 'Run', artist: '', durationMs: 240_000, equipment: 'Bar' },
  ]);
  expect(JSON.stringify(bundle)).not.toContain('secret');
});

test('a sender cannot set ids, notes or anything else unknown', () => {
  const entries = [{ ...run, id: 'x', trackId: 'x', note: 'x' }];
  expect(read({ ...aBundle({ id: 'x', archived: true, entries }), extra: 1 })).toStrictEqual(minimalBundle);
});

test('a format travels with what it takes from its parent', () => {
  const parent = aPlaylist('Pump', [aTrack('Run'), aTrack('Lift')]);
  const format = newPlaylist({
    name: 'Pump 30',
    parentId: parent.id,
    entries: [referenceTo(parent.entries[1])],
  });
  const own = { equipment: 'Bench', trim: { startMs: 5000, endMs: null }, tempoPercent: 3 };
  Object.assign(parent.entries[1], own);
  expect(bundleOf(format, { playlists: [parent] }).playlist.entries).toMatchObject([
    { title: 'Lift', ...own },
  ]);
});

test.each([
  ['a newer version', { version: 2, lists: [] }, /newer version/],
  ['no playlist', { version: 1 }, /playlist/],
  ['null', null, /cannot be used/],
  ['a blank name', aBundle({ name: '  ' }), /1 to 60 characters/],
  ['a long name', aBundle({ name: 'x'.repeat(61) }), /1 to 60 characters/],
  ['201 tracks', aBundle({ entries: Array(201).fill(run) }), /more than 200 tracks/],
  ['a long title', aBundle({ entries: [{ ...run, title: 'x'.repeat(2001) }] }), /title: more than 2000/],
  ['a negative length', aBundle({ entries: [{ ...run, durationMs: -1 }] }), /durationMs/],
  ['a backwards trim', aBundle({ entries: [{ ...run, trim: { startMs: 9000, endMs: 5000 } }] }), /trim/],
  ['a tempo of 16 %', aBundle({ entries: [{ ...run, tempoPercent: 16 }] }), /tempoPercent/],
  ['a break of 121 s', aBundle({ breakSec: 121 }), /breakSec/],
])('%s is refused, with the cause', (_, value, message) => {
  expect(() => read(value)).toThrow(message);
});

test('the limits themselves are allowed, and size is counted in bytes', () => {
  expect(
    read(aBundle({ name: '🏋'.repeat(60), entries: Array(200).fill(run) })).playlist.entries,
  ).toHaveLength(200);
  const json = JSON.stringify(minimalBundle);
  expect(readBundle(json.padEnd(LIMITS.bundleBytes))).toEqual(minimalBundle);
  expect(() => readBundle(json.replace('Run', 'Rün').padEnd(LIMITS.bundleBytes))).toThrow('256 KB');
});

test('fuzz: a sound bundle reads back the same', () => {
  fc.assert(
    fc.property(anyBundle, (bundle) => void expect(read(bundle)).toEqual(bundle)),
    SEEDED,
  );
});

test('fuzz: a damaged bundle is refused, or is sound enough to pass on', () => {
  const check = (json) => {
    const bundle = orRefusal(() => readBundle(json));
    if (bundle) expect(bundleOf(unmatched(bundle)).playlist.name).toBe(bundle.playlist.name);
  };
  fc.assert(fc.property(fc.oneof(damaged(JSON.stringify(fullBundle)), fc.json()), check), {
    ...SEEDED,
    numRuns: 2000,
  });
});
