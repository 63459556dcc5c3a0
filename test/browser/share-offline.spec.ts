import { chromium } from '@playwright/test';
import { aBundle, FOURTEEN_SONGS, fullBundle } from '../support/bundles';
import { toneFiles } from '../support/tones';
import { APP_URL, DEV_URL } from './support/addresses';
import { button, expect, goTo, text, untilKeptOffline } from './support/app';
import { launchOptions } from './support/chromium';
import { importMusic } from './support/library';
import { field } from './support/playlists';
import { accept, openReceive, openShare, test } from './support/share';

test('acceptance 9: a playlist sent nearby is previewed, accepted and listed with matched tracks', async ({
  page,
  colleague,
}) => {
  const entries = ['Run', 'Lift', 'Stretch'].map((title) => ({ title, artist: '', durationMs: 3000 }));
  await openShare(page, aBundle({ entries }), DEV_URL);
  await colleague.goto(DEV_URL);
  await goTo(colleague, 'Library');
  await importMusic(colleague, toneFiles(['Run', 'Lift'], 4));
  await openReceive(colleague);
  const device = (await text(colleague, 'Visible as').textContent()).replace('Visible as ', '');

  await button(page, 'Send nearby').click();
  await button(page, device).click();
  await button(colleague, 'Decline').click();
  await expect(text(page, `${device} declined the playlist.`)).toBeVisible();

  await button(page, 'Send nearby').click();
  await button(page, device).click();
  await expect(button(colleague, 'Accept')).toBeVisible();
  await button(page, 'Stop waiting').click();
  await expect(text(colleague, 'The sender stopped waiting')).toBeVisible();

  await button(page, 'Send nearby').click();
  await button(page, device).click();
  await expect(text(colleague, '2 of 3 in your library')).toBeVisible();
  const playlist = await accept(colleague, 'Tue Pump');
  expect(playlist.entries.map(({ trackId }) => trackId !== null)).toEqual([true, true, false]);
  await expect(text(page, `${device} accepted the playlist.`)).toBeVisible();
});

test('a device can be found only while Receive is open', async ({ page, colleague }) => {
  await openShare(page, fullBundle, DEV_URL);
  await button(page, 'Send nearby').click();
  await colleague.goto(DEV_URL);
  await openReceive(colleague);
  const device = (await text(colleague, 'Visible as').textContent()).replace('Visible as ', '');
  await expect(button(page, device)).toBeVisible();
  await button(colleague, 'Back').click();
  await expect(button(page, device)).toBeHidden();
});

test('case 19: with nobody found QR is offered, and 14 tracks move by a picture of it, offline', async ({
  page,
}, testInfo) => {
  const bundle = aBundle({ ...fullBundle.playlist, entries: FOURTEEN_SONGS });
  // A Wi-Fi that keeps devices apart, whoever listens in other tests.
  await page.routeWebSocket(/nearby/, () => {});
  await page.clock.install();
  await openShare(page, bundle, DEV_URL);
  await page.context().setOffline(true);
  await button(page, 'Send nearby').click();
  await expect(text(page, 'Looking for devices')).toBeVisible();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 9000));
  await expect(button(page, 'Use QR instead')).toBeVisible();
  await page.clock.resume();
  await button(page, 'Use QR instead').click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  const picture = testInfo.outputPath('camera.mjpeg');
  await page.screenshot({ path: picture, type: 'jpeg' });

  const camera = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${picture}`];
  const browser = await chromium.launch({ ...launchOptions, args: [...launchOptions.args, ...camera] });
  try {
    const colleague = await browser.newPage({ permissions: ['camera'], serviceWorkers: 'allow' });
    const origins = new Set();
    colleague.on('request', (request) => origins.add(new URL(request.url()).origin));
    await colleague.goto(APP_URL);
    await untilKeptOffline(colleague);
    await colleague.context().setOffline(true);
    await openReceive(colleague);
    await button(colleague, 'Scan QR code').click();
    expect(await accept(colleague, 'Tue Pump')).toMatchObject(bundle.playlist);
    expect([...origins]).toEqual([APP_URL]);
  } finally {
    await browser.close();
  }
});

test('a playlist too big to scan says so, as does a browser with no nearby', async ({ page }) => {
  const entries = Array.from({ length: 200 }, (_, index) => ({
    ...FOURTEEN_SONGS[index % 14],
    durationMs: index * 7919,
  }));
  await openShare(page, aBundle({ entries }));
  await expect(text(page, 'too big for a QR code')).toBeVisible();
  await expect(text(page, 'A browser cannot find nearby devices')).toBeVisible();
  await expect(button(page, 'Show QR code')).toBeHidden();
});

test('a denied camera offers to open a link instead', async ({ page }) => {
  await page.context().grantPermissions([]);
  await page.goto('/');
  await openReceive(page);
  await button(page, 'Scan QR code').click();
  await button(page, 'Open link instead').click();
  await expect(field(page, 'Link')).toBeFocused();
});
