import { mkdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { DEMO_BOOKLET, DEMO_VIDEO_STARTS_MS } from '../../dev/release/demoNotes';
import { notesPdf } from '../../dev/release/notesPdf';
import { startIdOf, withUserWork } from '../../src/core/release/userWork';
import { tone, zipOf } from '../support/releases';
import { APP_URL, DEV_URL } from './support/addresses';
import {
  button,
  chooseFiles,
  expect,
  goTo,
  readPlaylists,
  readRecords,
  seedRecords,
  test,
  text,
} from './support/app';
import { storedFiles } from './support/library';
import { fromMenu } from './support/playlists';
import { expectAccessible } from './support/quality';
import { chooseRelease, DEMO_FILES, importRelease, prepareRelease } from './support/releases';

const file = (name, bytes) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
const bar = (page, name) => page.getByRole('progressbar', { name });

/** When each track's analysis was written. */
const finishedSteps = (page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('analyses');
    const times = {};
    for await (const [name, entry] of folder) times[name] = (await entry.getFile()).lastModified;
    return times;
  });

test('acceptance 11: preparation outlasts a reload, and the release then opens with no progress bar', async ({
  page,
}) => {
  await page.goto('/');
  await chooseRelease(page);
  await expect(page.getByLabel('Program')).toHaveValue('TEMPO');
  await expectAccessible(page);
  // Holds preparation once it has saved two steps, so that the reload is surely halfway.
  await page.evaluate(() => {
    const { move } = FileSystemFileHandle.prototype;
    let saved = 0;
    FileSystemFileHandle.prototype.move = function (folder, name) {
      window.held ||= folder.name === 'analyses' && ++saved > 2;
      return window.held ? new Promise(() => {}) : move.call(this, folder, name);
    };
  });
  await button(page, 'Prepare').click();
  await page.waitForFunction(() => window.held, null, { timeout: 60_000 });
  await expect(bar(page, 'Preparation progress')).toBeVisible();
  const beforeReload = await finishedSteps(page);
  expect(beforeReload).not.toEqual({});

  await page.reload();
  await expect(text(page, 'Not prepared')).toBeVisible();
  await button(page, 'Learn TEMPO 8').click();
  await expect(page.getByRole('heading', { name: 'Learn', exact: true })).toBeVisible({ timeout: 90_000 });
  await expect(text(page, '4 tracks · 0 of 32 lines learned')).toBeVisible();
  await expectAccessible(page);
  expect(await finishedSteps(page)).toMatchObject(beforeReload);
  const [{ tracks }] = await readRecords(page, 'releases');
  expect(tracks.map(({ videoStartMs }) => videoStartMs && Math.round(videoStartMs / 50) * 50)).toEqual([
    ...DEMO_VIDEO_STARTS_MS,
    null,
  ]);

  await page.reload();
  await page.evaluate(() => {
    const look = () => (window.sawBar ||= !!document.querySelector('[aria-label="Preparation progress"]'));
    new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
  });
  await button(page, 'Learn TEMPO 8').click();
  await expect(button(page, 'Back')).toBeVisible();
  expect(await page.evaluate(() => window.sawBar)).toBe(false);

  await goTo(page, 'Playlists');
  await button(page, 'TEMPO 8 · 30 min').click();
  await expect(text(page, '2 to 3 x warm-up weight').first()).toBeVisible();
});

