import { incomingFile } from '../../../../test/fakes/memoryFiles';
import { broken, fixtureBytes, minuteMp3 } from '../../../../test/support/audioFixtures';
import { openLibrary } from '../../../../test/support/library';

const add = async (bytes) => (await openLibrary()).add(incomingFile('song', bytes));

describe.each([true, false])('an MP3 (length header: %s)', (hasLengthHeader) => {
  test.each([
    ['its last two thirds zeros', 1 / 3, 1, 'zeros'],
    ['its middle noise', 1 / 3, 2 / 3, 'noise'],
    ['its middle zeros', 0.4, 0.5, 'zeros'],
  ])('with %s is refused as damaged', async (_, ...damage) => {
    expect(await add(broken(minuteMp3({ hasLengthHeader }), ...damage))).toMatchObject({
      kind: 'refused',
      reason: 'damaged',
    });
  });

  const whole = minuteMp3({ hasLengthHeader });
  const picture = Buffer.alloc(128 ** 2 * 4, 7);
  const apeFooter = Buffer.from('APETAGEX'.padEnd(32, '\0'));
  apeFooter.writeUInt32LE(picture.length + 32, 12);

  test.each([
    ['whole', [whole], 60],
    ['with a picture in an APE tag', [whole, picture, apeFooter], 60],
    ['joined to one with a large tag', [whole, Buffer.from('ID3\x03\0\0\0\x04\0\0'), picture, whole], 120],
  ])('%s comes in without a word', async (_, pieces, seconds) => {
    const { track } = await add(Buffer.concat(pieces));
    expect([Math.round(track.durationMs / 2000) * 2, track.cutShort]).toEqual([seconds, undefined]);
  });
});

const MADE = {
  'minute.mp3': minuteMp3,
  'long.aac': () => Buffer.concat(Array(61).fill(fixtureBytes('tone.aac'))),
};
const bytesOf = (name) => MADE[name]?.() ?? fixtureBytes(name);

test.each([
  ...['minute.mp3', 'constant-no-header.mp3', 'variable-no-header.mp3'],
  ...['tone.aac', 'tone.flac', 'tone.wav', 'tone.aiff', 'tone.opus'],
])('%s is said to be cut short only if it is', async (name) => {
  const bytes = bytesOf(name);
  const { library, notices } = await openLibrary();
  await library.importFiles([incomingFile(name, bytes)], 'local');
  await library.importFiles([incomingFile(name, bytes.subarray(0, bytes.length * 0.7))], 'local');
  expect(notices.map(({ detail }) => detail)).toEqual(['', '1 file cut short']);
});

test.each([1, 0.8])('raw AAC with zeros from its middle to %d of its length is cut short', async (to) => {
  const { track } = await add(broken(bytesOf('long.aac'), 0.5, to, 'zeros'));
  expect([track.cutShort, track.durationMs < 70_000]).toEqual([true, true]);
});

test('an M4A with zeros in place of sound is refused as damaged', async () => {
  const { add: addFile, files } = await openLibrary();
  const { track } = await addFile(incomingFile('song', bytesOf('long.aac')));
  const m4a = files.contents.get(track.fileUri);
  expect((await add(m4a)).kind).toBe('added');
  expect(await add(broken(m4a, 0.5, 0.8, 'zeros'))).toMatchObject({ kind: 'refused', reason: 'damaged' });
});
