import { createLocks } from '../locks';

test('shared holders overlap, an exclusive one is alone, and a failure frees the lock', async () => {
  const withLock = createLocks();
  const events = [];
  const hold = (name, mode) =>
    withLock('files', mode, async () => {
      events.push(`+${name}`);
      await new Promise(setImmediate);
      events.push(`-${name}`);
      if (mode === 'exclusive') throw new Error('failed');
    });
  await Promise.allSettled([
    hold('a', 'shared'),
    hold('b', 'shared'),
    hold('c', 'exclusive'),
    hold('d', 'shared'),
  ]);
  expect(events.join(' ')).toBe('+a +b -a -b +c -c +d -d');
});