test('case 14: two ZIPs with the same inner names are two releases, each in order', async ({ page }) => {
  const zip = (hertz) =>
    zipOf(
      Object.fromEntries(
        ['10', '1B', 'E5', '2', '1A'].map((name, index) => [
          `Music/${name}.wav`,
          tone(2, hertz + 10 * index),
        ]),
      ),
    );
  await page.goto('/');
  await chooseRelease(page, [
    file('PUMP 1.zip', zip(200)),
    file('PUMP 2.zip', zip(400)),
    file('PUMP 3.zip', zipOf({ '../1A.wav': tone(1) })),
  ]);
  await expect(page.getByRole('alert')).toContainText(/PUMP 3.zip\s+It has paths that lead outside/);
  await prepareRelease(page);

  const playlists = await readPlaylists(page);
  const order = 'Track 1A,Track 1B,Track 2,Track 10,Track E5';
  expect(
    playlists.map(({ name, entries }) => `${name}: ${entries.map(({ title }) => title)}`).sort(),
  ).toEqual([`PUMP 1: ${order}`, `PUMP 2: ${order}`]);
  expect(await readRecords(page, 'tracks')).toHaveLength(10);
  expect((await storedFiles(page)).filter((path) => path.startsWith('staging'))).toEqual([]);
});

test('case 15: a 2 GB video that is cancelled, killed or does not fit leaves no copy', async ({ page }, {
  outputDir,
}) => {
  // The demo video with an empty box after it, as a sparse file.
  const [video, bytes, padding] = [`${outputDir}/TEMPO8.mp4`, readFileSync(DEMO_FILES.video), 2 ** 31];
  mkdirSync(outputDir, { recursive: true });
  writeFileSync(video, Buffer.concat([bytes, Buffer.from('\x80\0\0\0free', 'latin1')]));
  truncateSync(video, bytes.length + padding);
  // A slow disk, so that the test has time to act and writes little.
  await page.addInitScript(() => {
    const { write } = FileSystemWritableFileStream.prototype;
    FileSystemWritableFileStream.prototype.write = async function (data) {
      await new Promise((resume) => setTimeout(resume, 300));
      return write.call(this, data);
    };
  });
  async function startCopying() {
    await button(page, 'Prepare').click();
    await expect(bar(page, 'Import progress')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  }

  await page.goto('/');
  await chooseRelease(page, [video]);
  await startCopying();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Prepare')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);

  await startCopying();
  expect(await storedFiles(page)).not.toEqual([]);
  await page.reload();
  await expect(text(page, 'closed while it copied TEMPO 8')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);

  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: APP_URL, quotaSize: 40_000_000 });
  await chooseRelease(page, [video]);
  await button(page, 'Prepare').click();
  await expect(page.getByRole('alert')).toContainText('not enough free space');
  expect([await storedFiles(page), await readRecords(page, 'releases')]).toEqual([[], []]);
});

