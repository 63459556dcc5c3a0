import { toneFiles } from '../support/tones';
import { button, expect, goTo, readRecords, test, text } from './support/app';
import {
  comeBack,
  newCloudFolder,
  openConnected,
  putInCloud,
  syncedText,
  syncFilesIn,
} from './support/cloud';
import { importMusic, storedFiles } from './support/library';
import { createPlaylist, fromMenu } from './support/playlists';
import { chooseRelease } from './support/releases';
import { expectAccessible } from './support/quality';

const temporaryFiles = async (page) =>
  (await storedFiles(page)).filter((path) => /^(downloads|staging|drafts)\//.test(path));

test('a build without client ids says so', async ({ page }) => {
  await page.goto('/');
  await goTo(page, 'Settings');
  await expect(text(page, 'Not set up in this build.')).toHaveCount(3);
});

test('case 20: a playlist syncs to a browser without its audio, and its card says so', async ({
  page,
  browser,
}) => {
  const folder = await newCloudFolder();
  const music = toneFiles(['Warm-up', 'Squats'], 1);
  const tablet = await browser.newPage();
  await Promise.all([openConnected(page, folder), openConnected(tablet, folder)]);
  await goTo(page);
  await importMusic(page, music);
  await createPlaylist(page, 'Tue Pump', { switches: ['Favourite'] });

  await goTo(tablet);
  await expect.poll(() => syncedText(folder)).toContain('Tue Pump');
  await comeBack(tablet);
  await expect(text(tablet, '2 missing')).toBeVisible();
  await goTo(tablet, 'Library');
  await importMusic(tablet, music);
  await goTo(tablet, 'Playlists');
  await expect(button(tablet, 'Tue Pump')).toBeVisible();
  await expect(text(tablet, /\d missing/)).toBeHidden();

  await fromMenu(tablet, 'Tue Pump', 'Delete');
  await button(tablet.getByRole('dialog', { name: /^Delete/ }), 'Delete').click();
  await expect.poll(() => syncedText(folder)).toContain('"deleted":true');
  await comeBack(page);
  await expect(button(page, 'Tue Pump')).toBeHidden();
  expect(await syncFilesIn(folder)).toHaveLength(2);
  await tablet.close();
});

test('an unreachable service shows its error, and a refusal offers Reconnect', async ({ page }) => {
  await openConnected(page, await newCloudFolder());
  await page.route('**/cloud/**', (route) => route.abort());
  await comeBack(page);
  await expect(text(page, /could not be reached/)).toBeVisible();

  await page.route('**/cloud/**', (route) => route.fulfill({ status: 401 }));
  await comeBack(page);
  await expect(button(page, 'Reconnect Dropbox')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await button(page, 'Reconnect Dropbox').click();
  await expect(button(page, 'Sync now with Dropbox')).toBeEnabled();
  await expect(text(page, /no longer has access/)).toBeHidden();

  await button(page, 'Disconnect Dropbox').click();
  await button(page, 'Disconnect').click();
  await expect(button(page, 'Connect Dropbox')).toBeVisible();
});

test('music comes in from a cloud folder with progress, and a cancel leaves no copy', async ({ page }) => {
  await openConnected(page, 'Music');
  await goTo(page, 'Library');
  await button(page, 'Import from cloud').click();
  await page.route(/cloud\/file.*Second/, () => {});
  await button(page, 'Import this folder').click();
  await expect(text(page, 'File 3 of 5')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Downloading' })).toHaveAttribute(
    'aria-valuenow',
    /^[34]\d$/,
  );
  await button(page, 'Cancel').click();
  await expect(text(page, '2 tracks imported')).toBeVisible();
  await expect.poll(() => temporaryFiles(page)).toEqual([]);

  await page.getByRole('checkbox', { name: /Slow Tide/ }).click();
  await expectAccessible(page);
  await button(page, 'Import 1 item').click();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  const titles = (await readRecords(page, 'tracks')).map(({ title }) => title);
  expect(titles.sort()).toEqual(['First Light', 'Heavy Weather', 'Slow Tide']);
  await expect.poll(() => temporaryFiles(page)).toEqual([]);
});

test('a cloud file that is not music is named', async ({ page }) => {
  const folder = await newCloudFolder();
  await putInCloud(`${folder}/Party/Noël.mp3`, 'only text');
  await putInCloud(`${folder}/Party/Plan.pdf`, 'x');
  await openConnected(page, folder);
  await goTo(page, 'Library');
  await button(page, 'Import from cloud').click();
  await button(page, 'Party').click();
  await expect(text(page, 'Not taken for music: Plan.pdf')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'Party' }).click();
  await button(page, 'Import 1 item').click();
  await expect(page.getByRole('dialog')).toContainText('Noël.mp3This is not an audio file.');
  await button(page, 'Close').click();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a release from the cloud has the tracks and lines of a picked one, and a kill leaves no copy', async ({
  page,
  browser,
}) => {
  async function fetchRelease() {
    await goTo(page, 'Learn');
    await button(page, 'Import release').click();
    await button(page, 'From the cloud').click();
    await button(page, 'Up one folder').click();
    await button(page, 'Releases').click();
    await page.getByRole('checkbox', { name: 'TEMPO 8' }).click();
    await button(page, 'Import 1 item').click();
  }
  async function savedIds(device) {
    await button(device, 'Prepare').click({ timeout: 60_000 });
    await expect.poll(() => readRecords(device, 'releases'), { timeout: 60_000 }).toHaveLength(1);
    const [{ id, tracks }] = await readRecords(device, 'releases');
    return [
      id,
      ...tracks.flatMap((track) => [track.id, track.trackId, ...track.lines.map((line) => line.id)]),
    ];
  }

  await openConnected(page, await newCloudFolder());
  await page.route(/cloud\/file.*pdf/, () => {}, { times: 1 });
  await fetchRelease();
  await expect(text(page, 'File 6 of 6')).toBeVisible();
  expect((await temporaryFiles(page)).filter((path) => path.startsWith('staging'))).toHaveLength(5);
  await page.reload();
  await expect.poll(() => temporaryFiles(page)).toEqual([]);

  await fetchRelease();
  const fromCloud = await savedIds(page);
  await expect.poll(() => temporaryFiles(page)).toEqual([]);
  const tablet = await browser.newPage();
  await tablet.goto('/');
  await chooseRelease(tablet);
  expect(await savedIds(tablet)).toEqual(fromCloud);
  expect(new Set(fromCloud).size).toBeGreaterThan(20);
  await tablet.close();
});
