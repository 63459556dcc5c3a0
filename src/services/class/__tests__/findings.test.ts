import { withClassRig } from '../../../../test/support/classRig';

const findBpm = ({ db }, { beatIsSure = true } = {}) =>
  db.write((batch, { tracks }) => batch.keep('tracks', { ...tracks.get('track-A'), bpm: 128, beatIsSure }));

test.each([
  ['takes in an analysis while nobody has touched it', [], { bpm: 128, index: 0 }],
  ['stays as it is once the user has moved in it', ['next'], { bpm: null, index: 1 }],
  ['stays as it is once it has begun', ['play'], { bpm: null, index: 0 }],
])('a cued class %s', (_, commands, expected) =>
  withClassRig({}, async (rig) => {
    await rig.liveClass.cue((await rig.addPlaylist({ A: 30, B: 30 })).id);
    await findBpm(rig);
    await rig.wait(1000);
    for (const type of commands) await rig.liveClass.send({ type });
    await rig.wait(10_000);
    expect({ bpm: rig.snapshot().order[0].bpm, index: rig.snapshot().index }).toEqual(expected);
  }),
);

test('a class names no BPM that is in doubt', () =>
  withClassRig({}, async (rig) => {
    const { id } = await rig.addPlaylist({ A: 30 });
    await findBpm(rig, { beatIsSure: false });
    await rig.liveClass.cue(id);
    expect(rig.snapshot().order[0].bpm).toBeNull();
  }));
