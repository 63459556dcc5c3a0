import fc from 'fast-check';
import { aPlaylist, aTrack, tablesWith } from '../../../../test/support/records';
import { createTrackSearch } from '../search';
import { usersOf } from '../usage';

const titles = (tracks, query, releases = [], order = 'album') =>
  createTrackSearch()(tablesWith({ tracks, releases }), query, order).map(({ title }) => title);
const release = {
  id: 'r',
  program: 'LIFT',
  number: '12',
  tracks: [{ trackId: 'track-Run', slot: 'Squats' }],
};

test('lists by album, then disc and track number, then title, with loose tracks last', () => {
  const inOrder = [
    aTrack('Zed', { album: 'Lift 9', trackNumber: 2 }),
    aTrack('Alpha', { album: 'lift 9', trackNumber: 10 }),
    aTrack('Bonus', { album: 'Lift 9' }),
    aTrack('Again', { album: 'Lift 9', discNumber: 2, trackNumber: 1 }),
    aTrack('Extra', { album: 'Lift 9 Extras', trackNumber: 1 }),
    aTrack('Opener', { album: 'Lift 10', trackNumber: 1 }),
    aTrack('2 Loose'),
    aTrack('10 Loose'),
  ];
  expect(titles([...inOrder].reverse(), '')).toEqual(inOrder.map(({ title }) => title));
});

test('matches every word in title, artist or album, ignoring accents', () => {
  const tracks = [aTrack('Noël', { artist: 'Søren', album: 'Hiver' }), aTrack('夜に駆ける'), aTrack('Run')];
  expect(titles(tracks, ' hiver NOEL soren')).toEqual(['Noël']);
  expect(titles(tracks, '駆け')).toEqual(['夜に駆ける']);
  expect(titles(tracks, 'noel run')).toEqual([]);
  expect(titles(tracks, '.*')).toEqual([]);
});

test("finds a release's track by program, number and slot", () => {
  expect(titles([aTrack('Run'), aTrack('Walk')], 'lift 12 squat', [release])).toEqual(['Run']);
});

test.each([
  ['dont', 'Don’t Stop'],
  ["don't", 'Dont Stop'],
  ['dont', 'Don´t Stop'],
  ['acdc', 'AC/DC Medley'],
  ['dc', 'AC/DC Medley'],
  ['ymca', 'Y.M.C.A.'],
  ['!!!', 'Go!!!'],
])('“%s” finds “%s”', (query, title) => {
  expect(titles([aTrack(title), aTrack('Run')], query)).toEqual([title]);
});

describe('by BPM', () => {
  const tracks = [
    aTrack('Climb', { bpm: 135 }),
    aTrack('Route 128'),
    aTrack('Run', { bpm: 127.8 }),
    aTrack('Walk', { bpm: 100 }),
  ];

  test.each([
    ['128', ['Route 128', 'Run']],
    ['128 BPM', ['Run']],
    ['128bp', ['Run']],
    ['140-125', ['Climb', 'Run']],
    ['100 - 130 bpm walk', ['Walk']],
    ['13', []],
  ])('“%s” finds %j', (query, found) => expect(titles(tracks, query)).toEqual(found));

  test('a release’s number is not taken for one', () => {
    expect(titles(tracks, 'lift 100', [{ ...release, number: '100' }])).toEqual(['Run']);
  });

  test('sorts from slow to fast, with the unknown last', () => {
    expect(titles(tracks, '', [], 'bpm')).toEqual(['Walk', 'Run', 'Climb', 'Route 128']);
  });
});

test('after any changes it gives what a new search gives', () => {
  const change = fc.tuple(fc.nat(8), fc.option(fc.string({ maxLength: 3 })), fc.constantFrom('', 'a', 'b 2'));
  fc.assert(
    fc.property(fc.array(fc.array(change)), (writes) => {
      const search = createTrackSearch();
      const tables = tablesWith();
      for (const changes of writes) {
        tables.tracks = new Map(tables.tracks);
        for (const [id, title, album] of changes) {
          if (title === null) tables.tracks.delete(id);
          else tables.tracks.set(id, aTrack(title, { id, album }));
        }
        for (const query of ['b', 'b 2', 'a', '', 'b']) {
          expect(search(tables, query)).toEqual(createTrackSearch()(tables, query));
        }
      }
    }),
    { seed: 8 },
  );
});

test('names the playlists and releases that hold a track', () => {
  const [run, walk] = [aTrack('Run'), aTrack('Walk')];
  const playlists = [aPlaylist('Tue', [run, walk]), aPlaylist('Wed', [walk])];
  const tables = tablesWith({ tracks: [run, walk], playlists, releases: [release] });
  expect(usersOf([run.id], tables)).toEqual({ playlists: ['Tue'], releases: ['LIFT 12'] });
});
