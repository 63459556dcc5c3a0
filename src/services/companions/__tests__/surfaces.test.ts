import fc from 'fast-check';
import { commands, lengths, rules } from '../../../../test/simulation/scenarios';
import { withCompanions } from '../../../../test/support/companionRig';
import { isRunning, isSounding, timeLeftAt } from '../../../core/class/snapshot';
import { classCountdownText, countdownText, nextText, titleText } from '../../../core/class/wording';
import { timeLeftText } from '../../../utils/time';

const moments = fc.array(fc.tuple(fc.option(commands), fc.nat(9000)), { minLength: 20, maxLength: 20 });

function atRandomMoments(check) {
  const property = fc.asyncProperty(lengths, rules, moments, (tracks, fields, steps) =>
    withCompanions(async (rig) => {
      const { show } = rig.device.session;
      rig.device.session.show = (card) => show({ ...card, shownAt: rig.clock.now });
      await rig.settings.change({ headsUpSec: 5 });
      await rig.startClass(tracks, fields);
      for (const [command, waitMs] of steps) {
        if (command) await rig.liveClass.send(command);
        await rig.wait(waitMs);
        const isBetweenFiles = isSounding(rig.snapshot()) && timeLeftAt(rig.snapshot(), rig.clock.now) === 0;
        if (isRunning(rig.snapshot()) && !isBetweenFiles) check(rig, rig.clock.now);
      }
    }),
  );
  return fc.assert(property, { seed: 8, numRuns: 60, unbiased: true, endOnFailure: true });
}

const readGlance = ({ title, next, countdown, stillClock }, now) => ({
  title,
  next,
  clock: countdown ? timeLeftText(countdown.endsAt - now) : stillClock,
});

const readCard = ({ title, subtitle, durationMs, positionMs, playing, shownAt }, now) => ({
  title,
  next: subtitle,
  clock: durationMs ? timeLeftText(durationMs - positionMs - (playing ? now - shownAt : 0)) : '',
});

test('the lock screen, live activity and watch show what the Player shows, to the second', () =>
  atRandomMoments((rig, now) => {
    const snapshot = rig.snapshot();
    const clock = snapshot.part === 'stop' ? '' : countdownText(snapshot, now);
    const player = { title: titleText(snapshot), next: nextText(snapshot), clock };
    const isStale = rig.activity().status.startsWith('Last seen') && snapshot.part === 'track';
    expect(readCard(rig.device.card, now)).toEqual(player);
    // These two are not told of a drift of under 200 ms.
    const [early, late] = [-200, 200].map((ms) =>
      countdownText({ ...snapshot, positionMs: snapshot.positionMs + ms }, now),
    );
    if (isSounding(snapshot) && early !== late) return;
    expect(readGlance(rig.watch().current.glance, now)).toEqual(player);
    expect(readGlance(rig.activity(), now)).toEqual(isStale ? { ...player, title: 'Tue Pump' } : player);
  }));

test('a paused 26.45 s track has one time left', () =>
  withCompanions(async (rig) => {
    await rig.startClass({ One: 26.45 });
    await rig.wait(3200);
    await rig.liveClass.send({ type: 'pause' });
    await rig.wait(0);
    expect([
      countdownText(rig.snapshot(), rig.clock.now),
      classCountdownText(rig.snapshot(), rig.clock.now),
      readCard(rig.device.card).clock,
      rig.activity().stillClock,
      rig.watch().current.glance.stillClock,
    ]).toEqual(Array(5).fill('0:23'));
  }));
