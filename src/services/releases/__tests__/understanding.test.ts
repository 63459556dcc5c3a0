import { fixtureBytes } from '../../../../test/support/audioFixtures';
import { taggedWav } from '../../../../dev/library/taggedWav';
import { demoRelease, releaseDevice, tone, zipOf } from '../../../../test/support/releases';
import { releaseTitle } from '../../../core/release/identity';
import { openMedia } from '../../../utils/media';

const draftsOf = async (contents) => (await (await releaseDevice()).review(contents)).drafts;
const codesOf = ({ tracks }) => tracks.map(({ code, extra }) => (extra ? `(${code})` : code)).join(' ');
const filesIn = ({ tracks }) => tracks.map(({ audio }) => audio?.fileName);
const tagged = (seconds, tags) => taggedWav(new Float32Array(seconds * 8000), 8000, tags);
const music = (folder, names, from = 1) =>
  Object.fromEntries(names.map((name, index) => [`${folder}${name}.wav`, tone(from + index)]));

const NOTES =
  '1. Warm-up - Alpha (0:04)\n0:00 a\n\n2. Squats - Beta (0:10)\n0:00 b\n\n3. Core - Gamma (0:16)\n0:00 c';

test('a release folder becomes a class, with its formats and weights', async () => {
  const device = await releaseDevice();
  const [release] = await device.add({
    ...demoRelease(),
    'TEMPO 8/.DS_Store': 'x',
    'TEMPO 8/__MACOSX/._TEMPO8.mp4': 'x',
  });
  expect(release).toMatchObject({ program: 'TEMPO', number: '8', prepared: false, missingItems: [] });
  expect(release.tracks.map(({ slot, title, lines }) => `${slot}: ${title}, ${lines.length}`)).toEqual([
    'Warm-up: First Light, 8',
    'Squats: Heavy Weather, 8',
    'Chest: Café Neon, 8',
    'Core: Last Mile, 8',
  ]);

  const [whole, long, short] = device.all('playlists');
  expect([whole.name, long.name, short.name]).toEqual(['TEMPO 8', 'TEMPO 8 · 45 min', 'TEMPO 8 · 30 min']);
  expect(whole.entries).toMatchObject(
    release.tracks.map(({ trackId, weight }) => ({ trackId, equipment: weight })),
  );
  expect(long).toMatchObject({
    parentId: whole.id,
    formatMinutes: 45,
    entries: [0, 1, 3].map((index) => ({ parentEntryId: whole.entries[index].id })),
  });
});

test('two devices that import it in different ways agree on everything', async () => {
  const [phone, tablet] = [await releaseDevice(), await releaseDevice()];
  const [first] = await phone.add(demoRelease());
  const [second] = await tablet.add({ 'download.zip': zipOf(demoRelease()) });
  expect(second).toEqual({ ...first, importedAt: second.importedAt });
  expect(tablet.all('playlists')).toEqual(phone.all('playlists'));
  expect(phone.all('playlists').map(({ updatedAt }) => updatedAt.slice(0, 4))).toEqual([
    '1970',
    '1970',
    '1970',
  ]);
});

test('case 14: two ZIPs with the same inner names are two releases, each in order', async () => {
  const inner = (from) => zipOf(music('Music/', ['10', '1B', 'E5', '2', '1A'], from));
  const device = await releaseDevice();
  const releases = await device.add({ 'PUMP 1.zip': inner(1), 'PUMP 2.zip': inner(6) });
  expect(releases.map((release) => `${releaseTitle(release)}: ${codesOf(release)}`)).toEqual([
    'PUMP 1: 1A 1B 2 10 E5',
    'PUMP 2: 1A 1B 2 10 E5',
  ]);
  expect(device.all('tracks')).toHaveLength(10);
  expect(await device.files.list('staging')).toEqual([]);
});

