import { readFileSync } from 'node:fs';
import { aPlaylist } from '../support/records';
import { toneFile } from '../support/tones';
import { APP_URL } from './support/addresses';
import { button, expect, goTo, readRecords, seedRecords, test, text } from './support/app';
import { importMusic, storedFiles } from './support/library';
import { expectAccessible } from './support/quality';
import { DEMO_FILES, importRelease } from './support/releases';

const filesLike = async (page, pattern) => (await storedFiles(page)).filter((path) => pattern.test(path));

async function fromMenu(page, choice) {
  for (const name of ['More for TEMPO 8', choice, 'Delete']) await button(page, name).click();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await importMusic(page, [toneFile('My warm-up', 1, 300)]);
  await importRelease(page, [
    toneFile('01 Alpha', 2),
    { name: 'TEMPO8.mp4', mimeType: 'video/mp4', buffer: readFileSync(DEMO_FILES.video) },
  ]);
});

test('a database that comes up empty costs no playlist or file, and Start offers the files back', async ({
  page,
  context,
}) => {
  const stored = async () => [await readRecords(page, 'tracks'), await readRecords(page, 'releases')];
  const [records, media] = [await stored(), await filesLike(page, /^(tracks|releases)/)];
  await seedRecords(page, { playlistBases: [aPlaylist('Tue Pump', records[0])] });
  const spare = () =>
    page.evaluate(async () => {
      const spares = await (await navigator.storage.getDirectory()).getDirectoryHandle('spares');
      return (await (await spares.getFileHandle('backup.json')).getFile()).text();
    });
  await expect.poll(() => spare().catch(() => ''), { timeout: 30_000 }).toContain('Tue Pump');
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', { origin: APP_URL, storageTypes: 'indexeddb' });
  await page.goto('/');
  await expect(text(page, 'lost its record of 2 tracks and 1 release')).toBeVisible();
  await expect(button(page, 'Tue Pump')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Take back in').click();
  await expect(text(page, 'Your files are back')).toBeVisible();
  expect([await stored(), await filesLike(page, /^(tracks|releases)/)]).toEqual([records, media]);
});

test('over quota, a video, a release and a track can all be deleted', async ({ page, context }) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: APP_URL, quotaSize: 1 });
  // IndexedDB goes by the room that it last saw, for up to half a minute.
  const canWrite = () =>
    page.evaluate(async () => {
      const opening = indexedDB.open('eightahead');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const writing = opening.result.transaction('records', 'readwrite');
      writing.objectStore('records').put(0, ['probe', 'probe']);
      return new Promise((resolve) => (writing.oncomplete = writing.onabort = () => resolve(!writing.error)));
    });
  await expect.poll(canWrite, { timeout: 45_000 }).toBe(false);

  await fromMenu(page, 'Delete video');
  await expect(text(page, /No video/)).toBeVisible();
  expect(await filesLike(page, /video/)).toEqual([]);
  await fromMenu(page, 'Delete release');
  await expect(text(page, 'No releases yet')).toBeVisible();

  await page.goto('/');
  await goTo(page, 'Learn');
  await expect(text(page, 'No releases yet')).toBeVisible();
  await goTo(page, 'Library');
  for (const name of ['Options for My warm-up', 'Delete track', 'Delete']) await button(page, name).click();
  await expect(text(page, 'No music yet')).toBeVisible();
  await expect.poll(() => filesLike(page, /./)).toEqual([]);
});
