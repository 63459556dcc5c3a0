import { joinRecords, releaseRecords, taughtRecords, TEN_SLOTS } from '../support/programs';
import { aPlaylist } from '../support/records';
import { toneFiles } from '../support/tones';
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
import { countdown, headsUp } from './support/class';
import { importMusic } from './support/library';
import { field, fromMenu, radio } from './support/playlists';
import { expectAccessible, expectToFit } from './support/quality';

const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });
const namesOf = (locator, prefix) =>
  locator
    .getByRole('button', { name: prefix })
    .evaluateAll(
      (all, length) =>
        all
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map(({ ariaLabel }) => ariaLabel.slice(length + 1)),
      prefix.length,
    );
const titlesIn = async (page, playlistName) =>
  (await readPlaylists(page)).find(({ name }) => name === playlistName).entries.map(({ title }) => title);

async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

/** From now on, the page's `inputs` lists every tap and every key. */
const countInputs = (page) =>
  page.evaluate(() => {
    window.inputs = [];
    for (const type of ['pointerdown', 'beforeinput'])
      addEventListener(type, () => window.inputs.push(type), true);
  });

/** PUMP 101, 102 and 103, taught 20, 13 and 6 days ago, and COMBAT 7. Every track is a 4-second tone. */
async function seedReleases(page, more = {}) {
  await importMusic(page, toneFiles(['Tone'], 4));
  const [tone] = await readRecords(page, 'tracks');
  const pumps = [101, 102, 103].map((number) => releaseRecords('PUMP', number, TEN_SLOTS, tone));
  const taught = pumps.map(({ tracks, releasePlaylists: [{ id }] }, index) =>
    taughtRecords(tracks, 20 - 7 * index, id),
  );
  await seedRecords(
    page,
    joinRecords(...pumps, ...taught, releaseRecords('COMBAT', 7, TEN_SLOTS, tone), more),
  );
}

test.beforeEach(({ page }) => page.goto('/'));

test('a ten-slot mix plays after 7 taps, names its slots, and is not next week’s mix', async ({ page }) => {
  await seedReleases(page);
  await countInputs(page);
  await press(page, 'Playlists', 'New playlist', 'Mix by slot', 'PUMP');
  await expect(button(page, 'Edit Song 101.2')).toContainText(
    /Squats · 101 · taught 20 days ago.*Bar 101\.2/,
  );
  await press(page, 'Save');
  await page.getByRole('button', { name: /^PUMP mix/ }).click();
  await press(page, 'Play');
  expect(await page.evaluate('inputs')).toEqual(Array(7).fill('pointerdown'));

  await expect(headsUp(page)).toContainText('Squats · 101');
  await expect.poll(() => page.evaluate('navigator.mediaSession.metadata.title')).toContain('Squats · 101');
  await press(page, 'Pause');
  await expect(text(page, /^Squats · 101$/)).toBeVisible();

  await goTo(page, 'Playlists');
  await press(page, 'New playlist', 'Mix by slot', 'PUMP');
  await expect(button(page, 'Edit Song 102.1')).toContainText('Warm-up · 102');
  await expect(field(page, 'Name')).toHaveValue(/^PUMP mix .* \(2\)$/);
});

test('a break and the running order name the slot', async ({ page }) => {
  await seedReleases(page);
  await fromMenu(page, 'PUMP 103', 'Edit');
  await radio(page, 'Break').click();
  await press(page, 'Save', 'PUMP 103', 'Play');
  await expect(countdown(page)).toBeVisible();
  await expect(headsUp(page)).toContainText('Squats · 103');
  await press(page, 'Running order');
  await expect(button(page, 'Go to Song 103.3')).toContainText('Chest · 103');
});

test('Swap and Replace list the slot’s tracks, oldest first, and parts stay together', async ({ page }) => {
  await seedReleases(page);
  await press(page, 'Playlists', 'New playlist');
  await field(page, 'Name').fill('Tue');
  await press(
    page,
    'Mix by slot',
    'PUMP',
    'Swap Song 101.2',
    'Preview Song 103.2',
    'Stop preview of Song 103.2',
  );
  await expect.poll(() => namesOf(page, 'Preview')).toEqual(['Song 102.2', 'Song 103.2']);
  await expect(button(page, 'Song 103.2')).toContainText('Squats · 103 · taught 6 days ago');
  await press(page, 'Song 103.2', 'Edit Song 101.4B', 'Replace');
  await expectAccessible(page);
  await press(page, 'Song 102.4A', 'Swap Song 101.3');
  await radio(page, 'All tracks').click();
  await press(page, 'Song 7.1', 'Save');
  await expect(button(page, 'Tue')).toBeVisible();
  expect((await titlesIn(page, 'Tue')).slice(0, 6).join(' ').replaceAll('Song ', '')).toBe(
    '101.1 103.2 7.1 102.4A 102.4B 101.5',
  );
});

