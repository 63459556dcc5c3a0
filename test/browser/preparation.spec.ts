import { readFileSync } from 'node:fs';
import { button, expect, readRecords, test } from './support/app';
import { playerLengthMs } from './support/library';
import { DEMO_FILES, importRelease } from './support/releases';

test('a release that comes only as a video and notes is cut by its counter into tracks that play', async ({
  page,
}) => {
  await page.goto('/');
  await importRelease(page, [DEMO_FILES.video, DEMO_FILES.notes]);

  await expect(button(page, 'Learn TEMPO 8')).toContainText(/1 song missing\s*No original music/);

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

test('untagged music is renamed, and joined with the video and notes that came later', async ({ page }) => {
  const untagged = DEMO_FILES.music.map((file, index) => ({
    name: `0${index + 1}.m4a`,
    mimeType: 'audio/mp4',
    buffer: Buffer.from(readFileSync(file, 'latin1').replace('udta', 'free'), 'latin1'),
  }));
  await page.goto('/');
  await importRelease(page, untagged);
  await importRelease(page, [DEMO_FILES.video, DEMO_FILES.notes]);

  await button(page, 'More for TEMPO 8').click();
  await button(page, 'Join with another release').click();
  await button(page, 'My release 1').click();
  await button(page, 'Join').click();
  await expect(button(page, 'Learn My release 1')).toBeHidden();
  await expect(button(page, 'Learn TEMPO 8')).toContainText('lines learned');

  await button(page, 'More for TEMPO 8').click();
  await button(page, 'Rename').click();
  await page.getByLabel('Number').fill('9');
  await button(page, 'Save').click();
  await expect(button(page, 'Learn TEMPO 9')).not.toContainText('missing');

  const [release] = await readRecords(page, 'releases');
  expect(release.tracks.map(({ videoStartMs }) => videoStartMs)).toEqual([4000, 41_400, 76_000, null]);
  expect(await readRecords(page, 'tracks')).toHaveLength(4);
});
