import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startHub } from '../../../dev/host/hub';
import { createThrowAwayDatabase } from '../../support/database';
import { spawnShareServer } from '../../support/shareServer';
import { APP_URL, PORTS } from './addresses';
import { serveFolder } from './serve';

export default async function startServers() {
  const stops = [];
  async function stopAll() {
    for (const stop of stops.reverse()) await stop();
  }

  try {
    const database = await createThrowAwayDatabase();
    stops.push(database.drop);
    const share = await spawnShareServer({
      DATABASE_URL: database.url,
      PORT: PORTS.share,
      WEB_APP_URL: APP_URL,
    });
    stops.push(share.stop);
    const hubData = mkdtempSync(path.join(tmpdir(), 'eightahead-hub-'));
    stops.push(() => rmSync(hubData, { recursive: true }));
    const hub = await startHub(PORTS.hub, hubData);
    stops.push(() => hub.close());
    stops.push(await serveFolder('dist/test', PORTS.app));
    stops.push(await serveFolder('dev/dist/test', PORTS.dev));
  } catch (error) {
    await stopAll();
    throw error;
  }
  return stopAll;
}
