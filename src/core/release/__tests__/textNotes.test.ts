import fc from 'fast-check';
import { runSteps } from '../../analysis/steps';
import { fitNotes } from '../draft/notes/fitNotes';
import { readTextNotes } from '../notes/text/readText';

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
  '1:05....',
  '1:05 >> ',
  'Min 1:05 - ',
  '1:05 to end: ',
  '・1:05〜1:20　',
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
  ['V step 2x8 arms up', { text: 'V step', detail: 'arms up' }],
  ['Verse 2 - Squat 4x8', { part: 'Verse 2', text: 'Squat', counts: '4x8' }],
  ['| Squat | 8 reps', { text: 'Squat', reps: '8x' }],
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

const SONGS = [
  ['Tin Roof', 100, 'Ada Vale'],
  ['Step by Step', 130, 'The Lamps'],
  ['9 Rivers', 90, 'Oso'],
];
const CUES = ['0:00 Walk\n0:40 Jog on', '0:55 Climb\n1:30 Stand', '1:05 Reach'];
const BARE = SONGS.map(([title]) => title);
const NUMBERED = BARE.map((title, index) => `${index + 1}. ${title}`);
const THE_CLASS = ['Tin Roof: 0 Walk, 40 Jog on', 'Step by Step: 55 Climb, 90 Stand', '9 Rivers: 65 Reach'];

/** `form` retypes each cue, with $1 for its time and $2 for its words. */
const typed = (headings, form = '$1 $2', gap = '\n\n', cues = CUES) =>
  headings.map((heading, index) => `${heading}\n${cues[index].replace(/^(\S+) (.*)$/gm, form)}`).join(gap);
const timeline = (text, songs = SONGS, name) =>
  read(text, songs, name).tracks.map(
    ({ title, slot, lines }) =>
      `${title || slot}: ${lines.map((line) => `${line.printedMs / 1000} ${line.text}`).join(', ')}`,
  );

test.each([
  ['a bare title', (title) => title],
  ['title, dash, artist and length', (title, artist, n) => `${n}. ${title} — ${artist} (2:30)`],
  ['a dash that touches the title', (title, artist) => `${title}- ${artist}`],
  ['artist first, in quotes', (title, artist, n) => `Song ${n}: ${artist} – “${title}”`],
  ['“by” and a remark', (title, artist) => `${title} by ${artist}, 2:30, nice and steady`],
  ['slot, title and artist', (title, artist) => `Hills: ${title} von ${artist}`],
  [
    'capitals over the artist and a sentence',
    (title, artist) => `${title.toUpperCase()}\n${artist}\n\nKeep it light today.`,
  ],
  ['a link', (title, artist) => `## [${title}](https://example.com/a1) — ${artist}`],
  ['a chat’s sender', (title, _, n) => `[08/01/2027, 19:42:10] Jo: *${n}. ${title}*`],
  ['the slot on a line above', (title, artist, n) => `PART ${'ABC'[n - 1]}\n${title} - ${artist}`],
  ['artist and length in brackets', (title, artist, n) => `${n}. Hills: “${title}” (${artist}, 2:30)`],
  ['a label under it', (title, artist, n) => `Track ${n}\nMusic: "${title}" by ${artist}`],
  ['French spacing', (title, _, n) => `Piste ${n} : ${title} (2'30)`],
  [
    'artist and length apart',
    (title, artist, n) => `${title}\n\n${artist} · ${['1:40', '2:10', '1:30'][n - 1]}`,
  ],
  ['Markdown', (title, _, n) => `## **Track ${n}:** *${title}*\n`],
])('a heading with %s', (_, heading) =>
  expect(timeline(typed(SONGS.map(([title, , artist], index) => heading(title, artist, index + 1))))).toEqual(
    THE_CLASS,
  ),
);

describe.each([
  ['numbered', NUMBERED],
  ['bare', BARE],
  ['timed', BARE.map((title) => `${title} (2:30)`)],
])('under %s headings', (_, headings) => {
  test.each([
    '•\t$1 $2',
    'o\t$1\t$2',
    '- **$1** – $2',
    '**$1 $2**',
    '$1\n\n$2',
    '$2\n$1',
    '| $1 | $2 |',
    '"$1";"2:09";"$2"',
    '↳ $1 → 2:09 (40s)\t$2',
    '  * $2 [$1 – 2:09]',
    '$2 ($1)',
    '$2 - $1',
    '$2 at $1.',
    'ab $1 min $2',
  ])('cues typed as %j', (form) => expect(timeline(typed(headings, form))).toEqual(THE_CLASS));

  test.each(['\n', '\n\n'])('times that run on through the class, with %j between songs', (gap) => {
    const text = typed(
      headings.map((heading) => heading.replace(' (2:30)', '')),
      '$1 $2',
      gap,
      ['0:00 Walk\n0:40 Jog on', '2:35 Climb\n3:10 Stand', '4:55 Reach'],
    );
    expect(timeline(text)).toEqual(THE_CLASS);
    expect(read(text, SONGS).remarks).toEqual([expect.stringContaining('run on through the class')]);
  });
});

