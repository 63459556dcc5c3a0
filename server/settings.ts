import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const schema = z
  .object({
    DATABASE_URL: z.string('Set it to the address of a PostgreSQL database'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8082),
    HOST: z.string().optional(),
    PUBLIC_URL: address.optional(),
    WEB_APP_URL: address.optional(),
    TRUSTED_PROXIES: z.string().default('loopback,uniquelocal'),
    WRITES_PER_MINUTE: z.coerce.number().int().positive().default(30),
    READS_PER_MINUTE: z.coerce.number().int().positive().default(600),
    MEGABYTES_PER_DAY: z.coerce.number().positive().default(20),
    NODE_ENV: z.string().optional(),
  })
  .refine((settings) => settings.NODE_ENV !== 'production' || settings.PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error: 'In production, set it to the address that links start with',
  });

export type ServerSettings = z.infer<typeof schema>;

export function readSettings(environment: Record<string, string | undefined>): ServerSettings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(z.prettifyError(error));
  return data;
}
