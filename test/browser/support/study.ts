import { button, expect } from './app';

export const lines = (page) => page.getByRole('list', { name: 'Choreography' }).getByRole('listitem');
export const currentLine = (page) => lines(page).and(page.locator('[aria-current=true]'));
export const studySwitch = (page, name) => page.getByRole('switch', { name, exact: true });

/** The video first, then the music file if it is loaded. */
export const media = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('video')].map(({ currentTime, paused, muted, videoWidth }) => ({
      seconds: currentTime,
      paused,
      muted,
      hasPicture: videoWidth > 0,
    })),
  );

export async function chooseTrack(page, title) {
  await button(page, 'Tracks').click();
  await page.getByRole('dialog').getByRole('button', { name: title }).click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}
