import { newLines, newReleaseTrack } from '../../src/core/release/create';
import { button, expect, goTo, readPlaylists, seedRecords, test, text } from './support/app';
import {
  classStatus,
  cueClass,
  expectSilence,
  expectToHear,
  headsUp,
  heard,
  importTones,
  openPlayer,
  seedPlaylist,
  timeLeft,
} from './support/class';
import { comingMove } from './support/cues';
import { fromMenu } from './support/playlists';
import { expectAccessible } from './support/quality';

const LENGTHS = { One: 100, Two: 101, Three: 102 };
const dialog = (page) => page.getByRole('dialog');

test('the running order leaves a track out for this class only, and jumps', async ({ page }) => {
  await cueClass(page, LENGTHS);
  await expectAccessible(page);
  await button(page, 'Play').click();
  await button(page, 'Running order').click();
  await button(page, 'Leave out Two').click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await page.getByRole('slider', { name: 'Seek' }).press('End');
  await expectToHear(page, 102);
  expect(await heard(page)).not.toContain(101);
  expect((await readPlaylists(page))[0].entries).toHaveLength(3);

  await button(page, 'Running order').click();
  await button(page, 'Go to One').click();
  await expectToHear(page, 100);
});

test('the touch lock takes every tap until a long press', async ({ page }) => {
  await cueClass(page, LENGTHS);
  await button(page, 'Play').click();
  await button(page, 'Touch lock').click();
  for (const name of ['Hold to unlock', 'Next', 'Pause', 'Back'])
    await button(page, name).click({ force: true });
  await expect(classStatus(page)).toHaveText('Playing · 1 of 3');
  await button(page, 'Hold to unlock').hover();
  await page.mouse.down();
  await expect(button(page, 'Hold to unlock')).toBeHidden();
  await page.mouse.up();
  await button(page, 'Pause').click();
  await expect(classStatus(page)).toHaveText('Paused · 1 of 3');
});

test('a class plays on behind other screens, and is replaced or ended only after a question', async ({
  page,
}) => {
  await importTones(page, LENGTHS);
  await seedPlaylist(page, 'Tue Pump', ['One', 'Two']);
  await seedPlaylist(page, 'Stretch', ['Three']);
  await openPlayer(page, 'Tue Pump');
  await button(page, 'Play').click();
  await goTo(page, 'Library');
  await button(page, 'Return to class').click();
  await expect(classStatus(page)).toHaveText('Playing · 1 of 2');

  await goTo(page, 'Stretch');
  await button(dialog(page), 'Keep teaching').click();
  await expectToHear(page, 100);
  expect(await heard(page)).toEqual([100]);
  await goTo(page, 'Stretch');
  await button(dialog(page), 'End class').click();
  await expect(classStatus(page)).toHaveText('Ready · 1 of 1');
  await expectSilence(page, 300);

  await button(page, 'Play').click();
  await button(page, 'End class').click();
  await button(dialog(page), 'End class').click();
  await expectSilence(page, 300);
  await expect(button(page, 'Return to class')).toBeHidden();
});

test('a class outlasts an empty playlist, an edit and its own deletion, and its question does not', async ({
  page,
}) => {
  await importTones(page, { One: 100 });
  await seedPlaylist(page, 'Tue Pump', ['One']);
  await seedPlaylist(page, 'Empty', []);
  await openPlayer(page, 'Tue Pump');
  await button(page, 'Play').click();
  await goTo(page, 'Empty');
  await expect(text(page, 'No tracks yet')).toBeVisible();
  await button(page, 'Return to class').click();
  await expect(classStatus(page)).toHaveText('Playing · 1 of 1');

  await goTo(page, 'Playlists');
  await fromMenu(page, 'Tue Pump', 'Edit');
  await expect(text(page, 'stays unchanged')).toBeVisible();
  await button(page, 'Back').click();
  await fromMenu(page, 'Tue Pump', 'Delete');
  for (const name of ['Delete', 'Return to class', 'End class']) await button(page, name).click();
  await expect(dialog(page)).toContainText('End this class?');
  await page.evaluate(() => (sounded[0].element.currentTime = 98));
  await expect(text(page, 'Class finished')).toBeVisible();
  await expect(dialog(page).or(button(page, 'Start again'))).toHaveCount(0);
});

