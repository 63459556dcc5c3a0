import { createAppleWatch } from '../../src/adapters/phone/companions/appleWatch';
import { createIosActivity } from '../../src/adapters/phone/companions/iosActivity';
import { createIosWidget } from '../../src/adapters/phone/companions/iosWidget';
import { createCompanionService } from '../../src/services/companions';
import { createActivityKit } from '../fakes/activityKit';
import { withClassRig } from './classRig';

/** The class rig with the shipped companion service and iPhone adapters. `ports` replaces any of those. */
export const withCompanions = (job, { ports, ...options } = {}) =>
  withClassRig(options, async (rig) => {
    const { clock } = rig;
    const kit = createActivityKit();
    const listeners = {};
    const on = (name, listener) => (listeners[name] = listener);
    const vibrated = new Set();

    Object.assign(rig, {
      kit,
      listeners,
      failures: [],
      widgetUpdates: [],
      watchMessages: [],
      watchVibrations: [],
      watch: () => JSON.parse(rig.watchMessages.at(-1)),
      /** What the lock screen shows now. */
      activity() {
        const [shown] = kit.activities;
        return shown && shown.props[clock.now < shown.staleDate ? 'current' : 'stale'];
      },
      async press(action, details) {
        const command = { action, sentAt: clock.now, place: rig.watch().current?.place, ...details };
        listeners.onWatchCommand({ json: JSON.stringify(command) });
        await rig.wait(100);
        return command;
      },
    });

    // The same rule as native/watch/HeadsUpAlarm.swift.
    let headsUps = [];
    (function vibrateIfDue() {
      const due = headsUps.find(({ startsAt, endsAt }) => startsAt <= clock.now && clock.now < endsAt);
      if (due && !vibrated.has(due.id) && vibrated.add(due.id)) rig.watchVibrations.push(clock.now);
      clock.after(250, vibrateIfDue);
    })();

    function publish(json) {
      if (rig.watchIsDeaf) return;
      rig.watchMessages.push(json);
      headsUps = rig.watch().current?.headsUps ?? [];
    }

    rig.startCompanions = () => {
      rig.companions = createCompanionService({
        ...rig,
        now: () => clock.now,
        diagnostics: { report: (error) => rig.failures.push(error) },
        liveActivity: createIosActivity(kit, { addEventListener: on }),
        homeWidget: createIosWidget({ updateSnapshot: ({ tiles }) => rig.widgetUpdates.push(tiles) }),
        watch: createAppleWatch({ activate() {}, addListener: on, publish }),
        ...ports,
      });
      return rig.wait(0);
    };
    await rig.startCompanions();
    return job(rig);
  });
