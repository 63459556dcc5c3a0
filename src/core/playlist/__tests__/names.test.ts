import { aPlaylist } from '../../../../test/support/records';
import { freeName, nameProblem } from '../names';

const others = [aPlaylist('Tue Pump', [])];
const problemOf = (name) => nameProblem(aPlaylist(name, []), others);

test.each(['Tue  Pump', 'Tue \u200bPump', 'Tue\u00a0Pump\u2060', '\u200etue\tpump', 'Tue Pu\u00admp'])(
  '%j clashes with "Tue Pump"',
  (name) => expect(problemOf(name)).toBe('Another playlist already has this name.'),
);

test.each(['\u200b', ' \u200d\ufeff ', '\u3164', '\u2800'])('%j is no name', (name) => {
  expect(problemOf(name)).toBe('Give the playlist a name.');
  expect(freeName(aPlaylist(name, []), others)).toBe('Playlist');
});

test.each(['TuePump', '🏋️‍♀️', 'می\u200cخواهم'])('%j is a name of its own', (name) => {
  expect(problemOf(name)).toBeNull();
});
