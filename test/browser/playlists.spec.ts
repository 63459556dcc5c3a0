import { aPlaylist, aTrack } from '../support/records';
import { toneFiles } from '../support/tones';
import { button, expect, goTo, readPlaylists, readRecords, seedRecords, test, text } from './support/app';
import { importMusic } from './support/library';
import { createPlaylist, field, fromMenu, radio } from './support/playlists';

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragMouse(page, locator, right, down) {
  await locator.hover();
  const { x, y } = await centreOf(locator);
  await page.mouse.down();
  for (let step = 1; step <= 12; step++) {
    await page.waitForTimeout(40);
    await page.mouse.move(x + (right * step) / 12, y + (down * step) / 12);
  }
  await page.mouse.up();
}

async function dragFinger(page, from, right, down, whileHeld) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [from]);
  for (let step = 1; step <= 12; step++) {
    await touch('touchMove', [{ x: from.x + (right * step) / 12, y: from.y + (down * step) / 12 }]);
  }
  await whileHeld?.();
  await touch('touchEnd', []);
}

const handleOf = (page, title) => button(page, `Edit ${title}`).locator('..').getByTestId('drag-handle');
const storedEntries = async (page) => (await readPlaylists(page))[0].entries;

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 1: a fresh install shows the empty state and "Import music"', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Bring your music' })).toBeVisible();
  await expect(button(page, 'Import music')).toBeVisible();
});

test('acceptance 7: a 30-minute format is a playlist of its own, and warns when it is too long', async ({
  page,
}) => {
  const titles = [1, 2, 3, 4, 5, 6, 7, 8].map((number) => `Song ${number}`);
  await importMusic(page, toneFiles(['Song 1'], 360));
  const [first] = await readRecords(page, 'tracks');
  await seedRecords(page, { tracks: titles.slice(1).map((title) => ({ ...first, id: title, title })) });
  await createPlaylist(page, 'Tue Pump', { mode: 'Break', breakSec: 10 });
  await fromMenu(page, 'Tue Pump', 'Edit');
  await button(page, 'Add format').click();
  await radio(page, '30 minutes').click();
  for (const name of titles.slice(0, 4)) await page.getByRole('checkbox', { name }).click();
  await expect(text(page, '4 tracks · 24:30')).toBeVisible();
  await expect(text(page, 'over 30 minutes')).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Song 8' }).click();
  await button(page, 'Add').click();
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Playlists' })).toBeVisible();
  await expect(button(page, 'Tue Pump · 30 min')).toContainText('5 tracks · 30:40');
  await expect(button(page, 'Tue Pump · 30 min')).toContainText('0:40 over 30 minutes');

  await fromMenu(page, 'Tue Pump', 'Edit');
  await button(page, 'Edit Song 2').click();
  await button(page, 'Remove').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Tue Pump · 30 min')).toContainText('1 missing');
});

test('acceptance 8: a swipe left archives a playlist and hides it from search', async ({ page }) => {
  await seedRecords(page, {
    playlistBases: [aPlaylist('Tue Pump', [aTrack('Déjà Vu')]), aPlaylist('Yoga', [])],
  });
  await goTo(page, 'Playlists');
  await page.getByRole('searchbox').fill('deja');
  await expect(button(page, 'Yoga')).toBeHidden();
  await dragMouse(page, button(page, 'Tue Pump'), -140, 0);
  await expect(text(page, 'Nothing found')).toBeVisible();

  await button(page, 'Undo').click();
  await fromMenu(page, 'Tue Pump', 'Archive');
  await radio(page, 'Archived').click();
  await button(page, 'Restore Tue Pump').click();
  await radio(page, 'Active').click();
  await expect(button(page, 'Tue Pump')).toBeVisible();
});

test('a long list draws no more rows while it is covered, and keeps its place', async ({ page }) => {
  await seedRecords(page, {
    playlistBases: Array.from({ length: 200 }, (_, index) => aPlaylist(`Class ${index}`, [])),
  });
  await goTo(page, 'Playlists');
  await button(page, 'Class 1').hover();
  await page.mouse.wheel(0, 4000);
  await fromMenu(page, 'Class 52', 'Edit');
  await field(page, 'Name').fill('Class 52a');
  expect(await page.locator('[aria-label^="More for"]').count()).toBeLessThan(40);
  await button(page, 'Save').click();
  await expect(button(page, 'Class 52a')).toBeInViewport();
});

test('a swipe right opens Share', async ({ page }) => {
  await seedRecords(page, { playlistBases: [aPlaylist('Tue Pump', [aTrack('Run')])] });
  await goTo(page, 'Playlists');
  await dragMouse(page, button(page, 'Tue Pump'), 140, 0);
  await expect(button(page, 'Create link')).toBeVisible();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('case 4: scrolling 20 degrees off vertical archives nothing', async ({ page }) => {
    await seedRecords(page, {
      playlistBases: Array.from({ length: 60 }, (_, index) => aPlaylist(`Class ${index}`, [])),
    });
    await goTo(page, 'Playlists');
    const archived = async () =>
      (await readPlaylists(page)).filter((playlist) => playlist.archived).map(({ name }) => name);
    await dragFinger(page, await centreOf(button(page, 'Class 0')), -140, 0);
    await expect.poll(archived).toEqual(['Class 0']);

    for (const up of [600, 300, 500])
      await dragFinger(page, { x: 300, y: 800 }, -up * Math.tan(Math.PI / 9), -up);
    await expect(button(page, 'Class 1')).not.toBeInViewport();
    expect(await archived()).toEqual(['Class 0']);
  });

  test('a track held at the foot of the editor scrolls it, and a finger beside the handles only scrolls', async ({
    page,
  }) => {
    const tracks = Array.from({ length: 30 }, (_, index) => aTrack(`Song ${index + 1}`));
    await seedRecords(page, { playlistBases: [aPlaylist('Long', tracks)] });
    await fromMenu(page, 'Long', 'Edit');
    await expect(radio(page, 'Continue')).toBeInViewport();
    const from = await centreOf(handleOf(page, 'Song 1'));
    await dragFinger(page, from, 0, 800 - from.y, () => expect(button(page, 'Add format')).toBeInViewport());
    await expect(button(page, 'Edit Song 1')).toContainText('30. Song 1');

    await dragFinger(page, await centreOf(button(page, 'Edit Song 1')), 0, 450);
    await expect(button(page, 'Add format')).not.toBeInViewport();
    await expect(button(page, 'Edit Song 1')).toContainText('30. Song 1');
  });
});