test('long equipment, time left and the next cue can all be read under a banner on a small phone', async ({
  page,
}) => {
  const equipment =
    'Heavy bar with double warm-up weight, two medium plates, a bench on three risers and a mat';
  await page.setViewportSize({ width: 320, height: 548 });
  const intervals = { workSec: 4, restSec: 0, rounds: 1, startMs: 15_000 };
  await cueClass(page, { One: 19, Two: 101 }, { entries: { One: { intervals }, Two: { equipment } } });
  await button(page, 'Play').click();
  await expectToHear(page, 19);
  await page.evaluate(() => sounded[0].element.pause());
  await expect(classStatus(page)).toContainText('Interrupted');
  const words = headsUp(page).getByText(equipment);
  await expect(words).toBeInViewport({ ratio: 1 });
  expect(await words.evaluate(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight)).toBe(0);
  await expect.poll(async () => (await timeLeft(page).boundingBox()).height).toBeGreaterThan(64);
  await expect(comingMove(page)).toBeInViewport({ ratio: 1 });
});

test('the Player’s dialogs stay open when its layout changes under them', async ({ page }) => {
  await cueClass(page, { One: 60 });
  for (const name of ['Tempo', 'Finish by', 'Running order']) {
    await page.setViewportSize({ width: 390, height: 844 });
    await page.getByRole('button', { name }).click();
    await page.setViewportSize({ width: 320, height: 420 });
    await page.waitForTimeout(500);
    await expect(page.getByRole('dialog'), name).toBeVisible({ timeout: 1000 });
    await button(page, /^(Done|Close)$/).click();
  }
});

test('Notes follow the music with the user’s own work, hold on a scroll, and come back', async ({ page }) => {
  await importTones(page, { One: 100 });
  const [{ id: trackId }] = await seedPlaylist(page, 'Tue Pump', ['One'], {
    entries: { One: { note: 'Smile' } },
  });
  const blank = { part: 'V1', cue: '', counts: '4x8', reps: '', detail: '' };
  const lines = newLines(
    'squats',
    Array.from({ length: 20 }, (_, at) => ({ ...blank, printedMs: at * 5000, text: `Move ${at}` })),
  );
  const track = newReleaseTrack('r', { code: '2', title: 'One', weight: 'Double warm-up', trackId, lines });
  const work = { id: lines[3].id, releaseId: 'r', updatedAt: new Date().toISOString() };
  const release = {
    id: 'r',
    program: 'Lift',
    number: '9',
    videoUri: null,
    musicOnlyStream: null,
    prepared: true,
    importedAt: work.updatedAt,
  };
  await seedRecords(page, {
    releases: [{ ...release, tracks: [track], mixUris: [], formats: [], missingItems: [] }],
    notes: [{ ...work, text: 'Chest up' }],
    wordings: [{ ...work, text: 'Wide squat' }],
  });
  await openPlayer(page, 'Tue Pump');
  await button(page, 'Forward 15 seconds').click();
  await button(page, 'Notes').click();

  const current = page.locator('[aria-current="true"]');
  await expect(current).toContainText(/Wide squat.*Chest up/);
  await expect(page.getByRole('main')).toContainText(/Double warm-up.*Smile/);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Play').click();
  await button(page, 'Notes').click();
  await current.hover();
  await page.mouse.wheel(0, 3000);
  await expect(current).not.toContainText('Wide squat');
  await expect(current).not.toBeInViewport();
  await button(page, 'Back to now').click();
  await expect(current).toBeInViewport();
});