test.each([
  [
    'archives with no number',
    { 'a.zip': zipOf(music('', ['1', '2'])), 'b.zip': zipOf(music('', ['1', '2'], 3)) },
    ['My release 1', 'My release 2'],
  ],
  [
    'archives whose files differ only in content',
    { 'Spring.zip': zipOf({ '1.wav': tone(1, 200) }), 'Autumn.zip': zipOf({ '1.wav': tone(1, 300) }) },
    ['Spring', 'Autumn'],
  ],
  [
    'archives with the same inner folder',
    { 'a.zip': zipOf({ 'PUMP 1/1.wav': tone(1, 200) }), 'b.zip': zipOf({ 'PUMP 1/1.wav': tone(1, 300) }) },
    ['PUMP 1', 'PUMP 1'],
  ],
  [
    'a folder of releases',
    { ...music('All/PUMP 9/Musik/', ['1']), ...music('All/STEP 4/', ['1'], 2) },
    ['PUMP 9', 'STEP 4'],
  ],
  [
    'releases filed by program',
    { ...music('PUMP/91/', ['1']), ...music('PUMP/92/Music/', ['1'], 2) },
    ['PUMP 91', 'PUMP 92'],
  ],
  [
    'a folder of named releases',
    { ...music('All/PUMP United/', ['1']), ...music('All/STEP United/', ['1'], 2) },
    ['PUMP United', 'STEP United'],
  ],
  ['two discs', { ...music('PUMP 9/CD1/', ['1']), ...music('PUMP 9/CD2/', ['2'], 2) }, ['PUMP 9']],
  ['an archive and loose notes', { 'Music.zip': zipOf(music('', ['1'])), 'PUMP92.txt': NOTES }, ['PUMP 92']],
  [
    'an archive in an archive',
    { 'LW12.zip': zipOf({ 'LIFTWAVE 12 music.zip': zipOf(music('', ['1'])), 'notes.txt': NOTES }) },
    ['LIFTWAVE 12'],
  ],
  [
    'loose files of two albums',
    Object.fromEntries(
      [1, 2, 3, 4].map((n) => [
        `${Math.ceil(n / 2)} Song ${n}.wav`,
        tagged(n, { album: `PUMP™ ${107 + (n % 2)}` }),
      ]),
    ),
    ['PUMP 108', 'PUMP 107'],
  ],
  [
    'songs that carry their own albums',
    Object.fromEntries([1, 2, 3].map((n) => [`PUMP 9/${n}.wav`, tagged(n, { album: `Hits ${n}` })])),
    ['PUMP 9'],
  ],
  ['files that name nothing', music('', ['01 Alpha', '02 Beta']), ['My release 1']],
])('%s', async (_, contents, titles) => expect((await draftsOf(contents)).map(releaseTitle)).toEqual(titles));

test('a release with no name is not saved until it has one', async () => {
  const { review, releases, all } = await releaseDevice();
  const { drafts } = await review(music('', ['01 Alpha', '02 Beta']));
  releases.correct(0, { ...drafts[0], program: ' ' });
  expect(await releases.save()).toEqual([]);
  expect(releases.store.getState().failure).toMatch(/Give the program a name/);
  releases.correct(0, { ...drafts[0], program: 'Mine' });
  await releases.save();
  expect(all('playlists')).toMatchObject([
    { name: 'Mine 1', entries: [{ title: 'Alpha' }, { title: 'Beta' }] },
  ]);
});

test.each([
  [['01 a', '05 b', '06 c', '10 d', 'Bonus/05 e', 'Bonus/06 f'], '1 5 6 10 (5) (6)'],
  [['Plain/01 a', 'Plain/02 b', 'Voice/01 c', 'Voice/02 d'], '1 2 (1) (2)'],
  [['60 min/01 a', '60 min/02 b', '30 min/02 c'], '1 2 (2)'],
  [['01 H1 a', '02 H2A b', '03 H2B c', '04 E1 d'], 'H1 H2A H2B E1'],
  [['01 a', 'A03 b', 'B03 c', '04 Express Yourself', 'B4 e'], '1 A3 B3 4 (B4)'],
])('the order of %j', async (names, codes) =>
  expect(codesOf((await draftsOf(music('PUMP 9/', names)))[0])).toBe(codes),
);

test('files are matched by title before number, and a ripped disc by number and length', async () => {
  const [titled] = await draftsOf({
    'n.txt': NOTES,
    '01 Beta.wav': tone(10),
    '02 alpha_Other Song.wav': tone(4),
  });
  expect(filesIn(titled)).toEqual(['02 alpha_Other Song.wav', '01 Beta.wav', undefined]);
  const [ripped] = await draftsOf({
    'n.txt': NOTES,
    '01 Track 01.wav': tone(4),
    '02 Track 02.wav': tone(16),
  });
  expect(filesIn(ripped)).toEqual(['01 Track 01.wav', undefined, '02 Track 02.wav']);
  expect(ripped.tracks.map(({ doubt }) => doubt)).toEqual([null, null, 'Matched by length alone']);
});

test('what is absent is listed, and its entry stays in the class as missing', async () => {
  const device = await releaseDevice();
  const [release] = await device.add({
    'PUMP 9/n.txt': NOTES,
    'PUMP 9/01 Track 01.wav': tone(4),
    'PUMP 9/03 Track 03.wav': tone(16),
  });
  expect(release.missingItems).toEqual(['Video', 'Music for 2 Beta']);
  expect(device.all('playlists')[0].entries[1]).toMatchObject({ title: 'Beta', trackId: null });
  expect(device.all('tracks')).toMatchObject([{ title: 'Alpha', album: 'PUMP 9' }, { title: 'Gamma' }]);
});

