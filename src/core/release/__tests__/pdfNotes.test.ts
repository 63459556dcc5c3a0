import fc from 'fast-check';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { getDocument } from 'unpdf/pdfjs';
import { DEMO_BOOKLET } from '../../../../dev/release/demoNotes';
import { notesPdf } from '../../../../dev/release/notesPdf';
import { pdfText } from '../../../adapters/common/release/pdfText';
import { UserError } from '../../../utils/errors';
import { runSteps } from '../../analysis/steps';
import { fitNotes } from '../draft/notes/fitNotes';
import { readPdfNotes } from '../notes/pdf/readPdf';

const read = async (pdf) => runSteps(readPdfNotes(await pdfText(getDocument, new Uint8Array(await pdf))));

function drawn(draw) {
  const pdf = new PDFDocument({ margin: 0 });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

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
        notes = fitNotes({ file: { name: 'a.pdf' }, notes: runSteps(readPdfNotes({ pages })) }, []);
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
