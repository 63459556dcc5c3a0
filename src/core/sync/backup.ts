import { z } from 'zod';
import { SCHEMAS, type SyncedTables, type Tables } from '../../types/records';
import { UserError } from '../../utils/errors';
import { jsonIn } from '../../utils/json';
import { readSyncFile, writeSyncFile } from './file';

const releasesSchema = z.array(SCHEMAS.awaitedReleases).default([]);

/** A sync file that also names the releases, so that a new device can say which to import. */
export function writeBackup(tables: Tables): string {
  const releases = new Map([...tables.awaitedReleases, ...tables.releases]);
  return JSON.stringify({ ...writeSyncFile(tables), releases: releasesSchema.parse([...releases.values()]) });
}

export function readBackup(text: string): { synced: SyncedTables; releases: z.infer<typeof releasesSchema> } {
  const data = jsonIn(text);
  const synced = readSyncFile(data);
  if (synced === 'newer')
    throw new UserError('A newer EightAhead made this backup. Update the app to restore it.');
  const releases = z.object({ releases: releasesSchema }).safeParse(data).data?.releases;
  if (synced === 'damaged' || !releases)
    throw new UserError('This file is damaged, or is not an EightAhead backup.');
  return { synced, releases };
}
