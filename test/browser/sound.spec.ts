import { button, expect, test } from './support/app';
import { classStatus, cueClass, expectSilence, sounding, timeLeft } from './support/class';

test('a trimmed track plays its cut, with Talk, a tempo for today and Fade out', async ({ page }) => {
  const entries = { One: { trim: { startMs: 10_000, endMs: 70_000 }, transition: 'stop' } };
  await cueClass(page, { One: 90, Two: 20 }, { entries });
  await expect(timeLeft(page)).toHaveText('1:00');
  await page.getByRole('button', { name: 'Tempo' }).click();
  for (const time of ['0:59', '0:59', '0:58']) {
    await button(page, 'Faster').click();
    await expect(page.getByRole('timer', { name: 'Time left', includeHidden: true })).toHaveText(time);
  }
  await button(page, 'Done').click();

  await button(page, 'Play').click();
  await button(page, 'Talk').click();
  await expect.poll(() => sounding(page)).toMatchObject([{ seconds: 60, volume: 0.2 }]);
  expect(await page.evaluate(() => sounded[0].element.playbackRate)).toBeCloseTo(1.03, 1);
  await expect(button(page, 'Talk')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Talk').click();
  await expect.poll(() => sounding(page)).toMatchObject([{ volume: 1 }]);

  await button(page, 'Fade out').click();
  await expect(classStatus(page)).toContainText('Stopped');
  await expectSilence(page);
});
