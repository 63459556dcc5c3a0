import { toneFiles } from '../support/tones';
import { button, chooseFiles, expect, goTo, readRecords, test, text } from './support/app';
import { openPlayer, sounding, watchAudio } from './support/class';
import { newCloudFolder, openConnected } from './support/cloud';
import { importMusic, overwriteStoredFile } from './support/library';
import { createPlaylist, field } from './support/playlists';
import { DEMO_FILES, importRelease } from './support/releases';
import { chooseTrack, currentLine, lines, media, studySwitch } from './support/study';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const videoSeconds = async (page) => (await media(page))[0]?.seconds;

async function prepareAndReturn(page, title) {
  await button(page, 'Prepare').click({ timeout: 60_000 });
  await expect(heading(page, title)).toBeVisible({ timeout: 90_000 });
}

async function openStudy(page, files?) {
  await page.goto('/');
  await importRelease(page, files);
  await button(page, 'Learn TEMPO 8').click();
  await expect(heading(page, 'First Light')).toBeVisible();
}

test('acceptance 12: learning mode hides each line until the video reaches it', async ({ page }) => {
  await openStudy(page);
  await expect(text(page, 'Deadrow')).toBeVisible();
  await studySwitch(page, 'Learning mode').click();
  await expect(currentLine(page)).toContainText('Set position');
  expect(await page.content()).not.toMatch(/Deadlift|Deadrow|Shake out/);

  await button(page, 'Play').click();
  await expect(text(page, 'Deadlift')).toBeVisible();
  expect(await media(page)).toMatchObject([{ paused: false, muted: false, hasPicture: true }]);
  expect(await videoSeconds(page)).toBeGreaterThan(7.9);
  expect(await page.content()).not.toContain('Shake out');
});

test('the notes follow the video and every jump, and the release reopens where it was left', async ({
  page,
}) => {
  await openStudy(page);
  await text(page, 'Shake out').click();
  await expect.poll(() => videoSeconds(page)).toBeCloseTo(32, 0);
  await button(page, 'Forward 15 seconds').click();
  await expect(heading(page, 'Heavy Weather')).toBeVisible();
  await expect(currentLine(page)).toContainText('Slow squat');
  await currentLine(page).getByRole('checkbox').click();
  await expect(text(page, '1 of 8 learned')).toBeVisible();

  await lines(page).nth(1).hover();
  await page.mouse.wheel(0, 900);
  await expect(currentLine(page)).not.toBeInViewport();
  await button(page, 'Back to now').click();
  await expect(currentLine(page)).toBeInViewport();

  await page.reload();
  await expect(heading(page, 'What are you learning?')).toBeVisible();
  await expect(button(page, 'Learn TEMPO 8')).toContainText('1 of 32 lines learned');
  await button(page, 'Learn TEMPO 8').click();
  await expect(currentLine(page)).toContainText('Slow squat');
  await expect.poll(() => videoSeconds(page)).toBeCloseTo(47, 0);

  for (const jump of [button(page, 'Next'), button(page, 'Previous'), text(page, 'Slow squat').first()]) {
    await currentLine(page).hover();
    await page.mouse.wheel(0, 900);
    await expect(button(page, 'Back to now')).toBeVisible();
    await jump.click();
    await expect(button(page, 'Back to now')).toBeHidden();
    await expect(currentLine(page)).toBeInViewport();
  }
});

