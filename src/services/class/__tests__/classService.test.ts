import { playlistEdit } from '../../../core/playlist/edits';
import { withClassRig } from '../../../../test/support/classRig';
import { classEndAt } from '../../../core/class/snapshot';
import { lastClasses } from '../../../core/playlist/taught';

const THREE = { One: 60, Two: 60, Three: 60 };
const BREAKS = { betweenMode: 'break', breakSec: 10 };

const check = (name, job, platform = 'android') => test(name, () => withClassRig({ platform }, job));
const secondsIn = (rig, times) => times.map((time) => Math.round((time - rig.startedAt) / 1000));

describe('cueing', () => {
  check('a cued class is silent, off the lock screen and not yet recent', async (rig) => {
    const { id } = await rig.addPlaylist(THREE);
    await rig.liveClass.cue(id);
    await rig.liveClass.send({ type: 'next' });
    await rig.wait(5000);
    expect([rig.device.sounds, rig.device.card, rig.liveClass.isRunning()]).toEqual([[], null, false]);
    expect(lastClasses(rig.db.tables.getState()).playlistIds).toEqual([]);

    await rig.liveClass.send({ type: 'play' });
    await rig.wait(100);
    expect([rig.tracksHeard(), lastClasses(rig.db.tables.getState()).playlistIds]).toEqual([['Two'], [id]]);
  });

  check('a Play that comes while the class is being cued waits for it', async (rig) => {
    void rig.liveClass.cue((await rig.addPlaylist(THREE, BREAKS)).id);
    void rig.liveClass.send({ type: 'play' });
    await rig.wait(100);
    expect(rig.tracksHeard()).toEqual(['One']);
  });

  check('a playlist that is gone or empty is refused by name', async (rig) => {
    await expect(rig.liveClass.cue('nothing')).rejects.toThrow('has been deleted');
    await expect(rig.liveClass.cue((await rig.addPlaylist({})).id)).rejects.toThrow('at least one track');
  });

  check('edits reach a cued class but not a running one', async (rig) => {
    const playlist = await rig.addPlaylist(THREE);
    await rig.liveClass.cue(playlist.id);
    await rig.db.write((batch) =>
      batch.author('playlistBases', { ...playlist, entries: playlist.entries.slice(1) }),
    );
    await rig.liveClass.send({ type: 'play' });
    expect(['track-One', 'track-Three'].map(rig.liveClass.usesTrack)).toEqual([false, true]);
    await rig.db.write((batch) => {
      batch.author('playlistEdits', playlistEdit(playlist.id, { deleted: true }));
      batch.forget('tracks', 'track-Three');
    });
    await rig.wait(130_000);
    expect([rig.tracksHeard(), rig.liveClass.usesTrack('track-Three')]).toEqual([['Two', 'Three'], false]);
  });

  check('only `replace` ends a running class, and only for one that can play', async (rig) => {
    await rig.startClass(THREE);
    await rig.liveClass.send({ type: 'volume', volume: 0.2 });
    const other = await rig.addPlaylist({ Other: 60 });
    await expect(rig.liveClass.start(other.id)).rejects.toThrow('Another class');
    const empty = await rig.addPlaylist({});
    await expect(rig.liveClass.cue(empty.id)).rejects.toThrow('at least one track');
    await expect(rig.liveClass.replace(empty.id)).rejects.toThrow('at least one track');
    expect(rig.device.hearing().path).toBe('One');

    await rig.liveClass.replace(other.id);
    expect(rig.snapshot()).toMatchObject({ playlistId: other.id, state: 'idle', volume: 1 });
    expect([rig.device.hearing(), rig.device.card]).toEqual([null, null]);
  });

  check('a job set to run before the start delays only the first Play, and not for long', async (rig) => {
    const hangs = jest.fn(() => new Promise(() => {}));
    rig.liveClass.beforeStart(hangs);
    void rig.liveClass.start((await rig.addPlaylist(THREE)).id);
    await rig.wait(1000);
    expect(rig.device.sounds).toEqual([]);
    await rig.wait(1500);
    await rig.liveClass.send({ type: 'pause' });
    await rig.liveClass.send({ type: 'play' });
    expect([rig.device.hearing().path, hangs.mock.calls.length]).toEqual(['One', 1]);
  });

  check('whenIdle waits for the end of the class, unless it is cancelled', async (rig) => {
    await rig.startClass({ One: 5 });
    const cancel = new AbortController();
    const cancelled = rig.liveClass.whenIdle(cancel.signal);
    const idleAt = rig.liveClass.whenIdle().then(() => rig.clock.now);
    cancel.abort();
    await expect(cancelled).rejects.toThrow('Cancelled');
    await rig.wait(9000);
    expect(await idleAt).toBe(rig.startedAt + 5000);
  });
});

