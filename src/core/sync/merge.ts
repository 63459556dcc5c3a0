import {
  SYNCED_COLLECTIONS,
  type Records,
  type SyncedCollection,
  type SyncedTables,
} from '../../types/records';

type SyncedRecord = Records[SyncedCollection];

export interface Version {
  collection: SyncedCollection;
  record: SyncedRecord;
}

type Json = Record<string, unknown>;

/** Nearly every record of another device's file is one that is held here, and this sees that without making text. */
function isCopy(one: unknown, other: unknown): boolean {
  if (one === other) return true;
  if (!one || !other || typeof one !== 'object' || typeof other !== 'object') return false;
  for (const key in one) if (!isCopy((one as Json)[key], (other as Json)[key])) return false;
  return Object.keys(one).length === Object.keys(other).length;
}

/**
 * One order on every device, so the result does not depend on who merges what first. A record's text is alike
 * everywhere, since its schema puts the fields in one order.
 */
const winsOver = (one: SyncedRecord, other: SyncedRecord): boolean =>
  one.updatedAt === other.updatedAt
    ? JSON.stringify(one) > JSON.stringify(other)
    : one.updatedAt > other.updatedAt;

// For each table, one that was found to lack nothing of it. Every round of sync compares the device's tables with
// those of its own file, and mostly neither has been replaced since. The set is weak so that old tables can go.
const heldBy = new WeakMap<object, WeakSet<object>>();

/** What `source` holds that `target` lacks or has an older version of. Merging is storing these. */
export const newerIn = (source: SyncedTables, target: SyncedTables): Version[] =>
  SYNCED_COLLECTIONS.flatMap((collection) => {
    const [from, to] = [source[collection], target[collection]];
    if (heldBy.get(from)?.has(to)) return [];
    const newer: Version[] = [];
    for (const record of from.values()) {
      const held = to.get(record.id);
      if (!held || (!isCopy(record, held) && winsOver(record, held))) newer.push({ collection, record });
    }
    if (newer.length === 0) heldBy.set(from, new WeakSet([to]));
    return newer;
  });
