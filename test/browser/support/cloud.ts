import { randomUUID } from 'node:crypto';
import { DEV_URL, PORTS } from './addresses';
import { button, expect, goTo, text } from './app';

const hubUrl = (route, path) =>
  `http://localhost:${PORTS.hub}/cloud/${route}?${new URLSearchParams({ path })}`;

export const putInCloud = (path, body) => fetch(hubUrl('file', path), { method: 'PUT', body });

export const syncFilesIn = async (folder) =>
  (await fetch(hubUrl('list', `${folder}/EightAhead Sync`))).json();

export async function syncedText(folder) {
  const read = async ({ path }) => (await fetch(hubUrl('file', path))).text();
  return (await Promise.all((await syncFilesIn(folder)).map(read))).join();
}

/** Tests share one hub, so each syncs through a folder of its own. */
export async function newCloudFolder() {
  const folder = `Test ${randomUUID().slice(0, 8)}`;
  await putInCloud(`${folder}/.keep`, 'x');
  return folder;
}

/** Opens the dev build and connects. Ends on Settings. */
export async function openConnected(page, folder) {
  await page.goto(DEV_URL);
  await goTo(page, 'Settings');
  await button(page, 'Connect Dropbox').click();
  await button(page, folder).click();
  await button(page, 'Use this folder').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text(page, folder).first()).toBeVisible();
}

/** A device syncs when the user comes back to it. */
export const comeBack = (page) => page.evaluate(() => window.dispatchEvent(new Event('focus')));
