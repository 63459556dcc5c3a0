import { taggedWav } from '../../../../dev/library/taggedWav';
import { storeRecord } from '../../../../test/support/records';
import { demoRelease, filesOf, releaseDevice, tone, zipOf } from '../../../../test/support/releases';
import { newLines } from '../../../core/release/create';
import { libraryAudio } from '../../../core/release/draft/corrections';
import { titleOf } from '../../../core/release/draft/finish';
import { releaseTitle } from '../../../core/release/identity';

const NOTES =
  '1. Warm-up - Alpha (0:04)\n0:00 a\n\n2. Squats - Beta (0:10)\n0:00 b\n\n3. Core - Gamma (0:16)\n0:00 c\n\n4. Stretch - Delta (0:22)\n0:00 d\n\n30-minute format: 1-3';
const PUMP = {
  'PUMP 9/notes.txt': NOTES,
  'PUMP 9/01.wav': tone(4),
  'PUMP 9/02.wav': tone(10),
  'PUMP 9/03.wav': tone(16),
};

const tagged = (seconds, tags) => taggedWav(new Float32Array(seconds * 8000), 8000, tags);
const outline = ({ tracks }) =>
  tracks.map((track) => `${track.extra ? '(' : ''}${titleOf(track)} ${track.audio?.fileName ?? '–'}`);

async function reviewing(contents, device) {
  device ??= await releaseDevice();
  await device.review(contents);
  return { ...device, drafts: () => device.releases.store.getState().drafts };
}

describe('corrections', () => {
  async function correcting(earlier) {
    const device = await reviewing(PUMP, earlier);
    const [alpha, beta, gamma, delta] = device.drafts()[0].tracks;
    device.releases.edit(0, { kind: 'music', track: alpha, audio: beta.audio });
    device.releases.edit(0, { kind: 'move', track: beta, side: 'before', other: alpha });
    device.releases.edit(0, { kind: 'extra', track: delta, extra: true });
    device.releases.edit(0, { kind: 'remove', track: gamma });
    return device;
  }

  test('hold when more is added, and reach the formats', async () => {
    const { review, drafts, releases, all } = await correcting();
    await review({ 'Delta.wav': tone(22) });
    await review({ 'a revised.txt': NOTES.replace('0:00 b', '0:00 B2') });
    expect(drafts().map(outline)).toEqual([['Beta 01.wav', 'Alpha 02.wav', '(Delta Delta.wav']]);
    await releases.save();
    expect(all('playlists').map(({ entries }) => entries.map(({ title }) => title).join())).toEqual([
      'Beta,Alpha',
      'Beta,Alpha',
    ]);
  });

  test('hold when a typed number passes through a stored one', async () => {
    const earlier = await releaseDevice();
    await earlier.add({ 'PUMP 1/01 Other.wav': tone(2) });
    const { releases, drafts } = await correcting(earlier);
    for (const number of ['', '1', '12']) releases.correct(0, { number });
    expect(drafts()).toMatchObject([{ number: '12', addsTo: null }]);
    expect(outline(drafts()[0])).toEqual(['Beta 01.wav', 'Alpha 02.wav', '(Delta –']);
  });

  test('can be undone', async () => {
    const { releases, drafts } = await correcting();
    releases.correct(0, { edits: drafts()[0].edits.slice(0, 1) });
    expect(outline(drafts()[0])).toEqual(['Alpha 02.wav', 'Beta 01.wav', 'Gamma 03.wav', 'Delta –']);
  });
});

