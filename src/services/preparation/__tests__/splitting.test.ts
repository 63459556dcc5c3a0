import { fixtureBytes } from '../../../../test/support/audioFixtures';
import { counterVideo, countingUp } from '../../../../test/support/madeUpPicture';
import { crossfaded, excerpt, joined, quiet, song, withVoice } from '../../../../test/support/madeUpSound';
import { aPlaylist, storeRecord } from '../../../../test/support/records';
import { resolveEntries } from '../../../core/playlist/resolve';
import { missingBadges } from '../../../core/release/missing';
import { libraryFilesAfterRestart, preparingDevice, samplesOf, wav } from './device';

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
  expect(first.length + second.length).toBe(whole.length);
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
    { cutFrom: 'video', hasCoachVoice: true, videoStartMs: expect.closeTo(6000, -2.8) },
    { cutFrom: 'video', videoStartMs: expect.closeTo(45_000, -2.8), missedMs: expect.closeTo(10_000, -2.8) },
  ]);
  expect(tracks[1].lines.map(({ startMs }) => startMs)).toEqual([0, expect.closeTo(20_000, -3.4)]);
  expect(missingBadges(missingItems)).toEqual(['No original music']);

  await device.add({ 'WAVE 3/02 Bravo.wav': wav(BRAVO) });
  const [alpha, bravo] = (await device.prepare()).tracks;
  expect(alpha).toEqual(tracks[0]);
  expect(bravo).toMatchObject({ cutFrom: null, hasCoachVoice: false, videoStartMs: 35_000, missedMs: 0 });
  expect(device.release().missingItems).toEqual(['Original music for 1 Alpha']);
});

const titlesOf = (tracks) => tracks.map(({ title }) => title);

describe('a nonstop mix', () => {
  const SONGS = [song(1, 50, 16), song(2, 62, 16), song(3, 45, 16), song(4, 58, 16)];
  const NOTES = ['Alpha (0:50)', 'Bravo (1:02)', 'Charlie (0:45)', 'Delta (0:58)']
    .map((heading, index) => `0${index + 1}. Slot - ${heading}\n0:04 Step\n0:20 Lunge`)
    .join('\n\n');
  const secondsOf = (device) =>
    device
      .release()
      .tracks.map((track) => track.trackId && Math.round(device.audioOf(track).durationMs / 1000));

  it('is split where each song fades in, and says that those starts are rough', async () => {
    const device = await withNotesAnd('mix', crossfaded(6, ...SONGS), NOTES);
    const { problem } = await device.prepare();
    expect(secondsOf(device)).toEqual([44, 56, 39, 58]);
    expect(problem).toMatch(/Nothing marks where 4 of the tracks begin/);
  });

  it('is split when it lacks a song, which is named', async () => {
    const device = await withNotesAnd('mix', joined(SONGS[0], SONGS[2], SONGS[3]), NOTES);
    const { problem, missingItems } = await device.prepare();
    expect(secondsOf(device)).toEqual([50, null, 45, 58]);
    expect([problem, missingItems]).toEqual([
      expect.stringContaining('“Bravo”'),
      ['Video', 'Music for 2 Bravo'],
    ]);
  });

  it('gives no track, and the reason, when it does not fit the notes', async () => {
    const device = await withNotesAnd('mix', song(5, 300), NOTES);
    const { problem } = await device.prepare();
    expect([secondsOf(device), device.all('tracks')]).toEqual([[null, null, null, null], []]);
    expect(problem).toMatch(/could not be split.*5:00.*3:35/);
    expect(device.notices).toMatchObject([{ tone: 'error', detail: problem }]);
  });
});

it.each(['ogg', 'opus', 'm4a'])('gives a part of a .%s file one id on every device', async (type) => {
  async function idOnNewDevice() {
    const device = await preparingDevice();
    await device.add({ [`WAVE 3/mix.${type}`]: fixtureBytes(`tone.${type}`) });
    const [track] = (await device.prepare()).tracks;
    expect(track.cutFrom).toBe('mix');
    return device.audioOf(track).id;
  }
  expect(await idOnNewDevice()).toBe(await idOnNewDevice());
});

