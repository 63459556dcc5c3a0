import type { PlaylistEntry } from '../../types/playlist';
import type { StoredTables } from '../../types/records';

export type Forwards = StoredTables['forwards'];

/** Follows an id's forwards as far as the first id that `known` has, or else to their end. */
export function forwarded(id: string, forwards: Forwards, known?: ReadonlyMap<string, unknown>): string {
  // Two devices can each forward one id to the other.
  const passed = new Set<string>();
  while (forwards.has(id) && !known?.has(id) && !passed.has(id)) {
    passed.add(id);
    id = forwards.get(id)!.to;
  }
  return id;
}

/** The id that an entry has among `entries`: a later one, or an earlier one if this device has older notes. */
export function idAmong(entries: ReadonlyMap<string, PlaylistEntry>, id: string, forwards: Forwards): string {
  const later = forwarded(id, forwards, entries);
  if (entries.has(later)) return later;
  return [...entries.keys()].find((earlier) => forwarded(earlier, forwards) === later) ?? later;
}
