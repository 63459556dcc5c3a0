import { withCompanions } from '../../../../test/support/companionRig';

const TRACKS = { One: 60, Two: 60, Three: 60 };
const vibrationsOf = (rig) => rig.watchVibrations.map((at) => Math.round((at - rig.startedAt) / 1000));
const inClass = (job, rules) => () =>
  withCompanions(async (rig) => {
    await rig.startClass(TRACKS, rules);
    await rig.wait(0);
    await job(rig);
  });

describe('the heads-up', () => {
  test(
    'comes once for each track, also on a watch that hears nothing more',
    inClass(
      async (rig) => {
        rig.watchIsDeaf = true;
        await rig.wait(210_000);
        expect(vibrationsOf(rig)).toEqual([40, 110, 180]);
      },
      { betweenMode: 'break', breakSec: 10 },
    ),
  );

  test(
    'follows a pause, a seek and the setting',
    inClass(async (rig) => {
      await rig.wait(39_000);
      await rig.liveClass.send({ type: 'pause' });
      await rig.wait(100_000);
      await rig.liveClass.send({ type: 'play' });
      await rig.wait(31_000);
      await rig.liveClass.send({ type: 'seek', positionMs: 50_000 });
      await rig.wait(20_000);
      await rig.settings.change({ headsUpSec: 5 });
      await rig.wait(60_000);
      expect(vibrationsOf(rig)).toEqual([140, 170, 235]);
    }),
  );

  test.each([
    ['is not repeated after a pause, or a nudge that stays within it', 58, [40]],
    ['comes again with the phone’s after a nudge back out of it', 45, [40, 55]],
  ])('%s', (_, seconds, expected) =>
    inClass(async (rig) => {
      await rig.wait(seconds * 1000);
      for (const command of [{ type: 'pause' }, { type: 'play' }, { type: 'seek-by', deltaMs: -15_000 }]) {
        await rig.liveClass.send(command);
      }
      await rig.wait(25_000);
      expect(vibrationsOf(rig)).toEqual(expected);
      expect(rig.vibrations).toHaveLength(expected.length);
    })(),
  );

  test.each([45, 61])('comes again for a track started again at %i s', (seconds) =>
    inClass(async (rig) => {
      await rig.wait(seconds * 1000);
      await rig.press('previous');
      await rig.wait(50_000);
      expect(vibrationsOf(rig)).toEqual([40, seconds + 40]);
    })(),
  );

  test(
    'comes again in the next class',
    inClass(async (rig) => {
      await rig.wait(45_000);
      await rig.liveClass.send({ type: 'end' });
      await rig.liveClass.start(rig.snapshot().playlistId);
      await rig.wait(45_000);
      expect(vibrationsOf(rig)).toEqual([40, 85]);
    }),
  );
});

