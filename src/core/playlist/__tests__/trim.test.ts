import { aPlaylist, aTrack } from '../../../../test/support/records';
import { numberIn } from '../../../utils/numbers';
import { msIn } from '../../../utils/time';
import { trimmedAt } from '../trim';
import { playlistProblem } from '../validate';

const grid = { sure: true, downbeatsMs: [500, 2375, 4250, 6125] };
const part = { fromMs: 500, toMs: 6125 };

test.each([
  ['goes to the nearest bar', 'fromMs', 3500, grid, { startMs: 4250, endMs: 6125 }],
  [
    'stays where it is when the beat is in doubt',
    'fromMs',
    3512,
    { ...grid, sure: false },
    { startMs: 3500, endMs: 6125 },
  ],
  ['stays where there are no bars', 'toMs', 20_000, grid, { startMs: 500, endMs: 20_000 }],
  ['does not cross the other end', 'fromMs', 20_000, grid, { startMs: 5125, endMs: 6125 }],
  ['reaches the song’s start', 'fromMs', 0, grid, { startMs: 0, endMs: 6125 }],
  ['reaches the song’s end', 'toMs', 30_000, grid, { startMs: 500, endMs: null }],
])('a moved end %s', (_, edge, ms, beats, trim) => {
  expect(trimmedAt(edge, ms, part, 30_000, beats)).toEqual(trim);
});

test('times and numbers are read as people type them', () => {
  expect(['1:05', ' 65 ', '01:05,0', '１：０５', '0:01:05'].map(msIn)).toEqual(Array(5).fill(65_000));
  expect(['1:75', '-5', '1:', 'soon', '1e3'].map(msIn)).toEqual(Array(5).fill(NaN));
  expect(['+4', '− 4', '4,5', '0x10', ''].map(numberIn)).toEqual([4, -4, 4.5, NaN, NaN]);
});

test.each([
  [{ trim: { startMs: NaN, endMs: null } }, {}, 'Run: Enter minutes and seconds, such as 1:05.'],
  [{ trim: { startMs: 240_000, endMs: null } }, {}, 'Run: The song ends at 4:00.'],
  [{ trim: { startMs: 0, endMs: 241_000 } }, {}, 'Run: The song ends at 4:00.'],
  [{ trim: { startMs: 9000, endMs: 5000 } }, {}, 'Run: The end must be at least a second after the start.'],
  [{ tempoPercent: 16 }, {}, 'Run: Enter a change of tempo from −15 to +15 %.'],
  [{}, { classBpm: NaN }, 'Class tempo: Enter a BPM from 40 to 240.'],
  [{ trim: { startMs: 239_000, endMs: 240_000 }, tempoPercent: -15 }, { classBpm: 240 }, null],
])('an entry with %j in a playlist with %j', (entry, fields, problem) => {
  const playlist = aPlaylist('Ride', [aTrack('Run')], fields);
  Object.assign(playlist.entries[0], entry);
  expect(playlistProblem(playlist, [])).toBe(problem);
});
