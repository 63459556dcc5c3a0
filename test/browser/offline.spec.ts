import { createHash } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { GUIDES } from '../../src/core/guides';
import { toCode } from '../../src/core/share/qr';
import { minimalBundle } from '../support/bundles';
import { DEV_URL } from './support/addresses';
import { button, expect, goTo, readRecords, test as base, untilKeptOffline } from './support/app';
import { classStatus, cueClass, expectToHear, openPlayer, sounding, watchAudio } from './support/class';
import { importMusic } from './support/library';
import { importRelease } from './support/releases';
import { serveFolder } from './support/serve';

const CODE_LINK = toCode(minimalBundle).replace('eightahead://', '/?open=');

/** `site` is a copy of the production build, on a server that the test can stop or update. */
const test = base.extend({
  serviceWorkers: 'allow',
  site: async ({ context: _ }, run, testInfo) => {
    const folder = testInfo.outputPath('site');
    cpSync('dist/test', folder, { recursive: true, filter: (name) => !name.endsWith('.map') });
    const stop = await serveFolder(folder, 0);
    const read = (name) => readFileSync(`${folder}/${name}`, 'utf8');
    const edit = (name, from, to) => writeFileSync(`${folder}/${name}`, read(name).replace(from, to));
    const revision = () => createHash('sha256').update(read('index.html')).digest('hex');
    function update() {
      const before = revision();
      edit('index.html', '<body>', '<body data-updated>');
      edit('service-worker.js', before, revision());
    }
    await run({ url: stop.url, stop, update });
    stop();
  },
});

test('with its server gone, the app opens, imports, prepares and plays', async ({ page, site }) => {
  await watchAudio(page);
  await page.goto(site.url);
  await untilKeptOffline(page);
  site.stop();
  const browser = await page.context().newCDPSession(page);
  await browser.send('Network.clearBrowserCache');

  await page.goto(site.url + CODE_LINK);
  await button(page, 'Decline').click();
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await goTo(page, 'Library');
  await importMusic(
    page,
    ['mp3', 'flac', 'ogg', 'wav'].map((kind) => `test/fixtures/audio/tone.${kind}`),
  );
  expect(await readRecords(page, 'tracks')).toHaveLength(4);
  await importRelease(page);

  await goTo(page, 'Settings');
  await page.getByRole('button', { name: GUIDES.import.title }).click();
  await expect.poll(() => page.locator('video').evaluate(({ videoWidth }) => videoWidth)).toBeGreaterThan(0);

  await goTo(page, 'Playlists');
  await openPlayer(page, 'TEMPO 8');
  await button(page, 'Play').click();
  await expect.poll(async () => (await sounding(page))[0]?.position).toBeGreaterThan(0.5);
});

test('an update waits while a class plays, and comes with the next load of the only window', async ({
  page,
  context,
  site,
}) => {
  await cueClass(page, { Long: 100 }, {}, site.url);
  await untilKeptOffline(page);
  await button(page, 'Play').click();
  await expectToHear(page, 100);

  site.update();
  const isWaiting = () => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(isWaiting).toBe(true);
  const second = await context.newPage();
  await second.goto(site.url);
  await goTo(second, 'Library');
  await second.close();
  expect(await isWaiting()).toBe(true);
  await expect(classStatus(page)).toContainText('Playing');
  await expectToHear(page, 100);

  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(site.url + CODE_LINK, { waitUntil: 'commit' });
  await expect(page.locator('body[data-updated]')).toBeAttached();
  await expect(button(page, 'Accept')).toBeVisible();
});

test('the dev entry point is not cached', async ({ page }) => {
  await page.goto(DEV_URL);
  await goTo(page, 'Library');
  expect(await page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
});
