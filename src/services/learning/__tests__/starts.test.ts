import { aRelease, learningDevice, openRelease, trackAt } from '../../../../test/support/learning';

// The video joins Warm-up 10 s late, lacks Chest, and leaves the middle out of Core, which it joins 20 s late.
const release = aRelease([
  trackAt('Warm-up', [[10, 100, -10]]),
  trackAt('Squats', [[0, 100, 90]]),
  trackAt('Chest', [], { likelyStartMs: 190_000 }),
  trackAt('Core', [
    [20, 40, 200],
    [60, 100, 180],
  ]),
]);
const withOtherVideo = { ...release, videoUri: 'releases/release/video-second.mp4' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function setStart(study, title, nudgeSeconds = 0) {
  study.choose(title);
  study.press('search');
  study.nudge(nudgeSeconds);
  await study.setStartHere();
}

/** Where a tap on a line of the track puts the picture. */
function pictureAt(study, title, seconds = 32) {
  study.choose(title);
  study.seek(seconds);
  return study.players[0].currentTime;
}

describe('a track that the video lacks', () => {
  test('is asked about when the video reaches its turn, until it is skipped', async () => {
    const study = await openRelease(release);
    study.choose('Squats');
    await study.playTo(191);
    expect(study.state()).toMatchObject({ track: { title: 'Chest' }, source: 'search', playing: false });
    await study.skip();
    study.choose('Squats');
    await study.playTo(221);
    expect(study.shown()).toEqual(['Core', 21, 221]);
  });

  test('gets the video only as far as the next track', async () => {
    const study = await openRelease(release);
    await setStart(study, 'Chest');
    expect(pictureAt(study, 'Chest', 16)).toBe(206);
    expect(pictureAt(study, 'Chest', 64)).toBe(220);
    expect(study.notices).toEqual(['The video leaves out this part']);
    await study.playTo(221);
    expect(study.shown()).toEqual(['Core', 21, 221]);
  });

  test.each([
    [30, 'Core'],
    [50, 'Core'],
    [-45, 'Squats'],
  ])('cannot start %d s from its likely spot, inside %s', async (seconds, owner) => {
    const study = await openRelease(release);
    await expect(setStart(study, 'Chest', seconds)).rejects.toThrow(`This part of the video is “${owner}”`);
    expect(study.state()).toMatchObject({ source: 'search', track: { startMs: null } });
  });

  test('is asked about again if it was once set inside another, which stays whole', async () => {
    const study = await openRelease({ ...release, videoAtUpgrade: release.videoUri });
    await study.edit(release.tracks[2].id, { startMs: 225_000 });
    await setStart(study, 'Core', 1);
    expect(pictureAt(study, 'Core', 64)).toBe(245);
    study.choose('Chest');
    expect(study.state().source).toBe('search');
  });

  test('ends where another such track is set', async () => {
    const study = await openRelease(aRelease([trackAt('Squats', []), trackAt('Chest', [])]));
    await setStart(study, 'Squats', 10);
    await setStart(study, 'Chest', 50);
    study.choose('Squats');
    await study.playTo(51);
    expect(study.shown()).toEqual(['Chest', 1, 51]);
  });
});

test.each([
  ['Chest', 'search', 190],
  ['Squats', 'video', 90],
])('%s can be set, skipped, set again and returned to what was found', async (title, source, seconds) => {
  const study = await openRelease(release);
  await setStart(study, title, 2);
  await study.skip();
  study.choose(title);
  expect(study.state().source).toBe('music');
  await setStart(study, title, 1);
  expect([study.state().source, ...study.shown()]).toEqual(['video', title, 0, seconds + 3]);
  await study.returnToFound();
  expect([study.state().source, study.players[0].currentTime]).toEqual([source, seconds]);
});

test('a skipped track gives up its video to another', async () => {
  const study = await openRelease(release);
  study.choose('Core');
  await study.skip();
  await setStart(study, 'Chest', 50);
  expect(pictureAt(study, 'Chest', 64)).toBe(304);
});

describe.each([0, 0.1, 1, -1])('a nudge of %d s moves every line by that', (nudge) => {
  test.each([
    ['Warm-up', [22, 54]],
    ['Squats', [122, 154]],
    ['Core', [232, 244]],
  ])('in %s, and a second nudge as much again', async (title, found) => {
    const study = await openRelease(release);
    for (const moved of [nudge, 2 * nudge]) {
      await setStart(study, title, nudge);
      expect([32, 64].map((line) => pictureAt(study, title, line))).toEqual(
        found.map((seconds) => expect.closeTo(seconds + moved, 3)),
      );
    }
  });
});

test('a track that is moved to quite another place is whole there', async () => {
  const study = await openRelease(release);
  await setStart(study, 'Core', 280);
  expect([0, 50].map((line) => pictureAt(study, 'Core', line))).toEqual([500, 550]);
});

describe('a start belongs to its video', () => {
  test('so each video keeps its own starts and skips', async () => {
    const device = await learningDevice();
    const first = await device.open(release);
    await first.skip();
    await setStart(first, 'Squats', 2);

    const second = await device.open(withOtherVideo);
    expect([pictureAt(second, 'Warm-up'), pictureAt(second, 'Squats')]).toEqual([22, 122]);
    await setStart(second, 'Squats', 5);

    const again = await device.open(release);
    expect([again.state().tracks[0].skipped, pictureAt(again, 'Squats')]).toEqual([true, 124]);
    expect(pictureAt(await device.open(withOtherVideo), 'Squats')).toBe(127);
  });

  test('whatever the file is called', async () => {
    const device = await learningDevice();
    await setStart(await device.open(release), 'Squats', 2);
    const moved = await device.open({ ...release, videoUri: 'releases/renamed/video-first.m4v' });
    expect(pictureAt(moved, 'Squats')).toBe(124);
  });

  test('also when its track was cut from the video, and the music comes later', async () => {
    const device = await learningDevice();
    const cut = await device.open(aRelease([trackAt('Core', [[0, 80, 220]], { missedMs: 20_000 })]));
    await setStart(cut, 'Core', 1);
    expect(pictureAt(cut, 'Core', 12)).toBe(233);
    expect(pictureAt(await device.open(release), 'Core')).toBe(233);
  });

  test('and one from version 1, however late it arrives, to the video held at the upgrade', async () => {
    const device = await learningDevice();
    const upgraded = { ...release, videoAtUpgrade: release.videoUri };
    const study = await device.open(upgraded);
    const old = {
      id: release.tracks[1].id,
      releaseId: release.id,
      startMs: 93_000,
      skipped: false,
      updatedAt: '2999-01-01T00:00:00.000Z',
    };
    await device.db.write((batch) => batch.copy('corrections', old));
    expect(pictureAt(study, 'Squats')).toBe(125);
    expect(pictureAt(await device.open({ ...upgraded, videoUri: withOtherVideo.videoUri }), 'Squats')).toBe(
      122,
    );
    expect(pictureAt(await device.open(release), 'Squats')).toBe(122);
    expect([...device.db.tables.getState().corrections.values()]).toEqual([old]);

    const back = await device.open(upgraded);
    expect(pictureAt(back, 'Squats')).toBe(125);
    await back.returnToFound();
    expect(pictureAt(back, 'Squats')).toBe(122);
  });
});
