import fc from 'fast-check';
import { UserError } from '../../../utils/errors';
import { nameKey } from '../../../utils/text';

export const SEEDED = { seed: 8, numRuns: 400 };

const words = fc.string({ unit: 'binary', maxLength: 12 });
const mode = fc.constantFrom('continue', 'break', 'stop');
const seconds = fc.integer({ min: 1, max: 120 });

const entry = fc.record(
  {
    title: words,
    artist: words,
    durationMs: fc.integer({ min: 9000, max: 14_400_000 }),
    equipment: words,
    transition: mode,
    breakOverrideSec: seconds,
    trim: fc.record({ startMs: fc.nat(5000), endMs: fc.constantFrom(null, 8000) }),
    tempoPercent: fc.integer({ min: -15, max: 15 }),
    intervals: fc.record({
      workSec: seconds,
      restSec: seconds,
      rounds: fc.constant(8),
      startMs: fc.nat(5000),
    }),
  },
  { requiredKeys: ['title', 'artist', 'durationMs'] },
);

export const anyBundle = fc.record({
  version: fc.constant(1),
  playlist: fc.record(
    {
      name: words.filter((name) => nameKey(name) !== ''),
      entries: fc.array(entry, { maxLength: 5 }),
      betweenMode: mode,
      breakSec: seconds,
      beeps: fc.boolean(),
      singlePlay: fc.boolean(),
      singlePlayContinue: fc.boolean(),
      formatMinutes: fc.constantFrom(45, 30),
      classBpm: fc.integer({ min: 40, max: 240 }),
    },
    { requiredKeys: ['name', 'entries'] },
  ),
  createdAt: fc.constant('2025-01-10T08:00:00Z'),
});

/** `json` with a stretch cut out, or one of its values replaced by any other. */
export function damaged(json) {
  const values = [...json.matchAll(/"[^"]*"|\d+|true|false|\{[^{}]*\}|\[[^[\]]*\]/g)];
  const splice = (at, length, text) => json.slice(0, at) + text + json.slice(at + length);
  return fc.oneof(
    fc.tuple(fc.nat(json.length), fc.nat(20), fc.string()).map((cut) => splice(...cut)),
    fc
      .tuple(fc.constantFrom(...values), fc.json())
      .map(([old, text]) => splice(old.index, old[0].length, text)),
  );
}

/** What `read` gives, or null if it refused with a message for the user. */
export function orRefusal(read) {
  try {
    return read();
  } catch (error) {
    expect(error).toBeInstanceOf(UserError);
    return null;
  }
}
