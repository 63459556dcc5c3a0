import { z } from 'zod';
import { SCHEMAS, type SyncedTables, type Tables } from '../../types/records';
import { SETTINGS_ID, settingsSchema } from '../../types/settings';
import { UserError } from '../../utils/errors';
import { readSyncFile, writeSyncFile } from './file';

/** What a backup holds beyond a sync file. */
const extrasSchema = z.object({
  /** Only their names, so that a new device can say which to import. */
  releases: z.array(SCHEMAS.awaitedReleases).default([]),
  /** Not those that let data leave a device, which the user agrees to on each. */
  settings: settingsSchema
    .pick({ headsUpSec: true, learningMode: true, voiceOff: true })
    .partial()
    .default({}),
});

export type Backup = z.infer<typeof extrasSchema> & { synced: SyncedTables };

export const writeBackup = (tables: Tables): object => ({
  ...writeSyncFile(tables),
  ...extrasSchema.parse({
    releases: [...new Map([...tables.awaitedReleases, ...tables.releases]).values()],
    settings: tables.settings.get(SETTINGS_ID),
  }),
});

export function readBackup(data: unknown): Backup {
  const [synced, extras] = [readSyncFile(data), extrasSchema.safeParse(data).data];
  if (synced === 'newer')
    throw new UserError('A newer EightAhead made this backup. Update the app to restore it.');
  if (synced === 'damaged' || !extras)
    throw new UserError('This file is damaged, or is not an EightAhead backup.');
  return { synced, ...extras };
}
