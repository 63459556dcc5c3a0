import { toPlaylist } from '../../../src/core/share/convert';
import { test as base, button, expect, goTo, readPlaylists, seedRecords } from './app';
import { fromMenu } from './playlists';

/** `colleague` is a page in a second browser, with a library of its own. */
export const test = base.extend({
  colleague: async ({ browser }, run) => {
    const page = await browser.newPage();
    await run(page);
    expect(await page.pageErrors()).toEqual([]);
    await page.close();
  },
});

/** Gives the app at `address` the bundle's playlist, without its music, and opens Share for it. */
export async function openShare(page, bundle, address = '/') {
  await page.goto(address);
  await seedRecords(page, {
    playlistBases: [
      toPlaylist(
        bundle,
        bundle.playlist.entries.map(() => null),
      ),
    ],
  });
  await goTo(page, 'Playlists');
  await fromMenu(page, bundle.playlist.name, 'Share');
}

export async function openReceive(page) {
  await goTo(page, 'Playlists');
  await button(page, 'Receive').click();
}

/** Accepts the preview, and gives the stored playlist once Playlists lists it. */
export async function accept(page, name) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  expect(await readPlaylists(page)).toEqual([]);
  await button(page, 'Accept').click();
  await expect(button(page, `More for ${name}`)).toBeVisible();
  const [playlist, ...others] = await readPlaylists(page);
  expect(others).toEqual([]);
  return playlist;
}
