import { parseTimeOfDay } from '../finishBy';

const at = (hour, minute = 0, day = 7) => new Date(2025, 0, day, hour, minute).getTime();

test.each([
  '18:45',
  '6:45',
  '6.45',
  '6,45',
  '645',
  '1845',
  '18h45',
  ' 6:45\u202fPM ',
  '6:45 p.m.',
  '１８：４５',
])('%j is a quarter to seven in the evening', (text) =>
  expect(parseTimeOfDay(text, at(18, 50))).toBe(at(18, 45)),
);

test('a time is the nearest that fits, across noon and midnight', () => {
  expect(parseTimeOfDay('7', at(6, 50))).toBe(at(7));
  expect(parseTimeOfDay('12', at(11, 50))).toBe(at(12));
  expect(parseTimeOfDay('12:10 am', at(23, 50))).toBe(at(0, 10, 8));
  expect(parseTimeOfDay('23:55', at(0, 5))).toBe(at(23, 55, 6));
});

test.each(['', 'soon', '45', '24:00', '6:60', '6:4', '-6', '18:45:10'])('%j is no time', (text) =>
  expect(parseTimeOfDay(text, at(18))).toBeNull(),
);
