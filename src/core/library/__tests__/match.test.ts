import { aTrack } from '../../../../test/support/records';
import { byId } from '../../../utils/ids';
import { matchesOf } from '../match';

const song = { title: 'No\u00ebl', artist: 'DJ A', durationMs: 200_000 };
const like = (id, fields = {}) => aTrack(song.title, { ...song, id, ...fields });
const matchesIn = (...library) =>
  matchesOf(song, { tracks: byId(library), songNames: new Map() }).map((track) => track.id);

test.each(['Noe\u0308l', 'NOEL', ' noël '])('case 18: composed "Noël" matches %j', (title) => {
  expect(matchesIn(like('a', { title }))).toEqual(['a']);
});

test.each([1, -1])('case 18: 2.000 s apart matches and 2.001 s does not (%i)', (sign) => {
  expect(matchesIn(like('a', { durationMs: 200_000 + sign * 2000 }))).toEqual(['a']);
  expect(matchesIn(like('a', { durationMs: 200_000 + sign * 2001 }))).toEqual([]);
});

test('case 18: equally good matches are all given, and a nearer one wins', () => {
  const tied = [like('short', { durationMs: 199_000 }), like('long', { durationMs: 201_000 })];
  expect(matchesIn(...tied)).toEqual(['short', 'long']);
  expect(matchesIn(...tied, like('exact'))).toEqual(['exact']);
});

test('title and artist must both agree', () => {
  expect(
    matchesIn(like('a', { artist: 'DJ B' }), like('b', { artist: '' }), like('c', { title: 'Noël 2' })),
  ).toEqual([]);
});

test('a track that can play beats one whose file is gone', () => {
  const gone = like('gone', { missing: true });
  expect(matchesIn(gone, like('here', { durationMs: 201_000 }))).toEqual(['here']);
  expect(matchesIn(gone)).toEqual(['gone']);
});
