import { button, expect, goTo, test, text } from './support/app';
import { classStatus, cueClass, expectToHear, openPlayer, sounding } from './support/class';
import { field } from './support/playlists';
import { expectAccessible } from './support/quality';

const dialog = (page) => page.getByRole('dialog');

test('the order shows the times and the stops, and "Finish by" follows it and outlasts a kill', async ({
  page,
}) => {
  await page.clock.setFixedTime(new Date(2025, 0, 7, 18, 0));
  const rules = { betweenMode: 'break', breakSec: 10, entries: { Two: { transition: 'stop' } } };
  await cueClass(page, { One: 100, Two: 101, Three: 102 }, rules);
  await button(page, 'Finish by').click();
  await field(page, 'Finish by').fill('later');
  await button(page, 'Done').click();
  await expect(text(page, 'Type a time')).toBeVisible();
  await field(page, 'Finish by').fill('6:04');
  await button(page, 'Done').click();
  await expect(button(page, 'Finish by')).toContainText('1:13 over');

  await button(page, 'Running order').click();
  await expect(dialog(page)).toContainText(/1:40.*5:13 left.*6:05.*One.*10 s break.*Two.*Stop.*Three/);
  for (const name of ['Leave out One', 'Leave out Two', 'Put back One']) await button(page, name).click();
  await expect(dialog(page)).toContainText(/0:38 under.*One.*Stop.*Two.*Left out.*Three/);
  await expectAccessible(page);
  await button(page, 'Close').click();
  await goTo(page, 'Tue Pump');
  await expect(classStatus(page)).toHaveText('Ready · 1 of 2');

  for (const name of ['Play', 'Next']) await button(page, name).click();
  await page.keyboard.press('ArrowDown');
  await expectToHear(page, 102);
  await page.reload();
  await openPlayer(page, 'Tue Pump');
  await button(page, 'Start over').click();
  await button(dialog(page), 'Keep my place').click();
  await button(page, 'Resume').click();
  await expect.poll(() => sounding(page)).toMatchObject([{ seconds: 102, volume: 0.95 }]);
  await expect(button(page, 'Finish by')).toContainText('under');
});
