import { button, expect, goTo } from './app';

export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/**
 * Builds a playlist in the editor, from the whole library unless `titles` is given, and ends on Playlists.
 * `entries` maps a title to its `equipment`, `note`, `transition` and `breakSec`.
 */
export async function createPlaylist(
  page,
  name,
  { titles, mode, breakSec, switches = [], entries = {} } = {},
) {
  await goTo(page, 'Playlists');
  await button(page, 'New playlist').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Add tracks').click();
  if (!titles) await button(page, 'Select all').click();
  for (const title of titles ?? []) await page.getByRole('checkbox', { name: title, exact: true }).click();
  await button(page, 'Add').click();

  if (mode) await radio(page, mode).click();
  for (const label of switches) await page.getByRole('switch', { name: label }).click();
  if (breakSec) await field(page, 'Break length').fill(String(breakSec));
  for (const [title, entry] of Object.entries(entries)) {
    await button(page, `Edit ${title}`).click();
    const dialog = page.getByRole('dialog');
    if (entry.equipment) await field(dialog, 'Equipment').fill(entry.equipment);
    if (entry.note) await field(dialog, 'Note').fill(entry.note);
    if (entry.transition) await radio(dialog, entry.transition).click();
    if (entry.breakSec) await field(dialog, 'This break').fill(String(entry.breakSec));
    await button(dialog, 'Done').click();
  }
  await button(page, 'Save').click();
  await expect(button(page, name)).toBeVisible();
}

/** Picks from a playlist's menu, on Playlists. */
export async function fromMenu(page, name, choice) {
  await button(page, `More for ${name}`).click();
  await button(page.getByRole('dialog'), choice).click();
}
