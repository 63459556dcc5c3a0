import fc from 'fast-check';
import { demoTracks } from '../../../../dev/library/demoTracks';
import { taggedWav } from '../../../../dev/library/taggedWav';
import { incomingFile } from '../../../../test/fakes/memoryFiles';
import { fixtureBytes, TONE_FILES } from '../../../../test/support/audioFixtures';
import { fixture, openLibrary } from '../../../../test/support/library';
import { readOpening } from '../../../core/library/container';
import { flacIsWhole } from '../../../core/library/flac';
import { mp3LengthHeader } from '../../../core/library/frames';
import { LIMITS } from '../../../types/limits';
import { encodeWav } from '../../../utils/wav';

const firstPart = (name, share) => {
  const bytes = fixtureBytes(name);
  return incomingFile(name, bytes.subarray(0, bytes.length * share));
};

async function lengthHeaderOf(files, path) {
  const source = await files.open(path);
  return mp3LengthHeader(await readOpening(source), source.size);
}

describe('tags and length', () => {
  test.each(TONE_FILES.map((name, index) => [name, index + 1]))(
    '%s, whatever it is called',
    async (name, number) => {
      const { add } = await openLibrary();
      const { track } = await add(incomingFile('wrong.mp3', fixtureBytes(name)));
      expect(track).toMatchObject({
        title: `Noël 夜 ${number}`,
        artist: 'Up/Down',
        album: 'Tones',
        trackNumber: number,
      });
      expect(Math.abs(track.durationMs - 2000)).toBeLessThan(200);
    },
  );

  test('a cover that several tracks share is stored once', async () => {
    const { library, files, tracks } = await openLibrary();
    await library.importFiles(['tone.mp3', 'tone.m4a', 'tone.flac', 'tone.aiff'].map(fixture), 'local');
    const covers = await files.list('covers');
    expect(covers).toEqual([expect.stringMatching(/\.png$/)]);
    expect(tracks().map(({ coverUri }) => coverUri)).toEqual(Array(4).fill(`covers/${covers[0]}`));
  });

  test('tags are one line of bounded length', async () => {
    const { add } = await openLibrary();
    const bytes = taggedWav(new Float32Array(8000), 8000, {
      title: '  Two\r\nlines ',
      artist: '🎵'.repeat(5000),
    });
    const { track } = await add(incomingFile('a.wav', bytes));
    expect(track).toMatchObject({ title: 'Two lines', artist: '🎵'.repeat(300) });
  });

  test('the demo music comes in with its names and covers', async () => {
    const { library, files, tracks } = await openLibrary();
    await library.importFiles(
      demoTracks().map(({ name, bytes }) => incomingFile(name, bytes)),
      'local',
    );
    expect(tracks().map(({ album }) => album)).toEqual(Array(5).fill('Demo Class'));
    expect(await files.list('covers')).toHaveLength(5);
  });

  test.each(['tone.mp3', 'tone.aac', 'tone.flac', 'tone.wav', 'tone.aiff', 'tone.opus'])(
    '%s cut short has the length that is left',
    async (name) => {
      const { library } = await openLibrary();
      const { durationMs } = await library.inspect(firstPart(name, 0.7));
      expect(durationMs).toBeGreaterThan(800);
      expect(durationMs).toBeLessThan(1500);
    },
  );

  test('a whole FLAC is recognised from its end', async () => {
    const { files } = await openLibrary();
    const source = await files.open(fixture('tone.flac'));
    expect(await flacIsWhole(source, await readOpening(source))).toBe(true);
  });
});

