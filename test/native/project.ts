import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');

export const read = (...parts) => readFileSync(resolve(ROOT, ...parts), 'utf8');

/** Paths under native/, without what Gradle leaves there. */
export const nativeFiles = (pattern) =>
  readdirSync(join(ROOT, 'native'), { recursive: true })
    .map((path) => `native/${path}`)
    .filter((path) => pattern.test(path) && !path.includes('/build/'));

export const localModules = (platform) =>
  nativeFiles(/expo-module\.config\.json$/).flatMap(
    (path) => JSON.parse(read(path))[platform]?.modules ?? [],
  );

export const runNode = (script, args, { cwd = ROOT, env = {} } = {}) =>
  execFileSync(process.execPath, [join(ROOT, 'node_modules', script), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'eightahead-native-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  return folder;
}

/** In a copy, because prebuild also writes to package.json and to the watch app's folder. */
export function prebuild(platform) {
  const copy = scratchFolder();
  for (const name of ['app.json', 'package.json', 'assets', 'native', 'plugins']) {
    cpSync(join(ROOT, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  runNode('expo/bin/cli', ['prebuild', '--no-install', '--platform', platform], { cwd: copy });
  return join(copy, platform);
}

export const autolinking = (command, platform) =>
  JSON.parse(runNode('expo/bin/autolinking', [command, '--platform', platform, '--json']));
