import { aRelease, learningDevice, openRelease, trackAt } from '../../../../test/support/learning';

// The video's edit leaves out 0:40 to 0:50 of Squats, and joins Core at 0:20.
const release = aRelease([
  trackAt('Squats', [
    [0, 40, 10],
    [50, 100, 0],
  ]),
  trackAt('Chest', [[0, 100, 130]]),
  trackAt('Core', [[20, 100, 240]]),
]);
const LEFT_OUT = 'The video leaves out this part';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function playing(streams) {
  const study = await (await learningDevice({ streams })).start(release);
  study.seek(60);
  study.press('play');
  await study.wait(50);
  return study;
}

test('a seek made while the video loads lands in the right stretch of its edit', async () => {
  const { seek, players, notices } = await playing();
  expect(players).toMatchObject([{ currentTime: 60, playing: true }]);
  seek(20);
  expect(players[0].currentTime).toBe(30);
  seek(48);
  expect(players[0].currentTime).toBe(50);
  expect(notices).toEqual([LEFT_OUT]);
});

test('a track that the video joins late says so, when it is opened and when an early line is tapped', async () => {
  const { choose, seek, shown, notices } = await openRelease(release);
  choose('Core');
  expect([shown(), notices]).toEqual([['Core', 20, 260], [LEFT_OUT]]);
  seek(32);
  seek(16);
  expect([shown(), notices]).toEqual([
    ['Core', 20, 260],
    [LEFT_OUT, LEFT_OUT],
  ]);
});

test('the title follows the picture through the talk between tracks, both ways', async () => {
  const { playTo, shown } = await openRelease(release);
  const titles = [];
  for (const seconds of [125, 131, 250, 270, 250, 120]) {
    await playTo(seconds);
    titles.push(shown());
  }
  expect(titles).toEqual([
    ['Squats', 100, 125],
    ['Chest', 1, 131],
    ['Chest', 100, 250],
    ['Core', 30, 270],
    ['Core', 20, 250],
    ['Chest', 0, 120],
  ]);
});

describe('Play at the end', () => {
  test('of a video that has played out starts the track that the title names', async () => {
    const { playTo, press, shown, state, players } = await openRelease(release);
    await playTo(999);
    players[0].playToEnd();
    expect(state().playing).toBe(false);
    press('play');
    expect([shown(), players[0].playing]).toEqual([['Core', 20, 260], true]);
  });

  test('does so too after a jump to the end, and from a headset', async () => {
    const { playTo, press, send, shown, players } = await openRelease(release);
    await playTo(990);
    press('pause');
    send({ type: 'seek-by', deltaMs: 15_000 });
    // As a browser does by itself.
    players[0].currentTime = 0;
    players[0].play();
    expect(shown()).toEqual(['Core', 20, 260]);
  });

  test.each([
    [900, 900],
    [1000, 985],
  ])('of a search with its likely spot at %d s goes on from %d s', async (likely, seconds) => {
    const lacking = aRelease([...release.tracks, trackAt('Stretch', [], { likelyStartMs: likely * 1000 })]);
    const { choose, seek, press, shown } = await openRelease(lacking);
    choose('Stretch');
    seek(1000);
    press('play');
    expect(shown()).toEqual(['Stretch', seconds, seconds]);
  });

  test('of the last music file plays it again, while an earlier one runs into the next', async () => {
    const { choose, press, wait, state, players } = await openRelease({ ...release, videoUri: null });
    choose('Chest');
    press('play');
    await wait(50);
    players.at(-1).playToEnd();
    await wait(50);
    expect(players.at(-1)).toMatchObject({ source: 'tracks/Core.wav', playing: true });
    players.at(-1).playToEnd();
    expect(state().playing).toBe(false);
    press('play');
    expect(players.at(-1)).toMatchObject({ source: 'tracks/Core.wav', currentTime: 0, playing: true });
  });
});

test('voice off selects the music-only stream where the phone can tell it apart', async () => {
  const streams = [{ label: 'English' }, { label: 'Music' }];
  const { setSwitches, wait, players } = await playing(streams);
  setSwitches({ voiceOff: true });
  await wait(50);
  expect(players).toMatchObject([{ audioTrack: streams[1], muted: false, currentTime: 60 }]);
  setSwitches({ voiceOff: false });
  expect(players[0].audioTrack).toBe(streams[0]);
});

test('with streams that look alike, the music file follows the muted video and makes up a lag', async () => {
  const { setSwitches, wait, state, players } = await playing([{ label: 'Unknown' }, { label: 'Unknown' }]);
  setSwitches({ voiceOff: true });
  players[0].currentTime = 60.01;
  await wait(100);
  expect(players).toMatchObject([
    { muted: true, audioTrack: null },
    { source: 'tracks/Squats.wav', playing: true },
  ]);
  players[0].currentTime = 60.3;
  players[1].currentTime = 60.25;
  await wait(50);
  expect(players[1].playbackRate).toBeGreaterThan(1);

  players[1].pause();
  expect(state().playing).toBe(false);
  expect(players[0].playing).toBe(false);
});

test('the place, learning mode and voice off are as they were left', async () => {
  const streams = [{ label: 'English' }, { label: 'Music' }];
  const device = await learningDevice({ streams });
  const first = await device.open(release);
  first.choose('Chest');
  first.seek(32);
  first.setSwitches({ learningMode: true });
  first.setSwitches({ voiceOff: true });
  await first.wait(50);

  const second = await device.open(release);
  expect(second.shown()).toEqual(['Chest', 32, 162]);
  expect(second.state()).toMatchObject({ learningMode: true, voiceOff: true });
  expect(second.players).toMatchObject([{ audioTrack: streams[1], muted: false }]);
  second.setSwitches({ voiceOff: false });
  await second.wait(50);
  expect((await device.open(release)).state()).toMatchObject({ learningMode: true, voiceOff: false });
});

test('a release that is mended in the background plays on', async () => {
  const device = await learningDevice();
  const { playTo, shown, state, players } = await device.open(release);
  await playTo(150);
  const tracks = release.tracks.with(1, trackAt('Chest', [[5, 100, 130]]));
  await device.db.write((batch) => batch.keep('releases', { ...release, tracks }));
  expect([shown(), state().track.videoSpans[0].fromMs]).toEqual([['Chest', 20, 150], 5000]);
  expect(players).toMatchObject([{ playing: true }]);
});

test('the place is kept when fetched notes give its track another name', async () => {
  const device = await learningDevice();
  const first = await device.open(release);
  first.choose('Chest');
  first.seek(32);
  const tracks = release.tracks.with(
    1,
    trackAt('Bench', [[0, 100, 130]], { trackId: release.tracks[1].trackId }),
  );
  await device.db.write((batch) => batch.keep('releases', { ...release, tracks, prepared: false }));
  expect((await device.open({ ...release, tracks })).shown()).toEqual(['Bench', 32, 162]);
});

test('a video that fails leaves the music playing from the same place', async () => {
  const { giveUpVideo, wait, players } = await playing();
  giveUpVideo();
  await wait(50);
  expect(players).toMatchObject([
    { released: true },
    { source: 'tracks/Squats.wav', currentTime: 60, playing: true },
  ]);
});

test('a class started from the watch waits until every player has been released', async () => {
  const { players, liveClass, wait } = await playing();
  const started = jest.fn();
  void liveClass.start().then(started);
  await wait(50);
  expect(started).not.toHaveBeenCalled();
  await wait(1000);
  expect(started).toHaveBeenCalled();
  expect(players).toMatchObject([{ released: true }]);
});