describe('mending', () => {
  test('case 1: a variable-bitrate MP3 with no header has its true length, and is stored with a header', async () => {
    const { add, files } = await openLibrary();
    const { track } = await add(fixture('variable-no-header.mp3'));
    expect(Math.abs(track.durationMs - 60_000)).toBeLessThan(200);
    expect(await lengthHeaderOf(files, track.fileUri)).toBe('true');
  });

  test('two MP3s joined end to end get one header for both', async () => {
    const { add, files } = await openLibrary();
    const { track } = await add(
      incomingFile('mix.mp3', Buffer.concat(Array(2).fill(fixtureBytes('tone.mp3')))),
    );
    expect(Math.abs(track.durationMs - 4000)).toBeLessThan(200);
    expect(await lengthHeaderOf(files, track.fileUri)).toBe('true');
  });

  test.each(['tone.mp3', 'constant-no-header.mp3', 'tone.flac'])('%s is stored untouched', async (name) => {
    const { add, files } = await openLibrary();
    const { track } = await add(fixture(name));
    expect(fixtureBytes(name).equals(files.contents.get(track.fileUri))).toBe(true);
  });

  test('raw AAC is stored as an M4A of the same length', async () => {
    const { add, files, library } = await openLibrary();
    const { track } = await add(fixture('tone.aac'));
    expect(track.fileUri).toMatch(/\.m4a$/);
    expect((await readOpening(await files.open(track.fileUri))).container).toBe('m4a');
    expect((await library.inspect(await files.asIncoming(track.fileUri))).durationMs).toBe(track.durationMs);
  });

  test('AIFF is stored as a WAV of the same samples', async () => {
    const { add, files } = await openLibrary();
    const { track } = await add(fixture('tone.aiff'));
    const aiff = fixtureBytes('tone.aiff');
    const start = aiff.indexOf('SSND') + 16;
    const wav = Buffer.from(files.contents.get(track.fileUri));
    expect(track.fileUri).toMatch(/\.wav$/);
    expect(wav.subarray(wav.indexOf('data') + 8).equals(aiff.subarray(start, start + 32_000).swap16())).toBe(
      true,
    );
  });
});

describe('refusals', () => {
  const mp3 = fixtureBytes('tone.mp3');
  const fairPlay = Buffer.from(fixtureBytes('tone.m4a').toString('latin1').replace('mp4a', 'drms'), 'latin1');
  test.each([
    ['empty', incomingFile('a.mp3', new Uint8Array())],
    ['not-audio', incomingFile('a.mp3', Buffer.from('<html>Please sign in</html>'))],
    ['damaged', firstPart('tone.m4a', 0.7)],
    ['damaged', firstPart('tone.m4a', 0.02)],
    ['damaged', firstPart('tone.mp3', 0.02)],
    ['damaged', incomingFile('a.wav', encodeWav([], 8000))],
    ['damaged', incomingFile('hole.mp3', Buffer.concat([mp3, Buffer.alloc(2_000_000), mp3]))],
    ['protected', fixture('protected.m4a')],
    ['protected', incomingFile('a.m4p', fairPlay)],
    ['video', fixture('video.mp4')],
    ['unplayable', fixture('tone.wma')],
    ['unplayable', fixture('lossless.m4a')],
    ['too-large', { name: 'a.wav', folder: '', size: LIMITS.audioBytes + 1, content: null }],
    ['too-long', incomingFile('a.wav', encodeWav(new Float32Array(LIMITS.audioMs / 1000 + 1), 1))],
  ])('%s (%#)', async (reason, file) => {
    const { add, files, tracks } = await openLibrary({ canPlay: ({ codec }) => codec !== 'alac' });
    expect(await add(file)).toMatchObject({ kind: 'refused', fileName: file.name, reason });
    expect([tracks().length, files.contents.size]).toEqual([0, 0]);
  });

  test('a file with bytes changed at random becomes a track or is refused for a named reason', async () => {
    const edits = fc.array(fc.tuple(fc.oneof(fc.nat(80), fc.nat(1500), fc.nat()), fc.nat(255)), {
      maxLength: 12,
    });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...TONE_FILES),
        edits,
        fc.nat(50_000),
        async (name, changes, length) => {
          const bytes = fixtureBytes(name);
          for (const [at, value] of changes) bytes[at % bytes.length] = value;
          const { add, files } = await openLibrary();
          const { track, reason, message } = await add(incomingFile(name, bytes.subarray(0, length)));
          expect({ reason, message }).not.toMatchObject({ reason: 'failed' });
          expect([...files.contents.keys()]).toEqual([track?.fileUri, track?.coverUri].filter(Boolean));
        },
      ),
      { seed: 8, numRuns: 300 },
    );
  });
});
