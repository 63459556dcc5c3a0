import { runSteps } from '../../analysis/steps';
import { readPdfNotes } from '../notes/pdf/readPdf';

/** Pages from rows of `[y, { x: text }]`, in 10-point type. */
const typeset = (...pages) =>
  runSteps(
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
    }),
  );
const HEADER = [
  [40, { 40: '03A. CHEST' }, 20],
  [60, { 40: 'MUSIC 7 Rings 3:10 mins' }],
];
const linesOf = (...rows) => typeset([...HEADER, ...rows]).tracks[0].lines;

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

const ENTRY = [
  [150, { 40: '0:00 / V1' }],
  [162, { 40: '4x8 / A / Squat' }],
];

test.each([
  ['in a paragraph', [{ 40: 'MUSIC Long Way' }, { 40: 'Home 3:10' }, { 40: 'mins' }]],
  ['under its label', [{ 40: 'MUSIC' }, { 40: 'Long Way Home' }, { 40: '3:10 mins' }]],
  [
    'in three cells',
    [
      { 40: 'MUSIC', 110: 'Long Way', 200: '3:10' },
      { 110: 'Home', 200: 'mins' },
    ],
  ],
])('a header whose song wraps %s, as its labels do', (_, song) => {
  const { tracks } = typeset([
    HEADER[0],
    ...song.map((cells, line) => [60 + 12 * line, cells]),
    [100, { 40: 'WEIGHT', 110: 'Heavy bar and' }],
    [112, { 40: 'SELECTION', 110: 'one plate' }],
    ...ENTRY,
  ]);
  expect(tracks).toMatchObject([
    {
      title: 'Long Way Home',
      durationMs: 190_000,
      weight: 'Heavy bar and one plate',
      lines: [{ text: 'Squat' }],
    },
  ]);
});

test('a paragraph keeps clear of one that starts higher up beside it', () => {
  const { tracks } = typeset([
    ...HEADER,
    [72, { 200: 'WEIGHT SELECTION' }],
    [84, { 40: 'TRACK FOCUS', 200: 'Heavy bar' }],
    [96, { 40: 'Timing' }],
    ...ENTRY,
  ]);
  expect(tracks).toMatchObject([{ focus: 'Timing', weight: 'Heavy bar' }]);
});

test('a header in the first column takes nothing from the second', () => {
  const { tracks } = typeset([...HEADER, [40, { 320: 'Knees out' }], [80, { 320: '0:16 / C' }], ...ENTRY]);
  expect(tracks).toMatchObject([{ slot: 'Chest', lines: [{ detail: 'Knees out' }, { part: 'C' }] }]);
});

test('a move with its reps first wraps in a column', () => {
  const lines = linesOf(
    ENTRY[0],
    [162, { 40: '4x8 / A / 3½x Bottom Half Squat with a slow rise on the' }],
    [174, { 40: 'last rep' }],
    [186, { 40: 'chest up' }],
  );
  expect(lines).toMatchObject([
    { text: 'Bottom Half Squat with a slow rise on the last rep', detail: 'chest up' },
  ]);
});

test('a centred table, with a block’s name between two rows', () => {
  const lines = linesOf(
    [100, { 100: '0:00', 140: 'V1', 240: '4x8', 330: 'Squat', 390: '4', 420: '8x' }],
    [109, { 40: 'SET 1' }],
    [118, { 305: 'Bottom Half Squat' }],
    [130, { 100: '0:16', 140: 'C', 240: '4x8', 307: 'with a slow rise', 390: '4', 420: '8x' }],
    [142, { 320: 'to the top' }],
  );
  expect(lines.map(({ text }) => text)).toEqual(['Squat', 'Bottom Half Squat with a slow rise to the top']);
});

test('a short move with its coaching indented past it', () => {
  const lines = linesOf(
    [100, { 40: 'MUSIC', 200: 'SEQUENCE/EXERCISE', 400: 'REPS' }],
    [120, { 40: '0:00', 90: 'Hold on', 160: '4x8', 200: 'Jab', 400: '8x' }],
    [132, { 220: 'guard up' }],
  );
  expect(lines).toMatchObject([{ text: 'Jab', cue: 'Hold on', detail: 'guard up' }]);
});

test('coaching in a row of its own is detail', () => {
  const lines = linesOf(
    [100, { 40: '0:00', 90: 'V1', 140: '4x8', 200: 'Squat' }],
    [118, { 40: 'Lift the chest' }],
  );
  expect(lines).toMatchObject([{ text: 'Squat', cue: '', detail: 'Lift the chest' }]);
});

