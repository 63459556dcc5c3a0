import fc from 'fast-check';
import { gapSoundsOf, renderGap } from '../gapAudio';
import { cueSession } from '../session';
import { classEndAt } from '../snapshot';
import { buildTimeline, timelineMs } from '../timeline';
import { aClass, classes, SEEDED } from './plans';

const THREE = { A: 60, B: 60, C: 60 };
const OWN = { A: { transition: 'break', breakOverrideSec: 40 }, B: { transition: 'continue' } };

test.each([
  ['continue', {}, [], 'A B C'],
  ['break', { betweenMode: 'break' }, [], 'A 15 B 15 C'],
  ['stop', { betweenMode: 'stop' }, [], 'A stop B stop C'],
  ['an entry’s own transition', { betweenMode: 'stop', entries: OWN }, [], 'A 40 B C'],
  ['single play', { singlePlay: true, entries: OWN }, [], 'A stop B stop C'],
  [
    'single play that continues',
    { singlePlay: true, singlePlayContinue: true, entries: OWN },
    [],
    'A 40 B 15 C',
  ],
  ['a missing track', { betweenMode: 'break', entries: OWN }, ['A'], 'B C'],
  ['a missing last track', { betweenMode: 'break' }, ['C'], 'A 15 B'],
])('the timeline of %s', (_name, rules, missing, expected) => {
  const { playlist, entries } = aClass(THREE, rules, missing);
  const names = buildTimeline(entries, playlist).map(
    (item) => item.entry?.title ?? (item.durationMs / 1000 || 'stop'),
  );
  expect(names.join(' ')).toBe(expected);
});

const forAnyClass = (name, check) => test(name, () => fc.assert(fc.property(classes, check), SEEDED));

forAnyClass(
  'every playable track comes once, in order, and gaps come only between two',
  ({ playlist, entries }) => {
    const timeline = buildTimeline(entries, playlist);
    expect(timeline.flatMap((item) => item.entry?.id ?? [])).toEqual(
      entries.flatMap(({ id, track }) => (track ? id : [])),
    );
    expect(timeline.map(({ kind }) => kind[0]).join('')).toMatch(/^t([bs]?t)*$/);
  },
);

forAnyClass('a cued class ends after the length that its card shows', ({ playlist, entries, plan }) => {
  expect(classEndAt(cueSession(plan), 5000)).toBe(5000 + timelineMs(buildTimeline(entries, playlist)));
});

forAnyClass('the queue is the timeline as far as the first stop, and all its sounds get made', (cued) => {
  const timeline = buildTimeline(cued.entries, cued.playlist);
  const expected = timeline.slice(0, timeline.findIndex(({ kind }) => kind === 'stop') + 1 || undefined);
  const { items } = cueSession(cued.plan);
  expect(items.map((item) => [item.part, item.partMs])).toEqual(
    expected.map((item) => [item.kind, item.durationMs]),
  );
  const sounds = gapSoundsOf(cued.plan.order);
  expect(items.filter(({ part, path }) => part !== 'track' && !sounds.has(path))).toEqual([]);
});

test.each([
  [1, true, [0]],
  [2, true, [0, 1]],
  [120, true, [117, 118, 119]],
  [10, false, []],
])('a break of %i s with beeps %s sounds in seconds %j', (seconds, beeps, expected) => {
  const samples = new Int16Array(renderGap({ durationMs: seconds * 1000, beeps }).buffer, 44);
  const loud = new Set();
  samples.forEach(
    (sample, index) => sample !== 0 && loud.add(Math.floor((index * seconds) / samples.length)),
  );
  expect([...loud]).toEqual(expected);
});
