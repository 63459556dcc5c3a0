import { spawn } from 'node:child_process';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { messageOf } from '../../src/utils/errors';
import { startHub } from './hub';
import { ensureSchema } from './postgres';

const appPort = Number(process.env.APP_PORT ?? 8081);
const [appUrl, shareUrl] = [appPort, appPort + 1].map((port) => `http://localhost:${port}`);

async function startShareServer() {
  const settings = readSettings({
    DATABASE_URL: await ensureSchema('eightahead_dev'),
    PORT: String(appPort + 1),
    WEB_APP_URL: appUrl,
  });
  await startServer(settings, (error) => console.error(`Share server: ${error.message}`));
}

function startApp(hasShareServer: boolean) {
  const command = [require.resolve('expo/bin/cli'), 'start', 'dev', '--web', '--port', String(appPort)];
  const expo = spawn(process.execPath, command, {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      // Otherwise the first import waits while the parsers are compiled.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_SHARE_URL: hasShareServer ? shareUrl : '',
    },
  });
  // The hub and the share server live in this process, so all three end together.
  expo.on('exit', (code) => process.exit(code));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
}

async function start() {
  await startHub(appPort + 2, 'dev/.data');
  const failure = await startShareServer().catch(messageOf);
  console.log(failure ? `Share links are off. ${failure}` : `Share server: ${shareUrl}`);
  console.log(`EightAhead: ${appUrl}`);
  startApp(!failure);
}

start().catch((error) => {
  console.error(`${messageOf(error)}. APP_PORT sets the first of the three ports in use.`);
  process.exit(1);
});
