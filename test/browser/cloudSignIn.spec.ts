import { build } from 'esbuild';
import { googleDrive } from '../cloud/servers/googleDrive';
import { CLIENT_ID, startService } from '../cloud/servers/service';
import { expect, test } from './support/app';

async function pageScript() {
  const { outputFiles } = await build({
    entryPoints: ['test/cloud/pageAccount.ts'],
    bundle: true,
    write: false,
    globalName: 'cloud',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.tsx', '.js'],
    define: { __DEV__: 'false', 'process.env.EXPO_OS': '"web"' },
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

let service;
test.beforeEach(async () => (service = await startService(googleDrive)));
test.afterEach(() => service.stop());

for (const responseType of ['code', 'token']) {
  test(`a browser signs in through a pop-up for a ${responseType}, and stores no token`, async ({
    page,
    context,
  }) => {
    await page.goto('/');
    await page.addScriptTag({ content: await pageScript() });
    await page.evaluate(
      (given) => void (window.account = window.cloud.accountAt(...given)),
      [service.url, CLIENT_ID, responseType],
    );

    service.grantedScope = 'https://www.googleapis.com/auth/drive.file';
    await expect(page.evaluate(() => window.account.connect())).rejects.toThrow('tick every box');
    expect(service.asked.get('prompt')).toBe('select_account');
    service.grantedScope = undefined;

    for (const declines of [true, false]) {
      service.userDeclines = declines;
      expect(await page.evaluate(() => window.account.connect())).toBe(!declines);
    }
    await page.evaluate(() => window.account.store.putJson('Gym/a.json', 'Noël'));
    expect(await page.evaluate(() => window.account.store.getJson('Gym/a.json'))).toBe('Noël');

    await expect.poll(() => context.pages().length).toBe(1);
    expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toMatch(/access-|refresh-/);
  });
}