test('tracks arrive in the order ticked, and Back asks before it drops ticks', async ({ page }) => {
  await seedReleases(page);
  await press(page, 'Playlists', 'New playlist', 'Add tracks');
  for (const title of ['Song 7.2', 'Song 7.3', 'Song 7.1', 'Song 7.2']) await tick(page, title).click();
  await expect(tick(page, 'Song 7.1')).toHaveText(/Warm-up · 7.*2$/s);
  await press(page, 'Back', 'Keep selecting');
  await page.getByRole('searchbox').fill('pump squats');
  await press(page, 'Select all', 'Add');
  await expect.poll(() => namesOf(page, 'Edit Song')).toEqual(['7.3', '7.1', '101.2', '102.2', '103.2']);
});

test('the Library’s selection goes into a playlist, with Undo, or into a new one', async ({ page }) => {
  await seedReleases(page, { playlistBases: [aPlaylist('Tue', [])] });
  await press(page, 'Library');
  for (const target of ['Tue', 'New playlist']) {
    await press(page, 'Select tracks');
    for (const title of ['Song 7.3', 'Song 7.1']) await tick(page, title).click();
    await press(page, 'Back', 'Keep selecting', 'Add to playlist', target);
    if (target !== 'Tue') break;
    await expect.poll(() => titlesIn(page, 'Tue')).toEqual(['Song 7.3', 'Song 7.1']);
    await press(page, 'Undo');
    await expect.poll(() => titlesIn(page, 'Tue')).toEqual([]);
  }
  await expect(button(page, 'Edit Song 7.1')).toContainText(/^2\..*Bar 7\.1/);
});

test('own classes come before releases, and Save shows the playlist wherever it lies', async ({ page }) => {
  await seedReleases(page, {
    playlistBases: Array.from({ length: 40 }, (_, n) => aPlaylist(`Class ${n}`, [])),
  });
  await expect(button(page, 'PUMP 103')).toContainText('taught 6 days ago');
  await press(page, 'Learn');
  await expect
    .poll(() => namesOf(page, 'More for'))
    .toEqual(['COMBAT 7', 'PUMP 103', 'PUMP 102', 'PUMP 101']);
  await goTo(page, 'Playlists');
  await page.getByRole('searchbox').fill('pump');
  await press(page, 'New playlist');
  await field(page, 'Name').fill('Zen');
  await press(page, 'Save');
  await expect(button(page, 'Zen')).toBeInViewport({ ratio: 1 });
  expect((await namesOf(page, 'More for')).join()).toContain('Class 39,Zen,COMBAT 7,COMBAT 7 · 45 min');
});

test('on a phone on its side, the picker shows four rows', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await seedReleases(page);
  await press(page, 'Playlists', 'New playlist', 'Add tracks');
  await expect(tick(page, 'Song 7.4A')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Add')).toBeInViewport({ ratio: 1 });
  await expectToFit(page, 'picker');
});

test('from the empty Start, a release plays after 6 taps', async ({ page }) => {
  const notes = 'PUMP 9\n\n1. Warm-up - Alpha\n0:00 Set up\n\n2. Squats - Beta\n0:00 Squat';
  await countInputs(page);
  await press(page, 'Import release');
  await chooseFiles(page, 'Choose files', [
    ...toneFiles(['01 Alpha', '02 Beta'], 10),
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from(notes) },
  ]);
  await press(page, 'Prepare');
  await expect(button(page, 'Learn PUMP 9')).toContainText('lines learned');
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: /Recent|Newest/ })).toHaveText('Newest releases');
  await press(page, 'PUMP 9', 'Play');
  await expect(headsUp(page)).toContainText('Squats · 9');
  expect(await page.evaluate('inputs')).toEqual(Array(6).fill('pointerdown'));
});
