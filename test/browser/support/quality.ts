import AxeBuilder from '@axe-core/playwright';
import { expect } from './app';

export async function expectAccessible(page, screen = '') {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => [id, ...nodes.map(({ html }) => html)]),
      screen,
    )
    .toEqual([]);
}

/** No words run out of the window unless they can be scrolled to, and every target suits a thumb. */
export async function expectToFit(page, screen) {
  const faults = await page.evaluate(() => {
    const scrolls = (element, axis) =>
      !!element &&
      (/auto|scroll/.test(getComputedStyle(element)[axis]) || scrolls(element.parentElement, axis));
    const inView = (selector) =>
      [...document.querySelectorAll(selector)].filter((element) =>
        element.checkVisibility({ visibilityProperty: true }),
      );
    const cutOff = inView('[dir=auto], [role=button]').filter((element) => {
      const { left, right, bottom } = element.getBoundingClientRect();
      return (
        ((left < -1 || right > innerWidth + 1) && !scrolls(element, 'overflowX')) ||
        (bottom > innerHeight + 1 && !scrolls(element, 'overflowY'))
      );
    });
    const small = inView('[role=button], [role=radio], [role=checkbox], [role=slider][tabindex]').filter(
      (element) => {
        const { width, height } = element.getBoundingClientRect();
        return Math.min(width, height) < 43.5;
      },
    );
    const nameOf = (element) => element.ariaLabel ?? element.textContent;
    return { cutOff: cutOff.map(nameOf), small: small.map(nameOf) };
  });
  expect.soft(faults, screen).toEqual({ cutOff: [], small: [] });
}
