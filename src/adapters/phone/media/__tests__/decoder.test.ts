import { createAppState, createNativeDecoder } from '../../../../../test/fakes/mediaDecoder';
import { UserError } from '../../../../utils/errors';
import { createPhoneDecoder } from '../decoder';

/** Ten seconds in which each sample is its own number, and a picture for the first second only. */
function setUp() {
  const appState = createAppState();
  const native = createNativeDecoder(appState, {
    sound(uri) {
      if (uri === 'file:///broken') throw new Error('-11828');
      return Float32Array.from({ length: 80_000 }, (_, index) => index);
    },
    frame: (_view, timeMs) => (timeMs < 1000 ? { timeMs: 40, pixels: Uint8Array.of(7) } : null),
  });
  const files = { uriOf: async (path) => `file:///${path}` };
  return { open: native.open, appState, decoder: createPhoneDecoder(native, files, appState) };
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
  const { decoder, open, appState } = setUp();
  for await (const chunk of decoder.samples('song')) if (chunk.length > 0) break;
  await expect(gather(decoder.samples('broken'))).rejects.toThrow(UserError);
  expect([open.size, appState.listeners.size]).toEqual([0, 0]);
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
