import cors from '@fastify/cors';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import Fastify, { type FastifyError } from 'fastify';
import { createHmac, randomBytes } from 'node:crypto';
import { BUNDLE_BYTES, TOO_BIG } from '../src/core/share/bundle';
import { addRoutes } from './routes';
import type { ServerSettings } from './settings';
import { openStorage, type Storage } from './storage';

const PURGE_EVERY_MS = 3_600_000;

const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

type Log = (error: Error) => void;

// Fastify's request log stays off: it would hold callers' addresses and link ids.
async function createApp(storage: Storage, settings: ServerSettings, log: Log) {
  const app = Fastify({
    bodyLimit: BUNDLE_BYTES,
    routerOptions: { maxParamLength: 2048 },
    requestTimeout: 30_000,
    trustProxy: settings.TRUSTED_PROXIES,
  });
  app.addHook('onRequest', async (_request, reply) => void reply.headers(HEADERS));
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    const { statusCode = 500, message } = error;
    if (statusCode < 500)
      return reply.code(statusCode).send({ error: statusCode === 413 ? TOO_BIG : message });
    log(error);
    return reply.code(503).send({ error: 'The share server is having trouble. Try again in a moment.' });
  });

  const secret = randomBytes(32);
  await app.register(cors);
  await app.register(rateLimit, {
    max: settings.READS_PER_MINUTE,
    keyGenerator: ({ ip }) => createHmac('sha256', secret).update(normalizeIP(ip)).digest('base64'),
    errorResponseBuilder: (_request, { statusCode, after }) => ({
      statusCode,
      message: `Too many requests. Try again in ${after}.`,
    }),
  });
  addRoutes(app, storage, settings);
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
