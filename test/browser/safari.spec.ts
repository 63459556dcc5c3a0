// Chromium, made to behave as Safari does in one respect at a time.
import { devices } from '@playwright/test';
import { toneFiles } from '../support/tones';
import { button, chooseFiles, expect, goTo, test, text } from './support/app';
import { cueClass, expectToHear } from './support/class';
import { importMusic } from './support/library';

test.use({ userAgent: devices['iPad Pro 11'].userAgent });

const advice = (page) => button(page, 'Install the app');

for (const [browser, script, need] of [
  ['Safari before 26', 'delete FileSystemFileHandle.prototype.createWritable', 'needs Safari 26'],
  [
    'a private window',
    `navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'UnknownError'))`,
    'not private',
  ],
  [
    'a page without HTTPS',
    `Object.defineProperty(window, 'isSecureContext', { value: false });
     for (const name of ['locks', 'storage', 'serviceWorker']) delete Navigator.prototype[name]`,
    'over HTTPS',
  ],
]) {
  test(`${browser} is told what is needed, at launch and at an import`, async ({ page }) => {
    await page.addInitScript(script);
    await page.goto('/');
    await expect(text(page, need)).toBeVisible();
    await chooseFiles(page, 'Import music', toneFiles(['One'], 1));
    await expect(page.getByRole('heading', { name: 'Library', exact: true })).toBeVisible();
    await expect(text(page, need).first()).toBeVisible();
  });
}

test('installing is advised until the browser agrees to keep the files', async ({ page }) => {
  await page.addInitScript(() => {
    let kept = false;
    Object.assign(navigator.storage, { persist: async () => (kept = true), persisted: async () => kept });
  });
  await page.goto('/');
  await expect(advice(page)).toBeVisible();
  await importMusic(page, toneFiles(['One'], 1));
  await goTo(page);
  await expect(advice(page)).toBeHidden();
});

test('advice that was closed stays in Settings, where it leads through a backup first', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Not now').click();
  await expect(advice(page)).toBeHidden();
  await importMusic(page, toneFiles(['One'], 1));
  await goTo(page, 'Settings');
  await advice(page).click();
  const saving = page.waitForEvent('download');
  await button(page.getByRole('dialog'), 'Save a backup').click();
  expect((await saving).suggestedFilename()).toContain('backup');
});

test('a cover is stored whole where a view’s whole buffer would be written', async ({ page }) => {
  await page.addInitScript(() => {
    const { write } = FileSystemWritableFileStream.prototype;
    const whole = (data) => data.buffer ?? data;
    FileSystemWritableFileStream.prototype.write = function (given) {
      return write.call(this, given.data ? { ...given, data: whole(given.data) } : whole(given));
    };
  });
  await page.goto('/');
  await importMusic(
    page,
    ['mp3', 'm4a', 'flac'].map((kind) => `test/fixtures/audio/tone.${kind}`),
  );
  const widths = () =>
    page.locator('img').evaluateAll((all) => all.map(({ naturalWidth }) => naturalWidth > 0));
  await expect.poll(widths).toEqual([true, true, true]);
});

test('a refused start of the next track asks for Play, and no volume is offered where it is ignored', async ({
  page,
}) => {
  await page.addInitScript(() => {
    Object.defineProperty(HTMLMediaElement.prototype, 'volume', { get: () => 1, set() {} });
    const { play } = HTMLMediaElement.prototype;
    let tapped = false;
    addEventListener('pointerdown', () => (tapped = true), true);
    HTMLMediaElement.prototype.play = async function () {
      if (!tapped) throw new DOMException('The request is not allowed by the user agent.', 'NotAllowedError');
      tapped = false;
      return play.call(this);
    };
  });
  await cueClass(page, { One: 2, Two: 30 });
  await expect(page.getByRole('slider', { name: 'Volume' })).toBeHidden();
  await button(page, 'Play').click();
  await expect(text(page, 'The browser needs a tap').first()).toBeVisible();
  await button(page, 'Play').click();
  await expectToHear(page, 30);
});
