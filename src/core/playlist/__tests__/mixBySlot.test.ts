import { releaseRecords, tablesWith, taughtRecords } from '../../../../test/support/programs';
import { slotText, sourceOf } from '../../release/lookup';
import { byProgram } from '../../release/programs';
import { mixBySlot, swapFor, swapped } from '../mixBySlot';

const THREE = '1 Warm-up, 2 Squats, 3 Cool-down';
const pump = (number, slots = THREE) => releaseRecords('PUMP', number, slots);
const mixOf = (tables) => mixBySlot(byProgram(tables.releases.values()).at(-1), tables);
const codesOf = (songs) => songs.map(({ title }) => title.replace('Song ', '')).join(' ');
const sourcesOf = (entries, tables) =>
  entries.map((entry) => sourceOf(entry, { id: 'mix' }, tables.releases));

function choicesAt(index, tables) {
  const { entries } = mixOf(tables);
  return swapFor(sourcesOf(entries, tables), index, tables)?.choices.map(({ tracks }) => codesOf(tracks));
}

test('each slot gets the track taught longest ago, with its weight, and only from that program', () => {
  const [a, b, c] = [99, 100, 101].map((number) => pump(number));
  const tables = tablesWith(
    ...[a, b, c, releaseRecords('COMBAT', 5)],
    taughtRecords(a.tracks, 30),
    taughtRecords(b.tracks, 20),
    taughtRecords([c.tracks[0], c.tracks[1]], 10),
    taughtRecords([a.tracks[1]], 6),
  );
  expect(mixOf(tables).entries.map(({ title, equipment }) => [title, equipment])).toEqual([
    ['Song 99.1', 'Bar 99.1'],
    ['Song 100.2', 'Bar 100.2'],
    ['Song 101.3', 'Bar 101.3'],
  ]);
  expect(choicesAt(1, tables)).toEqual(['101.2', '99.2']);
});

test('a first mix draws on every release', () => {
  expect(codesOf(mixOf(tablesWith(pump(1), pump(2))).entries)).toBe('1.1 2.2 1.3');
});

test('a class taught from another file of the song counts', () => {
  const [a, b] = [pump(1), pump(2)];
  const elsewhere = a.tracks.map((track) => ({ ...track, id: `other ${track.id}`, durationMs: 241_000 }));
  expect(codesOf(mixOf(tablesWith(a, b, taughtRecords(elsewhere, 3))).entries)).toBe('2.1 2.2 2.3');
});

test.each([
  ['2A Squats, 2B Squats', '2.2A 2.2B'],
  ['A2 Squats A, B2 Squats B, C2 Squats C', '2.A2 2.B2 2.C2'],
  ['2A Wide legs, 2B Jumps', '2.2A 2.2B'],
])('parts come, age and go together: %s', (parts, both) => {
  const [a, b] = [pump(1), pump(2, `1 Warm-up, ${parts}, 3 Cool-down`)];
  const tables = tablesWith(a, b);
  const { entries } = mixOf(tables);
  expect(codesOf(entries)).toBe(`1.1 ${both} 1.3`);

  const out = swapFor(sourcesOf(entries, tables), 2, tables);
  const single = swapped(entries.with(1, { ...entries[1], note: 'Knees' }), out, out.choices[0]);
  expect(codesOf(single)).toBe('1.1 1.2 1.3');
  expect(single[1]).toMatchObject({ id: entries[1].id, note: 'Knees', equipment: 'Bar 1.2' });
  const back = swapFor(sourcesOf(single, tables), 1, tables);
  expect(codesOf(swapped(single, back, back.choices[0]))).toBe(`1.1 ${both} 1.3`);

  const later = tablesWith(a, b, taughtRecords(a.tracks, 9), taughtRecords([b.tracks[2]], 2));
  expect(codesOf(mixOf(later).entries)).toBe('2.1 1.2 2.3');
});

test.each([
  ['has no notes', '1, 2, 3', '3.1 3.2 3.3'],
  ['spells or names them otherwise', '1 WARMUP, 2 Legs, 3 Cool down', '3.1 3.2 3.3'],
  ['has them in another order', '1 Squat, 2 Warm-up, 3 Cool-down', '3.2 3.1 3.3'],
  ['lacks one', '1 Warm-up, 2 Cool-down', '3.1 1.2 3.2'],
  ['has one that the others lack', '1 Warm-up, 2 Squats, 3 Core, 4 Cool-down', '3.1 3.2 3.3 3.4'],
])('slots line up with a release that %s', (_, slots, expected) => {
  const [a, b] = [pump(1), pump(2)];
  const tables = tablesWith(a, b, pump(3, slots), taughtRecords([...a.tracks, ...b.tracks], 5));
  expect(codesOf(mixOf(tables).entries)).toBe(expected);
});

test('a name that comes twice in a class is two slots', () => {
  const slots = '1 Peak, 2 Recovery, 3 Peak';
  expect(choicesAt(2, tablesWith(pump(1, slots), pump(2, slots)))).toEqual(['2.3']);
});

test('a bonus track makes no slot of its own, and is offered in a swap', () => {
  const tables = tablesWith(pump(1, `${THREE}, +4 Bonus squats, +5 Bonus`));
  expect(codesOf(mixOf(tables).entries)).toBe('1.1 1.2 1.3');
  expect([choicesAt(0, tables), choicesAt(1, tables)]).toEqual([undefined, ['1.+4']]);
});

test('what cannot play is passed over, and a slot with no music is named', () => {
  const [a, b] = [pump(1), pump(2)];
  a.tracks[0].damaged = true;
  for (const { tracks } of [a, b]) tracks[1].missing = true;
  const { entries, emptySlots } = mixOf(tablesWith(a, b));
  expect([codesOf(entries), emptySlots]).toEqual(['2.1 1.3', ['Squats']]);
});

test('a song that two programs share keeps the slot that it was chosen for', () => {
  const [ours, theirs] = [pump(1), releaseRecords('COMBAT', 5, '1 Kicks')];
  Object.assign(theirs.releases[0], { importedAt: '2028-01-01T00:00:00.000Z' });
  theirs.releases[0].tracks[0].trackId = ours.tracks[1].id;
  const tables = tablesWith(ours, theirs);
  expect(slotText(sourcesOf(mixOf(tables).entries, tables)[1])).toBe('Squats · 1');
});
