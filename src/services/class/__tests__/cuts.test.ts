import { withClassRig } from '../../../../test/support/classRig';

const TRIMMED = { entries: { One: { trim: { startMs: 5000, endMs: 30_000 } } } };

const withCuts = (job) => () =>
  withClassRig({}, (rig) =>
    job(rig, {
      cuts: () => rig.wait(0).then(() => rig.files.list('cuts')),
      trim: (playlist, trim) =>
        rig.db.write((batch) =>
          batch.author('playlistBases', { ...playlist, entries: [{ ...playlist.entries[0], trim }] }),
        ),
    }),
  );

test(
  'a cut is made on saving, replaced when the trim changes, and removed with it',
  withCuts(async (rig, { cuts, trim }) => {
    const playlist = await rig.addPlaylist({ One: 60 }, TRIMMED);
    const [first] = await cuts();
    expect(first).toBeDefined();
    await rig.liveClass.cue(playlist.id);
    await trim(playlist, { startMs: 6000, endMs: null });
    expect(await cuts()).toEqual([expect.not.stringMatching(first)]);
    expect(rig.snapshot().durationMs).toBe(54_000);
    await trim(playlist, null);
    expect([await cuts(), rig.files.contents.has('One')]).toEqual([[], true]);
  }),
);

test(
  'a class keeps its cut while it runs or can be resumed',
  withCuts(async (rig, { cuts, trim }) => {
    const playlist = await rig.startClass({ One: 60 }, TRIMMED);
    await rig.wait(6100);
    await trim(playlist, null);
    await rig.kill(1000);
    expect(await cuts()).toHaveLength(1);
    await rig.liveClass.resume();
    await rig.wait(30_000);
    expect([rig.snapshot().state, rig.notices, await cuts()]).toEqual(['ended', [], []]);
  }),
);

test(
  'a cut that cannot be made is told before the class, and the song plays whole',
  withCuts(async (rig) => {
    rig.files.full = true;
    const { id } = await rig.addPlaylist({ One: 60 }, TRIMMED);
    await rig.liveClass.cue(id);
    expect(rig.notices).toMatchObject([{ title: 'A trim could not be made' }]);
    expect(rig.snapshot()).toMatchObject({ state: 'idle', durationMs: 60_000, order: [{ isUncut: true }] });
    rig.files.full = false;
    await rig.liveClass.cue(id);
    expect(rig.snapshot().durationMs).toBe(25_000);
  }),
);

test(
  'Resume finds the same place in the song when its cut is lost for good',
  withCuts(async (rig) => {
    await rig.startClass({ One: 60 }, TRIMMED);
    await rig.liveClass.send({ type: 'seek', positionMs: 10_000 });
    await rig.files.remove('cuts');
    rig.files.full = true;
    await rig.wait(0);
    await rig.kill();
    await rig.liveClass.resume();
    await rig.wait(100);
    expect(rig.device.sounds.at(-1)).toMatchObject({ path: 'One', fromMs: 15_000 });
  }),
);

test(
  'a cut whose record is damaged is made again',
  withCuts(async (rig, { cuts }) => {
    const { id } = await rig.addPlaylist({ One: 60 }, TRIMMED);
    await rig.files.write(`cuts/${await cuts()}/cut.json`, Buffer.from('{"path":'));
    await rig.liveClass.cue(id);
    expect([rig.snapshot().durationMs, rig.notices]).toEqual([25_000, []]);
  }),
);

test(
  'a damaged saved place neither is offered nor keeps cuts from being made',
  withCuts(async (rig, { cuts, trim }) => {
    const playlist = await rig.startClass({ One: 60 });
    await rig.wait(100);
    await rig.preferences.setItem('eightahead.class.place', '{"place":');
    await rig.kill();
    await trim(playlist, { startMs: 6000, endMs: null });
    expect([rig.liveClass.resumeOffer.getState(), (await cuts()).length]).toEqual([null, 1]);
  }),
);
