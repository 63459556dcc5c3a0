import { LIMITS } from '../../../types/limits';
import { withOwnCues } from '../lines';
import { cueChanges, cuesText, readCues, withCuesAdded } from '../typed';

const read = (text) => readCues(text, 200_000);

test.each([
  '0:20 Sit\n1:00 Stand and climb',
  '\ufeff0:20 Sit\r\n\r\n1:00  Stand and climb \r\n',
  '1:00 Stand and climb\n0:20 Sit',
  '- **0:20** – Sit\n- **1:00** – Stand and climb',
  '[00:20.00]Sit\n[01:00.00]Stand and climb',
  '[offset:+500]\n[00:20.50]Sit\n[01:00.50]Stand and climb',
  '0:20\tSit\n1:00\tStand and climb',
  '0.20 Sit\n1.00 Stand and climb',
  'Sit (0:20)\nStand and climb (1:00)',
  'Sit at :20, Stand and climb at 1:00',
  '0:20 Sit; 1:00 Stand and climb',
  '０：２０ Sit\n１：００ Stand and climb',
  '0:20\nSit\n1:00\nStand and climb',
  '0:20 Sit\n0:20 Sit\n1:00 Stand and climb',
])('%j is read as typed notes are', (text) => {
  const { cues, ...said } = read(text);
  expect(cuesText(cues)).toBe('0:20 Sit\n1:00 Stand and climb');
  expect(said).toEqual({ problems: [], remarks: [] });
});

test.each([
  '0:00 Squat x8\n0:15.5 Lunge L/R\nKnee behind toes\n0:30–1:00 Sprint for 0:30\n1:10 ',
  '0:10 20:10 Tabata\n0:50 Hold 1:00 min\n2:00 Resistance 7, 80 rpm\n2:30 坂道 🚴',
])('%j comes back as it was typed', (text) => {
  expect(cuesText(read(text).cues)).toBe(text);
});

test('reps, spans and notes reach the line', () => {
  const { cues, remarks } = read('Tailwind\n0:00 Squat x8\nChest up\n0:30–1:00 Sprint\n1:10');
  expect(withOwnCues([], cues)).toMatchObject([
    { text: 'Squat', reps: '8x', userNote: 'Chest up' },
    { text: 'Sprint', counts: '30s' },
    { text: 'Change' },
  ]);
  expect(remarks).toEqual([
    '“Tailwind” has no time, so it is not a cue.',
    '“Chest up” has no time, so it is a note on the cue above.',
    'A time with no words shows as “Change”.',
  ]);
});

test.each([
  ['a mistyped time', '0:10 Sit\n1:75 Sprint', '“1:75 Sprint” does not start with a time such as 1:05.'],
  ['a late time', '0:10 Sit\n3:20 Sprint', '“3:20 Sprint” is past the song’s end, at 3:20.'],
  ['words alone', 'Sprint', '“Sprint” has no time, so it is not a cue.'],
  ['a long cue', `0:10 ${'go '.repeat(700)}`, 'A cue can have 2,000 characters.'],
  ['a long text', 'a'.repeat(LIMITS.cuesLength + 1), 'A song can have 500 cues, in 50,000 characters.'],
])('%s is named', (_, text, problem) => {
  expect(read(text).problems).toEqual([problem]);
});

test('an added cue goes last, where its words can be typed', () => {
  expect(withCuesAdded('1:00 Stand\n', [{ startMs: 30_469, words: '' }])).toBe('1:00 Stand\n0:30.5 ');
});

test('only cues that differ are changes', () => {
  const [before, after] = ['0:10 A\n0:20 Bb\n0:30 Cc', '- 0:20 Dd\n- 0:10 A\n- 0:40 Ee'].map(read);
  expect(cueChanges(before.cues, after.cues)).toEqual([
    { startMs: 20_000, words: 'Dd' },
    { startMs: 40_000, words: 'Ee' },
    { startMs: 30_000, words: null },
  ]);
});
