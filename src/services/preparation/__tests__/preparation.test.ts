import { counterVideo, countingUp } from '../../../../test/support/madeUpPicture';
import { excerpt, joined, quiet, song } from '../../../../test/support/madeUpSound';
import { studyTracksOf } from '../../../core/learning/starts';
import { startIdOf } from '../../../core/release/userWork';
import { preparingDevice, wav } from './device';

const SONGS = { Alpha: song(1, 32), Bravo: song(2, 41), Charlie: song(3, 36) };
const NOTES = `01. Warm-up - Alpha (0:32)
0:04 Step touch
0:11 Squat

02. Squats - Bravo (0:41)
0:09 Lunge

03. Chest - Charlie (0:36)
0:02 Press`;
// Bravo lies across the join of two saved pieces of sound.
const VIDEO = joined(quiet(5), SONGS.Alpha, quiet(243), SONGS.Bravo, quiet(4), SONGS.Charlie);
const fileOf = (title) => [
  `WAVE 3/0${Object.keys(SONGS).indexOf(title) + 1} ${title}.wav`,
  wav(SONGS[title]),
];
const startsOf = ({ tracks }) => tracks.map((track) => track.videoStartMs);
const settle = () => new Promise((resolve) => setTimeout(resolve, 20));

async function imported({ titles = Object.keys(SONGS), video = VIDEO } = {}) {
  const device = await preparingDevice();
  await device.add({ 'WAVE 3/notes.txt': NOTES, ...Object.fromEntries(titles.map(fileOf)) });
  await device.attach('video', video);
  return device;
}

it('places the tracks, finds their tempo and moves their lines, once', async () => {
  const device = await imported();
  const seen = [];
  device.jobs.store.subscribe(() => seen.push(device.progress()));
  const release = await device.prepare();

  expect(release.prepared).toBe(true);
  expect(startsOf(release)).toEqual([5000, 280_000, 325_000]);
  expect(device.audioOf(release.tracks[0]).bpm).toBeCloseTo(131, 0);
  expect(release.tracks[0].onBeat).toBe(true);
  const [, line] = release.tracks[0].lines;
  expect([line.startMs === line.printedMs, line.startMs]).toEqual([false, expect.closeTo(11_000, -3.3)]);
  expect(seen.pop()).toBeUndefined();
  expect(seen.map(({ fraction }) => fraction)).toEqual(
    seen.map(({ fraction }) => fraction).sort((a, b) => a - b),
  );
  expect([...new Set(seen.map(({ step }) => step))]).toEqual([
    'Waiting to start',
    'Opening the files',
    'Finding the beat',
    'Decoding the sound',
    'Finding the tracks in the video',
  ]);
  expect([...device.files.contents.keys()].filter((path) => path.includes('scratch'))).toEqual([]);

  expect(await device.prepare()).toBe(release);
  expect(device.decoded).toEqual([]);
});

it('places by the counter where the video is mute, and gives an absent track its likely spot', async () => {
  const device = await imported({ video: quiet(100) });
  device.picture = counterVideo(
    countingUp([
      [4.3, 4.3, 36.3],
      [55.5, 55.5, 91.5],
    ]),
  );
  const release = await device.prepare();
  expect(startsOf(release)).toEqual([expect.closeTo(4300, -2.4), null, expect.closeTo(55_500, -2.4)]);
  expect(release.tracks[1].likelyStartMs).toBeCloseTo(36_300, -3);
});

it('goes on from the last finished step after a kill', async () => {
  const killed = await imported();
  await new Promise((resolve) => {
    killed.onDecode = (what) => what === 'video@300' && new Promise(resolve);
    void killed.prepare();
  });
  const restarted = await preparingDevice(killed);
  expect(restarted.release().prepared).toBe(false);
  expect(startsOf(await restarted.prepare())).toEqual([5000, 280_000, 325_000]);
  expect(restarted.decoded).toEqual(['video@300']);
});

it('stops when cancelled, with no message, and keeps what it had finished', async () => {
  const device = await imported();
  device.onDecode = (what) => void (what === 'Bravo' && device.preparation.cancel(device.release().id));
  expect((await device.prepare()).prepared).toBe(false);
  expect([device.decoded, device.progress(), device.notices]).toEqual([['Alpha', 'Bravo'], undefined, []]);

  device.onDecode = () => {};
  expect((await device.prepare()).prepared).toBe(true);
  expect(device.decoded).not.toContain('Alpha');
});

it.each(['ends', 'is cancelled'])('does nothing while a class plays, until the wait %s', async (outcome) => {
  const device = await imported();
  device.onDecode = (what) => what === 'Bravo' && device.startClass();
  const preparing = device.prepare();
  while (device.progress().step !== 'Waiting while the class plays') await settle();
  await settle();
  expect(device.decoded).toEqual(['Alpha', 'Bravo']);

  if (outcome === 'ends') device.endClass();
  else await device.preparation.cancel(device.release().id);
  expect((await preparing).prepared).toBe(outcome === 'ends');
});

