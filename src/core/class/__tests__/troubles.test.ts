import { aTrack, tablesWith } from '../../../../test/support/records';
import { troublesAhead } from '../troubles';

const scratch = aTrack('Scratch', { damaged: true });
const { tracks } = tablesWith({ tracks: [scratch] });
const damaged = { title: 'Scratch', trackId: scratch.id, skipped: null };

test('the title counts every kind of trouble', () => {
  const order = [{ title: 'Gone', skipped: 'missing' }, damaged, damaged, { title: 'Long', isUncut: true }];
  expect(troublesAhead(order, tracks)).toEqual({
    title: '1 track missing, 2 tracks damaged, 1 trim not made',
    text: 'The class will skip it. “Scratch” and 1 more may cut out. “Long” will play whole.',
  });
});

test('a track that is left out is no trouble', () => {
  expect(troublesAhead([{ ...damaged, skipped: 'left-out' }], tracks)).toBeNull();
});
