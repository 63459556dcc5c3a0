import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createHmac, randomBytes } from 'node:crypto';
import type { ServerSettings } from './settings';

const DAY_MS = 86_400_000;
const USED_UP = 'Too much has been shared from this network today. Use QR or nearby instead.';

/** Limits how often each caller may ask, and how much it may store in a day. */
export async function addLimits(app: FastifyInstance, settings: ServerSettings) {
  const secret = randomBytes(32);
  const callerOf = ({ ip }: FastifyRequest) =>
    createHmac('sha256', secret).update(normalizeIP(ip)).digest('base64');

  await app.register(rateLimit, {
    max: settings.READS_PER_MINUTE,
    keyGenerator: callerOf,
    errorResponseBuilder: (_request, { statusCode, after }) => ({
      statusCode,
      message: `Too many requests. Try again in ${after}.`,
    }),
  });

  const storedToday = new Map<string, { bytes: number }>();
  const timer = setInterval(() => storedToday.clear(), DAY_MS);
  app.addHook('onClose', async () => clearInterval(timer));

  return {
    /** The options of a route that writes. */
    writing: { config: { rateLimit: { max: settings.WRITES_PER_MINUTE } } },

    async withinAllowance<T, Saved>(request: FastifyRequest, value: T, save: (value: T) => Promise<Saved>) {
      const caller = callerOf(request);
      const stored = storedToday.get(caller) ?? { bytes: 0 };
      const bytes = Buffer.byteLength(JSON.stringify(value));
      if (stored.bytes + bytes > settings.MEGABYTES_PER_DAY * 1024 ** 2)
        throw Object.assign(new Error(USED_UP), { statusCode: 429 });

      // Counted before saving, so that requests which arrive together cannot all slip under the limit.
      stored.bytes += bytes;
      storedToday.set(caller, stored);
      return save(value).catch((error) => {
        stored.bytes -= bytes;
        throw error;
      });
    },
  };
}

export type Limits = Awaited<ReturnType<typeof addLimits>>;
