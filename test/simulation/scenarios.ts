import fc from 'fast-check';

const TITLES = ['A', 'B', 'C', 'D', 'E', 'F'];
const modes = fc.constantFrom('continue', 'break', 'stop');
const trackIndexes = fc.nat(TITLES.length - 1);
const byTitle = (values) => Object.fromEntries(values.map((value, index) => [TITLES[index], value]));
const sometimes = (arbitrary) => fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, arbitrary);

export const lengths = fc
  .array(fc.integer({ min: 5000, max: 30_000 }), { minLength: 1, maxLength: TITLES.length })
  .map((all) => byTitle(all.map((ms) => ms / 1000)));

export const rules = fc.record({
  betweenMode: modes,
  breakSec: fc.integer({ min: 1, max: 12 }),
  beeps: fc.boolean(),
  singlePlay: sometimes(fc.boolean()).map(Boolean),
  singlePlayContinue: fc.boolean(),
  evenLoudness: fc.boolean(),
  entries: fc
    .array(
      fc.record({
        transition: sometimes(modes),
        breakOverrideSec: sometimes(fc.integer({ min: 1, max: 12 })),
        trim: sometimes(
          fc.record({ startMs: fc.nat(8000), endMs: fc.option(fc.integer({ min: 12_000, max: 30_000 })) }),
        ),
        tempoPercent: sometimes(fc.integer({ min: -15, max: 15 })),
        intervals: sometimes(
          fc.record({
            workSec: fc.integer({ min: 5, max: 8 }),
            restSec: fc.nat(5),
            rounds: fc.integer({ min: 1, max: 4 }),
            startMs: fc.nat(10_000),
          }),
        ),
      }),
      { maxLength: TITLES.length },
    )
    .map(byTitle),
});

/** Everything but "End class". */
export const commands = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom('play', 'play', 'pause', 'toggle', 'next', 'previous', 'extend-break', 'go-now'),
    }),
  },
  fc.record({ type: fc.constant('seek'), positionMs: fc.integer({ min: -5000, max: 35_000 }) }),
  fc.record({ type: fc.constant('seek-by'), deltaMs: fc.constantFrom(-15_000, 15_000) }),
  fc.record({
    type: fc.constant('volume'),
    volume: fc.oneof(
      fc.double(),
      fc.nat(10).map((tenths) => tenths / 10),
    ),
  }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('talk', 'fade-out'),
      on: fc.constantFrom(true, true, false),
    }),
  },
  fc.record({
    type: fc.constant('tempo'),
    rate: fc.option(fc.integer({ min: 80, max: 120 }).map((percent) => percent / 100)),
  }),
  fc.record({ type: fc.constant('finish-by'), at: fc.option(fc.nat()) }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('jump', 'leave-out', 'leave-out', 'put-back'),
      index: trackIndexes,
    }),
  },
);

const mishaps = fc.constantFrom(
  'call',
  'call',
  'lost output',
  'slow output',
  'vanished file',
  'damaged file',
  'kill',
);

const happenings = fc
  .tuple(
    fc.oneof(
      { weight: 3, arbitrary: commands.map((command) => ({ kind: command.type, command })) },
      { weight: 2, arbitrary: mishaps.map((kind) => ({ kind })) },
    ),
    fc.record({
      // Many come within moments of each other, where the races are.
      afterMs: fc.oneof(fc.nat(300), fc.nat(12_000)),
      isRemote: fc.boolean(),
      track: trackIndexes,
      share: fc.nat(100).map((percent) => percent / 100),
    }),
  )
  .map(([what, how]) => ({ ...what, ...how }));

export const scenarios = fc.record({
  device: fc.record({
    platform: fc.constantFrom('ios', 'android', 'web'),
    eventDelayMs: fc.constantFrom(0, 0, 20, 400),
    repeatsEvents: fc.boolean(),
    silentLoadFailure: fc.boolean(),
  }),
  timersStopped: fc.boolean(),
  lengths,
  rules,
  songs: fc
    .array(fc.record({ loudness: fc.integer({ min: -20, max: -6 }) }), { maxLength: TITLES.length })
    .map(byTitle),
  leftOutFirst: fc.oneof(fc.constant([]), fc.array(trackIndexes, { maxLength: 3 })),
  happenings: fc.oneof(fc.constant([]), {
    weight: 6,
    arbitrary: fc.array(happenings, { maxLength: 30, size: 'max' }),
  }),
});