test('the editor reorders by drag, replaces in place, and keeps it all over a restart', async ({ page }) => {
  await importMusic(page, toneFiles(['Chest', 'Back', 'Abs', 'Lunges'], 20));
  await createPlaylist(page, 'Tue Pump', {
    titles: ['Chest', 'Back', 'Abs'],
    switches: ['Favourite'],
    entries: { Abs: { equipment: 'Mat', note: 'Slow down', transition: 'Break', breakSec: 45 } },
  });
  await fromMenu(page, 'Tue Pump', 'Edit');
  await dragMouse(page, handleOf(page, 'Abs'), 0, -60);
  await expect(button(page, 'Edit Abs')).toContainText('2. Abs');
  await button(page, 'Edit Abs').click();
  await button(page, 'Replace').click();
  await button(page, 'Lunges').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Tue Pump')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Favourites' })).toBeVisible();
  await expect(button(page, 'Tue Pump')).toContainText('3 tracks · 1:45');
  expect(await storedEntries(page)).toMatchObject([
    { title: 'Chest' },
    { title: 'Lunges', equipment: 'Mat', note: 'Slow down', breakOverrideSec: 45 },
    { title: 'Back' },
  ]);
});

test('the Player warns of missing tracks before class, and leads to the editor and back', async ({
  page,
}) => {
  await importMusic(page, toneFiles(['Here'], 30));
  const [here] = await readRecords(page, 'tracks');
  await seedRecords(page, { playlistBases: [aPlaylist('Tue Pump', [here, aTrack('Gone')])] });
  await button(page, 'Tue Pump').click();
  await expect(text(page, '1 track missing')).toBeVisible();
  for (const name of ['Edit playlist', 'Edit Gone', 'Remove', 'Save']) await button(page, name).click();
  await expect(button(page, 'Play')).toBeVisible();
  await expect(text(page, '1 track missing')).toBeHidden();
});

test('the editor names what is wrong, and asks before it drops changes', async ({ page }) => {
  await seedRecords(page, { playlistBases: [aPlaylist('Tue Pump', [])] });
  await goTo(page, 'Playlists');
  await button(page, 'New playlist').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Give the playlist a name.')).toBeVisible();
  await field(page, 'Name').fill('Tue \u200b Pump');
  await expect(text(page, 'Another playlist already has this name.')).toBeVisible();
  await field(page, 'Name').fill('\u200b');
  await expect(text(page, 'Give the playlist a name.')).toBeVisible();
  await field(page, 'Name').fill(' tue pump');
  await expect(text(page, 'Another playlist already has this name.')).toBeVisible();
  await radio(page, 'Break').click();
  await field(page, 'Break length').fill('121');
  await expect(text(page, 'from 1 to 120')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue(' tue pump');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'New playlist')).toBeVisible();
  expect(await readPlaylists(page)).toHaveLength(1);
});

test('an entry says what it inherits, and an emptied break cannot be saved', async ({ page }) => {
  await seedRecords(page, {
    playlistBases: [aPlaylist('Tue Pump', [aTrack('Run')], { betweenMode: 'break' })],
  });
  await fromMenu(page, 'Tue Pump', 'Edit');
  await button(page, 'Edit Run').click();
  const dialog = page.getByRole('dialog');
  await expect(radio(dialog, 'As playlist (Break 15 s)')).toBeChecked();
  await radio(dialog, 'Break').click();
  await field(dialog, 'This break').fill('');
  await button(dialog, 'Done').click();
  await expect(text(dialog, 'from 1 to 120')).toBeVisible();
  await expect(page.getByText('NaN')).toHaveCount(0);
});

test('a playlist can be duplicated and deleted, and a second tab sees both', async ({ page, context }) => {
  await seedRecords(page, { playlistBases: [aPlaylist('Tue Pump', [aTrack('Run')])] });
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await expect(button(otherTab, 'Tue Pump')).toContainText('1 missing');
  await page.bringToFront();

  await goTo(page, 'Playlists');
  await fromMenu(page, 'Tue Pump', 'Duplicate');
  await button(page, 'Save').click();
  await fromMenu(page, 'Tue Pump', 'Delete');
  await expect(text(page, 'Delete Tue Pump?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(button(otherTab, 'Tue Pump copy')).toBeVisible();
  await expect(button(otherTab, 'Tue Pump')).toBeHidden();
});

test('the heads-up lead time is kept over a restart, and a refused one is not', async ({ page }) => {
  await goTo(page, 'Settings');
  await expect(field(page, 'Heads-up lead time')).toHaveValue('20');
  await button(page, 'Longer').click();
  await field(page, 'Heads-up lead time').clear();
  await field(page, 'Heads-up lead time').pressSequentially('150', { delay: 50 });
  await expect(text(page, 'from 5 to 120')).toBeVisible();
  await page.reload();
  await goTo(page, 'Settings');
  await expect(field(page, 'Heads-up lead time')).toHaveValue('25');
});
