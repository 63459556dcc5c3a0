import { aPlaylist, aTrack } from '../support/records';
import { button, chooseFiles, expect, goTo, readPlaylists, seedRecords, test, text } from './support/app';
import { field, fromMenu } from './support/playlists';
import { expectAccessible, expectToFit } from './support/quality';

const tuesday = () => aPlaylist('Tue Pump', [aTrack('Run', { artist: 'DJ A' }), aTrack('Lift')]);

async function deletePlaylist(page, name) {
  await goTo(page, 'Playlists');
  await fromMenu(page, name, 'Delete');
  await button(page.getByRole('dialog', { name: /^Delete/ }), 'Delete').click();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await seedRecords(page, { playlistBases: [tuesday()] });
});

test('a backup brings back a deleted playlist, and tells a new device what to import', async ({
  page,
  browser,
}) => {
  await goTo(page, 'Settings');
  const download = page.waitForEvent('download');
  await button(page, 'Save a backup').click();
  const file = await (await download).path();
  await deletePlaylist(page, 'Tue Pump');
  await goTo(page, 'Settings');
  await chooseFiles(page, 'Restore a backup', file);
  await expect(page.getByRole('switch', { name: 'Tue Pump' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Bring back').click();
  await goTo(page);
  await expect(button(page, 'Tue Pump')).toBeVisible();

  const fresh = await browser.newPage({ viewport: { width: 320, height: 568 } });
  await fresh.goto('/');
  await goTo(fresh, 'Settings');
  await chooseFiles(fresh, 'Restore a backup', file);
  await button(fresh, 'Show').click();
  await expect(text(fresh, 'To import (2)')).toBeVisible();
  await expect(text(fresh, 'DJ A · 4:00')).toBeVisible();
  await expectToFit(fresh);
  await fresh.close();
});

test('an open editor keeps what another tab saved, and asks if that tab deleted the playlist', async ({
  page,
  context,
}) => {
  await goTo(page, 'Playlists');
  await fromMenu(page, 'Tue Pump', 'Edit');
  await field(page, 'Name').fill('Wed Pump');

  const other = await context.newPage();
  await other.goto('/');
  await goTo(other, 'Playlists');
  await fromMenu(other, 'Tue Pump', 'Edit');
  await button(other, 'Edit Lift').click();
  await field(other, 'Equipment').fill('Mat');
  await button(other, 'Done').click();
  await button(other, 'Save').click();
  await expect(button(other, 'More for Tue Pump')).toBeVisible();
  await deletePlaylist(other, 'Tue Pump');
  await expect(button(other, 'More for Tue Pump')).toBeHidden();

  await button(page, 'Save').click();
  await button(page, 'Keep').click();
  await expect(button(page, 'Wed Pump')).toBeVisible();
  expect(await readPlaylists(page)).toMatchObject([{ entries: [{ equipment: '' }, { equipment: 'Mat' }] }]);
});

test('damaged records are set aside with a message, and the rest works', async ({ page }) => {
  await seedRecords(page, { playlistBases: [{ ...tuesday(), entries: null }], tracks: [{ id: 'half' }] });
  await expect(text(page, 'Set aside 2 damaged records')).toBeVisible();
  await goTo(page, 'Playlists');
  await expect(button(page, 'Tue Pump')).toBeVisible();
});
