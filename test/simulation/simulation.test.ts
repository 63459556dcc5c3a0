import { simulateClass } from './simulateClass';

test('the first 300 simulated classes pass every check', async () => {
  const kinds = new Set();
  for (let seed = 1; seed <= 300; seed++) {
    for (const { kind } of await simulateClass(seed)) kinds.add(kind);
  }
  const mishaps = [
    'call',
    'lost output',
    'slow output',
    'vanished file',
    'damaged file',
    'kill',
    'undisturbed class',
  ];
  expect([...kinds]).toEqual(expect.arrayContaining(mishaps));
}, 180_000);