test('case 17: of four "Add" lines the current one is clear, and a note stays on the third', async ({
  page,
}) => {
  await openStudy(page);
  await button(page, 'Next').click();
  const adds = lines(page).filter({ hasText: 'Add' });
  await adds.nth(2).getByText('Add').click();
  await expect(adds.nth(2)).toHaveAttribute('aria-current', 'true');
  await expect(currentLine(page)).toHaveCount(1);
  await adds.nth(2).getByRole('button', { name: 'Edit line' }).click();
  await field(page, 'My note').fill('Knees out');
  await button(page, 'Save').click();
  await expect(button(page, 'Back to now')).toBeVisible();

  await button(page, 'Edit track note').click();
  await field(page, 'My note').fill('Offer the lighter bar');
  await page.keyboard.press('Escape');
  await lines(page).last().getByRole('button', { name: 'Edit line' }).click();
  await field(page, 'Move').fill('Rack it');
  await field(page, 'Time').fill('9:00');
  await expect(text(page, 'The track ends at 0:30.')).toBeVisible();
  await field(page, 'Time').fill('0:28');
  await button(page, 'Save').click();
  await expect(lines(page).last()).toContainText(/0:28.*Rack it/);

  await page.reload();
  await goTo(page, 'Playlists');
  await openPlayer(page, 'TEMPO 8');
  await button(page, 'Next').click();
  await button(page, 'Notes').click();
  await expect(text(page, 'Offer the lighter bar')).toBeVisible();
  await expect(lines(page).last()).toContainText('Rack it');
  expect((await adds.allInnerTexts()).map((words) => words.includes('Knees out'))).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

test('voice off puts the music file under the muted video, at the same place', async ({ page }) => {
  await openStudy(page);
  await text(page, 'Deadrow').click();
  await studySwitch(page, 'Voice off').click();
  await expect
    .poll(() => media(page))
    .toMatchObject([
      { muted: true, seconds: expect.closeTo(12, 0) },
      { muted: false, seconds: expect.closeTo(8, 0) },
    ]);
  await button(page, 'Play').click();
  await expect.poll(() => media(page)).toMatchObject([{ paused: false }, { paused: false }]);
  await studySwitch(page, 'Voice off').click();
  await expect.poll(() => media(page)).toMatchObject([{ muted: false, paused: false }]);
  expect(await videoSeconds(page)).toBeGreaterThan(11.9);
});

test('where a browser loads and plays nothing without a tap, each player waits with Play offered', async ({
  page,
}) => {
  // As Safari does on an iPhone.
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    const tapped = new WeakSet();
    addEventListener('canplay', (event) => tapped.has(event.target) || event.stopPropagation(), true);
    HTMLMediaElement.prototype.play = async function () {
      if (!tapped.has(this)) {
        if (window.event?.type !== 'click') throw new DOMException('Not allowed.', 'NotAllowedError');
        tapped.add(this);
        if (this.readyState > 2) setTimeout(() => this.dispatchEvent(new Event('canplay')));
      }
      return play.call(this);
    };
  });
  await openStudy(page);
  await studySwitch(page, 'Voice off').click();
  await button(page, 'Play').click();
  await expect.poll(() => media(page)).toMatchObject([{ paused: true }, { paused: true }]);
  await button(page, 'Play').click();
  await expect(currentLine(page)).toContainText('Deadlift');
  expect(await media(page)).toMatchObject([{ paused: false }, { paused: false }]);

  await goTo(page, 'Library');
  await button(page, 'Preview First Light').click();
  await expect.poll(() => media(page)).toMatchObject([{ paused: true }]);
  await button(page, 'Preview First Light').click();
  await expect.poll(() => videoSeconds(page)).toBeGreaterThan(0.5);

  await goTo(page, 'Learn');
  await button(page, 'Watch the guide').click();
  await expect(page.locator('video')).toHaveJSProperty('controls', true);
  expect(await media(page)).toMatchObject([{ paused: true }]);
});

test('a track that is not in the video can be skipped or set, and re-sync moves a late line', async ({
  page,
}) => {
  await openStudy(page);
  await chooseTrack(page, 'Last Mile');
  await expect(text(page, 'This track was not found in the video')).toBeVisible();
  await expect.poll(() => videoSeconds(page)).toBeGreaterThan(105);
  await button(page, 'Skip it').click();
  await expect(text(page, 'Learning from the music.')).toBeVisible();

  await button(page, 'Set start in video').click();
  const likely = await videoSeconds(page);
  await button(page, '1 s earlier').click();
  await button(page, '0.1 s later').click();
  await page.getByRole('button', { name: 'Set start at' }).click();
  await expect(currentLine(page)).toContainText('Lie down');
  expect(await readRecords(page, 'corrections')).toMatchObject([
    { startMs: expect.closeTo(likely * 1000 - 900, -1), skipped: false },
  ]);

  await button(page, 'Re-sync').click();
  await expect(text(page, 'Notes 0:16.0 · music 0:13.1')).toBeVisible();
  await button(page, 'Accept Hold').click();
  await expect(text(page, 'No line was found')).toBeVisible();
  await button(page, 'Close').click();
  await chooseTrack(page, 'Café Neon');
  await expect(lines(page).filter({ hasText: 'Hold' })).toContainText('0:13');
});