describe('teaching', () => {
  check('the phone vibrates once at each heads-up', async (rig) => {
    await rig.settings.change({ headsUpSec: 15 });
    await rig.startClass(THREE, BREAKS);
    await rig.wait(50_000);
    await rig.liveClass.send({ type: 'pause' });
    await rig.liveClass.send({ type: 'play' });
    await rig.wait(200_000);
    expect(secondsIn(rig, rig.vibrations)).toEqual([45, 115, 185]);
  });

  check('when a playlist cannot be made, the class holds and Play tries again', async (rig) => {
    await rig.startClass(THREE);
    const creating = jest.spyOn(rig.device.audio, 'createAudioPlaylist').mockImplementation(() => {
      throw new Error('Out of decoders');
    });
    await rig.liveClass.send({ type: 'next' });
    expect([rig.snapshot().state, rig.errors.splice(0)[0].message]).toEqual([
      'interrupted',
      'Out of decoders',
    ]);
    creating.mockRestore();
    await rig.liveClass.send({ type: 'play' });
    await rig.wait(100);
    expect(rig.device.hearing().path).toBe('Two');
  });

  check('each +15 s moves the beeps, the next track and the class end by 15 s', async (rig) => {
    await rig.startClass(THREE, BREAKS);
    await rig.wait(62_000);
    await rig.liveClass.send({ type: 'extend-break' });
    await rig.wait(16_000);
    await rig.liveClass.send({ type: 'extend-break' });
    expect(secondsIn(rig, [classEndAt(rig.snapshot(), rig.clock.now)])).toEqual([230]);
    await rig.wait(30_000);
    expect(secondsIn(rig, [...rig.device.beeps(), rig.device.sounds.at(-1).at])).toEqual([97, 98, 99, 100]);
  });

  check('"Go now" starts the announced track once, however often it comes', async (rig) => {
    await rig.startClass(THREE, BREAKS);
    await rig.wait(62_000);
    await rig.liveClass.send({ type: 'pause' });
    await rig.liveClass.send({ type: 'go-now' });
    await rig.wait(200);
    await rig.liveClass.send({ type: 'go-now' });
    await rig.wait(200);
    expect(rig.device.sounds.slice(2)).toMatchObject([{ path: 'Two', fromMs: 0, until: Infinity }]);
  });

  check(
    '"Go now" during a call changes nothing, and the refusal goes when the music is back',
    async (rig) => {
      await rig.startClass(THREE, BREAKS);
      await rig.wait(62_000);
      rig.device.ring();
      await rig.wait(1000);
      const held = rig.snapshot();
      await rig.liveClass.send({ type: 'go-now' });
      expect(rig.snapshot()).toBe(held);

      const goneAt = rig.notices[0].until.then(() => rig.clock.now);
      rig.device.hangUp();
      await rig.wait(2000);
      await rig.liveClass.send({ type: 'play' });
      expect([rig.snapshot().state, await goneAt]).toEqual(['break', rig.clock.now]);
    },
  );

  check('leaving out a track and putting one back never breaks the music', async (rig) => {
    await rig.startClass({ ...THREE, Four: 60 });
    await rig.wait(5000);
    await rig.liveClass.send({ type: 'leave-out', index: 1 });
    await rig.liveClass.send({ type: 'leave-out', index: 3 });
    await rig.liveClass.send({ type: 'put-back', index: 3 });
    await rig.wait(200_000);
    expect(rig.device.sounds.map(({ path }) => path)).toEqual(['One', 'Three', 'Four']);
  });

  check(
    'the volume holds into an item that the browser had already loaded',
    async (rig) => {
      await rig.startClass(THREE);
      await rig.liveClass.send({ type: 'volume', volume: 0.3 });
      await rig.wait(60_150);
      expect(rig.device.hearing()).toMatchObject({ path: 'Two', volume: 0.3 });
    },
    'web',
  );

  check(
    'a browser that pauses the player interrupts the class and skips nothing',
    async (rig) => {
      await rig.startClass(THREE);
      await rig.wait(70_000);
      rig.device.ring();
      await rig.wait(60_000);
      expect(rig.snapshot()).toMatchObject({ state: 'interrupted', index: 1, positionMs: 9985 });
      expect([rig.device.hearing(), rig.notices]).toEqual([null, []]);
    },
    'web',
  );

  check(
    'after iOS resets its media services, Play uses a new player at the same place',
    async (rig) => {
      await rig.startClass(THREE);
      await rig.wait(10_000);
      const [dead] = rig.device.playlists;
      rig.device.resetMediaServices();
      await rig.wait(1000);
      await rig.liveClass.send({ type: 'play' });
      expect(rig.device.hearing()).toMatchObject({ path: 'One', positionMs: 10_000 });
      expect(dead.currentStatus.playing).toBe(false);
    },
    'ios',
  );
});
