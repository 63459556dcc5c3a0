import { withClassRig } from '../../../../test/support/classRig';
import { classEndAt, isFadingOut, timeLeftAt } from '../../../core/class/snapshot';

const THREE = { One: 20, Two: 20, Three: 20 };
const near = (value, within = 60) => ({
  asymmetricMatch: (actual) => Math.abs(actual - value) <= within,
  value,
});
const decibels = (level) => Math.round(20 * Math.log10(level)) + 0;

describe.each(['ios', 'android', 'web'])('on %s', (platform) => {
  /** A phone is locked, with its timers stopped. */
  const teaching =
    (job) =>
    (...row) =>
      withClassRig({ platform }, (rig) => {
        rig.clock.timersStopped = platform !== 'web';
        const send = (type, fields) => rig.liveClass.send({ type, ...fields });
        const hearAfter = (ms) => rig.wait(ms).then(rig.device.hearing);
        return job(Object.assign(rig, { send, hearAfter }), ...row);
      });

  test(
    'a trim plays its part, fades at its end, and counts in the class end with its tempo',
    teaching(async ({ startClass, hearAfter, snapshot, clock, device }) => {
      const One = { trim: { startMs: 5000, endMs: 16_000 }, tempoPercent: 10 };
      await startClass(THREE, { entries: { One } });
      const projected = classEndAt(snapshot(), clock.now);
      expect([projected - clock.now, device.card.durationMs]).toEqual([50_000, 10_000]);
      expect(await hearAfter(5000)).toEqual({ path: 'One', positionMs: near(10_500), rate: 1.1, volume: 1 });
      expect((await hearAfter(4000)).volume).toBeCloseTo(0.5, 1);
      expect(await hearAfter(2000)).toEqual({ path: 'Two', positionMs: near(1000), rate: 1, volume: 1 });
      await hearAfter(40_000);
      expect(device.sounds.at(-1).until).toEqual(near(projected));
    }),
  );

  test(
    'gains are fixed at cueing and survive Resume',
    teaching(async (rig) => {
      const songs = { One: { loudness: -8 }, Two: { loudness: -14 }, Three: { loudness: -11 } };
      const { entries } = await rig.startClass(THREE, { evenLoudness: true, songs });
      expect(decibels((await rig.hearAfter(5000)).volume)).toBe(-6);
      await rig.db.write((batch, { tracks }) =>
        batch.keep('tracks', { ...tracks.get(entries[2].trackId), loudness: -20 }),
      );
      await rig.kill();
      await rig.liveClass.resume();
      const later = [await rig.hearAfter(1000), await rig.hearAfter(20_000), await rig.hearAfter(20_000)];
      expect(later.map(({ volume }) => decibels(volume))).toEqual([-6, 0, -3]);
      const [[, firstLevel]] = rig.device.sounds.at(-1).levels;
      expect(firstLevel).toBeLessThan(0.76);
    }),
  );

  test(
    'Talk glides the music down, stays on in the next track, and glides back',
    teaching(async ({ startClass, send, hearAfter }) => {
      await startClass(THREE);
      await send('volume', { volume: 0.5 });
      await hearAfter(1000);
      await send('talk', { on: true });
      expect((await hearAfter(200)).volume).toBeCloseTo(0.3, 1);
      expect(await hearAfter(20_000)).toMatchObject({ path: 'Two', volume: 0.1 });
      await send('talk', { on: false });
      expect((await hearAfter(500)).volume).toBe(0.5);
    }),
  );

  test.each([
    ['continue', THREE, 'playing', 'Two'],
    ['break', THREE, 'break', 'breaks/10-beeps.wav'],
    ['stop', THREE, 'stopped', undefined],
    ['stop', { One: 20 }, 'ended', undefined],
  ])(
    'Fade out, with %s in %j, leads to %s',
    teaching(async ({ startClass, send, hearAfter, snapshot, clock }, betweenMode, lengths, state, path) => {
      await startClass(lengths, { betweenMode, breakSec: 10 });
      await hearAfter(5000);
      await send('fade-out', { on: true });
      expect(timeLeftAt(snapshot(), clock.now)).toBe(4000);
      expect((await hearAfter(2000)).volume).toBeCloseTo(0.5, 1);
      const heard = await hearAfter(2500);
      expect([snapshot().state, heard?.path, heard?.volume]).toEqual([state, path, path && 1]);
    }),
  );

  test.each([
    ['fade-out', { on: false }],
    ['seek-by', { deltaMs: -2000 }],
  ])(
    '%s %j takes a fade back',
    teaching(async ({ startClass, send, hearAfter, snapshot }, type, fields) => {
      await startClass(THREE);
      await hearAfter(5000);
      await send('fade-out', { on: true });
      await hearAfter(3000);
      await send(type, fields);
      expect(await hearAfter(8000)).toMatchObject({ path: 'One', volume: 1 });
      expect(isFadingOut(snapshot())).toBe(false);
    }),
  );

  test.each(['pause', 'next', 'previous', 'end'])(
    '%s takes the music down in steps, and only then gives the sound back',
    teaching(async ({ startClass, send, wait, device }, type) => {
      await startClass(THREE);
      await wait(5000);
      await send(type);
      await wait(100);
      if (platform !== 'web') expect(device.card).not.toBeNull();
      await wait(200);
      const [{ levels, at, until }] = device.sounds;
      const steps = levels.map(([, level], index) => level - (levels[index + 1]?.[1] ?? 0));
      expect(Math.max(...steps)).toBeLessThan(0.21);
      expect(until - at).toEqual(near(5225, 25));
      if (type === 'end') expect([device.card, device.playlists.size]).toEqual([null, 0]);
    }),
  );

  test.each(['pause', 'next', 'end', 'fade-out'])(
    'a lost speaker just after %s silences everything at once',
    teaching(async ({ startClass, send, wait, device, clock }, type) => {
      await startClass(THREE);
      await wait(5000);
      await send(type, { on: true });
      await wait(60);
      const lostAt = clock.now;
      device.dropSpeaker();
      await wait(30_000);
      expect(Math.max(...device.sounds.map(({ until }) => until))).toBe(lostAt);
    }),
  );

  test(
    'today’s tempo moves the tracks at the class tempo, survives Resume, and leaves the playlist alone',
    teaching(async (rig) => {
      const songs = Object.fromEntries(
        Object.entries({ One: 120, Two: 90, Three: 60 }).map(([title, bpm]) => [
          title,
          { bpm, beatIsSure: true },
        ]),
      );
      const rates = () => rig.snapshot().order.map(({ rate }) => rate);
      const { id } = await rig.startClass(THREE, { classBpm: 120, songs });
      await rig.wait(9000);
      await rig.send('tempo', { rate: 1.1 });
      expect(timeLeftAt(rig.snapshot(), rig.clock.now)).toBe(10_000);
      expect(await rig.hearAfter(1000)).toMatchObject({ rate: 1.1, positionMs: near(10_100) });
      await rig.kill();
      await rig.liveClass.resume();
      expect([rates(), (await rig.hearAfter(100)).rate]).toEqual([[1.1, 1, 1.1], 1.1]);
      await rig.send('end');
      await rig.liveClass.cue(id);
      expect(rates()).toEqual([1, 1, 1]);
    }),
  );

  test(
    'interval beeps keep to the room’s seconds through a trim, a tempo, a pause, a call, Resume and a seek',
    teaching(async (rig) => {
      const { device, send, wait } = rig;
      const intervals = { workSec: 20, restSec: 10, rounds: 2, startMs: 19_000 };
      const One = { intervals, trim: { startMs: 10_000, endMs: null }, tempoPercent: -10 };
      await rig.startClass({ One: 120 }, { entries: { One } });
      await wait(7500);
      await send('pause');
      await wait(5000);
      expect(device.intervalBeeps).toHaveLength(1);
      await send('play');
      await wait(19_800);
      device.ring();
      await wait(5000);
      expect(device.intervalBeeps).toHaveLength(4);
      device.hangUp();
      await rig.kill();
      await rig.liveClass.resume();
      await wait(4000);
      await send('seek', { positionMs: 57_500 });
      await wait(10_000);

      const roomTimes = device.intervalBeeps.map((beep) => {
        const { fromMs, at } = device.sounds.findLast((music) => music.at <= beep.at);
        return (fromMs - 10_000) / 0.9 + beep.at - at;
      });
      expect(roomTimes).toEqual([7, 8, 9, 27, 28, 29, 58, 59].map((seconds) => near(seconds * 1000)));
    }),
  );
});

test('where the volume cannot be set, Next stops the old track at once', () =>
  withClassRig(
    { platform: 'web', canSetVolume: false },
    async ({ startClass, wait, liveClass, device, clock }) => {
      await startClass(THREE);
      await wait(5000);
      await liveClass.send({ type: 'next' });
      expect(device.sounds[0].until).toBe(clock.now);
    },
  ));

test('with JavaScript stalled through a track of another tempo, the order and the stop hold', () =>
  withClassRig(
    { platform: 'ios' },
    async ({ startClass, wait, device, clock, snapshot, tracksHeard, notices }) => {
      const entries = {
        One: { tempoPercent: 15 },
        Two: { tempoPercent: -15 },
        Three: { transition: 'stop' },
      };
      await startClass({ One: 20, Two: 60, Three: 20, Four: 20 }, { entries });
      await wait(1000);
      clock.timersStopped = true;
      device.eventDelayMs = 80_000;
      await wait(240_000);
      expect([tracksHeard(), snapshot().state, notices]).toEqual([['One', 'Two', 'Three'], 'stopped', []]);
    },
  ));
