import { tablesWith } from '../../../../test/support/programs';
import { aPlaylist, aTrack } from '../../../../test/support/records';
import { byId } from '../../../utils/ids';
import { entryFor, replaceTrack, withTracks } from '../entries';
import { tablesOf } from '../../sync/tables';
import { visiblePlaylists } from '../assemble';
import { newFormat } from '../formats';
import { resolveEntries } from '../resolve';
import { findPlaylists, indexPlaylists } from '../search';
import { shelvesOf } from '../shelves';
import { summarise } from '../summary';

test('a format’s length counts breaks, and leaves out missing tracks', () => {
  const tracks = ['A', 'B', 'C', 'D'].map((title) => aTrack(title, { durationMs: 600_000 }));
  const tables = {
    playlists: byId([]),
    songChoices: byId([]),
    songNames: byId([]),
    songBpms: byId([]),
    tracks: byId(tracks.slice(0, 3)),
  };
  const summaryOf = (fields) => {
    const playlist = aPlaylist('Short', tracks, { formatMinutes: 30, ...fields });
    return summarise(playlist, resolveEntries(playlist, tables));
  };
  expect(summaryOf({})).toMatchObject({ size: '4 tracks · 30:00', missingCount: 1, overrun: null });
  expect(summaryOf({ betweenMode: 'break' }).overrun).toBe('0:30 over 30 minutes');
});

test('search matches names and song titles, whatever the accents, and keeps archived apart', () => {
  const song = aTrack('Déjà Vu');
  const playlists = [
    aPlaylist('Pump 10', [song]),
    aPlaylist('Pump 9', []),
    aPlaylist('Old pump', [song], { archived: true }),
  ];
  const tables = tablesWith({ playlistBases: playlists, tracks: [song] });
  const index = indexPlaylists(shelvesOf(tables), tables);
  const found = (query, archived = false) =>
    findPlaylists(index, query, archived).map((match) => [match.playlist.name, match.song]);
  expect(found(' PUMP ')).toEqual([
    ['Pump 9', undefined],
    ['Pump 10', undefined],
  ]);
  expect(found('pump deja')).toEqual([['Pump 10', 'Déjà Vu']]);
  expect(found('vu', true)).toEqual([['Old pump', 'Déjà Vu']]);
  expect(found('.*')).toEqual([]);
});

test('a track brings its weight, but never overwrites typed equipment', () => {
  const weightOf = (id) => ({ 'track-Squats': 'Heavy bar', 'track-Lunges': 'Light bar' })[id] ?? '';
  const [entry] = withTracks([], [aTrack('Squats')], weightOf);
  expect(entry.equipment).toBe('Heavy bar');
  const lunges = entryFor(aTrack('Lunges'), weightOf);
  expect(replaceTrack(entry, lunges, 'Heavy bar').equipment).toBe('Light bar');
  expect(replaceTrack({ ...entry, equipment: 'Mat' }, lunges, 'Heavy bar').equipment).toBe('Mat');
});

test('another song keeps the rounds, and nothing that was a place in the old one', () => {
  const intervals = { workSec: 40, restSec: 20, rounds: 3, startMs: 15_000 };
  const [entry, incoming] = withTracks([], [aTrack('Sprint'), aTrack('Climb')], () => '');
  const shaped = { ...entry, intervals, trim: { startMs: 5000, endMs: null }, tempoPercent: 4 };
  expect(replaceTrack(shaped, incoming, '')).toEqual({
    ...incoming,
    id: entry.id,
    intervals: { ...intervals, startMs: 0 },
  });
});

test('a format takes its parent’s tracks by reference, and others as its own', () => {
  const parent = aPlaylist('Full', [aTrack('A')]);
  const entries = withTracks([], [aTrack('A'), aTrack('B')], () => '', parent.entries);
  expect(entries.map((entry) => entry.parentEntryId)).toEqual([parent.entries[0].id, null]);
});

test('an entry plays this device’s file of its song, unless its title names no song', () => {
  const names = [
    ['Squats', 'DJ A'],
    ['Lunges', ''],
    ['Track 02', 'DJ A'],
    ['Track 01', ''],
    ['01 Track 01', ''],
  ];
  const here = names.map(([title, artist]) => aTrack(title, { artist }));
  const playlist = aPlaylist(
    'Synced',
    here.map((track) => ({ ...track, id: `other ${track.id}` })),
  );
  const entries = resolveEntries(playlist, {
    playlists: byId([]),
    tracks: byId(here),
    songChoices: byId([]),
    songNames: byId([]),
    songBpms: byId([]),
  });
  expect(entries.map(({ track }) => track)).toEqual([...here.slice(0, 3), null, null]);
});

test('a format of a format that stands alone follows it, in whatever order they were stored', () => {
  const alone = aPlaylist('Short', [aTrack('A')], { parentId: 'deleted', formatMinutes: 45 });
  const shorter = newFormat(alone, 30, new Set([alone.entries[0].id]));
  const playlists = visiblePlaylists({
    ...tablesOf({ playlistBases: [shorter, alone] }),
    releasePlaylists: byId([]),
  });
  expect(playlists.get(shorter.id)).toEqual(shorter);
});
