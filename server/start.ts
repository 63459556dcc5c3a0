import cors from '@fastify/cors';
import Fastify, { type FastifyError } from 'fastify';
import { TOO_BIG } from '../src/core/share/bundle';
import { LIMITS } from '../src/types/limits';
import { addLimits } from './limits';
import { HTML, troublePage } from './page';
import { addRoutes, PAGE_ROUTE } from './routes';
import type { ServerSettings } from './settings';
import { openStorage, type Storage } from './storage';

const PURGE_EVERY_MS = 3_600_000;
const TROUBLE = 'The share server is having trouble. Try again in a moment.';

const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

type Log = (error: Error) => void;

function refusalFor({ statusCode = 500, message }: FastifyError) {
  if (statusCode >= 500) return { status: 503, text: TROUBLE };
  return { status: statusCode, text: statusCode === 413 ? TOO_BIG : message };
}

// Fastify's request log stays off: it would hold callers' addresses and link ids.
async function createApp(storage: Storage, settings: ServerSettings, log: Log) {
  const app = Fastify({
    bodyLimit: LIMITS.bundleBytes,
    routerOptions: { maxParamLength: 2048 },
    requestTimeout: 30_000,
    trustProxy: settings.TRUSTED_PROXIES,
  });
  app.addHook('onRequest', async (_request, reply) => void reply.headers(HEADERS));
  app.setErrorHandler<FastifyError>((error, { routeOptions }, reply) => {
    const { status, text } = refusalFor(error);
    if (status === 503) log(error);
    reply.code(status);
    if (routeOptions.url === PAGE_ROUTE) return reply.type(HTML).send(troublePage(text));
    return reply.send({ error: text });
  });

  await app.register(cors);
  addRoutes(app, storage, await addLimits(app, settings), settings);
  return app;
}

export async function startServer(settings: ServerSettings, log: Log) {
  const storage = await openStorage(settings.DATABASE_URL, log);
  const app = await createApp(storage, settings, log);

  let purging = storage.purge().catch(log);
  const timer = setInterval(() => (purging = storage.purge().catch(log)), PURGE_EVERY_MS);

  async function stop() {
    clearInterval(timer);
    await Promise.all([app.close(), purging]);
    await storage.close();
  }

  try {
    const host = settings.HOST ?? (settings.PUBLIC_URL ? '0.0.0.0' : 'localhost');
    return { url: await app.listen({ port: settings.PORT, host }), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