describe('commands', () => {
  test('choose a playlist in silence, then play, skip, turn it down and pause', () =>
    withCompanions(async (rig) => {
      await rig.addPlaylist({ Other: 10 }, { name: 'Abs' });
      await rig.addPlaylist({ Other: 10 }, { name: 'Old', archived: true });
      await rig.addPlaylist(TRACKS, { favourite: true });
      await rig.wait(0);
      expect(rig.watch().playlists.map(({ name }) => name)).toEqual(['Tue Pump', 'Abs']);
      await rig.press('choose', { playlistId: rig.watch().playlists[0].id });
      expect([rig.watch().current.glance.title, rig.device.hearing()]).toEqual(['One', null]);

      await rig.press('play');
      await rig.press('next');
      await rig.press('volume', { volume: 0.4 });
      expect(rig.device.hearing()).toMatchObject({ path: 'Two', volume: 0.4 });
      await rig.press('pause');
      await rig.wait(200);
      expect(rig.device.hearing()).toBeNull();
      expect(rig.watch()).toMatchObject({
        current: { volume: 0.4, glance: { countdown: null }, headsUps: [] },
        refusal: null,
      });
    }));

  test(
    'Play ends a stop, minutes later on a locked phone',
    inClass(
      async (rig) => {
        rig.clock.timersStopped = true;
        await rig.wait(360_000);
        expect(rig.watch().current.glance).toMatchObject({ title: 'Stopped', next: 'Next: Two' });
        await rig.press('play');
        expect(rig.device.hearing().path).toBe('Two');
      },
      { betweenMode: 'stop' },
    ),
  );

  test(
    'one that is repeated, overtaken or late does nothing',
    inClass(async (rig) => {
      const pause = await rig.press('pause');
      await rig.liveClass.send({ type: 'play' });
      await rig.press('pause', pause);
      await rig.press('next', { sentAt: pause.sentAt - 1 });
      await rig.wait(10_000);
      const { sentAt } = await rig.press('next', { sentAt: rig.clock.now - 4001 });
      expect(rig.device.hearing().path).toBe('One');
      expect(rig.watch().refusal).toEqual({ sentAt, text: expect.stringContaining('too late') });
    }),
  );

  test(
    'a skip that arrives just after the track has changed does nothing',
    inClass(async (rig) => {
      await rig.wait(59_500);
      const tapped = { sentAt: rig.clock.now, place: rig.watch().current.place };
      await rig.wait(1500);
      await rig.press('next', tapped);
      expect(rig.device.hearing().path).toBe('Two');
    }),
  );

  test(
    'they still work after the clock is set back',
    inClass(async (rig) => {
      await rig.press('volume', { volume: 0.5 });
      rig.clock.now -= 60_000;
      await rig.press('pause');
      expect(rig.snapshot().state).toBe('paused');
    }),
  );
});

test(
  'says that Talk is on, since the crown cannot bring the music back up',
  inClass(async (rig) => {
    const statuses = [];
    for (const on of [true, false]) {
      await rig.liveClass.send({ type: 'talk', on });
      await rig.wait(0);
      statuses.push(rig.watch().current.glance.status);
    }
    expect(statuses).toEqual(['Talk is on', 'Track 1 of 3']);
  }),
);

test('after a kill, choosing the class cues its saved place until Resume is declined', () =>
  withCompanions(async (rig) => {
    const { id } = await rig.startClass(TRACKS);
    await rig.wait(90_000);
    await rig.press('pause');
    await rig.kill();
    await rig.startCompanions();
    await rig.press('choose', { playlistId: id });
    expect(rig.watch().current.glance).toMatchObject({ title: 'Two', stillClock: '0:30' });
    await rig.liveClass.declineResume();
    await rig.wait(0);
    expect(rig.watch().current).toBeNull();
  }));

describe('when the phone cannot do it', () => {
  test.each([
    ['in a call', { inCall: true }, /^A call .* when it has finished/],
    ['in the background', { isInBackground: true }, /^Open EightAhead on your iPhone/],
  ])('a start that is refused %s is explained, and not shown as playing', (_, phone, advice) =>
    withCompanions(async (rig) => {
      await rig.press('choose', { playlistId: (await rig.addPlaylist(TRACKS)).id });
      Object.assign(rig.device, phone);
      await rig.press('play');
      expect(rig.watch()).toMatchObject({
        current: { running: false, glance: { countdown: null } },
        refusal: { text: expect.stringMatching(advice) },
      });
    }),
  );

  test(
    'a Play during a call is dropped',
    inClass(async (rig) => {
      rig.device.ring();
      await rig.wait(100);
      await rig.press('play');
      rig.device.hangUp();
      await rig.wait(5000);
      expect([rig.device.hearing(), rig.watch().refusal.text]).toEqual([
        null,
        expect.stringContaining('A call'),
      ]);
    }),
  );

  test(
    'another playlist does not replace a running class',
    inClass(async (rig) => {
      await rig.press('choose', { playlistId: (await rig.addPlaylist({ Other: 10 }, { name: 'Abs' })).id });
      expect([rig.device.hearing().path, rig.watch().refusal.text]).toEqual([
        'One',
        expect.stringContaining('Another class'),
      ]);
    }),
  );
});

test('Settings gets its status', () =>
  withCompanions(async (rig) => {
    rig.listeners.onWatchStatus({ status: 'connected' });
    expect(rig.companions.watchStatus.getState()).toBe('connected');
  }));
