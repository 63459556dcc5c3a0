import { runner } from 'node-pg-migrate';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { Client, Pool, type ClientConfig } from 'pg';
import type { ShareBundle } from '../src/core/share/bundle';
import { LINK_DAYS } from '../src/core/share/links';
import type { ErrorReport } from '../src/core/share/report';

// A connection and a statement together stay under the app's 10 s, so it hears the reason for a failure.
const CONNECT_MS = 4000;
const STATEMENT_MS = 4000;
/** For a database that has gone silent. The driver only stops waiting, and cannot stop the statement. */
const SILENCE_MS = 5000;
const PURGE_BATCH = 5000;
const ID = /^[0-9a-f]{32}$/;

async function migrate(connection: ClientConfig) {
  const client = new Client(connection);
  await client.connect();
  try {
    const { rows } = await client.query<{ schema: string }>('SELECT current_schema() AS schema');
    await runner({
      dbClient: client,
      dir: path.join(__dirname, 'migrations'),
      direction: 'up',
      schema: rows[0].schema,
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await client.end();
  }
}

export async function openStorage(databaseUrl: string, onTrouble: (error: Error) => void) {
  const connection = { connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_MS };
  await migrate(connection);

  const pool = new Pool({
    ...connection,
    query_timeout: SILENCE_MS,
    // The driver's own option goes as a start-up parameter, which PgBouncer refuses.
    onConnect: (client) => client.query(`SET statement_timeout = ${STATEMENT_MS}`),
  });
  // The pool drops a connection that was cut, and opens another for the next query.
  pool.on('error', onTrouble);

  /** Commits only once the statement has answered, so that one which was given up on stores nothing. */
  async function write(text: string, values: unknown[]) {
    const client = (await pool.connect()).on('error', onTrouble);
    let failed = true;
    try {
      await client.query('BEGIN');
      await client.query(text, values);
      await client.query('COMMIT');
      failed = false;
    } finally {
      // Closing a failed connection rolls its transaction back.
      client.off('error', onTrouble).release(failed);
    }
  }

  return {
    async saveLink(bundle: ShareBundle): Promise<string> {
      // Hexadecimal, since chat apps drop a trailing "-" and read "_" as emphasis.
      const id = randomBytes(16).toString('hex');
      await write(
        'INSERT INTO links (id, bundle, expires_at) VALUES ($1, $2, now() + make_interval(days => $3))',
        [id, JSON.stringify(bundle), LINK_DAYS],
      );
      return id;
    },

    /** The bundle as JSON. */
    async findLink(id: string): Promise<string | undefined> {
      if (!ID.test(id)) return undefined;
      const { rows } = await pool.query<{ bundle: string }>(
        'SELECT bundle FROM links WHERE id = $1 AND expires_at > now()',
        [id],
      );
      return rows[0]?.bundle;
    },

    saveReport: (report: ErrorReport) =>
      write(
        `INSERT INTO error_reports (report) VALUES ($1)
         ON CONFLICT (day, report) DO UPDATE SET times = error_reports.times + 1`,
        [report],
      ),

    async purge() {
      await pool.query('DELETE FROM error_reports WHERE day < current_date - $1::integer', [LINK_DAYS]);
      for (;;) {
        const { rowCount } = await pool.query(
          `DELETE FROM links WHERE id IN
           (SELECT id FROM links WHERE expires_at <= now() LIMIT $1 FOR UPDATE SKIP LOCKED)`,
          [PURGE_BATCH],
        );
        if (rowCount !== PURGE_BATCH) return;
      }
    },

    ping: () => pool.query('SELECT 1'),
    close: () => pool.end(),
  };
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;
