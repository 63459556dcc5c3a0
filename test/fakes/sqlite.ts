import initSqlJs from 'sql.js';

/** Real SQLite behind the expo-sqlite calls that the app makes. `bytes` is a database file to start from. */
export async function openSqlite(bytes?) {
  const sqlite = new (await initSqlJs()).Database(bytes);
  return {
    sqlite,
    closeAsync: async () => sqlite.close(),
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, ...values) => void sqlite.run(sql, values),
    async getFirstAsync(sql, ...values) {
      const statement = sqlite.prepare(sql, values);
      const row = statement.step() ? statement.getAsObject() : null;
      statement.free();
      return row;
    },
  };
}
