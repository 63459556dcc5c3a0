import { withClassRig } from '../../../../test/support/classRig';

const FOUR = { One: 30, Two: 30, Three: 30, Four: 30 };
const BREAKS = { betweenMode: 'break', breakSec: 10 };
const BREAK = 'breaks/10-beeps.wav';

const titlesOf = (notices) => notices.map(({ title }) => title);
const filesHeard = ({ sounds }) => sounds.filter(({ at, until }) => until > at).map(({ path }) => path);

describe.each([
  { platform: 'ios', silentLoadFailure: false },
  { platform: 'ios', silentLoadFailure: true },
  { platform: 'android', silentLoadFailure: true },
  { platform: 'web', silentLoadFailure: true },
])('on $platform, silent failure $silentLoadFailure', (options) => {
  const check = (name, job) => test(name, () => withClassRig(options, job));

  check('case 5: with file 2 gone and file 3 empty, track 4 follows after one break', async (rig) => {
    await rig.startClass(FOUR, BREAKS);
    await rig.wait(5000);
    rig.files.contents.delete('Two');
    rig.files.contents.set('Three', new Uint8Array());
    await rig.wait(35_300);
    expect(filesHeard(rig.device)).toEqual(['One', BREAK, 'Four']);
    expect(titlesOf(rig.notices)).toEqual(['Skipped 2 tracks']);
  });

  check('case 5: the same when they go in the last moment of the break', async (rig) => {
    await rig.startClass(FOUR, BREAKS);
    await rig.wait(39_500);
    rig.files.contents.delete('Two');
    rig.files.contents.set('Three', new Uint8Array());
    await rig.wait(4000);
    expect(filesHeard(rig.device)).toEqual(['One', BREAK, 'Four']);
  });

  check('case 5: with every file gone there is one message and no loop', async (rig) => {
    const { id } = await rig.startClass(FOUR, BREAKS);
    await rig.wait(5000);
    Object.keys(FOUR).forEach((title) => rig.files.contents.delete(title));
    await rig.wait(120_000);
    expect([rig.snapshot().state, filesHeard(rig.device)]).toEqual(['ended', ['One']]);
    await expect(rig.liveClass.cue(id)).rejects.toThrow('None of its tracks');
    expect(titlesOf(rig.notices)).toEqual(['Skipped 3 tracks']);
  });

  check('a file that fails mid-track is skipped within 2 s, and can be tried again', async (rig) => {
    await rig.startClass(FOUR);
    rig.device.music.set('Two', { durationMs: 30_000, failsAtMs: 10_000 });
    await rig.wait(42_000);
    expect(rig.device.hearing().path).toBe('Three');
    expect(rig.notices).toMatchObject([{ title: 'Skipped “Two”', detail: 'Its file could not be played.' }]);

    await rig.liveClass.send({ type: 'jump', index: 1 });
    await rig.wait(100);
    expect(rig.device.hearing().path).toBe('Two');
  });

  check('a track that fails midway is still followed by its stop', async (rig) => {
    await rig.startClass(FOUR, { entries: { Two: { transition: 'stop' } } });
    rig.device.music.set('Two', { durationMs: 30_000, failsAtMs: 10_000 });
    await rig.wait(120_000);
    expect([rig.snapshot().state, rig.tracksHeard()]).toEqual(['stopped', ['One', 'Two']]);
  });

  check('a good file is not skipped when the output stalls, however long for', async (rig) => {
    await rig.startClass(FOUR);
    await rig.wait(10_000);
    rig.device.reroute(5000);
    await rig.wait(6000);
    expect(rig.device.hearing()).toMatchObject({ path: 'One', positionMs: 11_000 });

    rig.device.reroute(60_000);
    await rig.wait(90_000);
    expect([rig.snapshot().interruption, rig.device.hearing()]).toEqual(['player-lost', null]);
    await rig.liveClass.send({ type: 'play' });
    expect([rig.device.hearing(), rig.notices]).toMatchObject([{ path: 'One', positionMs: 11_000 }, []]);
  });

  check('a track missing from the start is named when the class passes it', async (rig) => {
    await rig.startClass(FOUR, { entries: { Two: { trackId: null, artist: 'Another' } } });
    await rig.wait(29_000);
    expect(rig.notices).toEqual([]);
    await rig.wait(120_000);
    expect([rig.tracksHeard(), titlesOf(rig.notices)]).toEqual([['One', 'Three', 'Four'], ['Skipped “Two”']]);
  });

  check('on a full disk the class plays, and waits for Play where a break would be', async (rig) => {
    rig.files.full = true;
    await rig.startClass(FOUR, BREAKS);
    await rig.wait(60_000);
    expect([rig.snapshot().state, titlesOf(rig.notices)]).toEqual(['stopped', ['Breaks will wait for Play']]);
    await rig.kill();
    await rig.liveClass.resume();
    await rig.wait(100);
    expect(rig.device.hearing().path).toBe('Two');
  });
});
