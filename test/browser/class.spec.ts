import { encodeWav } from '../../src/utils/wav';
import { toneFile } from '../support/tones';
import { button, expect, test, text } from './support/app';
import {
  classStatus,
  countdown,
  cueClass,
  expectSilence,
  expectToHear,
  headsUp,
  heard,
  importTones,
  openPlayer,
  seedPlaylist,
  sounding,
  timeLeft,
  watchAudio,
} from './support/class';
import { importMusic, overwriteStoredFile } from './support/library';
import { createPlaylist } from './support/playlists';

const seek = (page) => page.getByRole('slider', { name: 'Seek' });

/** The whole seconds in which a file that has sounded is loud, as the browser decodes it. */
const loudSeconds = (page, index) =>
  page.evaluate(async (index) => {
    const bytes = await (await fetch(sounded[index].src)).arrayBuffer();
    const audio = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes);
    const loud = new Set();
    audio.getChannelData(0).forEach((sample, at) => sample > 0.1 && loud.add(Math.floor(at / 8000)));
    return [...loud];
  }, index);

async function playUntilHeadsUp(page, dueAtSecond) {
  await expect(headsUp(page)).toBeHidden();
  const positionAtBanner = page.waitForFunction(
    () => document.querySelector('[aria-label="Heads-up"]') && sounded[0].element.currentTime,
  );
  await button(page, 'Play').click();
  const lateSeconds = (await (await positionAtBanner).jsonValue()) - dueAtSecond;
  expect(lateSeconds).toBeGreaterThan(-0.5);
  expect(lateSeconds).toBeLessThan(2.5);
}

test('acceptance 2: a 10 s countdown with beeps runs between tracks 1 and 2', async ({ page }) => {
  await importTones(page, { Alpha: 2, Bravo: 30, Charlie: 31 });
  await createPlaylist(page, 'Tue Pump', { mode: 'Break', breakSec: 10 });
  await openPlayer(page, 'Tue Pump');
  expect(await heard(page)).toEqual([]);

  await button(page, 'Play').click();
  await expect(countdown(page)).toHaveText(/^(10|9|8|7|6)$/);
  await expect(countdown(page)).toHaveText(/^[1-4]$/);
  await expect(classStatus(page)).toHaveText('Playing · 2 of 3');
  await expect.poll(() => heard(page)).toEqual([2, 10, 30]);
  expect(await loudSeconds(page, 1)).toEqual([7, 8, 9]);
  expect(await page.evaluate(() => sounded[2].at - sounded[1].at)).toBeGreaterThan(9000);
});

test('acceptance 3 and case 6: at a stop, the click that opens track 2 waits for Play', async ({ page }) => {
  const click = new Float32Array(8000 * 30).fill(1, 0, 40);
  await watchAudio(page);
  await page.goto('/');
  await importMusic(page, [
    toneFile('One', 2),
    { name: 'Click.wav', mimeType: 'audio/wav', buffer: Buffer.from(encodeWav(click, 8000)) },
  ]);
  await seedPlaylist(page, 'Tue Pump', ['One', 'Click'], { betweenMode: 'stop' });
  await openPlayer(page, 'Tue Pump');
  await button(page, 'Play').click();

  await expect(classStatus(page)).toHaveText('Stopped · 2 of 2');
  await expect(headsUp(page)).toContainText('Click');
  await expectSilence(page);
  expect(await heard(page)).not.toContain(30);
  await button(page, 'Play').click();
  await expectToHear(page, 30);
});

test('acceptance 5: at 20 s left, the banner shows the next track and its equipment', async ({ page }) => {
  await cueClass(page, { One: 28, Two: 30 }, { entries: { Two: { equipment: 'Heavy bar' } } });
  await seek(page).press('ArrowRight');
  await expect(timeLeft(page)).toHaveText('0:23');
  await playUntilHeadsUp(page, 8);
  await expect(headsUp(page)).toContainText(/Two.*Heavy bar/);
});

test('case 1: a variable-bitrate MP3 with no header has its heads-up at 0:40 and ends on time', async ({
  page,
}) => {
  await watchAudio(page);
  await page.goto('/');
  await importMusic(page, ['test/fixtures/audio/variable-no-header.mp3']);
  await seedPlaylist(page, 'Tue Pump', ['variable-no-header']);
  await openPlayer(page, 'Tue Pump');
  await expect(timeLeft(page)).toHaveText('1:00');
  for (let step = 0; step < 7; step++) await seek(page).press('ArrowRight');
  await expect(timeLeft(page)).toHaveText('0:25');
  await playUntilHeadsUp(page, 40);

  await button(page, 'Pause').click();
  await seek(page).press('Home');
  for (let step = 0; step < 3; step++) await button(page, 'Forward 15 seconds').click();
  await button(page, 'Play').click();
  await expect(text(page, 'Class finished')).toBeVisible({ timeout: 30_000 });
  const playedMs = await page.evaluate(() => sounded.at(-1).endedAt - sounded.at(-1).at);
  expect(Math.abs(playedMs - 15_000)).toBeLessThan(2000);
});

test('case 5: with file 2 gone and file 3 empty, track 4 follows after one break', async ({ page }) => {
  const lengths = { One: 6, Two: 30, Three: 31, Four: 32 };
  const tracks = await cueClass(page, lengths, { betweenMode: 'break', breakSec: 2 });
  await button(page, 'Play').click();
  await expectToHear(page, 6);
  await overwriteStoredFile(page, tracks[1].fileUri, null);
  await overwriteStoredFile(page, tracks[2].fileUri, '');
  await expect(text(page, 'Skipped 2 tracks')).toBeVisible();
  await expect.poll(() => heard(page)).toEqual([6, 2, 32]);

  for (const { fileUri } of [tracks[0], tracks[3]]) await overwriteStoredFile(page, fileUri, null);
  await page.goto('/');
  await button(page, 'Tue Pump').click();
  await expect(text(page, 'The music is missing')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a file that the browser cannot load is skipped with a toast', async ({ page }) => {
  const tracks = await cueClass(page, { One: 2, Two: 30, Three: 31 });
  await overwriteStoredFile(page, tracks[1].fileUri, 'This is no longer audio.');
  await button(page, 'Back').click();
  await openPlayer(page, 'Tue Pump');
  await button(page, 'Play').click();
  await expect(text(page, 'Skipped “Two”')).toBeVisible();
  await expect.poll(() => heard(page)).toEqual([2, 31]);
});

test('the transport, its keys and the break’s buttons move the real audio', async ({ page }) => {
  await cueClass(page, { One: 100, Two: 101, Three: 102 }, { betweenMode: 'break', breakSec: 30 });
  await button(page, 'Forward 15 seconds').click();
  await page.keyboard.press('Space');
  await expectToHear(page, 100);
  expect((await sounding(page))[0].position).toBeGreaterThanOrEqual(15);
  await page.keyboard.press('ArrowDown');
  await button(page, 'Next').click();
  await expect.poll(() => sounding(page)).toMatchObject([{ seconds: 101, volume: 0.95 }]);
  await page.keyboard.press('Space');
  await expect(classStatus(page)).toHaveText('Paused · 2 of 3');

  await seek(page).click();
  await expect(timeLeft(page)).toHaveText(/0:(49|5[0-2])/);
  await seek(page).press('End');
  await button(page, 'Play').click();
  await button(page, '+15 s').click();
  await expect(countdown(page)).toHaveText(/^(3[1-9]|4[0-5])$/);
  await button(page, 'Go now').click();
  await expectToHear(page, 102);
});
