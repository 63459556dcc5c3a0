import cors from '@fastify/cors';
import Fastify from 'fastify';
import { cloudFolder } from './cloudFolder';
import { nearbyRelay } from './nearbyRelay';

const LOCAL_PAGE = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The far side of the stand-ins that two browsers share. Only pages on this computer may call it. */
export async function startHub(port: number, dataFolder: string) {
  const hub = Fastify({ forceCloseConnections: true });
  await hub.register(cors, { origin: LOCAL_PAGE, methods: '*' });
  // CORS alone stops neither a WebSocket nor a simple POST.
  hub.addHook('preValidation', async ({ headers: { origin } }, reply) => {
    if (origin && !LOCAL_PAGE.test(origin)) await reply.code(403).send();
  });
  await hub.register(nearbyRelay, { prefix: '/nearby' });
  await hub.register(cloudFolder, { prefix: '/cloud', dataFolder });
  await hub.listen({ port, host: 'localhost' });
  return hub;
}