describe('two releases picked together, one with untagged music', () => {
  const STEP = Object.fromEntries(
    ['One', 'Two', 'Three'].map((title, index) => [
      `0${index + 1} ${title}.wav`,
      tagged(30 + 4 * index, { title, album: 'STEP 4' }),
    ]),
  );
  const STEP_NOTES = { 'STEP 4.txt': '1. Warm-up - One (0:30)\n0:00 a\n\n2. Legs - Two (0:34)\n0:00 b' };
  const RIPPED = { 'Track 01.wav': tone(4), 'Track 02.wav': tone(10) };
  const musicOf = (drafts) =>
    Object.fromEntries(
      drafts.map((draft) => [
        releaseTitle(draft),
        draft.tracks.flatMap(({ audio }) => audio?.fileName ?? []),
      ]),
    );

  test.each([
    ['all loose', { ...STEP, ...STEP_NOTES, ...RIPPED }, Object.keys(STEP)],
    ['the other has no notes', { ...STEP, ...RIPPED }, Object.keys(STEP)],
    ['the other has no music', { 'Music.zip': zipOf(RIPPED), ...STEP_NOTES }, []],
  ])('each file goes to the notes that list it when %s', async (_, files, stepMusic) => {
    const { drafts } = await reviewing({ ...files, 'PUMP 9.txt': NOTES });
    expect(musicOf(drafts())).toEqual({ 'STEP 4': stepMusic, 'PUMP 9': Object.keys(RIPPED) });
  });

  test('a file can be moved, stays moved when more is added, and can be moved back', async () => {
    const { drafts, releases, review } = await reviewing({ ...STEP, ...RIPPED, 'PUMP 9.txt': NOTES });
    const { file } = drafts()[1].tracks[1].audio;
    releases.edit(0, { kind: 'adopt', file });
    await review({ 'Track 03.wav': tone(16) });
    expect(musicOf(drafts())).toEqual({
      'STEP 4': expect.arrayContaining(['Track 02.wav']),
      'PUMP 9': ['Track 01.wav', 'Track 03.wav'],
    });
    releases.edit(1, { kind: 'adopt', file });
    expect(musicOf(drafts())['STEP 4']).toEqual(Object.keys(STEP));
  });
});

test('a video that does not play here is left out, unless the user chooses it', async () => {
  const video = demoRelease()['TEMPO 8/TEMPO8.mp4'];
  const canPlayVideo = jest.fn().mockReturnValueOnce(true);
  const device = await releaseDevice({ canPlayVideo });
  await device.add({ 'TEMPO8.mp4': video });
  const { drafts, releases } = await reviewing(
    { 'TEMPO8 new.mp4': Buffer.concat([video, Buffer.from('\0\0\0\bfree')]) },
    device,
  );
  expect(canPlayVideo).toHaveBeenCalledWith({
    container: 'mp4',
    codecs: [expect.stringMatching(/^avc1/), 'mp4a.40.2'],
  });
  expect(drafts()).toMatchObject([
    { video: null, remarks: [expect.stringContaining('cannot play TEMPO8 new.mp4')] },
  ]);
  const [{ file }] = drafts()[0].found;
  releases.edit(0, { kind: 'use', file, used: true });
  expect(drafts()).toMatchObject([
    { video: { file }, remarks: [expect.any(String), expect.stringContaining('takes the place')] },
  ]);
});

test('songs in the Library can be added or chosen for a track, and are not copied again', async () => {
  const device = await releaseDevice();
  await device.add({ 'Track 01.wav': tone(4), 'Spare.wav': tone(40) });
  const [first, spare] = device.all('tracks');
  const { drafts, releases, all, files } = await reviewing({ 'PUMP 9/notes.txt': NOTES }, device);
  releases.edit(0, { kind: 'music', track: drafts()[0].tracks[2], audio: libraryAudio(spare) });
  await releases.takeSongs([first]);
  await releases.save();
  expect(
    all('releases')
      .at(-1)
      .tracks.map(({ trackId }) => trackId),
  ).toEqual([first.id, null, spare.id, null]);
  expect(files.contents.size).toBe(2);
});

test('an agenda is questioned, and is left out beside music until the user says otherwise', async () => {
  const agenda = { 'PUMP 9/Agenda.txt': '0:00 Welcome\n0:15 Budget' };
  const doubt = expect.stringContaining('names none of the songs');
  expect((await reviewing(agenda)).drafts()[0].notes).toMatchObject([{ used: true, doubt }]);
  const { drafts, releases } = await reviewing({ ...PUMP, ...agenda });
  expect(drafts()).toMatchObject([
    { tracks: { length: 4 }, notes: [{ used: false, doubt }, { doubt: null }] },
  ]);
  releases.edit(0, { kind: 'use', file: drafts()[0].notes[0].file, used: true });
  expect(drafts()[0].tracks.flatMap(({ lines }) => lines.map(({ text }) => text))).toContain('Welcome');
});

