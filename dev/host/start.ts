import { spawn } from 'node:child_process';
import { startHub } from './hub';

const port = Number(process.env.APP_PORT ?? 8081);

async function start() {
  await startHub(port + 2, 'dev/.data');
  const expo = [require.resolve('expo/bin/cli'), 'start', 'dev', '--web', '--port', String(port)];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  spawn(process.execPath, expo, { stdio: 'inherit', env }).on('exit', (code) => process.exit(code));
}

void start();