test('a corrected match is saved, and survives importing again', async () => {
  const device = await releaseDevice();
  const contents = { 'PUMP 9/n.txt': NOTES, 'PUMP 9/01.wav': tone(4), 'PUMP 9/02.wav': tone(10) };
  const [draft] = (await device.review(contents)).drafts;
  device.releases.edit(0, { kind: 'music', track: draft.tracks[0], audio: draft.tracks[1].audio });
  await device.releases.save();
  const [release] = await device.add(contents);
  expect(release.tracks.map(({ durationMs }) => durationMs)).toEqual([10_000, 4000, 16_000]);
});

test('one long file is kept for splitting', async () => {
  const device = await releaseDevice();
  const [release] = await device.add({ 'PUMP 9/n.txt': NOTES, 'PUMP 9/Class.wav': tone(30) });
  expect(release).toMatchObject({ mixUris: [expect.stringMatching(/\.wav$/)], missingItems: ['Video'] });
  expect(release.tracks.map(({ trackId }) => trackId)).toEqual([null, null, null]);
});

test('a long AIFF file is kept as a WAV, which can be cut', async () => {
  const device = await releaseDevice();
  const [{ mixUris }] = await device.add({ 'PUMP 9/PUMP9.aiff': fixtureBytes('tone.aiff') });
  const input = await openMedia(await device.files.open(mixUris[0]));
  expect([mixUris[0].slice(-4), await input.computeDuration()]).toEqual(['.wav', 2]);
});

test('with no notes, a lone file is split only if it is named after the release', async () => {
  expect(await draftsOf({ 'PUMP 9/PUMP9.wav': tone(5) })).toMatchObject([{ mixes: [{}], tracks: [] }]);
  expect(await draftsOf({ 'PUMP 9/Song (Club Mix).wav': tone(5) })).toMatchObject([
    { mixes: [], tracks: [{}] },
  ]);
});

test('unnumbered files take their order from their tags, even when a title begins with a digit', async () => {
  const titles = ['Zebra', '7 Rings', 'Apple'];
  const [draft] = await draftsOf(
    Object.fromEntries(
      titles.map((title, index) => [`${title}.wav`, tagged(1, { title, trackNumber: index + 1 })]),
    ),
  );
  expect(draft.tracks.map(({ code, title }) => `${code}: ${title}`)).toEqual([
    '1: Zebra',
    '2: 7 Rings',
    '3: Apple',
  ]);
});

test('a format can hold a track of its own, and there can be two of one length', async () => {
  const device = await releaseDevice();
  const formats = '45-minute format A: 1, E2\n\n45-minute format B: 1-3, 7\n\n20-minute format: 1, 2';
  const contents = { 'PUMP9.txt': `${NOTES}\n\nE2. Legs and core - Delta\n0:00 d\n\n${formats}` };
  expect((await draftsOf(contents))[0].remarks).toEqual([
    expect.stringContaining('lists track 7'),
    expect.stringContaining('20-minute format was left out'),
  ]);
  await device.add(contents);
  const outline = ({ name, entries }) => [
    name,
    ...entries.map(({ title, parentEntryId }) => title + (parentEntryId ? '↑' : '')),
  ];
  expect(device.all('playlists').map(outline)).toEqual([
    ['PUMP 9', 'Alpha', 'Beta', 'Gamma'],
    ['PUMP 9 · 45 min', 'Alpha↑', 'Delta'],
    ['PUMP 9 · 45 min, option 2', 'Alpha↑', 'Beta↑', 'Gamma↑'],
  ]);
});

test('a text file for each track is matched by its name', async () => {
  const utf16 = new Uint8Array(Buffer.from('\ufeff0:00 Café', 'utf16le'));
  const [draft] = await draftsOf({
    ...music('PUMP 9/', ['01 Alpha', '02 Beta', '10 Gamma']),
    'PUMP 9/Beta.txt': utf16,
    'PUMP 9/01.txt': '0:00 a',
    'PUMP 9/10 Gamma.txt': '0:00 c',
  });
  expect(draft.tracks.map(({ audio, lines }) => `${audio.fileName} ${lines[0].text}`)).toEqual([
    '01 Alpha.wav a',
    '02 Beta.wav Café',
    '10 Gamma.wav c',
  ]);
});

test('two files with one number and no notes are put to the user', async () => {
  const { review } = await releaseDevice();
  const { drafts } = await review({
    'X 1/01 A.wav': tone(2),
    'X 1/02 B.wav': tone(3),
    'X 1/02 C.wav': tone(4),
  });
  const doubt = 'Another file has this number';
  expect(drafts[0].tracks.map((track) => track.doubt)).toEqual([null, doubt, doubt]);
});

