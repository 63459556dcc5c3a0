import fc from 'fast-check';
import { commands } from '../../../../test/simulation/scenarios';
import { step } from '../machine';
import { cueSession } from '../session';
import { classEndAt, featuredTrack, isRunning, isSounding, placeOf, positionAt } from '../snapshot';
import { aClass, classes, SEEDED } from './plans';

const HEADS_UP_MS = 20_000;

// Reports are made against the queue as it stands: `ahead` counts items from the current one.
const observations = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('position'),
      ahead: fc.integer({ min: -1, max: 2 }),
      positionMs: fc.nat(30_000),
    }),
  },
  fc.record({
    type: fc.constantFrom('item-failed', 'queue-finished'),
    ahead: fc.integer({ min: -1, max: 2 }),
  }),
  fc.record({
    type: fc.constant('interruption'),
    reason: fc.constantFrom('call', 'output-lost', 'player-lost'),
  }),
  fc.record({ type: fc.constant('files-gone'), indexes: fc.subarray([0, 1, 2, 3, 4, 5], { maxLength: 2 }) }),
);
const events = fc.oneof(fc.record({ command: commands }), fc.record({ seen: observations }));
const histories = fc.array(fc.tuple(fc.nat(30_000), events), { maxLength: 30, size: 'max' });

function forEveryStep(check) {
  const property = fc.property(classes, histories, ({ plan }, history) => {
    let before = cueSession(plan);
    let now = 0;
    for (const [waitMs, { command, seen }] of history) {
      now += waitMs;
      const event = command ? { command } : { seen: { ...seen, item: before.at + seen.ahead } };
      const after = step(before, event, { now, headsUpMs: HEADS_UP_MS });
      check({ before, after, now, type: (command ?? seen).type, isCommand: !!command });
      if (after.state === 'ended') return;
      before = after;
    }
  });
  fc.assert(property, SEEDED);
}

test('all seven states are reached, each only in its own parts', () => {
  const seen = new Set();
  forEveryStep(({ after }) => seen.add(isRunning(after) ? `${after.state} in ${after.part}` : after.state));
  expect([...seen].sort()).toEqual([
    'break in break',
    'ended',
    'idle',
    'interrupted in break',
    'interrupted in stop',
    'interrupted in track',
    'paused in break',
    'paused in track',
    'playing in track',
    'stopped in stop',
  ]);
});

test('only Play or "Go now" starts the sound, and the position runs only with it', () =>
  forEveryStep(({ before, after, type }) => {
    if (isSounding(after) && !isSounding(before)) expect(type).toMatch(/^(play|toggle|go-now)$/);
    if (type === 'play' || type === 'interruption') expect(isSounding(after)).toBe(type === 'play');
    expect(after.anchoredAt !== null).toBe(isSounding(after));
  }));

test('the queue holds no skipped track and nothing past a stop', () =>
  forEveryStep(({ after }) => {
    if (after.state === 'ended') return;
    const ahead = after.items.slice(after.at);
    expect(featuredTrack(after).skipped).toBeNull();
    if (after.part === 'stop') return;
    expect(ahead[0]).toMatchObject({ index: after.index, part: after.part });
    expect(ahead.some(({ part, index }) => part === 'track' && after.order[index].skipped)).toBe(false);
    expect(ahead.slice(0, -1).some(({ part }) => part === 'stop')).toBe(false);
  }));

test('without a new load, only files after the current one change', () =>
  forEveryStep(({ before, after }) => {
    if (after.load !== before.load) return;
    const filesSoFar = ({ items }) => items.slice(0, before.at + 1).map(({ path }) => path);
    expect(filesSoFar(after)).toEqual(filesSoFar(before));
  }));

test('no observation takes the class back to an earlier track', () =>
  forEveryStep(({ before, after, isCommand }) => {
    if (!isCommand) expect(after.index).toBeGreaterThanOrEqual(before.index);
  }));

test('pausing, resuming and interruptions keep the place and the time to the end', () =>
  forEveryStep(({ before, after, now, type }) => {
    if (!['pause', 'play', 'interruption', 'volume', 'finish-by'].includes(type)) return;
    expect(classEndAt(after, now)).toBe(classEndAt(before, now));
    expect(positionAt(after, now)).toBe(positionAt(before, now));
  }));

test('a change is the class’s own unless a command made it', () =>
  forEveryStep(({ before, after, isCommand }) => {
    if (placeOf(after) !== placeOf(before) || after.state !== before.state) {
      expect(after.changedByItself).toBe(!isCommand);
    }
  }));

test('a seek stays inside the track', () =>
  forEveryStep(({ before, after, type }) => {
    if (!type.startsWith('seek')) return;
    expect([after.index, after.part, after.state]).toEqual([before.index, before.part, before.state]);
    expect(after.positionMs >= 0 && after.positionMs <= after.durationMs).toBe(true);
  }));

test('a report that agrees with the clock changes nothing until the heads-up is due', () => {
  const at = (now) => ({ now, headsUpMs: HEADS_UP_MS });
  const playing = step(cueSession(aClass({ A: 60, B: 60 }).plan), { command: { type: 'play' } }, at(0));
  const report = (now, positionMs) =>
    step(playing, { seen: { type: 'position', item: 0, positionMs } }, at(now));
  expect(report(39_900, 39_880)).toBe(playing);
  expect(report(40_000, 39_980).headsUp).toBe(true);
  expect(report(40_000, 30_000)).toMatchObject({ headsUp: false, positionMs: 30_000, anchoredAt: 40_000 });
});