it('case 16: preparing again redoes only the new file, doubles no track and keeps the user’s work', async () => {
  const device = await imported({ titles: ['Alpha', 'Bravo'] });
  const { id: releaseId, tracks, videoUri } = await device.prepare();
  await device.db.write((batch) => {
    batch.author('corrections', {
      id: startIdOf(tracks[1].id, videoUri),
      releaseId,
      startMs: 281_234,
      skipped: false,
    });
    batch.author('notes', { id: tracks[0].lines[1].id, releaseId, text: 'Knees out' });
  });
  await device.add(
    Object.fromEntries([fileOf('Charlie'), ['notes.txt', NOTES.replace('Lunge', 'Back lunge')]]),
    { releaseId },
  );
  const again = await device.prepare();

  expect(device.decoded).toEqual(['Charlie']);
  expect(device.all('tracks')).toHaveLength(3);
  expect(device.all('playlists').map(({ entries }) => entries.length)).toEqual([3]);
  const worked = studyTracksOf(again, device.db.tables.getState());
  expect(startsOf({ tracks: worked })).toEqual([5000, 281_234, 325_000]);
  expect([worked[0].lines[1].userNote, worked[1].lines[0].text]).toEqual(['Knees out', 'Back lunge']);
});

it('takes in a file that is added while it runs', async () => {
  const device = await imported({ titles: ['Alpha', 'Bravo'] });
  device.onDecode = (what) => what === 'video@0' && device.add(Object.fromEntries([fileOf('Charlie')]));
  expect(startsOf(await device.prepare())).toEqual([5000, 280_000, 325_000]);
});

it.each([
  ['Bravo', '“Bravo”', [5000, null, 325_000]],
  ['video', 'the sound of the video', [null, null, null]],
])('prepares the rest when %s cannot be decoded, and says so', async (name, words, starts) => {
  const device = await imported();
  device.undecodable.add(name);
  const release = await device.prepare();
  expect([release.prepared, startsOf(release)]).toEqual([true, starts]);
  expect(device.audioOf(release.tracks[2]).bpm).not.toBeNull();
  expect(device.notices).toMatchObject([{ tone: 'error', detail: expect.stringContaining(words) }]);

  device.undecodable.clear();
  await device.attach('video', VIDEO);
  expect(startsOf(await device.prepare())).toEqual([5000, 280_000, 325_000]);
});

it.each(['Bravo', 'video@300'])(
  'waits while the app is in the background at %s, however often',
  async (step) => {
    const device = await imported();
    let visits = 0;
    device.onDecode = (what) => {
      if (what !== step || ++visits > 3) return;
      device.appState.goTo('background');
      void settle().then(() => device.appState.goTo('active'));
    };
    expect(startsOf(await device.prepare())).toEqual([5000, 280_000, 325_000]);
    expect([visits, device.notices]).toEqual([4, []]);
  },
);

it('reads the counter on after the app has been in the background', async () => {
  const device = await imported({ titles: ['Alpha'], video: quiet(60) });
  const picture = counterVideo(countingUp([[4.3, 4.3, 36.3]]));
  let visits = 0;
  device.picture = (request) => {
    if (++visits <= 2) ['background', 'active'].forEach(device.appState.goTo);
    return picture(request);
  };
  expect(startsOf(await device.prepare())[0]).toBeCloseTo(4300, -2.4);
});

it('stays unprepared if the interruptions never end', async () => {
  const device = await imported();
  device.onDecode = () => ['background', 'active'].forEach(device.appState.goTo);
  expect(await device.preparation.start(device.release().id)).toMatchObject({ state: 'failed' });
  expect(device.release().prepared).toBe(false);
});

it('takes back, once, an opening that version 1 claimed where the video is silent', async () => {
  const device = await imported({
    video: joined(SONGS.Alpha, quiet(10), excerpt(SONGS.Bravo, 6), SONGS.Charlie),
  });
  const release = await device.prepare();
  expect(release.tracks[1].videoSpans[0].fromMs).toBeCloseTo(6000, -3.3);
  const tracks = release.tracks.map((track) => ({
    ...track,
    videoSpans: [{ ...track.videoSpans[0], fromMs: 0 }],
  }));
  await device.releases.update(release.id, () => ({ ...release, tracks, failedTries: undefined }));

  const upgraded = await preparingDevice(device);
  await upgraded.preparation.caughtUp;
  const restarted = await preparingDevice(upgraded);
  await restarted.preparation.caughtUp;
  expect([upgraded.release(), upgraded.notices, restarted.decoded]).toEqual([release, [], []]);
});

it('tries a file that it could not decode again when the app next starts, without a word', async () => {
  const device = await imported();
  device.undecodable.add('Bravo');
  expect((await device.prepare()).problem).toBe('This device could not decode “Bravo”.');

  const restarted = await preparingDevice(device);
  await restarted.preparation.caughtUp;
  expect(startsOf(restarted.release())).toEqual([5000, 280_000, 325_000]);
  expect([restarted.decoded, restarted.notices, restarted.release().problem]).toEqual([
    ['Bravo'],
    [],
    undefined,
  ]);
});

it('stops with the cause on a full disk, and finishes once there is room', async () => {
  const device = await imported();
  device.files.full = true;
  expect((await device.prepare()).prepared).toBe(false);
  expect(device.outcome.message).toMatch(/not enough free space/);

  device.files.full = false;
  expect((await device.prepare()).prepared).toBe(true);
});

it('leaves nothing of a video’s steps once the video is deleted', async () => {
  const device = await imported();
  await device.releases.removeVideo((await device.prepare()).id);
  expect([...device.files.contents.keys()].filter((path) => path.includes('video'))).toEqual([]);
});
