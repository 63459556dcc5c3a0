import { counterVideo, countingUp } from '../../../../test/support/madeUpPicture';
import { excerpt, joined, quiet, song, withVoice } from '../../../../test/support/madeUpSound';
import { preparingDevice, samplesOf, wav } from './device';

const [ALPHA, BRAVO] = [song(1, 34), song(2, 52)];
const notes = (first, second) =>
  `01. Warm-up - Alpha (0:${first})\n0:04 Step\n\n02. Squats - Bravo (0:${second})\n0:03 Set up\n0:30 Lunge`;

async function withNotesAnd(role, samples, text = notes(34, 52)) {
  const device = await preparingDevice();
  await device.add({ 'WAVE 3/notes.txt': text });
  await device.attach(role, samples);
  return device;
}

it('cuts a long file into library tracks that together hold every sample, and makes them a class', async () => {
  const mix = joined(ALPHA, quiet(2), BRAVO);
  const device = await withNotesAnd('mix', mix);
  const { tracks, missingItems } = await device.prepare();

  expect(tracks.map(device.audioOf)).toMatchObject([
    { title: 'Alpha', album: 'WAVE 3', trackNumber: 1, durationMs: expect.closeTo(36_000, -2.8) },
    { title: 'Bravo', album: 'WAVE 3', trackNumber: 2, bpm: expect.any(Number) },
  ]);
  const [first, second] = tracks.map((track) =>
    samplesOf(device.files.contents.get(device.audioOf(track).fileUri)),
  );
  const whole = samplesOf(wav(mix));
  expect(first.length + second.length).toBeGreaterThanOrEqual(whole.length);
  expect(first.every((sample, at) => sample === whole[at])).toBe(true);
  expect(second.every((sample, at) => sample === whole[whole.length - second.length + at])).toBe(true);
  expect(device.all('playlists')[0].entries.map(({ trackId }) => trackId)).toEqual(
    tracks.map(({ trackId }) => trackId),
  );
  expect(missingItems).toEqual(['Video']);
});

it('cuts again for corrected lengths, and keeps none of the old parts', async () => {
  const device = await withNotesAnd('mix', joined(ALPHA, BRAVO), notes(44, 42));
  await device.prepare();
  await device.add({ 'WAVE 3/notes.txt': notes(34, 52) });
  const { tracks } = await device.prepare();
  expect(tracks.map(({ durationMs }) => Math.round(durationMs / 1000))).toEqual([34, 52]);
  expect(device.all('tracks')).toHaveLength(2);
  expect(device.decoded).toEqual(['Alpha', 'Bravo']);
});

it('numbers the parts where there are no notes, doubles none when run again, and names them once there are', async () => {
  const mix = joined(ALPHA, quiet(2), BRAVO);
  const device = await withNotesAnd('mix', mix);
  await device.releases.update(device.release().id, (release) => ({ ...release, tracks: [] }));
  const { tracks } = await device.prepare();
  expect(tracks.map(({ title }) => title)).toEqual(['Track 1', 'Track 2']);

  await device.attach('mix', mix);
  expect((await device.prepare()).tracks).toEqual(tracks);

  await device.add({ 'WAVE 3/notes.txt': notes(34, 52) });
  expect((await device.prepare()).tracks.map(({ title }) => title)).toEqual(['Alpha', 'Bravo']);
  expect(device.all('tracks').map(({ title }) => title)).toEqual(['Alpha', 'Bravo']);
  expect(device.decoded).toEqual([]);
});

it('cuts tracks from the video by its counter, labels the voice, and keeps the lines true in one joined late', async () => {
  const device = await withNotesAnd(
    'video',
    withVoice(joined(quiet(6), ALPHA, quiet(5), excerpt(BRAVO, 10), quiet(5))),
  );
  device.picture = counterVideo(
    countingUp([
      [6, 6, 40],
      [35, 45, 87],
    ]),
  );
  const { tracks, missingItems } = await device.prepare();

  expect(tracks).toMatchObject([
    { cutFrom: 'video', hasCoachVoice: true, videoStartMs: expect.closeTo(6000, -2.5), missedMs: 0 },
    { cutFrom: 'video', videoStartMs: expect.closeTo(45_000, -2.5), missedMs: expect.closeTo(10_000, -2.5) },
  ]);
  expect(tracks[1].lines.map(({ startMs }) => startMs)).toEqual([0, expect.closeTo(20_000, -3.4)]);
  expect(missingItems).toEqual(['Music']);

  await device.add({ 'WAVE 3/02 Bravo.wav': wav(BRAVO) });
  const [alpha, bravo] = (await device.prepare()).tracks;
  expect(alpha).toEqual(tracks[0]);
  expect(bravo).toMatchObject({ cutFrom: null, hasCoachVoice: false, videoStartMs: 35_000, missedMs: 0 });
});
