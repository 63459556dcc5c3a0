import { newerIn } from '../merge';
import { tablesOf } from '../tables';

const note = (id, text, ms) => ({ id, text, updatedAt: new Date(Date.UTC(2027, 0, 1) + ms).toISOString() });
const taken = (local, remote) =>
  newerIn(tablesOf({ notes: remote }), tablesOf({ notes: local })).map(({ record }) => record.text);

test('the newest version of each record wins', () => {
  const local = [note('a', 'Old', 1), note('b', 'Kept', 2)];
  expect(taken(local, [note('a', 'New', 2), note('b', 'Stale', 1), note('c', 'More', 0)])).toEqual([
    'New',
    'More',
  ]);
});

test('of two edits at one moment, both devices keep the same', () => {
  const [one, other] = [[note('a', 'Abs', 1)], [note('a', 'Back', 1)]];
  expect([taken(one, other), taken(other, one)]).toEqual([['Back'], []]);
});
