import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import { readFileSync } from 'node:fs';

test.describe.configure({ mode: 'default' });

let page;

// The adapter alone, since no screen shows single samples or frames.
test.beforeAll(async ({ browser, baseURL }) => {
  const { outputFiles } = await build({
    entryPoints: ['src/adapters/browser/media/index.ts'],
    bundle: true,
    globalName: 'adapter',
    write: false,
  });
  page = await browser.newPage();
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(baseURL);
  await page.addScriptTag({ content: outputFiles[0].text });
});

test.afterAll(() => page.close());

const decode = (method, file, request = {}) =>
  page.evaluate(
    async ([method, bytes, request]) => {
      const source = {
        size: bytes.length,
        read: async (at, length) => bytes.slice(at, at + length),
        close() {},
      };
      const { decoder } = globalThis.adapter.createMediaPorts({ open: async () => source });
      return Array.fromAsync(decoder[method]('', request));
    },
    [method, new Uint8Array(readFileSync(`test/fixtures/decoder/${file}`)), request],
  );

async function listen(file, request) {
  const samples = (await decode('samples', file, request)).flatMap((chunk) => [...chunk]);
  const peak = Math.max(...samples);
  return { length: samples.length, peak, clickAt: samples.indexOf(peak) };
}

for (const file of ['click.mp3', 'click.m4a', 'click.ogg', 'click.opus', 'click.flac', 'steps.mp4']) {
  test(`the click in ${file} is decoded at its own sample, whole and from a range`, async () => {
    expect(await listen(file)).toMatchObject({ clickAt: 20_000, peak: expect.closeTo(0.4, 1) });
    expect(await listen(file, { fromMs: 2250, toMs: 2750 })).toMatchObject({ clickAt: 2000, length: 4000 });
  });
}

test('a second stream that starts late is led in with silence', async () => {
  expect(await listen('steps.mp4', { stream: 1 })).toMatchObject({ clickAt: 18_000 });
});

test('a file that is not sound, or a stream that is not there, gets a clear error', async () => {
  await expect(listen('make.sh')).rejects.toThrow('cannot decode');
  await expect(listen('click.m4a', { stream: 1 })).rejects.toThrow('cannot decode');
});

async function look(file, request, left = 0.6) {
  const crop = { left, top: 0.1, width: 0.3, height: 0.3 };
  const frames = await decode('frames', file, { crop, width: 2, height: 2, ...request });
  return frames.map((frame) => frame && [Math.round(frame.timeMs), Math.round(frame.pixels[0] / 8)].join());
}

test('each time gets the frame on screen', async () => {
  const timesMs = [0, 300, 399, 1750, 9000];
  expect(await look('steps.mp4', { timesMs })).toEqual(['0,0', '300,3', '300,3', '1700,17', '2900,29']);
  expect(await look('click.m4a', { timesMs: [0] })).toEqual([null]);
});

test('a crop is of the picture as shown, after any turn', async () => {
  expect(await look('turned.mp4', { timesMs: [1750] }, 0.1)).toEqual(['1700,17']);
});