test('among untagged files with no numbers, a title keeps its digits', async () => {
  const { review } = await releaseDevice();
  const { drafts } = await review({
    'X 1/7 Rings.wav': tone(2),
    'X 1/Alpha.wav': tone(3),
    'X 1/Beta.wav': tone(4),
  });
  expect(drafts[0].tracks.map((track) => track.title)).toEqual(['7 Rings', 'Alpha', 'Beta']);
});

const titlesOf = ({ tracks }) => tracks.map(({ title, extra }) => (extra ? `(${title})` : title)).join(' ');

test.each([
  [['1-01 d', '1-02 c', '2-01 b', '2-02 a']],
  [['101 - d', '102 - c', '201 - b', '202 - a']],
  [['Part 1/01 d', 'Part 1/02 c', 'Part 2/01 b', 'Part 2/02 a']],
  [['CD 1/01 d', 'CD 1/02 c', 'CD 2/01 b', 'CD 2/02 a']],
  [['PUMP 9 (Disc 1)/01 d', 'PUMP 9 (Disc 1)/02 c', 'PUMP 9 (Disc 2)/01 b', 'PUMP 9 (Disc 2)/02 a']],
])('the discs %j make one class', async (names) =>
  expect((await draftsOf(music('PUMP 9/', names))).map(titlesOf)).toEqual(['d c b a']),
);

test('a class mixed from older releases is one release', async () => {
  const songs = [1, 2, 3, 4].map((n) => [
    `Mine/0${n}.wav`,
    tagged(n, { title: `s${n}`, album: `PUMP ${n % 2}` }),
  ]);
  expect((await draftsOf(Object.fromEntries(songs))).map(titlesOf)).toEqual(['s1 s2 s3 s4']);
});

test('a song that came in two qualities is one track, and the review says so', async () => {
  const [draft] = await draftsOf({
    'PUMP 9/High/01 a.wav': tone(2, 200),
    'PUMP 9/Low/01 a.wav': tone(2, 201),
  });
  expect([titlesOf(draft), draft.remarks]).toEqual(['a', [expect.stringContaining('second copy')]]);
});

test.each([
  ['list.m3u8', '#EXTM3U\r\nSongs\\c c.wav\r\nSongs\\a.wav\r\nSongs\\b.wav'],
  ['list.pls', '[playlist]\nFile1=file:///x/c%20c.mp3\nTitle1=c\nFile2=a.wav'],
])('%s gives the order', async (name, text) => {
  const drafts = await draftsOf({ ...music('PUMP 9/Songs/', ['a', 'b', 'c c']), [`PUMP 9/${name}`]: text });
  expect(drafts.map(titlesOf)).toEqual(['c c a b']);
});

test('a disc that counts 1A and 1B as 1 and 2 is matched in order', async () => {
  const notes = '1A. x - Alpha (0:04)\n0:00 a\n\n1B. y - Beta (0:10)\n0:00 b\n\n2. z - Gamma (0:11)\n0:00 c';
  const [draft] = await draftsOf({ 'n.txt': notes, '1.wav': tone(4), '2.wav': tone(10), '3.wav': tone(11) });
  expect(filesIn(draft)).toEqual(['1.wav', '2.wav', '3.wav']);
});

test('a track that combines two plays in its format, and not in the full class', async () => {
  const { add, all } = await releaseDevice();
  await add({ 'PUMP9.txt': `${NOTES}\n\n02/03. Both - Delta\n0:00 d\n\n45-minute format: 1, 2/3` });
  expect(all('playlists').map(({ entries }) => entries.map(({ title }) => title).join())).toEqual([
    'Alpha,Beta,Gamma',
    'Alpha,Delta',
  ]);
});

const movesOf = ({ tracks }) => tracks.map(({ audio, lines }) => `${audio.fileName} ${lines[0].text}`);

test('a folder for each track gives its number, and pairs its notes with its song', async () => {
  const [draft] = await draftsOf({
    ...music('STEP 5/', ['1 Warm-up/Zest', '2 Cardio/Arc']),
    'STEP 5/1 Warm-up/notes.txt': '0:00 March',
    'STEP 5/2 Cardio/notes.txt': '0:00 Jog',
  });
  expect([codesOf(draft), ...movesOf(draft)]).toEqual(['1 2', 'Zest.wav March', 'Arc.wav Jog']);
});

test('titles that the notes shorten still find their songs, and final notes win over old ones', async () => {
  const [draft] = await draftsOf({
    ...music('STEP 5/', ['Golden Hour', 'Run the Night', 'Arc']),
    'STEP 5/notes final.txt': 'run the nite\n0:00 Jog\n\ngolden hr\n0:00 March\n\nArc\n0:00 Reach',
    'STEP 5/notes old.txt': 'run the nite\n0:00 Walk\n\nArc\n0:00 Sit',
  });
  expect(movesOf(draft)).toEqual(['Run the Night.wav Jog', 'Golden Hour.wav March', 'Arc.wav Reach']);
});
