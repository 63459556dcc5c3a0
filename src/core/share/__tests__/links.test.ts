import fc from 'fast-check';
import { findShareLink } from '../links';
import { SEEDED } from './arbitraries';

const id = '0123456789abcdef0123456789abcdef';

test.each([
  `https://share.example/s/${id}`,
  `  https://share.example/s/${id}/\n`,
  `Here is Tuesday (https://share.example/s/${id}?from=chat). Enjoy!`,
  `https://example.org/share/s/${id}`,
  `https://share.example/share/${id}`,
  `https://app.example/?open=share/${id}`,
  `eightahead://share/${id}`,
])('finds the id in %j', (text) => {
  expect(findShareLink(text)).toEqual({ kind: 'server', id });
});

test.each(['', 'Tue Pump', 'https://example.org/menu', 'WIFI:S:Gym;;', 'eightahead://play/1'])(
  'finds no link in %j',
  (text) => expect(findShareLink(text)).toBeNull(),
);

test('fuzz: an id holds nothing that could change the address it is put in', () => {
  const check = (text) => void expect(findShareLink(`https://x/s/a${text}`)?.id ?? 'a').toMatch(/^[\w-]+$/);
  fc.assert(fc.property(fc.string(), check), SEEDED);
});