test('case 16: corrected notes double no track, and keep a corrected start and a note', async ({ page }) => {
  await page.goto('/');
  await importRelease(page);
  const [{ id: releaseId, tracks, videoUri }] = await readRecords(page, 'releases');
  const stamp = { releaseId, updatedAt: new Date().toISOString() };
  await seedRecords(page, {
    notes: [{ id: tracks[1].lines[4].id, text: 'The third Add', ...stamp }],
    corrections: [{ id: startIdOf(tracks[1].id, videoUri), startMs: 42_000, skipped: false, ...stamp }],
  });

  const corrected = structuredClone(DEMO_BOOKLET);
  Object.assign(corrected.tracks[1].lines[4], { text: 'Add a pulse', printedMs: 16_000 });
  await goTo(page, 'Learn');
  await fromMenu(page, 'TEMPO 8', 'Add files');
  await chooseFiles(page, 'Choose files', [file('Corrected.pdf', await notesPdf(corrected, 'columns'))]);
  await prepareRelease(page);

  const work = {};
  for (const name of ['notes', 'learned', 'wordings', 'corrections']) {
    work[name] = new Map((await readRecords(page, name)).map((record) => [record.id, record]));
  }
  const [release] = await readRecords(page, 'releases');
  const squats = withUserWork(release.tracks[1], work);
  const { startMs } = work.corrections.get(startIdOf(squats.id, release.videoUri));
  expect([release.prepared, release.tracks.length, startMs]).toEqual([true, 4, 42_000]);
  expect(squats.lines.filter((line) => line.userNote)).toMatchObject([{ text: 'Add a pulse' }]);
  expect(await readRecords(page, 'tracks')).toHaveLength(4);

  await fromMenu(page, 'TEMPO 8', 'Delete video');
  await button(page, 'Delete').click();
  await expect(text(page, 'No video')).toBeVisible();
  await fromMenu(page, 'TEMPO 8', 'Delete release');
  await expect(page.getByRole('dialog')).toContainText('TEMPO 8 · 45 min');
  await button(page, 'Delete').click();
  await expect(text(page, 'No releases yet')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test('locked notes are named as such, and the music can be corrected and saved', async ({ page }) => {
  const locked = await notesPdf(DEMO_BOOKLET, 'table', { userPassword: 'secret' });
  await page.goto('/');
  await chooseRelease(page, [
    file('notes.pdf', locked),
    file('01 Alpha.wav', tone(2)),
    file('02 Beta.wav', tone(3)),
  ]);
  await expect(page.getByRole('alert')).toContainText('locked with a password');
  await page.getByLabel('Program').fill('Step');
  await page.getByLabel('Number').fill('4');
  for (const name of ['Correct Beta', 'Move up', 'Back', 'Keep editing']) await button(page, name).click();
  await prepareRelease(page);
  await expect(text(page, 'No video or notes')).toBeVisible();
  expect(await readPlaylists(page)).toMatchObject([
    { name: 'Step 4', entries: [{ title: 'Beta' }, { title: 'Alpha' }] },
  ]);
});

test('the dev drawer loads the demo release', async ({ page }) => {
  await page.goto(DEV_URL);
  await button(page, 'Open dev drawer').click();
  await button(page, 'Load demo release').click();
  await expect(text(page, '0 of 32 lines learned')).toBeVisible({ timeout: 90_000 });
});

test('a release shows music that left the Library, and restores its deleted class', async ({ page }) => {
  await page.goto('/');
  await importRelease(page, [file('PUMP 9.zip', zipOf({ '01 Alpha.wav': tone(3), '02 Beta.wav': tone(4) }))]);
  await goTo(page, 'Playlists');
  await fromMenu(page, 'PUMP 9', 'Delete');
  await button(page, 'Delete').click();
  await goTo(page, 'Library');
  await button(page, 'Options for Beta').click();
  await button(page, 'Delete track').click();
  await button(page, 'Delete').click();

  await goTo(page, 'Learn');
  await expect(text(page, '3 items missing')).toBeVisible();
  expect(await readPlaylists(page)).toEqual([]);
  await fromMenu(page, 'PUMP 9', 'Restore playlists');
  await goTo(page, 'Playlists');
  await expect(button(page, 'More for PUMP 9')).toBeVisible();
});

test('notes in an old encoding get songs from the Library, and a stray file is questioned', async ({
  page,
}) => {
  await page.goto('/');
  await chooseFiles(page, 'Import music', [file('Alpha.wav', tone(2)), file('Other.wav', tone(3))]);
  await expect(text(page, 'Other')).toBeVisible();
  await chooseRelease(page, [
    file(
      'STEP 4.txt',
      Buffer.from('1. Warm-up - Alpha\n0:00 Plié\n\n2. Core - Café Noir\n0:00 Curl', 'latin1'),
    ),
    file('Agenda.txt', '0:00 Welcome\n0:15 Budget'),
  ]);
  await expect(page.getByText('Is Agenda.txt really notes')).toBeVisible();
  for (const name of ['Correct Café Noir', 'Choose its music']) await button(page, name).click();
  await text(page, 'Other').click();
  await button(page, 'From the Library').click();
  await text(page, 'Alpha').click();
  await button(page, 'Add').click();
  await expectAccessible(page);
  await prepareRelease(page);
  expect((await readRecords(page, 'releases'))[0].tracks).toMatchObject([
    { title: 'Alpha', durationMs: 2000, lines: [{ text: 'Plié' }] },
    { title: 'Café Noir', durationMs: 3000 },
  ]);
  expect(await readRecords(page, 'tracks')).toHaveLength(2);
});
