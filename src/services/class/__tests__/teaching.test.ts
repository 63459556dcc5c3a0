import { withClassRig } from '../../../../test/support/classRig';

const THREE = { One: 100, Two: 100, Three: 100 };

const check = (name, job) =>
  test(name, () =>
    withClassRig({}, (rig) => {
      /** The titles of each recorded class. */
      function taught() {
        const { taughtClasses, taughtSongs } = rig.db.tables.getState();
        return [...taughtClasses.values()].map(({ trackIds }) =>
          trackIds.map((id) => taughtSongs.get(id).title),
        );
      }
      const after = (command, seconds) => rig.liveClass.send(command).then(() => rig.wait(seconds * 1000));
      return job(Object.assign(rig, { taught, after }));
    }),
  );

check('a track is taught once half of it has played, also on a locked phone', async (rig) => {
  rig.clock.timersStopped = true;
  await rig.startClass(THREE, { betweenMode: 'break' });
  await rig.wait(48_000);
  expect(rig.taught()).toEqual([[]]);
  await rig.wait(4000);
  expect(rig.taught()).toEqual([['One']]);
  await rig.wait(300_000);
  expect(rig.taught()).toEqual([['One', 'Two', 'Three']]);
});

check('skipping, pausing, seeking ahead and playing the same part again do not count', async (rig) => {
  await rig.startClass(THREE);
  await rig.wait(30_000);
  await rig.after({ type: 'pause' }, 60);
  await rig.after({ type: 'play' }, 1);
  await rig.after({ type: 'previous' }, 40);
  await rig.after({ type: 'next' }, 10);
  await rig.after({ type: 'seek', positionMs: 80_000 }, 50);
  await rig.after({ type: 'seek', positionMs: 70_000 }, 40);
  expect([rig.snapshot().state, rig.taught()]).toEqual(['ended', [['Three']]]);
});

check('a class that is killed and resumed is one class, and its halves add up', async (rig) => {
  await rig.startClass(THREE);
  await rig.wait(120_000);
  for (const seconds of [20, 16]) {
    await rig.kill(60_000);
    await rig.liveClass.resume();
    await rig.wait(seconds * 1000);
  }
  await rig.after({ type: 'end' }, 1);
  expect(rig.taught()).toEqual([['One', 'Two']]);
});

check('a seek before a kill is not taken for playing', async (rig) => {
  await rig.startClass(THREE);
  await rig.after({ type: 'seek', positionMs: 70_000 }, 10);
  await rig.kill();
  await rig.liveClass.resume();
  await rig.wait(30_000);
  expect(rig.taught()).toEqual([[]]);
});

check('a killed class keeps what it had, and the next one is a class of its own', async (rig) => {
  const { id } = await rig.startClass(THREE);
  await rig.wait(155_000);
  await rig.kill();
  await rig.liveClass.declineResume();
  await rig.liveClass.start(id);
  await rig.wait(55_000);
  expect(rig.taught()).toEqual([['One', 'Two'], ['One']]);
});

check('as the tempo changes, half is half of the song', async (rig) => {
  await rig.startClass(THREE, { entries: { One: { tempoPercent: 15 } } });
  await rig.wait(20_000);
  await rig.after({ type: 'tempo', rate: 0.9 }, 28);
  expect(rig.taught()).toEqual([[]]);
  await rig.wait(4000);
  expect(rig.taught()).toEqual([['One']]);
});

check('of a trimmed track, half of the part that plays is enough', async (rig) => {
  await rig.startClass(THREE, { entries: { One: { trim: { startMs: 60_000, endMs: 90_000 } } } });
  await rig.wait(13_000);
  expect(rig.taught()).toEqual([[]]);
  await rig.wait(4000);
  expect(rig.taught()).toEqual([['One']]);
});

check('a database that hangs does not hold up the music', async (rig) => {
  const { id } = await rig.addPlaylist(THREE);
  jest.spyOn(rig.db, 'write').mockReturnValue(new Promise(() => {}));
  await rig.liveClass.start(id);
  await rig.wait(250_000);
  expect(rig.tracksHeard()).toEqual(['One', 'Two', 'Three']);
});