test('an interval table with a centred heading, and seconds that wrap', () => {
  const lines = linesOf(
    [100, { 40: 'TIME', 220: 'EXERCISE', 400: 'WORK', 450: 'REST', 500: 'SETS' }],
    [118, { 400: '20', 450: '10' }],
    [124, { 40: '0:10', 90: 'Burpee', 500: '3' }],
    [130, { 400: 'secs', 450: 'secs' }],
  );
  expect(lines).toMatchObject([{ text: 'Burpee', counts: '20s', detail: '10 secs' }]);
});

test('a large number on the music page is not confused with a title’s digits', () => {
  const musicPage = [
    [100, { 80: '7 Rings (3:10)' }],
    [110, { 40: '03A' }, 20],
    [112, { 80: 'The Sines' }],
  ];
  expect(typeset(musicPage, [...HEADER, ...ENTRY]).tracks).toMatchObject([
    { title: '7 Rings', artist: 'The Sines' },
  ]);
});

const column = (...texts) => texts.map((text, index) => [100 + 12 * index, { 40: text }]);

test.each([
  [['4x8 / A / Jab x2 4cts', 'Cross 4cts / 4reps'], { text: 'Jab x2 + Cross', reps: '4x' }],
  [
    [
      '8x8 / Front Stance',
      'Jab 2cts',
      'Hook 2cts',
      'Step Forward On The Left With',
      'Knee 4cts / 8reps',
      'Stay light',
    ],
    {
      text: 'Front Stance: Jab + Hook + Step Forward On The Left With Knee',
      reps: '8x',
      detail: 'Stay light',
    },
  ],
  [['2x8 / Jab 8cts', 'Hook 8cts'], { text: 'Jab + Hook' }],
  [
    ['2x8 / Mountain', 'Feet together, eyes closed 16cts'],
    { text: 'Mountain', detail: 'Feet together, eyes closed' },
  ],
  [
    ['4x8 / A / 2x Cloud Hands', 'Inhale – Rise and let the', 'arms float 8cts', 'Exhale – Sink 8cts'],
    { text: 'Cloud Hands', reps: '2x', detail: 'Inhale – Rise and let the\narms float\nExhale – Sink' },
  ],
  [
    ['4x8 / Roll Down', 'Chin to chest 8cts', 'Stack the spine 8cts / 2reps'],
    { text: 'Roll Down', reps: '2x' },
  ],
  [
    ['4x8 / B / 2x Repeat Half Moon With A', 'Slow Turn 16cts'],
    { text: 'Repeat Half Moon With A Slow Turn' },
  ],
])('the rows %j', (rows, line) => expect(linesOf(...column('0:08 /', ...rows))).toMatchObject([line]));

test('a combination in a table', () => {
  const lines = linesOf(
    [100, { 40: '0:00', 90: 'V1', 140: '4x8', 200: 'Jab x2', 400: '4' }],
    [112, { 200: 'Cross', 400: '4', 450: '4x' }],
  );
  expect(lines).toMatchObject([{ text: 'Jab x2 + Cross', reps: '4x' }]);
});

test('a label that we do not know ends the weight, and is said to be left out', () => {
  const { tracks, remarks } = typeset([
    ...HEADER,
    ...column('WEIGHT SELECTION', 'Heavy bar', 'ENERGY', 'Fierce'),
    ...ENTRY,
  ]);
  expect([tracks[0].weight, remarks]).toEqual(['Heavy bar', [expect.stringContaining('“ENERGY”')]]);
});

test('the lengths in a list of songs are no timed lines', () => {
  const list = [
    [100, { 40: '3A', 80: '7 Rings', 250: 'The Sines', 450: '3:10' }],
    [130, { 40: '4', 80: 'Other', 250: 'The Waves', 450: '0:40' }],
  ];
  expect(typeset([...HEADER, ...ENTRY], list).tracks).toMatchObject([{ lines: [{ text: 'Squat' }] }]);
});

test('the music page marks a bonus over a number that is centred beside two songs', () => {
  const songs = [
    'Opener (2:00)',
    'The Waves',
    '',
    '7 (1:10)',
    'The Sines',
    'Written by: X',
    'Rings (2:00)',
    'The Sines',
  ];
  const page = [
    ...songs.map((text, index) => [100 + 12 * index, { 90: text }]),
    [108, { 40: '01' }, 16],
    [146, { 40: 'BONUS' }, 7],
    [164, { 40: '03A' }, 16],
  ];
  expect(typeset(page, [...HEADER, ...ENTRY]).tracks.map(({ title, bonus }) => [title, bonus])).toEqual([
    ['Opener', undefined],
    ['7 Rings', true],
  ]);
});

