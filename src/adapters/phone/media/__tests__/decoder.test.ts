import { UserError } from '../../../../utils/errors';
import { createPhoneDecoder } from '../decoder';

/** Ten seconds in which each sample is its own number, and a picture for the first second only. */
function setUp() {
  const open = new Set();
  class Reader {
    constructor(uri) {
      this.uri = uri;
      open.add(this);
    }
    close = async () => open.delete(this);
  }
  class SoundReader extends Reader {
    constructor(uri, _stream, fromMs, rate) {
      super(uri);
      this.next = (fromMs * rate) / 1000;
    }
    async read() {
      if (this.uri === 'file:///broken') throw new Error('-11828');
      const length = Math.min(3001, 80_000 - this.next);
      return new Uint8Array(Float32Array.from({ length }, () => this.next++).buffer);
    }
  }
  class FrameReader extends Reader {
    shownAtMs = 40;
    read = async (timeMs) => new Uint8Array(timeMs < 1000 ? [7] : []);
  }
  const files = { uriOf: async (path) => `file:///${path}` };
  return { open, decoder: createPhoneDecoder({ SoundReader, FrameReader }, files) };
}

async function gather(items) {
  const all = [];
  for await (const item of items) all.push(item);
  return all;
}

test.each([
  [undefined, 0, 80_000],
  [{ fromMs: 100, toMs: 101 }, 800, 808],
  [{ fromMs: 2000.5, toMs: 4000 }, 16_004, 32_000],
  [{ fromMs: 9000, toMs: 99_000 }, 72_000, 80_000],
])('the range %j is cut to the sample', async (range, first, end) => {
  const { decoder, open } = setUp();
  const samples = (await gather(decoder.samples('song', range))).flatMap((chunk) => [...chunk]);
  expect([samples[0], samples.at(-1), samples.length, open.size]).toEqual([first, end - 1, end - first, 0]);
});

test('the system’s decoder is freed after leaving early, and after a failure', async () => {
  const { decoder, open } = setUp();
  for await (const chunk of decoder.samples('song')) if (chunk.length > 0) break;
  await expect(gather(decoder.samples('broken'))).rejects.toThrow(UserError);
  expect(open.size).toBe(0);
});

test('a time with no picture gives null', async () => {
  const { decoder, open } = setUp();
  const size = { width: 1, height: 1 };
  const frames = decoder.frames('video', {
    timesMs: [50, 5000],
    crop: { left: 0, top: 0, ...size },
    ...size,
  });
  expect(await gather(frames)).toEqual([{ timeMs: 40, ...size, pixels: Uint8Array.of(7) }, null]);
  expect(open.size).toBe(0);
});
