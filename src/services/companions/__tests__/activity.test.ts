import fc from 'fast-check';
import { withCompanions } from '../../../../test/support/companionRig';
import { timeOfDayText } from '../../../utils/time';

const TRACKS = { One: 100, Two: 200, Three: 300 };
const RULES = {
  betweenMode: 'break',
  breakSec: 20,
  entries: { Two: { equipment: 'Bar', transition: 'stop' } },
};
const secondsLeft = (rig) => Math.round((rig.activity().countdown.endsAt - rig.clock.now) / 1000);

test('follows a class through a pause, a break and a stop, and ends with it', () =>
  withCompanions(async (rig) => {
    await rig.liveClass.cue((await rig.addPlaylist(TRACKS, RULES)).id);
    await rig.wait(1000);
    expect(rig.activity()).toBeUndefined();

    await rig.liveClass.send({ type: 'play' });
    await rig.wait(60_000);
    const outlook = `Class ends ${timeOfDayText(rig.clock.now + 560_000)}`;
    expect(rig.activity()).toMatchObject({
      status: 'Track 1 of 3',
      title: 'One',
      next: 'Next: Two · Bar',
      outlook,
    });
    expect(secondsLeft(rig)).toBe(40);

    await rig.wait(500);
    await rig.liveClass.send({ type: 'pause' });
    await rig.wait(10_000);
    expect(rig.activity()).toMatchObject({
      status: 'Paused',
      countdown: null,
      stillClock: '0:40',
      outlook: '10 min to go',
    });

    await rig.liveClass.send({ type: 'play' });
    await rig.wait(44_500);
    expect([rig.activity().title, secondsLeft(rig)]).toEqual(['Break', 15]);

    await rig.wait(245_000);
    expect(rig.activity()).toMatchObject({
      title: 'Stopped',
      next: 'Next: Three',
      countdown: null,
      stillClock: '',
    });

    await rig.liveClass.send({ type: 'play' });
    await rig.wait(302_000);
    expect(rig.activity()).toBeUndefined();
  }));

test('says why the music is held', () =>
  withCompanions(async (rig) => {
    await rig.startClass(TRACKS);
    rig.device.ring();
    await rig.wait(1000);
    expect(rig.activity()).toMatchObject({ status: 'Paused for a call or another app', countdown: null });
  }));

test.each([
  ['a pause', (rig) => rig.liveClass.send({ type: 'pause' })],
  ['a call', (rig) => rig.device.ring()],
])('keeps the time left and the next track through %s that outlasts the break', (_, hold) =>
  withCompanions(async (rig) => {
    await rig.startClass(TRACKS, RULES);
    await rig.wait(114_000);
    await hold(rig);
    await rig.wait(7000);
    expect(rig.activity()).toMatchObject({ title: 'Break', stillClock: '0:06', next: 'Next: Two · Bar' });
  }),
);

test('turns into a timetable while updates are withheld, and catches up when the app is back', () =>
  withCompanions(async (rig) => {
    await rig.startClass(TRACKS, RULES);
    await rig.wait(0);
    rig.kit.inForeground = false;
    await rig.wait(150_000);
    const at = (seconds) => timeOfDayText(rig.startedAt + seconds * 1000);
    expect(rig.activity()).toMatchObject({
      status: 'Until the next stop',
      title: 'Tue Pump',
      next: `${at(120)} Two · ${at(320)} Stop`,
    });
    expect(secondsLeft(rig)).toBe(170);

    rig.kit.inForeground = true;
    rig.listeners.change('active');
    await rig.wait(0);
    expect(rig.activity().title).toBe('Two');
  }));

test('never names a track that has run out, whatever pauses it is not told of', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 15 }), { minLength: 6, maxLength: 6 }),
      fc.nat(3),
      (waits, lockedFrom) =>
        withCompanions(async (rig) => {
          await rig.startClass(
            { One: 10.5, Two: 10, Three: 10 },
            { entries: { Two: { transition: 'stop' } } },
          );
          await rig.wait(0);
          for (const [step, seconds] of waits.entries()) {
            await rig.wait(seconds * 1000);
            rig.kit.inForeground = step < lockedFrom;
            const { order, index, part } = rig.snapshot();
            const title = rig.activity()?.title;
            if (title in TRACKS) expect([title, part]).toEqual([order[index].title, 'track']);
            rig.device.remote({ type: 'toggle' });
          }
        }),
    ),
    { seed: 8, numRuns: 40 },
  ));

test('the longest texts stay within the limits of iOS', () =>
  withCompanions(async (rig) => {
    const long = (length) => '🏋️"\n'.repeat(length);
    const titles = Array.from({ length: 200 }, (_, index) => `${index}${long(100)}`);
    const entries = Object.fromEntries(titles.map((title) => [title, { equipment: long(400) }]));
    await rig.startClass(Object.fromEntries(titles.map((title) => [title, 60])), {
      name: '🏋'.repeat(60),
      entries,
    });
    await rig.wait(1000);
    expect(Buffer.byteLength(JSON.stringify(JSON.stringify(rig.kit.activities[0].props)))).toBeLessThan(3500);
    expect(Buffer.byteLength(rig.watchMessages.at(-1), 'utf16le')).toBeLessThan(60_000);
  }));