test('a release with no video learns from its music, and fetching the video returns to the same track', async ({
  page,
}) => {
  await openStudy(page, [DEMO_FILES.notes, ...DEMO_FILES.music]);
  await button(page, 'Play').click();
  await expect(currentLine(page)).toContainText('Deadlift');
  expect(await media(page)).toMatchObject([{ paused: false, hasPicture: false }]);

  await chooseTrack(page, 'Heavy Weather');
  await button(page, 'Missing').click();
  await expect(page.getByRole('dialog')).toContainText('• Video');
  await chooseFiles(page, 'Choose files', [DEMO_FILES.video]);
  await prepareAndReturn(page, 'Heavy Weather');
  await expect.poll(() => media(page)).toMatchObject([{ hasPicture: true }]);
  await expect(button(page, 'Missing')).toBeHidden();
});

test('missing notes come from a cloud folder, and re-sync accepts all at once', async ({ page }) => {
  await openConnected(page, await newCloudFolder());
  await importRelease(page, DEMO_FILES.music);
  for (const name of ['Learn TEMPO 8', 'Missing', 'From the cloud', 'Up one folder', 'Releases', 'TEMPO 8']) {
    await button(page, name).click();
  }
  await page.getByRole('checkbox', { name: 'Notes.pdf' }).click();
  await button(page, 'Import 1 item').click();
  await prepareAndReturn(page, 'First Light');
  await expect(currentLine(page)).toContainText('Set position');

  await button(page, 'Re-sync').click();
  await button(page, 'Accept all').click();
  await expect(text(page, 'No line was found')).toBeVisible();
  expect(await readRecords(page, 'corrections')).toMatchObject([{ startMs: expect.closeTo(13_091, -2) }]);
});

test('a video that cannot play says so, and the music and notes still work', async ({ page }) => {
  await page.goto('/');
  await importRelease(page);
  await overwriteStoredFile(page, (await readRecords(page, 'releases'))[0].videoUri, 'not a video');
  await page.reload();
  await button(page, 'Learn TEMPO 8').click();
  await expect(text(page, 'This device cannot play the video.')).toBeVisible();
  await button(page, 'Play').click();
  await expect(currentLine(page)).toContainText('Deadlift');
});

test('Learn loads no player while a class runs', async ({ page }) => {
  await watchAudio(page);
  await page.goto('/');
  await importMusic(page, toneFiles(['Long'], 200));
  await createPlaylist(page, 'Tue Pump');
  await importRelease(page);
  await goTo(page, 'Playlists');
  await openPlayer(page, 'Tue Pump');
  await button(page, 'Play').click();
  await goTo(page, 'Learn');
  await button(page, 'Learn TEMPO 8').click();
  await text(page, 'Deadrow').click();
  await expect(currentLine(page)).toContainText('Deadrow');
  await expect(text(page, 'A class is running')).toBeVisible();
  expect(await media(page)).toEqual([]);
  expect(await sounding(page)).toMatchObject([{ seconds: 200 }]);
  expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe('Long');
});

test('a guide plays from where it is needed', async ({ page }) => {
  await page.goto('/');
  await goTo(page, 'Library');
  await button(page, 'Watch the guide').click();
  await expect(heading(page, 'Import your music')).toBeVisible();
  await expect.poll(() => videoSeconds(page)).toBeGreaterThan(0.5);
  expect(await media(page)).toMatchObject([{ hasPicture: true }]);
});
