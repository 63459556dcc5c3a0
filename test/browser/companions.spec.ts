import { DEV_URL } from './support/addresses';
import { button, expect, goTo, test, text } from './support/app';
import {
  classStatus,
  cueClass,
  expectSilence,
  expectToHear,
  headsUp,
  importTones,
  seedPlaylist,
  sounding,
} from './support/class';
import { fromMenu } from './support/playlists';

// Wide enough for the drawer to stand beside the app.
test.use({ viewport: { width: 1500, height: 900 } });

const surface = (page, name) => page.getByRole('group', { name, exact: true });
const openDrawer = (page) => button(page, 'Open dev drawer').click();

test('acceptance 4: locked with 40 s left, the music goes on and the live activity counts down to the next track', async ({
  page,
}) => {
  await cueClass(page, { One: 40, Two: 30 }, {}, DEV_URL);
  await button(page, 'Play').click();
  await openDrawer(page);
  await page.evaluate(() => {
    Object.defineProperties(document, { hidden: { value: true }, visibilityState: { value: 'hidden' } });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  const activity = surface(page, 'Live activity');
  await expect(activity).toContainText(/Track 1 of 2One0:\d\dNext: TwoClass ends \d/);
  await expectToHear(page, 40);
  const [{ position }] = await sounding(page);
  await expect.poll(async () => (await sounding(page))[0].position).toBeGreaterThan(position + 3);
  const secondsOff = () =>
    activity
      .getByRole('timer')
      .evaluate((timer) =>
        Math.abs(timer.textContent.slice(2) - 0.5 - (40 - sounded[0].element.currentTime)),
      );
  await expect.poll(secondsOff).toBeLessThan(1);
});

test('acceptance 5: at 20 s left, the banner shows the next track and its equipment, and the watch vibrates', async ({
  page,
}) => {
  await cueClass(page, { One: 25, Two: 90 }, { entries: { Two: { equipment: 'Heavy bar' } } }, DEV_URL);
  await openDrawer(page);
  const watch = surface(page, 'Watch');
  await expect(watch).toContainText('Vibrated 0 times');
  const positionAtVibration = page.waitForFunction(
    () => document.body.textContent.includes('Vibrated 1 time') && sounded[0].element.currentTime,
  );
  await button(watch, 'Watch play').click();

  const secondsLeft = 25 - (await (await positionAtVibration).jsonValue());
  expect(secondsLeft).toBeLessThan(21);
  expect(secondsLeft).toBeGreaterThan(17.5);
  await expect(headsUp(page)).toContainText(/Two.*Heavy bar/);

  await button(watch, 'Watch pause').click();
  await button(watch, 'Watch play').click();
  await expectToHear(page, 25);
  await page.waitForTimeout(1000);
  await expect(watch).toContainText('Vibrated 1 time');
});

test('the watch picks a playlist, ends a stop and turns the volume, and a late command does nothing', async ({
  page,
}) => {
  await importTones(page, { One: 2, Two: 90, Three: 80 }, DEV_URL);
  await seedPlaylist(page, 'Tue Pump', ['One', 'Two', 'Three'], { betweenMode: 'stop' });
  await openDrawer(page);
  const watch = surface(page, 'Watch');
  await button(watch, 'Tue Pump').click();
  await button(watch, 'Watch play').click();
  await expect(watch).toContainText('StoppedNext: Two');
  await expectSilence(page);

  await button(watch, 'Watch play').click();
  await button(watch, 'Crown down').click();
  await expect(watch).toContainText('Volume 90%');
  await button(watch, 'Deliver a skip 10 s late').click();
  await expect(watch).toContainText('too late');
  await expect.poll(() => sounding(page)).toMatchObject([{ seconds: 90, volume: 0.9 }]);

  await button(page, 'Close dev drawer').click();
  await goTo(page, 'Settings');
  await expect(text(page, /^Connected$/)).toBeVisible();
  await openDrawer(page);
  await watch.getByRole('switch', { name: 'Phone in reach' }).click();
  await expect(watch).toContainText('iPhone out of reach');
  await expect(text(page, 'Installed. Open it on the watch')).toBeVisible();
});

test('the widget opens a favourite cued and silent, and follows changes', async ({ page }) => {
  await importTones(page, { One: 30 }, DEV_URL);
  await seedPlaylist(page, 'Tue Pump', ['One']);
  await openDrawer(page);
  const widget = surface(page, 'Widget');
  await button(widget, 'Tue Pump').click();
  await expect(classStatus(page)).toContainText('Ready');
  await expectSilence(page);

  await goTo(page, 'Playlists');
  await fromMenu(page, 'Tue Pump', 'Archive');
  await expect(widget).toContainText('No favourites yet');
});

test("a widget's link works from a cold start, and says when its playlist is gone", async ({ page }) => {
  await importTones(page, { One: 30 });
  await seedPlaylist(page, 'Tue Pump', ['One'], { id: 'pump' });
  await page.goto('/?open=play/pump');
  await expect(classStatus(page)).toContainText('Ready');
  await page.goto('/?open=play/deleted');
  await expect(text(page, 'This playlist has been deleted.')).toBeVisible();

  await goTo(page, 'Settings');
  await expect(text(page, 'The watch app works with EightAhead on an iPhone.')).toBeVisible();
});