test('times that run on with no headings are dealt out by the songs’ lengths', () =>
  expect(timeline('0:00 Walk\n0:40 Jog on\n2:35 Climb\n3:10 Stand\n4:55 Reach')).toEqual(THE_CLASS));

test('with no music, each track of a class timed throughout starts at its first line', () =>
  expect(timeline('1. One\n0:00 a\n3:00 b\n\n2. Two\n5:10 c\n6:00 d', [])).toEqual([
    'One: 0 a, 180 b',
    'Two: 0 c, 50 d',
  ]));

test.each([
  [':10 – :40 Sit', '10 Sit'],
  ['0:10 Sit > 0:40 Stand | 1:00 Sit', '10 Sit, 40 Stand, 60 Sit'],
  ['0:10-0:20, 0:40-0:50 & 1:10 Sprint', '10 Sprint, 40 Sprint, 70 Sprint'],
  ['Sprint: 0:30, 1:10\nRecover: 0:00, 0:50', '0 Recover, 30 Sprint, 50 Recover, 70 Sprint'],
  ['Start easy. At 0:30 add a gear, then at 1:05 stand up.', '30 add a gear, 65 stand up'],
  ['Sit at 0:10 and stand at 0:50', '10 Sit, 50 stand'],
  ['0:00 Sit\nSprint:\n0:20-0:30\n0:50-1:00\n1:10 Rest', '0 Sit, 20 Sprint, 50 Sprint, 70 Rest'],
  ['1:40\n0:00\nSit\n0:20\nStand', '0 Sit, 20 Stand'],
  ['0:10 Sprint for 0:30', '10 Sprint for 0:30'],
  ['0:10 Tabata 20:10 Burpees', '10 Tabata 20:10 Burpees'],
  ['[offset:-2000]\n[00:08.50][00:48.00]<00:08.50>Knees', '10.5 Knees, 50 Knees'],
  ['[00:04.00]One\n[00:09.00]\nSmile', '4 One'],
  ['Start - Sit\n0:20 Stand\nStart: feet wide\n0:40 Jog', '0 Sit, 20 Stand, 40 Jog'],
  ['0s Sit\n45s Stand\n1m10s Jog', '0 Sit, 45 Stand, 70 Jog'],
  ['Easy: Sit (0:10), Stand (0:50).', '10 Sit, 50 Stand'],
  ['0:00 Sit\nDrop 0:45 - Sprint\n1:10 Rest', '0 Sit, 45 Sprint, 70 Rest'],
  ['[00:04:70]One', '4.7 One'],
])('the cues in %j', (text, cues) => expect(timeline(`Tin Roof\n${text}`)).toEqual([`Tin Roof: ${cues}`]));

test('a list of contents, parts of a song and numbered tips open no track, and no words are lost', () => {
  const text = `${NUMBERED.join('\n')}\n\n1. Tin Roof\nBPM: 120\n\nVerse\n0:00 Walk\n1. Chin up\n2. Smile\n\nChorus\n0:40 Jog on\n\nDrink now\n\n2. Step by Step\nJust ride.\n\n3. 9 Rivers\n1:05 Reach`;
  const { tracks, remarks } = read(text, SONGS);
  expect(tracks).toMatchObject([
    {
      focus: 'BPM: 120',
      lines: [
        { part: 'Verse', detail: '1. Chin up\n2. Smile' },
        { part: 'Chorus', detail: 'Drink now' },
      ],
    },
    { title: 'Step by Step', focus: 'Just ride.', lines: [] },
    { title: '9 Rivers' },
  ]);
  expect(remarks).toEqual([expect.stringContaining('above the first track')]);
});

test('an untagged file that is named after its slot does not turn a heading round', () =>
  expect(read('1. Warm-up - Tin Roof\n0:00 Walk', [['Warm-up', 100]]).tracks).toMatchObject([
    { slot: 'Warm-up', title: 'Tin Roof' },
  ]));

test('a crib with no times keeps its lines in order', () => {
  expect(
    read('Tin Roof\nVerse: grapevine 4x8\n\nmambo x2\n\n9 Rivers\n3/1 squat 4x', SONGS).tracks,
  ).toMatchObject([
    {
      lines: [
        { part: 'Verse', text: 'grapevine', counts: '4x8', untimed: true },
        { text: 'mambo', reps: '2x' },
      ],
    },
    { lines: [{ text: '3/1 squat' }] },
  ]);
  expect(timeline('march\nknee lift', SONGS, 'Step by Step.txt')).toEqual([
    'Step by Step: 0 march, 0 knee lift',
  ]);
});

test('formats and long lines are cut, and said to be', () => {
  const { formats, remarks } = read(
    `0:00 ${'a'.repeat(3000)}\n\n${'45-minute format: 1-99, 1-99\n'.repeat(2000)}`,
  );
  expect(formats.map(({ items }) => items.length)).toEqual(Array(8).fill(99));
  expect(remarks).toEqual(['Only its first 8 formats were read.', 'Line 1 was cut to 2,000 characters.']);
});

