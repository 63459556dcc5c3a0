import { readFileSync } from 'node:fs';
import { withClassRig } from '../../../../test/support/classRig';

const THREE = { One: 60, Two: 60, Three: 60 };
const HOUR_MS = 3_600_000;

const check = (name, job) => test(name, () => withClassRig({ platform: 'android' }, job));

/** Leaves "Tue Pump" saved 30 s into its second track. */
async function killMidClass(rig) {
  const playlist = await rig.startClass(THREE);
  await rig.wait(90_000);
  await rig.liveClass.send({ type: 'pause' });
  await rig.liveClass.send({ type: 'volume', volume: 0.23 });
  await rig.wait(0);
  await rig.kill();
  return playlist;
}

check('Resume is offered within 5 s of the place, with tracks still left out', async (rig) => {
  rig.clock.timersStopped = true;
  await rig.startClass({ ...THREE, Four: 60 });
  await rig.liveClass.send({ type: 'leave-out', index: 2 });
  await rig.wait(92_900);
  await rig.kill(60_000);
  await rig.wait(60_000);
  const { place } = rig.liveClass.resumeOffer.getState();
  expect([place.index, rig.device.hearing()]).toEqual([1, null]);
  expect(Math.abs(32_900 - place.positionMs)).toBeLessThan(5000);

  await rig.liveClass.resume();
  await rig.wait(100);
  expect(rig.device.sounds.at(-1)).toMatchObject({ path: 'Two', fromMs: place.positionMs });
  await rig.wait(60_000);
  expect([rig.tracksHeard(), rig.liveClass.resumeOffer.getState()]).toEqual([['One', 'Two', 'Four'], null]);
});

check('the volume and "Finish by" outlast each kill of a long class, but not its end', async (rig) => {
  const { id } = await rig.startClass({ One: 3000, Two: 3000 });
  const finishBy = rig.clock.now + 2 * HOUR_MS;
  await rig.liveClass.send({ type: 'finish-by', at: finishBy });
  for (const volume of [0.8, 0.5, 0.23]) void rig.liveClass.send({ type: 'volume', volume });
  await rig.wait(HOUR_MS + 1000);
  for (let kills = 0; kills < 2; kills++) {
    await rig.kill();
    await rig.liveClass.resume();
    await rig.wait(100);
    expect([rig.device.hearing().volume, rig.snapshot().finishBy]).toEqual([0.23, finishBy]);
  }
  await rig.liveClass.send({ type: 'end' });
  await rig.liveClass.cue(id);
  expect(rig.snapshot()).toMatchObject({ volume: 1, finishBy: null });
});

check('opening the class cues its saved place, also after an edit', async (rig) => {
  const playlist = await killMidClass(rig);
  await rig.liveClass.cue(playlist.id);
  await rig.addPlaylist({ Other: 60 }, { id: playlist.id });
  await rig.wait(1000);
  expect([rig.device.hearing(), rig.liveClass.resumeOffer.getState()]).toEqual([null, expect.anything()]);
  await rig.liveClass.send({ type: 'play' });
  expect(rig.device.hearing()).toMatchObject({ path: 'Two', positionMs: 30_000, volume: 0.23 });
});

check('only `replace` gives up the saved place, and only for a class that can play', async (rig) => {
  const { id } = await killMidClass(rig);
  await expect(rig.liveClass.cue((await rig.addPlaylist({ Other: 60 })).id)).rejects.toThrow('not finished');
  await expect(rig.liveClass.replace((await rig.addPlaylist({})).id)).rejects.toThrow('at least one track');
  expect(rig.liveClass.resumeOffer.getState()).not.toBeNull();

  await rig.liveClass.replace(id);
  expect(rig.snapshot()).toMatchObject({ index: 0, positionMs: 0, volume: 1 });
  expect(rig.liveClass.resumeOffer.getState()).toBeNull();
});

check('a class left cued at its saved place goes back to its start once that has lapsed', async (rig) => {
  const { id } = await killMidClass(rig);
  await rig.liveClass.cue(id);
  await rig.wait(HOUR_MS);
  expect(rig.snapshot()).toMatchObject({ state: 'idle', index: 0, positionMs: 0, volume: 1 });
  expect(rig.liveClass.resumeOffer.getState()).toBeNull();
});

check('a place saved by version 1 resumes', async (rig) => {
  await rig.addPlaylist(THREE);
  const saved = JSON.parse(readFileSync('test/fixtures/v1/resume.json', 'utf8'));
  for (const [key, value] of Object.entries(saved)) await rig.preferences.setItem(key, value);
  await rig.kill(120_000);
  await rig.liveClass.resume();
  await rig.wait(100);
  expect(rig.device.sounds).toMatchObject([{ path: 'One', fromMs: 30_000 }]);
  expect(rig.snapshot()).toMatchObject({ volume: 1, finishBy: null });
  await rig.wait(100_000);
  expect(rig.tracksHeard()).toEqual(['One', 'Three']);
});

const endings = {
  'End class': (rig) => rig.liveClass.send({ type: 'end' }),
  'the last track': (rig) => rig.wait(200_000),
  'an hour': (rig) => rig.kill(HOUR_MS),
  declining: (rig) => rig.kill().then(() => rig.liveClass.declineResume()),
};
for (const [name, end] of Object.entries(endings)) {
  check(`nothing is offered after ${name}`, async (rig) => {
    await rig.startClass(THREE);
    await rig.wait(10_000);
    await end(rig);
    await rig.kill();
    expect(rig.liveClass.resumeOffer.getState()).toBeNull();
  });
}
