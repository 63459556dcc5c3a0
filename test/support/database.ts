import { randomBytes } from 'node:crypto';
import { ensureSchema, runSql } from '../../dev/host/postgres';

/** An empty schema on the PostgreSQL server at DATABASE_URL or the local default. */
export async function createThrowAwayDatabase() {
  const name = `eightahead_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureSchema(name);
  const sql = (text, values) => runSql(url, text, values);
  return {
    url,
    sql,
    cutConnections: () =>
      sql(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE application_name = $1 AND pid <> pg_backend_pid()`,
        [name],
      ),
    drop: () => sql(`DROP SCHEMA ${name} CASCADE`),
  };
}
