import type { FastifyInstance } from 'fastify';
import { readBundle, type ShareBundle } from '../src/core/share/bundle';
import { LINK_GONE } from '../src/core/share/links';
import { reportSchema } from '../src/core/share/report';
import type { Limits } from './limits';
import { gonePage, HTML, playlistPage, privacyPage } from './page';
import type { ServerSettings } from './settings';
import type { Storage } from './storage';

export const PAGE_ROUTE = '/s/:id';

type ById = { Params: { id: string } };

function bundleIn(body: unknown): ShareBundle {
  try {
    return readBundle(JSON.stringify(body ?? null));
  } catch (error) {
    throw Object.assign(error as Error, { statusCode: 400 });
  }
}

export function addRoutes(app: FastifyInstance, storage: Storage, limits: Limits, settings: ServerSettings) {
  const { writing, withinAllowance } = limits;

  app.post('/share', writing, async (request, reply) => {
    const id = await withinAllowance(request, bundleIn(request.body), storage.saveLink);
    const origin = settings.PUBLIC_URL ?? `http://localhost:${request.socket.localPort}`;
    return reply.code(201).send({ id, url: `${origin}/s/${id}` });
  });

  app.get<ById>('/share/:id', async ({ params }, reply) => {
    const json = await storage.findLink(params.id);
    return json ? reply.type('application/json').send(json) : reply.code(404).send({ error: LINK_GONE });
  });

  app.get<ById>(PAGE_ROUTE, async ({ params }, reply) => {
    const json = await storage.findLink(params.id);
    const html = json ? playlistPage(params.id, readBundle(json), settings.WEB_APP_URL) : gonePage;
    return reply
      .code(json ? 200 : 404)
      .type(HTML)
      .send(html);
  });

  app.post('/diagnostics', writing, async (request, reply) => {
    const { data } = reportSchema.safeParse(request.body);
    if (!data) return reply.code(400).send({ error: 'This is not an error report.' });
    await withinAllowance(request, data, storage.saveReport);
    return reply.code(204).send();
  });

  app.get('/privacy', (_request, reply) => reply.type(HTML).send(privacyPage));

  app.get('/health', async () => {
    await storage.ping();
    return { status: 'ok' };
  });
}
