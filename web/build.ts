// Exports the browser app and adds its service worker: tsx web/build.ts <folder> [options of `expo export`]
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const [folder, ...options] = process.argv.slice(2);

execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', folder, ...options],
  { stdio: 'inherit' },
);

const appFiles = readdirSync(folder, { recursive: true, encoding: 'utf8' })
  .filter((name) => !name.endsWith('.map') && statSync(path.join(folder, name)).isFile())
  .sort()
  .map((name) => ({
    url: name.replaceAll(path.sep, '/'),
    revision: hash('sha256', readFileSync(path.join(folder, name))),
  }));

buildSync({
  entryPoints: [path.join(__dirname, 'serviceWorker.ts')],
  outfile: path.join(folder, 'service-worker.js'),
  bundle: true,
  minify: true,
  define: { APP_FILES: JSON.stringify(appFiles), 'process.env.NODE_ENV': '"production"' },
});
