import { execFileSync } from 'node:child_process';
import { SHARE_URL } from './addresses';

const OUTPUT = ['dist/test', '--source-maps'];
const COMMANDS = {
  app: ['--import', 'tsx', 'web/build.ts', ...OUTPUT],
  dev: [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', ...OUTPUT, 'dev'],
};
const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(COMMANDS);

for (const name of wanted) {
  execFileSync(process.execPath, COMMANDS[name], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SHARE_URL: SHARE_URL },
  });
  console.log(`Built ${name}`);
}
