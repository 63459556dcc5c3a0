import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/index-native.js';
import { demoRelease, filesOf, releaseDevice, tone, zipOf } from '../../../../test/support/releases';

const SONG = { '01 Alpha.wav': tone(1) };
const VIDEO = demoRelease()['TEMPO 8/TEMPO8.mp4'];
const many = (count) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`PUMP 9/${index}.mp3`, 'x']));

async function encrypted() {
  const writer = new ZipWriter(new Uint8ArrayWriter(), {
    password: 'secret',
    zipCrypto: true,
    level: 0,
    useWebWorkers: false,
  });
  await writer.add('01.wav', new Uint8ArrayReader(tone(1)));
  return writer.close();
}

/** Rewrites the size that the archive's directory declares for each entry. */
function declaring(size, zip) {
  const bytes = Buffer.from(zip);
  for (let at = -1; (at = bytes.indexOf('PK\x01\x02', at + 1)) >= 0;) bytes.writeUInt32LE(size, at + 24);
  return bytes;
}

test.each([
  ['not an archive', () => 'hello', /damaged/],
  ['cut short', () => zipOf(SONG).subarray(0, 200), /damaged/],
  ['corrupt in its last file', () => zipOf({ ...SONG, 'v.mp4': VIDEO }).fill(7, 90_000, 90_010), /damaged/],
  ['larger than it declares', () => declaring(100, zipOf({ 'a.wav': new Uint8Array(5_000_000) })), /damaged/],
  ['encrypted', encrypted, /encrypted/],
  ['escaping upwards', () => zipOf({ ...SONG, 'a/../../x.mp3': 'x' }), /outside the archive/],
  ['escaping with backslashes', () => zipOf({ ...SONG, '..\\x.mp3': 'x' }), /outside the archive/],
  ['escaping from the root', () => zipOf({ ...SONG, '/x.mp3': 'x' }), /outside the archive/],
  ['over 500 files', () => zipOf(many(501)), /more than 500 files/],
  [
    'over 500 files with those it nests',
    () => zipOf({ 'a.zip': zipOf(many(2)), 'b.zip': zipOf(many(499)) }),
    /more than 500 files/,
  ],
  ['over 20 GB', () => declaring(0xf0000000, zipOf(many(6))), /more than 20 GB/],
  [
    'nested too deeply',
    () => zipOf({ 'a.zip': zipOf({ 'b.zip': zipOf(SONG) }) }),
    /archives inside archives/,
  ],
  ['only litter', () => zipOf({ '__MACOSX/._a': 'x' }), /no music, video or notes/],
])('an archive that is %s is refused and leaves nothing', async (_, make, message) => {
  const { review, files } = await releaseDevice();
  const { drafts, problems } = await review({ 'PUMP 9.zip': await make() });
  expect(problems).toEqual([{ fileName: 'PUMP 9.zip', message: expect.stringMatching(message) }]);
  expect([drafts, files.contents.size]).toEqual([[], 0]);
});

/** Slows the video's clock a hundred times. */
function overlongVideo() {
  const bytes = Buffer.from(VIDEO);
  const timescale = bytes.indexOf('mdhd') + 16;
  bytes.writeUInt32BE(Math.floor(bytes.readUInt32BE(timescale) / 100), timescale);
  return bytes;
}

test.each([
  ['notes.pdf', () => 'hello', /damaged, or is not a PDF/],
  ['notes.pdf', () => new Uint8Array(100 * 1024 ** 2 + 1), /larger than 100 MB/],
  ['notes.txt', () => '0:00 a\n'.repeat(150_000), /larger than 1 MB/],
  ['notes.txt', () => '0:00 a\n0:10 b\n'.repeat(201), /more than 200 tracks/],
  ['notes.txt', () => '0:00 a\n'.repeat(1001), /more than 1,000 lines/],
  ['notes.key', () => 'hello', /not music, a video/],
  ['notes.docx', () => 'hello', /save or export it as plain text/],
  ['notes.txt', () => '{\\rtf1\\ansi\n0:00 Squat\\par\n}', /save or export it as plain text/],
  ['notes.txt', () => zipOf({ 'word/document.xml': '0:00 Squat' }), /save or export it as plain text/],
  ['notes.pdf', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex'), /save or export it as plain text/],
  ['notes.txt', () => tone(1), /not plain text/],
  ['notes.txt', () => ' \n', /no text in it/],
  ['all.m3u', () => 'song.mp3\n'.repeat(201), /more than 200 tracks/],
  ['class.mp4', () => VIDEO.subarray(0, 400_000), /damaged or incomplete/],
  ['class.mp4', overlongVideo, /longer than 3 hours/],
  ['02 Beta.mp3', () => '', /empty/],
])('a bad %s is named with its cause, and the music still comes in', async (fileName, make, message) => {
  const { review } = await releaseDevice();
  const { drafts, problems } = await review({ ...SONG, [fileName]: make() });
  expect(problems).toEqual([{ fileName, message: expect.stringMatching(message) }]);
  expect(drafts).toMatchObject([{ tracks: [{ title: 'Alpha' }] }]);
});

test('a folder past a limit is refused before any file is read', async () => {
  const { review, releases } = await releaseDevice();
  expect((await review(many(501))).problems).toEqual([
    { fileName: 'PUMP 9', message: expect.stringMatching(/500 files/) },
  ]);
  expect((await review(many(2001))).failure).toMatch(/at most 2,000 files/);
  await releases.read([{ name: 'a.mp4', folder: 'PUMP 9', size: 21 * 1024 ** 3, content: null }]);
  expect(releases.store.getState().problems).toEqual([
    { fileName: 'PUMP 9', message: expect.stringMatching(/20 GB/) },
  ]);
});

describe.each([
  ['a folder', demoRelease()],
  ['an archive', { 'TEMPO 8.zip': zipOf(demoRelease()) }],
])('case 15: importing %s', (_, contents) => {
  const leftBehind = ({ files, all }) => [
    ...files.contents.keys(),
    ...['releases', 'tracks', 'playlists'].flatMap(all),
  ];

  test.each(['Unpacking|Reading TEMPO8.mp4', 'Copying TEMPO8.mp4', 'Copying 03'])(
    'cancelled at “%s” leaves nothing',
    async (step) => {
      const device = await releaseDevice();
      const { releases, jobs } = device;
      jobs.store.subscribe(([job]) => job?.step.match(step) && jobs.cancel('releaseImport'));
      await releases.read(filesOf(contents));
      expect([await releases.save(), releases.store.getState().failure]).toEqual([[], null]);
      await releases.discard();
      expect(leftBehind(device)).toEqual([]);
    },
  );

  test.each([500_000, 1_200_000])('with room for %d bytes says so and leaves nothing', async (capacity) => {
    const device = await releaseDevice();
    device.files.capacity = capacity;
    const { problems } = await device.review(contents);
    await device.releases.save();
    expect(problems[0]?.message ?? device.releases.store.getState().failure).toMatch(/not enough free space/);
    expect(leftBehind(device)).toEqual([]);
  });

  test('can be saved again after the records could not be written', async () => {
    const { review, releases, records, files, all } = await releaseDevice();
    await review(contents);
    records.failWrites = true;
    expect(await releases.save()).toEqual([]);
    expect(releases.store.getState().failure).toMatch(/not enough free space/);
    records.failWrites = false;
    await releases.save();
    expect(await files.sizeOf(all('releases')[0].videoUri)).toBe(VIDEO.length);
    expect(files.contents.size).toBe(5);
  });
});
