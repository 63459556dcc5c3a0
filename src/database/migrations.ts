import type { RecordChange, RecordStore } from '../ports/records';
import { UserError } from '../utils/errors';

/** Reads records of one version and returns the changes that make them the next. */
export type Migration = (store: Pick<RecordStore, 'read'>) => Promise<RecordChange[]>;

/** The migration at index 0 takes version 1 to 2. */
const MIGRATIONS: readonly Migration[] = [];

const versionChange = (version: number): RecordChange => ({
  collection: 'meta',
  id: 'schema',
  value: { id: 'schema', version },
});

export async function migrate(store: RecordStore, migrations = MIGRATIONS): Promise<void> {
  const latest = migrations.length + 1;
  const [schema] = (await store.read('meta')) as ({ version: number } | undefined)[];
  if (!schema) return store.write([versionChange(latest)]);
  if (schema.version > latest) {
    throw new UserError('Your library was saved by a newer EightAhead. Update the app to open it.');
  }
  for (let version = schema.version; version < latest; version++) {
    await store.write([...(await migrations[version - 1](store)), versionChange(version + 1)]);
  }
}
