import { z } from 'zod';
import { SCHEMAS, type SyncedTables, type Tables } from '../../types/records';
import { UserError } from '../../utils/errors';
import { byId } from '../../utils/ids';
import { jsonIn } from '../../utils/json';
import { readSyncFile, writeSyncFile } from './file';
import { newerIn, type Version } from './merge';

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

/** What a sync would take from the backup, less its deletions of playlists, notes and cues that are here. */
export function toRestore(backup: SyncedTables, tables: Tables): Version[] {
  const playlistEdits = [...backup.playlistEdits.values()].filter(
    ({ playlistId, set }) => !(set.deleted ?? set.deletedInVersion1) || !tables.playlists.has(playlistId),
  );
  const notes = [...backup.notes.values()].filter(({ id, text }) => text || !tables.notes.has(id));
  const cues = [...backup.songCues.values()].filter(
    ({ id, words }) => words !== null || !tables.songCues.has(id),
  );
  const harmless = { playlistEdits: byId(playlistEdits), notes: byId(notes), songCues: byId(cues) };
  return newerIn({ ...backup, ...harmless }, tables);
}
