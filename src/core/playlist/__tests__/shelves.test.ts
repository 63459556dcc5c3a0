import { releaseRecords, tablesWith, taughtRecords } from '../../../../test/support/programs';
import { aPlaylist } from '../../../../test/support/records';
import { dayOf } from '../../../utils/time';
import { byProgram, programMark } from '../../release/programs';
import { playlistEdit } from '../edits';
import { shelvesOf } from '../shelves';
import { shortlistsOf } from '../shortlist';
import { taughtText } from '../taught';

const namesOf = (playlists) => playlists.map(({ name }) => name);
const on = (day) => ({ updatedAt: `2027-01-0${day}T00:00:00.000Z` });
const withFormats = (name) => [name, `${name} · 45 min`, `${name} · 30 min`];

test('own classes come first, then each program’s releases, newest first, with formats under their class', () => {
  const onAnotherDevice = { playlistBases: releaseRecords('PUMP', 101).releasePlaylists };
  const tables = tablesWith(
    ...[releaseRecords('PUMP', 99), releaseRecords('Pump', 100), releaseRecords('COMBAT', 7)],
    ...[onAnotherDevice, { playlistBases: [aPlaylist('Zen', []), aPlaylist('PUMP 200', [])] }],
  );
  expect(shelvesOf(tables).map(({ program, playlists }) => [program, namesOf(playlists)])).toEqual([
    [null, ['PUMP 200', 'Zen']],
    ['COMBAT', withFormats('COMBAT 7')],
    ['PUMP', ['PUMP 101', 'Pump 100', 'PUMP 99'].flatMap(withFormats)],
  ]);
});

test('a year counts before a quarter, and a name comes last', () => {
  const releases = ['United', 'Q4 2026', 'Q1 2027', 'Q2 2027'].map((number) => ({ program: 'RIDE', number }));
  expect(byProgram(releases)[0].map(({ number }) => number)).toEqual([
    'Q2 2027',
    'Q1 2027',
    'Q4 2026',
    'United',
  ]);
});

test('Recent holds what was taught, then what was edited, and never a release that was only imported', () => {
  const [taught, edited, untouched, newest] = [1, 2, 3, 4].map((number) => releaseRecords('PUMP', number));
  const { recents, newestReleases } = shortlistsOf(
    tablesWith(taught, edited, untouched, newest, taughtRecords([], 400, taught.releasePlaylists[0].id), {
      playlistEdits: [{ ...playlistEdit(edited.releasePlaylists[0].id, { beeps: false }), ...on(2) }],
      playlistBases: [
        aPlaylist('Mine', [], on(1)),
        aPlaylist('Favourite', [], { favourite: true, ...on(3) }),
        aPlaylist('Archived', [], { archived: true, ...on(3) }),
      ],
    }),
  );
  expect([namesOf(recents), namesOf(newestReleases)]).toEqual([['PUMP 1', 'PUMP 2', 'Mine'], ['PUMP 4']]);
});

test('tiles tell programs of a like name apart', () => {
  const programs = ['BODYPUMP', 'BodyCombat', 'BODYPUMP HEAVY', 'RPM', 'Barre'];
  expect(programs.map((each) => programMark(each, programs))).toEqual(['BP', 'BC', 'BPH', 'RPM', 'BARRE']);
});

test.each([
  ['2027-03-10T06:00', 'taught today'],
  ['2027-03-11T06:00', 'taught today'],
  ['2027-03-09T23:30', 'taught yesterday'],
  ['2027-03-04T19:00', 'taught 6 days ago'],
  ['2026-10-01T19:00', 'taught 5 months ago'],
  ['2023-03-01T19:00', 'taught 4 years ago'],
])('on 10 March 2027, %s reads "%s"', (time, text) => {
  expect(taughtText(Date.parse(time), dayOf(Date.parse('2027-03-10T08:00')))).toBe(text);
});
