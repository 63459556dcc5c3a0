import { expect, readRecords, test } from './support/app';
import { playerLengthMs } from './support/library';
import { DEMO_FILES, importRelease } from './support/releases';

test('a release that comes only as a video and notes is cut by its counter into tracks that play', async ({
  page,
}) => {
  await page.goto('/');
  await importRelease(page, [DEMO_FILES.video, DEMO_FILES.notes]);

  const [release] = await readRecords(page, 'releases');
  const cutAt = (ms) => ({ cutFrom: 'video', hasCoachVoice: false, videoStartMs: expect.closeTo(ms, -2.5) });
  expect(release).toMatchObject({
    musicOnlyStream: 1,
    tracks: [cutAt(4000), cutAt(41_400), cutAt(76_000), { trackId: null, videoStartMs: null }],
  });

  const library = await readRecords(page, 'tracks');
  const parts = release.tracks.flatMap(({ trackId }) => library.filter(({ id }) => id === trackId));
  expect(parts.map(({ title, bpm }) => [title, Math.round(bpm)])).toEqual([
    ['First Light', 120],
    ['Heavy Weather', 128],
    ['Café Neon', 110],
  ]);
  expect(await playerLengthMs(page, parts[1].fileUri)).toBeCloseTo(30_000, -2.7);
});
