import { analysisPathOf } from '../../src/services/library/trackFiles';
import { fixtureBytes, TONE_FILES } from '../support/audioFixtures';
import { aPlaylist } from '../support/records';
import { toneFile, toneFiles } from '../support/tones';
import { APP_URL } from './support/addresses';
import { button, chooseFiles, expect, goTo, readRecords, seedRecords, test, text } from './support/app';
import {
  askToDelete,
  importMusic,
  overwriteStoredFile,
  playerLengthMs,
  storedFiles,
} from './support/library';
import { expectAccessible } from './support/quality';

const file = (name, buffer = fixtureBytes(name)) => ({ name, mimeType: 'audio/mpeg', buffer });
const rows = (page) => page.getByRole('button', { name: /^Options for / });
const trackNamed = async (page, name) =>
  (await readRecords(page, 'tracks')).find(({ title }) => title === name);

async function restart(page) {
  await page.goto('/');
  await goTo(page, 'Library');
}

async function expectOnlyTracksFiles(page) {
  const used = (await readRecords(page, 'tracks')).flatMap(({ id, fileUri, coverUri }) => [
    `spares/tracks/${id}`,
    analysisPathOf(fileUri),
    fileUri,
    coverUri ?? fileUri,
  ]);
  await expect.poll(() => storedFiles(page)).toEqual([...new Set(used)].sort());
}

/** Lets two files be written, and holds every later one until `window.letGo()`. */
const slowDisk = (page) =>
  page.evaluate(() => {
    const { close } = FileSystemWritableFileStream.prototype;
    const held = new Promise((resolve) => (window.letGo = resolve));
    let count = 0;
    FileSystemWritableFileStream.prototype.close = async function () {
      if (++count > 2) await held;
      return close.call(this);
    };
  });

async function startHeldImport(page) {
  await slowDisk(page);
  await chooseFiles(page, 'Import music', toneFiles([...'ABCDEFGH'], 1));
  await expect(text(page, 'Importing 3 of 8')).toBeVisible();
}

test.beforeEach(({ page }) => restart(page));

test('every format comes in with its tags, plays, and survives a restart', async ({ page }) => {
  await expect(text(page, 'No music yet')).toBeVisible();
  await importMusic(
    page,
    TONE_FILES.map((name) => file(name)),
  );
  await restart(page);
  await expect(text(page, 'Up/Down · Tones')).toHaveCount(8);
  await expect(text(page, '0:02')).toHaveCount(8);
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(4);
  for (const { fileUri, durationMs } of await readRecords(page, 'tracks')) {
    expect(Math.abs((await playerLengthMs(page, fileUri)) - durationMs), fileUri).toBeLessThan(200);
  }

  await page.getByRole('searchbox').fill('tones noel 4');
  await expect(rows(page)).toHaveCount(1);
  await page.getByRole('searchbox').fill('polka');
  await expect(text(page, 'No track matches “polka”')).toBeVisible();
});

test('case 1: a variable-bitrate MP3 with no header shows 1:00, and the player agrees', async ({ page }) => {
  await importMusic(page, [file('variable-no-header.mp3')]);
  await expect(text(page, '1:00')).toBeVisible();
  const [{ fileUri }] = await readRecords(page, 'tracks');
  expect(Math.abs((await playerLengthMs(page, fileUri)) - 60_000)).toBeLessThan(200);
});

test('case 3: two untagged files of one name are two tracks, and one file twice is one', async ({ page }) => {
  const mp3 = fixtureBytes('variable-no-header.mp3');
  await importMusic(
    page,
    [mp3, mp3.subarray(0, 50_000), mp3].map((bytes) => file('01 Track 01.mp3', bytes)),
  );
  await expect(button(page, 'Options for 01 Track 01')).toHaveCount(2);
  await expectOnlyTracksFiles(page);
});

test('bad files are refused by name and reason while the rest comes in', async ({ page }) => {
  await importMusic(page, [
    file('empty.mp3', Buffer.alloc(0)),
    file('page.mp3', Buffer.from('<html>Please sign in</html>')),
    file('half.m4a', fixtureBytes('tone.m4a').subarray(0, 3000)),
    file('protected.m4a'),
    file('lossless.m4a'),
    toneFile('Good', 1),
  ]);
  const report = page.getByRole('alert').filter({ hasText: '5 files could not be imported' });
  await expect(report).toContainText('empty.mp3The file is empty');
  await expect(report).toContainText('page.mp3This is not an audio file');
  await expect(report).toContainText('half.m4aThe file is damaged');
  await expect(report).toContainText('protected.m4aThe file is copy-protected');
  await expect(report).toContainText('lossless.m4aThis device cannot play');
  await expectAccessible(page);
  await button(page, 'Dismiss').click();
  await expect(rows(page)).toHaveCount(1);
  await expectOnlyTracksFiles(page);
});

