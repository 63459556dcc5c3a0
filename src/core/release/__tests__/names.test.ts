import fc from 'fast-check';
import { inCodeOrder } from '../codes';
import { kindOf, stemOf } from '../files/fileNames';
import { readTrackName } from '../files/trackName';
import { releaseIdOf } from '../identity';
import { readReleaseName } from '../files/releaseName';

test.each([
  ['PROGRAM92.mp4', 'PROGRAM', '92'],
  ['PROGRAM_133_PROGRAM133ChoreographyNotes_row_en_app_print.pdf.pdf', 'PROGRAM', '133'],
  ['PROGRAM™ 108', 'PROGRAM', '108'],
  ['Lift Strong - Release 07 (1).zip', 'Lift Strong', '7'],
  ['SH’AKE 41 Masterclass 1080p.mp4', 'SH’AKE', '41'],
  ['FLINT 30 CARDIO', 'FLINT CARDIO', '30'],
  ['THE RIDE 3D 12', 'THE RIDE 3D', '12'],
  ['POWER ROW 12', 'POWER ROW', '12'],
  ['DANCE MIX 3', 'DANCE MIX', '3'],
  ['PUMP 12-20270105T101500Z-001.zip', 'PUMP', '12'],
  ['R30 Release 41', 'R30', '41'],
  ['BARRE Q1 2027', 'BARRE', 'Q1 2027'],
  ['2027-01-12 Tuesday Spin', 'Tuesday Spin', '2027-01-12'],
  ['PUMP 131 12.01.2027', 'PUMP', '131'],
  ['Степ 5', 'Степ', '5'],
  ['LIFT STRONG Summer Nights', 'LIFT STRONG', 'Summer Nights'],
  ['LIFT STRONG™ UNITED', 'LIFT STRONG', 'UNITED'],
  ['PUMP_UNITED_ChoreographyNotes.pdf', 'PUMP', 'UNITED'],
])('%s names a release', (text, program, number) =>
  expect(readReleaseName(stemOf(text))).toEqual({ program, number }),
);

test.each([
  'Music',
  'Disc 2',
  'CD1',
  'IMG_0412',
  'Track 03',
  'New folder (2)',
  'video1',
  'Archive 2',
  '01 Song',
  'Bonus Tracks',
  'Express 45',
  '',
])('“%s” names none', (text) => expect(readReleaseName(text)).toBeNull());

test('a release has one id however it is spelt', () => {
  expect(releaseIdOf({ program: 'Lift Wave™', number: '012' })).toBe(
    releaseIdOf({ program: 'LIFTWAVE', number: '12' }),
  );
});

test.each([
  ['01 Title', '1', 'Title'],
  ['03A - Title', '3A', 'Title'],
  ['3a. Title', '3A', 'Title'],
  ['A03 Title', 'A3', 'Title'],
  ['E5_Long_Title', 'E5', 'Long Title'],
  ['02 H2A Title', 'H2A', 'Title'],
  ['04 7 Rings', '4', '7 Rings'],
  ['05 2U', '5', '2U'],
  ['06 Song A_Song B', '6', 'Song A_Song B'],
  ['1-07 Title', '7', 'Title'],
  ['PUMP92_08_Title', '8', 'Title'],
  ['BP120 Track 1 Title', '1', 'Title'],
  ['(02) Title', '2', 'Title'],
  ['Various - Ride 7 - 10 Title', '10', 'Title'],
  ['Band - 21 Doors', '', 'Band - 21 Doors'],
  ['Track 09', '9', ''],
  ['99 Problems', '', '99 Problems'],
  ['1999', '', '1999'],
])('%s names a track', (stem, code, title) => expect(readTrackName(stem)).toMatchObject({ code, title }));

test('the tag tells a title that begins with a digit from a code', () => {
  expect(readTrackName('7 Rings', '7 rings')).toMatchObject({ code: '', title: '7 Rings' });
  expect(readTrackName('04 B2 Bomber', 'B2 Bomber')).toMatchObject({ code: '4', title: 'B2 Bomber' });
});

test.each(['1A 1B 2 10 E5', '1 2 A3 B3 4 5 B5', '1 5 5B 6', '1 5 6 10 5 6'])('the order %s', (order) => {
  const shuffled = order
    .split(' ')
    .sort()
    .map((code) => ({ code }));
  expect(
    inCodeOrder(shuffled)
      .map(({ code }) => code)
      .join(' '),
  ).toBe(order);
});

test.each([
  '__MACOSX/a/01.mp3',
  'a/._01.mp3',
  '.DS_Store',
  'a\\Thumbs.db',
  'cover.JPG',
  '~$notes.txt',
  '@eaDir/a.mp3/INFO',
  '#recycle/a.mp3',
])('%s is litter', (path) => expect(kindOf(path)).toBe('litter'));

test('a title that begins with dots is not', () => expect(kindOf('...Ready.MP3')).toBe('audio'));

test('fuzz: any name gives a well-formed code, and a program with letters in it', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom('01', 'A', '5', ' ', '_', '-', '.', '™', '(', 'Track', 'PUMP', '.pdf'),
  );
  fc.assert(
    fc.property(fc.array(piece), fc.string(), (pieces, tag) => {
      const stem = stemOf(pieces.join(''));
      expect(readTrackName(stem, tag).code).toMatch(/^([A-Z]?\d\d?[A-Z]?)?$/);
      expect(readReleaseName(stem)?.program ?? 'none').toMatch(/^\p{L}/u);
    }),
    { seed: 13, numRuns: 3000 },
  );
});

test('a read-me is litter, but a song of that name is not', () => {
  expect(['X 1/Read me.txt', 'X 1/Read Me.mp3'].map(kindOf)).toEqual(['litter', 'audio']);
});
