import { aPlaylist, aTrack } from '../support/records';
import { APP_URL } from './support/addresses';
import { button, expect, goTo, readPlaylists, seedRecords, test, text } from './support/app';
import { cueClass, expectToHear, openPlayer, sounding } from './support/class';
import { field, fromMenu } from './support/playlists';

test('a screen that throws does not stop the music', async ({ page }) => {
  await cueClass(page, { One: 100 });
  await seedRecords(page, { playlistBases: [aPlaylist('Noël', [], { archived: true })] });
  await openPlayer(page, 'Tue Pump');
  await button(page, 'Play').click();
  await expectToHear(page, 100);
  // Playlists strips the accents from every name, for its search.
  await page.evaluate('String.prototype.normalize = null');
  await goTo(page, 'Playlists');
  await expect(text(page, 'This screen could not be shown')).toBeVisible();
  const [{ position }] = await sounding(page);
  await expect.poll(async () => (await sounding(page))[0].position).toBeGreaterThan(position + 1);
  await button(page, 'Return to class').click();
  await expect(button(page, 'End class')).toBeEnabled();
});

test('a database that cannot be opened gives an error, not an empty library', async ({ page }) => {
  await page.goto('/');
  await seedRecords(page, {
    playlistBases: [aPlaylist('Tue Pump', [])],
    meta: [{ id: 'schema', version: 999 }],
  });
  await expect(text(page, 'saved by a newer EightAhead')).toBeVisible();
  await expect(button(page, 'Import music')).toBeHidden();
  expect(await readPlaylists(page)).toHaveLength(1);
});

test('a save on a full disk says so, and loses neither the saved playlist nor the edit', async ({
  page,
  context,
}) => {
  const browser = await context.newCDPSession(page);
  // Set first, since Chromium remembers how much room it found.
  await browser.send('Storage.overrideQuotaForOrigin', { origin: APP_URL, quotaSize: 700_000 });
  await page.goto('/');
  const playlist = aPlaylist('Tue Pump', []);
  const noise = () => Array.from({ length: 55 }, () => crypto.randomUUID()).join('');
  const tracks = Array.from({ length: 200 }, (_, index) => aTrack(`Run ${index}`, { artist: noise() }));
  await seedRecords(page, { playlistBases: [playlist], tracks });
  await browser.send('Storage.overrideQuotaForOrigin', { origin: APP_URL, quotaSize: 1 });

  await goTo(page, 'Playlists');
  await fromMenu(page, 'Tue Pump', 'Edit');
  await field(page, 'Name').fill('Wed Pump');
  await button(page, 'Add tracks').click();
  await button(page, 'Select all').click();
  await button(page, 'Add').click();
  await button(page, 'Save').click();
  await expect(text(page, 'not enough free space')).toBeVisible();
  expect(await readPlaylists(page)).toEqual([playlist]);

  await browser.send('Storage.overrideQuotaForOrigin', { origin: APP_URL });
  await button(page, 'Save').click();
  await expect(button(page, 'Wed Pump')).toBeVisible();
});

test('a kill in the middle of a save keeps all of the batch or none', async ({ page }) => {
  await page.goto('/');
  const saved = [aPlaylist('Tue Pump', [])];
  await seedRecords(page, { playlistBases: saved });
  await goTo(page, 'Playlists');
  // Holds the transaction open after its first change, so that the reload lands inside it.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      const keepBusy = () => (this.count().onsuccess = keepBusy);
      keepBusy();
      window.writing = true;
      return put.call(this, value, key);
    };
  });
  await fromMenu(page, 'Tue Pump', 'Edit');
  await field(page, 'Name').fill('Wed Pump');
  await page.getByRole('switch', { name: 'Favourite' }).click();
  await button(page, 'Save').click();
  await page.waitForFunction('window.writing');
  await page.reload();
  await expect(button(page, 'Tue Pump')).toBeVisible();
  expect(await readPlaylists(page)).toEqual(saved);
});
