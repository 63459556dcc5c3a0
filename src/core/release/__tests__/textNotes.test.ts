import fc from 'fast-check';
import { runSteps } from '../../analysis/steps';
import { fitNotes } from '../draft/fitNotes';
import { readTextNotes } from '../notes/text';

/** `songs` are `[title, seconds, artist]`. */
function read(text, songs = [], name = '.txt') {
  const notes = runSteps(readTextNotes(text));
  const known = songs.map(([title, seconds, artist = ''], index) => ({
    code: `${index + 1}`,
    title,
    artist,
    durationMs: seconds * 1000,
    fileName: `${title}.mp3`,
  }));
  const { tracks, remarks } = fitNotes({ file: { name }, notes }, known);
  return {
    ...notes,
    tracks: tracks.map(({ heading, source, ...track }) => track),
    remarks: [...remarks, ...notes.remarks],
  };
}

const NOTES = `TEMPO 8

1. Warm-up - First Light (0:32)
Weight: Light bar
0:00 Set position
0:04 4x8 Deadlift 8x
Chest up

Track 2: Squats
Music: Heavy Weather
0:00 A big breath
0:08 Add

30-minute format: 1, 2
`;

const outline = (text) =>
  read(text).tracks.map(({ slot, lines }) => [slot, ...lines.map((line) => line.text)]);

test('a whole release', () => {
  expect(read(NOTES)).toMatchObject({
    name: { program: 'TEMPO', number: '8' },
    tracks: [
      {
        code: '1',
        slot: 'Warm-up',
        title: 'First Light',
        durationMs: 32_000,
        weight: 'Light bar',
        lines: [
          { printedMs: 0, text: 'Set position' },
          { printedMs: 4000, text: 'Deadlift', counts: '4x8', reps: '8x', detail: 'Chest up' },
        ],
      },
      { code: '2', title: 'Heavy Weather', lines: [{ text: 'A big breath' }, { text: 'Add', detail: '' }] },
    ],
    formats: [{ minutes: 30, items: [{ code: '1' }, { code: '2' }] }],
    remarks: [],
  });
});

test.each([
  ['Windows line ends', (text) => text.replace(/\n/g, '\r\n')],
  ['old Mac line ends', (text) => text.replace(/\n/g, '\r')],
  ['double spacing', (text) => text.replace(/\n/g, '\n\n')],
  ['no blank lines', (text) => text.replace(/\n+/g, '\n')],
  ['indents and trailing spaces', (text) => text.replace(/\n/g, '  \n\t')],
  ['no-break spaces', (text) => text.replace(/ /g, '\u00a0')],
])('%s make no difference', (_, retype) => expect(read(retype(NOTES))).toEqual(read(NOTES)));

test.each([
  '1:05 ',
  '01:05\t',
  '0:01:05 ',
  '[1:05] ',
  '(1:05) ',
  '1.05 ',
  '1:05 - ',
  '1:05: ',
  '1:05,',
  '• 1:05 ',
  '1:05–1:20 ',
  '１：０５　',
])('a time written as “%s”', (time) =>
  expect(read(`${time}2/2 Squat`).tracks[0].lines).toMatchObject([{ printedMs: 65_000, text: '2/2 Squat' }]),
);

test.each([
  ['Squat 4x8', { text: 'Squat', counts: '4x8' }],
  ['Squat (4x8) stay low', { text: 'Squat', counts: '4x8', detail: 'stay low' }],
  ['V1 / Hold on / 4x8 / B / Squat 4cts / 8reps', { part: 'V1', cue: 'Hold on', text: 'Squat', reps: '8x' }],
  ['Bridge', { text: 'Bridge' }],
  ['Bridge pulse 4x8', { text: 'Bridge pulse' }],
  ['V step 2x8', { text: 'V step' }],
  ['Squat / lunge', { text: 'Squat / lunge' }],
  ['3', { text: '3' }],
  ['スクワット <b>', { text: 'スクワット <b>' }],
])('the line “%s”', (words, line) => expect(read(`0:10 ${words}`).tracks[0].lines).toMatchObject([line]));

test('a track begins where the times start again', () => {
  expect(outline('First Light\n0:00 a\n0:50 b\n\nLast Mile\n0:04 c\n0:55 d\n0:00 e')).toEqual([
    ['First Light', 'a', 'b'],
    ['Last Mile', 'c', 'd'],
    ['', 'e'],
  ]);
});

test('a mistyped time starts no track, and is pointed out', () => {
  const { tracks, remarks } = read('0:00 a\n1:20 b\n0:28 c\n1:36 d\n1:7 e');
  expect(tracks).toHaveLength(1);
  expect(remarks).toEqual([
    expect.stringContaining('0:28 is printed after'),
    expect.stringContaining('“1:7 e” does not start with a time'),
  ]);
});

test('fuzz: no timed line is lost, whatever lies between them', () => {
  const junk = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', '1. Warm-up', 'Weight:', 'Music: x', '45 min format', 'Track 3', '4x8', '---'),
  );
  const timed = fc
    .nat(599)
    .map((seconds) => `${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, '0')} Marked`);
  fc.assert(
    fc.property(fc.array(fc.oneof(junk, timed), { maxLength: 30, size: 'max' }), (rows) => {
      const expected = rows.filter((row) => row.endsWith('Marked')).length;
      fc.pre(expected > 0);
      expect(read(rows.join('\n')).tracks.flatMap((track) => track.lines)).toHaveLength(expected);
    }),
    { seed: 12, numRuns: 1000 },
  );
});