test.each([
  ['go on from item to item is left out', '0:02', false],
  ['start again could be notes, and is only questioned', '0:00', true],
])('a numbered agenda whose times %s', async (_, time, used) => {
  const { drafts } = await reviewing({
    'PUMP 9/01 Alpha.wav': tone(10),
    'PUMP 9/02 Beta.wav': tone(16),
    'PUMP 9/Agenda.txt': `1. Welcome\n0:00 Hello\n0:01 News\n\n2. Budget\n${time} Figures`,
  });
  expect(drafts()[0].notes).toMatchObject([{ used, doubt: expect.stringContaining('none of the songs') }]);
});

test('the review says that an encoding was guessed', async () => {
  const { drafts } = await reviewing({ 'PUMP 9.txt': Buffer.from('1. Warm-up\n0:00 Plié', 'latin1') });
  expect(drafts()[0].remarks).toEqual([expect.stringContaining('had to be guessed')]);
});

test('a lone text with no times, or a lone playlist, is named with its cause', async () => {
  const { review } = await releaseDevice();
  expect(await review({ 'terms.txt': 'All rights reserved', 'a.m3u': 'a.mp3' })).toMatchObject({
    drafts: [],
    problems: [
      { message: expect.stringContaining('has a time') },
      { message: expect.stringContaining('only lists') },
    ],
  });
});

test('remarks are capped', async () => {
  const { drafts } = await reviewing({ 'PUMP 9.txt': `${NOTES}\n\n45-minute format: 1-99` });
  expect(drafts()[0].remarks.slice(11)).toEqual([
    expect.stringContaining('track 16'),
    'And 83 more remarks like these.',
  ]);
});

test('other work gets its turn while long notes are read, and can cancel them', async () => {
  const { releases, jobs } = await releaseDevice();
  const long = Array.from(
    { length: 150 },
    (_, index) => `Track ${index}\n${'0:00 4x8 Squat\n'.repeat(300)}`,
  ).join('\n');
  await releases.read(filesOf({ 'PUMP 9.txt': NOTES }));
  const stop = jobs.store.subscribe(
    ([job]) => job?.step.includes('long') && setTimeout(jobs.cancel, 50, 'releaseImport'),
  );
  await releases.read(filesOf({ 'long.txt': long }));
  stop();
  expect(releases.store.getState().drafts).toMatchObject([{ found: { length: 1 } }]);
});

test('marks follow lines that were stored in one track and are now read as several', async () => {
  const { add, releases, db, all } = await releaseDevice();
  const files = {
    'PUMP 9/Alpha.wav': tone(4),
    'PUMP 9/Beta.wav': tone(10),
    'PUMP 9/n.txt': 'Alpha\n0:00 Sit\n0:02 Stand\n\nBeta\n0:04 Sit\n0:12 Sprint',
  };
  const [{ id, tracks }] = await add(files);
  const printed = tracks
    .flatMap((track) => track.lines)
    .map((line, index) => ({ ...line, printedMs: [0, 2000, 4000, 12_000][index] }));
  const lines = newLines(tracks[0].id, printed);
  await releases.update(id, (release) => ({
    ...release,
    tracks: [
      { ...tracks[0], lines },
      { ...tracks[1], lines: [] },
    ],
  }));
  await db.write((batch) => storeRecord(batch, 'learned', { id: lines[2].id, releaseId: id, learned: true }));

  const [again] = await add(files);
  const marked = again.tracks.map((track) =>
    track.lines.map((line) => all('learned').some((mark) => mark.id === line.id)),
  );
  expect(marked).toEqual([
    [false, false],
    [true, false],
  ]);
});

test.each([true, false])(
  'a stored file that later notes show to hold two tracks is cut; handed in again: %s',
  async (again) => {
    const device = await releaseDevice();
    const shared = { 'PUMP 9/01 Gamma_Delta.wav': tone(38) };
    await device.add(shared);
    const [{ tracks }] = await device.add({ ...(again && shared), 'PUMP 9/n.txt': NOTES });
    expect(tracks.map(({ title, mixPart }) => `${title} ${mixPart?.fromMs}`)).toEqual([
      'Alpha undefined',
      'Beta undefined',
      'Gamma 0',
      'Delta 16000',
    ]);
  },
);
