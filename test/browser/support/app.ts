import { test as base, expect } from '@playwright/test';
import { PLAYLIST_SOURCES, visiblePlaylists } from '../../../src/core/playlist/assemble';
import { byId } from '../../../src/utils/ids';

export { expect };

/** Every test also fails on an uncaught error in its page. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await run(page);
    expect(errors).toEqual([]);
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Screens lower in the stack stay in the page, hidden. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

/** Goes back to Start, then to the named screen. */
export async function goTo(page, name) {
  const start = page.getByRole('heading', { name: 'EightAhead', exact: true });
  for (;;) {
    await start.or(button(page, 'Back')).waitFor();
    if (await start.isVisible()) break;
    await button(page, 'Back').click();
  }
  if (name) await button(page, name).click();
}

export async function chooseFiles(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).first().click();
  await (await chooser).setFiles(files);
}

/** Stores records, such as `{ playlistBases: [...] }`, behind the open app's back, and reloads it. */
export async function seedRecords(page, collections) {
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(async (json) => {
    const opening = indexedDB.open('eightahead');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const transaction = opening.result.transaction('records', 'readwrite');
    for (const [collection, records] of Object.entries(JSON.parse(json))) {
      for (const record of records) transaction.objectStore('records').put(record, [collection, record.id]);
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, JSON.stringify(collections));
  await page.reload();
}

export const readRecords = (page, collection) =>
  page.evaluate(async (name) => {
    const opening = indexedDB.open('eightahead');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const reading = opening.result
      .transaction('records')
      .objectStore('records')
      .getAll(IDBKeyRange.bound([name], [name, []]));
    await new Promise((resolve) => (reading.onsuccess = resolve));
    return reading.result;
  }, collection);

/** The playlists that the stored records come to. */
export async function readPlaylists(page) {
  const tables = {};
  for (const name of PLAYLIST_SOURCES) tables[name] = byId(await readRecords(page, name));
  return [...visiblePlaylists(tables).values()];
}

/** Waits until the browser holds the whole app. The test must allow service workers. */
export const untilKeptOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
