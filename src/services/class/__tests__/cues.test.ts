import { withClassRig } from '../../../../test/support/classRig';
import { featuredTrack, positionAt } from '../../../core/class/snapshot';
import { momentAt, scheduleCues } from '../../../core/cues/schedule';

function shown({ snapshot, clock }) {
  const cues = scheduleCues(featuredTrack(snapshot()), [], () => null);
  const { index, left } = momentAt(cues, positionAt(snapshot(), clock.now));
  return `${cues[index].text}, ${left} s left`;
}

test('a round keeps its seconds through a change of tempo, a pause and Resume', () =>
  withClassRig({}, async (rig) => {
    const intervals = { workSec: 20, restSec: 10, rounds: 8, startMs: 0 };
    await rig.startClass({ One: 300 }, { entries: { One: { intervals } } });
    await rig.wait(125_500);
    expect(shown(rig)).toBe('Work 5 of 8, 15 s left');
    await rig.liveClass.send({ type: 'tempo', rate: 1.1 });
    await rig.wait(5000);
    expect(shown(rig)).toBe('Work 5 of 8, 10 s left');
    await rig.liveClass.send({ type: 'pause' });
    await rig.wait(20_000);
    await rig.kill();
    await rig.liveClass.resume();
    await rig.wait(12_000);
    expect(shown(rig)).toBe('Rest, 8 s left');
  }));

test('a track that is started again after a change of tempo has its rounds from the top', () =>
  withClassRig({}, async (rig) => {
    const intervals = { workSec: 20, restSec: 10, rounds: 8, startMs: 0 };
    await rig.startClass({ One: 300 }, { entries: { One: { intervals } } });
    await rig.wait(125_500);
    await rig.liveClass.send({ type: 'tempo', rate: 1.1 });
    await rig.liveClass.send({ type: 'previous' });
    await rig.wait(5500);
    expect(shown(rig)).toBe('Work 1 of 8, 15 s left');
  }));
