import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const account = encodeURIComponent(userInfo().username);

/** How fresh installs let you in: Docker and installers, then Homebrew and Postgres.app, then Linux packages. */
const LOCAL_DEFAULTS = [
  'postgres://postgres:postgres@localhost/postgres',
  `postgres://${account}@localhost/postgres`,
  `postgres://${account}@localhost/postgres?host=/var/run/postgresql`,
];

export async function runSql(connectionString: string, text: string, values?: unknown[]) {
  const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Makes the schema at DATABASE_URL or the local default, and gives an address that sees only it. */
export async function ensureSchema(name: string): Promise<string> {
  const given = process.env.DATABASE_URL;
  let reason: string | undefined;
  for (const address of given ? [given] : LOCAL_DEFAULTS) {
    try {
      await runSql(address, `CREATE SCHEMA IF NOT EXISTS ${escapeIdentifier(name)}`);
      const query = new URLSearchParams({ options: `-c search_path=${name}`, application_name: name });
      return `${address}${address.includes('?') ? '&' : '?'}${query}`;
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      reason ??= message || code;
    }
  }
  throw new Error(`No database (${reason}). Set DATABASE_URL to postgres://user:password@host/database.`);
}