describe('music that is added to a release cut from its video', () => {
  const MUSIC = { '01 Alpha.wav': wav(ALPHA), '02 Bravo.wav': wav(BRAVO) };

  it('takes the place of the parts, in the user’s own playlists too', async () => {
    const device = await withNotesAnd('video', joined(quiet(3), ALPHA, quiet(4), BRAVO));
    const { id: releaseId, tracks } = await device.prepare();
    const part = device.audioOf(tracks[1]);
    const own = aPlaylist('Mine', [{ ...part, durationMs: 40_000 }]);
    await device.db.write((batch) => storeRecord(batch, 'playlistBases', own));

    await device.add(MUSIC, { releaseId });
    await device.prepare();
    expect(device.all('tracks').map(({ fileName }) => fileName)).toEqual(Object.keys(MUSIC));
    expect(resolveEntries(own, device.db.tables.getState())[0].track.fileName).toBe('02 Bravo.wav');
    expect(await libraryFilesAfterRestart(device)).toHaveLength(2);
  });

  it('takes their place when the two releases are joined, and gives it back when they are separated', async () => {
    const device = await withNotesAnd('video', joined(quiet(3), ALPHA, quiet(4), BRAVO));
    await device.releases.update(device.release().id, (release) => ({ ...release, tracks: [] }));
    const video = await device.prepare();
    const [music] = await device.add({
      '01.wav': wav(song(3, 70)),
      '02.wav': wav(ALPHA),
      '03.wav': wav(BRAVO),
    });

    await device.releases.rename(music.id, video);
    expect((await device.prepare()).tracks.map(({ videoStartMs }) => videoStartMs)).toEqual([
      null,
      3000,
      41_000,
    ]);
    expect(device.all('tracks')).toHaveLength(3);

    await device.releases.separate(video.id);
    expect((await device.prepare()).tracks).toEqual(video.tracks);
    expect(
      device
        .all('playlists')
        .map(({ entries }) => entries.length)
        .sort(),
    ).toEqual([2, 3]);
    expect(device.all('tracks')).toHaveLength(5);
  });

  it('is known by its sound where there are no notes, and the parts hold talk too', async () => {
    const talk = (seed) => song(seed, 25);
    const device = await withNotesAnd('video', joined(talk(8), ALPHA, quiet(4), BRAVO, talk(9)));
    await device.releases.update(device.release().id, (release) => ({ ...release, tracks: [] }));
    const { id: releaseId } = await device.prepare();

    await device.add(MUSIC, { releaseId });
    expect(titlesOf((await device.prepare()).tracks)).toEqual(['Alpha', 'Bravo']);
    expect(titlesOf(device.all('tracks'))).toEqual(['Alpha', 'Bravo']);
  });
});

it.each(['Splitting', 'Finding the beat'])(
  'leaves nothing when cancelled at “%s” and deleted',
  async (step) => {
    const device = await withNotesAnd('mix', joined(ALPHA, quiet(2), BRAVO));
    const { id } = device.release();
    const { create } = device.files;
    let cuts = 0;
    device.files.create = (path) => {
      if (step === 'Splitting' && ++cuts === 2) void device.preparation.cancel(id);
      return create(path);
    };
    device.onDecode = (what) => void (what === 'Bravo' && device.preparation.cancel(id));
    expect((await device.prepare()).prepared).toBe(false);

    await device.releases.remove(id, { withMusic: true });
    expect([device.all('tracks'), [...device.files.contents.keys()]]).toEqual([[], []]);
  },
);

it('keeps its parts when the long file can no longer be read', async () => {
  const device = await withNotesAnd('mix', joined(ALPHA, quiet(2), BRAVO));
  const { id, mixUris, tracks } = await device.prepare();
  await device.files.remove(mixUris[0]);
  await device.releases.update(id, (release) => ({ ...release, prepared: false }));
  expect(await device.prepare()).toMatchObject({
    tracks,
    problem: expect.stringContaining('the long music file'),
  });
});

it('cuts a file that two tracks share at the pause between them, and not again on a second import', async () => {
  const device = await preparingDevice();
  const files = {
    'WAVE 3/notes.txt': notes(34, 52),
    'WAVE 3/01 Alpha_Bravo.wav': wav(joined(ALPHA, quiet(2), BRAVO)),
  };
  await device.add(files);
  const prepared = await device.prepare();
  expect(prepared.tracks.map(({ durationMs }) => Math.round(durationMs / 1000))).toEqual([36, 52]);
  expect(await device.add(files)).toEqual([prepared]);
});

it('cuts a mix with no pauses where its cue sheet says', async () => {
  const device = await preparingDevice();
  const track = (number, title, start) =>
    `TRACK 0${number} AUDIO\r\n  TITLE "${title}"\r\n  INDEX 01 ${start}\r\n`;
  await device.add({
    'WAVE 3/set.wav': wav(joined(ALPHA, BRAVO)),
    'WAVE 3/set.cue': `FILE "image.flac" WAVE\r\n${track(1, 'Alpha', '00:00:00')}${track(2, 'Bravo', '00:34:15')}`,
  });
  await device.prepare();
  expect(device.all('tracks')).toMatchObject([
    { title: 'Alpha', durationMs: expect.closeTo(34_200, -2.8) },
    { title: 'Bravo', durationMs: expect.closeTo(51_800, -2.8) },
  ]);
});
