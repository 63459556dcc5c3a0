import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startHub } from '../../../dev/host/hub';
import { PORTS } from './addresses';
import { serveFolder } from './serve';

export default async function startServers() {
  const hubData = mkdtempSync(path.join(tmpdir(), 'eightahead-hub-'));
  const hub = await startHub(PORTS.hub, hubData);
  const stops = [
    await serveFolder('dist/test', PORTS.app),
    await serveFolder('dev/dist/test', PORTS.dev),
    () => hub.close(),
    () => rmSync(hubData, { recursive: true }),
  ];
  return async () => {
    for (const stop of stops) await stop();
  };
}
