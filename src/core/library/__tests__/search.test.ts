import fc from 'fast-check';
import { aPlaylist, aTrack } from '../../../../test/support/records';
import { createTrackSearch } from '../search';
import { usersOf } from '../usage';

const table = (records) => new Map(records.map((record) => [record.id, record]));
const titles = (tracks, query, releases = []) =>
  createTrackSearch()({ tracks: table(tracks), releases: table(releases) }, query).map(({ title }) => title);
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

test('after any changes it gives what a new search gives', () => {
  const change = fc.tuple(fc.nat(8), fc.option(fc.string({ maxLength: 3 })), fc.constantFrom('', 'a', 'b 2'));
  fc.assert(
    fc.property(fc.array(fc.array(change)), (writes) => {
      const search = createTrackSearch();
      const tables = { tracks: new Map(), releases: new Map() };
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
  const tables = {
    tracks: table([run, walk]),
    songNames: table([]),
    songBpms: table([]),
    playlists: table([aPlaylist('Tue', [run, walk]), aPlaylist('Wed', [walk])]),
    releases: table([release]),
  };
  expect(usersOf([run.id], tables)).toEqual({ playlists: ['Tue'], releases: ['LIFT 12'] });
});