test.each([0, 6])('a table with a row for each song, whose titles stand %d points lower', (lower) => {
  const song = (y, number, title) => [
    [y + lower, { 40: number, 70: title, 200: '2:10', 250: '80' }],
    [y, { 300: '0:20 Sit' }],
    [y + 12, { 300: '0:50 Stand, 1:10 Sprint' }],
  ];
  const { tracks } = typeset([
    [80, { 40: '#', 70: 'Song', 300: 'Cues' }],
    ...song(100, '1', 'Tin Roof'),
    ...song(135, '2', 'Far Out'),
  ]);
  const lines = ['Sit', 'Stand', 'Sprint'].map((text) => ({ text }));
  expect(tracks).toMatchObject([
    { code: '1', slot: 'Tin Roof', durationMs: 130_000, lines },
    { code: '2', slot: 'Far Out', lines },
  ]);
});

test('combinations whose time and counts are centred beside their rows', () => {
  const lines = linesOf(
    [100, { 40: 'TIME', 200: 'EXERCISE', 400: 'CTS', 450: 'REPS' }],
    ...['Jab', 'Cross', 'Knee', 'Hop', 'Kick', 'Step'].map((move, index) => [
      120 + 20 * index,
      { 200: move, 400: '4', ...(index % 4 === 1 && { 450: '2x' }) },
    ]),
    [130, { 40: '0:00', 90: 'V1', 140: '2x8' }],
    [190, { 40: '0:08', 90: 'C', 140: '4x8' }],
  );
  expect(lines.map(({ text, reps }) => `${text} ${reps}`)).toEqual([
    'Jab + Cross 2x',
    'Knee + Hop + Kick + Step 2x',
  ]);
});

test.each([
  [['2x *Half Moon Into', '*Star Pose* 16cts'], 'Half Moon Into Star Pose'],
  [['2x *Half Moon', '*Balance', '*Hold* – Stay long 16cts'], 'Half Moon Balance'],
  [['*Wide Stance Squat With', '*Reach* 8cts / 4reps'], 'Wide Stance Squat With Reach'],
  [['*Jab* 4cts', '*Stepping Cross With', '*Hook* 4cts / 4reps'], 'Jab + Stepping Cross With Hook'],
  [['*Tree', 'Return to *Mountain* 32cts'], 'Tree'],
])('a name in bold goes on in the next bold row, however early it wraps: %j', ([first, ...rest], text) => {
  const rows = [
    'MUSIC Low Sun 3:10 mins',
    '0:05 / Intro / The longest row of the column by far',
    `4x8 / A / ${first}`,
    ...rest,
  ];
  const runs = rows.flatMap((row, line) =>
    row.split('*').map((piece, index, pieces) => ({
      text: piece,
      x: 40 + pieces.slice(0, index).join('').length * 4.5,
      y: 60 + line * 12,
      width: piece.length * 4.5,
      size: 10,
      font: index % 2 ? 'bold' : 'plain',
    })),
  );
  expect(runSteps(readPdfNotes({ pages: [{ width: 600, runs }] })).tracks[0].lines).toMatchObject([{ text }]);
});

test.each([
  ['on its first row', (y, title) => [y, { 40: title }]],
  ['centred beside its rows', (y, title) => [y + 8, { 40: title }]],
  ['on a row of its own', (y, title) => [y - 16, { 200: title }]],
])('a table with a row for each cue, and each song %s', (_, song) => {
  const rows = (y, title) => [
    song(y, title),
    [y, { 200: '0:00', 260: 'Sit', 360: '80', 420: 'Easy' }],
    [y + 16, { 200: '0:30', 260: 'Stand', 360: '60' }],
  ];
  const { tracks } = typeset(
    [
      [60, { 40: 'Song', 200: 'Time', 260: 'Move', 360: 'RPM', 420: 'Notes' }],
      ...rows(100, 'Tin Roof'),
      ...rows(148, 'Far Out'),
    ],
    rows(100, 'Low Sun'),
  );
  const lines = [
    { text: 'Sit', reps: '', detail: 'RPM 80\nEasy' },
    { text: 'Stand', detail: 'RPM 60' },
  ];
  expect(tracks).toMatchObject(['Tin Roof', 'Far Out', 'Low Sun'].map((slot) => ({ slot, lines })));
});

test('a label that is centred beside its paragraph takes all of it', () => {
  const paragraph = (y, label, lines) => [
    [y + 12, { 40: label }],
    ...lines.map((line, index) => [y + 12 * index, { 160: line }]),
  ];
  const { tracks } = typeset([
    ...HEADER,
    ...paragraph(80, 'WEIGHT SELECTION', ['a bar,', 'two plates', 'and a step']),
    ...paragraph(120, 'TRACK FOCUS', ['Keep the', 'room on', 'the beat.']),
    [200, { 40: '0:00 / V1' }],
    [212, { 40: '4x8 / A / Squat' }],
  ]);
  expect(tracks).toMatchObject([
    { weight: 'a bar, two plates and a step', focus: 'Keep the room on the beat.' },
  ]);
});
