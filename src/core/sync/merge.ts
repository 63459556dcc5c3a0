import type { Playlist } from '../../types/playlist';
import { SYNCED_COLLECTIONS, type SyncedCollection, type SyncedRecords } from '../../types/records';
import { renameClashes, renamesOf } from './clashes';
import { sentForm } from './file';
import type { SyncState } from './schemas';

export interface Version {
  collection: SyncedCollection;
  id: string;
  updatedAt: string;
  /** Null for a deletion. */
  record: SyncedRecords[SyncedCollection] | null;
}

// Every round compares each unchanged record with its copy in the device's own file.
const texts = new WeakMap<object, string>();

function textOf(collection: SyncedCollection, record: object): string {
  let text = texts.get(record);
  if (text === undefined) texts.set(record, (text = JSON.stringify(sentForm(collection, record))));
  return text;
}

/** One order on every device, so the result does not depend on who merges what first. */
function beats(one: Version, other: Version): boolean {
  if (one.updatedAt !== other.updatedAt) return one.updatedAt > other.updatedAt;
  if (!one.record || !other.record) return other.record !== null;
  const renamedMore = renamesOf(one.record) - renamesOf(other.record);
  if (renamedMore !== 0) return renamedMore > 0;
  return textOf(one.collection, one.record) > textOf(other.collection, other.record);
}

function versionIn(state: SyncState, collection: SyncedCollection, id: string): Version | null {
  const record = state[collection].get(id);
  const deletedAt = state.tombstones.get(`${collection}/${id}`)?.updatedAt ?? '';
  if (record && record.updatedAt > deletedAt) return { collection, id, updatedAt: record.updatedAt, record };
  return deletedAt ? { collection, id, updatedAt: deletedAt, record: null } : null;
}

function idsIn(state: SyncState, collection: SyncedCollection): Set<string> {
  const ids = new Set(state[collection].keys());
  const prefix = `${collection}/`;
  for (const key of state.tombstones.keys()) if (key.startsWith(prefix)) ids.add(key.slice(prefix.length));
  return ids;
}

/** What `source` holds that `target` lacks or has an older version of. */
export function newerIn(source: SyncState, target: SyncState): Version[] {
  const newer: Version[] = [];
  for (const collection of SYNCED_COLLECTIONS) {
    for (const id of idsIn(source, collection)) {
      const offered = versionIn(source, collection, id);
      const held = versionIn(target, collection, id);
      if (offered && (!held || beats(offered, held))) newer.push(offered);
    }
  }
  return newer;
}

/** The changes, in order, that take `remote` into `local`. */
export function merge(local: SyncState, remote: SyncState): Version[] {
  const changes = newerIn(remote, local);
  const playlists = new Map(local.playlists);
  for (const { collection, id, record } of changes) {
    if (collection !== 'playlists') continue;
    if (record) playlists.set(id, record as Playlist);
    else playlists.delete(id);
  }
  for (const record of renameClashes(playlists.values())) {
    changes.push({ collection: 'playlists', id: record.id, updatedAt: record.updatedAt, record });
  }
  return changes;
}
