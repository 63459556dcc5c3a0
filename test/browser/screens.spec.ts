import { readdirSync, readFileSync } from 'node:fs';
import { APP_URL } from './support/addresses';
import { expect, test } from './support/app';
import { expectAccessible, expectToFit } from './support/quality';
import { tour } from './support/tour';

const SIZES = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
  { width: 390, height: 844 },
];

// Playwright prints a warning for one that it blocks.
test.use({ serviceWorkers: 'allow' });

test('every screen fits every size, passes axe, keeps the console clean and contacts no other host', async ({
  page,
  context,
}) => {
  test.setTimeout(600_000);
  const origins = new Set();
  const printed = [];
  context.on(
    'request',
    (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin),
  );
  page.on('websocket', (socket) => origins.add(socket.url()));
  page.on('console', (message) => printed.push(message.text()));

  await page.goto('/');
  await tour(page, async (screen) => {
    for (const size of SIZES) {
      await page.setViewportSize(size);
      await page.waitForTimeout(300);
      await expectToFit(page, `${screen} at ${size.width}`);
    }
    await expectAccessible(page, screen);
  });
  expect([...origins]).toEqual([APP_URL]);
  expect(printed).toEqual([]);
});

test('the production build holds nothing from dev/ or test/', () => {
  const ownFolders = (build) => {
    const maps = readdirSync(build, { recursive: true }).filter((file) => file.endsWith('.js.map'));
    const sources = maps.flatMap((file) => JSON.parse(readFileSync(`${build}/${file}`, 'utf8')).sources);
    return [
      ...new Set(sources.flatMap((source) => /^\/(src|dev|test|bench)\//.exec(source)?.[1] ?? [])),
    ].sort();
  };
  expect(ownFolders('dist/test')).toEqual(['src']);
  expect(ownFolders('dev/dist/test')).toEqual(['dev', 'src']);
});