test.each([
  '2) repeat',
  'Rest 0:30',
  'Listen for the drop at 1:45',
  'Track 3 is next',
  'Keep Your Chest Up',
  'Start slow, move on',
  'Weight - in the heels',
])('“%s” under a line is its detail', (detail) =>
  expect(read(`1. Warm-up\n0:00 4x8 Walk\n${detail}\n0:40 Jog`).tracks).toMatchObject([
    { lines: [{ detail }, { text: 'Jog' }] },
  ]),
);

test('a list of contents with lengths names the tracks, and is no cue', () => {
  const contents = '1. Tin Roof 1:40\n2. Step by Step 2:10\n3. 9 Rivers 1:30';
  expect(timeline(`${contents}\n\n${typed(['Track 1', 'Track 2', 'Track 3'])}`, [])).toEqual(THE_CLASS);
});

test.each(['Weights - ', 'Kit: ', 'Equipment needed: '])('the label “%s”', (label) =>
  expect(read(`T1 Warm-up\n${label}Step\n0:00 Walk`).tracks).toMatchObject([{ code: '1', weight: 'Step' }]),
);

test.each([
  ['30 min version: 1, 3.', [{ code: '1' }, { code: '3' }]],
  ['30-minute format\n- Tin Roof\n- Step by Step', [{ name: 'Tin Roof' }, { name: 'Step by Step' }]],
])('the format %j', (text, items) =>
  expect(read(`${typed(NUMBERED)}\n\n${text}`).formats).toMatchObject([{ minutes: 30, items }]),
);

test.each(['Song,Move,Time', 'Move;Start;Song', 'Duration\tStart time\t#\tTitle\tCue'])(
  'a spreadsheet with the columns %j',
  (head) => {
    const rows = [
      [1, 'Tin Roof', '0:00', '"Walk, tall"'],
      [1, 'Tin Roof', '0:40', 'Jog'],
      [2, 'Step by Step', '0:15', 'Climb'],
    ].map(([number, song, time, move]) =>
      head
        .replace('#', number)
        .replace('Duration', '0:20')
        .replace(/Start( time)?|Time/, time)
        .replace(/Song|Title/, song)
        .replace(/Move|Cue/, move),
    );
    expect(timeline([head, ...rows].join('\r\n'))).toEqual([
      'Tin Roof: 0 Walk, tall, 40 Jog',
      'Step by Step: 15 Climb',
    ]);
  },
);

test.each([
  [
    'a title above it',
    'My plan,,,\n,,,\nTrack,Song,Time,Move\n1,Tin Roof,0:00,Walk\n,Tin Roof,0:40,Jog\n2,Step by Step,0:20,Climb',
  ],
  [
    'line breaks in a cell',
    'Song,Length,Cues\nTin Roof,1:40,"0:00 Walk\n0:40 Jog"\nStep by Step,2:10,0:20 Climb',
  ],
  [
    'minutes saved as hours',
    'Lied;Zeit;Übung\nTin Roof;00:00:00;Walk\n;00:40:00;Jog\nStep by Step;00:20:00;Climb',
  ],
  ['numbered cues', '#,Song,Time,Move\n1,Tin Roof,0:00,Walk\n2,,0:40,Jog\n3,Step by Step,0:20,Climb'],
  ['seconds', 'Song,Start (s),Move\nTin Roof,0,Walk\nTin Roof,40,Jog\nStep by Step,20,Climb'],
  [
    'the class’s time too',
    'Elapsed\tSong\tSong time\tMove\n0:00\tTin Roof\t0:00\tWalk\n0:40\t\t0:40\tJog\n2:00\tStep by Step\t0:20\tClimb',
  ],
  [
    'songs between the rows',
    'Time,Move\nTin Roof (1:40),\n0:00,Walk\n0:40,Jog\nStep by Step (2:10),\n0:20,Climb',
  ],
])('a spreadsheet with %s', (_, text) =>
  expect(timeline(text)).toEqual(['Tin Roof: 0 Walk, 40 Jog', 'Step by Step: 20 Climb']),
);

test('in a table with a row for each song, the time is its length', () =>
  expect(timeline('Song,Time,Drill\nTin Roof,1:40,Flat\nStep by Step,2:10,Climb')).toEqual([
    'Tin Roof: 0 Flat',
    'Step by Step: 0 Climb',
  ]));

test.each([',', ' | ', '   '])('each cell goes by its column’s name, with %j between them', (delimiter) => {
  const text =
    'Song,Weight,Time,Section,Move,Counts,RPM,Reps,Cue\nTin Roof,Bar,0:10,Drop,Sprint,32,110,4,All out';
  const line = { part: 'Drop', text: 'Sprint', counts: '4x8', reps: '4x', detail: 'RPM 110\nAll out' };
  expect(read(text.replaceAll(',', delimiter), SONGS).tracks).toMatchObject([
    { weight: 'Bar', lines: [line] },
  ]);
});
