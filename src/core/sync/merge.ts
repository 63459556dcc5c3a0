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

// Every round compares each unchanged record with its copy in the device's own file.
const texts = new WeakMap<object, string>();

/** Alike on every device, since a record's schema puts its fields in one order. */
function textOf(record: SyncedRecord): string {
  let text = texts.get(record);
  if (text === undefined) texts.set(record, (text = JSON.stringify(record)));
  return text;
}

/** One order on every device, so the result does not depend on who merges what first. */
const winsOver = (one: SyncedRecord, other: SyncedRecord): boolean =>
  one.updatedAt === other.updatedAt ? textOf(one) > textOf(other) : one.updatedAt > other.updatedAt;

/** What `source` holds that `target` lacks or has an older version of. Merging is storing these. */
export function newerIn(source: SyncedTables, target: SyncedTables): Version[] {
  const newer: Version[] = [];
  for (const collection of SYNCED_COLLECTIONS) {
    for (const record of source[collection].values()) {
      const held = target[collection].get(record.id);
      if (!held || (held !== record && winsOver(record, held))) newer.push({ collection, record });
    }
  }
  return newer;
}
