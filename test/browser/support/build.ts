import { execFileSync } from 'node:child_process';
import { SHARE_URL } from './addresses';

const PROJECTS = { app: '.', dev: 'dev' };
const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PROJECTS);

for (const name of wanted) {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--source-maps',
      '--output-dir',
      'dist/test',
      PROJECTS[name],
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SHARE_URL: SHARE_URL },
    },
  );
  console.log(`Built ${name}`);
}