test('cancelling keeps the tracks that are in and leaves nothing of the rest', async ({ page }) => {
  await startHeldImport(page);
  await goTo(page, 'Playlists');
  await button(page, 'Show progress: Importing music').click();
  await button(page, 'Cancel import').click();
  await page.evaluate(() => window.letGo());
  await expect(text(page, 'Import cancelled')).toBeVisible();
  await expect(rows(page)).toHaveCount(2);
  await expectOnlyTracksFiles(page);
});

test('what a killed import left is swept up', async ({ page }) => {
  await startHeldImport(page);
  await expect.poll(() => storedFiles(page)).toContainEqual(expect.stringMatching(/^drafts/));
  await restart(page);
  await expect(rows(page)).toHaveCount(2);
  await expectOnlyTracksFiles(page);
});

test("a second tab leaves the first one's import alone, and sees it end", async ({ page, context }) => {
  await startHeldImport(page);
  const second = await context.newPage();
  await restart(second);
  await expect(rows(second)).toHaveCount(2);
  await page.evaluate(() => window.letGo());
  await expect(rows(second)).toHaveCount(8);
  await expectOnlyTracksFiles(second);
});

test('a full disk is named and leaves no half-made track', async ({ page, context }) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: APP_URL, quotaSize: 1_000_000 });
  await importMusic(page, [toneFile('Long', 120)]);
  await expect(text(page, 'not enough free space')).toBeVisible();
  expect([await readRecords(page, 'tracks'), await storedFiles(page)]).toEqual([[], []]);
  await importMusic(page, [toneFile('Short', 1)]);
  await expect(rows(page)).toHaveCount(1);
});

test('a track whose file has gone is marked, and can be relinked or imported again', async ({ page }) => {
  const [run, walk, jog] = toneFiles(['Run', 'Walk', 'Jog'], 1);
  await importMusic(page, [run, walk, jog, toneFile('Safe', 2)]);
  for (const title of ['Run', 'Walk', 'Jog'])
    await overwriteStoredFile(page, (await trackNamed(page, title)).fileUri, null);
  await restart(page);
  const badges = text(page, /^missing$/);
  await expect(badges).toHaveCount(3);
  await page.getByRole('radio', { name: 'Missing (3)' }).click();
  await expect(rows(page)).toHaveCount(3);

  await chooseFiles(page, 'Relink Run', [run]);
  await expect(badges).toHaveCount(2);
  await importMusic(page, [walk]);
  await expect(badges).toHaveCount(1);

  const { id } = await trackNamed(page, 'Jog');
  await chooseFiles(page, 'Relink Jog', [toneFile('Sprint', 5)]);
  await expect(text(page, 'You chose “Sprint” (0:05)')).toBeVisible();
  await button(page, 'Use this file').click();
  await expect(rows(page)).toHaveCount(4);
  expect(await trackNamed(page, 'Jog')).toMatchObject({ id, durationMs: 5000, missing: false });
});

test('deleting asks first and names the playlists it touches', async ({ page }) => {
  await importMusic(page, toneFiles(['Run', 'Walk', 'Jog'], 1));
  await seedRecords(page, { playlistBases: [aPlaylist('Tue Pump', [await trackNamed(page, 'Run')])] });
  await goTo(page, 'Library');
  await askToDelete(page, 'Run');
  await expect(text(page, 'missing from 1 playlist: Tue Pump')).toBeVisible();
  await button(page, 'Cancel').click();
  await askToDelete(page, 'Run');
  await button(page, 'Delete').click();
  await expect(rows(page)).toHaveCount(2);

  await button(page, 'Select tracks').click();
  await button(page, 'Select all').click();
  await button(page, 'Delete 2').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('0 tracks', { exact: true })).toBeVisible();
  await expectOnlyTracksFiles(page);
});

test('a track of the running class cannot be deleted', async ({ page }) => {
  await importMusic(page, [toneFile('Run', 120)]);
  await seedRecords(page, {
    playlistBases: [aPlaylist('Tue Pump', [await trackNamed(page, 'Run')], { favourite: true })],
  });
  await goTo(page);
  await text(page, 'Tue Pump').first().click();
  await button(page, 'Play').click();
  await button(page, 'Pause').waitFor();
  await goTo(page, 'Library');
  await askToDelete(page, 'Run');
  await expect(text(page, '“Run” is in the class that is running')).toBeVisible();
  await expect(rows(page)).toHaveCount(1);
});
