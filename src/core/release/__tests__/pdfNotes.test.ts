import fc from 'fast-check';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { getDocument } from 'unpdf/pdfjs';
import { DEMO_BOOKLET } from '../../../../dev/release/demoNotes';
import { notesPdf } from '../../../../dev/release/notesPdf';
import { pdfText } from '../../../adapters/common/release/pdfText';
import { UserError } from '../../../utils/errors';
import { readPdfNotes } from '../notes/pdf';

const read = async (pdf) => readPdfNotes(await pdfText(getDocument, new Uint8Array(await pdf)));

function drawn(draw) {
  const pdf = new PDFDocument({ margin: 0 });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

/** Pages from rows of `[y, { x: text }]`, in 10-point type. */
const typeset = (...pages) =>
  readPdfNotes({
    pages: pages.map((rows) => ({
      width: 600,
      runs: rows.flatMap(([y, cells, size = 10]) =>
        Object.entries(cells).map(([x, text]) => ({
          text,
          x: Number(x),
          y,
          width: text.length * size * 0.45,
          size,
          font: '',
        })),
      ),
    })),
  });
const HEADER = [
  [40, { 40: '03A. CHEST' }, 20],
  [60, { 40: 'MUSIC 7 Rings 3:10 mins' }],
];
const linesOf = (...rows) => typeset([...HEADER, ...rows]).tracks[0].lines;

const pick = (...values) => fc.constantFrom(...values);
const aLine = fc.record({
  printedMs: fc.integer({ min: 2, max: 14 }),
  text: pick(
    'Add',
    '2/2 Squat',
    'Step Touch L/R',
    'Combo 1',
    'V Step',
    'Clean & Press',
    'Double Knee Lift with Overhead Reach',
  ),
  part: pick('Intro', 'V1', 'PC', 'C', 'QC', 'Br', 'B up', 'Instr', 'Ref', 'Outro', ''),
  cue: pick(
    '(Heavy beat)',
    '_ Run with it',
    'Café lights',
    'C’mon',
    'And we danced all through the night',
    '',
  ),
  counts: pick('4x8', '16x8', '1½x8', '½x8', '30s'),
  reps: pick('8x', '3½x', '16x'),
  detail: pick('last set', '4 more', 'Brace your core, lift the chest and keep breathing', ''),
});
const SLOTS = [
  ['1A', 'Warm-up'],
  ['1B', 'Warm-up'],
  ['2', 'Squats'],
  ['5', 'Triceps/Biceps'],
  ['10', 'Cooldown'],
  ['5', 'Bonus triceps'],
  ['E5', 'Arms'],
];
const TITLES = [
  '7 Rings',
  'Song A_Song B',
  'Music Sounds Better (Club Mix)',
  'Noël',
  '1999',
  'Set 1',
  'Time',
];
const aBooklet = fc
  .array(fc.array(aLine, { minLength: 2, maxLength: 40, size: 'max' }), { minLength: 7, maxLength: 7 })
  .map((pages) => ({
    name: 'LIFT STRONG 108',
    formats: [
      { minutes: 45, tracks: [0, 1, 2, 6] },
      { minutes: 45, tracks: [0, 1, 3] },
      { minutes: 30, tracks: [0, 2] },
    ],
    tracks: pages.map((lines, index) => {
      let seconds = -2;
      return {
        code: SLOTS[index][0],
        slot: SLOTS[index][1],
        title: TITLES[index],
        artist: index % 2 ? '2 Unlimited Waves' : 'Zoë & The Sines',
        durationMs: 580_000 + index * 1000,
        weight: ['Regulars: 2 to 3 x warm-up weight; New people: 1 light plate', '', '2 medium plates'][
          index % 3
        ],
        focus:
          'Help the room hold its timing through the last set, and coach the range of every single repetition.',
        lines: lines.map((line) => ({ ...line, printedMs: (seconds += line.printedMs) * 1000 })),
      };
    }),
  }));

test.each(['table', 'columns'])('notes printed as %s are read back whole', (layout) =>
  fc.assert(
    fc.asyncProperty(aBooklet, async (booklet) => {
      expect(await read(notesPdf(booklet, layout))).toEqual({
        name: { program: 'LIFT STRONG', number: '108' },
        tracks: booklet.tracks,
        formats: booklet.formats.map(({ minutes, tracks }) => ({
          minutes,
          items: tracks.map((at) => ({ code: SLOTS[at][0], name: SLOTS[at][1] })),
        })),
        remarks: [],
      });
    }),
    { seed: 4, numRuns: 8, endOnFailure: true },
  ),
);

test('a release can have a name in place of a number', async () => {
  const { name } = await read(notesPdf({ ...DEMO_BOOKLET, name: 'TEMPO UNITED' }, 'columns'));
  expect(name).toEqual({ program: 'TEMPO', number: 'UNITED' });
});

test('moves run on over untimed lines, and into the next column', () => {
  const lines = linesOf(
    [100, { 40: '0:05 Intro /', 320: '2x8 B Lunge 4cts 4reps' }],
    [112, { 40: '4x8 A Set up and', 320: '0:31 C / _ Hold on' }],
    [124, { 40: 'shoulder roll 32cts', 320: '8x8 A1 7½x Pulse' }],
    [136, { 40: '0:19 V1 / I was', 320: 'Knees out' }],
    [148, { 40: '2x8 A Squat 4cts 4reps' }],
  );
  expect(lines).toMatchObject([
    { printedMs: 5000, part: 'Intro', cue: '', counts: '4x8', text: 'Set up and shoulder roll' },
    { printedMs: 19_000, cue: 'I was', counts: '2x8 + 2x8', text: 'Squat + Lunge' },
    { printedMs: 31_000, part: 'C', text: 'Pulse', reps: '7½x', detail: 'Knees out' },
  ]);
});

test('a table whose cells sit in the middle of their row', () => {
  const lines = linesOf(
    [100, { 40: 'MUSIC', 280: 'SEQUENCE/EXERCISE', 460: 'CTS', 500: 'REPS' }],
    [118, { 305: 'Squat' }],
    [124, { 40: '0:00', 90: 'Intro /', 245: '4x8', 280: 'A', 460: '4', 500: '8x' }],
    [130, { 305: 'chest up' }],
    [148, { 305: 'Lunge' }],
    [160, { 40: '0:16', 90: 'V1 /', 245: '2x8', 280: 'B', 305: 'long step', 460: '4', 500: '4' }],
    [172, { 305: 'knee down' }],
  );
  expect(lines).toMatchObject([
    { text: 'Squat', counts: '4x8', reps: '8x', detail: 'chest up' },
    { text: 'Lunge', counts: '2x8', reps: '4x', detail: 'long step\nknee down' },
  ]);
});

test('cells that touch are cut apart where the other rows have a column', () => {
  const lines = linesOf(
    [100, { 40: '0:00', 90: 'V1', 140: '4x8', 200: 'Add', 250: '4', 280: '8x' }],
    [120, { 40: '0:16', 90: 'C', 140: '4x8', 200: 'Back Lunge 4', 280: '8x' }],
    [140, { 40: '0:32', 90: 'C', 140: '4x8', 200: 'Combo 1', 250: '4', 280: '8x' }],
  );
  expect(lines.map(({ text }) => text)).toEqual(['Add', 'Back Lunge', 'Combo 1']);
});

test('two tracks can share a page of columns', () => {
  const columns = (y, left, right) => [
    [y, { 40: '0:00 / V1', 320: '0:16 / C' }],
    [y + 12, { 40: `4x8 / A / ${left}`, 320: `4x8 / B / ${right}` }],
  ];
  const { tracks } = typeset([
    ...HEADER,
    ...columns(100, 'Press', 'Fly'),
    [150, { 40: '04. BACK' }, 20],
    [170, { 40: 'MUSIC Other 2:00 mins' }],
    ...columns(200, 'Row', 'Clean'),
  ]);
  expect(tracks.map(({ lines }) => lines.map(({ text }) => text))).toEqual([
    ['Press', 'Fly'],
    ['Row', 'Clean'],
  ]);
});

test('headings in spaced capitals', () => {
  const { tracks } = typeset([
    [40, { 40: '0 2 . S Q U AT S' }, 20],
    [60, { 40: 'W E I G H T S E L E C T I O N' }],
    [72, { 40: 'Heavy bar' }],
    [100, { 40: '0:00 / V1' }],
    [112, { 40: '4x8 / A / Squat' }],
  ]);
  expect(tracks).toMatchObject([{ code: '2', slot: 'Squats', weight: 'Heavy bar' }]);
});

test('cycling and interval tables', () => {
  const cycling = linesOf(
    [100, { 40: 'TIME', 80: 'PART', 140: 'COUNTS', 200: 'PACE', 240: 'RES', 290: 'EXERCISE' }],
    [120, { 40: '0:04', 80: 'V1', 140: '8x8', 200: '3/4', 240: 'MOD', 290: 'Standing Climb' }],
  );
  expect(cycling).toMatchObject([{ text: 'Standing Climb', counts: '8x8', detail: '3/4\nMOD' }]);
  const intervals = linesOf(
    [100, { 40: 'TIME', 100: 'EXERCISE', 260: 'WORK', 320: 'SETS' }],
    [120, { 40: '0:10', 100: 'Burpee', 260: '30 secs', 320: '3 sets' }],
  );
  expect(intervals).toMatchObject([{ text: 'Burpee', counts: '30s', detail: '3 sets' }]);
});

test('an example in the glossary is left out, and said to be', () => {
  const example = [
    [100, { 40: '0:05 / V1 / cue' }],
    [112, { 40: '4x8 / A / Move' }],
  ];
  const { tracks, remarks } = typeset([[40, { 40: 'GLOSSARY' }, 20], ...example], [...HEADER, ...example]);
  expect(tracks).toMatchObject([{ code: '3A', slot: 'Chest', title: '7 Rings' }]);
  expect(remarks).toEqual([expect.stringContaining('1 timed line')]);
});

test.each([
  ['a scan', () => drawn((pdf) => pdf.rect(40, 40, 500, 700).fill().text('Scanned', 40, 750)), /is a scan/],
  [
    'a locked file',
    () => notesPdf(DEMO_BOOKLET, 'table', { userPassword: 'secret' }),
    /locked with a password/,
  ],
  [
    'a timetable',
    () => drawn((pdf) => pdf.text('Studio timetable for the spring\n9:30 Step\n10:45 Yoga')),
    /layout is unknown/,
  ],
  ['a file cut short', async () => (await notesPdf(DEMO_BOOKLET, 'table')).subarray(0, 900), /damaged/],
  ['an empty file', () => Buffer.alloc(0), /damaged/],
  [
    '201 pages',
    () => drawn((pdf) => Array.from({ length: 200 }, () => pdf.addPage())),
    /more than 200 pages/,
  ],
])('%s is named as such', (_, make, message) => expect(read(make())).rejects.toThrow(message));

test('a PDF that only forbids copying is read', async () => {
  expect((await read(notesPdf(DEMO_BOOKLET, 'table', { ownerPassword: 'secret' }))).tracks).toHaveLength(4);
});

test('fuzz: any arrangement of text gives notes in order, or a clear refusal', () => {
  const words = pick(
    '0:05',
    '1:10 / V1',
    '4x8',
    'A',
    'Squat',
    'MUSIC Song 3:12 mins',
    '01. WARM-UP',
    'WEIGHT SELECTION',
    '45-MINUTE FORMAT',
    'Track 1',
    '01 Song (3:12)',
    'X 1 © 2027',
    'EXERCISE',
    'REPS',
    '8x',
    '/',
  );
  const run = fc.record({
    text: fc.oneof({ arbitrary: words, weight: 8 }, { arbitrary: fc.string({ unit: 'binary' }), weight: 1 }),
    x: fc.nat(12).map((step) => step * 50),
    y: fc.nat(16).map((step) => step * 6),
    width: fc.nat(80),
    size: pick(0, 10, 10, 10, 20),
    font: pick('a', 'b'),
  });
  const page = fc.record({ width: pick(0, 600, 600), runs: fc.array(run, { maxLength: 40, size: 'max' }) });
  fc.assert(
    fc.property(fc.array(page, { maxLength: 3 }), (pages) => {
      let notes;
      try {
        notes = readPdfNotes({ pages });
      } catch (error) {
        if (error instanceof UserError) return;
        throw error;
      }
      for (const { lines } of notes.tracks) {
        lines.forEach((line, index) =>
          expect(line.printedMs).toBeGreaterThanOrEqual(lines[index - 1]?.printedMs ?? 0),
        );
      }
    }),
    { seed: 11, numRuns: 1500 },
  );
});
