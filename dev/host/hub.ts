import cors from '@fastify/cors';
import Fastify from 'fastify';
import { cloudFolder } from './cloudFolder';
import { nearbyRelay } from './nearbyRelay';

/** The far side of the stand-ins that two browsers share. Only pages on this computer may call it. */
export async function startHub(port: number, dataFolder: string) {
  const hub = Fastify({ forceCloseConnections: true });
  await hub.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, methods: '*' });
  await hub.register(nearbyRelay, { prefix: '/nearby' });
  await hub.register(cloudFolder, { prefix: '/cloud', dataFolder });
  await hub.listen({ port, host: 'localhost' });
  return hub;
}
